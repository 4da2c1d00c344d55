import { attempt, checkInput, conflict, forbidden, isId, occurrence, Refusal } from '@twinlatch/rules';
import { emptyBooks, openBooks } from './books.js';
import { countCalls } from './counts.js';
import { ivCalls } from './iv.js';
import { orderCalls } from './orders.js';
import { peopleCalls, sessionOf, witnessOf } from './people.js';
import { storageCalls } from './storage.js';
import { transactionCalls } from './transactions.js';

export const FIRST_ADMIN = { name: 'Nora Lindqvist', email: 'admin@twinlatch.test', role: 'admin' };

const copy = (value) => JSON.parse(JSON.stringify(value ?? null));

function preview(books, { body: { path, body } }) {
  const [call, request] = admit(books, { method: 'post', path, body: { ...body, client_id: books.newId() } });
  operate(Object.assign(books, { rehearsal: true }), call, request);
  return { statement: books.statement, signed: books.signed ?? null };
}

/**
 * A call is a function that gives the answer, or that function as `run` beside any of: `open` (no token),
 * `whileLocked`, `roles`, `schema`, and `once`, the work of an operation that a replay must not repeat.
 */
const CALLS = {
  ...peopleCalls,
  ...storageCalls,
  ...transactionCalls,
  ...orderCalls,
  ...countCalls,
  ...ivCalls,
  'post /witness-requests/preview': preview,
  'post /operations/:id/settle': (books, { id }) => ({
    saved: Boolean((books.peek('operation', id) ?? books.add('operation', { id })).fingerprint),
  }),
};

function admit(books, { method, path, params: query = {}, body, token }) {
  const id = path.split('/').find(isId);
  const found = CALLS[`${method} ${id ? path.replace(id, ':id') : path}`];
  if (!found)
    throw new Refusal(
      'not_in_stand_in',
      'The stand-in backend does not have this. It needs the real server.',
      { status: 404 },
    );
  const call = found.run ? found : { run: found };
  if (!call.open) {
    books.session ??= sessionOf(books, token);
    books.actor = books.peek('user', books.session.user_id);
    if (books.session.locked && !call.whileLocked && !(call.ifQueuedAndRefused && body.queued)) {
      throw new Refusal('session_locked', 'The app is locked. Enter your PIN to go on.', { status: 423 });
    }
  }
  if (call.roles && !call.roles.includes(books.actor.role))
    throw forbidden('role_not_allowed', 'Your role does not allow this.');
  if (call.schema) checkInput(call.schema, body);
  return [call, { id, path, query, body }];
}

function operate(books, call, request) {
  const { client_id: id, witness, queued = false, occurred_at: _at, ...asked } = request.body;
  const fingerprint = JSON.stringify([books.actor.id, request.path, Object.entries(asked).sort()]);
  const earlier = books.peek('operation', id);
  if (earlier && !earlier.fingerprint)
    throw conflict('client_id_closed', 'That attempt was given up. Start it again.');
  if (earlier && earlier.fingerprint !== fingerprint) {
    throw conflict('client_id_reused', 'An entry with other details was already saved from this form.');
  }
  if (earlier) return earlier;
  const witnessId = witness ? witnessOf(books, witness) : null;
  Object.assign(books, {
    operationId: id,
    witnessId,
    queued,
    occurredAt: occurrence(request.body, books.now).at,
  });
  const refusal = books.refused && call.ifQueuedAndRefused(books, request, books.refused);
  if (!refusal) call.once(books, request);
  return books.add('operation', { id, fingerprint, refusal });
}

/** A transport for the app that answers from memory. It starts with one admin and nothing else. */
export function createStandInBackend({ newId, clock = () => new Date() }) {
  let state = emptyBooks();
  openBooks(state, { newId, now: clock() }).add('user', {
    ...FIRST_ADMIN,
    active: true,
    ward_ids: [],
    created_at: clock(),
  });

  /** Gives `{ value }` or `{ refusal }`. A queued entry that is `refused` comes round again, to be raised. */
  function serve(sent, refused) {
    const draft = copy(state);
    const books = Object.assign(openBooks(draft, { newId, now: clock() }), { refused });
    const [call, request] = admit(books, { ...sent, body: copy(sent.body) });
    const { value: operation, refusal } = attempt(() => call.once && operate(books, call, request));
    if (refusal) return request.body.queued && !refused ? serve(sent, refusal) : { refusal };
    const outcome = operation?.refusal ? operation : { value: call.run(books, request) };
    if (!books.rehearsal) state = draft;
    return outcome;
  }

  return async (sent) => {
    const served = attempt(() => serve(sent));
    const { value, refusal } = served.value ?? served;
    const headers = { date: clock().toUTCString() };
    if (!refusal) return { status: 200, headers, body: { status: 'success', data: copy(value) } };
    const { status, code, message, fields, details } = refusal;
    return { status, headers, body: copy({ status: 'error', code, message, fields, details }) };
  };
}
