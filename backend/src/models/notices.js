import { nameOf, sql } from './sql.js';

export const insertNotice = (db, { userId, kind, byUserId, subjectId }, now) =>
  db.rows(sql`
    insert into notices (user_id, kind, by_user_id, subject_id, created_at)
    values (${userId}, ${kind}, ${byUserId}, ${subjectId}, ${now})`);

export const markNoticeSeen = (db, id, userId, now) =>
  db.row(
    sql`update notices set seen_at = coalesce(seen_at, ${now}) where id = ${id} and user_id = ${userId} returning id`,
  );

export const unseenNotices = (userId) => sql`(
  select coalesce(json_agg(n), '[]') from (
    select id, kind, subject_id, created_at, ${nameOf('notices.by_user_id')} as by_user_name
    from notices where user_id = ${userId} and seen_at is null order by created_at desc limit 20) n)`;
