import { nameOf, sql } from './sql.js';

/** Adds to a bag's timeline, as the context's actor and witness. Gives false for an `attempt` that is already there. */
export async function recordBagEvent(
  { db, actor, witnessId, statement, now },
  bagId,
  kind,
  { at = now, details = {}, attempt } = {},
) {
  // A witness is named only where they signed something, and so could answer "Not me".
  const signer = statement?.length ? witnessId : null;
  const added = await db.rows(sql`
    insert into iv_events (iv_id, kind, user_id, witness_id, details, attempt, occurred_at, created_at)
    values (${bagId}, ${kind}, ${actor.id}, ${signer}, ${JSON.stringify(details)}, ${attempt}, ${at}, ${now})
    on conflict (attempt) do nothing returning true`);
  return added.length > 0;
}

export const findBagEvents = (db, bagId) =>
  db.rows(sql`
    select e.n as id, e.kind, e.user_id, ${nameOf('e.user_id')} as user_name, e.witness_id,
      ${nameOf('e.witness_id')} as witness_name, e.details, e.occurred_at, e.created_at
    from iv_events e where e.iv_id = ${bagId} order by e.n`);
