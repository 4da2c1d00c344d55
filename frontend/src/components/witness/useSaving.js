import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOperation } from '../../hooks/operations';
import { usePreview } from '../../hooks/witnessing';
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
  const operation = useOperation();
  const preview = usePreview();
  const [state, setState] = useState({});
  const working = useRef(false);

  function fail(error) {
    setState({ error });
    if (!onRefused?.(error)) toast.failed(error);
  }

  async function send(call, witness) {
    const result = await operation.send({ ...call, body: { ...call.body, witness } });
    setState({});
    onSaved(result, call);
  }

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

  async function save(call) {
    if (working.current) return;
    working.current = true;
    Keyboard.dismiss();
    setState({ busy: true });
    await (call.witnessed ? openStep({ ...call, queueable: false }) : sendAlone(call)).catch(fail);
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
