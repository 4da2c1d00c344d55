import { REMOVED_USER } from '@twinlatch/rules';

/** Joins the parts of a caption that are there: "Tablet · A1 · lot K12". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const firstName = (name) => name.trim().split(/\s+/)[0];

/** "A. Okafor" */
export function shortName(name) {
  const [first, ...rest] = name.trim().split(/\s+/);
  return rest.length && name !== REMOVED_USER ? `${[...first][0]}.\u00a0${rest.join(' ')}` : name;
}

export function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  return [words[0], ...words.slice(1).slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "0:52" */
export function countdown(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
