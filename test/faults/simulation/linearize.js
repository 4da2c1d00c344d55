// Checks that concurrent results are linearizable: that the model gives the same results in some serial order.
import { isDeepStrictEqual } from 'node:util';
import { isManager } from './actions/choices.js';
import { sumBy } from './amounts.js';
import { appendEvent, selectCodes } from './model.js';
import { getWitnessRefusals } from './witnesses.js';

const hasFields = (row, fields) => Object.entries(fields).every(([name, value]) => row[name] === value);

function getVerdict(history, result) {
  const verdict = {
    lines: [],
    rowFields: {},
    skippedLotIds: [],
    toleratedRefusals: [],
    ...result.predict(history),
  };
  const commonRefusals = selectCodes({
    role_not_allowed: result.isForManagers && !isManager(result.actor),
    client_id_closed: result.settlement?.saved === false,
  });
  // A concurrent action can change which lots an approved request would take.
  const staleApproval = selectCodes({ approval_mismatch: result.witness.mode === 'remote' });
  return {
    ...verdict,
    refusals: [...verdict.refusals, ...commonRefusals, ...getWitnessRefusals(result)],
    toleratedRefusals: [...verdict.toleratedRefusals, ...staleApproval],
  };
}

function matchesLine(rows, { where, delta, amount }) {
  const matching = rows.filter((row) => hasFields(row, where));
  const hasAmount = amount === undefined || sumBy(matching, (row) => row.amount) === amount;
  return hasAmount && sumBy(matching, (row) => row.delta) === delta;
}

function matchesVerdict({ rows, skippedLotIds }, verdict) {
  const { refusals, lines, rowFields } = verdict;
  if (!isDeepStrictEqual(new Set(skippedLotIds), new Set(verdict.skippedLotIds))) return false;
  const isPredicted = (row) => hasFields(row, rowFields) && lines.some(({ where }) => hasFields(row, where));
  return refusals.length === 0 && rows.every(isPredicted) && lines.every((line) => matchesLine(rows, line));
}

/** True if the ledger has a row of `other` before a row of `result` in the same compartment. */
const isPrecededBy = (result, other) =>
  result.rows.some((row) =>
    other.rows.some(({ compartment, seq }) => compartment === row.compartment && seq < row.seq),
  );

function isJustifiedRefusal(history, result) {
  if (!result.refusalCode) return false;
  const { refusals, toleratedRefusals } = getVerdict(history, result);
  return [...refusals, ...toleratedRefusals].includes(result.refusalCode);
}

function searchOrders(history, results) {
  // A refusal changes no state, so it can be placed at the first point where the model agrees with it.
  const remaining = results.filter((result) => !isJustifiedRefusal(history, result));
  if (!remaining.length) return history;

  for (const result of remaining.filter(({ refusalCode }) => !refusalCode)) {
    const others = remaining.filter((other) => other !== result);
    if (others.some((other) => isPrecededBy(result, other))) continue;
    if (!matchesVerdict(result, getVerdict(history, result))) continue;
    const finalHistory = searchOrders(appendEvent(history, result), others);
    if (finalHistory) return finalHistory;
  }
  return null;
}

function describeResult(history, result) {
  const { kind, actor, path, body, witness, refusalCode, rows } = result;
  const verdict = getVerdict(history, result);
  const agrees = refusalCode ? isJustifiedRefusal(history, result) : matchesVerdict(result, verdict);
  const written = rows.map(({ seq, type, stock_lot_id, delta, amount }) => ({
    seq,
    type,
    stock_lot_id,
    delta,
    amount,
  }));
  return [
    `${agrees ? 'agrees' : 'DIFFERS'}: ${kind} by ${actor.role}, witness ${witness.mode}: ${path} ${JSON.stringify(body)}`,
    `  server: ${refusalCode ?? `accepted ${JSON.stringify(written)}`}`,
    `  model:  ${verdict.refusals.join(' or ') || `accepted ${JSON.stringify(verdict.lines)}`}`,
  ].join('\n');
}

/** Returns `history` extended by the accepted `results`. Throws if no order of `results` satisfies the model. */
export function linearizeResults(history, results) {
  const finalHistory = searchOrders(history, results);
  if (finalHistory) return finalHistory;
  const descriptions = results.map((result) => describeResult(history, result)).join('\n');
  throw new Error(
    `No serial order explains these results. Verdicts at the start of the round:\n${descriptions}`,
  );
}
