import {
  checkResolvable,
  countSchema,
  discrepancyReportSchema,
  MANAGERS,
  planAdjustment,
  planCount,
  resolutionSchema,
  unexplainedDifference,
} from '@twinlatch/rules';
import { attest, post, raise, shelfOf, shelvesOf } from './books.js';

function discrepancyOf(books, id) {
  const discrepancy = books.find('discrepancy', id);
  const compartment = shelfOf(books, discrepancy.compartment_id);
  const { item, label, unit_name } = compartment;
  const inquiry = { notes: [], others_open: [], people: [] };
  return {
    ...discrepancy,
    ...inquiry,
    compartment,
    item,
    restricted: item.restricted,
    compartment_label: label,
    unit_name,
  };
}

function countLine(books, { compartment_id, counted }) {
  const shelf = shelfOf(books, compartment_id);
  const open = books.where('discrepancy', { compartment_id, status: 'open' });
  const figures = { counted, expected: shelf.quantity };
  const difference = unexplainedDifference({
    ...figures,
    explained: open.reduce((sum, one) => sum + one.outstanding, 0),
  });
  const raised = difference
    ? raise(books, shelf, { ...figures, difference, kind: 'count', count_id: books.operationId })
    : null;
  return {
    ...figures,
    difference,
    compartment_id,
    compartment_label: shelf.label,
    item: shelf.item,
    discrepancy_id: raised && raised.id,
  };
}

function resolve(books, { id, body }) {
  const discrepancy = books.find('discrepancy', id);
  const { outstanding } = discrepancy;
  checkResolvable(discrepancy, body);
  const shelf = shelfOf(books, discrepancy.compartment_id);
  const lotId = body.stock_lot_id ?? (shelf.lots.length === 1 && shelf.lots[0].id);
  const adjusted = body.adjust !== false && outstanding !== 0;
  if (adjusted)
    post(books, planAdjustment(shelf.lots, outstanding, lotId ? [lotId] : []), {
      discrepancy_id: id,
      reason: body.note,
    });
  else attest(books, shelf, { type: 'found', delta: outstanding, reason: body.note });
  const resolver = { resolved_by: books.actor.id, resolved_by_name: books.actor.name, resolved_at: books.at };
  Object.assign(discrepancy, resolver, {
    status: 'resolved',
    adjusted,
    note: body.note,
    photo_path: body.photo_path,
  });
}

export const countCalls = {
  'post /counts': {
    schema: countSchema,
    once(books, { body }) {
      const { client_id: id, unit_id } = body;
      const { ward_id, name } = books.find('unit', unit_id);
      const lines = planCount(shelvesOf(books, { unit_id }), body, books.now).map((line) =>
        countLine(books, line),
      );
      const counter = { user_id: books.actor.id, user_name: books.actor.name, created_at: books.at };
      books.add('count', { id, ward_id, unit_id, unit_name: name, lines, ...counter });
    },
    run: (books, { body }) => books.find('count', body.client_id),
  },
  'get /counts/:id': (books, { id }) => books.find('count', id),
  'get /discrepancies': (books, { query: { ward_id, status } }) =>
    books.where('discrepancy', { ward_id, status }).map(({ id }) => discrepancyOf(books, id)),
  'get /discrepancies/:id': (books, { id }) => discrepancyOf(books, id),
  'post /discrepancies': {
    schema: discrepancyReportSchema,
    once: (books, { body }) =>
      raise(books, shelfOf(books, body.compartment_id), {
        id: body.client_id,
        kind: 'report',
        difference: 0,
        report: body.note,
      }),
    run: (books, { body }) => discrepancyOf(books, body.client_id),
  },
  'post /discrepancies/:id/resolve': {
    roles: MANAGERS,
    schema: resolutionSchema,
    once: resolve,
    run: (books, { id }) => discrepancyOf(books, id),
  },
  // The picture itself is not kept.
  'post /photos': (books) => ({ photo_path: `/photos/${books.newId()}` }),
};
