import { formatDose, formatQuantity, itemTitle, wardClock } from '@twinlatch/rules';
import { codeCell } from '../lib/csv.js';

const COLUMNS = {
  item: 'Item',
  lot: 'Lot',
  expiry: 'Expiry',
  held: 'On hold',
  record: 'Record',
  ward: 'Ward',
  time: 'Ward time',
  patient: 'Patient',
  born: 'Birth date',
  mrn: 'MRN',
  discharged: 'Discharged',
  quantity: 'Quantity',
  dose: 'Dose',
  returned: 'Returned',
  by: 'By',
  label: 'Bag',
  status: 'Bag status',
  started: 'Started',
  stopped: 'Stopped',
  place: 'Stocked in',
};

export const TRACE_HEADER = Object.values(COLUMNS);

function row({ item, lot, expiry, held }, cells) {
  const all = { item: itemTitle(item), lot: codeCell(lot), expiry, held: held ? 'yes' : 'no', ...cells };
  return Object.keys(COLUMNS).map((column) => all[column] || '');
}

export function usageRow(lot, use) {
  const clock = (instant) => instant && Object.values(wardClock(instant, use.time_zone)).join(' ');
  return row(lot, {
    record: use.kind === 'bag' ? 'IV bag' : 'Dispense',
    ward: use.ward_name,
    time: clock(use.occurred_at),
    patient: use.patient?.name,
    born: use.patient?.birth_date,
    mrn: codeCell(use.patient?.mrn),
    discharged: clock(use.patient?.discharged_at),
    quantity: formatQuantity(use.quantity, lot.item),
    dose: use.dose && formatDose(use.dose, use.unit ?? lot.item.dose_unit),
    returned: use.returned && formatQuantity(use.returned, lot.item),
    by: use.user_name,
    label: use.label_code,
    status: use.status,
    started: clock(use.started_at),
    stopped: clock(use.stopped_at),
  });
}

/** Where the rest is stocked, and what the reader cannot see: a filed copy must not pass for the whole. */
export function remainderRows(lot) {
  const { bags, dispenses, stock } = lot.hidden;
  const unseen = [
    ['IV bags not shown', bags],
    ['Dispenses not shown', dispenses],
    ['Stock not shown', stock && formatQuantity(stock, lot.item)],
  ];
  return [
    ...lot.stock.map((share) =>
      row(lot, {
        record: 'In stock',
        ward: share.ward_name,
        quantity: formatQuantity(share.quantity, lot.item),
        place: `${share.unit_name}, ${share.compartment_label}`,
      }),
    ),
    ...unseen
      .filter(([, quantity]) => quantity)
      .map(([record, quantity]) => row(lot, { record, quantity, ward: 'Other wards' })),
  ];
}
