import { randomUUID } from 'node:crypto';
import { insertNotice } from '../../../../backend/src/models/notices.js';
import { passHostedPage, signInByMail } from '../../../support/signIn.js';

export function createAccountSamples({ hospital, ward }) {
  const { admin, nurse } = ward;
  const createUser = () => ward.hire('Eva Lund', 'nurse', { pin: null });
  const createUserFields = () => ({
    name: 'Eva Lund',
    email: `${randomUUID()}@twinlatch.test`,
    role: 'nurse',
    ward_ids: [ward.id],
  });
  const createUserRequest = async () => ({ id: (await createUser()).id, isSingleUse: true });
  const createSessionRequest = async () => ({ actor: await hospital.signIn(nurse), isSingleUse: true });

  return {
    'POST /auth/session': async () => ({
      body: await passHostedPage(hospital, (await createUser()).email),
      required: ['code', 'code_verifier', 'redirect_uri'],
      // OAuth revokes a code that is presented with a wrong verifier or redirect URI.
      recordsRefusals: true,
      isSingleUse: true,
    }),
    'POST /auth/refresh': async () => ({
      body: { refresh_token: (await signInByMail(hospital, (await createUser()).email)).refresh_token },
      required: ['refresh_token'],
    }),
    'POST /auth/lock': createSessionRequest,
    'POST /auth/unlock': () => ({ body: { pin: admin.pin }, required: ['pin'] }),
    'POST /auth/sign-out': createSessionRequest,
    'GET /me': () => ({}),
    'POST /me/pin': () => ({
      body: { pin: admin.pin, current_pin: admin.pin },
      required: ['pin', 'current_pin'],
    }),
    'POST /me/notices/:id/dismiss': async () => {
      await insertNotice(hospital.db, { userId: admin.id, kind: 'pin_blocked' }, hospital.clock());
      const { notices } = await admin.get(`/wards/${ward.id}/home`);
      return { id: notices[0].id };
    },
    'POST /me/deletion-request': () => ({ actor: nurse }),
    'DELETE /me/deletion-request': () => ({ actor: nurse }),
    'GET /users': () => ({ query: { q: 'Amara', status: 'active', ward_id: ward.id } }),
    'POST /users': () => ({
      body: createUserFields(),
      required: ['name', 'email', 'role', 'ward_ids'],
      isSingleUse: true,
    }),
    'GET /users/:id': () => ({ id: nurse.id }),
    'PATCH /users/:id': async () => ({
      id: (await createUser()).id,
      body: { ...createUserFields(), active: true },
    }),
    'POST /users/:id/resend-invitation': createUserRequest,
    'POST /users/:id/clear-pin': createUserRequest,
    'POST /users/:id/end-sessions': createUserRequest,
    'POST /users/:id/erase': createUserRequest,
    'GET /audit-events': () => ({ query: { topic: 'people', user_id: admin.id } }),
  };
}
