import { MINUTE } from '@twinlatch/rules';
import { Unreachable } from '../services/errors';
import { createApi } from '../services/httpClient';
import { createBackOff, ignore } from '../services/pacing';
import { createVault } from '../services/vault';
import { createConnection } from './connection';
import { createDoubts } from './doubts';
import { createDrafts } from './drafts';
import { createIdleLock } from './idleLock';
import { KEPT_SUBJECTS, keptQuery } from './keptReads';
import { createOperations } from './operations';
import { createQueue } from './queue';
import { createReads } from './reads';
import { activeWard, createRoster, presentPeople, sessionStatus } from './roster';
import { createSession } from './session';

const CATCH_UP_EVERY_MS = 2 * MINUTE;
const CHANGES_CATALOG = /^\/(items|imports)\b/;

const wardIdsOn = (state) => [...new Set(presentPeople(state).flatMap(({ user }) => user.ward_ids))].sort();

/** The app's data layer, with no React in it: its parts, and what each does when another changes. */
export function createDevice(services) {
  const vault = createVault(services);
  const connection = createConnection(services.transport);
  const roster = createRoster(vault);
  const reads = createReads(vault);
  const session = createSession({ services, roster, connection });
  const idleLock = createIdleLock({ vault, lock: session.actions.lock });
  const queue = createQueue({ vault, reads, connection, session, newId: services.newId });
  const doubts = createDoubts({ vault, reads });
  const drafts = createDrafts(vault);
  const state = roster.store.getState;
  const reportLater = createBackOff(report);
  let run = null;

  const apiFor = (userId) =>
    createApi(async (request) => {
      const isRead = request.method === 'get';
      // A read fails at once and is made again when the line is back. A write is worth waiting for.
      const checking = connection.check();
      if (!(isRead ? connection.isOnline() : await checking)) throw new Unreachable('offline');
      const answer = await session.send(userId, request);
      if (!isRead && CHANGES_CATALOG.test(request.path)) reads.refreshCatalog();
      return answer;
    });

  async function report() {
    if (await session.report(queue.hasDueFrom)) reportLater.reset();
    else if (run) reportLater.schedule();
  }

  /** Sends what is owed to the server, and reads what the ward would need if the line dropped now. */
  async function catchUp() {
    const work = [report(), queue.drain().then(report), session.eraseLapsedPins()];
    if (sessionStatus(state()) === 'signedIn' && connection.isOnline()) {
      const source = { api: apiFor(state().activeId), queue, wardId: activeWard(state())?.id };
      const subjects = source.wardId ? KEPT_SUBJECTS : [];
      work.push(
        session.actions.refreshUser(),
        doubts.settleAbandoned(source.api),
        ...subjects.map((subject) => reads.client.prefetchQuery(keptQuery(subject, source))),
      );
    }
    await Promise.allSettled(work);
  }

  function onRosterChange(now, before) {
    const wardIds = wardIdsOn(now);
    if (now.activeId !== before.activeId || wardIds.join() !== wardIdsOn(before).join())
      reads.keepOnly(now.activeId, wardIds);
    drafts.keepOnly(presentPeople(now).map(({ user }) => user.id));
    const changedHands = sessionStatus(now) !== sessionStatus(before) || now.activeId !== before.activeId;
    if (changedHands && sessionStatus(now) === 'signedIn') idleLock.noteEntry();
    if (changedHands || activeWard(now)?.id !== activeWard(before)?.id) catchUp();
  }

  function resume() {
    // The queue takes its turn before any read does.
    queue.drain();
    reads.refresh();
    catchUp();
  }

  function onForeground(active) {
    idleLock.check();
    // Timers stop in the background, where the system may end the process.
    if (!active) reads.savePending();
    else if (connection.isOnline()) resume();
    else connection.check();
  }

  function watch() {
    const timer = setInterval(catchUp, CATCH_UP_EVERY_MS);
    const subscriptions = [
      services.watchNetwork(connection.noteNetwork),
      services.watchForeground(onForeground),
    ];
    return [
      () => clearInterval(timer),
      () => subscriptions.forEach((subscription) => subscription.remove()),
      roster.store.subscribe(onRosterChange),
      connection.store.subscribe(({ online }) => online && resume()),
      queue.store.subscribe((now, before) => now.list.length < before.list.length && report()),
    ];
  }

  function stop() {
    run?.undo.forEach((undo) => undo());
    run = null;
    [connection, queue, idleLock].forEach((part) => part.stop());
    reportLater.cancel();
    reads.stop();
    return vault.close();
  }

  function standAside() {
    if (state().phase === 'ready') stop();
    roster.store.setState({ phase: 'elsewhere', people: {}, activeId: null });
  }

  async function start() {
    const thisRun = (run = { undo: [] });
    try {
      await services.soleInstance.claim(standAside);
      await vault.open();
      await idleLock.load();
      const [people] = await Promise.all([
        session.load(),
        queue.load(),
        doubts.load(),
        drafts.load(),
        reads.loadWards(),
      ]);
      if (run !== thisRun) return;
      roster.store.setState({ ...people, phase: 'ready' });
    } catch {
      roster.store.setState({ phase: 'broken' });
      return;
    }
    reads.keepOnly(state().activeId, wardIdsOn(state()));
    [connection, queue, idleLock].forEach((part) => part.start());
    run.undo = watch();
    // With nobody to read for, nothing else would find out whether the server is there.
    if (sessionStatus(state()) !== 'signedIn') connection.noteNetwork(true);
    catchUp();
    await reads.loadCatalog().catch(ignore);
  }

  const parts = { roster, connection, reads, queue, doubts, drafts, apiFor };
  return {
    ...parts,
    actions: session.actions,
    pinChecks: session.pinChecks,
    noteActivity: idleLock.noteActivity,
    openForm: createOperations({ ...parts, newId: services.newId }),
    newId: services.newId,
    takeOver: services.soleInstance.takeOver,
    catchUp,
    start,
    stop,
  };
}
