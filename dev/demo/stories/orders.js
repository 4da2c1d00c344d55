// An order at every stage, and a cart that is topped up each week and is due another.
import { drawFrom, planTopUp, wardDay } from '@twinlatch/rules';

/** The steps of one order. `packs` says how many packs of each item are ordered or delivered. */
function orderFor(demo, ward) {
  let path;
  const linesOf = (packs, more = () => ({})) =>
    Object.entries(packs).map(([key, count]) => {
      const item = demo.items[key];
      return { item_id: item.id, qty: count * item.packSize, ...more(item) };
    });
  const shelved = (item) => ({ compartment_id: ward.shelf(item.key).id, ...item.batch(2) });
  return {
    async raise(person, packs, note) {
      path = `/orders/${(await person.operate('/orders', { ward_id: ward.id, lines: linesOf(packs), note })).id}`;
      await person.post(`${path}/submit`);
    },
    async revise(person, packs) {
      await person.patch(path, { lines: linesOf(packs) });
      await person.post(`${path}/submit`);
    },
    step: (person, name, reason) => person.post(`${path}/${name}`, { reason }),
    receive: (person, packs, witness) =>
      person.operate(`${path}/receive`, { lines: linesOf(packs, shelved), witness: witness?.witness }),
  };
}

function planOrders(demo) {
  const { rania, david, jonas } = demo.people;
  const [filled, short, cancelled, partial, waiting] = [1, 2, 3, 4, 5].map(() =>
    orderFor(demo, demo.surgical),
  );

  demo.on(27, '09:40', () => filled.raise(rania, { enoxaparin: 1, fentanyl: 3, omeprazole: 1 }));
  demo.on(27, '11:05', () => filled.step(david, 'send-back', 'One box of fentanyl will do.'));
  demo.on(27, '11:30', () => filled.revise(rania, { enoxaparin: 1, fentanyl: 1, omeprazole: 1 }));
  demo.on(27, '13:10', () => filled.step(david, 'approve'));
  demo.on(25, '11:20', () => filled.receive(rania, { enoxaparin: 1, fentanyl: 1, omeprazole: 1 }, jonas));

  demo.on(17, '10:15', () => short.raise(david, { gauze: 1, dressing: 2 }));
  demo.on(17, '12:40', () => short.step(rania, 'approve'));
  demo.on(15, '10:50', () => short.receive(david, { gauze: 1 }));
  demo.on(10, '09:05', () => short.step(david, 'cancel', 'The supplier has no date for the dressings.'));

  demo.on(8, '14:20', () => cancelled.raise(rania, { metronidazole: 2 }));
  demo.on(8, '15:00', () => cancelled.step(rania, 'cancel', 'Raised for the wrong ward.'));

  demo.on(3, '09:30', () => partial.raise(rania, { enoxaparin: 2, ibuprofen: 1, morphine: 1, syringe5: 1 }));
  demo.on(3, '10:45', () => partial.step(david, 'approve'));
  demo.on(1, '11:15', () => partial.receive(rania, { enoxaparin: 1, ibuprofen: 1 }));

  const sentBack = orderFor(demo, demo.medical);
  demo.on(1, '13:25', () => sentBack.raise(rania, { apixaban: 4, furosemide: 1 }));
  demo.on(1, '15:10', () =>
    sentBack.step(david, 'send-back', 'Four boxes of apixaban would be over the max.'),
  );

  demo.ago(95, () =>
    waiting.raise(david, { cefuroxime: 2, hartmann: 1, givingSet: 1 }, 'For next week’s extra theatre list.'),
  );
}

async function topUp(demo, ward) {
  const nurse = demo.random.pick(ward.nurses);
  const units = await nurse.get(`/wards/${ward.id}/stock`);
  const cart = units.find((unit) => unit.id === ward.units.cart.id);
  const lines = planTopUp(cart, units, wardDay(demo.now(), ward.time_zone), { toMax: true }).flatMap(
    ({ compartment, picks }) =>
      picks.map(({ lot, quantity }) => ({
        stock_lot_id: lot.id,
        to_compartment_id: compartment.id,
        quantity,
      })),
  );
  if (lines.length) await nurse.operate('/transfers', { ward_id: ward.id, lines, reason: 'Top-up' });
}

/** Leaves a drawer just below par. */
async function putBack(demo, ward, itemKey) {
  const drawer = await ward.look(ward.shelf(itemKey, 'cart'));
  const to = ward.shelf(itemKey, 'electronic').id;
  const lines = drawFrom(drawer.lots, drawer.quantity - drawer.par_level + 2).map((lot) => ({
    stock_lot_id: lot.id,
    to_compartment_id: to,
    quantity: lot.quantity,
  }));
  if (lines.length)
    await demo.people.jonas.operate('/transfers', { ward_id: ward.id, lines, reason: 'Cart cleaned' });
}

export function plan(demo) {
  planOrders(demo);
  for (const daysAgo of [28, 21, 14, 7]) demo.on(daysAgo, '06:40', () => topUp(demo, demo.surgical));
  for (const itemKey of ['paracetamol', 'omeprazole'])
    demo.ago(130, () => putBack(demo, demo.surgical, itemKey));
}
