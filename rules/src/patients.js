import { badField, conflict } from './refusal.js';
import { searchText, searchWords } from './text.js';

export const patientSearchText = (patient) => searchText(patient.name, patient.mrn, patient.wristband_code);

/** MRNs and wristband codes match ignoring case and surrounding spaces, and keep leading zeros. */
export const codeKey = (code) => code.trim().toUpperCase();

const EMERGENCY_PREFIX = 'EMG-';
const UNKNOWN_NAME = 'Unknown patient';

/** What someone is admitted as until it is known who they are. */
export function unknownPatient(number) {
  const mrn = EMERGENCY_PREFIX + String(number).padStart(5, '0');
  return { mrn, name: `${UNKNOWN_NAME} ${mrn}` };
}

export const isUnnamed = (patient) => patient.name.startsWith(`${UNKNOWN_NAME} ${EMERGENCY_PREFIX}`);

export const hasEmergencyMrn = (patient) => patient.mrn.startsWith(EMERGENCY_PREFIX);

/** A code that only mirrors the MRN follows it when it is mended. An emergency band is on the wrist, so it stays. */
export const bandFollowsMrn = ({ wristband_code: code, mrn }) =>
  codeKey(code) === codeKey(mrn) && !code.startsWith(EMERGENCY_PREFIX);

const NO_ALLERGY = /^(no|none|nil|nkd?a|(none|nil) known|no known( drug)? allergies)\.?$/i;

/** Only decides how loudly the note is shown, so that "None known" does not teach people to ignore red. */
export const notesAnAllergy = ({ allergies }) => Boolean(allergies) && !NO_ALLERGY.test(allergies.trim());

function combineAllergyNotes(records) {
  const positiveNotes = new Set(records.filter(notesAnAllergy).map((record) => record.allergies));
  if (positiveNotes.size) return [...positiveNotes].join('; ');
  return records.find((record) => record.allergies)?.allergies ?? '';
}

/**
 * Returns the changes with which the emergency record `current` takes over the MRN of `previous`.
 * Throws unless their birth dates match and `previous` is discharged.
 */
export function planPatientMerge(current, previous) {
  const createRefusal = (message) => badField('mrn', 'mrn_taken', message, { status: 409 });
  if (!current.birth_date)
    throw createRefusal(
      'That MRN is on record. Enter the birth date too, to confirm that it is the same person.',
    );
  if (current.birth_date !== previous.birth_date)
    throw createRefusal(
      'That MRN is on record with another birth date. Check both, or keep the emergency MRN for now.',
    );
  if (!previous.discharged_at) {
    throw createRefusal(
      previous.ward_id === current.ward_id
        ? 'They are also admitted on this ward under that MRN. Discharge that record, then save this again to join the two.'
        : 'They are still admitted on another ward. Ask it to discharge them, then save this again to join the two records.',
    );
  }
  return { allergies: combineAllergyNotes([current, previous]) };
}

/** The ids of patients who share a name with another in the list, in any word order. */
export function namesakeIds(patients) {
  const byName = new Map();
  for (const { id, name } of patients) {
    const key = searchWords(name.replace(/-/g, ' ')).sort().join(' ');
    if (!byName.has(key)) byName.set(key, []);
    byName.get(key).push(id);
  }
  return new Set([...byName.values()].filter((ids) => ids.length > 1).flat());
}

/**
 * New doses go only to patients who are on the ward now. An entry about the past (queued or late)
 * may name one who has since been moved or discharged: the dose was given all the same.
 */
export function checkPatientOnWard(patient, wardId, { past = false } = {}) {
  const here = patient.ward_id === wardId;
  if (past && (here || patient.past_ward_ids?.includes(wardId))) return;
  if (!here) throw conflict('patient_on_other_ward', 'That patient is not on this ward.');
  if (patient.discharged_at) throw conflict('patient_discharged', 'That patient has been discharged.');
}
