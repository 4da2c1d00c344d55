// Opens the views of views.js one after another, in an app that stays loaded.
/* global dispatchEvent, document, history, PopStateEvent, requestAnimationFrame */
import { WARD_NAMES } from '../../dev/demo/people.js';
import { waitUntil } from '../support/waitUntil.js';
import { getDemoUser } from './records.js';

// A flow goes back one step for each attempt to leave it, and then asks about unsaved input.
const MAX_NAVIGATION_ATTEMPTS = 4;

/**
 * Runs in the page. Hands `url` to the navigator as a history event, which replaces every mounted screen.
 * Returns false if the app is not loaded, or if the previous screen is still mounted after `maxAttempts`.
 */
async function navigateInApp({ url, maxAttempts }) {
  const waitForRender = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const previousTitle = document.querySelector('h1');
  for (let attempt = 0; previousTitle?.isConnected && attempt < maxAttempts; attempt += 1) {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await waitForRender();
    document.querySelector('button[aria-label=Leave]')?.click();
    await waitForRender();
  }
  return previousTitle?.isConnected === false;
}

export const waitForPaint = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

export const isApiRequest = (request) => request.resourceType() === 'xhr';

/** The set of the page's API requests that have not finished. */
function trackPendingRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (isApiRequest(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return pendingRequests;
}

async function signIn(phone, user) {
  await phone.signIn(user);
  const wardChoice = phone.page.getByRole('button', { name: WARD_NAMES.medical });
  if (await wardChoice.isVisible()) await phone.tap(WARD_NAMES.surgical);
}

/**
 * Returns `openView(view)`, which resolves to the Page that shows the view once its data has loaded.
 *
 * - `getContextOptions(login)` configures each user's browser context, and `onDeviceReady(phone, login)` runs once for each.
 * - `waitForData: false` is for requests that never finish. It also reloads for each view, so that none times out.
 */
export function createViewer({ browser, records, getContextOptions, onDeviceReady, waitForData = true }) {
  let device;

  async function prepareDevice({ login, phone }) {
    if (login) await signIn(phone, getDemoUser(login));
    await waitUntilLoaded(device);
    await onDeviceReady?.(phone, login);
  }

  /** A failed sign-in is not repeated, so that the user's other views fail at once instead of timing out. */
  async function getDevice(login) {
    if (device?.login !== login) {
      await device?.phone.page.context().close();
      const phone = await browser.phone(null, { reducedMotion: 'reduce', ...getContextOptions(login) });
      device = { login, phone, pendingRequests: trackPendingRequests(phone.page) };
      device.ready = prepareDevice(device);
    }
    await device.ready;
    return device;
  }

  async function waitUntilLoaded({ phone: { page }, pendingRequests }) {
    await page.locator('h1, h2').filter({ visible: true }).first().waitFor();
    await waitUntil(async () => {
      if (waitForData && pendingRequests.size > 0) return false;
      // Rendering a response can start another request.
      await waitForPaint(page);
      return !waitForData || pendingRequests.size === 0;
    });
  }

  return async function openView({ name, login, path, params, steps }) {
    const { phone } = await getDevice(login);
    const { page } = phone;
    for (const popup of page.context().pages().slice(1)) await popup.close();
    // A click counts as activity, so that a long run does not reach the idle lock.
    await page.mouse.click(0, 0);

    // `visit` makes each address new, since the navigator ignores the address that it already shows.
    const address = `${path}?${new URLSearchParams({ ...(await params?.(records)), visit: name })}`;
    const target = { url: `/app/${address}`, maxAttempts: MAX_NAVIGATION_ATTEMPTS };
    const navigated = waitForData && (await page.evaluate(navigateInApp, target));
    if (!navigated) await phone.open(address);
    await waitUntilLoaded(device);
    if (!new URL(page.url()).pathname.endsWith(`/${path}`))
      throw new Error(`Opening /app/${address} as ${login} led to ${page.url()}`);

    const otherPage = await steps?.(phone, records);
    // The pointer would leave a hover tint on the last control, which a phone never shows.
    await page.mouse.move(0, 0);
    if (steps) await waitUntilLoaded(device);
    return otherPage ?? page;
  };
}
