import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { SECOND } from '@twinlatch/rules';
import { fromApp } from '../support/phone.js';

const { createApi, createExchange } = await fromApp('services/httpClient');
const { createTransport } = await fromApp('services/transport');

async function apiOf(t, answer) {
  const server = createServer((_req, res) => answer(res)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const transport = createTransport(`http://127.0.0.1:${server.address().port}`);
  return { server, ...createApi(createExchange(transport, () => {})) };
}

test('a server that starts to answer and then stalls is given 15 s', async (t) => {
  const api = await apiOf(t, (res) => res.write('{'));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const reading = api.get('/me');
  await once(api.server, 'request');
  t.mock.timers.tick(15 * SECOND);
  await assert.rejects(reading, { name: 'Unreachable', reason: 'timeout' });
});

for (const [status, type, body] of [
  [200, 'text/html', '<h1>Accept our terms</h1>'],
  [403, 'application/json', '{"message":"Forbidden"}'],
  [404, 'text/plain', ''],
]) {
  test(`a stranger's ${status} in ${type} is neither data, a file nor a refusal`, async (t) => {
    const api = await apiOf(t, (res) => res.writeHead(status, { 'content-type': type }).end(body));
    await assert.rejects(api.post('/transactions'), { name: 'Unreachable' });
    await assert.rejects(api.download('/register.pdf'), { name: 'Unreachable' });
  });
}

test('a download keeps its bytes, type and accented name', async (t) => {
  const disposition = `attachment; filename="S?r.csv"; filename*=UTF-8''S%C3%B8r.csv`;
  const api = await apiOf(t, (res) =>
    res
      .writeHead(200, { 'content-type': 'text/csv; charset=utf-8', 'content-disposition': disposition })
      .end('a'),
  );
  assert.deepEqual(await api.download('/file'), {
    bytes: Uint8Array.of(97),
    filename: 'Sør.csv',
    type: 'text/csv',
  });
});
