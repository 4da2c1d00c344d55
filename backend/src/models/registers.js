// A register is one item's entries and counts in one compartment. A `selection` narrows it: `{ compartmentId,
// itemId, afterSeq, upToSeq, since, until, patientId, userId }`. A line's place is [seq, 0] for an entry, and
// [the seq that it follows, its count's number] for a count.
import { REMOVED_USER } from '@twinlatch/rules';
import { holdsWords, itemOf, nameOf, raw, sql, when } from './sql.js';
import { ENTRY, ENTRY_JOINS, signatureOf } from './transactions.js';

const REGISTER = sql`
  c.id as compartment_id, c.label, c.unit_id, u.name as unit_name, r.item_id, ${itemOf('r.item_id')} as item,
  case when c.item_id = r.item_id then c.balance else 0 end as balance,
  c.archived or u.archived or c.item_id <> r.item_id or not (select restricted from items where id = r.item_id) as closed,
  (select count(*) from open_doses where ward_id = c.ward_id and compartment_id = c.id and item_id = r.item_id) as open_doses,
  (select count(*) from discrepancies where compartment_id = c.id and status = 'open') as open_discrepancies,
  (select counted_at from count_lines where compartment_id = c.id and item_id = r.item_id order by counted_at desc limit 1)
    as last_counted_at`;

/** The recursion steps from one register to the next in the index, without reading their entries. */
export const findWardRegisters = (db, wardId) =>
  db.rows(sql`
    with recursive written as (
      (select compartment_id, item_id from transactions where restricted and ward_id = ${wardId}
        order by compartment_id, item_id limit 1)
      union all
      select following.* from written w, lateral (
        select compartment_id, item_id from transactions
        where restricted and ward_id = ${wardId} and (compartment_id, item_id) > (w.compartment_id, w.item_id)
        order by compartment_id, item_id limit 1) following),
    r as (
      select * from written union
      select id, item_id from compartments c
      where ward_id = ${wardId} and (seq > 0 or not archived) and (select restricted from items where id = c.item_id))
    select ${REGISTER} from r join compartments c on c.id = r.compartment_id join units u on u.id = c.unit_id
    order by closed, (select search_text from items where id = r.item_id), u.name, c.label`);

/** With no `itemId`, the register of what the compartment holds now. */
export const findRegister = (db, compartmentId, itemId) =>
  db.row(sql`
    select ${REGISTER}, c.seq, w.name as ward_name, w.time_zone
    from compartments c join units u on u.id = c.unit_id join wards w on w.id = c.ward_id,
      lateral (select coalesce(${itemId}::uuid, c.item_id) as item_id) r
    where c.id = ${compartmentId} and (
      (r.item_id = c.item_id and (select restricted from items where id = c.item_id))
      or exists (select from transactions where restricted and ward_id = c.ward_id and compartment_id = c.id and item_id = r.item_id))`);

/** The last entry written before an instant, or 0. Entries are numbered as they are written, so this halves its way there. */
export async function findSeqBefore(db, { compartment_id: compartmentId, seq }, instant) {
  const found = await db.row(sql`
    with recursive search (low, high) as (
      select 0, ${seq}::int
      union all
      select case when earlier then middle else low end, case when earlier then high else middle - 1 end
      from search, lateral (select (low + high + 1) / 2 as middle) m,
        lateral (select (select created_at < ${instant} from transactions
          where compartment_id = ${compartmentId} and seq >= middle order by seq limit 1) as earlier offset 0) e
      where low < high)
    select max(low) as seq from search`);
  return found.seq;
}

export const findChainLink = (db, compartmentId, seq) =>
  db.row(sql`
    select seq, item_id, balance, encode(hash, 'hex') as hash from transactions
    where compartment_id = ${compartmentId} and seq <= ${seq} order by seq desc limit 1`);

const reading = (oldestFirst) =>
  oldestFirst ? { order: raw('asc'), beyond: raw('>') } : { order: raw('desc'), beyond: raw('<') };

const entriesOf = ({ compartmentId, itemId, afterSeq, upToSeq }) => sql`
  t.compartment_id = ${compartmentId} and t.item_id = ${itemId} and t.seq > ${afterSeq} and t.seq <= ${upToSeq}`;

const countsOf = ({ compartmentId, itemId, afterSeq, upToSeq, since, until }) => sql`
  l.compartment_id = ${compartmentId} and l.item_id = ${itemId} and l.after_seq between ${afterSeq} and ${upToSeq}
  ${when(since, sql`and l.counted_at >= ${since}`)} ${when(until, sql`and l.counted_at < ${until}`)}`;

const secondSignerOf = (idColumn) => raw(`(select witness_id from signatures where id = ${idColumn})`);
const ENTRY_SIGNERS = sql`t.user_id, coalesce(t.witness_id, ${secondSignerOf('t.client_id')})`;
const COUNT_SIGNERS = sql`k.user_id, ${secondSignerOf('k.id')}`;

/** Each entry comes with the `previous` link of the chain, so that it can be checked as it is read. */
export function findRegisterEntries(db, selection, { after, limit, oldestFirst }) {
  const { patientId, userId } = selection;
  const { order, beyond } = reading(oldestFirst);
  return db.rows(sql`
    select ${ENTRY}, json_build_array(t.seq, 0) as page_key,
      (select open_dose from open_doses where dispense_id = t.dispense_id) as open_dose,
      (select json_build_object('seq', seq, 'hash', encode(hash, 'hex'), 'balance', balance) from transactions
        where compartment_id = t.compartment_id and seq < t.seq order by seq desc limit 1) as previous
    from (
      select * from transactions t where ${entriesOf(selection)}
        ${when(patientId, sql`and t.patient_id = ${patientId}`)} ${when(userId, sql`and ${userId}::uuid in (${ENTRY_SIGNERS})`)}
        ${when(after, sql`and (t.seq, 0::bigint) ${beyond} (${after?.[0]}, ${after?.[1]})`)}
      order by t.seq ${order} limit ${limit}) t ${ENTRY_JOINS}`);
}

export function findRegisterCounts(db, selection, { after, limit, oldestFirst }) {
  const { userId } = selection;
  const { order, beyond } = reading(oldestFirst);
  return db.rows(sql`
    select k.id, k.id as client_id, l.compartment_id, ${itemOf('l.item_id')} as item, 0 as quantity, 0 as delta,
      'count' as type, k.handover, l.counted, l.expected as balance, l.counted_at as occurred_at,
      k.user_id, ${nameOf('k.user_id')} as user_name, ${signatureOf('k.id')} as signature,
      json_build_array(l.after_seq, k.n) as page_key
    from count_lines l join counts k on k.id = l.count_id
    where ${countsOf(selection)}
      ${when(userId, sql`and ${userId}::uuid in (${COUNT_SIGNERS})`)}
      ${when(after, sql`and l.after_seq ${beyond}= ${after?.[0]} and (l.after_seq, k.n) ${beyond} (${after?.[0]}, ${after?.[1]})`)}
    order by l.after_seq ${order}, k.n ${order} limit ${limit}`);
}

/** Only what the accounts of these dispenses are worked out from. */
export const findDoseRows = (db, dispenseIds) =>
  db.rows(sql`
    select id, type, dispense_id, reverses_id, stock_lot_id, quantity, dose from transactions
    where dispense_id = any(${dispenseIds}) order by n`);

const byName = ({ q, after, limit }) => sql`
  and ${holdsWords('search_text', q)} ${when(after, sql`and (search_text, id) > (${after?.[0]}, ${after?.[1]})`)}
  order by search_text, id limit ${limit}`;

export const findRegisterPatients = (db, selection, search) =>
  db.rows(sql`
    select id, name, mrn, birth_date, json_build_array(search_text, id) as page_key from patients
    where id = any(array(select distinct t.patient_id from transactions t where ${entriesOf(selection)})) ${byName(search)}`);

export const findRegisterPeople = (db, selection, search) =>
  db.rows(sql`
    select id, coalesce(name, ${REMOVED_USER}) as name, role, json_build_array(search_text, id) as page_key from users
    where id = any(array(
      select unnest(array[${ENTRY_SIGNERS}]) from transactions t where ${entriesOf(selection)}
      union
      select unnest(array[${COUNT_SIGNERS}]) from count_lines l join counts k on k.id = l.count_id where ${countsOf(selection)}))
    ${byName(search)}`);
