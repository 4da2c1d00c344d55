import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { CODE_LIFE_MS, CODE_TRIES, CODE_WINDOW_MS, SECOND } from '@twinlatch/rules';
import { openHospital } from '../../test/support/hospital.js';
import { beginSignIn, codeIn, signInByMail } from '../../test/support/signIn.js';

const hospital = await openHospital({ settings: { trustedProxies: ['127.0.0.1'] } });
const { admin, mail, clock, url } = hospital;
afterEach(() => clock.reset());

const newcomer = () => hospital.hire('Amara Okafor', { pin: null });
const from = (address) => ({ headers: { 'x-forwarded-for': address } });
const other = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

async function awaitingCode() {
  const { id, email } = await newcomer();
  const page = beginSignIn(url);
  await page.askForCode(email);
  return { id, email, page, code: codeIn(mail.at(-1)), enter: (code) => page.enterCode(email, code) };
}

test('a mailed code leads back to the app with its state, once', async () => {
  const { page, code, enter } = await awaitingCode();
  const answers = await times(4, () => enter(code));
  const [{ location }, ...more] = answers.filter(({ status }) => status === 303);
  assert.deepEqual(more, []);
  assert.match(location.href, /^twinlatch:\/\/signed-in\?code=/);
  assert.equal(location.searchParams.get('state'), page.parameters.state);
  assert.match((await enter(code)).text, /no longer works/);
});

test('capitals and stray spaces are forgiven, and a half-typed code costs no try', async () => {
  const { email } = await newcomer();
  const [page, typed] = [beginSignIn(url), ` ${email.toUpperCase()} `];
  await page.askForCode(typed);
  const code = codeIn(mail.at(-1));
  for (const { text } of await times(CODE_TRIES, () => page.enterCode(typed, '123')))
    assert.match(text, /Enter the 8 digits/);
  assert.equal((await page.enterCode(typed, ` ${code.slice(0, 4)} ${code.slice(4)}\n`)).status, 303);
});

test('a code lasts 10 minutes', async () => {
  const [prompt, late] = [await awaitingCode(), await awaitingCode()];
  clock.advance(CODE_LIFE_MS - 20 * SECOND);
  assert.equal((await prompt.enter(prompt.code)).status, 303);
  clock.advance(20 * SECOND);
  assert.match((await late.enter(late.code)).text, /no longer works/);
});

test('five wrong tries spend a code, also when they come at once', async () => {
  const careless = await awaitingCode();
  await times(CODE_TRIES - 1, () => careless.enter(other(careless.code)));
  assert.equal((await careless.enter(careless.code)).status, 303);

  const { code, enter } = await awaitingCode();
  const answers = await times(20, () => enter(other(code)));
  assert.equal(answers.filter(({ text }) => /is not right/.test(text)).length, CODE_TRIES);
  assert.match((await enter(code)).text, /no longer works/);
});

test('the first code still works when a second was sent because the mail was slow', async () => {
  const { page, email, code, enter } = await awaitingCode();
  await page.askForCode(email);
  assert.equal((await enter(code)).status, 303);
  assert.equal((await enter(codeIn(mail.at(-1)))).status, 422);
});

test('a code works only for its own email, in the sign-in that asked for it', async () => {
  const [first, second] = [await awaitingCode(), await awaitingCode()];
  assert.equal((await beginSignIn(url).enterCode(first.email, first.code)).status, 422);
  assert.equal((await first.page.enterCode(second.email, first.code)).status, 422);
  assert.equal((await second.enter(first.code)).status, 422);
});

test('a code stops when its user is deactivated, or a mistyped invitation is mended', async () => {
  for (const change of [{ active: false }, { email: 'mended@twinlatch.test' }]) {
    const { id, code, enter } = await awaitingCode();
    await admin.patch(`/users/${id}`, change);
    assert.equal((await enter(code)).status, 422);
  }
});

test('a user, a former user and a stranger get the same pages at every step', async () => {
  const [user, former] = [await newcomer(), await newcomer()];
  await admin.patch(`/users/${former.id}`, { active: false });
  const page = beginSignIn(url);
  mail.length = 0;
  async function seenBy(email) {
    const answers = [await page.askForCode(email)];
    const wrong = other(codeIn(mail[0]));
    for (let step = 0; step <= CODE_TRIES; step += 1) answers.push(await page.enterCode(email, wrong));
    for (let step = 0; step < 5; step += 1) answers.push(await page.askForCode(email));
    return answers.map(({ status, text }) => [status, text.replaceAll(email, '')]);
  }
  const expected = await seenBy(user.email);
  assert.equal(expected.at(-1)[0], 429);
  assert.deepEqual(await seenBy(former.email), expected);
  assert.deepEqual(await seenBy('stranger@twinlatch.test'), expected);
  assert.deepEqual(new Set(mail.map(({ to }) => to)), new Set([user.email]));
});

test('a slow or broken mail server shows neither in the answer nor in its timing', async (t) => {
  const { email } = await newcomer();
  const logged = t.mock.method(hospital.log, 'error', () => {});
  const send = t.mock.method(hospital.mailer, 'send', () => new Promise(() => {}));
  assert.equal((await beginSignIn(url).askForCode(email)).status, 200);

  send.mock.mockImplementation(() => Promise.reject(Object.assign(new Error(email), { code: 'EENVELOPE' })));
  assert.equal((await beginSignIn(url).askForCode(email)).status, 200);
  assert.equal(send.mock.callCount(), 2);
  assert.deepEqual(logged.mock.calls[0].arguments, ['A sign-in code could not be mailed (EENVELOPE).']);
});

test('one caller can neither flood a mailbox nor keep its owner out', async () => {
  const { email } = await newcomer();
  const ask = async (address) => (await beginSignIn(url, from(address)).askForCode(email)).status;
  const granted = (statuses) => statuses.filter((status) => status === 200).length;
  assert.equal(granted(await times(12, () => ask('203.0.113.1'))), 5);
  assert.equal((await signInByMail(hospital, email, from('198.51.100.7'))).user.email, email);
  assert.equal(granted(await times(30, (index) => ask(`203.0.113.${index + 2}`))), 15);
  clock.advance(CODE_WINDOW_MS);
  assert.equal(await ask('203.0.113.1'), 200);
});

test('a whole shift signs in from one address, and only codes left unused count against it', async () => {
  const gateway = from('198.51.100.20');
  const staff = await times(60, newcomer);
  const sessions = await times(60, (index) => signInByMail(hospital, staff[index].email, gateway));
  assert.deepEqual(
    sessions.map(({ user }) => user.id),
    staff.map(({ id }) => id),
  );

  const ask = async (name) => (await beginSignIn(url, gateway).askForCode(`${name}@example.test`)).status;
  for (let batch = 0; batch < 25; batch += 1)
    assert.deepEqual(new Set(await times(20, (index) => ask(`n${batch}.${index}`))), new Set([200]));
  assert.equal(await ask('one.more'), 429);
});

test('a link with a foreign redirect, no state or no PKCE gets neither a form nor a redirect', async () => {
  const { email } = await newcomer();
  mail.length = 0;
  for (const query of [
    { redirect_uri: 'https://example.test/app/signed-in' },
    { redirect_uri: `${url}/app/signed-in/../other` },
    { redirect_uri: `${url}@example.test/app/signed-in` },
    { redirect_uri: 'twinlatch://signed-in.example.test' },
    { redirect_uri: 'exp://127.0.0.1:8081/--/signed-in' },
    { redirect_uri: '' },
    { state: '' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { response_type: 'token' },
    { client_id: 'another-app' },
  ]) {
    const page = beginSignIn(url, { query });
    for (const { status, location, text } of [await page.open(), await page.askForCode(email)])
      assert.deepEqual([status, location, text.includes('<form')], [400, null, false], JSON.stringify(query));
  }
  assert.deepEqual(mail, []);
  assert.equal(
    (await beginSignIn(url, { query: { redirect_uri: `${url}/app/signed-in`, prompt: 'login' } }).open())
      .status,
    200,
  );
});

test('what was typed comes back beside its problem, as text', async () => {
  const typed = '"><b>amara';
  const { status, text } = await beginSignIn(url, { query: { state: typed } }).askForCode(typed);
  assert.equal(status, 422);
  assert.match(text, /value="&quot;&gt;&lt;b&gt;amara".*Enter your whole email address/);
  assert.ok(!text.includes('<b>'));
  assert.equal((await beginSignIn(url).askForCode('a\0@example.test')).status, 422);
});
