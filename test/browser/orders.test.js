import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { formatDay } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { waitUntil } from '../support/waitUntil.js';
import { GLOVES, MORPHINE, openHospital, PARACETAMOL } from '../support/hospital.js';
import { approvedOrder, draftOrder } from '../support/orders.js';

const hospital = await openHospital();
const [ward, browser] = await Promise.all([hospital.openWard(), openBrowser(hospital)]);
const lowShelf = await ward.stock(PARACETAMOL, 3);
const rania = await browser.phone(ward.pharmacist, { camera: false });
const ingrid = await browser.phone(await ward.hire('Ingrid Solberg', 'pharmacist'), { camera: false });

const named = (name) => ({ ...PARACETAMOL, name });
const read = (order) => ward.nurse.get(`/orders/${order.id}`);
const waitForBalance = (shelf, quantity) => waitUntil(async () => (await ward.balance(shelf)) === quantity);

async function typeArrival(phone, name, quantity) {
  await phone.tap(name);
  await phone.fill('Lot', 'K12');
  await phone.fill('Expiry', ward.day(400));
  await phone.fill('Quantity', quantity);
  await phone.tap('Add to delivery');
}

test('checks 7 and 8: 17 are suggested, only another pharmacist can approve, and receiving adds 17', async () => {
  await rania.tap('Low stock');
  await rania.tap('Order what is low');
  await rania.see('3 tablets left');
  assert.equal(await rania.valueOf('Paracetamol'), '17');
  await rania.tap('Create order');
  await rania.tap('Submit');
  await rania.see('someone else must approve it');
  assert.ok(await rania.page.getByRole('button', { name: 'Approve' }).isDisabled());

  await ingrid.open('home');
  await ingrid.tap('1 order to approve');
  await ingrid.tap('For you to approve');
  await ingrid.tap(/^Approve$/);
  await ingrid.tap('Receive a delivery');
  await typeArrival(ingrid, 'Paracetamol', '17');
  await ingrid.tap('Add to stock');
  await ingrid.see('Everything has arrived.');
  assert.equal(await ward.balance(lowShelf), 20);
});

test('an order is sent back, edited, shared and cancelled, and its timeline says why', async () => {
  const [kept, dropped] = [await ward.stock(named('Senna')), await ward.stock(named('Aspirin'))];
  await ward.stock(named('Ramipril'), 8);
  const order = await draftOrder(ward, [kept, 90], [dropped, 5]);
  await ward.pharmacist.post(`/orders/${order.id}/submit`);

  await ingrid.open(`order?id=${order.id}`);
  await ingrid.tap('Send back');
  await ingrid.tap('Send back');
  await ingrid.see('Give a reason.');
  await ingrid.choose('Too much');
  await ingrid.tap('Send back');
  await ingrid.see('Sent back by Ingrid Solberg: Too much');

  await ingrid.tap('Edit');
  await ingrid.fill('Senna', '9');
  await ingrid.tap('Remove Aspirin');
  await ingrid.tap('Add another item');
  await ingrid.tap('Ramipril');
  await ingrid.tap('Save changes');
  await ingrid.see('Draft changed');

  await ingrid.tap('Share or print');
  const [file] = await Promise.all([ingrid.page.waitForEvent('download'), ingrid.tap('CSV')]);
  assert.equal(file.suggestedFilename(), `Order ${order.number}.csv`);
  assert.match(
    await text(await file.createReadStream()),
    /due\r\n.*Senna.*,9,0,9\r\n.*Ramipril.*,12,0,12\r\n$/,
  );

  await ingrid.tap('Cancel this order');
  await ingrid.choose('Ordered twice');
  await ingrid.tap('Cancel order');
  await ingrid.see('Cancelled by Ingrid Solberg: Ordered twice');
});

test('170 for 17 asks first, and an answer lost on the way does not book it twice', async () => {
  const shelf = await ward.stock(named('Furosemide'), 0);
  await rania.open(`receive?id=${(await approvedOrder(ward, [shelf, 17])).id}`);
  await typeArrival(rania, 'Furosemide', '170');
  await rania.tap('Add to stock');
  await rania.see('That makes 170 tablets. The order is for 17 tablets.');
  assert.equal(await ward.balance(shelf), 0);

  await rania.page.route('**/receive', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await rania.tap('Accept it all');
  await waitForBalance(shelf, 170);
  await rania.tap('Add to stock');
  await rania.see('The delivery is in stock.');
  assert.equal(await ward.balance(shelf), 170);
});

test('a delivery that is checked in survives a restart until it is saved', async () => {
  const compartment = await ward.stock(named('Ramipril'), 0);
  const order = await approvedOrder(ward, [compartment, 30]);
  await rania.open(`order?id=${order.id}`);
  await rania.tap('Receive a delivery');
  await typeArrival(rania, 'Ramipril', '10');
  await rania.tap('Back');
  await rania.see('You checked in 1 lot that is not in stock yet.');

  await rania.page.reload();
  await rania.tap('Continue the delivery');
  await rania.tap('Add to stock');
  await rania.see('10 received · 20 still due');
  await rania.seeNo('Continue the delivery');
});

test('a scanned pack fills its line, is flagged short-dated and awaits a countersignature', async () => {
  const shelf = await ward.stock(MORPHINE, 0);
  await ward.pharmacist.post(`/items/${shelf.item_id}/barcodes`, { barcode: '9506000134352', pack_size: 10 });
  const order = await approvedOrder(ward, [shelf, 30]);
  const pack = `010950600013435217${ward.day(60).slice(2).replaceAll('-', '')}10MS77`;

  await rania.open(`order?id=${order.id}`);
  await rania.tap('Receive a delivery');
  await rania.see('30 ampoules still due');
  await rania.scan(pack);
  await rania.see('Short-dated');
  assert.deepEqual(
    [await rania.valueOf('Lot'), await rania.valueOf('Expiry')],
    ['MS77', formatDay(ward.day(60))],
  );
  await rania.tap('Add to delivery');
  await rania.scan(pack);
  await rania.tap('Update');
  await rania.tap('Save alone');

  await rania.see('20 received · 10 still due');
  await rania.see('Awaiting countersignature');
  assert.deepEqual(
    (await read(order)).entries.map((entry) => [entry.lot, entry.quantity]),
    [['MS77', 20]],
  );
});

test('Take one is a single tap that can be undone, with or without a connection', async () => {
  const shelf = await ward.stock(GLOVES, [{ lot: null, expiry: null, quantity: 10 }]);
  async function takeTwoAndUndoOne() {
    await rania.tap('Take one');
    await rania.tap('Take one');
    await rania.see(/^Took [23]/);
    await rania.tap('Undo');
  }
  await rania.open('consumables');
  await takeTwoAndUndoOne();
  await rania.see(/^9$/);
  await waitForBalance(shelf, 9);

  await rania.setOffline(true);
  await rania.see('Last updated');
  await takeTwoAndUndoOne();
  await rania.see(/^8$/);
  await rania.setOffline(false);
  await waitForBalance(shelf, 8);
  assert.deepEqual(
    (await ward.nurse.get(`/transactions?compartment_id=${shelf.id}`)).map((entry) => entry.type).reverse(),
    ['restock', 'dispense', 'dispense', 'reversal', 'dispense'],
  );
});

test('a cart is topped up in one witnessed move, and a transfer takes some of it back', async () => {
  const cart = await ward.admin.post(`/wards/${ward.id}/units`, { name: 'Med cart', type: 'med_cart' });
  const shelves = [
    await ward.stock(named('Ibuprofen'), 50),
    await ward.stock({ ...MORPHINE, name: 'Oxycodone' }, 20),
  ];
  const inCart = { unitId: cart.id, par_level: 2, max_level: 6 };
  const drawers = [
    await ward.stock(shelves[0].item, 1, inCart),
    await ward.stock(shelves[1].item, 0, inCart),
  ];

  await rania.open(`top-up?unitId=${cart.id}`);
  await rania.see('goes from 1 to 6 tablets');
  await rania.tap('Continue to witness');
  await rania.choose('Jonas Berg');
  await rania.pin(ward.colleague.pin);
  await rania.see('Med cart is topped up.');
  assert.deepEqual(await Promise.all([...shelves, ...drawers].map(ward.balance)), [45, 14, 6, 6]);

  await rania.open(`transfer?compartmentId=${drawers[0].id}`);
  await rania.fill('Lot LOT1', '7');
  await rania.see('only 6 tablets');
  await rania.fill('Lot LOT1', '2');
  await rania.tap('Move stock');
  await waitForBalance(shelves[0], 47);
});
