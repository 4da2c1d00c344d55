// What queued entries do to the ward's stock and dispenses, worked out by the server's own rules.
import {
  accountFor,
  checkIncomingLot,
  checkInput,
  checkPatientOnWard,
  conflict,
  isLot,
  isSameLot,
  notFound,
  planDispense,
  planReturn,
  sortLots,
  totalQuantity,
  transactionSchema,
  wardDay,
} from '@twinlatch/rules';

const needsConnection = () =>
  conflict('needs_connection', 'This needs a connection. Nothing has been saved.');

function moveLots(lots, { stock_lot_id: id, lot, expiry, held = false, delta }) {
  // By label, since a lot that came in offline gets its id only from the server.
  const known = lots.find((candidate) => isSameLot(candidate, { lot, expiry }));
  const moved = { id, lot, expiry, held, missing: false, ...known, quantity: (known?.quantity ?? 0) + delta };
  return sortLots([...lots.filter((other) => other !== known), ...(moved.quantity > 0 ? [moved] : [])]);
}

/** The ward's units with `entries` applied. Each compartment that they touch also gets `mark`. */
export function stockAfter(units, entries, mark) {
  if (!entries.length) return units;
  const apply = (compartment) => {
    const rows = entries
      .filter(({ about }) => about.compartment_id === compartment.id)
      .flatMap((entry) => entry.rows);
    if (!rows.length) return compartment;
    const lots = rows.reduce(moveLots, compartment.lots);
    return { ...compartment, ...mark, lots, quantity: totalQuantity(lots) };
  };
  return units.map((unit) => ({ ...unit, compartments: unit.compartments.map(apply) }));
}

function withEntry(dispense, { id, about, rows, body }, mark) {
  if (dispense.entries.some((row) => row.client_id === id)) return dispense;
  const added = rows.map((row, index) => ({
    ...about,
    ...row,
    id: `${id}/${index}`,
    client_id: id,
    reason: body.reason,
  }));
  const entries = [...dispense.entries, ...added];
  return { ...dispense, ...mark, entries, account: accountFor(entries, dispense.item) };
}

/** Dispenses to patients, newest first, with those in `entries` added and the returns in `entries` applied. */
export const dispensesAfter = (dispenses, entries, mark) =>
  entries.reduce((list, entry) => {
    const { id, about, body } = entry;
    if (body.type === 'return') {
      return list.map((other) =>
        other.dispense_id === body.dispense_id ? withEntry(other, entry, mark) : other,
      );
    }
    if (!body.patient_id || list.some((other) => other.dispense_id === id)) return list;
    const dispense = {
      ...about,
      dispense_id: id,
      client_id: id,
      open_dose: '0',
      dose_unit: about.item.dose_unit,
    };
    return [withEntry({ ...dispense, entries: [] }, entry, mark), ...list];
  }, dispenses);

const labelled = (lines, sources, idField) =>
  lines.map((line) => {
    const { lot, expiry } = sources.find((source) => source[idField] === line.stock_lot_id);
    return { ...line, lot, expiry };
  });

const PLANS = {
  dispense(body, { compartment, patient, ward, today }) {
    if (body.patient_id && !patient) throw notFound('patient');
    if (patient) checkPatientOnWard(patient, ward.id);
    const { lines, draws } = planDispense(compartment, body, today);
    if (lines.some((line) => line.type === 'waste')) throw needsConnection();
    return labelled(lines, draws, 'id');
  },
  return: (body, { dispense }) =>
    labelled(planReturn(dispense.entries, body, dispense.item), dispense.entries, 'stock_lot_id'),
  restock({ client_id: id, quantity, lot, expiry = null }, { compartment, knownLot }) {
    const label = { lot: lot?.trim() || null, expiry };
    checkIncomingLot(compartment.item, label, knownLot(label));
    return [{ type: 'restock', stock_lot_id: id, quantity, delta: quantity, ...label }];
  },
};

/**
 * Checks a transaction against the kept `units` and `patients`, less the `earlier` entries, and gives its
 * entry for the queue: the `body` to send, the `rows` that the ledger should get, and what it is `about`.
 */
export function planEntry(
  { body, label, dispense: returned },
  { user, ward, units, patients, earlier, now },
) {
  checkInput(transactionSchema, body);
  const dispense = dispensesAfter(returned ? [returned] : [], earlier).find(
    (one) => one.dispense_id === body.dispense_id,
  );
  const compartments = stockAfter(units ?? [], earlier).flatMap((unit) => unit.compartments);
  const compartment = compartments.find(({ id }) => id === (dispense ?? body).compartment_id);
  const witnessed = compartment?.item.restricted || dispense?.restricted || body.witness || body.late;
  if (!PLANS[body.type] || !compartment || witnessed || (body.patient_id && !patients))
    throw needsConnection();

  const { item } = compartment;
  const patient = dispense?.patient ?? patients?.find(({ id }) => id === body.patient_id) ?? null;
  const itemLots = compartments.filter((other) => other.item_id === item.id).flatMap((other) => other.lots);
  const knownLot = ({ lot }) => (lot ? itemLots.find((other) => isLot(other, lot)) : undefined);
  const today = wardDay(now, ward.time_zone);
  const rows = PLANS[body.type](body, { compartment, patient, dispense, ward, today, knownLot });

  return {
    id: body.client_id,
    body: { ...body, compartment_id: compartment.id },
    label,
    // A recall follows the lot into whichever compartment it is put.
    rows: rows.map((row) => ({ ...row, held: knownLot(row)?.held })),
    about: {
      ward_id: ward.id,
      compartment_id: compartment.id,
      compartment_label: compartment.label,
      unit_name: compartment.unit_name,
      item_id: item.id,
      item,
      restricted: false,
      patient_id: patient?.id ?? null,
      patient_name: patient?.name ?? null,
      patient,
      user_id: user.id,
      user_name: user.name,
      occurred_at: body.occurred_at ?? now.toISOString(),
    },
  };
}
