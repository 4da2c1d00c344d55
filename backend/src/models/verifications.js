import { itemOf, sql, when } from './sql.js';
import { ROW } from './transactions.js';

/**
 * Where a compartment's ledger ends, with its stocked lots and its latest whole check. It is one statement,
 * and rows never change, so the rows up to `last_seq` can be read afterwards while dispensing goes on.
 */
export const findLedgerEnd = (db, compartmentId) =>
  db.row(sql`
    select c.seq, encode(c.head, 'hex') as head, c.balance,
      (select coalesce(max(seq), 0) from transactions where compartment_id = c.id) as last_seq,
      (select coalesce(json_agg(json_build_object('id', id, 'quantity', quantity)), '[]')
        from stock_lots where compartment_id = c.id and stocked) as lots,
      v.seq as verified_seq, v.head as verified_head, v.problem as verified_problem, v.checked_at as verified_at
    from compartments c left join verifications v on v.compartment_id = c.id where c.id = ${compartmentId}`);

export const findChainRows = (db, compartmentId, { after, upTo, limit }) =>
  db.rows(sql`
    select ${ROW} from transactions t
    where t.compartment_id = ${compartmentId} and t.seq > ${after} and t.seq <= ${upTo} order by t.seq limit ${limit}`);

export const findCompartmentsAfter = (db, id, limit) =>
  db.rows(sql`
    select c.id, c.label, ${itemOf('c.item_id')} as item, (select name from units where id = c.unit_id) as unit_name,
      (select name from wards where id = c.ward_id) as ward_name
    from compartments c ${when(id, sql`where c.id > ${id}`)} order by c.id limit ${limit}`);

export const saveVerification = (db, compartmentId, { seq, head, problem }, now) =>
  db.rows(sql`
    insert into verifications (compartment_id, seq, head, problem, checked_at)
    values (${compartmentId}, ${seq}, ${head}, ${problem && JSON.stringify(problem)}, ${now})
    on conflict (compartment_id) do update
      set seq = excluded.seq, head = excluded.head, problem = excluded.problem, checked_at = excluded.checked_at`);
