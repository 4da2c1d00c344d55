// The client side of the server that globalSetup.mjs starts for this platform.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createTransport } from '../src/services/transport';

// A response reaches the screen over several turns of the event loop: query notification, render, effects.
const QUIET_TURN_COUNT = 10;

const fixtures = JSON.parse(readFileSync(process.env.DEMO_FIXTURES_PATH, 'utf8'));
const { url, sessionsByLogin } = fixtures[Platform.OS];
export const { records, paramsByView } = fixtures[Platform.OS];

const sendRequest = createTransport(url);
const pendingResponses = new Set();

/** The app's transport. A sign-in whose grant is `{ login }` skips the hosted page. */
export async function sendToDemoServer(request) {
  if (request.path === '/auth/session') {
    return {
      status: 200,
      headers: {},
      body: { status: 'success', data: sessionsByLogin[request.body.login] },
    };
  }
  const response = sendRequest(request);
  pendingResponses.add(response);
  return response.finally(() => pendingResponses.delete(response));
}

/** Resolves when the app has rendered every response, and has made no further request. */
export async function waitUntilIdle() {
  let quietTurns = 0;
  while (quietTurns < QUIET_TURN_COUNT) {
    quietTurns = pendingResponses.size > 0 ? 0 : quietTurns + 1;
    await Promise.allSettled(pendingResponses);
    await sleep(1);
  }
}
