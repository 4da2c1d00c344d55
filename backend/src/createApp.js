import cors from 'cors';
import express from 'express';
import { createContexts } from './context.js';
import { authenticate } from './middleware/authenticate.js';
import { answerFailure, unknownPath } from './middleware/failures.js';
import { safeHeaders } from './middleware/headers.js';
import { jsonBody } from './middleware/jsonBody.js';
import { limitEachCaller, limitEachUser } from './middleware/rateLimit.js';
import { requestLog } from './middleware/requestLog.js';
import { requireTls } from './middleware/requireTls.js';
import { handlersFor } from './middleware/serve.js';
import { webApp } from './middleware/webApp.js';
import { routes } from './routes/index.js';
import { signInPage } from './routes/signInPage.js';

/** The server, from what an entry point hands in: `{ db, mailer, settings, log, clock? }`. */
export function createApp(parts) {
  const { settings, log } = parts;
  const newContext = createContexts(parts);
  const app = express();
  app.set('case sensitive routing', true);
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies ?? []);

  app.use(requestLog(log));
  app.use(safeHeaders);
  if (settings.publicUrl.startsWith('https:')) app.use(requireTls);
  app.use(
    cors({
      origin: settings.appOrigins,
      maxAge: 7200,
      exposedHeaders: ['Content-Disposition', 'Date', 'Retry-After'],
    }),
  );
  app.use((req, res, next) => {
    req.ctx = newContext({ path: req.path });
    res.setHeader('Cache-Control', 'no-store');
    // The app sets its clock by this, so it comes from the clock that the rules go by.
    res.setHeader('Date', req.ctx.now.toUTCString());
    next();
  });
  app.use(['/auth/session', '/auth/refresh'], limitEachCaller());
  app.use(jsonBody);

  const signedIn = [authenticate, limitEachUser(settings.rateLimitPerMinute)];
  for (const route of routes) app[route.method](route.path, ...handlersFor(route, signedIn));

  app.use(signInPage(settings));
  if (settings.webRoot) app.use(webApp(settings.webRoot));
  app.use(unknownPath);
  app.use(answerFailure(log));
  return app;
}
