import { lockState, sortLots } from '@twinlatch/rules';
import { groupBy } from '../lib/tidy.js';
import { findCompartment, findUnitCompartments, findWardCompartments } from '../models/compartments.js';
import { findStockLot } from '../models/lots.js';
import { findUnit, findUnits } from '../models/units.js';

// Numeric, so that A2 comes before A10.
const labels = new Intl.Collator('en', { numeric: true });

export const presentUnit = (unit, now) => ({ ...unit, lock_state: lockState(unit.unlocked_until, now) });

const presentCompartment = (compartment) => ({ ...compartment, lots: sortLots(compartment.lots) });

const withCompartments = (unit, compartments, now) => ({
  ...presentUnit(unit, now),
  compartments: compartments.map(presentCompartment).sort((a, b) => labels.compare(a.label, b.label)),
});

export const listUnits = async ({ db, wardId, now }, query) =>
  (await findUnits(db, wardId, query.archived === 'true')).map((unit) => presentUnit(unit, now));

export async function getUnit({ db, now }, id) {
  const [unit, compartments] = await Promise.all([findUnit(db, id), findUnitCompartments(db, id)]);
  return withCompartments(unit, compartments, now);
}

/** Every unit of the ward with its compartments and lots: what a phone keeps in order to work offline. */
export async function getWardStock({ db, wardId, now }) {
  const [units, compartments] = await Promise.all([findUnits(db, wardId), findWardCompartments(db, wardId)]);
  const byUnit = groupBy(compartments, (compartment) => compartment.unit_id);
  return units.map((unit) => withCompartments(unit, byUnit.get(unit.id) ?? [], now));
}

export const getCompartment = async ({ db }, id) => presentCompartment(await findCompartment(db, id));

export const getStockLot = ({ db }, id) => findStockLot(db, id);
