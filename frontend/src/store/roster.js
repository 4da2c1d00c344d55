// Who has signed in on this device, and who is holding it.
import { createStore } from 'zustand/vanilla';

const RECORD = 'roster';

export const activePerson = ({ people, activeId }) => people[activeId] ?? null;

/** Those who can come back with a PIN, the latest first. */
export const presentPeople = ({ people }) =>
  Object.values(people)
    .filter((person) => !person.leaving)
    .sort((a, b) => b.enteredAt - a.enteredAt);

export function activeWard(state) {
  const person = activePerson(state);
  const wards = person?.user.wards ?? [];
  return wards.length === 1 ? wards[0] : (wards.find((ward) => ward.id === person.wardId) ?? null);
}

export function sessionStatus({ phase, activeId, locked }) {
  if (phase === 'starting') return 'starting';
  if (!activeId) return 'signedOut';
  return locked ? 'locked' : 'signedIn';
}

/**
 * `phase` is starting, ready, elsewhere (another tab has the app) or broken (storage cannot be opened).
 * A person is `{ user, wardId, enteredAt, lockOwed, leaving }`: the last two are what the server has yet to be told.
 */
export function createRoster(vault) {
  const store = createStore(() => ({
    phase: 'starting',
    people: {},
    activeId: null,
    locked: false,
    notice: null,
  }));
  const person = (userId) => store.getState().people[userId];

  /** Shows the change at once, and resolves when it is on disk. */
  function change(changes) {
    store.setState(changes);
    const { people, activeId, locked } = store.getState();
    return vault.write(RECORD, { people, activeId, locked });
  }

  return {
    store,
    person,
    read: () => vault.read(RECORD),
    isUsing: (userId) => store.getState().activeId === userId && !store.getState().locked,
    update: (userId, fields, changes) =>
      change({
        ...changes,
        people: { ...store.getState().people, [userId]: { ...person(userId), ...fields } },
      }),
    remove(userId, changes) {
      const { [userId]: _gone, ...people } = store.getState().people;
      return change({ ...changes, people });
    },
  };
}
