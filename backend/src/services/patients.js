import {
  badField,
  bandFollowsMrn,
  codeKey,
  conflict,
  DAY,
  hasEmergencyMrn,
  isUnnamed,
  notFound,
  planPatientMerge,
  Refusal,
  unknownPatient,
  wardDay,
} from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { changedFields, distinct, trimmed } from '../lib/tidy.js';
import { recordEvent } from '../models/audit.js';
import {
  findAdmitted,
  findDischarged,
  findPatient,
  findPatientByMrn,
  findPatientByWristband,
  insertPatients,
  lockPatient,
  markPatientMerged,
  nextEmergencyNumber,
  unmergePatient,
  updatePatient,
} from '../models/patients.js';
import { findWard } from '../models/wards.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

async function checkPatient({ db, now }, patient) {
  const ward = await findWard(db, patient.ward_id);
  if (!ward) throw notFound('ward');
  if (patient.birth_date > wardDay(now, ward.time_zone)) {
    throw badField('birth_date', 'invalid_input', 'A birth date cannot be in the future.', { status: 400 });
  }
}

async function lockUnmergedPatient(db, id) {
  const patient = await lockPatient(db, id);
  if (patient.merged_into)
    throw conflict(
      'patient_merged',
      'This record was joined with a later stay. Look the patient up by their MRN.',
    );
  return patient;
}

function withChanges(patient, changes) {
  const changed = { ...patient, ...changes };
  if (changed.ward_id !== patient.ward_id)
    changed.past_ward_ids = distinct([...patient.past_ward_ids, patient.ward_id]);
  return changed;
}

/** Someone who comes back keeps their record, allergy note included. The birth date guards against a mistyped MRN. */
async function readmit(op, id, details) {
  const known = await lockUnmergedPatient(op.db, id);
  const taken = (message) => badField('mrn', 'mrn_taken', message, { status: 409 });
  if (!known.discharged_at) {
    throw taken(
      `A patient with that MRN is already on ${known.ward_id === op.wardId ? 'this ward' : 'another ward, which can move them here'}.`,
    );
  }
  if (known.birth_date !== details.birth_date)
    throw taken('That MRN belongs to a patient with another birth date.');
  const stay = { allergies: details.allergies || known.allergies, admitted_at: op.now, discharged_at: null };
  await updatePatient(op.db, withChanges(known, { wristband_code: null, ...details, ...stay }));
  await recordEvent(op, 'patient.readmitted', { subjectId: id });
}

async function admit(op, { client_id: _id, ...request }) {
  const standIn = request.emergency && unknownPatient(await nextEmergencyNumber(op.db));
  const details = { ...standIn, ...trimmed(request) };
  await checkPatient(op, details);
  const known = await findPatientByMrn(op.db, details.mrn);
  if (known) return readmit(op, known.id, details);
  await insertPatients(op.db, [{ ...details, id: op.id, admitted_at: op.now }]);
  return recordEvent(op, 'patient.admitted', { subjectId: op.id });
}

export const admitPatient = (ctx, request) =>
  runOperation(ctx, request, {
    work: (op) => admit(op, request),
    answer: async ({ db }, id) => (await findPatient(db, id)) ?? findPatientByMrn(db, request.mrn.trim()),
  });

function actionFor(fields, patient) {
  if (fields.includes('discharged_at'))
    return patient.discharged_at ? 'patient.discharged' : 'patient.readmitted';
  return fields.includes('ward_id') ? 'patient.moved' : 'patient.changed';
}

/** Merges the record that holds `patient.mrn`, if any, into the emergency record `patient`. Returns further changes. */
async function mergePreviousRecord(tx, patient) {
  const match = await findPatientByMrn(tx.db, patient.mrn);
  if (!match) return null;
  const previous = await lockUnmergedPatient(tx.db, match.id);
  const changes = planPatientMerge(patient, previous);
  await markPatientMerged(tx.db, previous.id, patient.id);
  await recordEvent(tx, 'patient.merged', { subjectId: patient.id, details: { previous_id: previous.id } });
  return changes;
}

export const changePatient = (ctx, id, { discharged, ...request }) =>
  inTransaction(ctx, async (tx) => {
    const patient = await lockUnmergedPatient(tx.db, id);
    const changes = trimmed(request);
    if (discharged !== undefined)
      changes.discharged_at = discharged ? (patient.discharged_at ?? tx.now) : null;
    // Within a day it is the same stay: the discharge was a mistake, or was called off.
    if (discharged === false && patient.discharged_at && tx.now - patient.discharged_at > DAY)
      changes.admitted_at = tx.now;
    if (changes.mrn && bandFollowsMrn(patient)) changes.wristband_code ??= changes.mrn;
    const known = { ...patient, ...changes };
    if (known.birth_date && !isUnnamed(known)) changes.emergency = false;

    const fields = changedFields(patient, changes);
    if (!fields.length) return patient;
    const changed = withChanges(patient, changes);
    await checkPatient(tx, changed);
    await recordEvent(tx, actionFor(fields, changed), { subjectId: id, details: { fields } });

    const isMrnChanged = codeKey(changed.mrn) !== codeKey(patient.mrn);
    const mergeChanges =
      isMrnChanged && hasEmergencyMrn(patient) ? await mergePreviousRecord(tx, changed) : null;
    const saved = await updatePatient(tx.db, { ...changed, ...mergeChanges });
    // Correcting the MRN undoes a mistaken merge. This must follow the update, which frees the old MRN.
    if (isMrnChanged) await unmergePatient(tx.db, patient);
    return mergeChanges ? { ...saved, merged: true } : saved;
  });

export const getPatient = ({ db }, id) => findPatient(db, id);

export function listPatients({ db, wardId }, query) {
  const find = query.status === 'discharged' ? findDischarged : findAdmitted;
  return readPage(query, (page) => find(db, { wardId, q: query.q }, page));
}

/** The ward's patient who wears the first of `codes` that is known. Of anyone else it says only where they are not. */
export async function identifyWristband({ db, wardId }, codes) {
  for (const code of codes) {
    const patient = await findPatientByWristband(db, code);
    if (!patient) continue;
    if (patient.discharged_at)
      throw conflict('patient_discharged', 'That wristband belongs to a discharged patient.');
    if (patient.ward_id !== wardId)
      throw conflict('patient_on_other_ward', 'That wristband belongs to a patient on another ward.');
    return patient;
  }
  throw new Refusal('wristband_unknown', 'No patient has that wristband.', { status: 404 });
}
