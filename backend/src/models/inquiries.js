// Discrepancies as they are read: the list, and everything that an inquiry into one starts from.
import { itemOf, nameOf, patientOf, sql, when } from './sql.js';
import { readableColumn } from './statements.js';
import { ENTRY, ENTRY_JOINS } from './transactions.js';

const IS_RESTRICTED = sql`coalesce((select restricted from items where id = d.item_id), false)`;

const DISCREPANCY = sql`
  d.id, d.ward_id, d.compartment_id, d.item_id, d.kind, d.status, d.difference, d.outstanding, d.expected, d.counted,
  d.count_id, d.operation_id, d.stock_lot_id, d.report, d.details, d.raised_by, d.observed_at, d.created_at,
  d.note, d.photo_path, d.adjusted, d.resolution_id, d.resolved_by, d.witness_id, d.resolved_at,
  ${IS_RESTRICTED} as restricted, ${itemOf('d.item_id')} as item, ${nameOf('d.raised_by')} as raised_by_name,
  ${nameOf('d.resolved_by')} as resolved_by_name, ${nameOf('d.witness_id')} as witness_name,
  coalesce((select handover from counts where id = d.count_id), false) as handover,
  (select label from compartments where id = d.compartment_id) as compartment_label,
  (select name from units where id = (select unit_id from compartments where id = d.compartment_id)) as unit_name`;

/**
 * Open restricted ones (rank 2), other open ones (1), then the resolved (0), each newest first.
 * The resolved are read apart, in their index's order, so that years of them cost nothing.
 */
export function findDiscrepancies(db, { wardId, status }, { after, limit }) {
  const [rank, at, n] = after ?? [];
  return db.rows(sql`
    select ${DISCREPANCY}, json_build_array(d.rank, d.at, d.n) as page_key from (
      (select d.*, 1 + ${IS_RESTRICTED}::int as rank, created_at as at from discrepancies d
        where ${status !== 'resolved'} and ward_id = ${wardId} and status = 'open')
      union all
      (select d.*, 0 as rank, resolved_at as at from discrepancies d
        where ${status !== 'open'} and ward_id = ${wardId} and status = 'resolved'
          ${when(rank === 0, sql`and (resolved_at, n) < (${at}, ${n})`)}
        order by resolved_at desc, n desc limit ${limit})) d
    ${when(after, sql`where (d.rank, d.at, d.n) < (${rank}, ${at}, ${n})`)}
    order by d.rank desc, d.at desc, d.n desc limit ${limit}`);
}

export const findDiscrepancy = (db, id) =>
  db.row(sql`
    select ${DISCREPANCY},
      (select lot from lots where id = (select lot_id from stock_lots where id = d.stock_lot_id)) as lot,
      (select ${patientOf('p.id')} from patients p
        where p.id = (d.details->'request'->>'patient_id')::uuid and d.ward_id = any(p.ward_id || p.past_ward_ids)) as patient,
      case when d.kind in ('disputed', 'disowned') then (
        select json_build_object('requester_name', ${nameOf('s.requester_id')}, 'created_at', s.created_at,
          'statement', ${readableColumn('s.statement')})
        from signatures s where s.id = d.operation_id) end as signature,
      d.status = 'open' and d.outstanding > 0 and exists (
        select from transactions where compartment_id = d.compartment_id and occurred_at > d.created_at
          and type = 'restock') as restocked_since,
      (select coalesce(json_agg(json_build_object('id', o.id, 'note', o.note, 'photo_path', o.photo_path,
          'user_name', ${nameOf('o.user_id')}, 'created_at', o.created_at) order by o.n), '[]')
        from discrepancy_notes o where o.discrepancy_id = d.id) as notes
    from discrepancies d where d.id = ${id}`);

export const findOthersOpen = (db, { id, compartment_id: compartmentId }) =>
  db.rows(sql`
    select ${DISCREPANCY} from discrepancies d
    where d.compartment_id = ${compartmentId} and d.status = 'open' and d.id <> ${id} order by d.n`);

/** The last count before a discrepancy that matched the books, with the `seq` of the ledger row before it. */
export const findLastAgreement = (db, compartmentId, before) =>
  db.row(sql`
    select kind, at, seq, balance, ${nameOf('agreed.user_id')} as user_name from (
      (select case when c.handover then 'handover' else 'count' end as kind, l.counted_at as at, l.after_seq as seq,
          l.counted as balance, c.user_id
        from count_lines l join counts c on c.id = l.count_id
        where l.compartment_id = ${compartmentId} and l.counted_at < ${before} and l.counted = l.expected
        order by l.counted_at desc limit 1)
      union all
      (select 'access_count', created_at, seq - 1, counted, user_id from transactions
        where compartment_id = ${compartmentId} and created_at < ${before} and counted = balance - delta and not late
        order by created_at desc limit 1)) agreed
    order by at desc limit 1`);

/** A compartment's ledger rows after `afterSeq`, newest first, up to the moment `until` if there is one. */
export const findMovementsAfter = (db, compartmentId, { afterSeq, until }, { after, limit }) =>
  db.rows(sql`
    select ${ENTRY}, json_build_array(t.seq) as page_key
    from (
      select * from transactions where compartment_id = ${compartmentId} and seq > ${afterSeq}
        ${when(until, sql`and occurred_at <= ${until}`)} ${when(after, sql`and seq < ${after?.[0]}`)}
      order by seq desc limit ${limit}) t ${ENTRY_JOINS}
    order by t.seq desc`);

/** Who made or signed the entries after `seq`, up to the moment `until`, with how many of each. */
export const findPeopleAfter = (db, compartmentId, seq, until) =>
  db.rows(sql`
    select p.id, ${nameOf('p.id')} as name,
      count(distinct t.client_id) filter (where p.made) as made,
      count(distinct t.client_id) filter (where not p.made) as witnessed
    from transactions t, lateral (values
      (t.user_id, true),
      (coalesce(t.witness_id, case when t.restricted then (
        select witness_id from signatures where id = t.client_id and status = 'signed') end), false)) p (id, made)
    where t.compartment_id = ${compartmentId} and t.seq > ${seq} and t.occurred_at <= ${until} and p.id is not null
    group by p.id order by made desc, witnessed desc, name`);
