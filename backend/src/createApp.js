import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createContexts } from './context.js';
import { authenticate } from './middleware/authenticate.js';
import { answerFailure, unknownPath } from './middleware/failures.js';
import { jsonBody } from './middleware/jsonBody.js';
import { limitEachUser } from './middleware/rateLimit.js';
import { requestLog } from './middleware/requestLog.js';
import { handlersFor } from './middleware/serve.js';
import { routes } from './routes/index.js';

/** The server, from what an entry point hands in: `{ db, mailer, settings, log, clock? }`. */
export function createApp(parts) {
  const { settings, log } = parts;
  const newContext = createContexts(parts);
  const app = express();
  app.set('case sensitive routing', true);
  app.set('etag', false);

  app.use(requestLog(log));
  app.use(helmet());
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
    next();
  });
  app.use(jsonBody);

  const signedIn = [authenticate, limitEachUser(settings.rateLimitPerMinute)];
  for (const route of routes) app[route.method](route.path, ...handlersFor(route, signedIn));

  app.use(unknownPath);
  app.use(answerFailure(log));
  return app;
}
