const GROUP_SEPARATOR = '\u001d';

// Only the latest watcher hears a key, so a PIN is never also typed into the pad behind it.
const watchers = [];

function keyOf(event) {
  // Scanners type GS1's separator as Ctrl+]. Ctrl with Alt is AltGr, which types ordinary characters.
  if (event.ctrlKey && !event.altKey)
    return event.key === ']' || event.code === 'BracketRight' ? GROUP_SEPARATOR : null;
  return event.metaKey ? null : event.key;
}

function hear(event) {
  const key = keyOf(event);
  const inField = event.target.matches?.('input, textarea');
  if (
    !key ||
    (inField && key !== GROUP_SEPARATOR) ||
    !watchers.at(-1)(key, { inField, timeStamp: event.timeStamp })
  )
    return;
  event.preventDefault();
  event.stopPropagation();
}

/** Calls `onKey` with keys that no field takes. It answers true for a key that it has used. */
export function watchKeys(onKey) {
  watchers.push(onKey);
  document.addEventListener('keydown', hear, true);
  return () => {
    watchers.splice(watchers.indexOf(onKey), 1);
    if (!watchers.length) document.removeEventListener('keydown', hear, true);
  };
}
