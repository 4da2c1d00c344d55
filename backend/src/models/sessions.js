import { sql } from './sql.js';

export const insertSession = (db, userId, now) =>
  db.row(sql`insert into sessions (user_id, created_at) values (${userId}, ${now}) returning id, user_id`);

/** The active user behind a live session. */
export const findActor = (db, sessionId) =>
  db.row(sql`
    select u.id, u.role, to_json(u.ward_ids) as ward_ids, to_json(u.past_ward_ids) as past_ward_ids,
      s.id as session_id, s.created_at as signed_in_at, s.locked_at is not null as locked
    from sessions s join users u on u.id = s.user_id
    where s.id = ${sessionId} and s.ended_at is null and u.active`);

export const endSessionsOf = (db, userId, now) =>
  db.rows(sql`update sessions set ended_at = ${now} where user_id = ${userId} and ended_at is null`);
