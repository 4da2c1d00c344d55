import { Fragment, useCallback, useEffect, useRef, useState } from 'react';
import { useInFront } from '../../hooks/navigation';
import { useNoteActivity } from '../../hooks/session';
import { buzzRefused, tick } from '../../services/haptics';
import { Notice, SearchField, Stack } from '../common';
import { TypingScanner } from './TypingScanner';
import { Viewfinder } from './Viewfinder';

// The camera reports a code several times a second. It counts again only after it has been out of sight.
const OUT_OF_SIGHT_MS = 2000;

/**
 * The one way to read a code: the camera, a scanner that types, or the field beneath them.
 *
 * `onScan(text, { typed })` gets each read, and whatever is entered in the field. It may be async, and
 * answers with a message if the code cannot be used. `search`, if any, is `{ label, value, onChange }`. While that
 * holds text the camera folds away, to leave room for results; `camera={false}` leaves it out.
 */
export function Scanner({ prompt, onScan, search, camera = true }) {
  const inFront = useInFront();
  const noteActivity = useNoteActivity();
  const [problem, setProblem] = useState(null);
  const lastSeen = useRef(new Map());
  const latest = useRef(null);

  async function take(text, typed = false) {
    noteActivity();
    if (!typed) tick();
    const message = await onScan(text, { typed });
    setProblem(message ? { message, prompt } : null);
    if (message) buzzRefused();
  }
  useEffect(() => {
    latest.current = take;
  });

  const onCameraRead = useCallback((text) => {
    const fresh = Date.now() - (lastSeen.current.get(text) ?? 0) > OUT_OF_SIGHT_MS;
    lastSeen.current.set(text, Date.now());
    if (fresh) latest.current(text);
  }, []);

  function type(text) {
    setProblem(null);
    search.onChange(text);
  }

  // With no field it may show nothing at all, and must then leave no gap.
  const Frame = search ? Stack : Fragment;
  return (
    <Frame>
      {camera && !search?.value && <Viewfinder prompt={prompt} onRead={onCameraRead} running={inFront} />}
      {problem?.prompt === prompt && (
        <Notice alert tone="danger">
          {problem.message}
        </Notice>
      )}
      {search && (
        <SearchField
          {...search}
          onChange={type}
          onSubmitEditing={({ nativeEvent: { text } }) => text.trim() && take(text, true)}
        />
      )}
      {inFront && (
        <TypingScanner
          onRead={take}
          onSeparatorInField={(separator) => search && type(search.value + separator)}
        />
      )}
    </Frame>
  );
}
