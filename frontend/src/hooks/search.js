import { hasWords, searchWords } from '@twinlatch/rules';
import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Word-prefix matches come first, so that "morph" lists Morphine above HYDROmorphone. */
function rankMatches(rows, texts, words) {
  const prefixes = words.map((word) => ` ${word}`);
  const prefixMatches = [];
  const infixMatches = [];
  texts.forEach((text, index) => {
    if (!hasWords(text, words)) return;
    const matches = hasWords(` ${text}`, prefixes) ? prefixMatches : infixMatches;
    matches.push(rows[index]);
  });
  return [...prefixMatches, ...infixMatches];
}

/** The rows that hold every word of `query`. `textOf` gives a row's folded text, and must not change between renders. */
export function useMatches(rows, textOf, query) {
  const typed = useDeferredValue(query);
  const texts = useMemo(() => rows?.map(textOf), [rows, textOf]);
  return useMemo(() => {
    const words = searchWords(typed);
    return rows && words.length ? rankMatches(rows, texts, words) : rows;
  }, [rows, texts, typed]);
}

/** `text` once typing has paused, for a search that asks the server. */
export function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(text);
    return settle.cancel;
  }, [text, settle]);
  return settled;
}
