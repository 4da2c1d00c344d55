import { conflict } from '@twinlatch/rules';
import { createStore } from 'zustand/vanilla';

function refuseToSave() {
  throw conflict(
    'device_storage_failed',
    'This device could not store the entry, so it is not saved. Use another device.',
  );
}

/**
 * A list whose members each have a record of their own in the vault, so that no write can damage another
 * member. The store changes only after the disk has. `damaged` names the records that cannot be read.
 * A member is `live` while a form waits for the answer to its first attempt.
 */
export function createRecords(group, { vault, makeRoom }) {
  const store = createStore(() => ({ list: [], damaged: [] }));
  const all = () => store.getState().list;
  const without = (id) => all().filter((record) => record.id !== id);
  const inTurn = (list) => list.sort((a, b) => a.turn - b.turn);
  let lastTurn = 0;

  async function put(fields) {
    const record = { ...fields, turn: fields.turn ?? (lastTurn += 1) };
    const write = () => vault.write(`${group}/${record.id}`, record);
    await write().catch(() => makeRoom().then(write).catch(refuseToSave));
    store.setState({ list: inTurn([...without(record.id), record]) });
    return record;
  }

  return {
    store,
    all,
    put,
    /** For what holds only while the app runs, and so needs no write that could fail. */
    mark: (id, fields) =>
      store.setState({ list: all().map((record) => (record.id === id ? { ...record, ...fields } : record)) }),
    find: (id) => all().find((record) => record.id === id),

    /** `alongside` runs in the same tick as the store changes, so that no screen sees one without the other. */
    async remove(id, alongside) {
      await vault.remove(`${group}/${id}`);
      alongside?.();
      store.setState({ list: without(id) });
    },

    async load() {
      const names = await vault.names(`${group}/`);
      const found = await Promise.all(names.map((name) => vault.read(name)));
      const list = inTurn(found.filter(Boolean).map((record) => ({ ...record, live: false })));
      lastTurn = list.at(-1)?.turn ?? 0;
      store.setState({ list, damaged: names.filter((_, index) => !found[index]) });
    },

    async discardDamaged() {
      await Promise.all(store.getState().damaged.map((name) => vault.remove(name)));
      store.setState({ damaged: [] });
    },
  };
}
