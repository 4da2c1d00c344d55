import { codeKey } from '../patients.js';
import { foldText } from '../text.js';
import { changesTo, newValues, planRows, refuseRow } from './planning.js';

/** Beside a surname, a column called "Name" holds the given names. */
function fullName({ name = '', first_name: first, last_name: last }) {
  const missing = (part) =>
    part && !` ${foldText(name).replace(/,/g, ' ')} `.includes(` ${foldText(part)} `) && part;
  return [missing(first), name, missing(last)].filter(Boolean).join(' ');
}

/** What a file of patients would do to a ward. It admits and updates, and never moves, discharges or readmits. */
export function planPatients({ records }, { patients }, { newId, wardId }) {
  const byMrn = new Map(patients.map((patient) => [codeKey(patient.mrn), patient]));
  const wearers = new Map(patients.map((patient) => [codeKey(patient.wristband_code), codeKey(patient.mrn)]));
  const firstRows = new Map();
  const writes = { patients: [], changes: [] };

  function claimWristband(code, mrn) {
    if ((wearers.get(codeKey(code)) ?? mrn) !== mrn)
      throw refuseRow('wristband_taken', `Another patient has the wristband code ${code}.`);
    wearers.set(codeKey(code), mrn);
  }

  function change(known, { name, wristband_code, birth_date: born, allergies }, note) {
    if (known.discharged_at) {
      note(
        'discharged',
        `MRN ${known.mrn} has been discharged. If they are back, admit them under Patients.`,
      );
      return { action: 'same' };
    }
    if (known.ward_id !== wardId)
      throw refuseRow('mrn_taken', `MRN ${known.mrn} is on another ward, which can move them here.`);
    if (known.birth_date !== born)
      throw refuseRow('mrn_taken', `MRN ${known.mrn} belongs to a patient with another birth date.`);

    const changes = changesTo(known, { name, wristband_code, allergies });
    if (changes.allergies && known.allergies) {
      // The ward's note may be newer than the file, and losing it could harm the patient.
      note(
        'allergies_kept',
        `${known.name} keeps the allergy note “${known.allergies}”. The file says “${allergies}”.`,
      );
      delete changes.allergies;
    }
    if (!Object.keys(changes).length) return { action: 'same' };
    if (changes.wristband_code) claimWristband(wristband_code, codeKey(known.mrn));
    writes.changes.push({ before: known, changed: newValues(changes) });
    return { action: 'change', changes };
  }

  const plan = planRows(records, (record, note) => {
    const { mrn, birth_date, wristband_code, allergies } = record;
    const patient = { mrn, name: fullName(record), birth_date, wristband_code, allergies };
    const key = codeKey(mrn);
    if (firstRows.has(key)) throw refuseRow('repeated', `Row ${firstRows.get(key)} has the same MRN.`);
    firstRows.set(key, record.row);
    if (byMrn.has(key)) return { ...change(byMrn.get(key), patient, note), ...patient };

    claimWristband(wristband_code ?? mrn, key);
    writes.patients.push({ ...patient, id: newId() });
    return { action: 'add', ...patient };
  });
  return { ...plan, summary: {}, writes };
}
