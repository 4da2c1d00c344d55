import { rankMatches, searchWords } from '@twinlatch/rules';
import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

// Folding a catalog's text is slow on a phone, so each row is folded at its first search and not again.
const searchTextCache = new WeakMap();

function getSearchTexts(rows, textOf) {
  return rows.map((row) => {
    if (searchTextCache.get(row)?.textOf !== textOf) searchTextCache.set(row, { textOf, text: textOf(row) });
    return searchTextCache.get(row).text;
  });
}

/** The rows that hold every word of `query`. `textOf` gives a row's folded text, and must not change between renders. */
export function useMatches(rows, textOf, query) {
  const typed = useDeferredValue(query);
  return useMemo(() => {
    const words = searchWords(typed);
    return rows && words.length ? rankMatches(rows, getSearchTexts(rows, textOf), words) : rows;
  }, [rows, textOf, typed]);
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
