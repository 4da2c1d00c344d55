import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { HOUR } from '@twinlatch/rules';
import { openHospital } from '../../test/support/hospital.js';
import { openIvWard } from '../../test/support/iv.js';

const hospital = await openHospital();
const [ward, icu] = await Promise.all([openIvWard(hospital), openIvWard(hospital, { name: 'ICU' })]);
const { nurse, colleague, patient, prepare, start, stop } = ward;
const other = await ward.admit({ name: 'Tomas Lind' });
afterEach(() => hospital.clock.reset());

const nearMisses = async (bag) =>
  (await ward.read(bag)).events.filter(({ kind }) => kind === 'blocked').map(({ details }) => details.blocks);
const check = (codes, on = ward) => on.nurse.operate(`/wards/${on.id}/iv-check`, codes);
const ids = (bags) => bags.map((bag) => bag.id);

test('start and stop record who and when, and which codes were typed', async () => {
  const bag = await prepare({ prepared_at: ward.inHours(-3) });
  const [startedAt, stoppedAt] = [ward.inHours(-2), ward.inHours(-1)];
  const typedLabel = ` ${bag.label_code.slice(3).toLowerCase().replace('-', ' ')}`;
  await start(bag, { label_code: typedLabel, typed: ['label'], occurred_at: startedAt });
  await assert.rejects(stop(bag, { occurred_at: ward.inHours(-2.5) }), { code: 'time_out_of_order' });
  const done = await stop(bag, { occurred_at: stoppedAt, label_code: '', wristband_code: null }, colleague);

  assert.deepEqual([done.status, done.started_at, done.stopped_at], ['completed', startedAt, stoppedAt]);
  assert.deepEqual(
    done.events.map((event) => [event.kind, event.user_name, event.details.typed]),
    [
      ['registered', 'Amara Okafor', undefined],
      ['started', 'Amara Okafor', ['label']],
      ['stopped', 'Jonas Berg', undefined],
    ],
  );
  await assert.rejects(stop(bag), { code: 'bag_completed' });
  await assert.rejects(stop(await prepare()), { code: 'bag_prepared' });
});

test("another patient's wristband blocks the start, and is one near miss however often it is retried", async () => {
  const bag = await prepare();
  const attempt = { client_id: randomUUID() };
  const wrong = { ...attempt, wristband_code: other.wristband_code };
  await assert.rejects(start(bag, wrong), { status: 409, code: 'wrong_patient' });
  await assert.rejects(start(bag, wrong), { code: 'wrong_patient' });
  assert.equal((await ward.read(bag)).status, 'prepared');
  assert.deepEqual(await nearMisses(bag), [['wrong_patient']]);
  const [event] = await nurse.get(`/wards/${ward.id}/events`);
  assert.deepEqual([event.action, event.subject_id, event.actor_id], ['iv.near_miss', bag.id, nurse.id]);

  await assert.rejects(start(bag, { label_code: (await prepare()).label_code }), { code: 'wrong_label' });
  await assert.rejects(start(bag, { wristband_code: undefined }), { status: 400 });
  assert.equal((await start(bag, attempt)).status, 'running');
});

test('the bedside check starts nothing, and says whose wristband a wrong one is', async () => {
  const bag = await prepare();
  const label = { label_code: bag.label_code };
  assert.deepEqual((await check(label)).blocks, []);
  const match = await check({ ...label, wristband_code: ` ${patient.wristband_code.toUpperCase()}\r\n` });
  assert.deepEqual([match.blocks, match.bag.status], [[], 'prepared']);

  const wearer = async (code) => (await check({ ...label, wristband_code: code })).wearer;
  assert.equal((await wearer(other.wristband_code)).name, 'Tomas Lind');
  assert.deepEqual(await wearer(icu.patient.wristband_code), { elsewhere: true });
  assert.equal(await wearer('nobody'), null);
  assert.deepEqual(await check(label, icu), { bag: null, blocks: ['other_ward'], wearer: null });
  assert.equal((await nearMisses(bag)).length, 4);
  await assert.rejects(check({ label_code: 'IV-0000-0000' }), { code: 'label_unknown' });
  await assert.rejects(check({ label_code: 'a\u0000' }), { code: 'invalid_input' });
});

test('a GS1 wristband matches by the number inside it', async () => {
  const banded = await ward.admit({ wristband_code: '950600013435200015' });
  const bag = await prepare({ patient_id: banded.id });
  assert.equal((await start(bag, { wristband_code: '\u001d8018950600013435200015' })).status, 'running');
});

test('two nurses starting one bag at once give one start', async () => {
  const bag = await prepare();
  const results = await Promise.allSettled(
    [nurse, colleague, nurse, colleague].map((by) => start(bag, {}, by)),
  );
  assert.deepEqual(results.map((result) => result.reason?.code ?? 'started').sort(), [
    'bag_used',
    'bag_used',
    'bag_used',
    'started',
  ]);
  assert.equal((await ward.read(bag)).events.filter(({ kind }) => kind === 'started').length, 1);
});

test('a start whose answer was lost is replayed, and is no near miss', async () => {
  const bag = await prepare();
  const attempt = { client_id: randomUUID() };
  assert.deepEqual(await start(bag, attempt), await start(bag, attempt));
  assert.deepEqual(await nearMisses(bag), []);
});

test('an expired bag cannot be started, even backdated; one that expires while running can be stopped', async () => {
  const [running, waiting] = await Promise.all([1, 2].map(() => prepare({ expires_at: ward.inHours(1) })));
  await start(running);
  hospital.clock.advance(2 * HOUR);
  await assert.rejects(start(waiting), { code: 'bag_expired' });
  await assert.rejects(start(waiting, { occurred_at: ward.inHours(-1.5) }), { code: 'bag_expired' });
  assert.deepEqual(await nearMisses(waiting), [['bag_expired'], ['bag_expired']]);
  assert.equal((await stop(running)).status, 'completed');
});

test('after a discharge a running bag can be stopped, and no other made or started', async () => {
  const leaving = await ward.admit();
  const [running, waiting] = await Promise.all([1, 2].map(() => prepare({ patient_id: leaving.id })));
  await start(running);
  await nurse.patch(`/patients/${leaving.id}`, { discharged: true });
  await assert.rejects(prepare({ patient_id: leaving.id }), { code: 'patient_discharged' });
  await assert.rejects(start(waiting), { code: 'patient_discharged' });
  assert.equal((await stop(running)).status, 'completed');
  assert.equal((await ward.discard(waiting)).status, 'discarded');
});

test('running bags go with a patient who is moved, and either ward can stop them', async () => {
  const moving = await ward.admit();
  const [first, second, old] = await Promise.all(
    [1, 2, 3].map(async () => start(await prepare({ patient_id: moving.id }))),
  );
  await stop(old);
  await assert.rejects(stop(first, {}, icu.nurse), { status: 403 });
  await nurse.patch(`/patients/${moving.id}`, { ward_id: icu.id });

  const arrived = await icu.nurse.get(`/iv?ward_id=${icu.id}&status=open`);
  assert.deepEqual(ids(arrived).sort(), ids([first, second]).sort());
  await assert.rejects(icu.nurse.get(`/iv/${old.id}`), { status: 403 });
  await stop(first, {}, icu.nurse);
  assert.equal((await icu.read(first)).status, 'completed');
  assert.equal((await stop(second)).status, 'completed');
});

test("a ward's open bags come by expiry and its done ones latest first, page by page", async () => {
  const own = await openIvWard(hospital);
  const bags = await Promise.all(
    [5, 1, 3, 2, 4].map((hours) => own.prepare({ expires_at: own.inHours(hours) })),
  );
  await own.discard(bags[4]);
  await own.stop(await own.start(bags[3]));

  async function walk(status, cursor = '') {
    const { body } = await own.nurse.send(
      'GET',
      `/iv?ward_id=${own.id}&status=${status}&limit=1&cursor=${cursor}`,
    );
    return [...ids(body.data), ...(body.next ? await walk(status, body.next) : [])];
  }
  assert.deepEqual(await walk('open'), ids([bags[1], bags[2], bags[0]]));
  assert.deepEqual(await walk('done'), ids([bags[3], bags[4]]));
  await assert.rejects(own.nurse.get('/iv'), { status: 400 });
});
