// The books plus what is outstanding on a compartment's open discrepancies is what its shelf is believed
// to hold. Each rule here keeps one missing pack from being put into that sum twice.

/** Kinds that come from looking at the whole compartment, and so cannot say which pack or entry is meant. */
export const COUNTED_KINDS = ['count', 'access_count', 'report', 'late_entry', 'reopened'];

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

export const totalOutstanding = (discrepancies) => sum(discrepancies.map(({ outstanding }) => outstanding));

/** What is left of a difference once `others` in the same direction have had their share. */
export function remainderOf(difference, others) {
  const sign = Math.sign(difference);
  const covered = sum(others.filter((other) => Math.sign(other) === sign));
  return Math.abs(covered) >= Math.abs(difference) ? 0 : difference - covered;
}

/**
 * What a count adds to the record: its difference from the books, less what the discrepancies then open
 * already `explained`. Two counts that find one shortage therefore raise it once. `learnedSince` holds
 * what others put on record between the counting and the sending, which this count may have seen first.
 */
export const unexplainedDifference = ({ counted, expected, explained, learnedSince = [] }) =>
  remainderOf(counted - expected - explained, learnedSince);

/**
 * What a compartment's `discrepancies` said at the moment `at`, for `unexplainedDifference`.
 * They must include all that are open or were resolved after it.
 */
export function knownAt(discrepancies, at) {
  const after = (time) => Boolean(time) && new Date(time) > at;
  const openThen = discrepancies.filter(
    (known) => !after(known.observed_at) && (known.status === 'open' || after(known.resolved_at)),
  );
  // A refused entry is stock that moved after the count, not something the count could have seen.
  const raisedSince = discrepancies.filter(
    (known) => after(known.observed_at) && known.kind !== 'refused_entry',
  );
  const foundSince = openThen.filter((known) => known.status === 'resolved' && !known.adjusted);
  return {
    explained: totalOutstanding(openThen),
    learnedSince: [
      ...raisedSince.map((known) => known.outstanding),
      ...foundSince.map((known) => -known.outstanding),
    ],
  };
}

/**
 * What is outstanding of a shortage that names its stock (a missing lot, a disputed entry), when `earlier`
 * discrepancies may already have counted that stock as missing.
 */
export function unclaimedShortage(difference, earlier) {
  const counted = earlier.filter((known) => COUNTED_KINDS.includes(known.kind));
  const named = earlier.filter((known) => ['skipped_lot', 'disputed'].includes(known.kind));
  const spokenFor = sum(named.map((known) => known.difference - known.outstanding));
  return remainderOf(difference, [totalOutstanding(counted) - spokenFor]);
}

/** Damaged packs are still on the shelf, to be wasted. Missing ones are a shortage. */
export const skippedLotDifference = (lot, skipReason) => (skipReason === 'damaged' ? 0 : -lot.quantity);
