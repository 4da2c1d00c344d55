import { isAdjustable, needsLot, readDay, shortageNeedsLot } from '@twinlatch/rules';
import { useState } from 'react';
import { useToday } from '../../hooks/clock';

export const OTHER_LOT = 'other';

// The server knows which lots these are about.
const NAME_THEIR_LOT = ['skipped_lot', 'refused_entry', 'late_entry', 'disputed'];

/** The choices of the form that resolves a discrepancy, and as `body` what they come to once they are complete. */
export function useResolution(discrepancy) {
  const today = useToday();
  const [form, setForm] = useState({ adjust: null, lotId: null, lot: '', expiry: '', lotWanted: false });
  const { kind, item, outstanding } = discrepancy;
  const lots = discrepancy.compartment?.lots ?? [];
  const surplus = outstanding > 0;

  const adjustable = isAdjustable(discrepancy);
  const adjust = adjustable && form.adjust;
  const inDoubt = surplus ? needsLot(item) || lots.length > 1 : shortageNeedsLot(lots, outstanding);
  const asksLot = Boolean(adjust) && (form.lotWanted || (inDoubt && !NAME_THEIR_LOT.includes(kind)));
  const typesLot = asksLot && surplus && (form.lotId === OTHER_LOT || !lots.length);

  function lotFields() {
    if (!asksLot) return {};
    if (!typesLot) return lots.some(({ id }) => id === form.lotId) && { stock_lot_id: form.lotId };
    const [lot, expiry] = [form.lot.trim() || undefined, readDay(form.expiry, { today }).value];
    const complete = needsLot(item) ? lot && expiry : expiry || !form.expiry.trim();
    return complete && { lot, expiry };
  }
  const chosen = adjust !== null && lotFields();

  return {
    form,
    change: (changes) => setForm((before) => ({ ...before, ...changes })),
    lots,
    adjustable,
    asksLot,
    typesLot,
    body: chosen ? { adjust, outstanding, ...chosen } : null,
  };
}
