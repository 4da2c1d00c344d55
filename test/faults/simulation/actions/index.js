// A generator takes `{ random, ward, history, openDiscrepancies, compartment }` and returns an action, or null
// if the ward has no record for it to act on. An action has:
//
// - `path`, `body`, and optionally `actor` and `targetId` (the record that it acts on)
// - `signing`: 'first', 'later' or 'optional' if the call takes a witness
// - `hasClientId`: false unless the action is a new operation
// - `predict(history)`: the model's verdict if the action ran after `history`
//
// A verdict has `refusals`, the codes that apply. If there are none, the server must accept the action, unless
// it answers with one of `toleratedRefusals`. It must then write rows that add up to `lines` and all have
// `rowFields`. A line is `{ where, delta, amount? }`: the totals of the rows whose fields equal `where`.
// It must also open a discrepancy for each of `skippedLotIds`.
import { randomUUID } from 'node:crypto';
import { chooseWitness } from '../witnesses.js';
import { generateBagRegistration } from './bagRegistration.js';
import { generateBagDiscard, generateBagStart, generateBagStop } from './bags.js';
import { pickLikelyManager } from './choices.js';
import { generateCount, generateReport, generateResolution } from './counts.js';
import { generateDispense } from './dispenses.js';
import { generateHold, generateHoldLift } from './holds.js';
import { generateDelivery, generateOrder, generateOrderStep } from './orders.js';
import { generateApprovalReuse, generateClientIdReuse, generateReplay } from './repeats.js';
import { generateReversal } from './reversals.js';
import { generateCountersignature, generateDispute } from './signatures.js';
import { generateRestock, generateStockWaste, generateTransfer } from './stock.js';
import { generateDoseWaste, generateReturn } from './unusedDoses.js';

export const GENERATORS = {
  dispense: { weight: 24, generate: generateDispense },
  return: { weight: 7, generate: generateReturn },
  wasteDose: { weight: 7, generate: generateDoseWaste },
  wasteStock: { weight: 3, generate: generateStockWaste },
  restock: { weight: 9, generate: generateRestock },
  transfer: { weight: 8, generate: generateTransfer },
  countersign: { weight: 3, generate: generateCountersignature },
  dispute: { weight: 2, generate: generateDispute },
  reverse: { weight: 8, generate: generateReversal },
  registerBag: { weight: 6, generate: generateBagRegistration },
  startBag: { weight: 3, generate: generateBagStart },
  stopBag: { weight: 3, generate: generateBagStop },
  discardBag: { weight: 3, generate: generateBagDiscard },
  hold: { weight: 2, generate: generateHold },
  liftHold: { weight: 3, generate: generateHoldLift },
  createOrder: { weight: 2, generate: generateOrder },
  submitOrder: { weight: 4, generate: generateOrderStep },
  approveOrder: { weight: 5, generate: generateOrderStep },
  cancelOrder: { weight: 1, generate: generateOrderStep },
  receive: { weight: 5, generate: generateDelivery },
  count: { weight: 4, generate: generateCount },
  report: { weight: 1, generate: generateReport },
  resolve: { weight: 9, generate: generateResolution },
  replay: { weight: 4, generate: generateReplay },
  reuseClientId: { weight: 1, generate: generateClientIdReuse },
  reuseApproval: { weight: 1, generate: generateApprovalReuse },
};

const WEIGHTED_KINDS = Object.entries(GENERATORS).flatMap(([kind, { weight }]) =>
  new Array(weight).fill(kind),
);

export function generateAction(context) {
  const { random, ward } = context;
  const kind = random.pick(WEIGHTED_KINDS);
  const generated = GENERATORS[kind].generate(context, kind);
  if (!generated) return generateAction(context);

  const actor = generated.isForManagers ? pickLikelyManager(context) : random.pick(ward.staff);
  const action = { kind, id: randomUUID(), actor, hasClientId: true, ...generated };
  const copyCount = random.chance(0.1) ? 2 : 1;
  return {
    ...action,
    witness: chooseWitness(context, action),
    copyCount,
    settlesBeforeRetry: action.hasClientId && copyCount === 1 && random.chance(0.2),
  };
}
