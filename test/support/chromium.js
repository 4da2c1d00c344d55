import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { fakeCamera } from './camera.js';
import { phoneOn } from './hands.js';

// The browser's own line for a refusal or a lost connection, which the app then deals with, and Playwright's own.
const EXPECTED = /^Service Worker registration blocked|^Failed to load resource/;

// This flag replaces Playwright's own list, so it repeats the entries that stop background requests and keep
// navigation predictable. It adds the address bar's popups, which start two renderers for every window.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// A test's page lives for seconds, so optimizing its code costs more CPU time than it saves.
const LOW_CPU_FLAGS = [
  '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32',
  '--in-process-gpu',
  '--num-raster-threads=1',
];

/** Runs in the page. Without a GPU, each frame of a spinner, ripple or caret is drawn by the CPU. */
function disableAnimations() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`* {
    animation-duration: 0s !important; transition-duration: 0s !important; caret-animation: manual !important;
  }`);
  document.adoptedStyleSheets.push(sheet);
}

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    names.map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/**
 * Chromium with a fake camera, for a `server` that has a `url` and a `mail` list.
 * `lowCpu: false` keeps CSS animations, compression and the optimizing compilers, for a benchmark.
 */
export async function launchBrowser(server, { lowCpu = true } = {}) {
  const flags = lowCpu ? LOW_CPU_FLAGS : [];
  const folder = mkdtempSync(join(tmpdir(), 'twinlatch-'));
  const camera = fakeCamera(join(folder, 'camera.y4m'));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES}`, ...camera.flags, ...flags],
  });
  const problems = [];

  /** A new phone at 390×844, with `person` signed in if one is given. Other options are Playwright's. */
  async function phone(person, { camera: allowed = true, ...options } = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      permissions: allowed ? ['camera'] : [],
      // It would fetch the whole build again for each phone, and hide requests from `route`.
      serviceWorkers: 'block',
      // The server would otherwise compress the whole build again for each phone.
      extraHTTPHeaders: lowCpu ? { 'accept-encoding': 'identity' } : {},
      ...options,
    });
    if (lowCpu) await context.addInitScript(disableAnimations);
    context.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
        problems.push(`Outside request: ${request.url()}`);
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (line) => {
      if (['error', 'warning'].includes(line.type()) && !EXPECTED.test(line.text()))
        problems.push(line.text());
    });
    await page.goto(server.url);
    const opened = phoneOn(page, server);
    if (person) await opened.signIn(person);
    return opened;
  }

  async function close() {
    await browser.close();
    rmSync(folder, { recursive: true });
  }
  return { phone, showCamera: camera.show, problems, close };
}
