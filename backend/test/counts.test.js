import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '@twinlatch/rules';
import { countingOn } from '../../test/support/counting.js';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;
const { count, dose, line, moment, openOn, outstandingOn, resolve, send } = countingOn(hospital, ward);

const figures = ({ expected, counted, difference }) => ({ expected, counted, difference });

test('7 counted of 8 opens a discrepancy of −1 and leaves the books alone, however often it is sent', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const id = { client_id: randomUUID() };
  const [saved, replay] = await Promise.all([1, 2].map(() => send([line(shelf, 7)], id)));
  assert.deepEqual(replay, saved);
  assert.deepEqual(saved.lines.map(figures), [{ expected: 8, counted: 7, difference: -1 }]);

  const open = await openOn(shelf);
  assert.deepEqual(
    open.map((found) => [found.id, found.status, found.difference, found.count_id]),
    [[saved.lines[0].discrepancy_id, 'open', -1, saved.id]],
  );
  assert.equal(await ward.balance(shelf), 8);
});

test('expired packs are expected, a zero is a figure, and a compartment left out raises nothing', async () => {
  const mixed = await ward.stock(PARACETAMOL, [
    { quantity: 5 },
    { lot: 'OLD', expiry: ward.day(-3), quantity: 3 },
  ]);
  const [emptied, leftOut] = [await ward.stock(PARACETAMOL, 2), await ward.stock(PARACETAMOL, 2)];
  const { lines } = await send([line(mixed, 8), line(emptied, 0)]);
  assert.deepEqual(
    lines.map((saved) => saved.difference),
    [0, -2],
  );
  assert.deepEqual(await openOn(leftOut), []);
});

test('8 counted as 8 raises nothing when a colleague dispenses 2 before it is sent', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const countedAt = moment();
  await colleague.dispense(dose(shelf, 2));
  const { lines } = await count(shelf, 8, { counted_at: countedAt });
  assert.deepEqual(lines.map(figures), [{ expected: 8, counted: 8, difference: 0 }]);
  assert.deepEqual(await openOn(shelf), []);
});

test('7 counted of 8, then 2 dispensed, resolves to 5', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  await count(shelf, 7);
  await nurse.dispense(dose(shelf, 2));
  await resolve((await openOn(shelf))[0]);
  assert.equal(await ward.balance(shelf), 5);
});

test('two counts that find the same missing one resolve to 7, not 6', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  await Promise.all([count(shelf, 7), count(shelf, 7)]);
  for (const open of await openOn(shelf)) await resolve(open);
  assert.equal(await ward.balance(shelf), 7);
});

test('a later count adds only what is newly missing, and they resolve in either order', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  await count(shelf, 7);
  await count(shelf, 5);
  assert.deepEqual(await outstandingOn(shelf), [-1, -2]);
  for (const open of (await openOn(shelf)).reverse()) await resolve(open);
  assert.equal(await ward.balance(shelf), 5);
});

test('a count sent late neither repeats nor cancels what a quicker one has raised', async () => {
  for (const slowFigure of [7, 8]) {
    const shelf = await ward.stock(PARACETAMOL, 8);
    const countedAt = moment();
    await count(shelf, 7);
    await count(shelf, slowFigure, { counted_at: countedAt });
    assert.deepEqual(await outstandingOn(shelf), [-1]);
  }
});

test('a discrepancy resolved while a count is under way does not come back', async () => {
  for (const [figure, adjust] of [
    [7, true],
    [7, false],
    [8, false],
  ]) {
    const shelf = await ward.stock(PARACETAMOL, 8);
    await count(shelf, 7);
    const countedAt = moment();
    await resolve((await openOn(shelf))[0], { adjust });
    await count(shelf, figure, { counted_at: countedAt });
    assert.deepEqual(await openOn(shelf), []);
  }
});

test('a count with a blank, a repeat, a foreign compartment or a future time is refused', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const cart = await pharmacist.post(`/wards/${ward.id}/units`, { name: 'Cart', type: 'med_cart' });
  const elsewhere = await ward.stock(PARACETAMOL, 8, { unitId: cart.id });
  const tomorrow = new Date(hospital.clock().getTime() + 24 * HOUR).toISOString();
  await assert.rejects(send([]), { code: 'invalid_input' });
  await assert.rejects(count(shelf, null), { code: 'invalid_input' });
  await assert.rejects(count(shelf, -1), { code: 'invalid_input' });
  await assert.rejects(send([line(shelf, 7), line(shelf, 7)]), { code: 'line_not_countable' });
  await assert.rejects(count(elsewhere, 8), { code: 'line_not_countable' });
  await assert.rejects(count(shelf, 7, { counted_at: tomorrow }), { code: 'time_in_future' });
  assert.deepEqual(await openOn(shelf), []);
});

test('restricted lines counted alone wait for a countersignature, which shows no expected figure', async () => {
  const [morphine, plain] = [await ward.stock(MORPHINE, 8), await ward.stock(PARACETAMOL, 8)];
  const body = { unit_id: ward.unit.id, lines: [line(morphine, 7), line(plain, 8)] };
  const preview = await nurse.post('/witness-requests/preview', { path: '/counts', body });
  assert.deepEqual(Object.keys(preview).sort(), ['signed', 'statement']);
  assert.deepEqual(
    preview.statement.map((shown) => Object.entries(shown).filter(([, value]) => typeof value === 'number')),
    [[['counted', 7]]],
  );

  const saved = await nurse.operate('/counts', body);
  assert.equal(saved.signature.status, 'awaiting');
  await colleague.post(`/countersignatures/${saved.id}/sign`, { pin: colleague.pin });
  assert.equal((await nurse.get(`/counts/${saved.id}`)).signature.witness_name, 'Jonas Berg');
});

test('a handover covers every restricted compartment and no other, needs both people, and shows on Home', async () => {
  const safe = await pharmacist.post(`/wards/${ward.id}/units`, { name: 'Safe', type: 'drug_cabinet' });
  const stock = (item) => ward.stock(item, 4, { unitId: safe.id });
  const [first, second, plain] = [await stock(MORPHINE), await stock(MORPHINE), await stock(PARACETAMOL)];
  const lines = [line(first, 4), line(second, 4)];
  const witness = await ward.hire('Mei Tanaka', 'nurse');
  const handOver = (counted, more) =>
    send(counted, { unit_id: safe.id, handover: true, witness: witness.witness, ...more });
  const onHome = async () =>
    (await nurse.get(`/wards/${ward.id}/home`)).handovers.find((handover) => handover.unit_id === safe.id);

  const stale = line(first, 4, { counted_at: new Date(hospital.clock() - 3 * HOUR).toISOString() });
  await assert.rejects(handOver(lines, { witness: undefined }), { code: 'witness_required' });
  await assert.rejects(handOver(lines, { witness: nurse.witness }), { code: 'own_witness' });
  await assert.rejects(handOver([lines[0]]), { code: 'handover_incomplete' });
  await assert.rejects(handOver([...lines, line(plain, 4)]), { code: 'line_not_countable' });
  await assert.rejects(handOver([stale, lines[1]]), { code: 'handover_stale' });
  await send(lines, { unit_id: safe.id, witness: witness.witness });
  assert.equal((await onHome()).at, null);

  const saved = await handOver(lines);
  const { at, user_name: by, witness_name: signedBy } = await onHome();
  assert.deepEqual([new Date(at), by, signedBy], [new Date(saved.created_at), 'Amara Okafor', 'Mei Tanaka']);
  const listed = await nurse.get(`/counts?unit_id=${safe.id}`);
  assert.deepEqual(
    listed.map((each) => [each.handover, each.lines_counted, each.lines_differing]),
    [
      [true, 2, 0],
      [false, 2, 0],
    ],
  );

  await witness.post(`/me/signatures/${saved.id}/disown`, {});
  assert.equal((await onHome()).at, null);
});

test('a handover can be signed from the other nurse’s own phone', async () => {
  const safe = await pharmacist.post(`/wards/${ward.id}/units`, { name: 'Small safe', type: 'drug_cabinet' });
  const shelf = await ward.stock(MORPHINE, 4, { unitId: safe.id });
  const body = { client_id: randomUUID(), unit_id: safe.id, handover: true, lines: [line(shelf, 3)] };
  const { id } = await nurse.post('/witness-requests', { witness_id: colleague.id, path: '/counts', body });
  await colleague.post(`/witness-requests/${id}/approve`, { pin: colleague.pin });
  await nurse.post('/counts', { ...body, witness: { request_id: id } });
  assert.deepEqual(
    (await openOn(shelf)).map((open) => [open.difference, open.handover]),
    [[-1, true]],
  );
});
