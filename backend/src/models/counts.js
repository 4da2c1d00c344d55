import { COUNTED_KINDS } from '@twinlatch/rules';
import { insertAll, itemOf, nameOf, sql, when } from './sql.js';

const LINE_COLUMNS =
  'count_id compartment_id ward_id item_id position counted_at after_seq expected counted difference'.split(
    ' ',
  );

const COUNT = sql`
  c.id, c.ward_id, c.unit_id, (select name from units where id = c.unit_id) as unit_name, c.handover, c.created_at,
  c.user_id, ${nameOf('c.user_id')} as user_name,
  (select json_build_object('status', s.status, 'witness_id', s.witness_id, 'witness_name', ${nameOf('s.witness_id')},
      'disowned', s.disowned_at is not null)
    from signatures s where s.id = c.id) as signature`;

export const insertCount = (db, count, lines) =>
  Promise.all([
    db.rows(insertAll('counts', ['id', 'ward_id', 'unit_id', 'user_id', 'handover', 'created_at'], [count])),
    db.rows(
      insertAll(
        'count_lines',
        LINE_COLUMNS,
        lines.map((line, position) => ({ ...line, count_id: count.id, ward_id: count.ward_id, position })),
      ),
    ),
  ]);

/**
 * For each `{ compartment_id, counted_at }`, in order: the net change of the books since that moment, and the
 * first row of it. A row that resolves a discrepancy counts from when it was written, whatever time it
 * bears, since until then the discrepancy stood for it.
 */
export const findMovedSince = (db, lines) =>
  db.rows(sql`
    select coalesce(m.moved, 0) as moved, m.first_seq
    from unnest(${lines.map((line) => line.compartment_id)}::uuid[], ${lines.map((line) => line.counted_at)}::timestamptz[])
        with ordinality w (compartment_id, at, position),
      lateral (
        select sum(delta) as moved, min(seq) as first_seq from (
          select seq, delta from transactions where compartment_id = w.compartment_id and occurred_at > w.at
          union
          select t.seq, t.delta from discrepancies d join transactions t on t.client_id = d.resolution_id
          where d.compartment_id = w.compartment_id and d.status = 'resolved' and d.resolved_at > w.at) since) m
    order by w.position`);

/**
 * A compartment's first count after `moment` that raised nothing. It skips a count that only repeated a
 * difference which was found after `moment` and then closed without an adjustment.
 */
export const findQuietCountAfter = (db, compartmentId, moment) =>
  db.row(sql`
    select compartment_id, item_id, count_id, counted_at as observed_at from count_lines l
    where compartment_id = ${compartmentId} and counted_at > ${moment} and difference = 0 and not exists (
      select from discrepancies d
      where d.compartment_id = ${compartmentId} and d.observed_at > ${moment} and d.kind = any(${COUNTED_KINDS})
        and not d.adjusted and d.outstanding <> 0 and d.observed_at <= l.counted_at and l.counted_at < d.resolved_at)
    order by counted_at limit 1`);

export const findCount = (db, id) =>
  db.row(sql`
    select ${COUNT}, (
      select json_agg(json_build_object(
        'compartment_id', l.compartment_id, 'label', (select label from compartments where id = l.compartment_id),
        'item', ${itemOf('l.item_id')}, 'counted_at', l.counted_at, 'expected', l.expected, 'counted', l.counted,
        'difference', l.difference,
        'discrepancy_id', case when l.difference <> 0 then (
          select id from discrepancies where operation_id = c.id and kind = 'count' and compartment_id = l.compartment_id) end)
        order by l.position)
      from count_lines l where l.count_id = c.id) as lines
    from counts c where c.id = ${id}`);

export const findCounts = (db, { wardId, unitId }, { after, limit }) =>
  db.rows(sql`
    select ${COUNT}, json_build_array(c.n) as page_key,
      (select count(*) from count_lines where count_id = c.id) as lines_counted,
      (select count(*) from count_lines where count_id = c.id and (counted <> expected or difference <> 0)) as lines_differing
    from counts c
    where ${unitId ? sql`c.unit_id = ${unitId}` : sql`c.ward_id = ${wardId}`} ${when(after, sql`and c.n < ${after?.[0]}`)}
    order by c.n desc limit ${limit}`);

/** The ward's units that hold restricted compartments, each with its last handover that both people stand by. */
export const lastHandovers = (wardId) => sql`(
  select coalesce(json_agg(json_build_object(
    'unit_id', u.id, 'unit_name', u.name, 'count_id', h.id, 'at', h.created_at,
    'user_name', ${nameOf('h.user_id')}, 'witness_name', ${nameOf('h.witness_id')}) order by h.created_at nulls first, u.name), '[]')
  from units u left join lateral (
    select c.id, c.created_at, c.user_id, (select witness_id from signatures where id = c.id) from counts c
    where c.unit_id = u.id and c.handover and (select disowned_at is null from signatures where id = c.id)
    order by c.n desc limit 1) h on true
  where u.ward_id = ${wardId} and not u.archived and exists (
    select from compartments p where p.unit_id = u.id and not p.archived and (select restricted from items where id = p.item_id)))`;
