// Builds what a test's story needs through the real API. Each test takes a ward of its own.
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { shiftDay, wardDay } from '@twinlatch/rules';
import { inviteUser } from '../../backend/src/services/users.js';
import { actAs } from '../../dev/lib/actAs.js';
import { startServer } from './server.js';

const medicine = { kind: 'medicine', restricted: false };
export const PARACETAMOL = {
  ...medicine,
  name: 'Paracetamol',
  form: 'Tablet',
  strength: '500 mg',
  unit: 'tablet',
};
export const MORPHINE = {
  ...medicine,
  name: 'Morphine',
  form: '1 mL ampoule',
  strength: '10 mg/mL',
  unit: 'ampoule',
  restricted: true,
  dose_per_unit: '10',
  dose_unit: 'mg',
};
export const ORAL_MORPHINE = {
  ...MORPHINE,
  form: 'Oral solution',
  strength: '10 mg/5 mL',
  unit: '0.1 mL',
  dose_per_unit: '0.2',
};
export const GLOVES = {
  kind: 'consumable',
  restricted: false,
  name: 'Nitrile gloves',
  form: '',
  strength: 'M',
  unit: 'box',
};

const PINS = ['482915', '730264', '915738', '264801', '507193', '638420', '159374'];

async function openWard(hospital, { name = 'Ward 4', timeZone = 'Europe/Oslo' } = {}) {
  const { admin } = hospital;
  const ward = await admin.post('/wards', { name, time_zone: timeZone });
  const hire = (person, role, options) => hospital.hire(person, { role, wardIds: [ward.id], ...options });
  const admit = (details) =>
    admin.post('/patients', {
      ward_id: ward.id,
      mrn: randomUUID().slice(0, 8),
      name: 'Elena Horvat',
      birth_date: '1958-03-14',
      ...details,
    });
  const [nurse, colleague, pharmacist, unit, patient] = await Promise.all([
    hire('Amara Okafor', 'nurse'),
    hire('Jonas Berg', 'nurse'),
    hire('Rania Haddad', 'pharmacist'),
    admin.post(`/wards/${ward.id}/units`, { name: 'Drug cabinet', type: 'drug_cabinet' }),
    admit(),
  ]);

  /** The ward's day, `days` from now. */
  const day = (days = 0) => shiftDay(wardDay(hospital.clock(), timeZone), days);
  const look = (compartment) => admin.get(`/compartments/${compartment.id}`);
  let labels = 0;

  /** A new item in a new compartment. `lots` is a quantity, or a list of `{ lot, expiry, quantity }`. */
  async function stock(details, lots = 10, { unitId = unit.id, ...compartmentFields } = {}) {
    const item = details.id ? details : await pharmacist.post('/items', details);
    labels += 1;
    const fields = {
      label: `A${labels}`,
      item_id: item.id,
      par_level: 5,
      max_level: 20,
      ...compartmentFields,
    };
    const compartment = await pharmacist.post(`/units/${unitId}/compartments`, fields);
    for (const lot of Array.isArray(lots) ? lots : [{ quantity: lots }].filter(({ quantity }) => quantity)) {
      const witness = item.restricted ? colleague.witness : undefined;
      await pharmacist.restock({
        compartment_id: compartment.id,
        lot: 'LOT1',
        expiry: day(400),
        witness,
        ...lot,
      });
    }
    return look(compartment);
  }

  const balance = async (compartment) => (await look(compartment)).quantity;
  return {
    ...ward,
    admin,
    nurse,
    colleague,
    pharmacist,
    unit,
    patient,
    hire,
    admit,
    stock,
    look,
    balance,
    day,
  };
}

/** A server with one admin, stopped when the test file ends. Call it once, at the top of a file. */
export async function openHospital(options) {
  const server = await startServer(options);
  after(() => server.stop());
  const first = { name: 'Nora Lindqvist', email: 'admin@twinlatch.test', role: 'admin', ward_ids: [] };
  const admin = await actAs(server, await inviteUser(server.newContext(), first), '846027');
  let hired = 0;

  async function hire(name, { role = 'nurse', wardIds = [], pin } = {}) {
    hired += 1;
    const chosen = pin === undefined ? PINS[hired % PINS.length] : pin;
    const email = `${name.split(' ')[0].replace(/\W/g, '').toLowerCase()}${hired}@twinlatch.test`;
    return actAs(server, await admin.post('/users', { name, email, role, ward_ids: wardIds }), chosen);
  }

  const hospital = {
    ...server,
    admin,
    hire,
    signIn: (user) => actAs(server, user),
    openWard: (ward) => openWard(hospital, ward),
  };
  return hospital;
}
