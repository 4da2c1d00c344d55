import { ingredientsOf, planDiscard } from '@twinlatch/rules';
import { attest, lockShelves, post } from '../ledger/index.js';
import { distinct } from '../lib/tidy.js';
import { findBag, lockBag } from '../models/bags.js';
import { readDispenses } from './bagDispenses.js';
import { getBag, moveBag } from './bags.js';
import { runOperation } from './operations.js';

const REASONS = { discarded: 'IV bag discarded', wasted: 'Left in IV bag' };

async function discard(op, id, request) {
  const ingredients = ingredientsOf(await lockBag(op.db, id));
  const each = (field) => distinct(ingredients.map((ingredient) => ingredient[field]));
  await lockShelves(op, each('compartment_id'));
  // Read again: only the shelves' locks keep an item from becoming restricted meanwhile.
  const [bag, dispenses] = await Promise.all([findBag(op.db, id), readDispenses(op.db, each('dispense_id'))]);
  const { event, changes, volumes, lines } = planDiscard(bag, request, { dispenses, now: op.now });

  // The witness signs for the bag itself too, since one that is said to be empty has no line in the ledger.
  const seen = {
    type: 'iv_bag',
    item_id: bag.base.item_id,
    patient_id: bag.patient_id,
    label_code: bag.label_code,
  };
  attest(op, { ...seen, ...volumes }, bag.restricted ? 'first' : undefined);

  const reason = request.reason?.trim();
  const links = {
    iv_id: id,
    patient_id: bag.patient_id,
    reason: [REASONS[event], reason].filter(Boolean).join(': '),
  };
  if (lines.length)
    await post(
      op,
      lines.map((line) => ({ ...line, ...links })),
    );
  await moveBag(op, id, { changes, event, details: { ...volumes, reason } });
}

export const discardBag = (ctx, id, request) =>
  runOperation(ctx, request, { work: (op) => discard(op, id, request), answer: () => getBag(ctx, id) });
