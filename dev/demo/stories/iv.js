// A week of infusions, a recalled lot of gentamicin, and bags that are ready or running at any hour.
import { HOUR, usableLots } from '@twinlatch/rules';

const RECALLED_LOT = 'GM3108';

async function prepare(demo, ward, { nurse, patient, base = 'saline100', add = {}, hours = 24, witness }) {
  const firstLot = async (key) => usableLots((await ward.look(ward.shelf(key))).lots, demo.day())[0];
  const additives = [];
  for (const [key, dose] of Object.entries(add)) {
    const { id, dose_unit: unit } = demo.items[key];
    additives.push({ item_id: id, lot: (await firstLot(key)).lot, dose, unit });
  }
  return nurse.operate('/iv', {
    patient_id: demo.patients[patient].id,
    base_lot_id: (await firstLot(base)).id,
    additives,
    prepared_at: demo.now(),
    expires_at: new Date(demo.now().getTime() + hours * HOUR),
    witness: witness?.witness,
  });
}

/** Prepares a bag, hangs it ten minutes later, and stops it after `minutes` if those are given. */
async function infuse(demo, ward, { minutes, ...recipe }) {
  const bag = await prepare(demo, ward, recipe);
  const administer = (nurse, body) => nurse.operate(`/iv/${bag.id}/administer`, body);
  const codes = { label_code: bag.label_code, wristband_code: bag.patient.wristband_code, typed: [] };
  demo.later(10, () => administer(recipe.nurse, { action: 'start', ...codes }));
  if (minutes)
    demo.later(10 + minutes, () =>
      administer(demo.random.pick(ward.nurses), { action: 'stop', emptied: true }),
    );
}

function planRecall(demo) {
  const { surgical: ward } = demo;
  const { jonas, mei, rania } = demo.people;
  const delivery = { lot: RECALLED_LOT, expiry: demo.day(95), quantity: 10 };
  const gentamicin = (nurse, patient) => () =>
    infuse(demo, ward, { nurse, patient, add: { gentamicin: '240' }, minutes: 35 });
  demo.on(8, '10:15', () => rania.restock({ compartment_id: ward.shelf('gentamicin').id, ...delivery }));
  demo.on(7, '13:40', gentamicin(jonas, 'chidi'));
  demo.on(3, '13:55', gentamicin(mei, 'nikos'));
  demo.on(1, '09:20', async () => {
    const [lot] = await rania.get(`/trace?lot=${RECALLED_LOT}`);
    await rania.operate('/holds', {
      lot_id: lot.id,
      reason: 'Recalled by the maker: particles in some vials',
    });
  });
}

export function plan(demo) {
  const { surgical, medical } = demo;
  const { amara, jonas, mei } = demo.people;
  const cefuroxime = { patient: 'tomas', add: { cefuroxime: '1.5' } };
  const ceftriaxone = { nurse: medical.nurses[0], patient: 'jose', add: { ceftriaxone: '2' } };

  for (const daysAgo of [4, 3, 2, 1]) {
    demo.on(daysAgo, '08:10', () => infuse(demo, surgical, { nurse: jonas, ...cefuroxime, minutes: 32 }));
    demo.on(daysAgo, '09:05', () => infuse(demo, medical, { ...ceftriaxone, minutes: 30 }));
  }
  demo.on(2, '17:30', async () => {
    const bag = await prepare(demo, surgical, { nurse: mei, patient: 'samuel', base: 'glucose500' });
    demo.later(40, () => mei.operate(`/iv/${bag.id}/discard`, { reason: 'No longer needed' }));
  });
  planRecall(demo);

  const potassium = { base: 'saline1000', add: { potassium: '40' }, witness: mei };
  demo.ago(205, () => infuse(demo, surgical, { nurse: jonas, patient: 'nikos', ...potassium }));
  demo.ago(95, () => infuse(demo, surgical, { nurse: mei, patient: 'priya', base: 'hartmann' }));
  demo.ago(34, () => prepare(demo, surgical, { nurse: jonas, ...cefuroxime, patient: 'samuel', hours: 12 }));
  demo.ago(22, () => infuse(demo, medical, ceftriaxone));
  demo.ago(12, () => prepare(demo, surgical, { nurse: amara, ...cefuroxime }));
}
