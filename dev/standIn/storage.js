import {
  admissionSchema,
  barcodeKey,
  compartmentSchema,
  itemSchema,
  lockState,
  MANAGERS,
  unitSchema,
  unknownPatient,
} from '@twinlatch/rules';
import { shelfOf, shelvesOf } from './books.js';

const withLock = (books, unit) => ({ ...unit, lock_state: lockState(unit.unlocked_until, books.now) });
const withShelves = (books, unit) => ({
  ...withLock(books, unit),
  compartments: shelvesOf(books, { unit_id: unit.id }),
});
const unitsOf = (books, wardId) => books.where('unit', { ward_id: wardId });

export const storageCalls = {
  'get /items': (books) => books.where('item').sort((a, b) => a.name.localeCompare(b.name)),
  'get /items/:id': (books, { id }) => books.find('item', id),
  'post /items': {
    roles: MANAGERS,
    schema: itemSchema,
    run(books, { body }) {
      const { barcode } = body;
      const barcodes = barcode
        ? [{ id: books.newId(), barcode, key: barcodeKey(barcode), pack_size: 1 }]
        : [];
      return books.add('item', { active: true, dose_per_unit: null, dose_unit: null, ...body, barcodes });
    },
  },
  'get /wards/:id/units': (books, { id }) => unitsOf(books, id).map((unit) => withLock(books, unit)),
  'get /wards/:id/stock': (books, { id }) => unitsOf(books, id).map((unit) => withShelves(books, unit)),
  'post /wards/:id/units': {
    roles: MANAGERS,
    schema: unitSchema,
    run: (books, { id, body }) =>
      withLock(books, books.add('unit', { ...body, ward_id: books.find('ward', id).id, archived: false })),
  },
  'get /units/:id': (books, { id }) => withShelves(books, books.find('unit', id)),
  'post /units/:id/compartments': {
    roles: MANAGERS,
    schema: compartmentSchema,
    run(books, { id, body }) {
      const place = { unit_id: id, ward_id: books.find('unit', id).ward_id, archived: false };
      return shelfOf(books, books.add('compartment', { ...body, ...place }).id);
    },
  },
  'get /compartments/:id': (books, { id }) => shelfOf(books, id),
  'get /patients': (books, { query }) =>
    query.status === 'discharged' ? [] : books.where('patient', { ward_id: query.ward_id }),
  'get /patients/:id': (books, { id }) => books.find('patient', id),
  'post /patients': {
    schema: admissionSchema,
    run(books, { body: { client_id: id, ...request } }) {
      books.find('ward', request.ward_id);
      const defaults = request.emergency && unknownPatient(books.where('patient', {}).length + 1);
      const details = { ...defaults, ...request };
      const stay = { admitted_at: books.at, discharged_at: null };
      return books.add('patient', {
        id,
        allergies: '',
        ...details,
        ...stay,
        wristband_code: details.wristband_code || details.mrn,
      });
    },
  },
};
