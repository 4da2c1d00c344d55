import { hasWords, searchWords } from '@twinlatch/rules';
import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The rows that hold every word of `query`. `textOf` gives a row's folded text, and must not change between renders. */
export function useMatches(rows, textOf, query) {
  const typed = useDeferredValue(query);
  const texts = useMemo(() => rows?.map(textOf), [rows, textOf]);
  return useMemo(() => {
    const words = searchWords(typed);
    return words.length ? rows?.filter((_row, index) => hasWords(texts[index], words)) : rows;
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
