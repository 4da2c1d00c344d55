import { createPinHasher } from './lib/pinHasher.js';
import { createAccessTokens } from './lib/tokens.js';

/**
 * Makes the `ctx` that every service takes first: the server's parts, the time of the request,
 * and once they are known the `actor` who asks and the `wardId` that the request is about.
 */
export function createContexts({ db, mailer, settings, log, clock = () => new Date() }) {
  const tokens = createAccessTokens(settings.tokenSecret);
  const pinHasher = createPinHasher(settings.pinPepper);
  return ({ path = null, actor = null } = {}) => ({
    db,
    mailer,
    settings,
    log,
    tokens,
    pinHasher,
    now: clock(),
    path,
    actor,
    wardId: null,
  });
}
