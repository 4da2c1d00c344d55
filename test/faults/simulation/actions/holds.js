import { findActiveHolds, isHeld, selectCodes } from '../model.js';

export function generateHold({ random, compartment }) {
  const lot = random.pick(compartment.lots);
  return {
    path: '/holds',
    body: { lot_id: lot.lotId, reason: 'Recall' },
    targetId: lot.lotId,
    isForManagers: true,
    predict: (history) => ({ refusals: selectCodes({ already_held: isHeld(history, lot) }) }),
  };
}

export function generateHoldLift({ random, history }) {
  const hold = random.pick(findActiveHolds(history));
  if (!hold) return null;
  return {
    path: `/holds/${hold.id}/lift`,
    body: { reason: 'Recall withdrawn' },
    targetId: hold.id,
    isForManagers: true,
    hasClientId: false,
    predict: () => ({ refusals: [] }),
  };
}
