import { insertSession } from '../../backend/src/models/sessions.js';
import { apiClient } from './apiClient.js';

/** A signed-in person: the user's fields, an API client, their `pin`, and `witness` to put in a body. */
export async function actAs(server, user, pin) {
  const { tokens } = server.newContext();
  const session = await insertSession(server.db, user.id, server.clock());
  const client = apiClient(server.url, () => tokens.sign(session, server.clock()));
  if (pin) await client.post('/me/pin', { pin });
  const record = (type) => (body) => client.operate('/transactions', { type, ...body });
  const stock = {
    dispense: record('dispense'),
    restock: record('restock'),
    waste: record('waste'),
    giveBack: record('return'),
  };
  return { ...user, ...client, ...stock, session, pin, witness: { user_id: user.id, pin } };
}
