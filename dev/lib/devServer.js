import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { WEB_ROOT } from '../../backend/src/config/webRoot.js';
import { createContexts } from '../../backend/src/context.js';
import { createApp } from '../../backend/src/createApp.js';
import { openDatabase } from '../../backend/src/lib/database.js';
import { createLog } from '../../backend/src/lib/log.js';
import { migrate } from '../../backend/src/lib/migrate.js';
import { inviteUser } from '../../backend/src/services/users.js';
import { prepareDemoDatabase } from './demoDatabase.js';
import { devRoutes } from './devRoutes.js';
import { createMailbox } from './mailbox.js';
import { DATABASE_URL } from './postgres.js';

export const PORT = Number(process.env.PORT ?? 4000);

export const localOrigins = (port) => [`http://localhost:${port}`, `http://127.0.0.1:${port}`];

/** The real server on the demo hospital, with a mailbox in place of a mail server. */
export async function startDevServer({ host, appOrigins = [], extraRedirects }) {
  const log = createLog(process.env.LOG_LEVEL);
  const connection = { connectionString: DATABASE_URL };
  const settings = {
    publicUrl: `http://localhost:${PORT}`,
    appOrigins: [...localOrigins(PORT), ...appOrigins],
    extraRedirects,
    webRoot: WEB_ROOT,
    tokenSecret: 'demo token secret',
    pinPepper: 'demo PIN pepper',
    rateLimitPerMinute: Number(process.env.RATE_LIMIT_PER_MINUTE ?? 1200),
  };
  const parts = { db: openDatabase(connection, log), mailer: createMailbox(), settings, log };

  await prepareDemoDatabase({ reset: process.argv.includes('--reset') }, async (isNew) => {
    await migrate(connection, log);
    if (!isNew) return;
    console.log('Loading the demo hospital…');
    const admin = { name: 'Nora Lindqvist', email: 'admin@twinlatch.test', role: 'admin', ward_ids: [] };
    await inviteUser(createContexts(parts)(), admin);
  });

  const app = createApp(parts);
  const dev = express().use('/dev', devRoutes(parts));
  const server = createServer((req, res) => (/^\/dev\b/.test(req.url) ? dev : app)(req, res));
  await once(server.listen(PORT, host), 'listening');
}
