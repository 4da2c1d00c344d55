import { sql, when } from './sql.js';

export const insertWard = (db, ward, now) =>
  db.row(sql`
    insert into wards (name, time_zone, created_at) values (${ward.name}, ${ward.time_zone}, ${now})
    returning id, name, time_zone, created_at`);

export const updateWard = (db, id, changes) =>
  db.row(sql`
    update wards set name = coalesce(${changes.name}, name), time_zone = coalesce(${changes.time_zone}, time_zone)
    where id = ${id} returning id, name, time_zone, created_at`);

/** The wards with these ids, or with none given every ward. */
export const findWards = (db, ids) =>
  db.rows(
    sql`select id, name, time_zone, created_at from wards ${when(ids, sql`where id = any(${ids})`)} order by name, id`,
  );

export const findWard = async (db, id) => (await findWards(db, [id]))[0];

/** Every ward, with how many active people it has. */
export const findAllWards = (db) =>
  db.rows(sql`
    select id, name, time_zone, created_at, (select count(*) from users where active and ward_ids @> array[w.id]) as people
    from wards w order by name, id`);
