import { forbidden } from '@twinlatch/rules';

/** Refuses what came in the clear, or around the proxy. A load balancer may ask about health directly. */
export function requireTls(req, _res, next) {
  if (!req.secure && !/^\/health(\/live)?$/.test(req.path))
    throw forbidden('tls_required', 'Use the https address.');
  next();
}
