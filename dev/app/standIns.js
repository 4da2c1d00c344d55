import { createApi, createExchange } from '@twinlatch/frontend/src/services/httpClient';
import { createStandInBackend, FIRST_ADMIN } from '../standIn/backend.js';
import { openSmallWard, STAFF } from '../standIn/smallWard.js';

/**
 * The `transport` and `signIn` to hand to createApp in place of a server, and the promise of the small `ward`
 * behind them. Signing in gives the same nurse every time.
 */
export function createStandIns({ newId, clock }) {
  const backend = createStandInBackend({ newId, clock });
  const exchange = createExchange(backend, () => {});

  async function signIn(email) {
    const { data } = await exchange({ method: 'post', path: '/auth/session', body: { code: email } });
    return { ...data.user, ...createApi((request) => exchange({ ...request, token: data.access_token })) };
  }

  const ward = signIn(FIRST_ADMIN.email).then((admin) => openSmallWard({ admin, signIn, newId }));
  return {
    ward,
    transport: (request) => ward.then(() => backend(request)),
    signIn: async () => ({ code: STAFF.nurse.email }),
  };
}
