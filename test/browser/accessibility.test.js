import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { loadDemo } from '../../dev/demo/index.js';
import { openBrowser } from '../support/browser.js';
import { startServer } from '../support/server.js';
import { auditPage } from '../screens/audit.js';
import { findDemoRecords } from '../screens/records.js';
import { createViewer } from '../screens/viewer.js';
import { VIEWS } from '../screens/views.js';

// The narrowest supported phone, on which text overflows and touch targets shrink first.
// It is tall because some axe rules skip content that is scrolled out of view.
const VIEWPORT = { width: 320, height: 1400 };

const server = await startServer();
// The daily rounds take most of the demo's load time, and only make lists longer.
await loadDemo({ ...server, excludedStories: ['rounds.js'] });
const browser = await openBrowser(server);
after(() => server.stop());
const records = await findDemoRecords(server);
// The pharmacist's views cover the viewfinder, and the nurse's cover the notice that replaces it.
const getContextOptions = (login) => ({ viewport: VIEWPORT, camera: login === 'rania' });
const openView = createViewer({ browser, records, getContextOptions });

test('the audit reports each kind of problem on a faulty page', async () => {
  const { page } = await browser.phone(null, { viewport: VIEWPORT });
  await page.goto('about:blank');
  await page.setContent(`
    <html lang="en"><title>Faulty page</title>
    <button style="width: 48px; height: 48px"></button>
    <div tabindex="0" style="width: 60px; height: 40px">Save</div>
    <p style="margin-left: 300px">Paracetamol</p>
    <p style="width: 40px; overflow-wrap: break-word">Morphine</p>
    <p>count_adjust</p>`);

  const problems = await auditPage(page);
  await page.context().close();

  assert.deepEqual(problems, [
    'axe button-name: <button style="width: 48px; height: 48px"></button>',
    '"Save" has no role',
    '"Save" is only 60×40 px',
    '"Paracetamol" overflows sideways',
    '"Morphine" is split across lines',
    'The page shows an enum value: count_adjust',
  ]);
});

for (const view of VIEWS) {
  test(`${view.name} passes the audit`, async () => {
    assert.deepEqual(await auditPage(await openView(view)), []);
  });
}
