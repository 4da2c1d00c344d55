// Every screen, and the steps and sheets that are not routes. Screenshots and the accessibility test read this list.
//
// - `path` is the screen's address under /app/, and `params(records)` gives its route parameters.
// - `steps(phone, records)` runs after the screen has opened. It may return another Page to show.
// - A user's views open in order on one device, so views that write records come after those that read them.

const getMorphineDoseParams = ({ patients, compartments }) => ({
  patientId: patients.elena.id,
  compartmentId: compartments.A1.id,
});

const tapButtons =
  (...names) =>
  async (phone) => {
    for (const name of names) await phone.tap(name);
  };

async function fillMorphineDose(phone, { compartments }) {
  await phone.fill('Dose to give', '4');
  await phone.tick('The other 6 mg');
  await phone.fill('Count A1', String(compartments.A1.quantity));
}

async function chooseWitness(phone, records) {
  await fillMorphineDose(phone, records);
  await phone.tap('Continue to witness');
  await phone.choose(records.witness.name);
}

async function openWitnessPinPad(phone, records) {
  await chooseWitness(phone, records);
  await phone.tap('Yes, I saw it');
}

async function scanBagAndWristband(phone, bag, patient) {
  await phone.see('Scan the bag');
  await phone.scan(bag.label_code);
  await phone.see(`Bag for ${bag.patient.name}`);
  await phone.scan(patient.wristband_code);
}

async function chooseImportFile(phone) {
  const csv = 'Name,Strength,Unit\nMethadone,5 mg,tablet\nCetirizine,10 mg,tablet\nLoperamide,2 mg,capsule';
  await phone.chooseFile('Choose file', {
    name: 'items.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await phone.see('Check the columns');
}

async function openHostedSignIn(phone) {
  const [popup] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(/^Sign in/)]);
  await popup.getByLabel('Work email').waitFor();
  return popup;
}

const SIGNED_OUT_VIEWS = {
  'sign-in': { path: '' },
  privacy: { path: '', steps: tapButtons('Privacy') },
  'hosted-email': { path: '', steps: openHostedSignIn },
  'hosted-code': {
    path: '',
    async steps(phone, { witness }) {
      const popup = await openHostedSignIn(phone);
      await popup.getByLabel('Work email').fill(witness.email);
      await popup.getByRole('button', { name: 'Send code' }).click();
      await popup.getByLabel('Code', { exact: true }).waitFor();
      return popup;
    },
  },
};

const NURSE_VIEWS = {
  home: { path: 'home' },
  more: { path: 'more' },
  profile: { path: 'profile' },
  'deletion-request': { path: 'profile', steps: tapButtons('Request deletion') },
  'set-pin': { path: 'pin' },
  queue: { path: 'waiting' },

  'to-witness': { path: 'to-witness' },
  countersign: { path: 'countersign', params: ({ countersignature }) => ({ id: countersignature.id }) },
  'my-signatures': { path: 'my-signatures' },

  activity: { path: 'activity' },
  entry: { path: 'entry', params: ({ openDoseEntry }) => ({ id: openDoseEntry.client_id }) },
  'correct-entry': {
    path: 'correct-entry',
    params: ({ openDoseEntry }) => ({ id: openDoseEntry.client_id }),
  },
  'open-doses': { path: 'open-doses' },
  'return-waste': { path: 'return-waste' },
  unused: { path: 'unused', params: ({ openDoseEntry }) => ({ dispenseId: openDoseEntry.client_id }) },
  'waste-stock': {
    path: 'waste-stock',
    params: ({ compartments }) => ({ compartmentId: compartments.B2.id }),
  },
  registers: { path: 'registers' },
  register: { path: 'register', params: ({ compartments }) => ({ compartmentId: compartments.A1.id }) },
  'register-export': {
    path: 'register',
    params: ({ compartments }) => ({ compartmentId: compartments.A7.id }),
    steps: tapButtons('Export the register'),
  },

  storage: { path: 'storage' },
  unit: { path: 'unit', params: ({ compartments }) => ({ id: compartments.B2.unit_id }) },
  compartment: { path: 'compartment', params: ({ compartments }) => ({ id: compartments.B2.id }) },
  labels: { path: 'labels', params: ({ compartments }) => ({ unitId: compartments.A1.unit_id }) },
  'low-stock': { path: 'low-stock' },
  expiring: { path: 'expiring' },
  restock: { path: 'restock' },
  'restock-form': { path: 'restock', params: ({ compartments }) => ({ compartmentId: compartments.A1.id }) },
  transfer: { path: 'transfer', params: ({ compartments }) => ({ compartmentId: compartments.B3.id }) },
  'top-up': { path: 'top-up', params: ({ compartments }) => ({ unitId: compartments.D1.unit_id }) },
  consumables: { path: 'consumables' },

  patients: { path: 'patients' },
  patient: { path: 'patient', params: ({ patients }) => ({ id: patients.elena.id }) },
  'patient-form': { path: 'edit-patient' },

  iv: { path: 'iv' },
  bag: { path: 'bag', params: ({ runningBag }) => ({ id: runningBag.id }) },
  'bag-stop': {
    path: 'bag',
    params: ({ runningBag }) => ({ id: runningBag.id }),
    steps: tapButtons('Stop this bag'),
  },
  'bag-label': { path: 'bag-label', params: ({ preparedBag }) => ({ id: preparedBag.id }) },
  'bag-patient': { path: 'new-bag' },
  'bag-recipe': { path: 'new-bag', params: ({ preparedBag }) => ({ copyOf: preparedBag.id }) },
  'bag-discard': { path: 'discard-bag', params: ({ preparedBag }) => ({ id: preparedBag.id }) },
  'bag-scan': { path: 'start-bag' },
  'bag-match': {
    path: 'start-bag',
    async steps(phone, { preparedBag }) {
      await scanBagAndWristband(phone, preparedBag, preparedBag.patient);
      await phone.see('Label and wristband match');
    },
  },
  'bag-blocked': {
    path: 'start-bag',
    async steps(phone, { preparedBag, patients }) {
      await scanBagAndWristband(phone, preparedBag, patients.olderTomas);
      await phone.see('It was made for another patient.');
    },
  },

  count: { path: 'count' },
  'count-result': { path: 'count-result', params: ({ discrepancy }) => ({ id: discrepancy.count_id }) },
  'count-pad': { path: 'count', params: ({ compartments }) => ({ unitId: compartments.A1.unit_id }) },
  'count-review': {
    path: 'count',
    params: ({ compartments }) => ({ unitId: compartments.D1.unit_id }),
    steps: tapButtons('9', 'Next', 'Review the count'),
  },
  discrepancies: { path: 'discrepancies' },
  'discrepancy-note': { path: 'discrepancy-note', params: ({ discrepancy }) => ({ id: discrepancy.id }) },
  'discrepancy-report': {
    path: 'report-discrepancy',
    params: ({ compartments }) => ({ compartmentId: compartments.B2.id }),
  },

  'dispense-patient': { path: 'dispense' },
  'dispense-item': { path: 'dispense', params: ({ patients }) => ({ patientId: patients.elena.id }) },
  'dispense-check': { path: 'dispense', params: getMorphineDoseParams, steps: fillMorphineDose },
  'witness-question': { path: 'dispense', params: getMorphineDoseParams, steps: chooseWitness },
  'witness-pin': {
    path: 'dispense',
    params: getMorphineDoseParams,
    async steps(phone, records) {
      await openWitnessPinPad(phone, records);
      await phone.pin(records.witness.pin.slice(0, 4));
    },
  },
  'dispense-receipt': {
    path: 'dispense',
    params: getMorphineDoseParams,
    async steps(phone, records) {
      await openWitnessPinPad(phone, records);
      await phone.pin(records.witness.pin);
      await phone.see(/^Dispensed$/);
    },
  },
  lock: { path: 'home', steps: tapButtons('Lock') },
};

const PHARMACIST_VIEWS = {
  'pharmacist-home': { path: 'home' },
  'ward-picker': { path: 'choose-ward' },
  'witness-request': {
    path: 'witness-request',
    params: async ({ createWitnessRequest }) => ({ id: (await createWitnessRequest()).id }),
  },

  'orders-suggested': { path: 'orders' },
  'orders-open': { path: 'orders', params: () => ({ view: 'open' }) },
  order: { path: 'order', params: ({ submittedOrder }) => ({ id: submittedOrder.id }) },
  'order-form': { path: 'write-order' },
  receive: { path: 'receive', params: ({ approvedOrder }) => ({ id: approvedOrder.id }) },
  'receive-line': {
    path: 'receive',
    params: ({ approvedOrder }) => ({ id: approvedOrder.id }),
    steps: tapButtons('Morphine'),
  },

  discrepancy: { path: 'discrepancy', params: ({ discrepancy }) => ({ id: discrepancy.id }) },
  'discrepancy-resolve': {
    path: 'resolve-discrepancy',
    params: ({ discrepancy }) => ({ id: discrepancy.id }),
  },
  insights: { path: 'insights' },
  trace: { path: 'trace' },
  'trace-lot': { path: 'trace', params: ({ recalledLot }) => ({ lot: recalledLot.lot }) },

  'unit-form': { path: 'edit-unit' },
  'compartment-form': {
    path: 'edit-compartment',
    params: ({ compartments }) => ({ unitId: compartments.B2.unit_id, id: compartments.B2.id }),
  },
  'mend-lot': {
    path: 'mend-lot',
    params: ({ compartments }) => ({
      compartmentId: compartments.B2.id,
      stockLotId: compartments.B2.lots[0].id,
    }),
  },
  catalog: { path: 'catalog' },
  'item-form': { path: 'edit-item', params: ({ compartments }) => ({ id: compartments.A1.item_id }) },

  'import-file': { path: 'import' },
  'import-columns': { path: 'import', steps: chooseImportFile },
  'import-preview': {
    path: 'import',
    async steps(phone) {
      await chooseImportFile(phone);
      await phone.tap('Preview');
      await phone.see('Import 3 rows');
    },
  },
  'import-done': {
    path: 'import',
    async steps(phone) {
      await chooseImportFile(phone);
      await tapButtons('Preview', 'Import 3 rows', 'Import')(phone);
      await phone.see('Items imported');
    },
  },
};

const ADMIN_VIEWS = {
  'admin-more': { path: 'more' },
  people: { path: 'people' },
  person: { path: 'person', params: ({ userToErase }) => ({ id: userToErase.id }) },
  'person-erase': {
    path: 'person',
    params: ({ userToErase }) => ({ id: userToErase.id }),
    steps: tapButtons('Erase personal data'),
  },
  'person-form': { path: 'person-form' },
  wards: { path: 'wards' },
  'ward-form': { path: 'ward-form' },
  'audit-log': { path: 'audit-log' },
};

const listViews = (login, views) => Object.entries(views).map(([name, view]) => ({ name, login, ...view }));

/** `login` is the local part of a demo user's email address, or null for a signed-out device. */
export const VIEWS = [
  ...listViews(null, SIGNED_OUT_VIEWS),
  ...listViews('amara', NURSE_VIEWS),
  ...listViews('rania', PHARMACIST_VIEWS),
  ...listViews('admin', ADMIN_VIEWS),
];
