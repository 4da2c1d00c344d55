import { QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { Unreachable } from '../services/errors';
import { createLane, ignore } from '../services/pacing';

const KEPT = 'kept';
// Android's async-storage holds 6 MB in all, and cannot read back a record over 2 MB. The rest is the queue's.
const MAX_RECORD_LENGTH = 1_800_000;
const MAX_TOTAL_LENGTH = 3_500_000;
// Compressing a record blocks the JavaScript thread. Unchanged data is rewritten only to renew its `readAt`,
// and amended data is written after a delay, so that the receipt is painted first and amendments share a write.
const MAX_READ_AT_LAG_MS = 5 * MINUTE;
const AMEND_SAVE_DELAY_MS = SECOND / 2;

/** The key of a read that is kept on the device: the catalog, or a ward's stock, patients or dispenses. */
export const keptKey = (subject, wardId) =>
  subject === 'catalog' ? [KEPT, subject] : [KEPT, subject, wardId];

const CATALOG_RECORD = keptKey('catalog').join('/');

const defaultOptions = {
  // The connection store knows better than the library when we are offline, and a read must fail rather than wait.
  queries: {
    networkMode: 'always',
    retry: false,
    refetchInterval: (query) => (query.state.error instanceof Unreachable ? 10 * SECOND : false),
  },
  // A mutation's variables can hold a PIN.
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** The query client, and the copies of its kept reads in the vault. */
export function createReads(vault) {
  const queryCache = new QueryCache({
    onSuccess: (_data, { queryKey }) => void (queryKey[0] === KEPT && save(queryKey)),
  });
  const client = new QueryClient({ queryCache, defaultOptions });
  client.setQueryDefaults([KEPT], { gcTime: Infinity });
  const inOrder = createLane();
  /** What is on disk, by record name: `{ length, data, readAt }`. */
  const stored = new Map();
  /** The query keys of amended reads that are not yet on disk, by record name. */
  const pendingKeys = new Map();
  let saveTimer;

  function erase(name) {
    stored.delete(name);
    return vault.remove(name).catch(ignore);
  }

  function isStored(name, data, readAt) {
    const record = stored.get(name);
    if (record?.data !== data) return false;
    return name === CATALOG_RECORD || readAt - record.readAt < MAX_READ_AT_LAG_MS;
  }

  const save = (key) =>
    inOrder(async () => {
      const name = key.join('/');
      const { data, dataUpdatedAt } = client.getQueryState(key) ?? {};
      const readAt = currentTime() - (Date.now() - dataUpdatedAt);
      if (!data || isStored(name, data, readAt)) return;
      const others = [...stored].reduce((sum, [other, { length }]) => sum + (other === name ? 0 : length), 0);
      try {
        const room = Math.min(MAX_RECORD_LENGTH, MAX_TOTAL_LENGTH - others);
        stored.set(name, { data, readAt, length: await vault.write(name, { data, readAt }, room) });
      } catch {
        await erase(name);
      }
    });

  function savePending() {
    clearTimeout(saveTimer);
    pendingKeys.forEach((key) => save(key));
    pendingKeys.clear();
  }

  function scheduleSave(key) {
    if (pendingKeys.size === 0) saveTimer = setTimeout(savePending, AMEND_SAVE_DELAY_MS);
    pendingKeys.set(key.join('/'), key);
  }

  async function loadRecord(name) {
    const key = name.split('/');
    const { data, readAt } = (await vault.read(name)) ?? {};
    stored.set(name, { data, readAt, length: await vault.lengthOf(name) });
    if (client.getQueryData(key)) return;
    client.setQueryData(key, data, { updatedAt: Date.now() - (currentTime() - readAt) });
    await client.invalidateQueries({ queryKey: key, refetchType: 'none' });
  }

  return {
    client,
    savePending,
    kept: (subject, wardId) => client.getQueryData(keptKey(subject, wardId)),

    async loadWards() {
      for (const name of await vault.names(`${KEPT}/`)) if (name !== CATALOG_RECORD) await loadRecord(name);
    },

    /** Separate from `loadWards`, because the catalog is the largest record and Home does not need it. */
    loadCatalog: () => inOrder(() => loadRecord(CATALOG_RECORD)),

    /** Changes a kept read without making it look any newer. */
    amend(subject, wardId, change) {
      const key = keptKey(subject, wardId);
      const { data, dataUpdatedAt: updatedAt } = client.getQueryState(key) ?? {};
      if (!data) return;
      client.setQueryData(key, change(data), { updatedAt });
      scheduleSave(key);
    },

    /** Reads again what is on screen. The catalog is large, so it waits until it is stale or has failed. */
    refresh() {
      const predicate = (query) =>
        query.queryKey[1] !== 'catalog' || (query.isStale() && query.state.fetchStatus === 'idle');
      client.invalidateQueries({ predicate });
    },

    /** For an operation whose result `amend` has already applied to the kept reads. */
    refreshExceptKept() {
      client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== KEPT });
    },

    refreshCatalog: () => void client.invalidateQueries({ queryKey: keptKey('catalog') }),

    /** Forgets all that was read for others than `userId`, and what is kept of any ward but these. */
    keepOnly(userId, wardIds) {
      const isUnwanted = ([kind, owner, wardId]) =>
        kind === KEPT ? Boolean(wardId) && !wardIds.includes(wardId) : owner !== userId;
      client.removeQueries({ predicate: (query) => isUnwanted(query.queryKey) });
      inOrder(() => Promise.all([...stored.keys()].filter((name) => isUnwanted(name.split('/'))).map(erase)));
    },

    stop() {
      clearTimeout(saveTimer);
      pendingKeys.clear();
      client.clear();
    },

    /** Frees the disk for something that matters more. */
    makeRoom: () => inOrder(() => Promise.all([...stored.keys()].map(erase))),
  };
}
