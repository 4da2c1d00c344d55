import { formatQuantity, itemTitle, Refusal, SECOND } from '@twinlatch/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperation, useUndoQueued } from '../../hooks/operations';
import { tick } from '../../services/haptics';
import { toast } from '../common';

const UNDO_MS = 8 * SECOND;

/**
 * Each `take()` dispenses one unit to no patient. `count` is how many can still be undone, the latest first.
 * A tap counts at once, so that a slow line does not invite a second one.
 */
export function useTakeOne({ id, item }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'consumables' });
  const taking = useOperation();
  const reversing = useOperation();
  const withdraw = useUndoQueued();
  const [takes, setTakes] = useState([]);
  const busy = taking.busy || reversing.busy;
  const what = { item: itemTitle(item), quantity: formatQuantity(1, item) };
  const forget = (sent) => setTakes((all) => all.filter((other) => other !== sent));

  useEffect(() => {
    if (busy || !takes.length) return undefined;
    const timer = setTimeout(() => setTakes([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [takes, busy]);

  function take() {
    const body = { type: 'dispense', compartment_id: id, quantity: 1 };
    const sent = taking.send({
      path: '/transactions',
      body,
      label: t('label', what),
      queueable: true,
      repeatable: true,
    });
    tick();
    setTakes((all) => [...all, sent]);
    sent.catch((error) => {
      forget(sent);
      toast.failed(error);
    });
  }

  async function undo() {
    const sent = takes[takes.length - 1];
    forget(sent);
    try {
      const { queued, id: queuedId, data } = await sent;
      if (!queued || !(await withdraw(queuedId))) {
        const path = `/transactions/${queuedId ?? data.id}/reverse`;
        await reversing.send({ path, body: { reason: t('undoReason') }, label: t('undoLabel', what) });
      }
      toast.done(t('undone', what));
    } catch (error) {
      toast.failed(error instanceof Refusal ? error : t('undoLater'));
    }
  }

  return { take, undo, count: takes.length, saving: taking.busy };
}
