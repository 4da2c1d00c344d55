// What recent use says about a ward's stock. A compartment here carries its `use`: `drawn` in the last
// RATE_DAYS, on `days_used` days, at most `busiest` in one, and the days of its `first` and `last` movement.
import Big from 'big.js';
import { measureOf } from './amounts.js';
import { daysBetween, shiftDay } from './calendar.js';
import { sum } from './doses.js';
import { usableLots, usableQuantity } from './lots.js';

export const INSIGHT_WEEKS = 8;
export const RATE_DAYS = 28;
export const MIN_HISTORY_DAYS = 14;
const IDLE_DAYS = 90;
export const PAR_DAYS = 7;
/** What is used less often is kept in case it is needed, and its levels are a clinical choice. */
const MIN_DAYS_USED = 5;
/** A level within a fifth of the proposed one is not worth anyone's time. */
const CLOSE_ENOUGH = 0.2;

const hasCost = (item) => Boolean(item.unit_cost);
const costOf = (quantity, item) =>
  hasCost(item) ? new Big(item.unit_cost).times(quantity).toFixed(2) : null;
const totalCost = (rows, quantityOf) =>
  sum(
    rows.filter(({ item }) => hasCost(item)).map((row) => new Big(row.item.unit_cost).times(quantityOf(row))),
  ).toFixed(2);
const dearestFirst = (a, b) => Number(b.cost) - Number(a.cost);

const placeOf = ({ id, label, unit_id, unit_name, item }) => ({
  compartment_id: id,
  label,
  unit_id,
  unit_name,
  item,
});

/** The first day of the oldest week shown. Weeks are runs of seven days up to today, so none is cut short. */
export const insightsStart = (today) => shiftDay(today, 1 - 7 * INSIGHT_WEEKS);

/**
 * `flows` hold an item's week (0 is the oldest): what was `taken` (dispensed less returned), `binned` from
 * the shelf, and wasted after a dispense, as a `spare_dose` or in whole `spare_units`.
 */
function weeksOf(flows, today) {
  const spare = (flow) => new Big(flow.spare_dose).div(flow.item.dose_per_unit ?? 1).plus(flow.spare_units);
  const used = (flow) => new Big(flow.taken).minus(spare(flow));
  const wasted = (flow) => spare(flow).plus(flow.binned);

  return Array.from({ length: INSIGHT_WEEKS }, (_, week) => {
    const rows = flows.filter((flow) => flow.week === week);
    // A liquid stocked by the 0.1 mL counts by the mL, or it would drown out everything else.
    const units = (quantityOf) =>
      sum(rows.map((flow) => quantityOf(flow).times(measureOf(flow.item).size)))
        .round(1)
        .toNumber();
    return {
      from: shiftDay(insightsStart(today), 7 * week),
      used: units(used),
      wasted: units(wasted),
      used_cost: totalCost(rows, used),
      wasted_cost: totalCost(rows, wasted),
    };
  });
}

const daysOfHistory = ({ use }, today) =>
  use.first ? Math.min(RATE_DAYS, daysBetween(use.first, today) + 1) : 0;

function coverOf(compartment, today) {
  const { use, days } = compartment;
  const quantity = usableQuantity(compartment.lots, today);
  return {
    ...placeOf(compartment),
    quantity,
    drawn: use.drawn,
    days,
    cover_days: Math.floor((quantity * days) / use.drawn),
  };
}

/** Lots go earliest expiry first, so each gets only the use that those before it leave. */
function expiringUnused(compartment, today) {
  const { use, days, item } = compartment;
  let usedBefore = 0;
  return usableLots(compartment.lots, today).flatMap(({ id, lot, expiry, quantity }) => {
    if (!expiry) return [];
    const useByExpiry = Math.floor((use.drawn * (daysBetween(today, expiry) + 1)) / days);
    const used = Math.min(quantity, useByExpiry - usedBefore);
    usedBefore += used;
    const unused = quantity - used;
    if (!unused) return [];
    return {
      ...placeOf(compartment),
      stock_lot_id: id,
      lot,
      expiry,
      quantity,
      unused,
      cost: costOf(unused, item),
    };
  });
}

/** Par covers a week's use, with the busiest day's to spare. Max adds another week's. */
function proposalFor(compartment) {
  const { use, days, item, par_level: parNow, max_level: maxNow } = compartment;
  const weekly = Math.ceil((use.drawn * PAR_DAYS) / days);
  const par = weekly + use.busiest;
  const max = par + weekly;
  const isClose = (now, proposed) => Math.abs(now - proposed) <= Math.max(1, proposed * CLOSE_ENOUGH);
  if (use.days_used < MIN_DAYS_USED || (isClose(parNow, par) && isClose(maxNow, max))) return [];
  return {
    ...placeOf(compartment),
    current: { par_level: parNow, max_level: maxNow },
    proposed: { par_level: par, max_level: max },
    drawn: use.drawn,
    days,
    weekly,
    busiest: use.busiest,
    cost: costOf(maxNow - max, item),
  };
}

function idleOf(compartment, today) {
  const { quantity, use, item } = compartment;
  if (!quantity || !use.last || daysBetween(use.last, today) < IDLE_DAYS) return [];
  return {
    ...placeOf(compartment),
    quantity,
    idle_days: daysBetween(use.last, today),
    cost: costOf(quantity, item),
  };
}

/** Every insight for a ward. A compartment with too little history gets no rate, and nothing that needs one. */
export function stockInsights({ compartments, flows }, today) {
  const dated = compartments.map((compartment) => ({
    ...compartment,
    days: daysOfHistory(compartment, today),
  }));
  const rated = dated.filter(({ days }) => days >= MIN_HISTORY_DAYS);
  const inUse = rated.filter(({ use }) => use.drawn > 0);
  const items = new Map(
    [...compartments.filter(({ quantity }) => quantity), ...flows].map(({ item }) => [item.id, item]),
  );
  const weeks = weeksOf(flows, today);
  const expiring = rated.flatMap((compartment) => expiringUnused(compartment, today));
  const idle = compartments.flatMap((compartment) => idleOf(compartment, today));

  return {
    history: { rated: rated.length, too_new: dated.length - rated.length },
    money: {
      items: items.size,
      items_without_cost: [...items.values()].filter((item) => !hasCost(item)).length,
      held: totalCost(compartments, (compartment) => compartment.quantity),
      wasted: sum(weeks.map((week) => week.wasted_cost)).toFixed(2),
      expiring: totalCost(expiring, (lot) => lot.unused),
      idle: totalCost(idle, (place) => place.quantity),
    },
    weeks,
    cover: inUse
      .map((compartment) => coverOf(compartment, today))
      .sort((a, b) => a.cover_days - b.cover_days),
    expiring: expiring.sort((a, b) => daysBetween(b.expiry, a.expiry)),
    idle: idle.sort(dearestFirst),
    proposals: inUse.flatMap(proposalFor).sort(dearestFirst),
  };
}
