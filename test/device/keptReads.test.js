import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromApp } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';
import { openScene } from './scene.js';

const { keptKey } = await fromApp('store/reads');
const { ward, phoneOf, tablets, dose } = await openScene();
const STOCK_KEY = keptKey('stock', ward.id);

const isStockInvalidated = (phone) => phone.device.reads.client.getQueryState(STOCK_KEY).isInvalidated;

async function readStockRecord({ storage }) {
  const name = (await storage.getAllKeys()).find((key) => key.endsWith(STOCK_KEY.join('/')));
  return name && storage.getItem(name);
}

test('an ordinary dispense updates the kept stock without invalidating it', async () => {
  const compartment = await tablets(10);
  const phone = await phoneOf(ward.nurse);
  await phone.record(dose(compartment, 2));
  assert.equal(phone.shows(compartment), 8);
  assert.equal(isStockInvalidated(phone), false);
});

test('a dispense invalidates the kept stock when the server reports another balance', async () => {
  const compartment = await tablets(10);
  const phone = await phoneOf(ward.nurse);
  await ward.colleague.operate('/transactions', dose(compartment));
  await phone.record(dose(compartment));
  assert.equal(isStockInvalidated(phone), true);
});

test('a confirmed dispense is in the kept stock after an offline restart', async () => {
  const compartment = await tablets(10);
  const phone = await phoneOf(ward.nurse);
  const initialRecord = await waitUntil(() => readStockRecord(phone));
  await phone.record(dose(compartment, 2));
  phone.disconnect();
  await waitUntil(async () => (await readStockRecord(phone)) !== initialRecord);
  await phone.restart();
  assert.equal(phone.shows(compartment), 8);
});

test('a refetch writes only the kept reads that changed', async (t) => {
  const phone = await phoneOf(ward.nurse);
  const setItem = t.mock.method(phone.storage, 'setItem');
  const wasWritten = (subject) =>
    setItem.mock.calls.some((call) => call.arguments[0].includes(`/${subject}/`));
  await ward.admit({ name: 'Ida Holm' });
  for (const subject of ['stock', 'patients'])
    await phone.device.reads.client.refetchQueries({ queryKey: keptKey(subject, ward.id) });
  await waitUntil(() => wasWritten('patients'));
  assert.equal(wasWritten('stock'), false);
});
