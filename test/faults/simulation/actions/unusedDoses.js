import { formatAmount, sumBy } from '../amounts.js';
import { findBagUses, getAmountOutsideBags, getBagStatus } from '../bagModel.js';
import { getDoseAccount } from '../doseModel.js';
import { selectCodes } from '../model.js';
import { createQueuedFields, getIncomingSigning, getOutgoingSigning, pickRecent } from './choices.js';

const findDispenseRows = (history, compartment) =>
  history.rows.filter((row) => row.type === 'dispense' && row.compartment === compartment);

const isInPreparedBag = (history, dispenseId) =>
  findBagUses(history, dispenseId).some(({ bag }) => getBagStatus(history, bag) === 'prepared');

export function generateReturn({ random, history, compartment }) {
  const candidates = findDispenseRows(history, compartment);
  if (!candidates.length) return null;
  const { dispense_id: dispenseId, patient_id: patientId } = pickRecent(random, candidates);
  const { item } = compartment;
  const quantity = random.between(1, 2);
  return {
    path: '/transactions',
    body: {
      type: 'return',
      dispense_id: dispenseId,
      quantity,
      ...(random.chance(0.1) && createQueuedFields(random)),
    },
    signing: getIncomingSigning(item),
    predict(current) {
      const account = getDoseAccount(current, dispenseId);
      const wholeUnitsOut = sumBy(account.outByLot, (amount) => Math.floor(amount / item.content));
      return {
        refusals: selectCodes({
          dispense_reversed: account.isReversed,
          more_than_out: quantity > wholeUnitsOut,
          in_a_bag: getAmountOutsideBags(current, dispenseId, quantity * item.content) < 0,
        }),
        lines: [{ where: { type: 'return' }, delta: quantity }],
        rowFields: { dispense_id: dispenseId, patient_id: patientId },
      };
    },
  };
}

export function generateDoseWaste({ random, history, compartment }) {
  const { item } = compartment;
  const isNotGiven = random.chance(0.3);
  const isLimitedToSpare = item.restricted && !isNotGiven;
  const candidates = findDispenseRows(history, compartment);
  if (!candidates.length) return null;

  const { dispense_id: dispenseId, patient_id: patientId } = pickRecent(random, candidates);
  const { spare } = getDoseAccount(history, dispenseId);
  const dose = spare && random.chance(0.6) ? spare : (item.content / 10) * random.between(1, 12);
  const amount = item.dose_per_unit ? dose : item.content;
  const amountFields = item.dose_per_unit ? { dose: formatAmount(dose) } : { quantity: 1 };
  return {
    path: '/transactions',
    body: { type: 'waste', dispense_id: dispenseId, not_given: isNotGiven, ...amountFields },
    signing: getOutgoingSigning(item),
    predict(current) {
      const account = getDoseAccount(current, dispenseId);
      return {
        refusals: selectCodes({
          dispense_reversed: account.isReversed,
          more_than_open: isLimitedToSpare && amount > account.spare,
          more_than_out: amount > account.out,
          in_a_bag:
            isInPreparedBag(current, dispenseId) && getAmountOutsideBags(current, dispenseId, amount) < 0,
        }),
        lines: [{ where: { type: 'waste' }, delta: 0, amount }],
        rowFields: { dispense_id: dispenseId, patient_id: patientId },
      };
    },
  };
}
