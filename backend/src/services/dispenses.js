import { accountFor } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { groupBy } from '../lib/tidy.js';
import {
  findDispenseRows,
  findLastDispense,
  findOpenDoseIds,
  findRecentDispenseIds,
} from '../models/dispenses.js';

const SHARED_FIELDS = `
  dispense_id client_id ward_id compartment_id compartment_label unit_name item_id item restricted patient_id
  patient_name patient iv_id user_id user_name witness_name occurred_at`
  .trim()
  .split(/\s+/);

/** A dispense with its account and every entry recorded against it. */
function present(entries) {
  const [first] = entries;
  const account = accountFor(entries, first.item);
  const shared = Object.fromEntries(SHARED_FIELDS.map((field) => [field, first[field]]));
  return {
    ...shared,
    open_dose: first.restricted ? account.open : '0',
    dose_unit: first.item.dose_unit,
    account,
    entries,
  };
}

async function pageOfDispenses(db, query, findIds) {
  const page = await readPage(query, findIds);
  const rows = await findDispenseRows(
    db,
    page.rows.map((row) => row.dispense_id),
  );
  const entries = groupBy(rows, (row) => row.dispense_id);
  return page.map((row) => present(entries.get(row.dispense_id)));
}

export const getDispense = async ({ db }, id) => present(await findDispenseRows(db, [id]));

export const listDispenses = ({ db, wardId }, query) =>
  pageOfDispenses(db, query, (page) =>
    findRecentDispenseIds(db, { wardId, patientId: query.patient_id }, page),
  );

export const listOpenDoses = ({ db, wardId }, query) =>
  pageOfDispenses(db, query, (page) => findOpenDoseIds(db, wardId, page));

export const getLastDispense = ({ db }, patientId, itemId) => findLastDispense(db, patientId, itemId);
