import { fileURLToPath } from 'node:url';
import { notFound } from '@twinlatch/rules';
import express from 'express';
import { createContexts } from '../../backend/src/context.js';
import { answerFailure } from '../../backend/src/middleware/failures.js';
import { findUserByEmail } from '../../backend/src/models/users.js';
import { openSession } from '../../backend/src/services/sessions.js';
import { devPage, mailList } from '../page/index.js';
import { scanPage } from '../scanPage.js';

/** What the dev server has under /dev, and the production server lacks. */
export function devRoutes(parts, app) {
  const { db, mailer, log } = parts;
  const newContext = createContexts(parts);
  const router = express.Router();

  router.post('/session', express.json(), async (req, res) => {
    const user = await findUserByEmail(db, String(req.body?.email).trim().toLowerCase());
    if (!user) throw notFound('user');
    res.json({ status: 'success', data: await openSession(newContext(), user.id, { locksWhenIdle: false }) });
  });
  router.get('/mail', (_req, res) => res.json({ status: 'success', data: mailer.messages }));

  router.get('/', async (_req, res) => res.send(String(await devPage(app, mailer.messages))));
  router.get('/mail-list', (_req, res) => res.send(String(mailList(mailer.messages))));
  router.get('/scan', async (_req, res) => res.send(String(await scanPage(db))));
  router.use('/assets', express.static(fileURLToPath(new URL('../page/assets', import.meta.url))));

  return router.use(answerFailure(log));
}
