import { MINUTE, SERVER_IDLE_MS } from '@twinlatch/rules';
import { sql } from './sql.js';

const isLocked = (now) =>
  sql`(s.locked_at is not null or (s.active_at < ${new Date(now - SERVER_IDLE_MS)}) is true)`;

// Nothing could unlock a session whose owner has no PIN, so it counts as ended and they sign in again.
const isLive = (now) =>
  sql`s.ended_at is null and u.active and (u.pin_hash is not null or not ${isLocked(now)})`;

export const insertSession = (db, userId, now, { locksWhenIdle = false } = {}) =>
  db.row(sql`
    insert into sessions (user_id, created_at, active_at) values (${userId}, ${now}, ${locksWhenIdle ? now : null})
    returning id, user_id`);

/** The active user behind a live session. At most once a minute, it also notes that the session is in use. */
export const findActor = (db, sessionId, now) =>
  db.row(sql`
    with actor as (
      select u.id, u.role, to_json(u.ward_ids) as ward_ids, to_json(u.past_ward_ids) as past_ward_ids,
        s.id as session_id, s.created_at as signed_in_at, ${isLocked(now)} as locked
      from sessions s join users u on u.id = s.user_id
      where s.id = ${sessionId} and ${isLive(now)}),
    in_use as (
      update sessions s set active_at = ${now} from actor
      where s.id = actor.session_id and not actor.locked and s.active_at < ${new Date(now - MINUTE)})
    select * from actor`);

export const markSignedIn = (db, userId, now) =>
  db.row(sql`update users set last_signed_in_at = ${now} where id = ${userId} and active returning id`);

export const markLocked = (db, id, now) =>
  db.rows(sql`update sessions set locked_at = coalesce(locked_at, ${now}) where id = ${id}`);

export const markUnlocked = (db, id, now) =>
  db.rows(sql`
    update sessions set locked_at = null, active_at = case when active_at is not null then ${now}::timestamptz end
    where id = ${id}`);

export const endSession = (db, id, now) =>
  db.rows(sql`update sessions set ended_at = ${now} where id = ${id} and ended_at is null`);

export const endSessionsOf = (db, userId, now) =>
  db.rows(sql`update sessions set ended_at = ${now} where user_id = ${userId} and ended_at is null`);

/** Adds a successor to the token that the session last traded in. */
export const insertRefreshToken = (db, sessionId, hash, now) =>
  db.rows(sql`
    insert into refresh_tokens (hash, session_id, parent_hash, created_at)
    select ${hash}, id, spent_hash, ${now} from sessions where id = ${sessionId}`);

/** A refresh token of a live session. Trades in one session take turns until the transaction ends. */
export const lockRefreshToken = (db, hash, now) =>
  db.row(sql`
    select t.hash, t.parent_hash, t.created_at, t.spent_at, t.session_id, s.user_id, s.spent_hash
    from refresh_tokens t join sessions s on s.id = t.session_id join users u on u.id = s.user_id
    where t.hash = ${hash} and ${isLive(now)} for no key update of s`);

export const spendRefreshToken = (db, token, now) =>
  db.rows(sql`
    with spent as (update refresh_tokens set spent_at = ${now} where hash = ${token.hash})
    update sessions set spent_hash = ${token.hash} where id = ${token.session_id}`);

export const deleteRefreshTokens = (db, before) =>
  db.rows(sql`delete from refresh_tokens where created_at < ${before}`);
