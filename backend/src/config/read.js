// Readers for single settings. None repeats a value in its message, since a value can be a secret.
import { readFileSync } from 'node:fs';
import { SetupError } from '../lib/command.js';

export function need(condition, message) {
  if (!condition) throw new SetupError(message);
}

export function whole(env, name, fallback, max) {
  const value = Number(env[name] || fallback);
  need(
    Number.isInteger(value) && value >= 1 && value <= max,
    `${name} must be a whole number from 1 to ${max}.`,
  );
  return value;
}

export const list = (env, name) => (env[name] ?? '').split(/[\s,]+/).filter(Boolean);

export function file(env, name) {
  try {
    return readFileSync(env[name] ?? '', 'utf8');
  } catch {
    throw new SetupError(`${name} must name a file that the server can read.`);
  }
}

/** Runs every reader, so that all problems are reported at once. */
export function readAll(readers) {
  const problems = new Set();
  const values = {};
  for (const [key, read] of Object.entries(readers)) {
    try {
      values[key] = read();
    } catch (error) {
      if (!(error instanceof SetupError)) throw error;
      problems.add(error.message);
    }
  }
  need(
    !problems.size,
    ['Some settings are missing or wrong. See docs/operating.md.', ...problems].join('\n- '),
  );
  return values;
}
