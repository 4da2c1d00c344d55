import { randomUUID } from 'node:crypto';

export async function createTransactionSamples({ ward, morphine, paracetamol, cefuroxime }) {
  const { admin, patient, colleague } = ward;
  const dispense = (compartment, fields) =>
    admin.dispense({ compartment_id: compartment.id, patient_id: patient.id, quantity: 200, ...fields });
  const dispensed = await dispense(cefuroxime);
  await dispense(morphine, { dose: '2.5', witness: colleague.witness });
  const destination = await ward.stock(paracetamol.item, 0);

  const createTransaction = (requiredFields, optionalFields) => () => ({
    body: { client_id: randomUUID(), ...requiredFields, ...optionalFields },
    required: ['client_id', ...Object.keys(requiredFields)],
  });
  const period = { item_id: morphine.item_id, from: ward.day(-1), to: ward.day(1) };
  const selection = { ...period, patient_id: patient.id, user_id: admin.id };

  return {
    'POST /transactions': [
      createTransaction(
        { type: 'dispense', compartment_id: cefuroxime.id, patient_id: patient.id, quantity: 1 },
        { dose: '2.5', waste_rest: true, counted: 9, lot: 'LOT1', skip_reason: 'missing', reason: 'Pain' },
      ),
      createTransaction(
        { type: 'restock', compartment_id: paracetamol.id, quantity: 1, lot: 'NEW', expiry: ward.day(500) },
        { occurred_at: ward.inHours(0), queued: false, late: false },
      ),
      createTransaction({ type: 'return', dispense_id: dispensed.id, quantity: 1 }),
      createTransaction({ type: 'waste', stock_lot_id: paracetamol.lots[0].id, quantity: 1 }),
      createTransaction({ type: 'waste', dispense_id: dispensed.id, dose: '2.5' }, { not_given: true }),
    ],
    'GET /transactions': () => ({
      query: { ward_id: ward.id, compartment_id: morphine.id, patient_id: patient.id },
    }),
    'GET /transactions/:id': () => ({ id: dispensed.id }),
    'POST /transactions/:id/reverse': async () => ({
      id: (await dispense(paracetamol)).id,
      body: { client_id: randomUUID(), reason: 'Wrong patient', witness: colleague.witness },
      required: ['client_id', 'reason', 'user_id', 'pin'],
      isSingleUse: true,
    }),
    'POST /operations/:id/settle': () => ({ id: dispensed.id }),
    'POST /transfers': () => ({
      body: {
        client_id: randomUUID(),
        ward_id: ward.id,
        lines: [{ stock_lot_id: paracetamol.lots[0].id, to_compartment_id: destination.id, quantity: 1 }],
        reason: 'Top-up',
      },
      required: ['client_id', 'ward_id', 'lines', 'stock_lot_id', 'to_compartment_id', 'quantity'],
    }),
    'GET /dispenses': () => ({ query: { ward_id: ward.id, patient_id: patient.id }, required: ['ward_id'] }),
    'GET /dispenses/:id': () => ({ id: dispensed.id }),
    'GET /wards/:id/open-doses': () => ({ id: ward.id }),
    'GET /patients/:id/last-dispense': () => ({
      id: patient.id,
      query: { item_id: morphine.item_id },
      required: ['item_id'],
    }),
    'GET /wards/:id/registers': () => ({ id: ward.id }),
    'GET /compartments/:id/register': () => ({ id: morphine.id, query: { item_id: morphine.item_id } }),
    'GET /compartments/:id/register/lines': () => ({ id: morphine.id, query: selection }),
    'GET /compartments/:id/register/patients': () => ({ id: morphine.id, query: { ...period, q: 'Elena' } }),
    'GET /compartments/:id/register/people': () => ({ id: morphine.id, query: { ...period, q: 'Nora' } }),
    'GET /compartments/:id/register/export': async () => ({
      id: morphine.id,
      query: { ...selection, format: 'csv' },
      required: ['format'],
      actor: await ward.hire('Eva Lund', 'nurse', { pin: null }),
      maxRequestCount: 15,
    }),
    'POST /compartments/:id/register/verify': () => ({ id: morphine.id }),
  };
}
