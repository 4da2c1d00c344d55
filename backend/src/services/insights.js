import { insightsStart, RATE_DAYS, shiftDay, stockInsights, wardDay, wardInstant } from '@twinlatch/rules';
import { findWardCompartments } from '../models/compartments.js';
import { findCompartmentUse, findWeeklyFlows } from '../models/usage.js';
import { findWards } from '../models/wards.js';

const withCost = (record, { unit_cost }) => ({ ...record, item: { ...record.item, unit_cost } });

export async function getInsights({ db, wardId, now }) {
  const [{ time_zone: timeZone }] = await findWards(db, [wardId]);
  const today = wardDay(now, timeZone);
  const from = (start) => ({ wardId, timeZone, start, since: wardInstant(start, '00:00', timeZone) });

  const [stock, uses, flows] = await db.snapshot((read) =>
    Promise.all([
      findWardCompartments(read, wardId),
      findCompartmentUse(read, from(shiftDay(today, 1 - RATE_DAYS))),
      findWeeklyFlows(read, from(insightsStart(today))),
    ]),
  );
  const useOf = new Map(uses.map((use) => [use.id, use]));
  const compartments = stock.map((compartment) => {
    const use = useOf.get(compartment.id);
    return withCost({ ...compartment, use }, use);
  });
  return stockInsights({ compartments, flows: flows.map((flow) => withCost(flow, flow)) }, today);
}
