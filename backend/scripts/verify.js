// Recomputes every hash and balance in the ledger. Usage: npm run verify [-- HASH…], with hashes from filed exports.
import { itemTitle } from '@twinlatch/rules';
import { readDatabase } from '../src/config/settings.js';
import { runCommand, SetupError } from '../src/lib/command.js';
import { openDatabase } from '../src/lib/database.js';
import { createLog } from '../src/lib/log.js';
import { verifyLedger } from '../src/services/verification.js';
import { problemText } from '../src/views/registerWording.js';

function report({ ward_name: ward, unit_name: unit, label, item, id }, problem) {
  console.log(`DAMAGED  ${ward}, ${unit}, ${label} (${itemTitle(item)}): ${problemText(problem)}`);
  console.log(`         compartment ${id}${problem.id ? `, row ${problem.id}` : ''}`);
}

await runCommand(async () => {
  const filed = process.argv.slice(2).map((hash) => hash.toLowerCase());
  const malformed = filed.find((hash) => !/^[\da-f]{64}$/.test(hash));
  if (malformed)
    throw new SetupError(`"${malformed}" is not a hash. Give the 64 characters that an export prints.`);

  const db = openDatabase(readDatabase(process.env), createLog('warn'));
  const { compartments, entries, damaged, unmatched } = await verifyLedger(
    { db, now: new Date() },
    { filed, onProblem: report },
  ).finally(() => db.close());

  for (const hash of filed) {
    const found = !unmatched.includes(hash);
    console.log(found ? `Found    ${hash}` : `MISSING  ${hash}: mistyped, or the record has changed since.`);
  }
  const sound = !damaged && !unmatched.length;
  const verdict = sound ? 'The record is intact.' : 'The record is NOT intact.';
  console.log(
    `${verdict} Compartments checked: ${compartments}, damaged: ${damaged}. Sound entries: ${entries}.`,
  );
  process.exitCode = sound ? 0 : 1;
});
