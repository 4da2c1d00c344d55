import { randomUUID } from 'node:crypto';
import { sql } from '../../../backend/src/models/sql.js';
import { inviteUser } from '../../../backend/src/services/users.js';
import { actAs } from '../../../dev/lib/actAs.js';
import { GLOVES, MORPHINE, ORAL_MORPHINE, PARACETAMOL } from '../../support/hospital.js';
import { CEFUROXIME, SALINE } from '../../support/iv.js';
import { parseAmount } from './amounts.js';

const DAY_MS = 86_400_000;
const OPENING_QUANTITY = 3;
const CABINET_ITEMS = [PARACETAMOL, MORPHINE, ORAL_MORPHINE, SALINE, CEFUROXIME, GLOVES];
const CART_ITEMS = [PARACETAMOL, MORPHINE];
const STAFF = [
  { role: 'nurse', pin: '482915' },
  { role: 'nurse', pin: '730264' },
  { role: 'pharmacist', pin: '915738' },
];

// In expiry order, which differs from the order of the lot numbers.
const LOTS = [
  { lot: 'OLD', daysToExpiry: -30 },
  { lot: 'Z1', daysToExpiry: 20 },
  { lot: 'A2', daysToExpiry: 200 },
  { lot: 'M3', daysToExpiry: 400 },
].map(({ lot, daysToExpiry }) => ({
  lot,
  isExpired: daysToExpiry < 0,
  expiry: new Date(Date.now() + daysToExpiry * DAY_MS).toISOString().slice(0, 10),
}));

async function createUser(server, { role, pin }, wardIds) {
  const user = { name: `Test ${role}`, email: `${randomUUID()}@twinlatch.test`, role, ward_ids: wardIds };
  return actAs(server, await inviteUser(server.newContext(), user), pin);
}

async function createStockedCompartment(server, admin, unitId, item) {
  const fields = { label: item.id, item_id: item.id, par_level: 5, max_level: 20 };
  const { id } = await admin.post(`/units/${unitId}/compartments`, fields);
  const lots = [];
  for (const { lot, expiry, isExpired } of LOTS) {
    const { entries } = await admin.restock({ compartment_id: id, quantity: OPENING_QUANTITY, lot, expiry });
    const stockLotId = entries[0].stock_lot_id;
    const { lot_id: lotId } = await server.db.row(
      sql`select lot_id from stock_lots where id = ${stockLotId}`,
    );
    lots.push({ id: stockLotId, lotId, lot, expiry, isExpired });
  }
  return { id, unitId, item, lots };
}

/** Creates a ward with its own staff and items, so that it shares no state with another. */
export async function createWard(server) {
  const admin = await createUser(server, { role: 'admin', pin: '846027' }, []);
  const { id } = await admin.post('/wards', { name: 'Simulated ward', time_zone: 'Pacific/Auckland' });
  const createUnit = (type) => admin.post(`/wards/${id}/units`, { name: type, type });
  const admitPatient = (name) =>
    admin.post('/patients', { ward_id: id, name, mrn: randomUUID(), birth_date: '1958-03-14' });
  const [cabinet, cart] = await Promise.all(['drug_cabinet', 'med_cart'].map(createUnit));

  const compartments = [];
  for (const details of CABINET_ITEMS) {
    // `content` is the amount in one stock unit. An item with no stated dose is accounted for in units.
    const item = {
      ...(await admin.post('/items', details)),
      content: parseAmount(details.dose_per_unit ?? 1),
    };
    for (const unit of CART_ITEMS.includes(details) ? [cabinet, cart] : [cabinet])
      compartments.push(await createStockedCompartment(server, admin, unit.id, item));
  }

  const patients = await Promise.all(['Elena Horvat', 'Omar Said'].map(admitPatient));
  const fixtureOperations = await server.db.rows(sql`select id from operations where user_id = ${admin.id}`);
  return {
    id,
    admin,
    patients,
    fixtureOperationIds: fixtureOperations.map((operation) => operation.id),
    compartments,
    staff: [admin, ...(await Promise.all(STAFF.map((member) => createUser(server, member, [id]))))],
    // Wrong PINs go to a user of another ward, so that the resulting block affects no valid witness.
    outsider: await createUser(server, { role: 'nurse', pin: '264801' }, []),
  };
}
