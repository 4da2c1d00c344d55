import { randomUUID } from 'node:crypto';
import { MORPHINE, PARACETAMOL } from '../../../support/hospital.js';

const createCode = () => `C${randomUUID().slice(0, 8)}`;

export async function createCatalogSamples({ ward, paracetamol }) {
  const { admin, unit } = ward;
  const item = await admin.post('/items', MORPHINE);
  const itemFields = { ...MORPHINE, code: 'M-10', unit_cost: '1.25' };
  const unitFields = { name: 'Cart', type: 'med_cart' };
  const cart = await admin.post(`/wards/${ward.id}/units`, unitFields);
  const emptyCompartment = await ward.stock(item, 0, { unitId: cart.id });
  const createCompartmentFields = () => ({
    label: createCode(),
    item_id: item.id,
    par_level: 5,
    max_level: 20,
  });

  const importOptions = {
    client_id: randomUUID(),
    columns: '{"name":"Name"}',
    unrestricted_rows: '[2]',
    commit: 'false',
  };
  const createWardImport = (csv) => () => ({
    form: { ward_id: ward.id },
    file: Buffer.from(csv),
    required: ['ward_id'],
  });

  return {
    'GET /items': () => ({ query: { q: 'Morphine' } }),
    'GET /items/:id': () => ({ id: item.id }),
    'POST /items': () => ({
      body: { ...itemFields, barcode: createCode() },
      required: ['name', 'kind', 'restricted', 'unit'],
      isSingleUse: true,
    }),
    'PATCH /items/:id': () => ({
      id: item.id,
      body: { ...itemFields, active: true, barcodes: [{ barcode: createCode(), pack_size: 10 }] },
      required: ['barcode'],
    }),
    'POST /items/:id/barcodes': () => ({
      id: item.id,
      body: { barcode: createCode(), pack_size: 10 },
      required: ['barcode'],
    }),
    'GET /wards/:id/stock': () => ({ id: ward.id }),
    'GET /wards/:id/units': () => ({ id: ward.id, query: { archived: 'false' } }),
    'POST /wards/:id/units': () => ({ id: ward.id, body: unitFields, required: ['name', 'type'] }),
    'GET /units/:id': () => ({ id: unit.id }),
    'GET /units/:id/labels': () => ({ id: cart.id, query: { compartment_id: emptyCompartment.id } }),
    'PATCH /units/:id': () => ({ id: cart.id, body: { ...unitFields, archived: false } }),
    'POST /units/:id/compartments': () => ({
      id: unit.id,
      body: createCompartmentFields(),
      required: ['label', 'item_id', 'par_level', 'max_level'],
      isSingleUse: true,
    }),
    'GET /compartments/:id': () => ({ id: paracetamol.id }),
    'PATCH /compartments/:id': () => ({
      id: emptyCompartment.id,
      body: { ...createCompartmentFields(), archived: false },
    }),
    'GET /lots/:id': async () => ({ id: (await ward.stock(PARACETAMOL)).lots[0].id }),
    'PATCH /lots/:id': async () => ({
      id: (await ward.stock(PARACETAMOL)).lots[0].id,
      body: { lot: 'LOT2', expiry: ward.day(300), reason: 'Mistyped' },
      required: ['reason'],
      isSingleUse: true,
    }),
    'POST /imports/items': () => ({ form: importOptions, file: Buffer.from('Name,Unit\nIbuprofen,tablet') }),
    'POST /imports/stock': createWardImport('Item name,Storage unit,Compartment,Quantity\nGauze,Store,B1,5'),
    'POST /imports/patients': createWardImport('MRN,Name,Birth date\n4711,Omar Said,1971-05-23'),
    'GET /imports/items/template': () => ({}),
    'GET /imports/stock/template': () => ({}),
    'GET /imports/patients/template': () => ({}),
    'GET /imports/:id/progress': () => ({ id: randomUUID() }),
  };
}
