// What must hold for a ward once no request is in flight.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { sql } from '../../../backend/src/models/sql.js';

import { getOrderStatus, getReceivedQuantity } from './actions/orders.js';
import { parseAmount, sumBy } from './amounts.js';
import { getBagStatus } from './bagModel.js';
import { getDoseAccount, listDispenseIds } from './doseModel.js';
import { findEvents, findEventsOn, getLotQuantity, isReversed } from './model.js';

const INCOMING_TYPES = ['restock', 'receive', 'return'];

// The format that docs/safety.md publishes.
const HASHED_FIELDS = `
  id client_id ward_id compartment_id seq type item_id stock_lot_id quantity delta balance dose counted
  patient_id user_id witness_id dispense_id reverses_id iv_id order_id discrepancy_id reason
  restricted not_given late queued occurred_at created_at`
  .trim()
  .split(/\s+/);

const getSortedIds = (records) => records.map(({ id }) => id).sort();

async function checkLots({ db, ward, history, ledger }) {
  for (const { id, quantity } of await db.rows(sql`select * from stock_lots where ward_id = ${ward.id}`)) {
    const ledgerSum = sumBy(ledger, (row) => (row.stock_lot_id === id ? row.delta : 0));
    assert.ok(quantity >= 0, `Lot ${id} is negative.`);
    assert.equal(
      quantity,
      ledgerSum,
      `Lot ${id} holds ${quantity}, but its ledger rows sum to ${ledgerSum}.`,
    );
    assert.equal(quantity, getLotQuantity(history, id), `Lot ${id} differs from the model.`);
  }
}

async function checkHashChains({ db, ward, ledger }) {
  for (const compartment of await db.rows(sql`select * from compartments where ward_id = ${ward.id}`)) {
    let expected = { seq: 0, balance: 0, hash: '' };
    for (const row of ledger.filter(({ compartment_id: id }) => id === compartment.id)) {
      expected = {
        seq: expected.seq + 1,
        balance: expected.balance + row.delta,
        hash: hash('sha256', JSON.stringify([expected.hash, ...HASHED_FIELDS.map((field) => row[field])])),
      };
      assert.deepEqual({ seq: row.seq, balance: row.balance, hash: row.hash.toString('hex') }, expected);
    }
    const { seq, balance, head } = compartment;
    assert.deepEqual({ seq, balance, hash: head.toString('hex') }, expected);
  }
}

async function checkExactlyOnce({ db, ward, history, ledger }) {
  const [operations, refusedEntries] = await Promise.all([
    db.rows(sql`
      select id from operations
      where user_id = any(${getSortedIds(ward.staff)}) and fingerprint is not null and id <> all(${ward.fixtureOperationIds})`),
    db.rows(
      sql`select operation_id as id from discrepancies where ward_id = ${ward.id} and kind = 'refused_entry'`,
    ),
  ]);
  assert.deepEqual(
    getSortedIds(operations),
    getSortedIds(history.events.filter((event) => event.hasClientId)),
  );
  assert.deepEqual(getSortedIds(refusedEntries), getSortedIds(findEvents(history, 'refusedEntry')));
  assert.deepEqual(getSortedIds(ledger), getSortedIds(history.rows));
}

function checkSecondPerson({ history }) {
  for (const { kind, id, actor, witness, rows } of history.events) {
    const outgoing = rows.filter(
      (row) => row.compartment.item.restricted && !INCOMING_TYPES.includes(row.type),
    );
    for (const row of outgoing) {
      const message = `Restricted stock left in ${kind} ${id} without its two signers.`;
      assert.ok(row.witness_id && row.witness_id !== row.user_id, message);
      // A resolution records a refused dispense under its original author, with either signer as witness.
      const signerIds = kind === 'resolve' ? [actor.id, witness.user.id] : [witness.user.id];
      assert.ok(signerIds.includes(row.witness_id), message);
    }
  }
}

function getExpectedSignature(history, { id, signing, witness }) {
  if (witness.user) return { id, status: 'signed', witness_id: witness.user.id };
  if (signing !== 'later') return undefined;
  const [answer] = findEventsOn(history, id, 'countersign', 'dispute');
  if (answer)
    return { id, status: answer.kind === 'dispute' ? 'disputed' : 'signed', witness_id: answer.actor.id };
  return { id, status: isReversed(history, id) ? 'void' : 'awaiting', witness_id: null };
}

async function checkSignatures({ db, ward, history }) {
  const signatures = await db.rows(
    sql`select id, status, witness_id from signatures where ward_id = ${ward.id}`,
  );
  const signaturesById = new Map(signatures.map((signature) => [signature.id, signature]));
  for (const event of history.events)
    assert.deepEqual(signaturesById.get(event.id), getExpectedSignature(history, event));
}

async function checkDoses({ ward, history }) {
  const [dispenses, openDoses] = await Promise.all([
    ward.admin.get(`/dispenses?ward_id=${ward.id}&limit=1000`),
    ward.admin.get(`/wards/${ward.id}/open-doses?limit=1000`),
  ]);
  for (const id of listDispenseIds(history)) {
    const { compartment, patient_id: patientId } = history.rows.find((row) => row.dispense_id === id);
    const expected = getDoseAccount(history, id);
    const openDose = openDoses.find((dose) => dose.dispense_id === id)?.open_dose ?? 0;
    assert.equal(
      parseAmount(openDose),
      compartment.item.restricted ? expected.open : 0,
      `Open dose of ${id}`,
    );
    assert.ok(
      expected.outByLot.every((amount) => amount >= 0),
      `More came back to a lot of ${id} than left it.`,
    );
    assert.equal(
      sumBy(expected.outByLot, Number),
      expected.out,
      `Dispense ${id} has rows on a lot that it did not use.`,
    );
    // The list holds only dispenses to patients that are still in effect.
    if (expected.isReversed || !patientId) continue;

    const { account } = dispenses.find((dispense) => dispense.dispense_id === id);
    const parts = ['given', 'wasted', 'returned', 'spare'];
    for (const part of parts)
      assert.equal(parseAmount(account[part]), expected[part], `${part} of dispense ${id}`);
    assert.equal(
      sumBy(parts, (part) => parseAmount(account[part])),
      expected.removed,
      `Total of dispense ${id}`,
    );
  }
}

async function checkBags({ db, ward, history }) {
  const stored = await db.rows(sql`select id, status from iv_preparations where ward_id = ${ward.id}`);
  const expected = findEvents(history, 'registerBag').map((bag) => [bag.id, getBagStatus(history, bag)]);
  assert.deepEqual(new Map(stored.map(({ id, status }) => [id, status])), new Map(expected));
}

async function checkOrders({ ward, history }) {
  for (const order of findEvents(history, 'createOrder')) {
    const { status, lines } = await ward.admin.get(`/orders/${order.id}`);
    assert.equal(status, getOrderStatus(history, order));
    for (const line of lines)
      assert.equal(line.received_qty, getReceivedQuantity(history, order, line.item_id));
  }
}

const CHECKS = [
  checkLots,
  checkHashChains,
  checkExactlyOnce,
  checkSecondPerson,
  checkSignatures,
  checkDoses,
  checkBags,
  checkOrders,
];

export async function checkInvariants(db, ward, history) {
  const ledger = await db.rows(sql`select * from transactions where ward_id = ${ward.id} order by n`);
  for (const check of CHECKS) await check({ db, ward, history, ledger });
}
