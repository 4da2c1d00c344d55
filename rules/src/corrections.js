import { DAY } from './calendar.js';
import { standingRows } from './doses.js';
import { conflict, forbidden } from './refusal.js';
import { isManager } from './roles.js';

const OWN_CORRECTION_MS = DAY;

/** Anyone may reverse their own entry for 24 hours; a pharmacist or admin may reverse anyone's. */
export const mayReverse = (user, entry, now) =>
  isManager(user) || (entry.user_id === user.id && now - new Date(entry.created_at) <= OWN_CORRECTION_MS);

/**
 * Lines that undo one operation's `rows`. `related` holds the rows that point to them: their
 * reversals, and everything else recorded against the same dispenses.
 */
export function planReversal(rows, related, { user, now }) {
  const [first] = rows;
  if (first.type === 'reversal') {
    throw conflict('reversal_is_final', 'A correction cannot be reversed. Enter the original again instead.');
  }
  if (related.some((row) => row.reverses_id === first.id)) {
    throw conflict('already_reversed', 'That entry has already been corrected.');
  }
  if (!mayReverse(user, first, now)) {
    const message = 'You can correct your own entries for 24 hours. Ask a pharmacist to correct this one.';
    throw forbidden('not_yours_to_reverse', message);
  }
  const dispenses = new Set(rows.filter((row) => row.type === 'dispense').map((row) => row.dispense_id));
  const buildsOnIt = (row) => dispenses.has(row.dispense_id) && row.client_id !== first.client_id;
  if (standingRows(related).some(buildsOnIt)) {
    throw conflict(
      'has_later_entries',
      'A return or waste was recorded against this dispense. Correct that first.',
    );
  }
  // Stock that was adjusted in to bear a dispense can only go once that dispense is back.
  const inTurn = [...rows].sort((a, b) => (a.type === 'count_adjust') - (b.type === 'count_adjust'));
  return inTurn.map((row) => ({
    type: 'reversal',
    reverses_id: row.id,
    reverses: row.type,
    compartment_id: row.compartment_id,
    stock_lot_id: row.stock_lot_id,
    quantity: row.quantity,
    delta: -row.delta || 0,
    dose: row.dose,
    restricted: row.restricted,
    patient_id: row.patient_id,
    dispense_id: row.dispense_id,
    iv_id: row.iv_id,
    order_id: row.order_id,
    discrepancy_id: row.discrepancy_id,
  }));
}
