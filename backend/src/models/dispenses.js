import { insertAll, nameOf, patientOf, selectPatientRecordIds, sql, when } from './sql.js';
import { ENTRY, ENTRY_JOINS } from './transactions.js';

/** Every row of these dispenses, oldest first. A return is `unsigned` until it is signed or its dispute is resolved. */
export const findDispenseRows = (db, dispenseIds) =>
  db.rows(sql`
    select ${ENTRY}, ${patientOf('t.patient_id')} as patient,
      t.type = 'return' and t.restricted
        and not exists (select from signatures where id = t.client_id and status = 'signed')
        and not exists (select from discrepancies where operation_id = t.client_id and kind = 'disputed' and status = 'resolved')
        as unsigned
    from transactions t ${ENTRY_JOINS} where t.dispense_id = any(${dispenseIds}) order by t.n`);

// The subqueries return booleans. If their results were compared here, the planner would expect almost no row
// to match, and read the ward's whole ledger instead of stopping at the limit.
const isFirstStandingRow = sql`
  t.type = 'dispense' and (select count(*) = 0 from transactions where reverses_id = t.id)
  and (select bool_and(n >= t.n) from transactions where dispense_id = t.dispense_id)`;

export const findRecentDispenseIds = (db, { wardId, patientId }, { after, limit }) =>
  db.rows(sql`
    select t.dispense_id, json_build_array(t.n) as page_key from transactions t
    where t.ward_id = ${wardId} and ${patientId ? sql`t.patient_id = ${patientId}` : sql`t.patient_id is not null`}
      and ${isFirstStandingRow} ${when(after, sql`and t.n < ${after?.[0]}`)}
    order by t.n desc limit ${limit}`);

/** The latest dispense of an item for a patient, on any ward: a dose before a move still counts. */
export const findLastDispense = (db, patientId, itemId) =>
  db.row(sql`
    select t.occurred_at, ${nameOf('t.user_id')} as user_name, sum(t.quantity) as quantity, sum(t.dose) as dose
    from transactions t
    where t.patient_id = any(${selectPatientRecordIds(patientId)}) and t.item_id = ${itemId} and t.type = 'dispense'
      and (select id from transactions where reverses_id = t.id) is null
    group by t.dispense_id, t.occurred_at, t.user_id order by t.occurred_at desc, max(t.n) desc limit 1`);

export const saveOpenDoses = (db, { open, closedIds }) =>
  db.rows(sql`
    with closed as (delete from open_doses where dispense_id = any(${closedIds}))
    ${insertAll('open_doses', ['dispense_id', 'ward_id', 'compartment_id', 'item_id', 'open_dose', 'occurred_at'], open)}
    on conflict (dispense_id) do update set open_dose = excluded.open_dose`);

export const findOpenDoseIds = (db, wardId, { after, limit }) =>
  db.rows(sql`
    select dispense_id, json_build_array(occurred_at, dispense_id) as page_key from open_doses
    where ward_id = ${wardId} ${when(after, sql`and (occurred_at, dispense_id) > (${after?.[0]}, ${after?.[1]})`)}
    order by occurred_at, dispense_id limit ${limit}`);
