import { useRef } from 'react';
import { DELETE_KEY } from '../common';

// One more than any quantity, so that a pack's barcode shows as too large rather than as its first digits.
const MAX_LENGTH = 8;
const SCANNER_PAUSE_MS = 500;

function afterKey(text, key) {
  if (key === DELETE_KEY) return text.slice(0, -1);
  if (text.length >= MAX_LENGTH) return text;
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  // Leading zeros are kept: without them, the barcode 00012348 would be a valid quantity.
  return text + key;
}

/**
 * The key handlers of one compartment's NumberPad. The first digit replaces a figure that was there before.
 * At a desk, Enter goes on, and what a scanner types is taken as a code and kept out of the figure.
 */
export function useCountKeys({ text, onEdit, onNext, onScan }) {
  const started = useRef(false);
  const scanned = useRef({ code: '', at: 0 });
  const codeSoFar = () => (Date.now() - scanned.current.at < SCANNER_PAUSE_MS ? scanned.current.code : '');
  const setCode = (code) => (scanned.current = { code, at: Date.now() });

  function onKey(key) {
    if (codeSoFar()) return setCode(codeSoFar() + key);
    const goesOn = started.current || (text && key === DELETE_KEY);
    started.current = true;
    return onEdit((typed) => afterKey(goesOn ? typed : '', key));
  }

  function onOtherKey(key) {
    const code = codeSoFar();
    if (key === 'Enter' && code) {
      setCode('');
      onScan(code);
    } else if (key === 'Enter' && started.current) onNext();
    else if (/^\S$/.test(key) && (code || /[a-z\]]/i.test(key))) setCode(code + key);
    else return false;
    return true;
  }

  return { onKey, onOtherKey };
}
