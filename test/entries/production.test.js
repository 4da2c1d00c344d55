// Runs the operator's own programs. RELEASE_FOLDER points them at another checkout, such as one without dev/.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import pg from 'pg';
import { Agent, setGlobalDispatcher } from 'undici';
import { apiClient } from '../../dev/lib/apiClient.js';
import { administer } from '../../dev/lib/postgres.js';
import { waitUntil } from '../support/waitUntil.js';
import { MORPHINE } from '../support/hospital.js';
import { freePort, runProgram } from '../support/programs.js';
import { emptyDatabase } from '../support/server.js';
import { beginSignIn, codeIn } from '../support/signIn.js';
import { makeCertificate, startMailServer } from '../support/tls.js';

const certificate = makeCertificate();
setGlobalDispatcher(new Agent({ connect: { ca: certificate.cert } }));

const SETTINGS = {
  HOST: '127.0.0.1',
  PUBLIC_URL: 'https://twinlatch.example.test',
  TLS_CERT_FILE: certificate.certFile,
  TLS_KEY_FILE: certificate.keyFile,
  CA_FILE: certificate.certFile,
  MAIL_FROM: 'Twinlatch <twinlatch@example.test>',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  PIN_PEPPER: randomBytes(32).toString('hex'),
  LOG_LEVEL: 'debug',
};
const NO_CERTIFICATE = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };
const [PIN, WITNESS_PIN, MAIL_PASSWORD] = ['846027', '730264', 'mail-password'];

/** An empty database and a mail server, with ways to run the programs on them. */
async function newSite(t) {
  const database = await emptyDatabase();
  const onAuth = ({ password }, _session, done) => done(null, { user: password === MAIL_PASSWORD });
  const mail = await startMailServer({ ...certificate, secure: true, onAuth });
  t.after(() => Promise.all([mail.stop(), database.drop()]));
  const env = {
    ...SETTINGS,
    DATABASE_URL: database.url,
    SMTP_URL: `smtps://ward:${MAIL_PASSWORD}@127.0.0.1:${mail.port}`,
  };
  const run = (args, changes) =>
    runProgram(t, args, { env: { ...env, ...changes }, cwd: process.env.RELEASE_FOLDER });

  async function start(changes) {
    const port = await freePort();
    const server = run(['backend/server.js'], { PORT: port, ...changes });
    await server.printed(/Listening/);
    return { ...server, url: `${changes?.TRUSTED_PROXIES ? 'http' : 'https'}://127.0.0.1:${port}` };
  }

  async function signIn({ url }, email) {
    const page = beginSignIn(url);
    const [message] = await Promise.all([mail.next(), page.askForCode(email)]);
    const grant = page.grantFrom(await page.enterCode(email, codeIn(message)));
    const {
      user,
      access_token: access,
      refresh_token: refresh,
    } = await apiClient(url).post('/auth/session', grant);
    return {
      ...user,
      ...apiClient(url, access),
      secrets: [codeIn(message), grant.code, access, refresh, email],
    };
  }
  return { database, mail, run, start, signIn };
}

const invite = (site, ...args) => site.run(['backend/scripts/inviteAdmin.js', ...args]).ended;

test('a hospital goes from an empty database to a witnessed dose, and comes back from a backup', async (t) => {
  const site = await newSite(t);
  const server = await site.start();
  const [invitation, invited] = await Promise.all([
    site.mail.next(),
    invite(site, 'Nora Lindqvist', 'Nora@example.test'),
  ]);
  assert.equal(invited.code, 0, invited.output);
  assert.ok(invitation.text.includes(SETTINGS.PUBLIC_URL));

  const admin = await site.signIn(server, invitation.to);
  await admin.post('/me/pin', { pin: PIN });
  const ward = await admin.post('/wards', { name: 'Ward 4', time_zone: 'Europe/Oslo' });
  const jonas = { name: 'Jonas Berg', email: 'jonas@example.test', role: 'nurse', ward_ids: [ward.id] };
  await admin.post('/users', jonas);
  const nurse = await site.signIn(server, jonas.email);
  await nurse.post('/me/pin', { pin: WITNESS_PIN });
  const unit = await admin.post(`/wards/${ward.id}/units`, { name: 'Cabinet', type: 'drug_cabinet' });
  const item = await admin.post('/items', MORPHINE);
  const shelf = await admin.post(`/units/${unit.id}/compartments`, {
    label: 'A1',
    item_id: item.id,
    par_level: 5,
    max_level: 20,
  });
  await admin.post('/patients', {
    ward_id: ward.id,
    mrn: '0048213',
    name: 'Elena Horvat',
    birth_date: '1958-03-14',
  });
  const [patient] = await admin.get(`/patients?ward_id=${ward.id}&q=horv`);
  const signed = { compartment_id: shelf.id, witness: { user_id: nurse.id, pin: WITNESS_PIN } };
  const expiry = `${new Date().getFullYear() + 2}-03-31`;
  await admin.operate('/transactions', { ...signed, type: 'restock', quantity: 10, lot: 'A', expiry });
  const dose = { ...signed, type: 'dispense', quantity: 2, patient_id: patient.id };
  const [entry] = (await admin.operate('/transactions', dose)).entries;
  assert.deepEqual([entry.balance, entry.witness_id], [8, nurse.id]);

  await t.test('it serves the web app, and nothing of the dev server', async () => {
    const page = await fetch(server.url);
    assert.match(await page.text(), /<title>Twinlatch/);
    assert.match(page.headers.get('strict-transport-security'), /max-age/);
    await assert.rejects(admin.post('/dev/session', { email: admin.email }), { status: 404 });
  });

  await t.test('its log holds no PIN, code, token, password, name or search text', async () => {
    const { code, output } = await server.stop();
    assert.equal(code, 0);
    assert.match(output, /POST \/transactions 200/);
    const settings = [MAIL_PASSWORD, SETTINGS.TOKEN_SECRET, SETTINGS.PIN_PEPPER];
    for (const secret of [
      PIN,
      WITNESS_PIN,
      'Elena',
      'horv',
      patient.mrn,
      ...settings,
      ...admin.secrets,
      ...nurse.secrets,
    ])
      assert.ok(!output.includes(secret), secret);
  });

  const skip = !process.env.CI && spawnSync('pg_dump', ['--version']).error && 'pg_dump is not on PATH';
  await t.test('a dump restored into a new database verifies, and the ward goes on', { skip }, async () => {
    const restored = await newSite(t);
    const dump = execFileSync('pg_dump', ['--format=custom', site.database.url]);
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', restored.database.url], {
      input: dump,
    });
    const verify = () => restored.run(['backend/scripts/verify.js']).ended;
    const { code, output } = await verify();
    assert.match(output, /is intact.*entries: 2/);
    assert.equal(code, 0);

    const again = await restored.signIn(await restored.start(), admin.email);
    assert.equal((await again.operate('/transactions', dose)).entries[0].balance, 6);
    const rewrite = "update transactions set occurred_at = occurred_at - interval '1 day'";
    await assert.rejects(administer(rewrite, restored.database.name), /append-only/);
    await administer(`alter table transactions disable trigger user; ${rewrite}`, restored.database.name);
    assert.equal((await verify()).code, 1);
  });
});

test('with a wrong set-up the programs stop, and say why without a stack', async (t) => {
  const site = await newSite(t);
  const nowhere = `127.0.0.1:${await freePort()}`;
  const serve = (changes) => site.run(['backend/server.js'], changes).ended;
  const unmailed = site.run(['backend/scripts/inviteAdmin.js', 'Nora', 'nora@example.test'], {
    SMTP_URL: `smtp://${nowhere}`,
  }).ended;
  for (const [ended, message] of [
    [serve(NO_CERTIFICATE), /All traffic must use TLS/],
    [serve({ DATABASE_URL: `postgres://${nowhere}/twinlatch` }), /DATABASE_URL cannot be used/],
    [invite(site, 'Nora'), /Usage/],
    [invite(site, 'nora@example.test', 'Nora'), /Enter an email address/],
    [unmailed, /is now an admin[^]*Check SMTP_URL/],
    [unmailed.then(() => invite(site, 'Nora', 'nora@example.test')), /already been invited/],
  ]) {
    const { code, output } = await ended;
    assert.match(output, message);
    assert.doesNotMatch(output, /^\s+at /m);
    assert.equal(code, 1);
  }
});

test('instances that start together migrate once, and believe only the proxy that is named', async (t) => {
  const site = await newSite(t);
  const behind = (proxy) => site.start({ ...NO_CERTIFICATE, TRUSTED_PROXIES: proxy });
  const servers = await Promise.all([behind('127.0.0.1'), behind('192.0.2.0/24')]);
  const statuses = (path, protocol) =>
    Promise.all(
      servers.map(
        async ({ url }) => (await fetch(url + path, { headers: { 'x-forwarded-proto': protocol } })).status,
      ),
    );
  assert.deepEqual(await statuses('/me', 'https'), [401, 403]);
  assert.deepEqual(await statuses('/me', 'http'), [403, 403]);
  assert.deepEqual(await statuses('/health', 'http'), [200, 200]);

  await t.test('they outlive their database going away', async () => {
    const { name } = site.database;
    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    assert.deepEqual(await statuses('/health', 'http'), [503, 503]);
    assert.deepEqual(await statuses('/health/live', 'http'), [200, 200]);
    await administer(`alter database ${name} allow_connections true`);
    assert.deepEqual(await statuses('/health', 'http'), [200, 200]);
  });

  const ends = await Promise.all(servers.map((server) => server.stop()));
  assert.equal(ends.filter(({ output }) => output.includes('Migrated: ')).length, 1);
});

test('a stop takes no new request, and answers the one that is under way', async (t) => {
  const site = await newSite(t);
  const server = await site.start();
  const blocker = new pg.Client(site.database.url);
  await blocker.connect();
  await blocker.query('begin; lock table refresh_tokens');
  const underWay = apiClient(server.url).send('POST', '/auth/refresh', { refresh_token: 'unknown' });
  const waiting = "select from pg_locks where not granted and relation = 'refresh_tokens'::regclass";
  await waitUntil(async () => (await blocker.query(waiting)).rowCount);

  const ended = server.stop();
  await server.printed(/Stopping/);
  await assert.rejects(fetch(`${server.url}/health`));
  await blocker.end();
  assert.equal((await underWay).status, 401);
  assert.equal((await ended).code, 0);
});
