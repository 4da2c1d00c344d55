import { randomUUID } from 'node:crypto';
import { approvedOrder, arrival, draftOrder } from '../../../support/orders.js';

export async function createOrderSamples({ ward, paracetamol }) {
  const createDraft = () => draftOrder(ward, [paracetamol, 5]);
  const createSubmitted = async () => ward.pharmacist.post(`/orders/${(await createDraft()).id}/submit`);
  const createStep = (createOrder) => async () => ({
    id: (await createOrder()).id,
    body: { reason: 'Checked', revision: 1 },
    isSingleUse: true,
  });
  const contents = { lines: [{ item_id: paracetamol.item_id, qty: 7 }], note: 'Urgent' };
  const order = await createDraft();

  return {
    'GET /wards/:id/suggested-order': () => ({ id: ward.id }),
    'GET /orders': () => ({ query: { ward_id: ward.id, status: 'open' }, required: ['ward_id'] }),
    'POST /orders': () => ({
      body: { client_id: randomUUID(), ward_id: ward.id, ...contents },
      required: ['client_id', 'ward_id', 'lines', 'item_id', 'qty'],
    }),
    'GET /orders/:id': () => ({ id: order.id }),
    'GET /orders/:id/export': () => ({ id: order.id, query: { format: 'csv' }, required: ['format'] }),
    'PATCH /orders/:id': async () => ({
      id: (await createDraft()).id,
      body: { ...contents, revision: 1 },
      required: ['item_id', 'qty'],
      isSingleUse: true,
    }),
    'POST /orders/:id/submit': createStep(createDraft),
    'POST /orders/:id/send-back': createStep(createSubmitted),
    'POST /orders/:id/approve': createStep(createSubmitted),
    'POST /orders/:id/cancel': createStep(createDraft),
    'POST /orders/:id/receive': async () => ({
      id: (await approvedOrder(ward, [paracetamol, 500])).id,
      body: { client_id: randomUUID(), lines: [arrival(ward, paracetamol, 1)], accept_excess: false },
      required: ['client_id', 'lines', 'item_id', 'compartment_id', 'qty', 'lot', 'expiry'],
    }),
  };
}
