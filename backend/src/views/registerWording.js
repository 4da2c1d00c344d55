// What the register's PDF, its CSV and the verify command all say in the same words.
import { formatAccounted, formatMoment, quantityParts, secondSigner } from '@twinlatch/rules';

const PROBLEMS = {
  missing: (seq) => `Entry ${seq} is missing.`,
  altered: (seq) => `Entry ${seq} does not match its hash.`,
  balance: (seq) => `The balance of entry ${seq} does not follow from the entry before it.`,
  added: (seq) => `Entry ${seq} lies beyond the recorded end of the ledger.`,
  rewritten: (seq) => `Entry ${seq}, or one before it, has been rewritten.`,
  stock: (seq) => `The stock on the books is not what the entries up to ${seq} add up to.`,
};

export const problemText = ({ kind, seq }) => PROBLEMS[kind](seq);

const ACTIONS = {
  count: (line) => (line.handover ? 'Handover count' : 'Count'),
  count_adjust: () => 'Count adjustment',
  dispense: (line) => (line.iv_id ? 'Put in an IV bag' : 'Dispensed'),
  receive: (line) => `Received, order ${line.order_number}`,
  restock: () => 'Restocked',
  return: () => 'Returned',
  reversal: (line) => `Correction of entry ${line.reverses?.seq}`,
  transfer: (line) => (line.delta < 0 ? 'Transferred out' : 'Transferred in'),
  waste: (line) =>
    (line.delta < 0 && 'Wasted from stock') || (line.not_given ? 'Wasted, not given' : 'Wasted'),
};

export const actionText = (line) => ACTIONS[line.type](line);

function countNote({ counted, balance, delta }, item) {
  const [found, expected] = [counted, balance - delta].map(
    (quantity) => quantityParts(quantity, item).amount,
  );
  return found === expected ? 'Count agreed' : `Counted ${found}, but the books had ${expected}`;
}

export const notesOf = (line, { item, time_zone: timeZone }) =>
  [
    line.problem && `DAMAGED: ${problemText(line.problem)}`,
    line.reason,
    Number.isInteger(line.counted) && !line.late && countNote(line, item),
    Number(line.account?.open) > 0 &&
      `${formatAccounted(line.account.open, item)} of this dispense is still open`,
    line.late && `Late entry, written ${formatMoment(line.created_at, timeZone)}`,
    line.reversed_by && 'Corrected by a later entry',
  ].filter(Boolean);

const SIGNING = {
  witnessed: () => '',
  none: () => '',
  countersigned: (at) => `Countersigned ${at}`,
  awaiting: () => 'Awaiting countersignature',
  disputed: (at) => `Disputed ${at}`,
  disowned: () => 'Says that they did not sign',
};

/** The second person's `name`, and a `note` wherever they did more or less than witness it. */
export function signingOf(line, timeZone) {
  const { state, name } = secondSigner(line);
  const answeredAt = state !== 'witnessed' && line.signature?.answered_at;
  return { name: name ?? '', note: SIGNING[state](answeredAt && formatMoment(answeredAt, timeZone)) };
}

/** The filters of a copy that is only an extract, or ''. */
export function extractText({ query, patient, person }) {
  const only = [
    query.patient_id && `for ${patient ? `${patient.name}, MRN ${patient.mrn}` : 'one patient'}`,
    query.user_id && `signed by ${person?.name ?? 'one person'}`,
  ].filter(Boolean);
  return only.length ? `Extract: only lines ${only.join(', ')}. Balances are the whole compartment's.` : '';
}
