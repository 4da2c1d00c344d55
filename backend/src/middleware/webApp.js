import compression from 'compression';
import express from 'express';
import { webAppPolicy } from './headers.js';

// The export puts a hash of the content in these files' names.
const NEVER_CHANGES = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const setHeaders = (res, file) =>
  res.setHeader(
    'Cache-Control',
    NEVER_CHANGES.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Serves the web build in `root`. Its own addresses are `/` and those under `/app`. */
export function webApp(root) {
  const router = express.Router({ caseSensitive: true });
  router.get('/app{/*screen}', (req, _res, next) => {
    req.url = '/index.html';
    next();
  });
  router.use(webAppPolicy, compression(), express.static(root, { redirect: false, setHeaders }));
  return router;
}
