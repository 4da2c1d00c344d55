import { sql } from './sql.js';

export const pingDatabase = (db) => db.row(sql`select true as database`);
