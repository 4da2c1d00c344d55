import { itemTitle } from './items.js';
import { checkUsable, isLow, isSameLot, sortLots, tooLittle, usableLots, usableQuantity } from './lots.js';
import { conflict } from './refusal.js';

/** Good packs put with a share that was reported missing or damaged would be blocked along with it. */
const isReportedIn = (compartment, lot) => compartment.lots.some((own) => own.missing && isSameLot(own, lot));

/**
 * Checks moves `{ from, to, stock_lot_id, quantity }` between compartments, and gives each with its `lot`.
 * Only what lay on a shelf beforehand can be taken from it.
 */
export function planTransfer(moves, today) {
  const taken = new Map();
  return moves.map((move) => {
    const { from, to, stock_lot_id: id, quantity } = move;
    if (from.id === to.id) throw conflict('same_compartment', `That stock is already in ${to.label}.`);
    const lot = from.lots.find((candidate) => candidate.id === id);
    taken.set(id, (taken.get(id) ?? 0) + quantity);
    if (taken.get(id) > (lot?.quantity ?? 0)) {
      throw tooLittle(
        lot?.quantity ?? 0,
        from.item,
        `${lot?.lot ? `lot ${lot.lot}` : 'that lot'} in ${from.label}`,
      );
    }
    if (from.item_id !== to.item_id) {
      throw conflict('wrong_compartment', `${to.label} does not hold ${itemTitle(from.item)}.`);
    }
    checkUsable(lot, today);
    if (isReportedIn(to, lot)) {
      throw conflict(
        'lot_missing',
        `That lot was reported missing or damaged in ${to.label}. Resolve that first.`,
      );
    }
    return { ...move, lot };
  });
}

/** Takes from `stores` (which it lowers) for one compartment, earliest expiry first. */
function pickFor(compartment, stores, today) {
  const offers = sortLots(stores.flatMap((store) => store.lots)).filter(
    (lot) => !isReportedIn(compartment, lot),
  );
  const taken = new Map();
  const usable = usableQuantity(compartment.lots, today);
  let level = usable;

  function fillTo(target, reserveOf) {
    for (const offer of offers) {
      const { store } = offer;
      const quantity = Math.min(target - level, offer.left, store.left - reserveOf(store.from));
      if (quantity <= 0) continue;
      taken.set(offer, (taken.get(offer) ?? 0) + quantity);
      offer.left -= quantity;
      store.left -= quantity;
      level += quantity;
    }
  }
  fillTo(compartment.max_level, (from) => from.par_level);
  fillTo(compartment.par_level, () => 0);

  const picks = offers
    .filter((offer) => taken.has(offer))
    .map((offer) => ({ from: offer.store.from, lot: offer.share, quantity: taken.get(offer) }));
  return { compartment, usable, picks, short: compartment.max_level - level };
}

function storeOf(from, today) {
  const store = { from, left: usableQuantity(from.lots, today) };
  store.lots = usableLots(from.lots, today).map((share) => ({
    ...share,
    share,
    store,
    left: share.quantity,
  }));
  return store;
}

/** The lots, each with a quantity, that one compartment would give to top up another. */
export const lotsToSpare = (from, to, today) =>
  pickFor(to, [storeOf(from, today)], today).picks.map(({ lot, quantity }) => ({ ...lot, quantity }));

/**
 * What a cart needs and where to take it from: `{ compartment, usable, picks: [{ from, lot, quantity }], short }`
 * for each compartment below par, or with `toMax` below its max. It is filled from what the ward's fixed
 * units hold above their own par. They go below that only as far as it takes to bring the cart to par.
 */
export function planTopUp(cart, units, today, { toMax = false } = {}) {
  const stores = units
    .filter((unit) => unit.id !== cart.id && unit.type !== 'med_cart')
    .flatMap((unit) => unit.compartments.map((from) => storeOf(from, today)));
  const isWanting = (own) => (toMax ? usableQuantity(own.lots, today) < own.max_level : isLow(own, today));
  return cart.compartments
    .filter((own) => own.item.active && isWanting(own))
    .map((own) =>
      pickFor(
        own,
        stores.filter(({ from }) => from.item_id === own.item_id),
        today,
      ),
    );
}
