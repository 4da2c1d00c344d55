import {
  administerSchema,
  bagCheckSchema,
  bagSchema,
  ingredientsOf,
  isLot,
  isOpenBag,
  LABEL_CODE_BYTES,
  makeLabelCode,
  notFound,
  planBag,
  planStart,
  planStop,
  readLabelCode,
  startBlocks,
} from '@twinlatch/rules';
import { post, shelvesOf } from './books.js';

function take(books, { lines, lot, shelf, counted: _counted, ...ingredient }, patientId) {
  const dispenseId = books.newId();
  post(books, lines, { dispense_id: dispenseId, patient_id: patientId, iv_id: books.operationId });
  const source = {
    lot: lot.lot,
    expiry: lot.expiry,
    held: lot.held,
    compartment_id: shelf.id,
    compartment_label: shelf.label,
  };
  return { ...ingredient, ...source, item_id: ingredient.item.id, dispense_id: dispenseId };
}

function register(books, { body }) {
  const { client_id: id, patient_id, base_lot_id, prepared_at, expires_at } = body;
  const patient = books.find('patient', patient_id);
  const ward = books.find('ward', patient.ward_id);
  const stock = { shelves: shelvesOf(books, { ward_id: ward.id }), dispenses: new Map() };
  const times = { now: books.now, today: books.today(ward.id), timeZone: ward.time_zone };
  const ingredients = planBag(body, { id: ward.id, patient, ...stock, ...times }).map((one) =>
    take(books, one, patient_id),
  );
  const preparer = body.prepared_by ?? books.actor.id;
  books.add('bag', {
    ...{ id, patient_id, base_lot_id, prepared_at, expires_at },
    ...{ ward_id: ward.id, ward_name: ward.name, time_zone: ward.time_zone },
    patient,
    patient_name: patient.name,
    prepared_by: preparer,
    prepared_by_name: books.nameOf(preparer),
    status: 'prepared',
    label_code: makeLabelCode(
      Array.from({ length: LABEL_CODE_BYTES }, () => Math.floor(Math.random() * 256)),
    ),
    base: ingredients[0],
    additives: ingredients.slice(1),
    restricted: ingredients.some(({ restricted }) => restricted),
    events: [],
  });
}

export const ivCalls = {
  'post /iv': {
    schema: bagSchema,
    once: register,
    run: (books, { body }) => books.find('bag', body.client_id),
  },
  'get /iv/:id': (books, { id }) => books.find('bag', id),
  'get /iv': (books, { query: { ward_id, lot, status } }) =>
    books
      .where('bag', { ward_id })
      .filter((bag) => books.actor.ward_ids.includes(bag.ward_id))
      .filter((bag) => !lot || ingredientsOf(bag).some((ingredient) => isLot(ingredient, lot)))
      .filter((bag) => !status || isOpenBag(bag) === (status === 'open'))
      .reverse(),
  'post /iv/:id/administer': {
    schema: administerSchema,
    once(books, { id, body }) {
      const [bag, at] = [books.find('bag', id), books.occurredAt];
      Object.assign(
        bag,
        body.action === 'start' ? planStart(bag, body, { at, now: books.now }) : planStop(bag, body, at),
      );
    },
    run: (books, { id }) => books.find('bag', id),
  },
  'post /wards/:id/iv-check': {
    schema: bagCheckSchema,
    run(books, { id, body }) {
      const [bag] = books.where('bag', { ward_id: id, label_code: readLabelCode(body.label_code) });
      if (!bag) throw notFound('bag');
      return { bag, blocks: startBlocks(bag, body, books.now) };
    },
  },
};
