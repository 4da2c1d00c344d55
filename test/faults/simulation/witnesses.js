import { selectCodes } from './model.js';

const INVALID_MODES = ['none', 'none', 'self', 'wrongPin', 'altered'];
const OPTIONAL_WITNESS_PROBABILITY = { later: 0.2, optional: 0.02 };

function chooseMode(random, { signing, body }) {
  if (!signing || body.queued) return 'none';
  const validMode = random.chance(0.8) ? 'pin' : 'remote';
  if (signing !== 'first') return random.chance(OPTIONAL_WITNESS_PROBABILITY[signing]) ? validMode : 'none';
  if (random.chance(0.8)) return validMode;
  const invalidMode = random.pick(INVALID_MODES);
  return invalidMode === 'altered' && !body.quantity ? 'none' : invalidMode;
}

/**
 * Chooses how `action` is witnessed, as `{ mode, user }`. Only `pin` and `remote` are valid witnesses.
 * In mode `altered`, the quantity is raised after the witness has approved it.
 */
export function chooseWitness({ random, ward }, action) {
  const mode = chooseMode(random, action);
  const colleague = random.pick(ward.staff.filter((member) => member !== action.actor));
  const usersByMode = {
    none: null,
    self: action.actor,
    wrongPin: { ...ward.outsider, pin: action.actor.pin },
  };
  return { mode, user: mode in usersByMode ? usersByMode[mode] : colleague };
}

export const getWitnessRefusals = ({ signing, witness: { mode } }) =>
  selectCodes({
    witness_required: mode === 'none' && signing === 'first',
    own_witness: mode === 'self',
    wrong_pin: mode === 'wrongPin',
    pin_blocked: mode === 'wrongPin',
    approval_mismatch: mode === 'altered',
  });
