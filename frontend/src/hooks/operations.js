import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDevice } from './device';
import { useUser } from './session';

/**
 * For a form that moves stock or makes a clinical record. `send({ method, path, body, queueable, label, dispense })`
 * adds the form's client_id, and gives `{ data }`, or `{ queued: true, id }` once a queueable call is on disk.
 * `label` names it in the list of unsent entries, and a return passes its `dispense` to be checked against.
 * The same call made again while it is on its way is one operation, unless it is marked `repeatable`.
 * `isConfirmedSaved` turns true when an unanswered call is found to be saved; `recoverResult(call)` then returns it.
 */
export function useOperation() {
  const { openForm, doubts } = useDevice();
  const user = useUser();
  const [form] = useState(() => openForm(user));
  const [sending, setSending] = useState(0);
  useEffect(() => () => void form.close(), [form]);

  const send = useCallback(
    (request) => {
      setSending((count) => count + 1);
      return form.send(request).finally(() => setSending((count) => count - 1));
    },
    [form],
  );
  const isConfirmedSaved = useStore(doubts.store, ({ list }) =>
    list.some((doubt) => doubt.id === form.getId() && doubt.saved),
  );
  return { send, busy: sending > 0, isConfirmedSaved, recoverResult: form.recoverResult };
}

/** A function that takes back one's own queued entry by its id. It gives false if that may have been sent. */
export function useUndoQueued() {
  const { queue } = useDevice();
  const userId = useUser()?.id;
  return useCallback((id) => queue.withdraw(id, userId), [queue, userId]);
}
