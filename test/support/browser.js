import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchBrowser } from './chromium.js';

/** A browser for one test file. A test fails if it leaves anything in the console, or calls another host. */
export async function openBrowser(server) {
  const browser = await launchBrowser(server);
  afterEach(() => assert.deepEqual(browser.problems.splice(0), []));
  after(() => browser.close());
  return browser;
}
