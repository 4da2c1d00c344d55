// Reads the source maps of two Expo exports: the real app's, and the stand-in app's as proof that the check can fail.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [release, standIn] = process.argv.slice(2);

function sourcesOf(exported, platform) {
  const folder = join(exported, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name))).sources);
}

const mustNotShip = (source) => /^\/(dev|test|bench|backend|frontend\/test)\//.test(source);

assert.ok(
  sourcesOf(standIn, 'web').some(mustNotShip),
  'The check does not see dev/ even in the stand-in app.',
);

for (const platform of ['android', 'ios', 'web']) {
  const sources = sourcesOf(release, platform);
  assert.ok(sources.includes('/frontend/index.js'), `The ${platform} bundle lacks the production entry.`);
  assert.deepEqual(sources.filter(mustNotShip), []);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
