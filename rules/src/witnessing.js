import { MINUTE } from './calendar.js';
import { Refusal } from './refusal.js';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const PIN_BLOCK_MS = 15 * MINUTE;
export const REQUEST_LIFE_MS = 5 * MINUTE;

const INCOMING = ['restock', 'receive', 'return'];

/** Restricted stock may come in alone and be countersigned later. Everything else is witnessed first. */
export const needsWitnessFirst = ({ type, restricted }) => restricted && !INCOMING.includes(type);

export const witnessRequired = () =>
  new Refusal('witness_required', 'This needs a witness before it can be saved.');

/** `witness` is the named user, or undefined if there is none. */
export function checkWitness(actor, witness) {
  if (witness?.id === actor.id) {
    throw new Refusal('own_witness', 'You cannot be your own witness. Ask a colleague.');
  }
  if (!witness?.active)
    throw new Refusal('witness_inactive', 'That person cannot witness: they have no active account.');
  if (!witness.has_pin) throw new Refusal('witness_has_no_pin', 'That colleague has not set a PIN yet.');
}

/** Why a PIN cannot be chosen (format, run or repeat), or null if it can. */
export function pinProblem(pin) {
  if (!new RegExp(`^\\d{${PIN_LENGTH}}$`).test(pin)) return 'format';
  if (/^(\d{1,3})\1+$/.test(pin)) return 'repeat';
  return ['012345678901234', '987654321098765'].some((run) => run.includes(pin)) ? 'run' : null;
}

/** A request that nobody used in time has lapsed, approved or not. */
export const requestStatus = ({ status, expires_at: expiresAt }, now) =>
  ['pending', 'approved'].includes(status) && new Date(expiresAt) <= now ? 'lapsed' : status;
