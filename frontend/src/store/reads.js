import { QueryCache, QueryClient } from '@tanstack/react-query';
import { SECOND } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { Unreachable } from '../services/errors';
import { createLane, ignore } from '../services/pacing';

const KEPT = 'kept';
// Android's async-storage holds 6 MB in all, and cannot read back a record over 2 MB. The rest is the queue's.
const MAX_RECORD_LENGTH = 1_800_000;
const MAX_TOTAL_LENGTH = 3_500_000;

/** The key of a read that is kept on the device: the catalog, or a ward's stock, patients or dispenses. */
export const keptKey = (subject, wardId) =>
  subject === 'catalog' ? [KEPT, subject] : [KEPT, subject, wardId];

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
  /** What is on disk, by record name: `{ length, data }`. */
  const stored = new Map();

  function erase(name) {
    stored.delete(name);
    return vault.remove(name).catch(ignore);
  }

  const save = (key) =>
    inOrder(async () => {
      const name = key.join('/');
      const { data, dataUpdatedAt } = client.getQueryState(key) ?? {};
      // Packing a large catalog takes a phone a moment, and its age is shown nowhere.
      if (!data || (key[1] === 'catalog' && stored.get(name)?.data === data)) return;
      const others = [...stored].reduce((sum, [other, { length }]) => sum + (other === name ? 0 : length), 0);
      const readAt = currentTime() - (Date.now() - dataUpdatedAt);
      try {
        const room = Math.min(MAX_RECORD_LENGTH, MAX_TOTAL_LENGTH - others);
        stored.set(name, { data, length: await vault.write(name, { data, readAt }, room) });
      } catch {
        await erase(name);
      }
    });

  return {
    client,
    kept: (subject, wardId) => client.getQueryData(keptKey(subject, wardId)),

    async load() {
      for (const name of await vault.names(`${KEPT}/`)) {
        const { data, readAt } = (await vault.read(name)) ?? {};
        stored.set(name, { data, length: await vault.lengthOf(name) });
        client.setQueryData(name.split('/'), data, { updatedAt: Date.now() - (currentTime() - readAt) });
      }
      await client.invalidateQueries({ refetchType: 'none' });
    },

    /** Changes a kept read without making it look any newer. */
    amend(subject, wardId, change) {
      const key = keptKey(subject, wardId);
      const { data, dataUpdatedAt: updatedAt } = client.getQueryState(key) ?? {};
      if (!data) return;
      client.setQueryData(key, change(data), { updatedAt });
      save(key);
    },

    /** Reads again what is on screen. The catalog is large, so it waits until it is stale or has failed. */
    refresh() {
      const predicate = (query) =>
        query.queryKey[1] !== 'catalog' || (query.isStale() && query.state.fetchStatus === 'idle');
      client.invalidateQueries({ predicate });
    },

    refreshCatalog: () => void client.invalidateQueries({ queryKey: keptKey('catalog') }),

    /** Forgets all that was read for others than `userId`, and what is kept of any ward but these. */
    keepOnly(userId, wardIds) {
      const isUnwanted = ([kind, owner, wardId]) =>
        kind === KEPT ? Boolean(wardId) && !wardIds.includes(wardId) : owner !== userId;
      client.removeQueries({ predicate: (query) => isUnwanted(query.queryKey) });
      inOrder(() => Promise.all([...stored.keys()].filter((name) => isUnwanted(name.split('/'))).map(erase)));
    },

    /** Frees the disk for something that matters more. */
    makeRoom: () => inOrder(() => Promise.all([...stored.keys()].map(erase))),
  };
}
