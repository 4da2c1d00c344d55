import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { VIEWS } from './views.js';

const AREAS_DIRECTORY = new URL('../../frontend/src/navigation/areas/', import.meta.url);

/** Node cannot import the screen registry, whose components are JSX, so the paths are read from its source. */
function readRegisteredPaths() {
  return readdirSync(AREAS_DIRECTORY)
    .map((filename) => readFileSync(new URL(filename, AREAS_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/path: '([^']+)'/g)].map(([, path]) => path));
}

test('views.js opens exactly the registered screens', () => {
  const listedPaths = VIEWS.filter((view) => view.login).map((view) => view.path);
  assert.deepEqual(new Set(listedPaths), new Set(readRegisteredPaths()));
});
