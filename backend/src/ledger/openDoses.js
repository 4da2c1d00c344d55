import { accountFor } from '@twinlatch/rules';
import { groupBy } from '../lib/tidy.js';
import { findDispenseRows, saveOpenDoses } from '../models/dispenses.js';

/** Works out again what is open of these dispenses. The caller holds their compartments' locks. */
export async function refreshOpenDoses(db, dispenseIds) {
  if (!dispenseIds.length) return;
  const open = [];
  const closedIds = [];
  for (const [id, rows] of groupBy(await findDispenseRows(db, dispenseIds), (row) => row.dispense_id)) {
    const [first] = rows;
    const account = accountFor(rows, first.item);
    if (first.restricted && account.open !== '0') open.push({ ...first, open_dose: account.open });
    else closedIds.push(id);
  }
  await saveOpenDoses(db, { open, closedIds });
}
