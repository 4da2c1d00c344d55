import { formatDose, hasDose, itemTitle, quantityParts, wardClock } from '@twinlatch/rules';
import { codeCell } from '../lib/csv.js';
import { actionText, extractText, notesOf, problemText, signingOf } from './registerWording.js';

const HEADERS = {
  number: 'Entry',
  day: 'Date',
  time: 'Time',
  action: 'Action',
  patient: 'Patient',
  mrn: 'MRN',
  lot: 'Lot',
  expiry: 'Expiry',
  added: 'In',
  taken: 'Out',
  balance: 'Balance',
  unit: 'Stock unit',
  given: 'Given',
  wasted: 'Wasted',
  doseUnit: 'Dose unit',
  signer: 'Signed by',
  witness: 'Witness',
  signing: 'Witness note',
  notes: 'Notes',
  item: 'Item',
  place: 'Compartment',
  zone: 'Time zone',
  hash: 'Hash',
};

export const REGISTER_COLUMNS = Object.values(HEADERS);

const accounted = (amount, item) => (hasDose(item) ? amount : quantityParts(amount, item).amount);
const spelledUnit = (unit) => formatDose(1, unit).replace(/^1 /, '');

function cellsOf(line, register) {
  const { item, time_zone: timeZone } = register;
  const dose = (amount) => (amount && amount !== '0' ? accounted(amount, item) : '');
  const { name, note } = signingOf(line, timeZone);
  return {
    ...wardClock(line.occurred_at, timeZone),
    action: actionText(line),
    patient: line.patient_name,
    mrn: codeCell(line.patient_mrn),
    lot: codeCell(line.lot),
    expiry: line.expiry,
    added: line.delta > 0 ? quantityParts(line.delta, item).amount : '',
    taken: line.delta < 0 ? quantityParts(-line.delta, item).amount : '',
    given: dose(line.given),
    wasted: dose(line.wasted),
    signer: line.user_name,
    witness: name,
    signing: note,
    notes: notesOf(line, register).join('; '),
  };
}

/** A copy's rows, between one for the balance brought forward and one for the last hash. */
export async function* csvBatches(copy, batches) {
  const { register, opening, closing, integrity } = copy;
  const { item } = register;
  const constant = {
    unit: quantityParts(1, item).unit,
    doseUnit: hasDose(item) ? spelledUnit(item.dose_unit) : quantityParts(1, item).unit,
    item: itemTitle(item),
    place: [register.ward_name, register.unit_name, register.label].join(', '),
    zone: register.time_zone,
  };
  function row({ seq, balance, hash }, own) {
    const cells = {
      ...constant,
      ...own,
      number: seq || '',
      balance: quantityParts(balance, item).amount,
      hash,
    };
    return Object.keys(HEADERS).map((key) => cells[key] ?? '');
  }

  yield [row(opening, { action: 'Balance brought forward', notes: extractText(copy) })];
  for await (const lines of batches) yield lines.map((line) => row(line, cellsOf(line, register)));
  const warning = integrity.problem && `DAMAGED: ${problemText(integrity.problem)}`;
  yield [row(closing, { action: 'Closing balance and last hash', notes: warning })];
}
