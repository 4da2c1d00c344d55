import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import net from 'node:net';
import { WEB_ROOT } from '../../backend/src/config/webRoot.js';
import { createContexts } from '../../backend/src/context.js';
import { createApp } from '../../backend/src/createApp.js';
import { openDatabase } from '../../backend/src/lib/database.js';
import { createLog } from '../../backend/src/lib/log.js';
import { installMessageClasses } from '../../backend/src/lib/messageClasses.js';
import { migrate } from '../../backend/src/lib/migrate.js';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/lib/postgres.js';

/** A clock that runs like the real one, and can be moved. */
function movableClock() {
  let offset = 0;
  const clock = () => new Date(Date.now() + offset);
  clock.set = (instant) => (offset = new Date(instant) - Date.now());
  clock.advance = (milliseconds) => (offset += milliseconds);
  clock.reset = () => (offset = 0);
  return clock;
}

/** Copies the database `templateName`, which must have no open connection. Returns `{ name, url, drop }`. */
export async function copyDatabase(templateName) {
  const name = `twinlatch_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}

/** A database of its own, with `drop`. */
export const emptyDatabase = () => copyDatabase('template0');

/** The same, migrated. */
export async function throwawayDatabase() {
  const database = await emptyDatabase();
  await migrate({ connectionString: database.url }, createLog('error'));
  return database;
}

/** Starts the real server on a free port, on `database` or a new one; `stop` drops it. Sent mail is in `mail`. */
export async function startServer({ settings: overrides, log = createLog('error'), database } = {}) {
  database ??= await throwawayDatabase();
  const db = openDatabase({ connectionString: database.url, max: 10 }, log);
  // The app needs its URL before the HTTP server can be created, so the port is bound first.
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const mail = [];
  const settings = {
    publicUrl: url,
    appOrigins: [],
    webRoot: WEB_ROOT,
    tokenSecret: randomBytes(32).toString('hex'),
    pinPepper: randomBytes(32).toString('hex'),
    rateLimitPerMinute: 1_000_000,
    ...overrides,
  };
  const parts = {
    db,
    settings,
    log,
    clock: movableClock(),
    mailer: { send: async (message) => mail.push(message) },
  };
  const app = createApp(parts);
  const http = createServer(installMessageClasses(app), app).listen(listener);
  await once(http, 'listening');

  async function stop() {
    // Requests that are still in progress fail once the pool closes, which is not worth logging.
    log.silent = true;
    http.close();
    http.closeAllConnections();
    await db.close();
    await database.drop();
  }
  return { ...parts, url, database, mail, newContext: createContexts(parts), stop };
}
