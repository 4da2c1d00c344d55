import { sql } from '../../../backend/src/models/sql.js';
import { administer } from '../../../dev/lib/postgres.js';

const INSTALL_TRIGGERS = `
  create unlogged table write_log (table_name text);
  create function log_write() returns trigger language plpgsql as $$
  begin
    insert into write_log values (tg_table_name);
    return null;
  end $$;
  do $$
  declare name text;
  begin
    for name in select tablename from pg_tables where schemaname = 'public' and tablename <> 'write_log' loop
      execute format(
        'create trigger log_write after insert or update or delete on %I for each row execute function log_write()', name);
    end loop;
  end $$`;

/** Logs every committed row change. Returns a function that lists the tables changed since its last call. */
export async function installWriteLog({ db, database }) {
  await administer(INSTALL_TRIGGERS, database.name);
  return async function takeChangedTables() {
    const rows = await db.rows(sql`delete from write_log returning table_name`);
    return [...new Set(rows.map((row) => row.table_name))];
  };
}
