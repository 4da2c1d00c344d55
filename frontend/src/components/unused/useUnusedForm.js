import {
  accountFor,
  attempt,
  planDoseWaste,
  planReturn,
  quantityParts,
  readDecimal,
  readQuantity,
  suggestUnused,
} from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLateEntry } from '../../hooks/typedTimes';

const PLANS = { return: planReturn, waste: planDoseWaste };
const REASONS = {
  return: ['notNeeded', 'refused', 'stopped', 'tooMany'],
  waste: ['refused', 'stopped', 'dropped', 'contaminated'],
};
const REASONS_FOR_SPARE = { return: 'tooMany', waste: 'rest' };

/** What is typed for a return or waste, the request that it amounts to, and the dose's account once it is saved. */
export function useUnusedForm({ dispense_id: dispenseId, entries, account, ...dispense }) {
  const { t } = useTranslation();
  const lateEntry = useLateEntry();
  const item = { ...dispense.item, restricted: dispense.restricted || dispense.item.restricted };
  const suggested = suggestUnused(account, item);
  const [type, setType] = useState(suggested.type);
  // Only what the user has changed, for each type. The rest follows the dose's account.
  const [changed, setChanged] = useState({});

  const { dose, quantity } = suggested[type];
  const hasSpare = account.spare !== '0';
  const reasonKeys = new Set([hasSpare && REASONS_FOR_SPARE[type], ...REASONS[type]].filter(Boolean));
  const reasons = [...reasonKeys].map((key) => t(`unused.reasons.${key}`));
  const amount = changed[type]?.amount ?? dose ?? quantityParts(quantity, item).amount;
  const asked = dose ? { dose: readDecimal(amount).value } : { quantity: readQuantity(amount, item).value };

  const { value: lines, refusal } =
    Number(asked.dose ?? asked.quantity) > 0
      ? attempt(() => PLANS[type](entries, { ...asked, ...lateEntry.fields, not_given: true }, item))
      : {};
  const after = lines ? accountFor([...entries, ...lines], item) : account;
  const takesBackGiven = after.given !== account.given;
  const mustConfirm = item.restricted && takesBackGiven;
  const typed = {
    notGiven: false,
    reason: hasSpare && !takesBackGiven ? reasons[0] : '',
    ...changed[type],
    amount,
  };

  const body = {
    type,
    dispense_id: dispenseId,
    ...asked,
    not_given: type === 'waste' && mustConfirm ? true : undefined,
    reason: typed.reason.trim(),
    ...lateEntry.fields,
  };
  return {
    item,
    type,
    setType,
    typed,
    change: (changes) => setChanged((before) => ({ ...before, [type]: { ...before[type], ...changes } })),
    touched: Object.keys(changed).length > 0 || lateEntry.late,
    takesDose: Boolean(dose),
    reasons,
    lateEntry,
    errors: refusal?.fields ?? {},
    after,
    mustConfirm,
    body,
    complete: Boolean(lines && body.reason) && lateEntry.ready && (typed.notGiven || !mustConfirm),
  };
}
