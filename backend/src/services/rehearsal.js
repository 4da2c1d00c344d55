import { randomUUID } from 'node:crypto';

/** Thrown at the end of a rehearsed operation, to roll it back. */
export class Rehearsed extends Error {
  constructor({ statement, signed, hints }) {
    super('The operation was only rehearsed.');
    this.outcome = { statement, signed, hints };
  }
}

/**
 * Runs a call as if it were witnessed, and rolls it back. What a witness is shown therefore comes from
 * the code that will save it, and a call that would be refused is refused before anyone is fetched.
 */
export async function rehearse(ctx, call) {
  const body = { ...call.request.body, client_id: randomUUID(), witness: undefined, queued: undefined };
  try {
    await call.handle(
      { ...ctx, path: call.path, wardId: call.wardId, rehearsal: true },
      { ...call.request, body },
    );
  } catch (error) {
    if (error instanceof Rehearsed) return error.outcome;
    throw error;
  }
  throw new Error('A route marked as witnessed did not run an operation.');
}
