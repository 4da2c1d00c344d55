import { codeKind, readLabelCode, readScan } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useBagCheck } from '../../hooks/bags';
import { useWrongCode } from '../../hooks/scanning';
import { createLane } from '../../services/pacing';
import { failureText } from '../../utils/failureText';

// These say nothing about who is in the bed. Any other code is checked, and is a near miss if it is not the patient's.
const isStrayCode = (text) =>
  ['iv_label', 'compartment', 'unreadable'].includes(codeKind(text)) || Boolean(readScan(text).lot);

/** Takes a label and then a wristband. `checked` is the server's last answer, with the `codes` that it is about. */
export function useBedsideCheck() {
  const check = useBagCheck();
  const wrongCode = useWrongCode();
  // A hand scanner can read the wristband before the label's answer is back.
  const [inOrder] = useState(createLane);
  const latest = useRef(null);
  const [checked, setChecked] = useState(null);

  function show(outcome) {
    latest.current = outcome;
    setChecked(outcome);
  }

  async function take(text, typed) {
    const { codes: before, blocks, bag } = latest.current ?? {};
    if (blocks?.length || before?.wristband_code) return null;
    if (before && readLabelCode(text) === bag.label_code) return null;
    if (before && isStrayCode(text)) return wrongCode(text, 'wristband');
    if (!before && !(readLabelCode(text) && (typed || codeKind(text) === 'iv_label')))
      return wrongCode(text, 'iv_label');

    const codes = before
      ? { ...before, wristband_code: text, typed: [...before.typed, ...(typed ? ['wristband'] : [])] }
      : { label_code: text, typed: typed ? ['label'] : [] };
    return show({ ...(await check.mutateAsync(codes)), codes });
  }

  return {
    checked,
    busy: check.isPending,
    onScan: (text, { typed }) => inOrder(() => take(text, typed)).catch(failureText),
    block: (blocks) => show({ ...checked, blocks }),
    restart: () => show(null),
  };
}
