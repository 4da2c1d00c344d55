import { once } from 'node:events';
import { SECOND } from '@twinlatch/rules';
import { SetupError } from './command.js';

const STOP_WAIT_MS = 20 * SECOND;

/** Starts an HTTP server. `setting` is what to change if the port cannot be had. */
export async function listen(server, { port, host }, setting = 'PORT') {
  // Longer than a proxy keeps an idle connection, or it would send a request down one that is just closing.
  server.keepAliveTimeout = 75 * SECOND;
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(
      `Port ${port} cannot be used (${error.code}). Stop what holds it, or set ${setting}.`,
    );
  }
}

/** Takes no more connections, and waits for the requests that are under way. */
export async function drain(server) {
  const sweeper = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_WAIT_MS);
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  await once(server.close(), 'close');
  clearInterval(sweeper);
  clearTimeout(deadline);
}
