import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MORPHINE, openHospital } from '../../test/support/hospital.js';
import { hashRow } from '../src/ledger/index.js';
import { raw, sql } from '../src/models/sql.js';
import { RECENT_ROWS } from '../src/services/verification.js';
import { behindTheServer, lengthen } from '../../test/support/ledgers.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { db } = hospital;
const { nurse, colleague } = ward;

/** Four entries: lots A and B come in, and two doses go out of A. */
async function shortLedger() {
  const shelf = await ward.stock(
    MORPHINE,
    ['A', 'B'].map((lot) => ({ lot, quantity: 5 })),
  );
  const dose = {
    compartment_id: shelf.id,
    patient_id: ward.patient.id,
    quantity: 1,
    witness: colleague.witness,
  };
  await nurse.dispense({ ...dose, dose: '2.50', reason: 'Σοφία’s "pain" \\ 😣' });
  await nurse.dispense(dose);
  return { ...shelf, rows: (await nurse.get(`/transactions?compartment_id=${shelf.id}`)).reverse() };
}

const glance = async (shelf) => (await nurse.get(`/compartments/${shelf.id}/register`)).integrity;
const checkAll = (shelf, by = nurse) => by.post(`/compartments/${shelf.id}/register/verify`);
const found = ({ state, problem }) => [state, problem?.kind, problem?.seq];
const bytes = (hex) => Buffer.from(hex, 'hex');

const runVerify = (...hashes) =>
  promisify(execFile)(
    process.execPath,
    [fileURLToPath(new URL('../scripts/verify.js', import.meta.url)), ...hashes],
    {
      env: { ...process.env, DATABASE_URL: hospital.database.url },
    },
  );

test('a hash is SHA-256 over the documented list of fields', async () => {
  const [, previous, row] = (await shortLedger()).rows;
  const documented =
    `id client_id ward_id compartment_id seq type item_id stock_lot_id quantity delta balance dose
    counted patient_id user_id witness_id dispense_id reverses_id iv_id order_id discrepancy_id reason restricted
    not_given late queued occurred_at created_at`.split(/\s+/);
  const text = JSON.stringify([previous.hash, ...documented.map((field) => row[field])]);
  assert.equal(row.hash, createHash('sha256').update(text).digest('hex'));
});

test('the database refuses a rewritten record, a negative lot and a witness who is the actor', async () => {
  const [row] = (await shortLedger()).rows;
  for (const statement of [
    `update transactions set reason = 'x'`,
    'delete from transactions',
    'truncate transactions cascade',
    'truncate stock_lots cascade',
    'delete from operations',
    'delete from signatures',
    `update signatures set statement = '[]'`,
    'update signatures set witness_id = null',
  ])
    await assert.rejects(db.rows(raw(statement)), /append-only/, statement);

  await assert.rejects(db.rows(sql`update stock_lots set quantity = -1`), {
    constraint: 'stock_lots_quantity_check',
  });
  const ownWitness = JSON.stringify({ ...row, n: 0, witness_id: row.user_id });
  await assert.rejects(
    db.rows(
      sql`insert into transactions overriding system value select * from json_populate_record(null::transactions, ${ownWitness})`,
    ),
    { constraint: 'witness_is_another_person' },
  );
});

test('the command passes a sound ledger, finds a filed hash, and names a row changed behind the server', async () => {
  const { label, rows } = await shortLedger();
  assert.match((await runVerify(rows[3].hash)).stdout, /^Found.*\nThe record is intact/);

  await behindTheServer(db, sql`update transactions set dose = 10 where id = ${rows[2].id}`);
  const { code, stdout } = await runVerify(rows[3].hash).catch((failure) => failure);
  assert.equal(code, 1);
  assert.ok(
    stdout.includes(`Ward 4, Drug cabinet, ${label} (Morphine 10 mg/mL): Entry 3 does not match its hash.`),
  );
  assert.ok(stdout.includes(rows[2].id) && stdout.includes(`MISSING  ${rows[3].hash}`));
});

function rehashed([previous, row], change) {
  const { reason, balance } = { ...row, ...change };
  const hash = bytes(hashRow(previous.hash, { ...row, ...change }));
  return sql`update transactions set reason = ${reason}, balance = ${balance}, hash = ${hash} where id = ${row.id}`;
}

const moveHead = (id, seq) => sql`
  update compartments c set (seq, balance, head) = (
    select seq, balance, hash from transactions where compartment_id = c.id and seq = ${seq}) where id = ${id}`;
const addToLot = (row, change) =>
  sql`update stock_lots set quantity = quantity + ${change} where id = ${row.stock_lot_id}`;
const remove = (row) => sql`delete from transactions where id = ${row.id}`;

const TAMPERING = [
  [
    'a swapped witness',
    'altered',
    3,
    ({ rows }) => [sql`update transactions set witness_id = ${ward.admin.id} where id = ${rows[2].id}`],
  ],
  ['a deleted first row', 'missing', 1, ({ rows }) => [remove(rows[0])]],
  ['a deleted last row', 'missing', 4, ({ rows }) => [remove(rows[3])]],
  ['a row that was hashed again', 'altered', 4, ({ rows }) => [rehashed(rows.slice(1), { reason: 'x' })]],
  [
    'a false balance that was hashed again',
    'balance',
    4,
    ({ rows }) => [rehashed(rows.slice(2), { balance: 7 })],
  ],
  ['a head that was moved back', 'added', 4, ({ id }) => [moveHead(id, 3)]],
  ['a lot that was lowered', 'stock', 4, ({ rows }) => [addToLot(rows[1], -1)]],
];

for (const [what, kind, seq, statementsFor] of TAMPERING) {
  test(`${what} is found, by the register at once and by a whole check`, async () => {
    const shelf = await shortLedger();
    await behindTheServer(db, ...statementsFor(shelf));
    assert.deepEqual(found(await glance(shelf)), ['damaged', kind, seq]);
    assert.deepEqual(found(await checkAll(shelf)), ['damaged', kind, seq]);
  });
}

const COVERED_TRACKS = [
  ['stock moved between lots', 'stock', ({ rows }) => [addToLot(rows[0], 1), addToLot(rows[1], -1)]],
  [
    'a chain hashed afresh to its head',
    'rewritten',
    ({ id, rows }) => [rehashed(rows.slice(2), { reason: 'x' }), moveHead(id, 4)],
  ],
  [
    'a dose removed with every trace',
    'missing',
    ({ id, rows }) => [remove(rows[3]), moveHead(id, 3), addToLot(rows[3], 1)],
  ],
];

for (const [what, kind, statementsFor] of COVERED_TRACKS) {
  test(`${what} is found by the next whole check, and by every one after it`, async () => {
    const shelf = await shortLedger();
    assert.equal((await checkAll(shelf, colleague)).state, 'intact');
    await behindTheServer(db, ...statementsFor(shelf));
    await checkAll(shelf, colleague);
    assert.deepEqual(found(await checkAll(shelf, colleague)), ['damaged', kind, 4]);
  });
}

test('a long register is called intact only as far as it was checked', async () => {
  const shelf = await shortLedger();
  await lengthen(hospital, ward, shelf, 1200);
  const before = await glance(shelf);
  assert.deepEqual(
    [before.state, before.checked_from, before.verified_at],
    ['partly_checked', 1205 - RECENT_ROWS, null],
  );
  assert.equal((await checkAll(shelf)).state, 'intact');

  await lengthen(hospital, ward, shelf, RECENT_ROWS);
  assert.equal((await glance(shelf)).state, 'intact');
  await lengthen(hospital, ward, shelf, 1);
  assert.equal((await glance(shelf)).state, 'partly_checked');

  await behindTheServer(db, sql`update transactions set quantity = 2 where id = ${shelf.rows[3].id}`);
  await checkAll(shelf);
  assert.deepEqual(found(await glance(shelf)), ['damaged', 'altered', 4]);
});
