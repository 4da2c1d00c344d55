import { randomUUID } from 'node:crypto';
import { PARACETAMOL } from '../../../support/hospital.js';
import { additive } from '../../../support/iv.js';

export async function createIvSamples({ ward, cefuroxime }) {
  const { admin, patient } = ward;
  const bag = await ward.prepare();
  const getCodes = ({ label_code }) => ({
    label_code,
    wristband_code: patient.wristband_code,
    typed: ['label'],
  });
  const traceRequest = { query: { lot: 'NS100' }, required: ['lot'] };
  const [tracedLot] = await admin.get('/trace?lot=NS100');

  async function createLotId() {
    const lot = randomUUID();
    await ward.stock(PARACETAMOL, [{ lot, quantity: 1 }]);
    return (await admin.get(`/trace?lot=${lot}`))[0].id;
  }

  async function createStartRequest() {
    const prepared = await ward.prepare();
    return {
      id: prepared.id,
      body: { client_id: randomUUID(), action: 'start', ...getCodes(prepared) },
      required: ['client_id', 'action', 'label_code', 'wristband_code'],
      recordsRefusals: true,
      isSingleUse: true,
    };
  }

  const createStopRequest = async () => ({
    id: (await ward.start(await ward.prepare())).id,
    body: { client_id: randomUUID(), action: 'stop', emptied: true, occurred_at: ward.inHours(0) },
    required: ['client_id', 'action'],
    isSingleUse: true,
  });

  return {
    'GET /iv': () => ({ query: { ward_id: ward.id, lot: 'NS100', status: 'open' } }),
    'POST /iv': () => ({
      body: ward.recipe({
        client_id: randomUUID(),
        prepared_by: ward.nurse.id,
        base_counted: 9,
        additives: [
          additive(cefuroxime, '2.5', {
            stock_lot_id: cefuroxime.lots[0].id,
            quantity: 1,
            waste_rest: true,
            counted: 9,
          }),
        ],
      }),
      required: [
        'client_id',
        'patient_id',
        'base_lot_id',
        'prepared_at',
        'expires_at',
        'item_id',
        'lot',
        'dose',
        'unit',
      ],
    }),
    'GET /iv/:id': () => ({ id: bag.id }),
    'GET /iv/:id/label.pdf': () => ({ id: bag.id }),
    'POST /iv/:id/administer': [createStartRequest, createStopRequest],
    'POST /iv/:id/discard': async () => ({
      id: (await ward.prepare()).id,
      body: { client_id: randomUUID(), reason: 'Leaking', left_ml: '2.5', volume_ml: '99.5' },
      required: ['client_id'],
      isSingleUse: true,
    }),
    'POST /wards/:id/iv-check': () => ({
      id: ward.id,
      body: { client_id: randomUUID(), ...getCodes(bag) },
      required: ['label_code'],
      recordsRefusals: true,
    }),
    'GET /patients/:id/iv-dispenses': () => ({ id: patient.id }),
    'GET /trace': () => traceRequest,
    'GET /trace.csv': () => traceRequest,
    'GET /trace/:id/uses': () => ({ id: tracedLot.id }),
    'GET /holds': () => ({ query: { status: 'active' } }),
    'POST /holds': async () => ({
      body: { client_id: randomUUID(), lot_id: await createLotId(), reason: 'Recall' },
      required: ['lot_id', 'reason'],
      isSingleUse: true,
    }),
    'POST /holds/:id/lift': async () => ({
      id: (await admin.post('/holds', { lot_id: await createLotId(), reason: 'Recall' })).id,
      body: { reason: 'Recall withdrawn' },
      required: ['reason'],
      isSingleUse: true,
    }),
  };
}
