import { conflict } from './refusal.js';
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

/** A code that only mirrors the MRN follows it when it is mended. An emergency band is on the wrist, so it stays. */
export const bandFollowsMrn = ({ wristband_code: code, mrn }) =>
  codeKey(code) === codeKey(mrn) && !code.startsWith(EMERGENCY_PREFIX);

const NO_ALLERGY = /^(no|none|nil|nkd?a|(none|nil) known|no known( drug)? allergies)\.?$/i;

/** Only decides how loudly the note is shown, so that "None known" does not teach people to ignore red. */
export const notesAnAllergy = ({ allergies }) => Boolean(allergies) && !NO_ALLERGY.test(allergies.trim());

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
