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

export const findUsers = (db, { q }, { after, limit }) =>
  db.rows(sql`
    select ${USER}, json_build_array(search_text, id) as page_key from users
    where erased_at is null and ${holdsWords(`search_text || ' ' || email`, q)}
      ${when(after, sql`and (search_text, id) > (${after?.[0]}, ${after?.[1]})`)}
    order by search_text, id limit ${limit}`);

/** Everyone who could witness for `userId`, the ward's own people first. */
export const findWitnesses = (db, { wardId, userId, q }, { after, limit }) =>
  db.rows(sql`
    select id, name, role, has_pin, not away as on_ward, json_build_array(away, search_text, id) as page_key
    from (
      select id, name, role, search_text, pin_hash is not null as has_pin,
        not coalesce(${wardId}::uuid = any(ward_ids), true) as away
      from users where active and id <> ${userId} and ${holdsWords('search_text', q)}) u
    ${when(after, sql`where (away, search_text, id) > (${after?.[0]}, ${after?.[1]}, ${after?.[2]})`)}
    order by away, search_text, id limit ${limit}`);
