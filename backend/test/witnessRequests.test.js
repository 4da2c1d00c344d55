import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { MINUTE } from '@twinlatch/rules';
import { MORPHINE, openHospital } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;
afterEach(() => hospital.clock.reset());

const dose = (shelf, more) => ({
  type: 'dispense',
  compartment_id: shelf.id,
  patient_id: ward.patient.id,
  quantity: 1,
  ...more,
});

async function ask(body, asked = colleague) {
  const { id } = await nurse.post('/witness-requests', { witness_id: asked.id, path: '/transactions', body });
  const path = `/witness-requests/${id}`;
  return {
    id,
    path,
    approve: (by = asked, pin = by.pin) => by.post(`${path}/approve`, { pin }),
    status: async () => (await nurse.get(path)).status,
    use: (more, by = nurse) => by.operate('/transactions', { ...body, witness: { request_id: id }, ...more }),
  };
}

test('a request shows its witness, and only them, what they would sign, and moves nothing', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const request = await ask(dose(shelf, { dose: '4', waste_rest: true, counted: 9 }));
  const [{ statement }] = await colleague.get('/witness-requests');
  assert.deepEqual(
    statement.map((line) => [line.type, line.patient.name, line.lot, line.dose, line.counted]),
    [
      ['dispense', 'Elena Horvat', 'LOT1', '4', 9],
      ['waste', 'Elena Horvat', 'LOT1', '6', undefined],
    ],
  );
  const home = await colleague.get(`/wards/${ward.id}/home`);
  assert.deepEqual([home.witness_requests, home.discrepancies, await ward.balance(shelf)], [1, 0, 10]);
  assert.deepEqual(await pharmacist.get('/witness-requests'), []);
  await assert.rejects(pharmacist.get(request.path), { status: 404 });
});

test('only the named colleague approves, with their PIN, and only the requester can use it', async () => {
  const request = await ask(dose(await ward.stock(MORPHINE)));
  await assert.rejects(request.approve(nurse), { status: 404 });
  await assert.rejects(request.approve(pharmacist), { status: 404 });
  await assert.rejects(request.approve(colleague, '000731'), { code: 'wrong_pin' });
  assert.equal(await request.status(), 'pending');
  await request.approve();
  await assert.rejects(request.use({}, pharmacist), { status: 404 });
  const [entry] = (await request.use()).entries;
  assert.deepEqual([entry.witness_id, entry.signature.method], [colleague.id, 'request']);
});

test('an approval works once, also when it is sent five times at once; its replay is the same dose', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const request = await ask(dose(shelf));
  await request.approve();
  const sent = await Promise.allSettled([1, 2, 3, 4, 5].map(() => request.use()));
  const saved = sent.filter(({ value }) => value).map(({ value }) => value);
  assert.deepEqual([await request.use({ client_id: saved[0].id })], saved);
  assert.equal(await ward.balance(shelf), 9);
});

test('an approval covers no other patient, dose, waste, count or lot', async () => {
  const shelf = await ward.stock(MORPHINE, [
    { lot: 'A', expiry: ward.day(50), quantity: 1 },
    { lot: 'B', expiry: ward.day(90), quantity: 5 },
  ]);
  const request = await ask(dose(shelf, { dose: '4' }));
  await request.approve();
  const changes = [
    { patient_id: (await ward.admit()).id },
    { dose: '5' },
    { waste_rest: true },
    { counted: 6 },
    { occurred_at: new Date(Date.now() - 90 * MINUTE).toISOString() },
  ];
  for (const change of changes) await assert.rejects(request.use(change), { code: 'approval_mismatch' });

  await pharmacist.dispense(dose(shelf, { witness: colleague.witness }));
  await assert.rejects(request.use(), { code: 'approval_mismatch' });
  assert.equal(await ward.balance(shelf), 5);
});

test('a request that was declined or withdrawn can be neither approved nor used', async () => {
  const shelf = await ward.stock(MORPHINE);
  const [declined, withdrawn] = [await ask(dose(shelf)), await ask(dose(shelf))];
  await colleague.post(`${declined.path}/decline`, { note: 'I did not see it' });
  await withdrawn.approve();
  await nurse.post(`${withdrawn.path}/withdraw`);

  assert.equal((await nurse.get(declined.path)).note, 'I did not see it');
  for (const [status, request] of Object.entries({ declined, withdrawn })) {
    await assert.rejects(request.approve(), { code: `request_${status}` });
    await assert.rejects(request.use(), { code: `approval_${status}` });
  }
});

test('a request lapses after 5 minutes, answered or not', async () => {
  const shelf = await ward.stock(MORPHINE);
  const [waiting, approved] = [await ask(dose(shelf)), await ask(dose(shelf))];
  hospital.clock.advance(4 * MINUTE);
  await approved.approve();
  hospital.clock.advance(MINUTE);
  assert.deepEqual([await waiting.status(), await approved.status()], ['lapsed', 'lapsed']);
  assert.deepEqual(await colleague.get('/witness-requests'), []);
  await assert.rejects(waiting.approve(), { code: 'request_lapsed' });
  await assert.rejects(approved.use(), { code: 'approval_lapsed' });
});

test('a request goes only to another active person on the ward, who must still be one when it is used', async () => {
  const body = dose(await ward.stock(MORPHINE));
  await assert.rejects(ask(body, nurse), { code: 'own_witness' });
  await assert.rejects(ask(body, await hospital.hire('Aaron Abel')), { code: 'witness_not_on_ward' });
  await assert.rejects(ask(body, { id: randomUUID() }), { code: 'witness_inactive' });

  const mei = await ward.hire('Mei Tanaka', 'nurse');
  const request = await ask(body, mei);
  await request.approve();
  await ward.admin.patch(`/users/${mei.id}`, { ward_ids: [] });
  await assert.rejects(request.use(), { code: 'witness_not_on_ward' });
});

test('nobody is called to witness what would be refused, or what lies on another ward', async () => {
  await assert.rejects(ask(dose(await ward.stock(MORPHINE, 1), { quantity: 2 })), {
    code: 'insufficient_stock',
  });
  const elsewhere = await (await hospital.openWard()).stock(MORPHINE);
  await assert.rejects(ask(dose(elsewhere)), { code: 'not_ward_member' });
});
