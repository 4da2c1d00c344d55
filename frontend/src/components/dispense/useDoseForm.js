import {
  attempt,
  contentOf,
  hasDose,
  measureOf,
  pickLots,
  planDispense,
  readDecimal,
  readQuantity,
} from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useTimeText } from '../../hooks/timeText';
import { useLateEntry } from '../../hooks/typedTimes';

/**
 * The check step's input, its request body, and the dispense plan or refusal for that body.
 * `reentry` is set when a corrected dispense is entered again, and holds the initial `values`.
 */
export function useDoseForm({ compartment, patient, scannedLot, reentry }) {
  const { t } = useTranslation();
  const { dayOf } = useTimeText();
  const today = useToday();
  const lateEntry = useLateEntry({ initiallyLate: Boolean(patient.discharged_at) });
  const { item } = compartment;
  const { poured } = measureOf(item);

  // A `dose` of null follows the quantity: the whole content is given.
  const [typed, setTyped] = useState({
    quantity: poured ? '' : '1',
    dose: null,
    wasteRest: false,
    reason: t(item.restricted ? 'dispense.reasons.asNeeded' : 'dispense.reasons.scheduled'),
    count: '',
    lot: scannedLot,
    ...reentry?.values,
  });
  const change = (changes) => setTyped((before) => ({ ...before, ...changes }));

  const takesDose = item.restricted && hasDose(item) && !poured;
  // In a late entry or a re-entry the stock has already left, so a count would differ by that quantity.
  const takesCount = item.restricted && !lateEntry.late && !reentry;
  const quantity = readQuantity(typed.quantity, item).value;
  const content = quantity && hasDose(item) ? contentOf(quantity, item) : null;
  const doseText = typed.dose ?? content?.toFixed() ?? '';
  const dose = takesDose ? readDecimal(doseText).value : undefined;
  const counted = takesCount ? readQuantity(typed.count, item).value : undefined;
  const amountsAreSound = quantity > 0 && (!takesDose || Number(dose) > 0);
  const rest = amountsAreSound && dose && content.gt(dose) ? content.minus(dose).toFixed() : null;

  const body = {
    type: 'dispense',
    compartment_id: compartment.id,
    patient_id: patient.id,
    quantity,
    dose,
    waste_rest: rest && typed.wasteRest ? true : undefined,
    counted,
    // Goods that are stocked without lot numbers may still carry one on the pack.
    lot: compartment.lots.some((lot) => lot.lot) ? typed.lot : undefined,
    skip_reason: typed.skipReason,
    reason: typed.reason.trim(),
    ...lateEntry.fields,
  };
  const day = body.occurred_at ? dayOf(body.occurred_at) : today;
  const asked = amountsAreSound ? body : { ...body, quantity: 1, dose: undefined };
  const { value: plan, refusal } = attempt(() => planDispense(compartment, asked, day));
  const picked =
    !lateEntry.late &&
    body.lot &&
    attempt(() => pickLots(compartment, 1, { today, scanned: body.lot })).value;

  return {
    typed,
    change,
    hasTypedInput: typed.dose !== null || typed.count !== '' || lateEntry.typed.time !== '',
    lateEntry,
    takesDose,
    takesCount,
    content,
    doseText,
    rest,
    body,
    plan,
    refusal,
    earlierLots: picked ? picked.passedOver : [],
    complete:
      amountsAreSound && Boolean(body.reason) && lateEntry.ready && (!takesCount || counted !== undefined),
  };
}
