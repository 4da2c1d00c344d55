import { useState } from 'react';
import { useStore } from 'zustand';
import { draftName } from '../store/drafts';
import { useDevice } from './device';
import { useUser } from './session';

/**
 * The signed-in person's half-done work on `subject`, kept encrypted through a lock and a restart.
 * `change(update)` stores what `update(draft)` gives, and `unkept` says that the disk would not take it.
 */
export function useDraft(subject) {
  const { drafts } = useDevice();
  const name = draftName(useUser()?.id, subject);
  const draft = useStore(drafts.store, (all) => all[name] ?? null);
  const [unkept, setUnkept] = useState(false);

  const change = (update) =>
    drafts.keep(name, update(drafts.store.getState()[name] ?? null)).then(
      () => setUnkept(false),
      () => setUnkept(true),
    );
  return { draft, change, discard: () => change(() => null), unkept };
}
