/**
 * What a count adds to the record: its difference from the books, less what the compartment's open
 * discrepancies already explain. Two counts that find one shortage therefore raise it once.
 */
export const unexplainedDifference = ({ counted, expected, explained }) => counted - expected - explained;

/** Damaged packs are still on the shelf, to be wasted. Missing ones are a shortage. */
export const skippedLotDifference = (lot, skipReason) => (skipReason === 'damaged' ? 0 : -lot.quantity);
