import { badField, Refusal } from '@twinlatch/rules';
import { isDatabaseUnavailable } from '../lib/databaseAvailability.js';
import { MAX_BODY_KILOBYTES } from './jsonBody.js';

const taken = (field, code, message) => () => badField(field, code, message, { status: 409 });

// Rules that only the database can hold against two requests at once, by constraint name.
const CONSTRAINTS = {
  users_email_key: taken('email', 'email_taken', 'Someone has already been invited with that email address.'),
  barcodes_key: taken('barcode', 'barcode_taken', 'That barcode already belongs to an item.'),
  compartments_label_key: taken(
    'label',
    'label_taken',
    'This unit already has a compartment with that label.',
  ),
  compartments_levels: () =>
    badField('max_level', 'invalid_input', 'Max cannot be below par.', { status: 400 }),
  patients_mrn_key: taken('mrn', 'mrn_taken', 'Another patient has that MRN.'),
  patients_wristband_key: taken(
    'wristband_code',
    'wristband_taken',
    'Another patient has that wristband code.',
  ),
};

/** The refusal that an error amounts to, or null if it is the server's own fault. */
export function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (CONSTRAINTS[error.constraint]) return CONSTRAINTS[error.constraint]();
  if (error.type === 'entity.too.large') {
    return new Refusal('body_too_large', `The body is larger than ${MAX_BODY_KILOBYTES} kB.`, {
      status: 413,
    });
  }
  if (error.type === 'entity.parse.failed')
    return new Refusal('invalid_json', 'The body is not valid JSON.', { status: 400 });
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid_input', 'The request could not be read.', { status: error.status });
  }
  // SQLSTATE class 22: a value that its column cannot hold.
  if (/^22/.test(error.code))
    return new Refusal('invalid_input', 'A value is out of range or malformed.', { status: 400 });
  if (isDatabaseUnavailable(error)) {
    return new Refusal('unavailable', 'The server cannot reach its database. Try again shortly.', {
      status: 503,
    });
  }
  return null;
}

export function unknownPath() {
  throw new Refusal('not_found', 'There is no such call.', { status: 404 });
}

/** What to tell the caller about any error. The server's own faults are logged. */
export function reportFailure(log, error, req) {
  const refusal =
    refusalFor(error) ?? new Refusal('server_error', 'Something went wrong on the server.', { status: 500 });
  // Only the stack: a database error's other fields can quote a row.
  if (refusal.status >= 500)
    log.error(`${req.method} ${req.route?.path ?? '-'} failed`, { stack: error.stack });
  return refusal;
}

export const answerFailure = (log) => (error, req, res, _next) => {
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') return;
  const refusal = reportFailure(log, error, req);
  if (res.headersSent) {
    res.destroy();
    return;
  }
  const { status, code, message, fields, details } = refusal;
  res.status(status).json({ status: 'error', code, message, fields, details });
};
