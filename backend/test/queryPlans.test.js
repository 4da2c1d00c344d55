// Checks how much of a table a query reads, which unlike its duration does not depend on the machine.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHospital } from '../../bench/hospital/index.js';
import { startServer } from '../../test/support/server.js';
import { findRecentDispenseIds } from '../src/models/dispenses.js';
import { findKnown, planForGrowth } from '../src/models/imports.js';
import { sql } from '../src/models/sql.js';

// The seed is part of the database's name, so concurrent test runs need different ones.
const { database, wards } = await createHospital('small', { seed: process.pid, keep: false });
const server = await startServer({ database });
after(() => server.stop());
const [ward] = wards;

/** Returns the number of rows of `table` that `runQuery(db)` reads. */
function countRowsRead(table, runQuery) {
  const statement = sql`select seq_tup_read + idx_tup_fetch as row_count from pg_stat_xact_user_tables where relname = ${table}`;
  return server.db.transaction(async (db) => {
    const initial = await db.row(statement);
    await runQuery(db);
    return (await db.row(statement)).row_count - initial.row_count;
  });
}

test("a page of recent dispenses does not read the ward's 10,000 ledger rows", async () => {
  const rowCount = await countRowsRead('transactions', (db) =>
    findRecentDispenseIds(db, { wardId: ward.id }, { limit: 100 }),
  );
  assert.ok(rowCount >= 100 && rowCount < 2000, `It read ${rowCount} rows.`);
});

test('a patient import reads only the patients that its file names', async () => {
  const keys = JSON.stringify(ward.admittedPatients.slice(0, 3).map(({ mrn }) => mrn));
  const rowCount = await countRowsRead('patients', async (db) => {
    await planForGrowth(db);
    await findKnown(db, 'patients', { keys });
  });
  assert.equal(rowCount, 3);
});
