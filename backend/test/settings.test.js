import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { TLSSocket } from 'node:tls';
import pg from 'pg';
import { makeCertificate, startMailServer } from '../../test/support/tls.js';
import { readSettings } from '../src/config/settings.js';
import { createMailer } from '../src/lib/mailer.js';

const [certificate, another] = [makeCertificate(), makeCertificate('DNS:another.example.test')];
const SOUND = {
  PUBLIC_URL: 'https://twinlatch.example.test/',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.4.0/24,::1',
  DATABASE_URL: 'postgres://twinlatch:hunter2@db.example.test/twinlatch',
  SMTP_URL: 'smtp://ward%40example.test:hunter2@mail.example.test',
  MAIL_FROM: 'Twinlatch <twinlatch@example.test>',
  TOKEN_SECRET: 'a1'.repeat(16),
  PIN_PEPPER: 'b2'.repeat(16),
};
const read = (changes) => readSettings({ ...SOUND, ...changes });

/** Options that were made for another host, pointed at a server of this test. */
const pointedAt = (port, options) => ({ ...options, host: '127.0.0.1', port });

test('no needed setting has a default, and all that are missing are named at once', () => {
  for (const name of Object.keys(SOUND)) {
    assert.throws(() => readSettings({}), new RegExp(name));
    assert.throws(() => read({ [name]: '' }), new RegExp(name));
  }
  assert.equal(read().publicUrl, 'https://twinlatch.example.test');
  assert.deepEqual(read().mailServer.auth, { user: 'ward@example.test', pass: 'hunter2' });
});

test('a wrong setting is refused by name, without repeating its value', () => {
  for (const wrong of [
    { PUBLIC_URL: 'http://twinlatch.example.test' },
    { PUBLIC_URL: 'https://example.test/twinlatch' },
    { APP_ORIGINS: 'https://a.example.test,http://b.example.test' },
    { TRUSTED_PROXIES: 'true' },
    { TRUSTED_PROXIES: '0.0.0.0/0' },
    { TLS_KEY_FILE: '', TLS_CERT_FILE: certificate.certFile },
    { TLS_KEY_FILE: another.keyFile, TLS_CERT_FILE: certificate.certFile },
    { CA_FILE: `${certificate.certFile}.missing` },
    { DATABASE_URL: 'mysql://twinlatch:hunter2@localhost/twinlatch' },
    { DATABASE_URL: 'postgres://twinlatch:hunter2@localhost:port/twinlatch' },
    { SMTP_URL: `${SOUND.SMTP_URL}?ignoreTLS=true` },
    { TOKEN_SECRET: 'hunter2' },
    { PIN_PEPPER: SOUND.TOKEN_SECRET },
    { PORT: '70000' },
    { RATE_LIMIT_PER_MINUTE: 'many' },
    { LOG_LEVEL: 'loud' },
  ]) {
    const [name] = Object.keys(wrong);
    assert.throws(
      () => read(wrong),
      ({ message }) => message.includes(name) && !message.includes('hunter2'),
      name,
    );
  }
});

test('only a database on this machine is reached without TLS', () => {
  const usesTls = (place) => Boolean(read({ DATABASE_URL: `postgres://${place}` }).database.ssl);
  for (const place of ['localhost/t', '127.0.0.1/t', '[::1]/t', '/t?host=/run/postgresql'])
    assert.ok(!usesTls(place), place);
  for (const place of ['10.0.0.5/t', '127.0.0.1.example.test/t', 'localhost/t?host=db.example.test'])
    assert.ok(usesTls(place), place);
});

test('a database elsewhere must prove who it is, whatever its address asks for', async (t) => {
  let offered;
  // As much of PostgreSQL as answers the request for TLS.
  const database = createServer((socket) =>
    socket.once('data', () => {
      socket.write(offered ? 'S' : 'N');
      if (!offered) return;
      const secured = new TLSSocket(socket, { isServer: true, ...offered });
      secured.on('data', () => secured.end()).on('error', () => {});
    }),
  ).listen(0, '127.0.0.1');
  await once(database, 'listening');
  t.after(() => database.close());
  const connect = (query, env) => {
    const options = read({ DATABASE_URL: `${SOUND.DATABASE_URL}?${query}`, ...env }).database;
    return new pg.Client(pointedAt(database.address().port, options)).connect();
  };

  const genuine = makeCertificate('DNS:db.example.test');
  for (const query of ['', 'sslmode=disable', 'sslmode=no-verify', 'sslmode=require&uselibpqcompat=true']) {
    offered = null;
    await assert.rejects(connect(query), /does not support SSL/);
    offered = another;
    await assert.rejects(connect(query), /self.signed/);
    await assert.rejects(connect(query, { CA_FILE: another.certFile }), {
      code: 'ERR_TLS_CERT_ALTNAME_INVALID',
    });
    offered = genuine;
    await assert.rejects(connect(query, { CA_FILE: genuine.certFile }), /Connection terminated/);
  }
});

test('a mail server elsewhere gets nothing without TLS that can be verified', async (t) => {
  const onAuth = (_login, _session, done) => done(null, { user: 'ward' });
  const plain = await startMailServer({
    ...certificate,
    onAuth,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
  });
  const secured = await startMailServer({ ...certificate, onAuth });
  t.after(() => Promise.all([plain.stop(), secured.stop()]));
  const send = ({ port }, env) => {
    const { mailServer, mailFrom } = read(env);
    return createMailer({ mailFrom, mailServer: pointedAt(port, mailServer) }).send({
      to: 'a@example.test',
      text: 'Hello',
    });
  };
  await assert.rejects(send(plain), { code: 'ETLS' });
  await assert.rejects(send(secured), /self.signed/);
  assert.deepEqual((await send(secured, { CA_FILE: certificate.certFile })).accepted, ['a@example.test']);
});
