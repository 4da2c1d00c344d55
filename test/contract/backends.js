// The real server and the stand-in, each behind the app's own HTTP client.
import { randomUUID } from 'node:crypto';
import { findUserByEmail } from '../../backend/src/models/users.js';
import { openSession } from '../../backend/src/services/sessions.js';
import { createStandInBackend, FIRST_ADMIN } from '../../dev/standIn/backend.js';
import { openSmallWard } from '../../dev/standIn/smallWard.js';
import { openHospital } from '../support/hospital.js';
import { fromApp } from '../support/phone.js';

const { createApi, createExchange } = await fromApp('services/httpClient');
const { createTransport } = await fromApp('services/transport');

async function behind(transport, startSession) {
  const exchange = createExchange(transport, () => {});
  const apiWith = (token) => createApi((request) => exchange({ ...request, token }));

  async function signIn(email) {
    const { user, ...tokens } = await startSession(email, apiWith());
    const api = apiWith(tokens.access_token);
    const operate = (path, body) => api.post(path, { client_id: randomUUID(), ...body });
    return { ...user, ...api, tokens, operate, record: (body) => operate('/transactions', body) };
  }

  const admin = await signIn(FIRST_ADMIN.email);
  return { ...(await openSmallWard({ admin, signIn, newId: randomUUID })), apiWith, signIn };
}

export async function openBackends() {
  const hospital = await openHospital();
  const { clock } = hospital;
  const backends = {
    'the real server': await behind(createTransport(hospital.url), async (email) =>
      openSession(hospital.newContext(), (await findUserByEmail(hospital.db, email)).id),
    ),
    'the stand-in': await behind(createStandInBackend({ newId: randomUUID, clock }), (email, api) =>
      api.post('/auth/session', { code: email }),
    ),
  };
  return { backends, clock };
}
