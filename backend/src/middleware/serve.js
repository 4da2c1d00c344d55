import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Download } from '../lib/download.js';
import { Page } from '../lib/paging.js';
import { admit, checkCaller } from './admit.js';
import { compressJson } from './compressJson.js';
import { checkBodyParsed } from './jsonBody.js';

async function respond(res, result) {
  if (result instanceof Download) {
    if (result.inline) res.type(result.filename);
    else res.attachment(result.filename);
    await pipeline(Readable.from(result.content), res);
  } else if (result instanceof Page) {
    res.json({ status: 'success', data: result.rows, next: result.next });
  } else {
    res.json({ status: 'success', data: result ?? null });
  }
}

const requestOf = (req, route) => ({
  params: req.params,
  query: route.query ? { ...req.query } : {},
  body: req.body ?? {},
  file: req.file,
});

/** The Express handlers for one declared route. `signedIn` authenticates and limits the rate. */
export function handlersFor(route, signedIn) {
  const caller = (req, _res, next) => {
    checkCaller(route, req.ctx.actor, requestOf(req, route));
    next();
  };
  const call = async (req, res) => {
    checkBodyParsed(req);
    const request = requestOf(req, route);
    req.ctx.wardId = await admit(route, req.ctx, request);
    await respond(res, await route.handle(req.ctx, request));
  };
  return [
    ...(route.roles ? [...signedIn, caller] : []),
    ...(route.before ?? []),
    ...(route.method === 'get' ? [compressJson] : []),
    call,
  ];
}
