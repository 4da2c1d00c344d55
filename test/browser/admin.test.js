import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openBrowser } from '../support/browser.js';
import { openHospital } from '../support/hospital.js';
import { workbookOf } from '../support/spreadsheets.js';

const hospital = await openHospital();
const [ward, browser] = await Promise.all([hospital.openWard(), openBrowser(hospital)]);
const { admin, nurse } = ward;
const phone = await browser.phone(admin, { timezoneId: 'Asia/Tokyo' });

async function chooseFile(button, name, content) {
  await phone.chooseFile(button, {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
  await phone.see('Check the columns');
}

async function tapAll(...names) {
  for (const name of names) await phone.tap(name);
}

test('a catalog is imported with a corrected column, and a proposal to restrict is turned down', async () => {
  await phone.tap('Import spreadsheets');
  const [template] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Get the template')]);
  assert.match(readFileSync(await template.path(), 'utf8'), /Name,Strength/);

  await chooseFile(
    'Choose file',
    'items.csv',
    'Preparat;Unit\nMethadone;tablet\nCodeine linctus;bottle\nSenna;tablet',
  );
  await tapAll(/^Name/, 'Preparat', 'Preview');
  await phone.tick('Codeine linctus');
  await phone.tap('Import 3 rows');
  await phone.see('1 drug with a controlled name will need no witness');
  assert.deepEqual(await admin.get('/items'), []);

  await phone.tap('Import');
  await phone.see('Items imported');
  const items = await admin.get('/items');
  assert.deepEqual(
    items.map((item) => [item.name, item.restricted]),
    [
      ['Codeine linctus', false],
      ['Methadone', true],
      ['Senna', false],
    ],
  );
});

test('opening stock asks about its dates, names a bad row, and goes in once although the answer is lost', async () => {
  const createStockFile = (second) =>
    workbookOf({
      Stock: [
        ['Item', 'Bin', 'Lot', 'Expiry', 'Qty'],
        ['Methadone', 'A1', '00417', '01/02/2060', 20],
        [second, 'A2', 'S', '03/04/2060', 5],
      ],
    });
  await phone.tap('Import stock');
  await chooseFile('Choose file', 'stock.xlsx', createStockFile('Sena'));
  await phone.choose('2 January 2060');
  await phone.tap('Preview');
  await phone.see('Row 3');
  await phone.see('Sena is not in the catalog');
  await chooseFile('Choose the mended file', 'stock.xlsx', createStockFile('Senna'));
  await phone.tap('Preview');

  const wire = await phone.page.context().newCDPSession(phone.page);
  await wire.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/imports/stock', requestStage: 'Response' }],
  });
  wire.once('Fetch.requestPaused', ({ requestId }) =>
    wire.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' }),
  );
  await tapAll('Import 2 rows', 'Import');
  await phone.see('No answer came');
  await wire.detach();
  await tapAll('Import 2 rows', 'Import');
  await phone.see('Stock imported');

  const [, { compartments }] = await admin.get(`/wards/${ward.id}/stock`);
  assert.deepEqual(
    compartments.map(({ lots: [lot], quantity }) => [lot.lot, lot.expiry, quantity]),
    [
      ['00417', '2060-01-02', 20],
      ['S', '2060-03-04', 5],
    ],
  );
  await phone.tap('Done');
  await phone.see('1 awaiting countersignature');
});

test('a nurse requests deletion, withdraws and asks again; the admin erases her from Home', async () => {
  const hers = await browser.phone(nurse);
  await hers.tap('Profile');
  await hers.see(nurse.email);
  for (const name of ['Request deletion', 'Send request', 'Withdraw', 'Request deletion', 'Send request'])
    await hers.tap(name);
  await hers.see('Deletion requested');

  await tapAll('1 deletion request', 'Amara Okafor', 'Erase personal data');
  await phone.see('Export the registers first');
  assert.ok(await phone.page.getByRole('button', { name: 'Erase', exact: true }).isDisabled());
  await phone.tick('are exported');
  await phone.tap('Erase');
  await phone.see('Nothing personal is held');
  await phone.seeNo('Amara');
  await assert.rejects(nurse.get('/me'), { status: 401 });
  await hers.page.close();
  await phone.tap('Back');
  await phone.see('No deletion requests');
});

test('an admin invites a colleague, clears a PIN, and reads both in the audit log', async () => {
  await phone.choose('All');
  await phone.tap('Invite someone');
  await phone.fill('Full name', 'Mei Tanaka');
  await phone.fill('Work email', admin.email);
  await phone.choose('Pharmacist');
  await phone.tap('Send invitation');
  await phone.see('already been invited');
  await phone.fill('Work email', 'mei@twinlatch.test ');
  await phone.tap('Send invitation');
  await phone.see('Invitation sent to mei@twinlatch.test');
  const [mei] = await admin.get('/users?q=mei');
  assert.deepEqual([mei.role, mei.ward_ids], ['pharmacist', [ward.id]]);

  await tapAll('Jonas Berg', 'Clear PIN', 'Clear PIN');
  await phone.see('PIN cleared');
  await tapAll('Back', 'Back');
  await phone.tab('More');
  await phone.tap('Audit log');
  await phone.see("Cleared Jonas Berg's PIN");
  await phone.see('Invited Mei Tanaka');
  await phone.choose('Sign-ins');
  await phone.seeNo('Invited Mei Tanaka');
  await phone.see(/\d\d:\d\d · removed user/);
  await phone.tap('Back');
});

test('a new ward starts in the device’s time zone, can be given another, and becomes the active one', async () => {
  await tapAll('Wards', 'New ward');
  await phone.see('Tokyo, Japan');
  await phone.fill('Ward name', 'Stroke unit');
  await phone.fill('Another city or country', 'wellington');
  await tapAll('Auckland', 'Create ward');
  await phone.page.getByRole('button', { name: /Stroke unit\s*Current/ }).waitFor();
  assert.equal(
    (await admin.get('/wards')).find(({ name }) => name === 'Stroke unit').time_zone,
    'Pacific/Auckland',
  );
});
