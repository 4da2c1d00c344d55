import { lazy } from 'yup';
import * as f from './fields.js';

export const namedPatientSchema = f.shape({
  ward_id: f.required(f.id()),
  mrn: f.required(f.filled(f.text(60))),
  name: f.required(f.filled(f.text(200))),
  birth_date: f.required(f.day()),
  wristband_code: f.text(200).nullable(),
  allergies: f.prose(1000).nullable(),
});

const admission = { client_id: f.id(), emergency: f.flag() };
const namedAdmissionSchema = namedPatientSchema.shape(admission);
const emergencyAdmissionSchema = namedPatientSchema
  .partial()
  .shape({ ...admission, ward_id: f.required(f.id()) });

export const admissionSchema = lazy((body) =>
  body?.emergency === true ? emergencyAdmissionSchema : namedAdmissionSchema,
);

export const patientChangeSchema = namedPatientSchema.partial().shape({ discharged: f.flag() });

export const patientQuerySchema = f.paged({
  ward_id: f.required(f.id()),
  q: f.text(),
  status: f.oneOf(['admitted', 'discharged']),
});

export const wristbandSchema = f.shape({ codes: f.required(f.list(f.required(f.text(200)), 5)) });

export const lastDispenseQuerySchema = f.shape({ item_id: f.required(f.id()) });
