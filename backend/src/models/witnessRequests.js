import { nameOf, sql } from './sql.js';
import { readableColumn } from './statements.js';

const REQUEST = sql`
  r.id, r.ward_id, r.requester_id, ${nameOf('r.requester_id')} as requester_name,
  r.witness_id, ${nameOf('r.witness_id')} as witness_name,
  ${readableColumn('r.statement')} as statement, r.status, r.note, r.created_at, r.expires_at`;

export const insertRequest = (db, request) =>
  db.row(sql`
    insert into witness_requests as r (ward_id, requester_id, witness_id, fingerprint, statement, created_at, expires_at)
    values (${request.wardId}, ${request.requesterId}, ${request.witnessId}, ${request.fingerprint},
      ${JSON.stringify(request.statement)}, ${request.createdAt}, ${request.expiresAt})
    returning ${REQUEST}`);

export const findRequest = (db, id) =>
  db.row(sql`select ${REQUEST} from witness_requests r where r.id = ${id}`);

/** The request as stored, with its statement's ids only. */
export const lockRequest = (db, id) =>
  db.row(sql`
    select id, ward_id, requester_id, witness_id, fingerprint, statement, status, expires_at
    from witness_requests where id = ${id} for no key update`);

export const setRequestStatus = (db, id, status, note) =>
  db.rows(sql`update witness_requests set status = ${status}, note = ${note} where id = ${id}`);

/** The condition for requests `r` that wait for this user's answer. */
export const waitsFor = (user, now) => sql`
  r.witness_id = ${user.id} and r.expires_at > ${now} and r.status = 'pending'
  and (r.ward_id is null or r.ward_id = any(${user.ward_ids}))`;

export const findPendingRequests = (db, user, now) =>
  db.rows(
    sql`select ${REQUEST} from witness_requests r where ${waitsFor(user, now)} order by r.expires_at limit 100`,
  );
