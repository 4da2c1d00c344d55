// The app's real data layer, without its screens, on a line to the real server that a test can spoil.
import { randomUUID } from 'node:crypto';
import { register } from 'node:module';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { openSession } from '../../backend/src/services/sessions.js';
import { nodeCipher } from './nodeCipher.js';

register('./appImports.js', import.meta.url);
export const fromApp = (path) => import(`../../frontend/src/${path}.js`);

const { Unreachable } = await fromApp('services/errors');
const { memoryStorage } = await fromApp('services/memoryStorage');
const { createTransport } = await fromApp('services/transport');
const { createDevice } = await fromApp('store/device');
const { dispensesAfter, stockAfter } = await fromApp('store/queuedStock');
const { activeWard, sessionStatus } = await fromApp('store/roster');

const never = () => new Promise(() => {});
const page = (status) => async () => ({
  status,
  headers: { 'content-type': 'text/html' },
  body: '<h1>Guest Wi-Fi</h1>',
});
const failure = (status, code) => async () => ({
  status,
  headers: {},
  body: { status: 'error', code, message: code },
});

/** What can happen to a request. Each takes `deliver`, which carries it to the server and gives the answer. */
export const LINES = {
  up: (deliver) => deliver(),
  down: () => Promise.reject(new Unreachable('offline')),
  losesRequest: () => Promise.reject(new Unreachable('timeout')),
  losesAnswer: (deliver) => deliver().then(LINES.losesRequest),
  hangs: never,
  portal: page(200),
  portalAsksForLogin: page(401),
  proxyRefuses: page(403),
  serverFault: failure(500, 'server_error'),
  databaseAway: failure(503, 'unavailable'),
  rateLimited: failure(429, 'too_many_requests'),
};

/** A line that is sound, except for writes to `path`. */
export const spoiling = (path, line) => (deliver, request) =>
  (request.path === path && request.method !== 'get' ? line : LINES.up)(deliver, request);

export async function switchOnPhone(hospital) {
  const carry = createTransport(hospital.url);
  const [storage, secrets] = [memoryStorage(), memoryStorage()];
  const phone = { storage, secrets, line: LINES.up, sent: [] };
  const listeners = {};
  const watch = (name) => (listener) => {
    listeners[name] = listener;
    return { remove() {} };
  };
  let signingIn;
  let power;

  async function deliver(request) {
    phone.sent.push(request);
    if (request.path !== '/auth/session') return carry(request);
    const data = await openSession(hospital.newContext(), signingIn.id);
    return { status: 200, headers: {}, body: JSON.parse(JSON.stringify({ status: 'success', data })) };
  }

  async function boot() {
    const life = (power = { on: true });
    // Once the power is cut, whatever the old process was doing goes no further.
    const powered =
      (call) =>
      (...given) =>
        life.on ? call(...given).finally(() => life.on || never()) : never();
    const onPower = (disk) =>
      Object.fromEntries(
        Object.keys(disk).map((name) => [name, powered((...given) => disk[name](...given))]),
      );
    phone.device = createDevice({
      storage: onPower(storage),
      secrets: onPower(secrets),
      pinSecrets: onPower(secrets),
      cipher: nodeCipher,
      newId: randomUUID,
      soleInstance: { claim: async () => {} },
      watchNetwork: watch('network'),
      watchForeground: watch('foreground'),
      signIn: async () => ({}),
      transport: powered((request) => phone.line(() => deliver(request), request)),
    });
    await phone.device.start();
  }

  function switchOff() {
    power.on = false;
    phone.device.stop();
  }

  const roster = () => phone.device.roster.store.getState();
  const kept = (subject) => phone.device.reads.kept(subject, activeWard(roster()).id);

  await boot();
  return Object.assign(phone, {
    switchOff,
    roster,
    kept,
    status: () => sessionStatus(roster()),
    waiting: () => phone.device.queue.all(),
    wake: () => listeners.foreground(true),
    api: () => phone.device.apiFor(roster().activeId),
    openForm: () => phone.device.openForm(roster().people[roster().activeId].user),
    record: (body, more) => phone.openForm().send({ path: '/transactions', body, queueable: true, ...more }),

    /** A compartment's quantity, and the recent dispenses, as a screen would show them. */
    shows: ({ id }) =>
      stockAfter(kept('stock'), phone.waiting())
        .flatMap((unit) => unit.compartments)
        .find((compartment) => compartment.id === id).quantity,
    dispenses: () => dispensesAfter(kept('dispenses'), phone.waiting()),

    /** Waits for what the app does by itself in the background. */
    async settle() {
      await phone.device.connection.check();
      await phone.device.catchUp();
      await nextTurn();
    },
    async signIn(user) {
      signingIn = user;
      await phone.device.actions.signIn();
      await phone.device.actions.rememberPin(user.pin);
      await phone.settle();
    },
    disconnect() {
      phone.line = LINES.down;
      listeners.network(false);
    },
    reconnect(line = LINES.up) {
      phone.line = line;
      return nextTurn().then(phone.settle);
    },
    async restart() {
      switchOff();
      await boot();
      await nextTurn();
    },
  });
}
