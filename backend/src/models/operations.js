import { sql } from './sql.js';

/** Takes an operation's id. If another request holds it, waits for that one to end, and may give false. */
export async function claimOperation(db, { id, userId, wardId, fingerprint, now }) {
  const claimed = await db.rows(sql`
    insert into operations (id, user_id, ward_id, fingerprint, created_at)
    values (${id}, ${userId}, ${wardId}, ${fingerprint}, ${now}) on conflict do nothing returning true`);
  return claimed.length > 0;
}

export const findOperation = (db, id) =>
  db.row(sql`select id, user_id, fingerprint from operations where id = ${id}`);
