// npm start: the production entry.
import { existsSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { MINUTE } from '@twinlatch/rules';
import { readSettings } from './src/config/settings.js';
import { createContexts } from './src/context.js';
import { createApp } from './src/createApp.js';
import { runCommand } from './src/lib/command.js';
import { drain, listen } from './src/lib/listen.js';
import { installMessageClasses } from './src/lib/messageClasses.js';
import { openParts } from './src/openParts.js';
import { forgetExpiredSignIns } from './src/services/sessions.js';

const SWEEP_EVERY_MS = 10 * MINUTE;

await runCommand(async () => {
  const parts = await openParts(readSettings(process.env));
  const { db, mailer, settings, log } = parts;
  if (!existsSync(settings.webRoot)) log.warn('There is no web app to serve. Make it with: npm run build');
  // Those who are signed in need no mail, so the ward must not wait for it.
  mailer.check().catch((error) => log.warn(`The mail server at SMTP_URL cannot be used: ${error.message}`));

  const newContext = createContexts(parts);
  const sweep = () =>
    forgetExpiredSignIns(newContext()).catch((error) =>
      log.warn(`Old sign-ins were not swept: ${error.message}`),
    );
  await sweep();
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS);

  const app = createApp(parts);
  const messageClasses = installMessageClasses(app);
  const server = settings.certificate
    ? https.createServer({ ...settings.certificate, ...messageClasses }, app)
    : http.createServer(messageClasses, app);
  // The listeners stay, because npm passes on a signal that the terminal has already sent.
  const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await listen(server, settings);
  log.info(`Listening on port ${settings.port} for ${settings.publicUrl}`);

  await stopAsked;
  log.info('Stopping once the requests under way are answered.');
  clearInterval(sweeper);
  await drain(server);
  await db.close();
});
