import { Refusal, SECOND } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { Unreachable } from '../services/errors';
import { createLane, ignore, shared } from '../services/pacing';
import { createCredentials } from './credentials';
import { createOfflinePins } from './offlinePins';
import { presentPeople } from './roster';

const MAX_PEOPLE = 30;
/** How long an unlock waits for the server when this device could check the PIN itself. */
const UNLOCK_PATIENCE_MS = 3 * SECOND;

const post = (path, body = {}) => ({ method: 'post', path, body });

function within(milliseconds, promise) {
  let timer;
  const limit = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Unreachable('timeout')), milliseconds);
  });
  return Promise.race([promise, limit]).finally(() => clearTimeout(timer));
}

/** Signing in and out, locking and unlocking, for everyone who shares the device. */
export function createSession({ services, roster, connection }) {
  const { exchange } = connection;
  const credentials = createCredentials({ secrets: services.secrets, exchange, onEnded: drop });
  const pins = createOfflinePins(services);
  const state = roster.store.getState;
  // A lock that overtook the unlock after it would shut its owner out again.
  const inOrder = createLane();
  /** The PIN of an offline unlock, held in memory until the server's side of the session is unlocked too. */
  let owedPin = null;

  async function drop(userId) {
    const shown = state().activeId === userId ? { activeId: null, locked: false, notice: 'ended' } : {};
    await Promise.all([credentials.forget(userId), pins.deleteRecord(userId), roster.remove(userId, shown)]);
  }

  async function leave(userId, changes) {
    await Promise.all([
      roster.update(userId, { leaving: true, lockOwed: true }, changes),
      pins.deleteRecord(userId),
    ]);
  }

  const enter = (user) =>
    roster.update(
      user.id,
      { user, enteredAt: currentTime().getTime(), lockOwed: false, leaving: false },
      { activeId: user.id, locked: false, notice: null },
    );

  async function forgetChangedPin(user) {
    if (!user.has_pin || user.pin_set_at !== roster.person(user.id)?.user.pin_set_at)
      await pins.deleteRecord(user.id);
  }

  async function lock(notice = null) {
    owedPin = null;
    const { activeId } = state();
    if (activeId && roster.isUsing(activeId))
      await roster.update(activeId, { lockOwed: true }, { locked: true, notice });
  }

  async function unlockOnServer(userId, pin) {
    const { data: user } = await inOrder(() => credentials.sendAs(userId, post('/auth/unlock', { pin })));
    await pins.remember(userId, pin);
    return user;
  }

  async function unlock(userId, pin) {
    const canCheckHere = await pins.canCheck(userId);
    try {
      if (!(canCheckHere ? connection.isOnline() : await connection.check()))
        throw new Unreachable('offline');
      const asking = unlockOnServer(userId, pin);
      await enter(await (canCheckHere ? within(UNLOCK_PATIENCE_MS, asking) : asking));
    } catch (error) {
      if (error.status === 401) roster.store.setState({ notice: 'ended' });
      if (error instanceof Refusal)
        await (error.code === 'wrong_pin' ? pins.spendTry(userId) : pins.deleteRecord(userId));
      if (!(error instanceof Unreachable)) throw error;
      await pins.check(userId, pin);
      owedPin = { userId, pin };
      await enter(roster.person(userId).user);
    }
  }

  const payOwedPin = shared(async (owed) => {
    try {
      await unlockOnServer(owed.userId, owed.pin);
      if (owedPin === owed) owedPin = null;
    } catch (error) {
      if (error instanceof Refusal && error.status !== 401) {
        await pins.deleteRecord(owed.userId);
        if (owedPin === owed) await lock('pinAgain');
      }
      throw error;
    }
  });

  /** A request from the screens of `userId`. Once they are locked or gone, their screens can send nothing. */
  async function send(userId, request) {
    if (!roster.isUsing(userId)) {
      throw new Refusal('session_locked', 'The app is locked. Enter your PIN to go on.', { status: 423 });
    }
    const { enteredAt } = roster.person(userId);
    if (owedPin?.userId === userId) await payOwedPin(owedPin);
    try {
      return await credentials.sendAs(userId, request);
    } catch (error) {
      const sameVisit = roster.isUsing(userId) && roster.person(userId).enteredAt === enteredAt;
      if (sameVisit && error.status === 423) await lock('pinAgain');
      if (sameVisit && ['not_ward_member', 'role_not_allowed'].includes(error.code))
        refreshUser().catch(ignore);
      throw error;
    }
  }

  async function readProfile(request) {
    const { activeId } = state();
    const before = roster.person(activeId)?.user;
    const { data } = await send(activeId, request);
    const known = roster.person(activeId)?.user;
    // A read that was on its way while the profile changed is out of date.
    if (!known || (request.method === 'get' && known !== before)) return known;
    const user = { ...known, ...data };
    if (JSON.stringify(user) === JSON.stringify(known)) return known;
    await Promise.all([forgetChangedPin(user), roster.update(activeId, { user })]);
    return user;
  }

  const refreshUser = () => readProfile({ method: 'get', path: '/me' });

  async function tellServer(userId, hasEntries) {
    const person = roster.person(userId);
    if (person?.leaving && !hasEntries(userId)) {
      await credentials.sendAs(userId, post('/auth/sign-out'));
      if (roster.person(userId)?.leaving) await drop(userId);
    } else if (person?.lockOwed) {
      // To the server, locking someone who has no PIN is ending their session, which would strand their entries.
      if (!person.user.has_pin && hasEntries(userId)) return;
      await credentials.sendAs(userId, post('/auth/lock'));
      if (roster.person(userId) === person) await roster.update(userId, { lockOwed: false });
    }
  }

  const actions = {
    unlock,
    refreshUser,
    lock: () => lock(),
    chooseWard: (wardId) => roster.update(state().activeId, { wardId }),
    rememberPin: (pin) => pins.remember(state().activeId, pin),
    clearNotice: () => roster.store.setState({ notice: null }),

    async signIn() {
      if (!(await connection.check())) throw new Unreachable('offline');
      const grant = await services.signIn();
      if (!grant) return;
      const { data } = await exchange(post('/auth/session', grant));
      await forgetChangedPin(data.user);
      await Promise.all([credentials.replace(data.user.id, data), enter(data.user)]);
      for (const { user } of presentPeople(state()).slice(MAX_PEOPLE)) await leave(user.id);
    },

    /** The session lives on, locked and out of sight, until its queued entries have gone. */
    async signOut() {
      owedPin = null;
      if (state().activeId) await leave(state().activeId, { activeId: null, locked: false, notice: null });
    },

    async setPin(body) {
      const user = await readProfile(post('/me/pin', body));
      await pins.remember(user.id, body.pin);
      return user;
    },
  };

  return {
    actions,
    send,
    credentials,
    pinChecks: pins.store,
    eraseLapsedPins: () => Promise.all(Object.keys(state().people).map(pins.canCheck)),

    /** Reads the roster back, without anyone whose tokens are gone. */
    async load() {
      const { people = {}, activeId, locked = false } = (await roster.read()) ?? {};
      await Promise.all(Object.keys(people).map(credentials.load));
      const kept = Object.entries(people).filter(([id]) => credentials.has(id));
      return {
        people: Object.fromEntries(kept),
        activeId: credentials.has(activeId) ? activeId : null,
        locked,
      };
    },

    /** Tells the server of locks and sign-outs that it has not heard of. Gives whether it heard them all. */
    async report(hasEntries) {
      const telling = Object.keys(state().people).map((id) =>
        inOrder(() => connection.isOnline() && tellServer(id, hasEntries)),
      );
      return (await Promise.allSettled(telling)).every(({ status }) => status === 'fulfilled');
    },
  };
}
