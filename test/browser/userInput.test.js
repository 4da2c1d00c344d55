import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBrowser } from '../support/browser.js';
import { openHospital } from '../support/hospital.js';
import { addMarkup, createMarkupWard } from '../support/markupWard.js';

const hospital = await openHospital();
const { nurse, unit, compartment, dispense, discrepancy } = await createMarkupWard(hospital);
const browser = await openBrowser(hospital);
const phone = await browser.phone(nurse);

test('markup in names and notes is displayed as text', async () => {
  const subjectsByPath = {
    [`entry?id=${dispense.id}`]: ['item', 'patient', 'nurse', 'lot', 'reason'],
    [`discrepancy?id=${discrepancy.id}`]: ['item', 'unit', 'nurse', 'note'],
  };
  for (const [path, subjects] of Object.entries(subjectsByPath)) {
    await phone.open(path);
    for (const subject of subjects) await phone.see(addMarkup(subject));
    assert.equal(await phone.page.locator('b').count(), 0);
  }
});

test('a barcode scanned into a quantity field is refused', async () => {
  await phone.open(`restock?compartmentId=${compartment.id}`);
  await phone.fill('Quantity', '');
  await phone.scan('5012345678900');
  await phone.see('Was a barcode scanned here?');
});

test('a barcode with leading zeros is not taken as a count', async () => {
  await phone.open(`count?unitId=${unit.id}`);
  await phone.see('How many');
  await phone.scan('00012348');
  await phone.see('Was a barcode scanned here?');
});
