// `npm run screenshots`: saves a PNG of every view in views.js.
/* global document, getComputedStyle */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadDemo } from '../../dev/demo/index.js';
import { launchBrowser } from '../support/chromium.js';
import { startServer } from '../support/server.js';
import { simulateFontScale, simulateNetworkState } from './conditions.js';
import { createEmptyWard, findDemoRecords, getDemoUser, lengthenItemNames } from './records.js';
import { createViewer, waitForPaint } from './viewer.js';
import { VIEWS } from './views.js';

const STATES = ['full', 'empty', 'loading', 'failed', 'offline'];
const SCHEMES = ['light', 'dark'];
const HEIGHT_BY_WIDTH = { 320: 568, 820: 1180, 1280: 800 };
const DEFAULT_HEIGHT = 844;
const MAX_FULL_PAGE_HEIGHT = 1600;

const OPTIONS = {
  filter: { type: 'string', default: '' },
  width: { type: 'string', default: '390' },
  scheme: { type: 'string', default: 'light' },
  state: { type: 'string', default: 'full' },
  'font-scale': { type: 'string', default: '1' },
  'long-names': { type: 'boolean', default: false },
  'full-page': { type: 'boolean', default: false },
  'pixel-ratio': { type: 'string', default: '1' },
  output: { type: 'string', default: 'screenshots' },
};

/** Steps need a working server, and parameters need the demo's records. */
function canOpen(view, state) {
  if (state === 'full') return true;
  return Boolean(view.login) && !view.steps && !(state === 'empty' && view.params);
}

function parseOptions() {
  const { values } = parseArgs({ options: OPTIONS });
  const options = {
    views: VIEWS.filter((view) => new RegExp(values.filter).test(view.name) && canOpen(view, values.state)),
    widths: values.width.split(',').map(Number),
    schemes: values.scheme.split(','),
    state: values.state,
    fontScale: Number(values['font-scale']),
    longNames: values['long-names'],
    fullPage: values['full-page'],
    pixelRatio: Number(values['pixel-ratio']),
    outputDirectory: values.output,
  };
  if (!STATES.includes(options.state)) throw new Error(`--state must be one of: ${STATES.join(', ')}`);
  if (!options.schemes.every((scheme) => SCHEMES.includes(scheme)))
    throw new Error('--scheme must be light, dark or light,dark');
  if (!options.widths.every((width) => Number.isInteger(width) && width > 0))
    throw new Error('--width must be a list of widths in pixels, such as 320,390');
  if (!(options.fontScale > 0)) throw new Error('--font-scale must be a positive number, such as 1.5');
  if (!(options.pixelRatio > 0)) throw new Error('--pixel-ratio must be a positive number, such as 2');
  if (options.views.length === 0)
    throw new Error(`No view matches --filter "${values.filter}" with --state ${options.state}`);
  return options;
}

async function loadRecords(server, { state, longNames }) {
  if (state === 'empty') return createEmptyWard(server);
  await loadDemo(server);
  const records = await findDemoRecords(server);
  if (longNames) await lengthenItemNames(server, records);
  return records;
}

/** Runs in the page. The app scrolls inside its own containers, which Playwright's `fullPage` does not expand. */
function measureHiddenHeight() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const scrollers = [...root.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function resizePage(page, width, fullPage) {
  const height = HEIGHT_BY_WIDTH[width] ?? DEFAULT_HEIGHT;
  await page.setViewportSize({ width, height });
  await waitForPaint(page);
  if (!fullPage) return;
  const fullHeight = height + (await page.evaluate(measureHiddenHeight));
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_FULL_PAGE_HEIGHT) });
}

async function saveScreenshots(page, view, options) {
  const { widths, schemes, state, fontScale, longNames, fullPage, outputDirectory } = options;
  const variants = [state !== 'full' && state, fontScale !== 1 && `x${fontScale}`, longNames && 'long-names'];
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await resizePage(page, width, fullPage);
      await waitForPaint(page);
      const filename = [view.name, width, colorScheme, ...variants.filter(Boolean), 'png'].join('.');
      await page.screenshot({ path: join(outputDirectory, filename) });
    }
  }
}

/** Home asks for the PIN once after a sign-in by email, which is not how it looks on a shift. */
async function dismissPinBanner(phone, login) {
  await phone.tap('Enter it');
  await phone.pin(getDemoUser(login).pin);
  await phone.seeNo('Enter your PIN once');
}

async function saveViews(server, browser, options) {
  const openView = createViewer({
    browser,
    records: await loadRecords(server, options),
    getContextOptions: () => ({ isMobile: true, deviceScaleFactor: options.pixelRatio }),
    waitForData: options.state !== 'loading',
    async onDeviceReady(phone, login) {
      await simulateFontScale(phone.page, options.fontScale);
      if (login && options.state === 'full') await dismissPinBanner(phone, login);
      await simulateNetworkState(phone.page, options.state);
    },
  });
  mkdirSync(options.outputDirectory, { recursive: true });
  for (const view of options.views) {
    try {
      await saveScreenshots(await openView(view), view, options);
      console.log(view.name);
    } catch (error) {
      console.error(`${view.name} failed: ${error.message}`);
      process.exitCode = 1;
    }
    for (const problem of browser.problems.splice(0)) console.error(`${view.name} logged: ${problem}`);
  }
}

async function main() {
  const options = parseOptions();
  const server = await startServer();
  let browser;
  try {
    browser = await launchBrowser(server);
    await saveViews(server, browser, options);
  } finally {
    await browser?.close();
    await server.stop();
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
