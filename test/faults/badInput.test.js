import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_LENGTH } from '@twinlatch/rules';
import { routes } from '../../backend/src/routes/index.js';
import { openHospital } from '../support/hospital.js';
import { beginSignIn } from '../support/signIn.js';
import { createRouteChecker } from './badInput/checkRoute.js';
import { listTextFieldMutations } from './badInput/requestMutations.js';
import { createSamples } from './badInput/samples/index.js';
import { toFieldPairs } from './badInput/sendRequest.js';
import { installWriteLog } from './badInput/writeLog.js';

// npm test sends a seeded subset of the mutations. npm run test:faults passes --all.
const MUTATION_FRACTION = process.argv.includes('--all') ? 1 : 0.2;

const hospital = await openHospital();
const samples = await createSamples(hospital);
const takeChangedTables = await installWriteLog(hospital);
const checkRoute = createRouteChecker(hospital, { takeChangedTables, mutationFraction: MUTATION_FRACTION });

const getRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

test('every route has a sample request in badInput/samples', () => {
  assert.deepEqual(Object.keys(samples).sort(), routes.map(getRouteName).sort());
});

// Reads go last, so that they also meet the boundary values that the writes accepted.
const isRead = (route) => route.method === 'get';
for (const route of routes.toSorted((a, b) => isRead(a) - isRead(b))) {
  test(`${getRouteName(route)} refuses bad input and changes nothing`, async () => {
    for (const factory of [samples[getRouteName(route)]].flat()) {
      assert.deepEqual(await checkRoute(route, factory), []);
    }
  });
}

test('a body that is not UTF-8 is refused', async () => {
  const response = await fetch(`${hospital.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: Buffer.from('{"refresh_token":"Ødegård"}', 'latin1'),
  });
  assert.equal(response.status, 400);
  assert.equal((await response.json()).message, 'The body is not valid UTF-8.');
});

async function postSignInPage({ query, form }) {
  const response = await fetch(`${hospital.url}/auth/authorize?${new URLSearchParams(toFieldPairs(query))}`, {
    method: 'POST',
    body: new URLSearchParams(toFieldPairs(form)),
  });
  return { status: response.status, page: await response.text() };
}

const SIGN_IN_FORMS = {
  email: { email: hospital.admin.email },
  code: { email: hospital.admin.email, code: '0'.repeat(CODE_LENGTH) },
};

for (const [step, fields] of Object.entries(SIGN_IN_FORMS)) {
  test(`the ${step} step of the sign-in page refuses bad input and changes nothing`, async () => {
    const signIn = beginSignIn(hospital.url);
    const query = signIn.parameters;
    await signIn.askForCode(fields.email);
    await takeChangedTables();
    const mutations = [
      ...listTextFieldMutations('query', query, Object.keys(query)),
      ...listTextFieldMutations('form', fields, Object.keys(fields)),
    ];
    for (const mutation of mutations.filter(({ isInvalid }) => isInvalid)) {
      const request = { query: { ...query }, form: { step, ...fields } };
      mutation.apply(request);
      const { status, page } = await postSignInPage(request);
      assert.ok([400, 413, 422].includes(status), `${mutation.label} answered ${status}`);
      assert.match(page, /role="alert"/, mutation.label);
    }
    assert.deepEqual(await takeChangedTables(), []);
  });
}
