/**
 * A rule said no. The server answers with it as a 4xx, and the app shows it as it is,
 * so `message` is written for a nurse. `fields` maps form fields to their problems.
 */
export class Refusal extends Error {
  constructor(code, message, { status = 422, fields, details } = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

export const notFound = (what) => new Refusal('not_found', `That ${what} was not found.`, { status: 404 });

export const forbidden = (code, message) => new Refusal(code, message, { status: 403 });

/** The request was sound, but the record is not in a state that allows it. */
export const conflict = (code, message, details) => new Refusal(code, message, { status: 409, details });

export const badField = (field, code, message, options) =>
  new Refusal(code, message, { ...options, fields: { [field]: message } });

/** Runs a rule for a form, which shows a refusal rather than stopping at it. */
export function attempt(rule) {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
