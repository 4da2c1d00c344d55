import { isId } from '../schemas/fields.js';

const COMPARTMENT_PREFIX = 'TLC-';

/** What a compartment's QR holds. Capitals make a smaller code, and the id outlives a change of label. */
export const compartmentCode = (compartment) => COMPARTMENT_PREFIX + compartment.id.toUpperCase();

/** The id in a scanned compartment QR, or null for any other code. */
export function compartmentIdIn(text) {
  const code = text.trim().toUpperCase();
  const id = code.slice(COMPARTMENT_PREFIX.length).toLowerCase();
  return code.startsWith(COMPARTMENT_PREFIX) && isId(id) ? id : null;
}
