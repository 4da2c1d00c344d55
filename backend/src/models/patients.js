import { patientSearchText } from '@twinlatch/rules';
import { assignments, holdsWords, insertAll, sql, when } from './sql.js';

const PATIENT = sql`
  id, ward_id, past_ward_ids, mrn, name, birth_date, wristband_code, allergies, emergency, admitted_at, discharged_at,
  merged_into`;
const COLUMNS =
  'ward_id past_ward_ids mrn name birth_date wristband_code allergies emergency admitted_at discharged_at search_text'.split(
    ' ',
  );

const stored = (patient) => ({
  past_ward_ids: [],
  emergency: false,
  ...patient,
  allergies: patient.allergies ?? '',
  wristband_code: patient.wristband_code || patient.mrn,
  search_text: patientSearchText(patient),
});

/** Each patient brings their own `id` and `admitted_at`. The wristband code defaults to the MRN. */
export const insertPatients = (db, patients) =>
  db.rows(insertAll('patients', ['id', ...COLUMNS], patients.map(stored)));

export const updatePatient = (db, patient) =>
  db.row(
    sql`update patients set ${assignments(stored(patient), COLUMNS)} where id = ${patient.id} returning ${PATIENT}`,
  );

export const findPatient = (db, id) => db.row(sql`select ${PATIENT} from patients where id = ${id}`);

export const lockPatient = (db, id) =>
  db.row(sql`select ${PATIENT} from patients where id = ${id} for no key update`);

export const findPatientByMrn = (db, mrn) =>
  db.row(sql`select ${PATIENT} from patients where upper(mrn) = upper(${mrn}) and merged_into is null`);

export const markPatientMerged = (db, id, successorId) =>
  db.rows(sql`update patients set merged_into = ${successorId} where id = ${id}`);

/** Restores the record that was merged into `successor` under `successor.mrn`, if there is one. */
export const unmergePatient = (db, successor) =>
  db.rows(sql`
    update patients set merged_into = null where upper(mrn) = upper(${successor.mrn}) and merged_into = ${successor.id}`);

export const findPatientByWristband = (db, code) =>
  db.row(
    sql`select ${PATIENT} from patients where upper(wristband_code) = upper(${code.trim()}) and merged_into is null`,
  );

export const findAdmitted = (db, { wardId, q }, { after, limit }) =>
  db.rows(sql`
    select ${PATIENT}, json_build_array(search_text, id) as page_key from patients
    where ward_id = ${wardId} and discharged_at is null and ${holdsWords('search_text', q)}
      ${when(after, sql`and (search_text, id) > (${after?.[0]}, ${after?.[1]})`)}
    order by search_text, id limit ${limit}`);

export const findDischarged = (db, { wardId, q }, { after, limit }) =>
  db.rows(sql`
    select ${PATIENT}, json_build_array(discharged_at, id) as page_key from patients
    where ward_id = ${wardId} and discharged_at is not null and merged_into is null and ${holdsWords('search_text', q)}
      ${when(after, sql`and (discharged_at, id) < (${after?.[0]}, ${after?.[1]})`)}
    order by discharged_at desc, id desc limit ${limit}`);

export const nextEmergencyNumber = async (db) =>
  (await db.row(sql`select nextval('emergency_numbers')`)).nextval;
