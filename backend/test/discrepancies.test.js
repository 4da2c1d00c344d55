import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countingOn } from '../../test/support/counting.js';
import { GLOVES, MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { admin, nurse, colleague, pharmacist } = ward;
const { count, dose, lotsOf, openOn, outstandingOn, resolve } = countingOn(hospital, ward);
const witnessed = { witness: colleague.witness };

async function miscounted(item, lots, counted) {
  const shelf = await ward.stock(item, lots);
  await count(shelf, counted);
  return [shelf, (await openOn(shelf))[0]];
}
const TWO_LOTS = [
  { lot: 'A', expiry: ward.day(100), quantity: 2 },
  { lot: 'B', expiry: ward.day(200), quantity: 5 },
];
const entriesOf = (shelf) => nurse.get(`/transactions?compartment_id=${shelf.id}`);

test('two people resolving at once adjust once, and a replay gives the same answer', async () => {
  const [shelf, open] = await miscounted(PARACETAMOL, 8, 7);
  const attempts = [pharmacist, admin].map((person) => {
    const body = { client_id: randomUUID(), note: 'Not found.\nSearched twice.' };
    return () => person.post(`/discrepancies/${open.id}/resolve`, body);
  });
  const results = await Promise.allSettled(attempts.map((attempt) => attempt()));
  assert.deepEqual(results.map((result) => result.value?.status ?? result.reason.code).sort(), [
    'already_resolved',
    'resolved',
  ]);
  const winner = results.findIndex((result) => result.value);
  assert.deepEqual(await attempts[winner](), results[winner].value);

  const adjustments = (await entriesOf(shelf)).filter((entry) => entry.type === 'count_adjust');
  assert.deepEqual(
    adjustments.map((entry) => [entry.delta, entry.balance, entry.discrepancy_id, entry.reason]),
    [[-1, 7, open.id, 'Not found. Searched twice.']],
  );
});

test('resolving takes a pharmacist, a note and the figure that they saw; found stock writes no entry', async () => {
  const [shelf, open] = await miscounted(PARACETAMOL, 8, 7);
  await assert.rejects(nurse.operate(`/discrepancies/${open.id}/resolve`, { note: 'Mine.' }), {
    status: 403,
  });
  await assert.rejects(resolve(open, { note: ' ' }), { code: 'invalid_input' });
  await assert.rejects(resolve(open, { outstanding: -2 }), { code: 'discrepancy_changed' });
  const resolved = await resolve(open, { adjust: false, outstanding: -1 });
  assert.deepEqual([resolved.adjusted, resolved.resolved_by_name], [false, 'Rania Haddad']);
  assert.equal((await entriesOf(shelf)).length, 1);
});

test('a restricted item needs a witness to be adjusted, and to be called found', async () => {
  for (const [counted, adjust, balance] of [
    [7, true, 7],
    [9, true, 9],
    [7, false, 8],
  ]) {
    const [shelf, open] = await miscounted(MORPHINE, 8, counted);
    await assert.rejects(resolve(open, { adjust }), { code: 'witness_required' });
    const resolved = await resolve(open, { adjust, ...witnessed });
    assert.deepEqual([resolved.witness_name, await ward.balance(shelf)], ['Jonas Berg', balance]);
  }
});

test('of several lots one must be chosen, and a larger shortage runs on into the others', async () => {
  const [shelf, open] = await miscounted(PARACETAMOL, TWO_LOTS, 1);
  const other = await ward.stock(PARACETAMOL, 9);
  await assert.rejects(resolve(open), { code: 'lot_required' });
  await assert.rejects(resolve(open, { stock_lot_id: other.lots[0].id }), { code: 'lot_not_stocked' });
  await resolve(open, { stock_lot_id: shelf.lots[1].id });
  assert.deepEqual(await lotsOf(shelf), { A: 1 });
});

test('reversing an adjustment opens its difference again, so that it can go to the right lot', async () => {
  const [shelf, open] = await miscounted(PARACETAMOL, TWO_LOTS, 6);
  const { resolution_id: entryId } = await resolve(open, { stock_lot_id: shelf.lots[0].id });
  await pharmacist.operate(`/transactions/${entryId}/reverse`, { reason: 'Wrong lot' });
  const [reopened] = await openOn(shelf);
  assert.deepEqual([reopened.kind, reopened.difference, reopened.details.follows], ['reopened', -1, open.id]);
  await resolve(reopened, { stock_lot_id: shelf.lots[1].id });
  assert.deepEqual(await lotsOf(shelf), { A: 2, B: 4 });
});

test('a surplus where no lot is stocked goes to the lot on the pack, the only lot there has been, or none', async () => {
  const [unused, first] = await miscounted(PARACETAMOL, 0, 3);
  await assert.rejects(resolve(first), { code: 'lot_required' });
  await resolve(first, { lot: 'NEW', expiry: ward.day(90) });
  assert.deepEqual(await lotsOf(unused), { NEW: 3 });

  await nurse.dispense(dose(unused, 3));
  await count(unused, 1);
  await resolve((await openOn(unused))[0]);
  assert.deepEqual(await lotsOf(unused), { NEW: 1 });

  const [gloves, second] = await miscounted(GLOVES, 0, 2);
  await resolve(second);
  assert.equal(await ward.balance(gloves), 2);
});

test('a shortage that the books cannot bear stops at zero, and is set against an open surplus', async () => {
  const [shelf] = await miscounted(PARACETAMOL, 1, 6);
  await count(shelf, 2);
  const [surplus, shortage] = await openOn(shelf);
  await resolve(shortage);
  assert.deepEqual([await ward.balance(shelf), await outstandingOn(shelf)], [0, [2]]);
  await resolve(surplus);
  assert.equal(await ward.balance(shelf), 2);
});

test('a lot reported missing comes off that lot, once, also when a count missed it first', async () => {
  const skip = (shelf) => nurse.dispense(dose(shelf, 1, { lot: 'B', skip_reason: 'missing' }));
  const shelf = await ward.stock(PARACETAMOL, TWO_LOTS);
  await skip(shelf);
  await resolve((await openOn(shelf))[0]);
  assert.deepEqual(await lotsOf(shelf), { B: 4 });

  const [counted] = await miscounted(PARACETAMOL, TWO_LOTS, 5);
  await skip(counted);
  assert.deepEqual(await outstandingOn(counted), [-2, 0]);
});

test('a lot reported missing can be dispensed again once it is found', async () => {
  const shelf = await ward.stock(PARACETAMOL, TWO_LOTS);
  await nurse.dispense(dose(shelf, 1, { lot: 'B', skip_reason: 'missing' }));
  await resolve((await openOn(shelf))[0], { adjust: false });
  assert.equal((await nurse.dispense(dose(shelf, 1))).entries[0].lot, 'A');
});

test('a disputed restock comes off its own lot, once, also when a count missed it first', async () => {
  for (const countedFirst of [false, true]) {
    const shelf = await ward.stock(MORPHINE, 8);
    const { id } = await nurse.restock({
      compartment_id: shelf.id,
      lot: 'X',
      expiry: ward.day(500),
      quantity: 5,
    });
    if (countedFirst) await count(shelf, 8);
    await colleague.post(`/countersignatures/${id}/dispute`, { note: 'I saw none.' });
    assert.deepEqual(await outstandingOn(shelf), countedFirst ? [-5, 0] : [-5]);
    if (countedFirst) continue;
    await resolve((await openOn(shelf))[0], witnessed);
    assert.deepEqual(await lotsOf(shelf), { LOT1: 8 });
  }
});

test('a disputed return keeps its dose open until the dispute is resolved', async () => {
  const shelf = await ward.stock(MORPHINE, 8);
  const dispensed = await nurse.dispense(dose(shelf, 2, { dose: '10', ...witnessed }));
  const { id } = await nurse.giveBack({ dispense_id: dispensed.id, quantity: 1 });
  await colleague.post(`/countersignatures/${id}/dispute`, { note: 'It never came back.' });
  const openDoses = () => nurse.get(`/wards/${ward.id}/open-doses`);
  assert.equal((await openDoses()).length, 1);
  await resolve((await openOn(shelf))[0], witnessed);
  assert.deepEqual([await openDoses(), await ward.balance(shelf)], [[], 6]);
});

test('a disowned signature with no compartment is closed with a note and a witness', async () => {
  const watched = await ward.hire('Mei Tanaka', 'nurse');
  const item = await pharmacist.post('/items', MORPHINE);
  await pharmacist.patch(`/items/${item.id}`, { restricted: false, witness: watched.witness });
  await watched.post(`/me/signatures/${(await watched.get('/me/signatures'))[0].id}/disown`, {});

  const [open] = await openOn({ id: null });
  const detail = await nurse.get(`/discrepancies/${open.id}`);
  assert.deepEqual([detail.signature.requester_name, detail.compartment], ['Rania Haddad', null]);
  assert.deepEqual(await nurse.get(`/discrepancies/${open.id}/movements`), []);
  await assert.rejects(resolve(open), { code: 'witness_required' });
  assert.equal((await resolve(open, witnessed)).status, 'resolved');
});

test('any nurse can report a discrepancy, with or without a figure, and add notes to it', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const report = { client_id: randomUUID(), compartment_id: shelf.id, note: 'The seal is broken.' };
  const raised = await nurse.post('/discrepancies', report);
  assert.equal((await nurse.post('/discrepancies', report)).id, raised.id);
  await nurse.operate('/discrepancies', { compartment_id: shelf.id, note: 'Two are gone.', counted: 6 });
  assert.deepEqual(await outstandingOn(shelf), [0, -2]);

  const { notes } = await colleague.operate(`/discrepancies/${raised.id}/notes`, { note: 'I opened it. ' });
  assert.deepEqual(
    notes.map((note) => [note.user_name, note.note]),
    [['Jonas Berg', 'I opened it.']],
  );
  await resolve(raised);
  assert.equal(await ward.balance(shelf), 8);
});

test('the detail holds every movement and person since the compartment last agreed', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const inquiry = async () => {
    const { id } = (await openOn(shelf)).at(-1);
    const { last_agreed: agreed, people } = await nurse.get(`/discrepancies/${id}`);
    return {
      agreed: [agreed.kind, agreed.balance],
      people: people.map((person) => [person.name, person.made, person.witnessed]),
      balances: (await nurse.get(`/discrepancies/${id}/movements`)).map((entry) => entry.balance),
    };
  };
  await count(shelf, 10);
  await nurse.dispense(dose(shelf, 1, witnessed));
  await colleague.dispense(dose(shelf, 2, { witness: admin.witness }));
  await count(shelf, 6);
  assert.deepEqual(await inquiry(), {
    agreed: ['count', 10],
    people: [
      ['Jonas Berg', 1, 1],
      ['Amara Okafor', 1, 0],
      ['Nora Lindqvist', 0, 1],
    ],
    balances: [7, 9],
  });

  await resolve((await openOn(shelf))[0], witnessed);
  await nurse.dispense(dose(shelf, 1, { counted: 6, ...witnessed }));
  await nurse.dispense(dose(shelf, 1, { counted: 4, ...witnessed }));
  assert.deepEqual(await inquiry(), {
    agreed: ['access_count', 6],
    people: [
      ['Amara Okafor', 2, 0],
      ['Jonas Berg', 0, 2],
    ],
    balances: [4, 5],
  });
});

test('the list pages through the restricted, then the other open ones, then the resolved', async () => {
  const path = `/discrepancies?ward_id=${ward.id}`;
  const paged = [];
  for (let next = ''; next !== undefined;) {
    const { body } = await nurse.send('GET', `${path}&limit=3${next && `&cursor=${next}`}`);
    paged.push(...body.data);
    next = body.next;
  }
  assert.deepEqual(paged, await nurse.get(path));
  const groups = paged.map(({ status, restricted }) =>
    status === 'open' && restricted ? 'restricted' : status,
  );
  assert.deepEqual(
    groups.filter((group, index) => group !== groups[index - 1]),
    ['restricted', 'open', 'resolved'],
  );
  assert.deepEqual(
    await nurse.get(`${path}&status=resolved`),
    paged.filter(({ status }) => status === 'resolved'),
  );
});
