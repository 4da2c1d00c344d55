import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { MORPHINE, openHospital, ORAL_MORPHINE } from '../../test/support/hospital.js';
import { sql } from '../src/models/sql.js';
import { behindTheServer, lengthen } from '../../test/support/ledgers.js';
import { writeRegister } from '../../test/support/registerStory.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague } = ward;
const { shelf, path, days, other } = await writeRegister(hospital, ward);
const lastHash = (await nurse.get(path)).integrity.last_hash;

const exported = ({ id }, query) => nurse.get(`/compartments/${id}/register/export?${query}`);

async function csvOf(compartment, query = '') {
  const file = await exported(compartment, `format=csv&${query}`);
  return Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
}

async function pagesOf(compartment, query = '') {
  const { text } = await extractText(new Uint8Array(await exported(compartment, `format=pdf&${query}`)));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

function assertHolds(page, ...parts) {
  for (const part of parts) assert.ok(page.includes(part), `"${part}" is not in: ${page}`);
}

test('the CSV of a period runs from the balance brought forward to the last hash', async () => {
  const rows = await csvOf(shelf, `from=${days[1]}`);
  assert.deepEqual(
    rows.map((row) =>
      [row.Entry, row.Action, row.In, row.Out, row.Given, row.Balance, row['Signed by'], row.Witness].join(
        '|',
      ),
    ),
    [
      '3|Balance brought forward||||9||',
      '|Handover count||||9|Jonas Berg|Amara Okafor',
      '4|Dispensed||1|2.5|8|Amara Okafor|Jonas Berg',
      '5|Dispensed||2|20|6|Amara Okafor|Jonas Berg',
      '6|Returned|1||-10|7|Amara Okafor|Rania Haddad',
      '6|Closing balance and last hash||||7||',
    ],
  );
  assert.deepEqual([rows[2].Date, rows[2].Time, rows.at(-1).Hash], [days[1], '00:00', lastHash]);
});

test('in the CSV, MRNs and lots keep their zeros and a reason cannot run as a formula', async () => {
  const [, row] = await csvOf(shelf, `patient_id=${other.id}`);
  assert.deepEqual(
    [row.Patient, row.MRN, row.Lot, row.Notes],
    [other.name, "'0048213", "'00417", `'=HYPERLINK("x"); 7.5 mg of this dispense is still open`],
  );
});

test('a liquid is exported in mL', async () => {
  const bottle = await ward.stock(ORAL_MORPHINE, 1000);
  await nurse.dispense({
    compartment_id: bottle.id,
    patient_id: other.id,
    quantity: 25,
    witness: colleague.witness,
  });
  const row = (await csvOf(bottle)).at(-2);
  assert.deepEqual(
    [row.Out, row.Balance, row['Stock unit'], row.Given, row['Dose unit']],
    ['2.5', '97.5', 'mL', '5', 'mg'],
  );
});

test('the PDF prints accented, Greek and Cyrillic names, both signers and the last hash', async () => {
  const [page, ...more] = await pagesOf(shelf, `from=${days[1]}`);
  assert.deepEqual(more, []);
  assertHolds(page, 'Ελένη', 'Иванова', 'Šťastná', 'MRN 0048213 00417 1 2.5 mg 8 Amara Okafor Jonas Berg');
  assertHolds(page, 'Balance brought forward 9', 'Closing balance 7', `Last hash (entry 6): ${lastHash}`);
});

test('every page of a long PDF is headed and numbered, and takes up the balance of the last', async () => {
  const long = await ward.stock(MORPHINE, 1);
  await lengthen(hospital, ward, long, 59);
  const pages = await pagesOf(long);
  let balance = '0';
  for (const [index, page] of pages.entries()) {
    assertHolds(
      page,
      'Morphine 10 mg/mL',
      `Page ${index + 1} of ${pages.length}`,
      `brought forward ${balance} `,
    );
    [, balance] = /(?:carried forward|Closing balance) (\d+)/.exec(page);
  }
  assert.deepEqual([pages.length > 1, balance, pages.join().match(/Restocked/g).length], [true, '60', 60]);
});

test('a copy of a damaged record says so, and does not claim to have been checked', async () => {
  const damaged = await ward.stock(MORPHINE);
  assertHolds((await pagesOf(damaged))[0], 'was checked');
  await behindTheServer(
    hospital.db,
    sql`update transactions set reason = 'x' where compartment_id = ${damaged.id}`,
  );
  const [page] = await pagesOf(damaged);
  assertHolds(page, 'This record is damaged. Entry 1 does not match its hash.');
  assert.doesNotMatch(page, /was checked/);
  assert.match((await csvOf(damaged))[1].Notes, /^DAMAGED/);
});

test("an extract says that it is one, and never names another ward's patient", async () => {
  assertHolds(
    (await pagesOf(shelf, `user_id=${colleague.id}`))[0],
    'Extract: only lines signed by Jonas Berg',
  );
  const stranger = await (await hospital.openWard()).admit({ name: 'Tomas Lind' });
  assert.doesNotMatch((await pagesOf(shelf, `patient_id=${stranger.id}`))[0], /Tomas/);
});

test("an export shows in the ward's activity, with who made it and the hash that it printed", async () => {
  await colleague.get(`${path}/export?format=csv`);
  const [{ action, actor_name: by, item, details }] = await nurse.get(`/wards/${ward.id}/events`);
  assert.deepEqual(
    [action, by, item.name, details.format, details.last_hash],
    ['register.exported', 'Jonas Berg', 'Morphine', 'csv', lastHash],
  );
});
