import { randomUUID } from 'node:crypto';

const createPatientFields = (ward) => ({
  ward_id: ward.id,
  mrn: `M${randomUUID()}`,
  name: 'Omar Said',
  birth_date: '1971-05-23',
  wristband_code: `W${randomUUID()}`,
  allergies: 'Penicillin',
});

export async function createWardSamples({ ward }) {
  const wardFields = { name: 'Ward 9', time_zone: 'Europe/Oslo' };
  const otherWard = await ward.admin.post('/wards', wardFields);
  return {
    'GET /wards': () => ({ query: { all: 'true' } }),
    'POST /wards': () => ({ body: wardFields, required: ['name', 'time_zone'] }),
    'PATCH /wards/:id': () => ({ id: otherWard.id, body: wardFields }),
    'GET /wards/:id/home': () => ({ id: ward.id }),
    'GET /wards/:id/events': () => ({ id: ward.id }),
    'GET /wards/:id/insights': () => ({ id: ward.id }),
    'GET /patients': () => ({
      query: { ward_id: ward.id, q: 'Elena', status: 'admitted' },
      required: ['ward_id'],
    }),
    'POST /patients': [
      () => ({
        body: { client_id: randomUUID(), ...createPatientFields(ward) },
        required: ['ward_id', 'mrn', 'name', 'birth_date'],
        isSingleUse: true,
      }),
      () => ({
        body: { ward_id: ward.id, emergency: true, name: 'Omar' },
        required: ['ward_id', 'emergency'],
      }),
    ],
    'GET /patients/:id': () => ({ id: ward.patient.id }),
    'PATCH /patients/:id': async () => ({
      id: (await ward.admit()).id,
      body: { ...createPatientFields(ward), discharged: false },
    }),
    'POST /wards/:id/wristband': () => ({
      id: ward.id,
      body: { codes: [ward.patient.wristband_code] },
      required: ['codes'],
    }),
    'GET /health': () => ({}),
    'GET /health/live': () => ({}),
  };
}
