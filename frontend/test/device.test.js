import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@twinlatch/rules';
import { randomUUID } from 'node:crypto';
import { Unreachable } from '../src/services/errors';
import { openApp, see, seeNo, tap, typePin, wait } from './openApp';

const refusing = (status, code) => ({ status, headers: {}, body: { status: 'error', code, message: 'No.' } });
const balanceOf = async ({ admin, paracetamol }) =>
  (await admin.get(`/compartments/${paracetamol.id}`)).quantity;

async function choose(drug) {
  await tap('Dispense');
  await tap(/Elena Horvat/);
  await tap(drug);
}

function dispenseAsColleague({ colleague, paracetamol, patients }, quantity) {
  return colleague.post('/transactions', {
    client_id: randomUUID(),
    type: 'dispense',
    compartment_id: paracetamol.id,
    patient_id: patients[0].id,
    quantity,
  });
}

async function dispenseOffline(app) {
  await app.setConnected(false);
  await choose(/Paracetamol/);
  await tap('Dispense');
  await tap('Done');
}

test('waiting entries are listed, one can be undone, and the other is sent when the line is back', async () => {
  const app = await openApp();
  await dispenseOffline(app);
  await dispenseOffline(app);
  await tap('Offline · 2 entries waiting');
  await tap(/Undo Paracetamol/);
  await tap('Undo');
  await app.setConnected(true);
  await see('Everything has been sent');
  expect(await balanceOf(app)).toBe(9);
});

test('a restricted dispense says that it needs a connection before its form, and opens when that is back', async () => {
  const app = await openApp();
  await app.setConnected(false);
  await choose(/Morphine/);
  await see('This needs a connection');
  seeNo('Dose to give');
  await app.setConnected(true);
  await see('Dose to give');
});

test('the author is told when a queued entry becomes a discrepancy', async () => {
  const app = await openApp();
  await dispenseOffline(app);
  const everything = {
    client_id: randomUUID(),
    type: 'waste',
    stock_lot_id: app.paracetamol.lots[0].id,
    quantity: 10,
  };
  await app.colleague.post('/transactions', everything);
  await app.setConnected(true);
  await see('Your entry for Paracetamol 500 mg was refused');
});

test('a refusal that raised no discrepancy waits for the nurse to report it', async () => {
  const app = await openApp();
  await dispenseOffline(app);
  app.line = async (deliver, { method, path }) =>
    `${method} ${path}` === 'post /transactions' ? refusing(404, 'not_found') : deliver();
  await wait(30 * SECOND);
  await tap('1 entry needs you');
  await tap('Report');
  await tap('Report');
  await see('Everything has been sent');
  const [{ report }] = await app.admin.get('/discrepancies', { ward_id: app.ward.id });
  expect(report).toMatch(/Dispense · 1 tablet · Lot L1 · MRN 0048213/);
});

test('a list that could not be read says so, and fills by itself when the server answers again', async () => {
  const app = await openApp();
  app.line = () => Promise.reject(new Unreachable('timeout'));
  await tap(/Discrepancies/);
  await see('This could not be loaded');
  await see('Offline');
  app.line = (deliver) => deliver();
  await wait(30 * SECOND);
  seeNo('This could not be loaded');
  seeNo('No connection');
  seeNo('Offline');
});

test('the idle lock hides a half-filled form, stops every read, and gives the form back for the PIN', async () => {
  const app = await openApp();
  await choose(/Paracetamol/);
  await wait(5 * MINUTE + 10 * SECOND);
  await see('Amara, enter your PIN');
  seeNo('Elena Horvat');

  app.line = jest.fn((deliver) => deliver());
  await wait(3 * MINUTE);
  expect(app.line).not.toHaveBeenCalled();
  await typePin(app.nurse.pin);
  await see('Check the dose');
});

test('a session that cannot be refreshed leads to Sign-in with a message, and its entry goes afterwards', async () => {
  const app = await openApp();
  await dispenseOffline(app);
  app.line = async (deliver, { path }) => (path === '/health' ? deliver() : refusing(401, 'token_refused'));
  await wait(30 * SECOND);
  await see('Your session has ended');
  await see('1 entry will be sent when Amara Okafor signs in here');

  app.line = (deliver) => deliver();
  await tap('Sign in');
  await see('Ward 4');
  expect(await balanceOf(app)).toBe(9);
});

test("Home's low stock figure follows a colleague's dispense", async () => {
  const app = await openApp();
  await screen.findByRole('button', { name: 'Low stock: 0' });
  await dispenseAsColleague(app, 6);
  // The first wait covers the poll, and the second the refetch that it schedules.
  await wait(5 * SECOND);
  await wait(10 * SECOND);
  expect(screen.getByRole('button', { name: 'Low stock: 1' })).toBeOnTheScreen();
});

test("an open dispense form shows a colleague's dose of the same item", async () => {
  const app = await openApp();
  await choose(/Paracetamol/);
  await see('Not dispensed for this patient before');
  await dispenseAsColleague(app, 1);
  await wait(11 * SECOND);
  await see('by Jonas Berg');
});
