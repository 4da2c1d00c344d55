// Dear stock that was brought in for one patient months ago, and has lain there since.
import { DAY } from '@twinlatch/rules';
import { HISTORY_DAYS } from '../timeline.js';

const DRESSING = {
  name: 'Silver foam dressing',
  form: 'Non-adhesive',
  strength: '15 × 15 cm',
  kind: 'consumable',
  restricted: false,
  unit: 'dressing',
  unit_cost: '11.40',
};

export function plan(demo) {
  const { rania } = demo.people;
  demo.on(HISTORY_DAYS, '10:00', async () => {
    const item = await rania.post('/items', DRESSING);
    const place = { label: 'S12', item_id: item.id, par_level: 5, max_level: 20 };
    const { id } = await rania.post(`/units/${demo.surgical.units.store.id}/compartments`, place);
    const arrived = new Date(demo.now() - 85 * DAY).toISOString();
    await rania.restock({ compartment_id: id, quantity: 14, occurred_at: arrived });
  });
}
