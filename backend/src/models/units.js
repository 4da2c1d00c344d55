import { assignments, sql } from './sql.js';

const UNIT = sql`
  u.id, u.ward_id, u.name, u.type, u.archived,
  (select max(unlocked_until) from compartments where unit_id = u.id and not archived) as unlocked_until`;

export const insertUnit = (db, wardId, unit) =>
  db.row(
    sql`insert into units as u (ward_id, name, type) values (${wardId}, ${unit.name}, ${unit.type}) returning ${UNIT}`,
  );

export const updateUnit = (db, unit) =>
  db.row(
    sql`update units u set ${assignments(unit, ['name', 'type', 'archived'])} where id = ${unit.id} returning ${UNIT}`,
  );

export const findUnit = (db, id) => db.row(sql`select ${UNIT} from units u where u.id = ${id}`);

export const lockUnit = (db, id) =>
  db.row(sql`select ${UNIT} from units u where u.id = ${id} for no key update`);

export const findUnits = (db, wardId, archived = false) =>
  db.rows(
    sql`select ${UNIT} from units u where u.ward_id = ${wardId} and u.archived = ${archived} order by u.name, u.id`,
  );
