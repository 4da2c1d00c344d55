import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useMatches } from '../../hooks/search';
import { QueryList, Stack } from '../common';
import { Scanner } from './Scanner';

const NO_ROWS = [];

/**
 * Scan or search, over a list. A flow that keeps one Chooser mounted from step to step keeps the camera running.
 * `resolve(text)` gives `{ problem }`, or `{ choice }`; `renderRow(row, choose)` calls `choose` with its own choice.
 * `header` goes above the scanner, and `filters` below its search field.
 */
export function Chooser({
  query,
  rows,
  textOf,
  prompt,
  searchLabel,
  resolve,
  renderRow,
  onChoose,
  empty,
  noMatch,
  header,
  filters,
  camera,
}) {
  const [typed, setTyped] = useState('');
  const list = useRef(null);
  const matches = useMatches(rows, textOf, typed);
  // Each step paints its scanner first. Its rows follow in a render that a scan can interrupt.
  const areRowsDeferred = useDeferredValue(prompt, null) !== prompt;

  const choose = useCallback(
    (choice) => {
      setTyped('');
      list.current?.scrollToOffset({ offset: 0, animated: false });
      onChoose(choice);
    },
    [onChoose],
  );
  const renderChoice = useCallback((row) => renderRow(row, choose), [renderRow, choose]);

  async function onScan(text, how) {
    const { choice, problem } = await resolve(text);
    if (choice) return choose(choice);
    // Enter after a search neither picks a row nor complains. Only what looks like a code does.
    if (how.typed && !/\d{5}/.test(text)) return null;
    if (how.typed && rows?.some((row) => textOf(row).includes(text.trim().toLowerCase()))) return null;
    setTyped('');
    return problem;
  }

  const scanner = (
    <Stack>
      {header}
      <Scanner
        camera={camera}
        prompt={prompt}
        onScan={onScan}
        search={{ label: searchLabel, value: typed, onChange: setTyped }}
      />
      {filters}
    </Stack>
  );
  return (
    <QueryList
      listRef={list}
      query={query}
      rows={areRowsDeferred ? NO_ROWS : matches}
      header={scanner}
      empty={!areRowsDeferred && (typed ? noMatch : empty)}
      renderRow={renderChoice}
    />
  );
}
