import {
  ADMINS,
  checkWitness,
  MINUTE,
  newPinSchema,
  pinSchema,
  Refusal,
  userSchema,
  wardSchema,
} from '@twinlatch/rules';

const TOKEN_LIFE_MS = 15 * MINUTE;

const tokenRefused = () =>
  new Refusal('token_refused', 'Your session has ended. Sign in again.', { status: 401 });
const shown = ({ pin, ...user }) => ({ ...user, has_pin: Boolean(pin) });
const profile = (books, user) => ({
  ...shown(user),
  wards: user.ward_ids.map((id) => books.peek('ward', id)),
});

function checkPin(owner, pin) {
  if (owner.pin !== pin) throw new Refusal('wrong_pin', 'That PIN is not right.');
}

export function witnessOf(books, { user_id: id, pin }) {
  const witness = books.peek('user', id);
  checkWitness(books.actor, witness && shown(witness));
  checkPin(witness, pin);
  return id;
}

export function sessionOf(books, token = '') {
  const [id, until] = token.split('.');
  const session = books.peek('session', id);
  if (!session || session.ended || books.now > Number(until)) throw tokenRefused();
  return session;
}

function tokensFor(books, session) {
  if (!session || session.ended) throw tokenRefused();
  return { access_token: `${session.id}.${books.now.getTime() + TOKEN_LIFE_MS}`, refresh_token: session.id };
}

export const peopleCalls = {
  // The stand-in's sign-in code is simply the user's email address.
  'post /auth/session': {
    open: true,
    run(books, { body }) {
      const [user] = books.where('user', { email: body.code ?? null });
      if (!user) throw new Refusal('sign_in_failed', 'Signing in did not work. Try again.', { status: 400 });
      return { ...tokensFor(books, books.add('session', { user_id: user.id })), user: profile(books, user) };
    },
  },
  'post /auth/refresh': {
    open: true,
    run: (books, { body }) => tokensFor(books, books.peek('session', body.refresh_token)),
  },
  'get /health': { open: true, run: () => ({}) },
  'post /auth/lock': { whileLocked: true, run: ({ session }) => void (session.locked = true) },
  'post /auth/sign-out': { whileLocked: true, run: ({ session }) => void (session.ended = true) },
  'post /auth/unlock': {
    whileLocked: true,
    schema: pinSchema,
    run(books, { body }) {
      checkPin(books.actor, body.pin);
      books.session.locked = false;
      return profile(books, books.actor);
    },
  },
  'get /me': (books) => profile(books, books.actor),
  'post /me/pin': {
    schema: newPinSchema,
    run({ actor, at }, { body }) {
      if (actor.pin) checkPin(actor, body.current_pin);
      return shown(Object.assign(actor, { pin: body.pin, pin_set_at: at }));
    },
  },
  'post /me/notices/:id/dismiss': (books, { id }) => void (books.find('notice', id).seen = true),
  'get /users': { roles: ADMINS, run: (books) => books.where('user').map(shown) },
  'post /users': {
    roles: ADMINS,
    schema: userSchema,
    run: (books, { body }) => shown(books.add('user', { ...body, active: true, created_at: books.at })),
  },
  'get /witnesses': (books, { query }) =>
    books
      .where('user')
      .filter(({ id }) => id !== books.actor.id)
      .map(({ id, name, role, pin, ward_ids: wardIds }) => ({
        id,
        name,
        role,
        has_pin: Boolean(pin),
        on_ward: wardIds.includes(query.ward_id),
      })),
  'get /wards': (books) => profile(books, books.actor).wards,
  'post /wards': {
    roles: ADMINS,
    schema: wardSchema,
    run(books, { body }) {
      const ward = books.add('ward', body);
      books.actor.ward_ids.push(ward.id);
      return ward;
    },
  },
};
