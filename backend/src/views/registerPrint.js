// The words of the register's PDF. A cell is its text, or a list: the text, then notes in smaller type.
import {
  formatAccounted,
  formatDay,
  formatDose,
  formatMoment,
  formatQuantity,
  hasDose,
  itemTitle,
  quantityParts,
} from '@twinlatch/rules';
import { actionText, extractText, notesOf, problemText, signingOf } from './registerWording.js';

export function printedLine(line, register) {
  const { item, time_zone: timeZone } = register;
  const stock = (quantity) => quantityParts(quantity, item).amount;
  const dose = (amount) => (amount && amount !== '0' ? formatAccounted(amount, item).replace('-', '−') : '');
  const { name, note } = signingOf(line, timeZone);
  return {
    damaged: Boolean(line.problem),
    number: String(line.seq ?? ''),
    moment: formatMoment(line.occurred_at, timeZone),
    action: [actionText(line), notesOf(line, register).join(' · ')],
    patient: line.patient_id ? [line.patient_name, `MRN ${line.patient_mrn}`] : '',
    lot: line.lot ?? '',
    added: line.delta > 0 ? stock(line.delta) : '',
    taken: line.delta < 0 ? stock(-line.delta) : '',
    given: dose(line.given),
    wasted: dose(line.wasted),
    balance: stock(line.balance),
    signer: line.user_name,
    witness: [name, note],
  };
}

function periodText({ from, to }) {
  if (from && to) return `Written ${formatDay(from)} to ${formatDay(to)}`;
  if (from) return `Written since ${formatDay(from)}`;
  return to ? `Written up to ${formatDay(to)}` : 'All dates';
}

const contentText = (item) =>
  hasDose(item) && `${formatDose(item.dose_per_unit, item.dose_unit)} in ${formatQuantity(1, item)}`;

/** Everything on a copy's pages but its lines. `problem` is any that is known of its ledger. */
export function printedHeading(copy, problem) {
  const { register, query, opening, closing, exporter, now } = copy;
  const { item, time_zone: timeZone } = register;
  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  return {
    title: itemTitle(item),
    place: joined(
      register.ward_name,
      `${register.unit_name}, ${register.label}`,
      item.form,
      contentText(item),
    ),
    scope: joined(
      periodText(query),
      `In, out and balance in ${quantityParts(2, item).unit}`,
      `Times in ${timeZone}`,
      extractText(copy),
    ),
    warning: problem ? `This record is damaged. ${problemText(problem)}` : '',
    verdict: problem ? '' : 'Every entry in this copy was checked against its hash and the entry before it.',
    opening: quantityParts(opening.balance, item).amount,
    closing: quantityParts(closing.balance, item).amount,
    lastHash: closing.seq
      ? `Last hash (entry ${closing.seq}): ${closing.hash}`
      : 'No entries had been written.',
    exported: `Exported from Twinlatch on ${formatMoment(now, timeZone)} by ${exporter.name}`,
  };
}
