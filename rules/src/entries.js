import { sumOfDoses } from './doses.js';

function foldRows(rows) {
  const ordered = [...rows].sort((a, b) => a.seq - b.seq);
  const [first] = ordered;
  const kindOf = (row) => row.reverses?.type ?? row.type;
  const main = ordered.filter((row) => kindOf(row) === kindOf(first));
  const dosesOf = (some) => (some.some((row) => row.dose) ? sumOfDoses(some) : null);
  return {
    ...first,
    quantity: main.reduce((total, row) => total + row.quantity, 0),
    delta: ordered.reduce((total, row) => total + row.delta, 0),
    balance: ordered[ordered.length - 1].balance,
    dose: dosesOf(main),
    rest_wasted: dosesOf(ordered.filter((row) => !main.includes(row))),
    lots: [...new Set(main.map((row) => row.lot).filter(Boolean))],
    rows: ordered,
  };
}

/**
 * Ledger rows as people think of them: one line for what one operation did in one compartment, however many
 * lots it touched. The rest of a dose that was wasted under the same signature becomes `rest_wasted`.
 */
export function foldEntries(entries) {
  const lines = new Map();
  for (const entry of entries) {
    const key = entry.client_id + entry.compartment_id;
    lines.set(key, [...(lines.get(key) ?? []), entry]);
  }
  return [...lines.values()].map(foldRows);
}

/**
 * An entry's second person, as `{ state, name }`. The state is witnessed, countersigned, awaiting,
 * disputed or disowned; or none, where nobody had to sign or the entry was corrected before anyone did.
 */
export function secondSigner({ signature, witness_name: witnessName }) {
  const name = signature?.witness_name ?? witnessName ?? null;
  if (signature?.disowned) return { state: 'disowned', name };
  if (['awaiting', 'disputed'].includes(signature?.status)) return { state: signature.status, name };
  if (!name) return { state: 'none', name };
  return { state: signature?.method === 'countersignature' ? 'countersigned' : 'witnessed', name };
}
