// One suite for both backends. Its tests follow one ward through a shift, in order.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '@twinlatch/rules';
import { openBackends } from './backends.js';

const { backends, clock } = await openBackends();
const PICTURE = readFileSync(new URL('../../frontend/assets/favicon.png', import.meta.url));

const pick = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));

for (const [name, backend] of Object.entries(backends)) {
  const { ward, unit, admin, nurse, colleague, pharmacist, paracetamol, morphine, saline, gloves, expiry } =
    backend;
  const [elena, tomas] = backend.patients;
  const balance = async ({ id }) => (await nurse.get(`/compartments/${id}`)).quantity;
  const dose = ({ id }, quantity, more) => ({
    type: 'dispense',
    compartment_id: id,
    patient_id: elena.id,
    quantity,
    ...more,
  });
  const openDiscrepancies = () => nurse.get('/discrepancies', { ward_id: ward.id, status: 'open' });

  describe(name, () => {
    test('gives what a phone keeps: units with their stock, patients and the catalog', async () => {
      assert.deepEqual(pick(await nurse.get(`/wards/${ward.id}/units`), 'name', 'lock_state'), [
        ['Drug cabinet', 'locked'],
      ]);
      const [{ compartments }] = await nurse.get(`/wards/${ward.id}/stock`);
      assert.deepEqual(pick(compartments[0].lots, 'lot', 'expiry', 'quantity'), [['L1', expiry, 10]]);
      assert.deepEqual(pick(await nurse.get('/patients', { ward_id: ward.id }), 'wristband_code'), [
        [elena.mrn],
        [tomas.mrn],
      ]);
      assert.equal((await nurse.get('/items')).length, 4);
    });

    test('an emergency admission gets a generated MRN', async () => {
      const body = { client_id: randomUUID(), ward_id: ward.id, emergency: true };
      assert.match((await nurse.post('/patients', body)).mrn, /^EMG-\d{5}$/);
    });

    test('keeps to roles and wards, and refuses bad input', async () => {
      const other = await admin.post('/wards', { name: 'Ward 7', time_zone: 'UTC' });
      await assert.rejects(nurse.get(`/wards/${other.id}/stock`), { code: 'not_ward_member' });
      await assert.rejects(nurse.post(`/wards/${ward.id}/units`, { name: 'Cart', type: 'med_cart' }), {
        status: 403,
      });
      await assert.rejects(nurse.record(dose(paracetamol, 0)), { code: 'invalid_input' });
    });

    test('a token lasts a set time, and can be refreshed until sign-out', async (t) => {
      t.after(clock.reset);
      const jonas = await backend.signIn(colleague.email);
      const refresh = ({ refresh_token }) => backend.apiWith().post('/auth/refresh', { refresh_token });
      clock.advance(8 * MINUTE);
      assert.equal((await jonas.get('/me')).wards[0].name, 'Ward 4');
      clock.advance(8 * MINUTE);
      await assert.rejects(jonas.get('/me'), { status: 401 });
      const renewed = await refresh(jonas.tokens);
      await backend.apiWith(renewed.access_token).post('/auth/sign-out');
      await assert.rejects(refresh(renewed), { status: 401 });
    });

    test('a dispense is saved once, and can be returned but never overdrawn', async () => {
      const request = dose(paracetamol, 2, { client_id: randomUUID() });
      const saved = await nurse.record(request);
      assert.deepEqual(pick(saved.entries, 'balance', 'user_name', 'patient_name'), [
        [8, nurse.name, elena.name],
      ]);
      assert.deepEqual(await nurse.record({ ...request, queued: true }), saved);
      await assert.rejects(nurse.record({ ...request, quantity: 1 }), { code: 'client_id_reused' });
      await assert.rejects(nurse.record(dose(paracetamol, 9)), { code: 'insufficient_stock' });

      const giveBack = (quantity) => nurse.record({ type: 'return', dispense_id: saved.id, quantity });
      await assert.rejects(giveBack(3), { code: 'more_than_out' });
      await giveBack(1);
      const [{ account }] = await nurse.get('/dispenses', { ward_id: ward.id });
      assert.deepEqual([account.returnable, await balance(paracetamol)], [1, 9]);
      assert.equal((await nurse.get(`/units/${unit.id}`)).lock_state, 'unlocked');
    });

    test('a restricted dispense and its waste each take a second person’s PIN', async () => {
      const request = dose(morphine, 1, { dose: '4' });
      const { signed, statement } = await nurse.post('/witness-requests/preview', {
        path: '/transactions',
        body: request,
      });
      assert.deepEqual([signed, statement[0].patient.name, statement[0].dose], ['first', elena.name, '4']);
      const withWitness = (witness) => nurse.record({ ...request, witness });
      await assert.rejects(withWitness(), { code: 'witness_required' });
      await assert.rejects(withWitness(nurse.witness), { code: 'own_witness' });
      await assert.rejects(withWitness({ ...colleague.witness, pin: nurse.pin }), { code: 'wrong_pin' });

      const { id, entries } = await withWitness(colleague.witness);
      assert.deepEqual(pick(entries, 'witness_id', 'balance'), [[colleague.id, 9]]);
      assert.deepEqual(pick(await nurse.get(`/wards/${ward.id}/open-doses`), 'dispense_id', 'open_dose'), [
        [id, '6'],
      ]);
      await nurse.record({ type: 'waste', dispense_id: id, dose: '6', witness: colleague.witness });
      assert.deepEqual([await nurse.get(`/wards/${ward.id}/open-doses`), await balance(morphine)], [[], 9]);
    });

    test('settling says whether an operation was saved, and closes the id of one that was not', async () => {
      const [{ client_id: savedId }] = await nurse.get('/transactions', { ward_id: ward.id });
      const lost = dose(paracetamol, 1, { client_id: randomUUID() });
      assert.deepEqual(await nurse.post(`/operations/${savedId}/settle`), { saved: true });
      assert.deepEqual(await nurse.post(`/operations/${lost.client_id}/settle`), { saved: false });
      await assert.rejects(nurse.record(lost), { code: 'client_id_closed' });
    });

    test('a count that differs opens one discrepancy, and resolving applies the difference', async () => {
      const count = () =>
        nurse.operate('/counts', {
          unit_id: unit.id,
          lines: [{ compartment_id: paracetamol.id, counted: 8 }],
        });
      assert.deepEqual(pick((await count()).lines, 'expected', 'difference'), [[9, -1]]);
      await count();
      const [{ id, difference }, ...others] = await openDiscrepancies();
      assert.deepEqual([difference, others, await balance(paracetamol)], [-1, [], 9]);

      const form = new FormData();
      form.append('ward_id', ward.id);
      form.append('file', new Blob([PICTURE]), 'shelf.png');
      const { photo_path } = await nurse.upload('/photos', form);
      await nurse.record(dose(paracetamol, 2));
      const resolved = await pharmacist.operate(`/discrepancies/${id}/resolve`, {
        note: 'Dropped',
        photo_path,
      });
      assert.deepEqual(
        [resolved.status, resolved.photo_path, await balance(paracetamol)],
        ['resolved', photo_path, 6],
      );
    });

    test('a locked session only uploads its queue, and a refused entry becomes one discrepancy', async () => {
      const locked = await backend.signIn(nurse.email);
      await locked.post('/auth/lock');
      await assert.rejects(locked.record(dose(paracetamol, 1)), { status: 423 });
      await locked.record(dose(paracetamol, 1, { queued: true }));
      const tooMany = dose(paracetamol, 6, { queued: true, client_id: randomUUID() });
      const refusal = () =>
        locked.record(tooMany).catch(({ code, details }) => [code, details.discrepancy_id]);
      const refusals = [await refusal(), await refusal()];

      await locked.post('/auth/unlock', { pin: nurse.pin });
      const [{ id, difference }, ...others] = await openDiscrepancies();
      assert.deepEqual([difference, others, await balance(paracetamol)], [-6, [], 5]);
      assert.deepEqual(refusals, Array(2).fill(['insufficient_stock', id]));
      assert.deepEqual(pick((await locked.get(`/wards/${ward.id}/home`)).notices, 'subject_id'), [[id]]);
    });

    test('the suggested order is approved by someone else, and receiving it adds the stock', async () => {
      await nurse.record({ type: 'waste', stock_lot_id: gloves.lots[0].id, quantity: 7 });
      assert.deepEqual(pick(await nurse.get(`/wards/${ward.id}/suggested-order`), 'item_id', 'qty'), [
        [gloves.item_id, 17],
      ]);
      const { id } = await pharmacist.operate('/orders', {
        ward_id: ward.id,
        lines: [{ item_id: gloves.item_id, qty: 17 }],
      });
      await pharmacist.post(`/orders/${id}/submit`);
      await assert.rejects(pharmacist.post(`/orders/${id}/approve`), { code: 'own_order' });
      await admin.post(`/orders/${id}/approve`);

      const receive = (qty) =>
        pharmacist.operate(`/orders/${id}/receive`, {
          lines: [{ item_id: gloves.item_id, compartment_id: gloves.id, qty }],
        });
      assert.equal((await receive(10)).status, 'approved');
      const { status, timeline } = await receive(7);
      assert.deepEqual([status, await balance(gloves)], ['received', 20]);
      assert.equal(
        timeline.map(({ kind }) => kind).join(' '),
        'created submitted approved received received',
      );
    });

    test('a bag starts only for its own patient, and its lot leads to everyone who had it', async () => {
      const times = {
        prepared_at: clock().toISOString(),
        expires_at: new Date(+clock() + HOUR).toISOString(),
      };
      const register = ({ id }) =>
        nurse.operate('/iv', { patient_id: id, base_lot_id: saline.lots[0].id, additives: [], ...times });
      const { id, label_code } = await register(elena);
      await register(tomas);
      const administer = (action, { wristband_code }) =>
        nurse.operate(`/iv/${id}/administer`, { action, label_code, wristband_code });
      await assert.rejects(administer('start', tomas), { code: 'wrong_patient' });
      assert.equal((await administer('start', elena)).status, 'running');
      assert.equal((await administer('stop', elena)).status, 'completed');
      assert.deepEqual(pick(await nurse.get('/iv', { lot: 'l3' }), 'patient_name').sort(), [
        [elena.name],
        [tomas.name],
      ]);
      assert.equal(await balance(saline), 8);
    });
  });
}

test('both give Home the same fields', async () => {
  const fieldsOf = async ({ nurse, ward }) => Object.keys(await nurse.get(`/wards/${ward.id}/home`)).sort();
  const [real, standIn] = await Promise.all(Object.values(backends).map(fieldsOf));
  assert.deepEqual(standIn, real);
});
