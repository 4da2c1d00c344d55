import { createServer } from 'node:http';
import express from 'express';
import { readLogLevel, readPort, readRateLimit } from '../../backend/src/config/settings.js';
import { WEB_ROOT } from '../../backend/src/config/webRoot.js';
import { createApp } from '../../backend/src/createApp.js';
import { SetupError } from '../../backend/src/lib/command.js';
import { openDatabase } from '../../backend/src/lib/database.js';
import { listen } from '../../backend/src/lib/listen.js';
import { createLog } from '../../backend/src/lib/log.js';
import { installMessageClasses } from '../../backend/src/lib/messageClasses.js';
import { migrate } from '../../backend/src/lib/migrate.js';
import { loadDemo } from '../demo/index.js';
import { prepareDemoDatabase } from './demoDatabase.js';
import { devRoutes } from './devRoutes.js';
import { createMailbox } from './mailbox.js';
import { DATABASE_URL } from './postgres.js';

export const localOrigins = (port) => [`http://localhost:${port}`, `http://127.0.0.1:${port}`];

/**
 * The real server on the demo hospital, with a mailbox in place of a mail server. Gives its address.
 * `app` says where the app runs, if not on this server: `{ origins, browserUrl, phoneUrl }`.
 */
export async function startDevServer({ host, logLevel, app = { origins: [], browserUrl: '/' } }) {
  const { env, argv } = process;
  const port = readPort(env);
  const log = createLog(readLogLevel(env, logLevel));
  const connection = { connectionString: DATABASE_URL };
  const settings = {
    publicUrl: `http://localhost:${port}`,
    appOrigins: [...localOrigins(port), ...app.origins],
    extraRedirects: app.phoneUrl && [`${app.phoneUrl}/--/signed-in`],
    webRoot: WEB_ROOT,
    tokenSecret: 'demo token secret',
    pinPepper: 'demo PIN pepper',
    rateLimitPerMinute: readRateLimit(env),
  };
  const parts = { db: openDatabase(connection, log), mailer: createMailbox(), settings, log };

  await prepareDemoDatabase({ reset: argv.includes('--reset') }, async (isNew) => {
    await migrate(connection, log).catch((error) => {
      if (isNew) throw error;
      throw new SetupError(
        `The demo database cannot be migrated (${error.message}). Start it afresh with: npm run dev -- --reset`,
      );
    });
    if (!isNew) return;
    console.log('Loading the demo hospital. This happens once.');
    await loadDemo(parts);
  });

  const real = createApp(parts);
  const dev = express().use('/dev', devRoutes(parts, app));
  await listen(
    createServer(installMessageClasses(real), (req, res) =>
      (/^\/dev\b/.test(req.url) ? dev : real)(req, res),
    ),
    { port, host },
  );
  return settings.publicUrl;
}
