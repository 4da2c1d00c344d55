import { sql } from './sql.js';

/** Makes tries by one asker at one PIN take turns until the transaction ends, on any server. */
export const lockPinTries = (db, ownerId, askerId) =>
  db.rows(sql`select pg_advisory_xact_lock(hashtextextended(${ownerId + askerId}, 0))`);

export const findPinOwner = (db, ownerId, askerId) =>
  db.row(sql`
    select u.id, u.active, u.pin_hash, u.pin_hash is not null as has_pin, coalesce(m.misses, 0) as misses, m.blocked_until
    from users u left join pin_misses m on m.owner_id = u.id and m.asker_id = ${askerId}
    where u.id = ${ownerId}`);

export const saveMisses = (db, { ownerId, askerId, misses, blockedUntil }) =>
  db.rows(sql`
    insert into pin_misses (owner_id, asker_id, misses, blocked_until)
    values (${ownerId}, ${askerId}, ${misses}, ${blockedUntil})
    on conflict (owner_id, asker_id) do update set misses = excluded.misses, blocked_until = excluded.blocked_until`);

export const forgetMisses = (db, ownerId, askerId) =>
  db.rows(sql`delete from pin_misses where owner_id = ${ownerId} and asker_id = ${askerId}`);

/** Sets `pinHash` (null disables the PIN) and `pin_set_at`, and declines the user's unspent approvals. */
export const savePinHash = (db, userId, pinHash, changedAt = null) =>
  db.rows(sql`
    with misses as (delete from pin_misses where owner_id = ${userId}),
      approvals as (update witness_requests set status = 'declined' where witness_id = ${userId} and status = 'approved')
    update users set pin_hash = ${pinHash}, pin_set_at = ${changedAt} where id = ${userId}`);
