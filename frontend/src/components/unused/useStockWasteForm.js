import { attempt, lotState, measureOf, planStockWaste, quantityParts, readQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useLateEntry } from '../../hooks/typedTimes';

// A lot in one of these states is of no use to anyone, so all of it is offered, with its state as the reason.
const SPOILT = ['expired', 'held'];
const REASONS = [...SPOILT, 'broken', 'contaminated'];

/** What is typed for waste from the shelf, and the request that it amounts to. */
export function useStockWasteForm(compartment, stockLotId) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused.reasons' });
  const today = useToday();
  const lateEntry = useLateEntry();
  const [changed, setChanged] = useState({});
  const { item, lots } = compartment;

  const spoilt = lots.filter((candidate) => SPOILT.includes(lotState(candidate, today)));
  const obvious = [lots, spoilt].find((some) => some.length === 1)?.[0];
  const lot = lots.find(({ id }) => id === (changed.lotId ?? stockLotId ?? obvious?.id));
  const offered = spoilt.includes(lot)
    ? { quantity: quantityParts(lot.quantity, item).amount, reason: t(lotState(lot, today)) }
    : { quantity: measureOf(item).poured ? '' : '1', reason: '' };
  const typed = { ...offered, ...changed };

  const body = {
    type: 'waste',
    stock_lot_id: lot?.id,
    quantity: readQuantity(typed.quantity, item).value,
    reason: typed.reason.trim(),
    ...lateEntry.fields,
  };
  const { refusal } = lot ? attempt(() => planStockWaste(compartment, body)) : {};
  return {
    lot,
    typed,
    change: (changes) => setChanged((before) => ({ ...before, ...changes })),
    touched: Object.keys(changed).length > 0 || lateEntry.late,
    reasons: REASONS.map((key) => t(key)),
    lateEntry,
    quantityError: refusal?.message,
    body,
    complete: Boolean(lot && body.quantity && body.reason) && !refusal && lateEntry.ready,
  };
}
