// Reads what the servers stored, directly from the database.
import { sql } from '../../../backend/src/models/sql.js';
import { parseAmount } from './amounts.js';

function toModelRow(ward, row) {
  const compartment = ward.compartments.find(({ id }) => id === row.compartment_id);
  const { content } = compartment.item;
  return { ...row, compartment, amount: row.dose === null ? row.quantity * content : parseAmount(row.dose) };
}

/** Returns the ward's ledger rows in insertion order, from after the row whose `n` is `afterNumber`. */
export async function readLedgerRows(db, ward, afterNumber = 0) {
  const rows = await db.rows(sql`
    select n, id, client_id, compartment_id, stock_lot_id, seq, type, quantity, delta, balance, dose,
      user_id, witness_id, patient_id, dispense_id, reverses_id, iv_id, order_id
    from transactions where ward_id = ${ward.id} and n > ${afterNumber} order by n`);
  return rows.map((row) => toModelRow(ward, row));
}

export const readOpenDiscrepancies = (db, ward) =>
  db.rows(sql`
    select id, kind, compartment_id, stock_lot_id, operation_id, outstanding, details
    from discrepancies where ward_id = ${ward.id} and status = 'open' order by n`);

export const readSkippedLots = (db, operationIds) =>
  db.rows(sql`
    select operation_id, stock_lot_id from discrepancies where operation_id = any(${operationIds}) and kind = 'skipped_lot'`);
