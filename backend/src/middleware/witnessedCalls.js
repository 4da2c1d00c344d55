import { randomUUID } from 'node:crypto';
import { badField } from '@twinlatch/rules';
import { match } from 'path-to-regexp';
import { admit, checkCaller } from './admit.js';

/** Gives a function that finds the route of a call to be witnessed, and admits it as if it had been sent. */
export function witnessedCallFinder(routes) {
  const candidates = routes
    .filter((route) => route.witnessed)
    .map((route) => ({
      route,
      matches: match(route.path, { decode: false, sensitive: true, trailing: false }),
    }));

  return async (ctx, { path, body }) => {
    const { route, matches } = candidates.find((candidate) => candidate.matches(path)) ?? {};
    if (!route)
      throw badField('path', 'invalid_input', 'That is not a call that takes a witness.', { status: 400 });
    const request = { params: matches(path).params, query: {}, body: { client_id: randomUUID(), ...body } };
    checkCaller(route, ctx.actor, request);
    return { path, request, handle: route.handle, wardId: await admit(route, ctx, request) };
  };
}
