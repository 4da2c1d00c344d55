import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createCircuitBreaker } from '../src/lib/circuitBreaker.js';

const TIMEOUT = new Error('Timeout');

function createBreaker() {
  const dependency = new EventEmitter();
  const runGuarded = createCircuitBreaker({
    isTimeout: (error) => error === TIMEOUT,
    probe: () => once(dependency, 'response'),
  });
  const failWith = (error) =>
    assert.rejects(
      runGuarded(() => Promise.reject(error)),
      error,
    );
  return { dependency, runGuarded, failWith };
}

test('after a timeout, calls fail without being attempted', async (t) => {
  const { runGuarded, failWith } = createBreaker();
  await failWith(TIMEOUT);
  const call = t.mock.fn();
  await assert.rejects(runGuarded(call), TIMEOUT);
  assert.equal(call.mock.callCount(), 0);
});

test('calls resume when the probe gets a response', async () => {
  const { dependency, runGuarded, failWith } = createBreaker();
  await failWith(TIMEOUT);
  dependency.emit('response');
  await setImmediate();
  assert.equal(await runGuarded(() => 'result'), 'result');
});

test('an error that is no timeout does not open the circuit', async () => {
  const { runGuarded, failWith } = createBreaker();
  await failWith(new Error('Constraint violation'));
  assert.equal(await runGuarded(() => 'result'), 'result');
});
