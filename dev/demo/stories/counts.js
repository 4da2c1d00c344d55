// Morning handovers, and counts whose differences are at each stage of an inquiry.
import { give } from '../give.js';

const HANDOVER_DAYS = 6;

/** Counts a unit. `missing` says, by item, how many fewer than the books the counter finds. */
async function count(ward, unit, person, { missing = {}, ...fields } = {}) {
  const { compartments } = await person.get(`/units/${unit.id}`);
  const lines = compartments
    .filter(({ item }) => !fields.handover || item.restricted)
    .map(({ id, quantity }) => {
      const shelf = ward.shelves.find((candidate) => candidate.id === id);
      return { compartment_id: id, counted: quantity - (missing[shelf?.item.key] ?? shelf?.short ?? 0) };
    });
  const saved = await person.operate('/counts', { unit_id: unit.id, lines, ...fields });
  return saved.lines.find((line) => line.discrepancy_id)?.discrepancy_id;
}

function handOver(ward, turn) {
  const [leaving, arriving] = [turn, turn + 1].map((index) => ward.nurses[index % ward.nurses.length]);
  return count(ward, ward.units.cabinet, leaving, { handover: true, witness: arriving.witness });
}

export function plan(demo) {
  const { surgical: ward, medical } = demo;
  const { amara, jonas, mei, rania } = demo.people;
  const hoursAgo = (hours, step) => demo.ago(hours * 60, step);

  for (let daysAgo = HANDOVER_DAYS; daysAgo >= 2; daysAgo -= 1) {
    demo.on(daysAgo, '07:05', () => handOver(ward, daysAgo));
    // The medical ward has had none since, so its Home shows the flag.
    demo.on(daysAgo, '07:15', () => handOver(medical, daysAgo));
  }

  const oxycodone = ward.shelf('oxycodoneSlow');
  hoursAgo(18, () => handOver(ward, 0));
  hoursAgo(15, () => give(demo, ward, oxycodone, { nurse: jonas, witness: mei }));
  hoursAgo(9, () => give(demo, ward, oxycodone, { nurse: mei, witness: amara }));
  hoursAgo(6, async () => {
    oxycodone.short = 1;
    const id = await handOver(ward, 2);
    const note =
      'Recounted with Amara, and checked the cart and the returns bin. Night shift has been phoned.';
    demo.later(12, () => mei.operate(`/discrepancies/${id}/notes`, { note }));
  });

  demo.on(9, '14:30', async () => {
    const id = await count(ward, ward.units.cart, jonas, { missing: { senna: 2 } });
    demo.later(95, async () => {
      const [lot] = (await ward.look(ward.shelf('senna'))).lots;
      const note = 'Two tablets were dropped on the evening round and thrown away without an entry.';
      await rania.operate(`/discrepancies/${id}/resolve`, { note, stock_lot_id: lot.id });
    });
  });
  demo.on(1, '15:10', () => count(ward, ward.units.store, amara, { missing: { gauze: 4 } }));
}
