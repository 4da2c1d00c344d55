import { insertAll, nameOf, sql, when } from './sql.js';
import { readableColumn } from './statements.js';

const SIGNATURE = sql`
  s.id, s.ward_id, s.requester_id, ${nameOf('s.requester_id')} as requester_name,
  s.witness_id, ${nameOf('s.witness_id')} as witness_name, s.method, s.status,
  ${readableColumn('s.statement')} as statement, s.created_at, s.answered_at, s.disowned_at`;

const COLUMNS = 'id ward_id requester_id witness_id method status statement created_at answered_at'.split(
  ' ',
);

export const insertSignature = (db, signature) => db.send(insertAll('signatures', COLUMNS, [signature]));

export const findSignature = (db, id) =>
  db.row(sql`select ${SIGNATURE} from signatures s where s.id = ${id}`);

export const lockSignature = (db, id) =>
  db.row(sql`select ${SIGNATURE} from signatures s where s.id = ${id} for no key update`);

/** Ends the wait for a countersignature, if there is one. */
export const answerSignature = (db, id, { status, witnessId }, now) =>
  db.rows(sql`
    update signatures set status = ${status}, witness_id = ${witnessId}, answered_at = ${now}
    where id = ${id} and status = 'awaiting'`);

export const markDisowned = (db, id, now) =>
  db.rows(sql`update signatures set disowned_at = ${now} where id = ${id}`);

export const findAwaiting = (db, wardId, { after, limit }) =>
  db.rows(sql`
    select ${SIGNATURE}, json_build_array(s.n) as page_key from signatures s
    where s.ward_id = ${wardId} and s.status = 'awaiting' ${when(after, sql`and s.n > ${after?.[0]}`)}
    order by s.n limit ${limit}`);

export const findSignedBy = (db, witnessId, { after, limit }) =>
  db.rows(sql`
    select ${SIGNATURE}, json_build_array(s.answered_at, s.n) as page_key from signatures s
    where s.witness_id = ${witnessId} and s.status = 'signed'
      ${when(after, sql`and (s.answered_at, s.n) < (${after?.[0]}, ${after?.[1]})`)}
    order by s.answered_at desc, s.n desc limit ${limit}`);
