import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MORPHINE } from '../support/hospital.js';
import { LINES, spoiling } from '../support/phone.js';
import { openScene } from './scene.js';

const { ward, phoneOf, dose, dispensed } = await openScene();
const { nurse, colleague, pharmacist } = ward;

/** A morphine dispense that got no answer. `deliverLate` hands the server its request again. */
async function unanswered(line) {
  const shelf = await ward.stock(MORPHINE, 10);
  const phone = await phoneOf(colleague, nurse);
  const call = (quantity = 1) => ({
    path: '/transactions',
    body: { ...dose(shelf, quantity), witness: pharmacist.witness },
  });
  const scene = { shelf, phone, call, form: phone.openForm() };
  phone.line = spoiling('/transactions', (deliver) => line((scene.deliverLate = deliver)));
  await assert.rejects(scene.form.send(call()), { name: 'Unreachable', reason: 'timeout' });
  phone.line = LINES.up;
  return { ...scene, id: phone.device.doubts.all()[0].id };
}

for (const fault of ['losesRequest', 'losesAnswer']) {
  test(`a retry from the form keeps its client_id and makes one record (${fault})`, async () => {
    const { shelf, phone, form, call, id } = await unanswered(LINES[fault]);
    await phone.settle();
    assert.equal((await form.send(call())).data.id, id);
    assert.deepEqual([await ward.balance(shelf), phone.device.doubts.all()], [9, []]);
  });
}

test('after a restart nobody can dispense a restricted drug until they have seen that the last one was saved', async () => {
  const { shelf, phone, call, id } = await unanswered(LINES.losesAnswer);
  await phone.restart();
  assert.ok(!JSON.stringify(phone.device.doubts.all()).includes(pharmacist.pin));

  for (const person of [colleague, nurse]) {
    await phone.device.actions.lock();
    await phone.device.actions.unlock(person.id, person.pin);
    const before = await ward.balance(shelf);
    await assert.rejects(phone.openForm().send(call()), { code: 'earlier_dispense_unseen' });
    assert.deepEqual([phone.device.doubts.find(id).saved, await ward.balance(shelf)], [true, before]);
    await phone.device.doubts.acknowledge(id, person.id);
    await phone.openForm().send(call());
  }
  assert.deepEqual(phone.device.doubts.all(), []);
});

test('a request that arrives after the nurse was told "not saved" is not saved', async () => {
  const { shelf, phone, form, id, deliverLate } = await unanswered(LINES.losesRequest);
  await form.close();
  await phone.settle();
  assert.equal(phone.device.doubts.find(id).saved, false);
  assert.equal((await deliverLate()).status, 409);
  assert.deepEqual(await dispensed(shelf), []);
});

test('a form whose attempt was settled as not saved can still be sent', async () => {
  const { shelf, phone, form, call } = await unanswered(LINES.losesRequest);
  await phone.device.doubts.settleAll(phone.api());
  await form.send(call());
  assert.deepEqual([await ward.balance(shelf), phone.device.doubts.all()], [9, []]);
});

test('changing the form after a lost answer does not make a second dispense', async () => {
  const { shelf, phone, form, call, id } = await unanswered(LINES.losesAnswer);
  await assert.rejects(form.send(call(2)), { code: 'client_id_reused' });
  await assert.rejects(form.send(call(2)), { code: 'earlier_dispense_unseen' });
  assert.deepEqual([await ward.balance(shelf), phone.device.doubts.find(id).saved], [9, true]);
});

test('a form recovers its saved result without the witness', async () => {
  const { shelf, form, id } = await unanswered(LINES.losesAnswer);
  const result = await form.recoverResult({ path: '/transactions', body: dose(shelf) });
  assert.deepEqual([result.data.id, await ward.balance(shelf)], [id, 9]);
});

test('recovering an unsaved attempt closes its client_id', async () => {
  const { shelf, form, deliverLate } = await unanswered(LINES.losesRequest);
  assert.equal(await form.recoverResult({ path: '/transactions', body: dose(shelf) }), null);
  assert.equal((await deliverLate()).status, 409);
});

test('an unanswered waste of restricted stock cannot be repeated unseen after a restart', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const phone = await phoneOf(nurse);
  const body = { type: 'waste', stock_lot_id: shelf.lots[0].id, quantity: 1, witness: pharmacist.witness };
  const sendWaste = () => phone.openForm().send({ path: '/transactions', body });
  phone.line = spoiling('/transactions', LINES.losesAnswer);
  await assert.rejects(sendWaste(), { name: 'Unreachable' });
  phone.line = LINES.up;
  await phone.restart();

  await assert.rejects(sendWaste(), { code: 'earlier_dispense_unseen' });
  assert.equal(await ward.balance(shelf), 9);
});

test('a call that was never sent, or was refused, leaves no doubt', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const phone = await phoneOf(nurse);
  const send = () =>
    phone.openForm().send({ path: '/transactions', body: { ...dose(shelf), witness: nurse.witness } });
  await assert.rejects(send(), { code: 'own_witness' });
  phone.disconnect();
  await assert.rejects(send(), { reason: 'offline' });
  assert.deepEqual(phone.device.doubts.all(), []);
});
