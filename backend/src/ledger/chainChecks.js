// A problem is `{ kind, seq }`: what is wrong, and the number of the first entry that it affects.
import { totalQuantity } from '@twinlatch/rules';
import { hashRow } from './hashChain.js';

export const CHAIN_START = { seq: 0, hash: '', balance: 0 };

/** What is wrong with a row, given the row before it, or null. */
export function rowProblem(previous, row) {
  if (row.seq !== previous.seq + 1) return { kind: 'missing', seq: previous.seq + 1 };
  if (row.hash !== hashRow(previous.hash, row)) return { kind: 'altered', seq: row.seq, id: row.id };
  if (row.balance !== previous.balance + row.delta) return { kind: 'balance', seq: row.seq, id: row.id };
  return null;
}

/** What is wrong between a compartment's last row and its `end`: its head, balance and lots. */
export function endProblem(last, end) {
  if (last.seq < end.seq) return { kind: 'missing', seq: last.seq + 1 };
  if (last.seq > end.seq) return { kind: 'added', seq: end.seq + 1 };
  if (last.hash !== end.head) return { kind: 'rewritten', seq: last.seq, id: last.id };
  const agrees = last.balance === end.balance && last.balance === totalQuantity(end.lots);
  return agrees ? null : { kind: 'stock', seq: last.seq, id: last.id };
}
