import { sql } from './sql.js';

export const insertPhoto = ({ db, actor, wardId, now }, jpeg) =>
  db.row(sql`
    insert into photos (ward_id, user_id, jpeg, created_at) values (${wardId}, ${actor.id}, ${jpeg}, ${now}) returning id`);

export const findPhoto = (db, id) => db.row(sql`select jpeg from photos where id = ${id}`);

export const countPhotosSince = async (db, userId, since) =>
  (await db.row(sql`select count(*) from photos where user_id = ${userId} and created_at > ${since}`)).count;
