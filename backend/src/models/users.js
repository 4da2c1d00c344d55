import { REMOVED_USER, searchText } from '@twinlatch/rules';
import { assignments, holdsWords, raw, sql, when } from './sql.js';

const USER = raw(`
  id, coalesce(name, '${REMOVED_USER}') as name, email, role, ward_ids, active, pin_hash is not null as has_pin,
  pin_set_at, created_at, last_signed_in_at, deletion_requested_at, erased_at`);

export const insertUser = (db, user, now) =>
  db.row(sql`
    insert into users (name, email, role, ward_ids, search_text, created_at)
    values (${user.name}, ${user.email}, ${user.role}, ${user.ward_ids}, ${searchText(user.name)}, ${now})
    returning ${USER}`);

export const updateUser = (db, user) =>
  db.row(sql`
    update users set ${assignments(user, ['name', 'email', 'role', 'ward_ids', 'active'])},
      search_text = ${searchText(user.name)},
      past_ward_ids = array(select unnest(past_ward_ids || ward_ids) except select unnest(${user.ward_ids}::uuid[]))
    where id = ${user.id} returning ${USER}`);

export const joinWard = (db, userId, wardId) =>
  db.rows(sql`update users set ward_ids = array_append(ward_ids, ${wardId}) where id = ${userId}`);

export const findUser = (db, id) => db.row(sql`select ${USER} from users where id = ${id}`);

export const findUserByEmail = (db, email) => db.row(sql`select ${USER} from users where email = ${email}`);

export const lockUser = (db, id) => db.row(sql`select ${USER} from users where id = ${id} for no key update`);

/** Locks the active admins, so that two of them cannot each remove the other. */
export const lockAdmins = (db) =>
  db.rows(sql`select id from users where role = 'admin' and active order by id for no key update`);

/** Makes a deletion request, or with null withdraws it. Gives nothing if that changed nothing. */
export const setDeletionRequest = (db, id, requestedAt) =>
  db.row(sql`
    update users set deletion_requested_at = ${requestedAt}
    where id = ${id} and erased_at is null and (deletion_requested_at is null) = ${requestedAt !== null} returning id`);

export const blankUser = (db, id, now) =>
  db.row(sql`
    with notices_gone as (delete from notices where user_id = ${id}),
      sessions_gone as (delete from sessions where user_id = ${id})
    update users set name = null, email = null, search_text = '', active = false, ward_ids = '{}', past_ward_ids = '{}',
      last_signed_in_at = null, deletion_requested_at = null, erased_at = ${now}
    where id = ${id} returning ${USER}`);

const HAS_STATUS = {
  active: raw('active and last_signed_in_at is not null'),
  invited: raw('active and last_signed_in_at is null'),
  inactive: raw('not active'),
  deletion_requested: raw('deletion_requested_at is not null'),
};

export const DELETION_REQUESTS = sql`(select count(*) from users where ${HAS_STATUS.deletion_requested})`;

export const findUsers = (db, { q, status, ward_id: wardId }, { after, limit }) =>
  db.rows(sql`
    select ${USER}, json_build_array(search_text, id) as page_key from users
    where erased_at is null and ${holdsWords(`search_text || ' ' || email`, q)}
      and ${HAS_STATUS[status] ?? raw('true')} ${when(wardId, sql`and ward_ids @> array[${wardId}::uuid]`)}
      ${when(after, sql`and (search_text, id) > (${after?.[0]}, ${after?.[1]})`)}
    order by search_text, id limit ${limit}`);

/** Active users other than `userId`, members of `wardId` first. A member who has signed after `since` is `recent`. */
export function findWitnesses(db, { wardId, userId, q, since }, { after, limit }) {
  const isMember = wardId ? sql`ward_ids @> array[${wardId}::uuid]` : sql`true`;
  // Members and non-members are selected separately, so that each query can use an index.
  const selectPage = (condition) => sql`(
    select id, name, role, search_text, pin_hash is not null as has_pin, not ${isMember} as off_ward
    from users
    where ${condition} and active and id <> ${userId} and ${holdsWords('search_text', q)}
      ${when(after, sql`and (not ${isMember}, search_text, id) > (${after?.[0]}, ${after?.[1]}, ${after?.[2]})`)}
    order by search_text, id limit ${limit})`;
  return db.rows(sql`
    select id, name, role, has_pin, not off_ward as on_ward,
      not off_ward and exists (
        select from signatures where witness_id = u.id and status = 'signed' and answered_at > ${since}) as recent,
      json_build_array(off_ward, search_text, id) as page_key
    from (${selectPage(isMember)} union all ${selectPage(sql`not ${isMember}`)}) u
    order by off_ward, search_text, id limit ${limit}`);
}
