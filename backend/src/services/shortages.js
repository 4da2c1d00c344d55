import { unclaimedShortage } from '@twinlatch/rules';
import { findOpenSince, openDiscrepancies } from '../models/discrepancies.js';

/**
 * Opens discrepancies for stock that someone says is not there: a missing lot, or an entry made at `since`
 * that they dispute. A count may have missed that stock already, and then only the rest is outstanding.
 * The caller holds the compartments' locks.
 */
export async function openShortages(ctx, shortages, since = null) {
  const couldHaveSeenIt = (known) =>
    (known.status === 'open' || known.adjusted) && (!since || known.observed_at > since);
  for (const shortage of shortages) {
    const earlier = await findOpenSince(ctx.db, [shortage.compartment_id], since);
    const outstanding = unclaimedShortage(shortage.difference, earlier.filter(couldHaveSeenIt));
    await openDiscrepancies(ctx, [{ ...shortage, outstanding }]);
  }
}
