import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// PostgreSQL's ReadyForQuery message with status "in transaction", and the command tag of a commit.
const IN_TRANSACTION_MESSAGE = Buffer.from('Z\0\0\0\x05T', 'latin1');
const COMMIT_TAG = Buffer.from('COMMIT\0');

const isInTransaction = (chunk) =>
  chunk.subarray(-IN_TRANSACTION_MESSAGE.length).equals(IN_TRANSACTION_MESSAGE);
const hasCommit = (chunk) => chunk.includes(COMMIT_TAG);

/** Starts a loopback TCP proxy in front of the database at `databaseUrl`. Its methods inject network faults. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isSilent = false;
  let trigger = null;

  function trackSocket(socket) {
    sockets.add(socket);
    // A reset is an expected result of every fault.
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client) {
    trackSocket(client);
    if (isSilent) return;
    const database = trackSocket(
      connect({ host: target.hostname, port: target.port || 5432, noDelay: true }),
    );
    client.on('data', (chunk) => isSilent || database.write(chunk));
    client.on('close', () => isSilent || database.end());
    database.on('close', () => isSilent || client.end());
    database.on('data', (chunk) => {
      if (trigger?.matches(chunk)) {
        if (trigger.resetsConnection) client.resetAndDestroy();
        trigger.resolve();
        trigger = null;
      }
      if (!isSilent && !client.destroyed) client.write(chunk);
    });
  }

  const listener = createServer({ noDelay: true }, forwardConnection);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  const destroySockets = () => sockets.forEach((socket) => socket.destroy());
  const waitForResponse = (options) => new Promise((resolve) => (trigger = { ...options, resolve }));

  function refuseConnections() {
    listener.close();
    destroySockets();
  }

  return {
    url: url.href,
    /** Resets the next connection that has an open transaction. Resolves when it has done so. */
    cutNextTransaction: () => waitForResponse({ matches: isInTransaction, resetsConnection: true }),
    /** Resets the next connection that commits, after the commit and before its response is delivered. */
    dropNextCommitResponse: () => waitForResponse({ matches: hasCommit, resetsConnection: true }),
    waitForTransaction: () => waitForResponse({ matches: isInTransaction }),
    cancelWait: () => trigger?.resolve(),
    refuseConnections,
    /** Discards all traffic and closes nothing, as a network partition does. */
    discardTraffic: () => (isSilent = true),
    /** Ends an outage. Connections from before it are reset. */
    async restoreTraffic() {
      destroySockets();
      isSilent = false;
      if (!listener.listening) await once(listener.listen(port, '127.0.0.1'), 'listening');
    },
    stop: refuseConnections,
  };
}
