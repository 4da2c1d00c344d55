import { setTimeout } from 'node:timers/promises';

const PROBE_INTERVAL_MS = 250;

/**
 * Fails calls immediately while a dependency is unresponsive, so that each does not wait for its own timeout.
 * An error that matches `isTimeout` opens the circuit. It closes when `probe` settles without such an error.
 */
export function createCircuitBreaker({ isTimeout, probe }) {
  let timeoutError = null;

  async function openUntilResponsive(error) {
    timeoutError = error;
    while (await probe().then(() => false, isTimeout)) await setTimeout(PROBE_INTERVAL_MS);
    timeoutError = null;
  }

  return async function runGuarded(call) {
    if (timeoutError) throw timeoutError;
    try {
      return await call();
    } catch (error) {
      if (!timeoutError && isTimeout(error)) void openUntilResponsive(error);
      throw error;
    }
  };
}
