import pg from 'pg';
import { SetupError } from '../../backend/src/lib/command.js';
import { createDatabase, DATABASE_URL, explainAway } from './postgres.js';

const NO_SUCH_DATABASE = '3D000';
// A mark of ours, beside the app's schema. With a row in it, the demo was loaded to its end.
const MARK = 'twinlatch_demo.loaded';

async function connect() {
  const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(client.database);
    return connect();
  }
}

const hasRows = async (client, table) => (await client.query(`select from ${table} limit 1`)).rowCount > 0;

/** Only the demo's own database, an empty one, or one that was migrated and never used may be taken. */
async function checkNotReal(client) {
  const { rows } = await client.query(`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const tables = rows.map(({ name }) => name);
  if (!tables.length || tables.includes(MARK)) return;
  if (tables.includes('public.stock_lots') && !(await hasRows(client, 'public.users'))) return;
  throw new SetupError(
    `The database "${client.database}" holds data that is not the demo's, so it was left alone. Set DATABASE_URL to a new database.`,
  );
}

/**
 * Creates the database at DATABASE_URL and calls `prepare(isNew)`. It is new, and has been emptied,
 * until one such call has run to its end: a load that was interrupted starts again.
 */
export async function prepareDemoDatabase({ reset }, prepare) {
  const client = await connect().catch(explainAway);
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [MARK]);
    await checkNotReal(client);
    await client.query(`create schema if not exists twinlatch_demo; create table if not exists ${MARK} ()`);
    const isNew = reset || !(await hasRows(client, MARK));
    if (isNew) await client.query(`delete from ${MARK}; drop schema public cascade; create schema public`);
    await prepare(isNew);
    if (isNew) await client.query(`insert into ${MARK} default values`);
  } finally {
    await client.end();
  }
}
