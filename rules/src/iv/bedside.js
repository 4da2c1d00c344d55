import { conflict } from '../refusal.js';
import { matchWristband } from '../scan/matching.js';
import { bagExpiry, ingredientsOf, timeAfter } from './bags.js';
import { readLabelCode } from './labelCode.js';

/** Why a bag must not be hung, the gravest first. */
const BLOCKS = {
  wrong_label: 'That label belongs to another bag.',
  wrong_patient: 'It was made for another patient.',
  lot_held: 'It contains a lot that has been recalled.',
  bag_used: 'It has already been hung.',
  bag_discarded: 'It is on record as discarded.',
  bag_expired: 'It has expired.',
  patient_discharged: 'Its patient has been discharged.',
};

/** Every reason not to hang a bag. Before the wristband is read, those that the label alone shows. */
export function startBlocks(bag, { label_code: label, wristband_code: band }, now) {
  const found = {
    wrong_label: readLabelCode(label) !== bag.label_code,
    wrong_patient: band !== undefined && !matchWristband(band, [bag.patient]),
    lot_held: ingredientsOf(bag).some(({ held }) => held),
    bag_used: Boolean(bag.started_at),
    bag_discarded: bag.status === 'discarded',
    bag_expired: bagExpiry(bag) <= now,
    patient_discharged: Boolean(bag.patient.discharged_at),
  };
  return Object.keys(BLOCKS).filter((block) => found[block]);
}

/** A start is judged at `now`, whatever time it states: an earlier time never revives an expired bag. */
export function planStart(bag, request, { at, now }) {
  const blocks = startBlocks(bag, { wristband_code: '', ...request }, now);
  if (blocks.length) throw conflict(blocks[0], `Do not give this bag. ${BLOCKS[blocks[0]]}`, { blocks });
  return { status: 'running', started_at: timeAfter(at, bag.prepared_at, 'prepared') };
}
