// Simulates what a browser does not do by itself: a failing server, and a phone's font scale.
/* global CSSStyleSheet, document */
import { waitUntil } from '../support/waitUntil.js';
import { isApiRequest } from './viewer.js';

const SERVER_ERROR = {
  status: 500,
  json: { status: 'error', code: 'server_error', message: 'Something went wrong.' },
};

const API_HANDLERS = {
  loading: () => {},
  failed: (route) => route.fulfill(SERVER_ERROR),
  offline: (route) => route.abort('internetdisconnected'),
};

const isSessionRequest = (request) => /^\/(auth\/|me$)/.test(new URL(request.url()).pathname);

const hasCachedWard = () =>
  ['stock', 'patients', 'dispenses'].every((subject) =>
    Object.keys(localStorage).some((key) => key.includes(`kept/${subject}`)),
  );

function removeCachedReads() {
  for (const key of Object.keys(localStorage)) if (key.includes('kept/')) localStorage.removeItem(key);
}

/** Applies `state` to the API requests of a signed-in page. Only 'offline' keeps the device's cached reads. */
export async function simulateNetworkState(page, state) {
  const handleRequest = API_HANDLERS[state];
  if (!handleRequest) return;
  if (state === 'offline') await waitUntil(() => page.evaluate(hasCachedWard));
  await page.route('**/*', (route) => {
    const request = route.request();
    const isAffected = isApiRequest(request) && (state === 'offline' || !isSessionRequest(request));
    return isAffected ? handleRequest(route) : route.fallback();
  });
  if (state !== 'offline') await page.addInitScript(removeCachedReads);
  await page.reload();
}

function addTextScaleStyle(fontScale) {
  const sheet = new CSSStyleSheet();
  // As on a phone, icons keep their size, and tab labels stop at their maxFontSizeMultiplier.
  sheet.replaceSync(`
    html, body { text-size-adjust: ${fontScale * 100}% !important; }
    [style*='ionicons'] { text-size-adjust: 100%; }
    [role='tab'] { text-size-adjust: ${Math.min(fontScale * 100, 115)}%; }`);
  document.adoptedStyleSheets = [sheet];
}

/** Scales all text by `fontScale`, and makes `useWindowDimensions` report it: react-native-web always reports 1. */
export async function simulateFontScale(page, fontScale) {
  if (fontScale === 1) return;
  await page.context().addInitScript(addTextScaleStyle, fontScale);
  await page.route('**/*.js', async (route) => {
    const source = await (await route.fetch()).text();
    const body = source.replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.reload();
}
