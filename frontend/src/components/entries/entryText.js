// A line is what `foldEntries` gives.
import { formatDose, formatQuantity, itemTitle, secondSigner } from '@twinlatch/rules';
import { shortName } from '../../utils/wording';

const SIGNS = {
  dispense: { icon: 'medkit', tone: 'action' },
  ingredient: { icon: 'water', tone: 'action' },
  return: { icon: 'arrow-undo', tone: 'success' },
  waste: { icon: 'trash', tone: 'neutral' },
  notGiven: { icon: 'trash', tone: 'neutral' },
  stockWaste: { icon: 'trash', tone: 'neutral' },
  restock: { icon: 'download', tone: 'success' },
  receive: { icon: 'download', tone: 'success' },
  count_adjust: { icon: 'clipboard', tone: 'warning' },
  movedOut: { icon: 'swap-horizontal', tone: 'neutral' },
  movedIn: { icon: 'swap-horizontal', tone: 'success' },
  reversal: { icon: 'create', tone: 'warning' },
};

function kindOf({ type, delta, iv_id: bagId, not_given: notGiven }) {
  if (type === 'transfer') return delta < 0 ? 'movedOut' : 'movedIn';
  if (type === 'dispense' && bagId) return 'ingredient';
  if (type === 'waste' && delta < 0) return 'stockWaste';
  return notGiven ? 'notGiven' : type;
}

export const signOf = (line) => SIGNS[kindOf(line)];

/** "Dispensed", "Received, order 118" */
export const actionOf = (t, line) => t(`activity.actions.${kindOf(line)}`, { order: line.order_number });

export const formatEntryDose = (amount, { item }) => formatDose(amount, item.dose_unit);

/** What moved: stock units, or the dose where no stock did. */
export const amountOf = (line) =>
  line.delta === 0 && line.dose ? formatEntryDose(line.dose, line) : formatQuantity(line.quantity, line.item);

/** "Paracetamol 500 mg × 2 tablets" */
export const formatEntryTitle = (line) => `${itemTitle(line.item)} ×\u00a0${amountOf(line)}`;

/** "A. Okafor, witness J. Berg" */
export function signersOf(t, line) {
  const { state, name } = secondSigner(line);
  return t(`activity.signers.${state}`, {
    user: shortName(line.user_name),
    witness: name && shortName(name),
  });
}

/** Whether the count before a dispense was not what the books had. A late entry's is of another time. */
export const countDiffered = ({ type, counted, late, balance, delta }) =>
  type === 'dispense' && counted !== null && !late && counted !== balance - delta;
