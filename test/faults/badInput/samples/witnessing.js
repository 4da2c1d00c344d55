export async function createWitnessSamples({ ward, morphine }) {
  const { admin, nurse, patient } = ward;
  const call = {
    path: '/transactions',
    body: { type: 'dispense', compartment_id: morphine.id, patient_id: patient.id, quantity: 1 },
  };
  const requiredCallFields = ['path', 'body', ...Object.keys(call.body)];
  const createRequestId = async () =>
    (await nurse.post('/witness-requests', { ...call, witness_id: admin.id })).id;
  const createRestockId = async (witness) =>
    (
      await nurse.restock({
        compartment_id: morphine.id,
        quantity: 1,
        lot: 'NEW',
        expiry: '2999-01-31',
        witness,
      })
    ).id;
  const createStep = (createId, fields) => async () => ({
    id: await createId(),
    isSingleUse: true,
    ...fields,
  });
  const withPin = { body: { pin: admin.pin }, required: ['pin'] };
  const withNote = { body: { note: 'I did not see this' } };
  const requestId = await createRequestId();

  return {
    'GET /witnesses': () => ({ query: { ward_id: ward.id, q: 'Jonas' } }),
    'POST /witness-requests/preview': () => ({ body: call, required: requiredCallFields }),
    'POST /witness-requests': () => ({
      body: { ...call, witness_id: nurse.id },
      required: ['witness_id', ...requiredCallFields],
    }),
    'GET /witness-requests': () => ({}),
    'GET /witness-requests/:id': () => ({ id: requestId }),
    'POST /witness-requests/:id/approve': createStep(createRequestId, withPin),
    'POST /witness-requests/:id/decline': createStep(createRequestId, withNote),
    'POST /witness-requests/:id/withdraw': createStep(createRequestId, { actor: nurse }),
    'GET /wards/:id/countersignatures': () => ({ id: ward.id }),
    'POST /countersignatures/:id/sign': createStep(createRestockId, withPin),
    'POST /countersignatures/:id/dispute': createStep(createRestockId, { ...withNote, required: ['note'] }),
    'GET /me/signatures': () => ({}),
    'POST /me/signatures/:id/disown': async () => {
      const actor = await ward.hire('Eva Lund', 'nurse');
      return { id: await createRestockId(actor.witness), actor, isSingleUse: true, ...withNote };
    },
  };
}
