import { sql } from './sql.js';

const insertion = ({ id, userId, wardId, fingerprint, now }) => sql`
  insert into operations (id, user_id, ward_id, fingerprint, created_at)
  values (${id}, ${userId}, ${wardId}, ${fingerprint}, ${now})`;

/** Takes an operation's id, waiting for any request that holds it. If it is taken, the transaction fails. */
export const claimOperation = (db, operation) => db.send(insertion(operation));

export const isTakenId = (error) => error.constraint === 'operations_pkey';

export const closeOperation = (db, operation) => db.rows(sql`${insertion(operation)} on conflict do nothing`);

export const findOperation = (db, id) =>
  db.row(sql`select id, user_id, fingerprint from operations where id = ${id}`);
