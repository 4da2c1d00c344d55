// One ward in which every name and note holds markup, quotes, template syntax and a leading "=".
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { openHospital } from '../support/hospital.js';
import { addMarkup, createMarkupWard } from '../support/markupWard.js';
import { beginSignIn } from '../support/signIn.js';

const hospital = await openHospital();
const { nurse, unit, compartment, bag, order, ward } = await createMarkupWard(hospital);

const removeWhitespace = (text) => text.replace(/\s/g, '');
const registerPath = `/compartments/${compartment.id}/register/export?format=`;

const PDF_FILES = {
  'shelf label': { path: `/units/${unit.id}/labels`, subjects: ['item', 'unit', 'label'] },
  'bag label': { path: `/iv/${bag.id}/label.pdf`, subjects: ['item', 'patient', 'mrn', 'lot', 'nurse'] },
  order: { path: `/orders/${order.id}/export?format=pdf`, subjects: ['item', 'ward', 'note'] },
  register: { path: `${registerPath}pdf`, subjects: ['item', 'ward', 'patient', 'nurse', 'reason'] },
};

const CSV_FILES = {
  order: { path: `/orders/${order.id}/export?format=csv`, subjects: ['item', 'ward'] },
  register: { path: `${registerPath}csv`, subjects: ['item', 'patient', 'mrn', 'lot', 'nurse', 'reason'] },
  trace: {
    path: `/trace.csv?${new URLSearchParams({ lot: addMarkup('lot') })}`,
    subjects: ['item', 'ward', 'patient', 'mrn', 'lot', 'nurse', 'unit'],
  },
};

for (const [name, { path, subjects }] of Object.entries(PDF_FILES)) {
  test(`the ${name} PDF prints markup as text`, async () => {
    const { text } = await extractText(new Uint8Array(await nurse.get(path)), { mergePages: true });
    for (const subject of subjects)
      assert.ok(
        removeWhitespace(text).includes(removeWhitespace(addMarkup(subject))),
        `${subject} in: ${text}`,
      );
  });
}

for (const [name, { path, subjects }] of Object.entries(CSV_FILES)) {
  test(`the ${name} CSV keeps markup in its cell and holds no formula`, async () => {
    const { data, errors } = Papa.parse(String(await nurse.get(path)), {
      header: true,
      skipEmptyLines: true,
    });
    const cells = data.flatMap(Object.values);
    assert.deepEqual(errors, []);
    assert.deepEqual(
      cells.filter((cell) => cell.startsWith('=')),
      [],
    );
    for (const subject of subjects)
      assert.ok(
        cells.some((cell) => cell.includes(addMarkup(subject))),
        subject,
      );
  });
}

test('a name cannot add a parameter to a download header', async () => {
  const { headers } = await nurse.send(
    'GET',
    `/trace.csv?${new URLSearchParams({ lot: '"; filename="a.exe' })}`,
  );
  assert.equal(
    headers.get('content-disposition'),
    'attachment; filename="Trace of lot -; FILENAME=-A.EXE.csv"',
  );
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
});

test('an invitation has the name only in its plain-text body', () => {
  const { text, ...otherFields } = hospital.mail.find(({ to }) => to === nurse.email);
  assert.ok(text.includes(addMarkup('nurse')));
  assert.deepEqual(Object.keys(otherFields), ['to', 'subject']);
  assert.ok(!otherFields.subject.includes('nurse'));
});

test('an email address cannot add a recipient or a header', async () => {
  for (const email of ['a@twinlatch.test, b@twinlatch.test', 'a@twinlatch.test\r\nBcc: b@twinlatch.test']) {
    const user = { name: 'Eva Lund', email, role: 'nurse', ward_ids: [] };
    await assert.rejects(hospital.admin.post('/users', user), { code: 'invalid_input' });
  }
});

test('a name cannot reverse the text that follows it', async () => {
  await assert.rejects(ward.admit({ name: 'Elena \u202e' }), { code: 'invalid_input' });
});

test('the sign-in page escapes the state, the email address and the code', async () => {
  const markup = '"><b>';
  const page = beginSignIn(hospital.url, { query: { state: markup } });
  const { text } = await page.enterCode(markup, markup);
  assert.ok(text.includes('value="&quot;&gt;&lt;b&gt;"'));
  assert.ok(!text.includes('<b>'));
});
