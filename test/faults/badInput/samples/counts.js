import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PARACETAMOL } from '../../../support/hospital.js';

export async function createCountSamples({ ward }) {
  const { admin, unit } = ward;
  const compartment = await ward.stock(PARACETAMOL, 500);
  const line = { compartment_id: compartment.id, counted: 499, counted_at: ward.inHours(0) };
  const count = await admin.operate('/counts', { unit_id: unit.id, lines: [line] });
  const discrepancyId = count.lines[0].discrepancy_id;

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const upload = new FormData();
  upload.set('ward_id', ward.id);
  upload.set('file', new Blob([photo]));
  const evidence = { note: 'One is missing', ...(await admin.post('/photos', upload)) };

  async function createSurplus() {
    const counted = (await ward.balance(compartment)) + 1;
    return admin.operate('/discrepancies', { compartment_id: compartment.id, counted, note: 'One extra' });
  }

  const reportLine = { ...line, compartment_id: (await ward.stock(PARACETAMOL)).id };
  return {
    'POST /counts': () => ({
      body: { client_id: randomUUID(), unit_id: unit.id, lines: [reportLine], handover: false },
      required: ['client_id', 'unit_id', 'lines', 'compartment_id', 'counted'],
    }),
    'GET /counts': () => ({ query: { ward_id: ward.id, unit_id: unit.id } }),
    'GET /counts/:id': () => ({ id: count.id }),
    'GET /discrepancies': () => ({ query: { ward_id: ward.id, status: 'open' }, required: ['ward_id'] }),
    'POST /discrepancies': () => ({
      body: { client_id: randomUUID(), ...reportLine, ...evidence },
      required: ['client_id', 'compartment_id', 'note'],
    }),
    'GET /discrepancies/:id': () => ({ id: discrepancyId }),
    'GET /discrepancies/:id/movements': () => ({ id: discrepancyId }),
    'POST /discrepancies/:id/notes': () => ({
      id: discrepancyId,
      body: { client_id: randomUUID(), ...evidence },
      required: ['client_id', 'note'],
    }),
    'POST /discrepancies/:id/resolve': async () => {
      const { id, outstanding } = await createSurplus();
      const [{ id: stockLotId, lot, expiry }] = compartment.lots;
      return {
        id,
        body: {
          client_id: randomUUID(),
          ...evidence,
          adjust: true,
          stock_lot_id: stockLotId,
          lot,
          expiry,
          outstanding,
        },
        required: ['client_id', 'note'],
        isSingleUse: true,
      };
    },
    'POST /photos': () => ({ form: { ward_id: ward.id }, file: photo, required: ['ward_id'] }),
    'GET /photos/:id': () => ({ id: evidence.photo_path.split('/').pop() }),
  };
}
