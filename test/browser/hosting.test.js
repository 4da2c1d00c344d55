// What the server gives a browser: the sign-in page, and a web app that starts in an outage.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';
import { openBrowser } from '../support/browser.js';
import { GLOVES, openHospital } from '../support/hospital.js';
import { codeIn } from '../support/signIn.js';

// A proxy in front of the server. Playwright's own offline switch does not reach a service worker.
let trouble = null;
const proxy = createServer((req, res) => (trouble ?? pass)(req, res)).listen(0, '127.0.0.1');
await once(proxy, 'listening');
after(() => proxy.close().closeAllConnections());
const url = `http://127.0.0.1:${proxy.address().port}`;

const hospital = await openHospital({ settings: { publicUrl: url } });
const { nurse, patient } = await hospital.openWard();
const browser = await openBrowser({ url, mail: hospital.mail });

function pass(req, res) {
  const onward = request(hospital.url + req.url, { method: req.method, headers: req.headers }, (answer) =>
    answer.pipe(res.writeHead(answer.statusCode, answer.headers)),
  );
  req.pipe(onward).on('error', () => res.destroy());
}

async function accessProblems(page) {
  await page.waitForLoadState();
  await page.evaluate(axe.source);
  const found = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    found.push(...(await page.evaluate(() => window.axe.run())).violations.map(({ id }) => id));
  }
  return found;
}

test('the sign-in page is accessible, and forgives a wrong code and a double tap on a slow line', async (t) => {
  t.after(() => (trouble = null));
  const phone = await browser.phone();
  const [popup] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(/^Sign in/)]);
  await popup.getByLabel('Work email').fill(nurse.email);
  assert.deepEqual(await accessProblems(popup), []);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await popup.getByLabel('Code').fill(nurse.pin);
  await popup.keyboard.press('Enter');
  await popup.getByRole('alert').getByText('Enter the 8 digits').waitFor();
  assert.deepEqual(await accessProblems(popup), []);

  await popup.getByRole('button', { name: 'Send a new code' }).click();
  await popup.getByText('a new code of').waitFor();
  await popup.waitForLoadState();
  await popup.getByLabel('Code').fill(codeIn(hospital.mail.at(-1)));
  let posts = 0;
  trouble = async (req, res) => {
    if (req.url.startsWith('/auth/authorize')) await sleep(500, (posts += 1));
    pass(req, res);
  };
  await popup.getByRole('button', { name: 'Sign in' }).evaluate((button) => {
    for (const delay of [0, 200]) setTimeout(() => button.click(), delay);
  });
  await phone.see(nurse.name);
  assert.equal(posts, 1);
});

test('the web app starts while the server is away, from a cache that holds no answer of the API', async (t) => {
  t.after(() => (trouble = null));
  const { page, see } = await browser.phone(nurse, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.matchAll()).map(({ headers }) => headers.get('content-type'));
  });
  assert.ok(kept.includes('application/wasm'));
  assert.deepEqual(
    kept.filter((type) => type.includes('json')),
    [],
  );

  const devTools = await page.context().newCDPSession(page);
  for (trouble of [(_req, res) => res.destroy(), (_req, res) => res.writeHead(502).end()]) {
    await devTools.send('Network.clearBrowserCache');
    await page.goto(`${url}/app/dispense`);
    await see(patient.name);
  }
});

test('the bundle is compressed and kept for good, and the page is checked on each load', async () => {
  const page = await fetch(`${url}/app/unit?id=1`);
  assert.equal(page.headers.get('cache-control'), 'no-cache');
  assert.match(page.headers.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval';/);
  const script = await fetch(url + /src="(\/_expo[^"]+)"/.exec(await page.text())[1]);
  assert.equal(script.headers.get('content-encoding'), 'gzip');
  assert.match(script.headers.get('cache-control'), /immutable/);
  await script.arrayBuffer();
  assert.equal((await (await fetch(`${url}/application`)).json()).code, 'not_found');
});

test('a large API response is compressed', async () => {
  const itemCount = 100;
  for (let index = 0; index < itemCount; index += 1)
    await hospital.admin.post('/items', { ...GLOVES, name: `Gloves ${index}`.padEnd(100, 'x') });
  const { headers, body } = await hospital.admin.send('GET', `/items?limit=${itemCount}`);
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.equal(body.data.length, itemCount);
});
