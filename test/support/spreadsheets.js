import { DAY } from '@twinlatch/rules';
import { strToU8, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const LINKS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_FROM_1900_TO_1970 = 25_569;

function cellXml(value, address) {
  if (value === '') return '';
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value / DAY + DAYS_FROM_1900_TO_1970}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${address}" t="b"><v>${Number(value)}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

/** The bytes of an XLSX file, from sheet names and their rows of text, numbers, flags and Dates. */
export function workbookOf(sheets) {
  const each = (write) =>
    Object.keys(sheets)
      .map((name, index) => write(index + 1, name))
      .join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${LINKS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}
      <Relationship Id="styles" Type="${LINKS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, index) => {
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}

/** `preview` and `commit` send a file (text or bytes) of some kind as `person`, for a ward. */
export function importer(person, wardId) {
  function preview(kind, file, fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ ward_id: kind === 'items' ? undefined : wardId, ...fields }))
      if (value !== undefined) form.set(name, typeof value === 'object' ? JSON.stringify(value) : value);
    form.set('file', new Blob([file]), 'list');
    return person.post(`/imports/${kind}`, form);
  }
  return { preview, commit: (kind, file, fields) => preview(kind, file, { ...fields, commit: true }) };
}
