import assert from 'node:assert/strict';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inflateRawSync } from 'node:zlib';
import { fromApp } from '../support/phone.js';
import { openScene } from './scene.js';

const { checkAddress } = await fromApp('services/checkAddress');
const { ward, phoneOf, tablets, dose } = await openScene();
const { nurse } = ward;

const recordsOn = async ({ storage }) =>
  Promise.all((await storage.getAllKeys()).map(async (name) => [name, await storage.getItem(name)]));

async function phoneWithEntries(count) {
  const shelf = await tablets();
  const phone = await phoneOf(nurse);
  phone.disconnect();
  for (let made = 0; made < count; made += 1) await phone.record(dose(shelf));
  return phone;
}

test('nothing in async-storage can be read without the key in secure storage', async () => {
  const phone = await phoneWithEntries(1);
  const records = await recordsOn(phone);
  assert.ok(['queue/', 'kept/patients/'].every((part) => records.some(([name]) => name.includes(part))));
  for (const [, text] of records) {
    const bytes = Buffer.from(text, 'base64');
    assert.ok(!bytes.includes('Horvat') && !text.includes('Horvat'));
    assert.throws(() => JSON.parse(inflateRawSync(bytes)));
  }

  // As when a backup is restored to another phone.
  for (const name of await phone.secrets.getAllKeys()) await phone.secrets.removeItem(name);
  await phone.restart();
  assert.deepEqual([phone.status(), phone.waiting()], ['signedOut', []]);
});

test('entries whose key is lost are reported as damaged', async () => {
  const phone = await phoneWithEntries(2);
  await phone.secrets.removeItem('twinlatch.storage-key');
  await phone.restart();
  assert.equal(phone.device.queue.store.getState().damaged.length, 2);
});

test('secure storage that fails to open is not taken for an empty one', async (t) => {
  const phone = await phoneWithEntries(1);
  t.mock.method(phone.secrets, 'getItem', () => Promise.reject(new Error('keychain locked')), { times: 1 });
  await phone.restart();
  assert.equal(phone.roster().phase, 'broken');
  await phone.device.start();
  assert.deepEqual([phone.status(), phone.waiting().length], ['signedIn', 1]);
});

test('a damaged entry is reported, and costs no other', async () => {
  const phone = await phoneWithEntries(3);
  const [name, text] = (await recordsOn(phone)).find(([other]) => other.includes('queue/'));
  await phone.storage.setItem(name, text.slice(0, -8));
  await phone.restart();
  assert.deepEqual([phone.waiting().length, phone.device.queue.store.getState().damaged.length], [2, 1]);
});

test('a catalog of 5,000 items is kept within Android’s 2 MB for a record', async (t) => {
  await tablets();
  const [model] = await nurse.get('/items');
  const items = Array.from({ length: 5000 }, () => {
    const barcode = String(randomInt(1e12, 1e13));
    const barcodes = [{ id: randomUUID(), barcode, key: `0${barcode}`, pack_size: 28 }];
    return { ...model, id: randomUUID(), name: randomBytes(30).toString('base64'), barcode, barcodes };
  });
  const pageAt = (from) => ({
    status: 'success',
    data: items.slice(from, from + 1000),
    next: from < 4000 ? from + 1000 : undefined,
  });
  const phone = await phoneOf();
  phone.line = async (deliver, { path, params }) =>
    path === '/items' ? { status: 200, headers: {}, body: pageAt(params.cursor ?? 0) } : deliver();
  await phone.signIn(nurse);
  phone.disconnect();
  await phone.restart();

  assert.deepEqual(phone.kept('catalog'), items);
  const [, { length }] = (await recordsOn(phone)).find(([name]) => name.includes('catalog'));
  t.diagnostic(`stored in ${length} characters`);
  assert.ok(length < 1_000_000);
});

test('a release talks plain HTTP only to the loopback address that its page came from', () => {
  const release = (address, origin) => () => checkAddress(address, { origin, release: true });
  assert.doesNotThrow(release('https://meds.example.org'));
  assert.doesNotThrow(release('http://127.0.0.1:4000', 'http://127.0.0.1:4000'));
  assert.throws(release('http://127.0.0.1:4000'), /https/);
  assert.throws(release('http://localhost.example.org', 'http://localhost.example.org'), /https/);
  assert.throws(release(null), /no server address/);
});
