import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, REFRESH_LIFE_MS, refreshTokenUse } from '../src/index.js';

/** A session's tokens as the server keeps them. `trade` gives a successor, or why there is none. */
function newSession() {
  let [now, made, spentHash] = [0, 0, null];
  const issue = () => ({ hash: `t${(made += 1)}`, parent_hash: spentHash, created_at: now, spent_at: null });
  function trade(token, after) {
    now += after;
    const use = refreshTokenUse(token, spentHash, now);
    if (use === 'next') [spentHash, token.spent_at] = [token.hash, now];
    return ['next', 'retry'].includes(use) ? issue() : use;
  }
  return { first: issue(), trade };
}

const wait = fc.integer({ min: 2 * MINUTE, max: 12 * HOUR });
const check = (...property) => fc.assert(fc.property(...property), { seed: 4 });

test('an app is never signed out by lost answers or parallel calls, whichever answer it keeps', () => {
  const round = fc.record({ after: wait, calls: fc.integer({ min: 1, max: 4 }), kept: fc.nat(5) });
  check(fc.array(round, { maxLength: 20 }), (rounds) => {
    const { first, trade } = newSession();
    rounds.reduce((held, { after, calls, kept }) => {
      const answers = Array.from({ length: calls }, (_, index) => trade(held, index ? 0 : after));
      assert.ok(answers.every((answer) => answer.hash));
      return answers[kept] ?? held;
    }, first);
  });
});

test('two parties cannot both go on from one token', () => {
  check(fc.shuffledSubarray([0, 0, 1, 1], { minLength: 4 }), wait, (turns, after) => {
    const { first, trade } = newSession();
    const held = [first, first];
    assert.ok(turns.some((party) => (held[party] = trade(held[party], after)) === 'replay'));
  });
});

test('a refresh token lasts to the end of its life and no longer', () => {
  const [kept, left] = [newSession(), newSession()];
  assert.ok(kept.trade(kept.first, REFRESH_LIFE_MS).hash);
  assert.equal(left.trade(left.first, REFRESH_LIFE_MS + 1), 'expired');
});
