import { conflict, Refusal } from '@twinlatch/rules';
import { createBackOff, createLane, ignore, shared } from '../services/pacing';
import { dispensesAfter, stockAfter } from './queuedStock';
import { createRecords } from './records';

const MAX_ENTRIES = 1000;
/** After this many failures on a server that is up, an entry holds up only its own compartment. */
const FAULTS_BEFORE_PASSING = 5;

const transaction = (body) => ({ method: 'post', path: '/transactions', body });

/** A refusal of the entry itself, rather than of the session that carried it. */
const isVerdict = (error) => error instanceof Refusal && ![401, 423].includes(error.status);

/**
 * Entries that the server has yet to confirm, each from `planEntry`, sent in order and under its author's name.
 * One that is `tried` may already be saved.
 * One with a `refusal` was turned down without becoming a discrepancy, and waits for a person.
 */
export function createQueue({ vault, reads, connection, session, newId }) {
  const records = createRecords('queue', { vault, makeRoom: reads.makeRoom });
  const { credentials } = session;
  const inOrder = createLane();
  const faults = new Map();
  let sends = 0;
  let running = false;

  /** A return cannot go before the dispense that it points to. */
  function canGo({ refusal, about, body }) {
    const parent = records.find(body.dispense_id);
    return !refusal && credentials.has(about.user_id) && (!parent || canGo(parent));
  }
  const due = () => records.all().filter(canGo);

  // The kept copies take the entry in, in case the line drops before they can be read again.
  const confirm = (entry) =>
    records.remove(entry.id, () => {
      reads.amend('stock', entry.about.ward_id, (units) => stockAfter(units, [entry]));
      reads.amend('dispenses', entry.about.ward_id, (dispenses) => dispensesAfter(dispenses, [entry]));
    });

  async function replay(waiting) {
    const entry = waiting.tried ? waiting : await records.put({ ...waiting, tried: true });
    const { user_id: authorId, occurred_at } = entry.about;
    try {
      sends += 1;
      await credentials.sendAs(authorId, transaction({ ...entry.body, queued: true, occurred_at }));
      await confirm(entry);
    } catch (error) {
      if (!isVerdict(error)) throw error;
      const refusal = { code: error.code, message: error.message };
      if (error.details?.discrepancy_id) {
        await records.remove(entry.id, () => records.store.setState({ raised: { ...entry, refusal } }));
      } else await records.put({ ...entry, refusal });
    }
  }

  async function replayAll() {
    const heldUp = new Set();
    const next = () => due().find(({ about }) => !heldUp.has(about.compartment_id));
    let answered = false;
    for (let entry = next(); entry && running && connection.isOnline(); entry = next()) {
      try {
        await replay(entry);
        faults.delete(entry.id);
        answered = true;
      } catch {
        if (!canGo(entry)) continue;
        if (connection.isOnline()) faults.set(entry.id, (faults.get(entry.id) ?? 0) + 1);
        if (!(faults.get(entry.id) >= FAULTS_BEFORE_PASSING)) break;
        heldUp.add(entry.about.compartment_id);
      }
    }
    if (!due().length) later.reset();
    else if (running && connection.isOnline()) later.schedule();
    if (answered) reads.refresh();
  }

  /** Sends what can be sent now. It never fails: what is left is tried again later. */
  const drain = shared(() => inOrder(replayAll));
  const later = createBackOff(drain);

  async function sendLive(planned) {
    const entry = await records.put({ ...planned, tried: true, live: true });
    let answer;
    try {
      sends += 1;
      answer = await session.send(entry.about.user_id, transaction(entry.body));
    } catch (error) {
      if (error instanceof Refusal) {
        await records.remove(entry.id);
        throw error;
      }
      records.mark(entry.id, { live: false });
      if (running) later.schedule();
      return { queued: true, id: entry.id };
    }
    await confirm(entry).catch(ignore);
    return { data: answer.data };
  }

  return {
    store: records.store,
    all: records.all,
    discardDamaged: records.discardDamaged,
    drain,
    hasDueFrom: (userId) => due().some(({ about }) => about.user_id === userId),
    holds: (id) => Boolean(records.find(id)),
    isClear: () => due().every((entry) => entry.live),

    /** Sends an entry as it happens. It is on disk first, so it is still there if no answer comes. */
    sendNow: (entry) => inOrder(() => sendLive(entry)),

    async add(entry) {
      if (records.all().length >= MAX_ENTRIES) {
        throw conflict(
          'queue_full',
          `This device already holds ${MAX_ENTRIES} unsent entries. Reconnect it first.`,
        );
      }
      await records.put(entry);
      if (running && connection.isOnline()) later.schedule();
      return { queued: true, id: entry.id };
    },

    /** A read that overlaps a send may or may not include its entry, so it is made again. */
    async readBetweenSends(read) {
      for (;;) {
        await inOrder(ignore);
        const before = sends;
        const data = await read();
        if (sends === before) return data;
      }
    },

    /** Takes back an entry that has never left the device. Gives whether it could. */
    withdraw: (id, userId) =>
      inOrder(async () => {
        const entry = records.find(id);
        if (!entry || entry.about.user_id !== userId || !canWithdraw(entry, records.all())) return false;
        await records.remove(id);
        return true;
      }),

    async retry(id) {
      await inOrder(() => records.find(id) && records.put({ ...records.find(id), refusal: null }));
      await drain();
    },

    /** Has the caller of `api` report an entry that cannot be sent as a discrepancy, and lets it go. */
    report: (id, api, note) =>
      inOrder(async () => {
        if (!records.find(id)) return;
        const { reportId, about, refusal } = await records.put({ reportId: newId(), ...records.find(id) });
        // Its author's session may have ended just after the entry was saved.
        const { saved } = await api.post(`/operations/${id}/settle`);
        if (refusal || !saved)
          await api.post('/discrepancies', {
            client_id: reportId,
            compartment_id: about.compartment_id,
            note,
          });
        await records.remove(id);
      }),

    load: records.load,
    start: () => (running = true),
    stop() {
      running = false;
      later.cancel();
    },
  };
}

/** Not if a later entry may rest on it: a return of this dispense, or a dispense of what this put on the shelf. */
export function canWithdraw(entry, entries) {
  const restsOnIt = ({ turn, body }) =>
    entry.body.type === 'dispense'
      ? body.dispense_id === entry.id
      : turn > entry.turn && body.type === 'dispense' && body.compartment_id === entry.about.compartment_id;
  return !entry.tried && !entries.some(restsOnIt);
}
