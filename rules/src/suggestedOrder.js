import { MAX_QUANTITY } from './amounts.js';
import { itemTitle } from './items.js';
import { isExpired, isLow, totalQuantity, usableQuantity } from './lots.js';
import { stillDue } from './orders.js';
import { foldText } from './text.js';

const total = (rows, amountOf) => rows.reduce((sum, row) => sum + amountOf(row), 0);

function byItem(rows) {
  const groups = new Map();
  for (const row of rows) groups.set(row.item_id, [...(groups.get(row.item_id) ?? []), row]);
  return groups;
}

/** Compartments of one item, added up. `blocked` stock is on hold or reported missing. */
export function levelsOf(compartments, today) {
  const lots = compartments.flatMap((compartment) => compartment.lots);
  const usable = usableQuantity(lots, today);
  const expired = totalQuantity(lots.filter((lot) => isExpired(lot, today)));
  return {
    usable,
    expired,
    blocked: totalQuantity(lots) - usable - expired,
    par_level: total(compartments, (compartment) => compartment.par_level),
    max_level: total(compartments, (compartment) => compartment.max_level),
  };
}

function suggestLine(places, ordered, today) {
  const low = places.filter((compartment) => isLow(compartment, today));
  const levels = levelsOf(low, today);
  const qty = levels.max_level - levels.usable;
  const due = total(ordered, stillDue);
  const drafted = total(ordered, (line) => (line.status === 'draft' ? line.qty : 0));
  return {
    item_id: low[0].item_id,
    item: low[0].item,
    qty,
    on_order: due - drafted,
    in_draft: drafted,
    remainder: Math.min(Math.max(qty - due, 0), MAX_QUANTITY),
    elsewhere: levelsOf(places, today).usable - levels.usable,
    ...levels,
  };
}

/**
 * A line for each item that is below par somewhere, by name. `qty` fills those compartments to their max,
 * and `remainder` is what `openLines` (the lines of open orders, each with its order's `status`) leave of it.
 */
export function suggestOrder(compartments, openLines, today) {
  const ordered = byItem(openLines);
  return [...byItem(compartments)]
    .filter(([, own]) => own[0].item.active && own.some((compartment) => isLow(compartment, today)))
    .map(([itemId, own]) => [foldText(itemTitle(own[0].item)) + itemId, own, ordered.get(itemId) ?? []])
    .sort(([a], [b]) => (a > b ? 1 : -1))
    .map(([, own, lines]) => suggestLine(own, lines, today));
}
