import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const [ward, nextDoor] = [await hospital.openWard(), await hospital.openWard({ name: 'Ward 7' })];
const { nurse } = ward;

const change = (patient, fields) => nurse.patch(`/patients/${patient.id}`, fields);
const found = async (query) =>
  (await nurse.get(`/patients?${new URLSearchParams({ ward_id: ward.id, ...query })}`)).map(({ id }) => id);
const wearer = async (...codes) => (await nurse.post(`/wards/${ward.id}/wristband`, { codes })).id;

test('a patient is found by name or MRN, and wears the MRN unless another code is given', async () => {
  const zoe = await ward.admit({ name: 'Zoë Müller', mrn: ' 0052230 ' });
  const nikos = await ward.admit({ name: 'Νίκος Παπαδόπουλος', wristband_code: 'WB-17' });
  assert.deepEqual([await found({ q: 'MULLER zoe' }), await found({ q: '005223' })], [[zoe.id], [zoe.id]]);
  assert.deepEqual(await found({ q: 'ΝΙΚΟΣ' }), [nikos.id]);
  assert.deepEqual([await wearer('0052230'), await wearer('nobody', ' wb-17')], [zoe.id, nikos.id]);
  await assert.rejects(wearer('52230'), { code: 'wristband_unknown' });
});

test('an MRN or wristband is never given to two patients, and nobody is born tomorrow', async () => {
  await nextDoor.admit({ mrn: 'M100' });
  await assert.rejects(ward.admit({ mrn: 'm100' }), { code: 'mrn_taken', message: /another ward/ });
  await assert.rejects(ward.admit({ wristband_code: 'M100' }), { code: 'wristband_taken' });
  await assert.rejects(change(ward.patient, { mrn: 'M100' }), { code: 'mrn_taken' });
  await assert.rejects(ward.admit({ birth_date: ward.day(1) }), { message: /future/ });
});

test('a wristband code that mirrors a mistyped MRN is mended with it', async () => {
  const patient = await change(await ward.admit({ mrn: 'M201' }), { mrn: 'M210' });
  assert.equal(await wearer('M210'), patient.id);
});

test('an emergency admission is made once, can be dispensed for, and keeps its band when completed', async () => {
  const request = { client_id: randomUUID(), ward_id: ward.id, emergency: true };
  const [patient, again] = await Promise.all([1, 2].map(() => nurse.post('/patients', request)));
  assert.deepEqual(again, patient);
  await nurse.dispense({
    compartment_id: (await ward.stock(PARACETAMOL)).id,
    patient_id: patient.id,
    quantity: 1,
  });

  assert.equal((await change(patient, { name: patient.name, birth_date: '1980-05-01' })).emergency, true);
  assert.equal((await change(patient, { name: 'Ana Ruiz' })).emergency, false);
  await change(patient, { mrn: 'M300' });
  assert.equal(await wearer(patient.mrn), patient.id);
  assert.equal((await nurse.get(`/transactions?patient_id=${patient.id}`))[0].patient_name, 'Ana Ruiz');
});

test('after a move the old ward is told only that the patient is elsewhere', async () => {
  const patient = await ward.admit({ name: 'Kenji Mori' });
  await assert.rejects(change(patient, { ward_id: randomUUID() }), { status: 404 });
  await change(patient, { ward_id: nextDoor.id });
  assert.deepEqual(await found({ q: 'kenji' }), []);
  await assert.rejects(nurse.get(`/patients/${patient.id}`), { status: 403 });
  await assert.rejects(wearer(patient.mrn), { code: 'patient_on_other_ward' });
  assert.equal((await nextDoor.nurse.get(`/patients/${patient.id}`)).name, 'Kenji Mori');
});

test('a discharged patient moves to the discharged list, and comes back with their allergy note', async () => {
  const patient = await ward.admit({ name: 'Walter Brandt', allergies: 'latex' });
  await change(patient, { discharged: true });
  assert.deepEqual([await found({ q: 'walter' }), await found({ status: 'discharged' })], [[], [patient.id]]);
  await assert.rejects(wearer(patient.mrn), { code: 'patient_discharged' });

  const { mrn, name } = patient;
  await assert.rejects(nextDoor.admit({ mrn, name, birth_date: '1990-01-01' }), {
    message: /another birth date/,
  });
  const back = await nextDoor.admit({ mrn, name, allergies: '' });
  assert.deepEqual(
    [back.id, back.ward_id, back.allergies, back.discharged_at],
    [patient.id, nextDoor.id, 'latex', null],
  );
});

async function createDischargedPatient(details) {
  return change(await ward.admit(details), { discharged: true });
}

/** Admits an emergency patient and completes them with the name, MRN and birth date of `previous`. */
async function identifyEmergencyAs(previous, overrides) {
  const emergency = await nurse.post('/patients', { ward_id: ward.id, emergency: true });
  const { name, mrn, birth_date } = previous;
  return change(emergency, { name, mrn, birth_date, ...overrides });
}

test('an emergency patient takes over the MRN and allergy note of their discharged record', async () => {
  const previous = await createDischargedPatient({ allergies: 'penicillin' });
  const current = await identifyEmergencyAs(previous, { allergies: 'None known' });
  assert.deepEqual([current.mrn, current.allergies, current.merged], [previous.mrn, 'penicillin', true]);
});

test('a merge keeps the allergies of both records', async () => {
  const previous = await createDischargedPatient({ allergies: 'penicillin' });
  assert.equal((await identifyEmergencyAs(previous, { allergies: 'latex' })).allergies, 'latex; penicillin');
});

test('the history and the last dispense of a merged patient include the previous record', async () => {
  const [previous, shelf] = [await ward.admit(), await ward.stock(PARACETAMOL)];
  await nurse.dispense({ compartment_id: shelf.id, patient_id: previous.id, quantity: 2 });
  await change(previous, { discharged: true });
  const { id } = await identifyEmergencyAs(previous);

  assert.equal((await nurse.get(`/transactions?patient_id=${id}`)).length, 1);
  assert.equal((await nurse.get(`/patients/${id}/last-dispense?item_id=${shelf.item_id}`)).quantity, 2);
});

test('a merged patient can wear the wristband code of their previous record', async () => {
  const previous = await createDischargedPatient();
  const current = await identifyEmergencyAs(previous, { wristband_code: '' });
  assert.equal(await wearer(previous.mrn), current.id);
});

test('a merge is refused when the birth dates differ', async () => {
  const previous = await createDischargedPatient();
  await assert.rejects(identifyEmergencyAs(previous, { birth_date: '1990-01-01' }), {
    code: 'mrn_taken',
    message: /another birth date/,
  });
});

test('a merge is refused while the previous record is admitted', async () => {
  await assert.rejects(identifyEmergencyAs(await nextDoor.admit()), {
    code: 'mrn_taken',
    message: /Ask it to discharge them/,
  });
});

test('a merged record cannot be readmitted', async () => {
  const previous = await createDischargedPatient();
  await identifyEmergencyAs(previous);
  await assert.rejects(change(previous, { discharged: false }), { code: 'patient_merged' });
});

test('correcting the MRN undoes a merge', async () => {
  const previous = await createDischargedPatient();
  await change(await identifyEmergencyAs(previous), { mrn: 'M400' });
  assert.equal((await ward.admit({ mrn: previous.mrn })).id, previous.id);
});
