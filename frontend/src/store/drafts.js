import { createStore } from 'zustand/vanilla';

const GROUP = 'draft/';

export const draftName = (userId, subject) => `${GROUP}${userId}/${subject}`;

/** Half-done work, by person. A change shows at once and follows to the disk, so that typing never waits. */
export function createDrafts(vault) {
  const store = createStore(() => ({}));

  /** A null `draft` removes it. Resolves once the disk agrees. */
  function keep(name, draft) {
    store.setState({ [name]: draft });
    return draft ? vault.write(name, draft) : vault.remove(name);
  }

  return {
    store,
    keep,

    async load() {
      const names = await vault.names(GROUP);
      const found = await Promise.all(names.map(async (name) => [name, await vault.read(name)]));
      store.setState(Object.fromEntries(found), true);
    },

    keepOnly(userIds) {
      const isWanted = (name) => userIds.some((id) => name.startsWith(draftName(id, '')));
      const unwanted = Object.entries(store.getState()).filter(([name, draft]) => draft && !isWanted(name));
      return Promise.allSettled(unwanted.map(([name]) => keep(name, null)));
    },
  };
}
