import {
  accountFor,
  checkPatientOnWard,
  notFound,
  planDispense,
  planDoseWaste,
  planReturn,
  planStockWaste,
  transactionSchema,
} from '@twinlatch/rules';
import { arrival, post, raise, shelfOf } from './books.js';

function dispenseOf(books, id) {
  const entries = books.where('entry', { dispense_id: id });
  if (!entries.length) throw notFound('dispense');
  const first = books.find('entry', entries[0].id);
  const account = accountFor(entries, first.item);
  const open = { open_dose: first.restricted ? account.open : '0', dose_unit: first.item.dose_unit };
  return { ...first, ...open, patient: books.peek('patient', first.patient_id) ?? null, account, entries };
}

function dispensesOf(books, wanted) {
  const rows = books.where('entry', { ...wanted, type: 'dispense' }).filter((row) => row.patient_id);
  return [...new Set(rows.reverse().map((row) => row.dispense_id))].map((id) => dispenseOf(books, id));
}

const openDosesOf = (books, wardId) =>
  dispensesOf(books, { ward_id: wardId })
    .filter(({ open_dose: open }) => open !== '0')
    .reverse();

function againstDispense(books, body, plan) {
  const { entries, item, dispense_id, patient_id } = dispenseOf(books, body.dispense_id);
  post(books, plan(entries, body, item), { dispense_id, patient_id, reason: body.reason });
}

const BY_TYPE = {
  restock: (books, body) => post(books, [arrival(books, 'restock', body)], { reason: body.reason }),
  return: (books, body) => againstDispense(books, body, planReturn),
  waste(books, body) {
    if (body.dispense_id) return againstDispense(books, body, planDoseWaste);
    const shelf = shelfOf(books, books.find('lot', body.stock_lot_id).compartment_id);
    return post(books, planStockWaste(shelf, body), { reason: body.reason });
  },
  dispense(books, body) {
    const { patient_id, reason } = body;
    const shelf = shelfOf(books, body.compartment_id);
    if (patient_id)
      checkPatientOnWard(books.find('patient', patient_id), shelf.ward_id, { past: body.queued });
    const { lines } = planDispense(shelf, body, books.today(shelf.ward_id));
    post(books, lines, { dispense_id: books.operationId, patient_id, reason });
  },
};

/** Turns a refused queued entry into a discrepancy, and gives the refusal to answer with from then on. */
function raiseRefused(books, { body }, { code, message, status }) {
  const shelf = shelfOf(books, body.compartment_id ?? dispenseOf(books, body.dispense_id).compartment_id);
  const difference = body.type === 'dispense' ? -body.quantity : body.quantity;
  const { id } = raise(books, shelf, {
    kind: 'refused_entry',
    difference,
    report: message,
    details: { request: body },
  });
  books.add('notice', {
    kind: 'entry_refused',
    subject_id: id,
    user_id: books.actor.id,
    created_at: books.at,
    seen: false,
  });
  return { code, message, status, details: { discrepancy_id: id } };
}

const operationOf = (books, id) => ({ id, entries: books.where('entry', { client_id: id }) });

export const transactionCalls = {
  'post /transactions': {
    schema: transactionSchema,
    once: (books, { body }) => BY_TYPE[body.type](books, body),
    ifQueuedAndRefused: raiseRefused,
    run: (books, { body }) => operationOf(books, body.client_id),
  },
  'get /transactions/:id': (books, { id }) => operationOf(books, id),
  'get /transactions': (books, { query: { ward_id, compartment_id, patient_id, limit } }) =>
    books.where('entry', { ward_id, compartment_id, patient_id }).reverse().slice(0, limit),
  'get /dispenses': (books, { query: { ward_id, patient_id } }) =>
    dispensesOf(books, { ward_id, patient_id }),
  'get /dispenses/:id': (books, { id }) => dispenseOf(books, id),
  'get /patients/:id/last-dispense': (books, { id, query }) =>
    dispensesOf(books, { patient_id: id, item_id: query.item_id })[0],
  'get /wards/:id/open-doses': (books, { id }) => openDosesOf(books, id),
  'get /wards/:id/home': (books, { id }) => ({
    discrepancies: books.where('discrepancy', { ward_id: id, status: 'open' }).length,
    open_doses: openDosesOf(books, id).length,
    oldest_open_dose: openDosesOf(books, id)[0] ?? null,
    stock_revision: books.where('entry', { ward_id: id }).length,
    notices: books.where('notice', { user_id: books.actor.id, seen: false }),
    // The stand-in keeps none of the records behind these.
    witness_requests: 0,
    countersignatures: 0,
    orders_to_approve: 0,
    deletion_requests: 0,
    handovers: [],
    bags: { recalled: 0, waste_due: 0 },
  }),
};
