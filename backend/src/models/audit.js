import { itemOf, nameOf, sql, when } from './sql.js';

/**
 * Appends to the audit log, as `ctx.actor` at `ctx.now`. `action` is "subject.verb", as in "user.invited".
 * `details` must hold no person's name or email. The event also shows in the activity of `wardIds`.
 */
export const recordEvent = ({ db, actor, now }, action, { subjectId, details = {}, wardIds = [] } = {}) =>
  db.rows(sql`
    with event as (
      insert into audit_events (action, actor_id, subject_type, subject_id, details, created_at)
      values (${action}, ${actor?.id}, ${action.split('.')[0]}, ${subjectId}, ${JSON.stringify(details)}, ${now})
      returning n)
    insert into ward_events (ward_id, event_n) select distinct unnest(${wardIds}::uuid[]), n from event`);

/** Appends one event for each `{ subject_id, details }`. */
export const recordEvents = ({ db, actor, now }, action, events) =>
  db.rows(sql`
    insert into audit_events (action, actor_id, subject_type, subject_id, details, created_at)
    select ${action}, ${actor.id}, ${action.split('.')[0]}, subject_id, details, ${now}
    from json_to_recordset(${JSON.stringify(events)}) as (subject_id uuid, details jsonb)`);

export const findEventDetails = async (db, action, subjectId) =>
  (await db.row(sql`select details from audit_events where subject_id = ${subjectId} and action = ${action}`))
    ?.details;

const EVENT = sql`
  e.n as id, e.action, e.actor_id, ${nameOf('e.actor_id')} as actor_name, e.subject_type, e.subject_id, e.details, e.created_at,
  case e.subject_type when 'user' then ${nameOf('e.subject_id')} end as subject_name,
  case when e.subject_type in ('item', 'lot', 'register') then ${itemOf(`coalesce((e.details->>'item_id')::uuid, e.subject_id)`)} end as item`;

export const findWardEvents = (db, wardId, { after, limit }) =>
  db.rows(sql`
    select ${EVENT}, json_build_array(e.n) as page_key
    from ward_events w join audit_events e on e.n = w.event_n
    where w.ward_id = ${wardId} ${when(after, sql`and w.event_n < ${after?.[0]}`)}
    order by w.event_n desc limit ${limit}`);

/**
 * The audit log, newest first. With `userId`, what that person did and what was done to them.
 * A patient is named only to a reader in whose `wardIds` they are.
 */
export function findAuditEvents(db, { topic, userId, wardIds }, { after, limit }) {
  const newest = (condition) => sql`(
    select * from audit_events
    where ${condition} ${when(topic, sql`and topic = ${topic}`)} ${when(after, sql`and n < ${after?.[0]}`)}
    order by n desc limit ${limit})`;
  const events = userId
    ? sql`(${newest(sql`actor_id = ${userId}`)} union ${newest(sql`subject_id = ${userId}`)})`
    : newest(sql`true`);
  return db.rows(sql`
    select ${EVENT}, json_build_array(e.n) as page_key, e.topic,
      ${nameOf(`(e.details->>'witness_id')::uuid`)} as witness_name,
      (select name from patients where id = e.subject_id and ward_id = any(${wardIds})) as patient_name,
      (select name from wards where id = coalesce((e.details->>'ward_id')::uuid, e.subject_id)) as ward_name
    from ${events} e order by e.n desc limit ${limit}`);
}
