import { witnessRequired } from '@twinlatch/rules';

const withoutBlanks = (line) =>
  Object.fromEntries(
    Object.entries(line).filter(([, value]) => value !== null && value !== undefined && value !== false),
  );

/**
 * The one guard. Adds a line to the statement that the operation's witness signs. `signed` is
 * 'first' where nothing may be saved without a witness, 'later' where a countersignature will do,
 * and absent for a line that is only there to be read.
 */
export function attest(op, line, signed) {
  if (!op.witnessId && !op.rehearsal && signed === 'first') throw witnessRequired();
  if (signed && op.signed !== 'first') op.signed = signed;
  if (signed || op.witnessId || op.rehearsal)
    op.statement.push(withoutBlanks({ ...line, occurred_at: op.statedTime }));
}
