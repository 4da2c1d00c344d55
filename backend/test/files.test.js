import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import Papa from 'papaparse';
import { codeCell, csvChunks } from '../src/lib/csv.js';
import { Download } from '../src/lib/download.js';
import { offThread } from '../src/lib/offThread.js';

const TASKS = new URL('./fixtures/threadTasks.js', import.meta.url);

async function roundTrip(cells) {
  const csv = await text(csvChunks(['Header'], [[cells]]));
  return Papa.parse(csv, { delimiter: ',' }).data[1];
}

test('no CSV cell can run as a formula, and a negative number stays a number', async () => {
  const formulas = ['=1+1', '+SUM(A1)', '-2+3', '@cmd', ' =1', '\t=1', '=A1\n=A2', '-1\n=A1', '＝1'];
  assert.deepEqual(
    await roundTrip(formulas),
    formulas.map((cell) => `'${cell}`),
  );
  const plain = ['-2.5', 'O"Neil, Seán', 'two\nlines', 'Ελένη'];
  assert.deepEqual(await roundTrip(plain), plain);
});

test('a formula after a semicolon is escaped for spreadsheets that split cells there', async () => {
  assert.deepEqual(await roundTrip(['a;=1+1', 'a;"@cmd', 'a; b']), ["a;'=1+1", `a;'"@cmd`, 'a; b']);
});

test('a download filename holds no path and is not hidden', () => {
  assert.equal(new Download('../10 mg/mL "A".csv').filename, '--10 mg-mL -A-.csv');
});

test('a long download filename is truncated between characters and keeps its extension', () => {
  assert.equal(new Download(`A${'💊'.repeat(80)}.pdf`).filename, `A${'💊'.repeat(49)}.pdf`);
});

test('a code that a spreadsheet would read as a number or a date is marked as text', () => {
  for (const code of ['00417', '09521234567899', '12E3', '3-12', '1/2', 'MAR28', '1.10'])
    assert.equal(codeCell(code), `'${code}`);
  for (const code of ['MS2291', 'K12', 'EMG-00001', '', null]) assert.equal(codeCell(code), code);
});

test('work on the other thread gives back its bytes and its refusals', async () => {
  assert.deepEqual(await offThread(TASKS, 'greet', 'done'), Buffer.from('done elsewhere'));
  await assert.rejects(offThread(TASKS, 'refuse'), {
    name: 'Refusal',
    code: 'unreadable',
    status: 400,
    fields: { file: 'That file cannot be read.' },
  });
});

test('work that outgrows its memory is refused, and the next is done', async () => {
  await assert.rejects(offThread(TASKS, 'hoard'), { code: 'file_too_large' });
  assert.equal(String(await offThread(TASKS, 'greet', 'still')), 'still elsewhere');
});
