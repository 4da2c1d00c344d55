import { MINUTE, Refusal } from '@twinlatch/rules';
import { rateLimit } from 'express-rate-limit';

export const tooManyRequests = () =>
  new Refusal('too_many_requests', 'Too many requests. Wait a minute and try again.', { status: 429 });

/** Counts for each user rather than each address, since a whole hospital may share one. */
export const limitEachUser = (perMinute) =>
  rateLimit({
    windowMs: MINUTE,
    limit: perMinute,
    keyGenerator: (req) => req.ctx.actor.id,
    handler: (_req, _res, next) => next(tooManyRequests()),
  });
