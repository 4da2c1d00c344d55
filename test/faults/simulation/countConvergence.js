import assert from 'node:assert/strict';
import { pickCountedFigure } from './actions/counts.js';
import { getBalance } from './model.js';
import { readOpenDiscrepancies } from './records.js';

/**
 * Counts every compartment, then applies all open discrepancies in random order. Whatever came before,
 * each balance must end at its counted figure: no difference may be applied twice or lost.
 */
export async function checkCountConvergence(db, { random, ward, history }) {
  const { admin, compartments } = ward;
  const { witness } = ward.staff.find((member) => member !== admin);
  const countedById = new Map();
  for (const compartment of compartments) {
    const balance = getBalance(history, compartment);
    const line = {
      compartment_id: compartment.id,
      counted: pickCountedFigure({ random, history }, compartment),
    };
    const count = await admin.operate('/counts', { unit_id: compartment.unitId, lines: [line] });
    assert.equal(count.lines[0].expected, balance, `A count of ${compartment.id} expected a wrong figure.`);
    countedById.set(compartment.id, line.counted);
  }

  // Resolving one discrepancy can open another.
  for (;;) {
    const discrepancy = random.pick(await readOpenDiscrepancies(db, ward));
    if (!discrepancy) break;
    const { item, lots } = compartments.find(({ id }) => id === discrepancy.compartment_id);
    await admin.operate(`/discrepancies/${discrepancy.id}/resolve`, {
      note: 'Final count',
      stock_lot_id: random.pick(lots).id,
      witness: item.restricted ? witness : null,
    });
  }

  for (const [id, counted] of countedById) {
    const { quantity } = await admin.get(`/compartments/${id}`);
    assert.equal(quantity, counted, `Compartment ${id} was counted as ${counted} but ended at ${quantity}.`);
  }
}
