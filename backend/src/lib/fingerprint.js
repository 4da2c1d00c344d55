import { hash } from 'node:crypto';
import stringify from 'safe-stable-stringify';

/**
 * Who asked for what. The witness (and so any PIN) is left out, and so is what the offline queue adds
 * to a request that may already have been sent once.
 */
export function fingerprintOf(actor, path, body) {
  const { client_id: _id, witness: _witness, queued: _queued, occurred_at: occurredAt, ...asked } = body;
  return hash('sha256', stringify([actor.id, path, asked, asked.late ? occurredAt : null]), 'buffer');
}
