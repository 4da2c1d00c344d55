// The data behind the views: the demo hospital and the records in it, or an empty ward.
import { randomUUID } from 'node:crypto';
import { findUserByEmail } from '../../backend/src/models/users.js';
import { inviteUser } from '../../backend/src/services/users.js';
import { DEMO_USERS } from '../../dev/demo/index.js';
import { WARD_NAMES } from '../../dev/demo/people.js';
import { actAs } from '../../dev/lib/actAs.js';

const LONG_NAME_LENGTH = 150;
const LONG_NAME_SUFFIX =
  'hydrochloride trihydrate with methylhydroxybenzoate and sodium metabisulfite, preservative-free concentrate for solution for injection or intravenous infusion';
const LONG_NAME_LABELS = ['A1', 'A4', 'A5', 'A7', 'B2', 'B3', 'C5', 'C8', 'S1'];

export const getDemoUser = (login) => DEMO_USERS.find(({ email }) => email.startsWith(`${login}@`));

async function createClient(server, login) {
  return actAs(server, await findUserByEmail(server.db, getDemoUser(login).email));
}

/** The records of the demo's surgical ward that the views open. `compartments` is keyed by label. */
export async function findDemoRecords(server) {
  const [admin, nurse, pharmacist] = await Promise.all(
    ['admin', 'amara', 'rania'].map((login) => createClient(server, login)),
  );
  const [wardId] = nurse.ward_ids;
  const listRecords = (resource) => admin.get(`/${resource}?ward_id=${wardId}`);
  const [patients, bags, orders, discrepancies] = await Promise.all(
    ['patients', 'iv', 'orders', 'discrepancies'].map(listRecords),
  );
  const units = await admin.get(`/wards/${wardId}/stock`);
  const compartments = Object.fromEntries(
    units.flatMap((unit) => unit.compartments).map((compartment) => [compartment.label, compartment]),
  );
  const findPatient = (mrn) => patients.find((patient) => patient.mrn === mrn);
  const elena = findPatient('0048213');
  const samuel = findPatient('0050388');
  const morphineEntries = await admin.get(`/transactions?compartment_id=${compartments.A1.id}`);
  const [countersignature] = await nurse.get(`/wards/${wardId}/countersignatures`);
  const [userToErase] = await admin.get('/users?status=deletion_requested');

  /** A request expires after five minutes, so it is created when its view opens. */
  function createWitnessRequest() {
    const body = {
      client_id: randomUUID(),
      type: 'dispense',
      compartment_id: compartments.A1.id,
      patient_id: elena.id,
      quantity: 1,
    };
    return nurse.post('/witness-requests', { witness_id: pharmacist.id, path: '/transactions', body });
  }

  return {
    compartments,
    countersignature,
    userToErase,
    createWitnessRequest,
    witness: getDemoUser('jonas'),
    patients: { elena, olderTomas: findPatient('0039520') },
    openDoseEntry: morphineEntries.find((entry) => entry.patient_id === samuel.id && entry.dose === '4'),
    preparedBag: bags.find((bag) => bag.status === 'prepared'),
    runningBag: bags.find((bag) => bag.status === 'running' && bag.additives.length > 0),
    recalledLot: compartments.C8.lots.find((lot) => lot.held),
    submittedOrder: orders.find((order) => order.status === 'submitted'),
    approvedOrder: orders.find((order) => order.status === 'approved'),
    discrepancy: discrepancies.find((discrepancy) => discrepancy.compartment_id === compartments.A4.id),
  };
}

/** Renames the items that the views show to names of LONG_NAME_LENGTH characters. */
export async function lengthenItemNames(server, { compartments }) {
  const pharmacist = await createClient(server, 'rania');
  for (const label of LONG_NAME_LABELS) {
    const { id, name } = compartments[label].item;
    await pharmacist.patch(`/items/${id}`, {
      name: `${name} ${LONG_NAME_SUFFIX}`.slice(0, LONG_NAME_LENGTH),
    });
  }
}

/** Creates one ward with the views' three users, and no other record. */
export async function createEmptyWard(server) {
  const getInvitation = ({ name, email, role }, wardIds) => ({ name, email, role, ward_ids: wardIds });
  const [adminUser, ...staff] = ['admin', 'amara', 'rania'].map(getDemoUser);
  const invitedAdmin = await inviteUser(server.newContext(), getInvitation(adminUser, []));
  const admin = await actAs(server, invitedAdmin, adminUser.pin);
  const ward = await admin.post('/wards', { name: WARD_NAMES.surgical, time_zone: 'UTC' });
  for (const user of staff)
    await actAs(server, await admin.post('/users', getInvitation(user, [ward.id])), user.pin);
}
