import { shiftDay, wardDay } from '@twinlatch/rules';

const TIME_ZONE = 'Europe/Oslo';

export const STAFF = {
  nurse: { name: 'Amara Okafor', email: 'amara@twinlatch.test', role: 'nurse', pin: '482915' },
  colleague: { name: 'Jonas Berg', email: 'jonas@twinlatch.test', role: 'nurse', pin: '730264' },
  pharmacist: { name: 'Rania Haddad', email: 'rania@twinlatch.test', role: 'pharmacist', pin: '915738' },
};

const ITEMS = {
  paracetamol: { name: 'Paracetamol', strength: '500 mg', form: 'Tablet', unit: 'tablet' },
  morphine: {
    name: 'Morphine',
    strength: '10 mg/mL',
    form: '1 mL ampoule',
    unit: 'ampoule',
    restricted: true,
    dose_per_unit: '10',
    dose_unit: 'mg',
  },
  saline: { name: 'Sodium chloride', strength: '0.9%', form: '100 mL bag', unit: 'bag', kind: 'iv_base' },
  gloves: { name: 'Nitrile gloves', strength: 'M', form: '', unit: 'box', kind: 'consumable' },
};

const PATIENTS = [
  { name: 'Elena Horvat', mrn: '0048213', birth_date: '1958-03-14', allergies: 'Penicillin' },
  { name: 'Tomas Lind', mrn: '0051177', birth_date: '1971-09-02' },
];

/** Sets up a ward with ten of each item, through either backend. `signIn(email)` gives a user with an API. */
export async function openSmallWard({ admin, signIn, newId }) {
  const ward = await admin.post('/wards', { name: 'Ward 4', time_zone: TIME_ZONE });
  const unit = await admin.post(`/wards/${ward.id}/units`, { name: 'Drug cabinet', type: 'drug_cabinet' });
  const opened = { ward, unit, admin, patients: [], expiry: shiftDay(wardDay(new Date(), TIME_ZONE), 400) };

  for (const [key, { pin, ...person }] of Object.entries(STAFF)) {
    const { id } = await admin.post('/users', { ...person, ward_ids: [ward.id] });
    opened[key] = { ...(await signIn(person.email)), pin, witness: { user_id: id, pin } };
    await opened[key].post('/me/pin', { pin });
  }
  for (const patient of PATIENTS)
    opened.patients.push(await admin.post('/patients', { ...patient, ward_id: ward.id }));
  for (const [index, [key, details]] of Object.entries(ITEMS).entries()) {
    const item = await admin.post('/items', { kind: 'medicine', restricted: false, ...details });
    const place = { label: `A${index + 1}`, item_id: item.id, par_level: 5, max_level: 20 };
    const { id } = await admin.post(`/units/${unit.id}/compartments`, place);
    const pack = { compartment_id: id, quantity: 10, lot: `L${index + 1}`, expiry: opened.expiry };
    const witness = item.restricted ? opened.colleague.witness : undefined;
    await admin.post('/transactions', { client_id: newId(), type: 'restock', ...pack, witness });
    opened[key] = await admin.get(`/compartments/${id}`);
  }
  return opened;
}
