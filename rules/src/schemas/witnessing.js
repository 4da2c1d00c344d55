import { object } from 'yup';
import * as f from './fields.js';

export const witnessedCallSchema = f.shape({
  path: f.required(f.text(200)),
  body: f.required(object().typeError('This must be an object.').default(undefined)),
});

export const witnessRequestSchema = witnessedCallSchema.shape({ witness_id: f.required(f.id()) });

export const optionalNoteSchema = f.shape({ note: f.prose() });

export const noteSchema = f.shape({ note: f.required(f.filled(f.prose())) });

export const witnessQuerySchema = f.paged({ ward_id: f.id(), q: f.text() });
