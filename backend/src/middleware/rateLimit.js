import { MINUTE, Refusal } from '@twinlatch/rules';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

const tooManyRequests = () =>
  new Refusal('too_many_requests', 'Too many requests. Wait a minute and try again.', { status: 429 });

const limitEach = (keyGenerator, limit) =>
  rateLimit({
    windowMs: MINUTE,
    limit,
    keyGenerator,
    // The legacy headers would overwrite Date.
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_req, _res, next) => next(tooManyRequests()),
  });

/** Counts for each user rather than each address, since a whole hospital may share one. */
export const limitEachUser = (perMinute) => limitEach((req) => req.ctx.actor.id, perMinute);

/** The caller's network address, or for IPv6 their subnet. */
export const callerOf = (req) => ipKeyGenerator(req.ip ?? '');

const ANONYMOUS_PER_MINUTE = 3000;

/** For calls made before anyone is known. The limit is one that a hospital's change of shift stays below. */
export const limitEachCaller = () => limitEach(callerOf, ANONYMOUS_PER_MINUTE);
