import { sumBy } from '../amounts.js';
import { findBagUses } from '../bagModel.js';
import { findEffectiveRows, getLotQuantity, hasEvent, isReversed, selectCodes } from '../model.js';
import { getOutgoingSigning, isManager, pickRecent } from './choices.js';

const getDispenseIds = ({ rows }) =>
  rows.filter((row) => row.type === 'dispense').map((row) => row.dispense_id);

const isInAnotherBag = (history, target) =>
  getDispenseIds(target).some((id) => findBagUses(history, id).some(({ bag }) => bag.id !== target.id));

function hasLaterEntries(history, target) {
  const dispenseIds = getDispenseIds(target);
  const isLaterEntry = (row) => dispenseIds.includes(row.dispense_id) && row.client_id !== target.id;
  return findEffectiveRows(history, isLaterEntry).length > 0;
}

function wouldOverdrawLot(history, { rows }) {
  const getNetDelta = (stockLotId) => sumBy(rows, (row) => (row.stock_lot_id === stockLotId ? row.delta : 0));
  return rows.some(({ stock_lot_id: id }) => getLotQuantity(history, id) < getNetDelta(id));
}

export function generateReversal({ random, ward, history, compartment }) {
  const candidates = history.events.filter((event) =>
    event.rows.some((row) => row.compartment === compartment),
  );
  if (!candidates.length) return null;
  const target = pickRecent(random, candidates);
  const actor = random.chance(0.6) ? target.actor : random.pick(ward.staff);
  return {
    actor,
    path: `/transactions/${target.id}/reverse`,
    body: { reason: 'Entered by mistake' },
    targetId: target.id,
    signing: getOutgoingSigning(...target.rows.map((row) => row.compartment.item)),
    predict: (current) => ({
      refusals: selectCodes({
        reversal_is_final: target.kind === 'reverse',
        already_reversed: isReversed(current, target.id),
        not_yours_to_reverse: !isManager(actor) && actor.id !== target.rows[0].user_id,
        entry_disputed: hasEvent(current, target.id, 'dispute'),
        bag_started: hasEvent(current, target.id, 'startBag'),
        has_later_entries: hasLaterEntries(current, target),
        in_a_bag: isInAnotherBag(current, target),
        insufficient_stock: wouldOverdrawLot(current, target),
      }),
      lines: target.rows.map((row) => ({
        where: { type: 'reversal', reverses_id: row.id, stock_lot_id: row.stock_lot_id },
        delta: -row.delta,
        amount: row.amount,
      })),
    }),
  };
}
