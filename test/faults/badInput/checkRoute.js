import { randomUUID } from 'node:crypto';
import { seededRandom } from '../../../dev/demo/random.js';
import { listMutations } from './requestMutations.js';
import { sendRequest } from './sendRequest.js';

// Any other 4xx means that the request was stopped before its input was read.
const REFUSAL_STATUSES = [400, 404, 409, 413, 415, 422];
const INTERNAL_DETAIL = /undefined|\[object |NaN|Infinity|must be a `|violates|syntax/;

function findProblem({ route, sample, isInvalid }, { status, text }, changedTables) {
  if (status === 200) return isInvalid ? 'was accepted' : null;
  const isRefusedGrant = status === 401 && !route.roles;
  if (!REFUSAL_STATUSES.includes(status) && !isRefusedGrant) return `answered ${status}`;
  const { code, message } = JSON.parse(text);
  if (!code || !message || INTERNAL_DETAIL.test(message)) return `has an unclear refusal: ${text}`;
  const mayWrite = sample.recordsRefusals && !isInvalid;
  return changedTables.length && !mayWrite ? `was refused but changed ${changedTables}` : null;
}

/** Returns a function that sends `mutationFraction` of a sample's mutations to its route, and lists the problems. */
export function createRouteChecker(hospital, { takeChangedTables, mutationFraction }) {
  const { tokens } = hospital.newContext();

  async function createSample(factory) {
    const sample = { actor: hospital.admin, query: {}, body: {}, required: [], ...(await factory()) };
    await takeChangedTables();
    return { ...sample, token: tokens.sign(sample.actor.session, hospital.clock()) };
  }

  function sendCopy(route, { id, query, body, form, file, token }, mutation) {
    const request = { ...structuredClone({ query, body, form }), id, file, token };
    if (body.client_id) request.body.client_id = randomUUID();
    mutation?.apply(request);
    return sendRequest(hospital.url, route, request);
  }

  return async function checkRoute(route, factory) {
    const problems = [];
    let sample = await createSample(factory);
    const random = seededRandom(`${route.method} ${route.path}`);
    const mutations = listMutations(route, sample).filter(() => random.chance(mutationFraction));
    for (const [index, mutation] of mutations.entries()) {
      const response = await sendCopy(route, sample, mutation);
      const changedTables = await takeChangedTables();
      const problem = findProblem({ route, sample, ...mutation }, response, changedTables);
      if (problem) problems.push(`${mutation.label} ${problem}`);
      const isUsedUp =
        (sample.isSingleUse && changedTables.length) || (index + 1) % sample.maxRequestCount === 0;
      if (isUsedUp) sample = await createSample(factory);
    }
    // This shows that each refusal was caused by its mutation.
    const { status, text } = await sendCopy(route, sample);
    if (status !== 200) problems.push(`The unmodified sample answered ${status}: ${text}`);
    return problems;
  };
}
