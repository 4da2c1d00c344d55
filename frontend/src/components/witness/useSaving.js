import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOperation } from '../../hooks/operations';
import { usePreview } from '../../hooks/witnessing';
import { Unreachable } from '../../services/errors';
import { toast } from '../common';
import { WitnessStep } from './WitnessStep';

/**
 * Saves a form as one operation, through the witness step where it needs one. Render `witnessStep` in the screen.
 *
 * `save(call)` takes what `useOperation`'s `send` does, and `witnessed: true` to ask for a witness. The step also
 * opens if the server wants one. `beforeWitness(preview)` can answer false to stay on the form.
 * `onSaved` gets `{ data }` or `{ queued, id }`, and the call. A failure is shown in a toast, unless `onRefused(error)`
 * answers true, and is kept in `error`.
 */
export function useSaving({ onSaved, onRefused }) {
  const { t } = useTranslation();
  const operation = useOperation();
  const preview = usePreview();
  const [state, setState] = useState({});
  const working = useRef(false);
  const unansweredCall = useRef(null);

  function fail(error) {
    setState({ error });
    if (!onRefused?.(error)) toast.failed(error);
  }

  function completeSave(result, call) {
    unansweredCall.current = null;
    setState({});
    onSaved(result, call);
  }

  async function send(call, witness) {
    try {
      completeSave(await operation.send({ ...call, body: { ...call.body, witness } }), call);
    } catch (error) {
      if (error instanceof Unreachable) unansweredCall.current = call;
      throw error;
    }
  }

  /** Completes the form if its unanswered call was saved, so that it is not entered twice. Returns whether it was. */
  async function recoverUnansweredCall() {
    const call = unansweredCall.current;
    const result = call && (await operation.recoverResult(call));
    if (!result) return false;
    completeSave(result, call);
    toast.note(t('connection.recovered'));
    return true;
  }

  const onConfirmedSaved = useEffectEvent(() => recoverUnansweredCall().catch(toast.failed));
  useEffect(() => {
    if (operation.isConfirmedSaved) onConfirmedSaved();
  }, [operation.isConfirmedSaved]);

  async function openStep(call) {
    const previewed = await preview(call);
    if (call.beforeWitness?.(previewed) === false) setState({});
    else if (previewed.statement.length) setState({ step: { call, statement: previewed.statement } });
    else await send(call);
  }

  async function sendAlone(call) {
    try {
      await send(call);
    } catch (error) {
      if (error.code !== 'witness_required') throw error;
      await openStep({ ...call, queueable: false });
    }
  }

  async function submitCall(call) {
    // An identical unwitnessed call is retried under its client_id. A preview would treat it as a second operation.
    const isPlainRetry =
      !call.witnessed && JSON.stringify(call.body) === JSON.stringify(unansweredCall.current?.body);
    if (unansweredCall.current && !isPlainRetry && (await recoverUnansweredCall())) return;
    await (call.witnessed ? openStep({ ...call, queueable: false }) : sendAlone(call));
  }

  async function save(call) {
    if (working.current) return;
    working.current = true;
    Keyboard.dismiss();
    setState({ busy: true });
    await submitCall(call).catch(fail);
    working.current = false;
  }

  const { step, busy = false, error } = state;
  const witnessStep = step && (
    <WitnessStep
      {...step}
      sign={(witness) => send(step.call, witness)}
      onRefused={fail}
      onClose={() => setState({})}
    />
  );
  return { save, busy, error, witnessStep };
}
