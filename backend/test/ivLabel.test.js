import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { openHospital } from '../../test/support/hospital.js';
import { additive, CEFUROXIME, openIvWard } from '../../test/support/iv.js';

const THERMAL_DPI = 203;

const wasmBinary = readFileSync(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });
const ward = await openIvWard(await openHospital());

const labelOf = async (bag) => (await ward.nurse.get(`/iv/${bag.id}/label.pdf`)).toString('latin1');

const millimetres = (pdf) =>
  [...pdf.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map((box) =>
    box.slice(1).map((side) => Math.round((side * 25.4) / 72)),
  );

/** Prints the filled rectangles of each page as a thermal printer would, and scans them. */
function scanPages(pdf) {
  const pages = [...pdf.matchAll(/\nstream\n(.*?)\nendstream/gs)]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'))
    .map((page) => [...page.matchAll(/(\S+) (\S+) (\S+) (\S+) re\n.*?(\d) \d \d scn/gs)])
    .filter((rectangles) => rectangles.length);
  const draw = ([, x, y, width, height, white]) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${white === '1' ? 'white' : 'black'}"/>`;
  return Promise.all(
    pages.map(async (rectangles) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 284 142">${rectangles.map(draw).join('')}</svg>`;
      const printed = sharp(Buffer.from(svg), { density: THERMAL_DPI }).flatten({ background: 'white' });
      return (await readBarcodes(await printed.png().toBuffer()))[0]?.text;
    }),
  );
}

async function bagOf(count, item) {
  const shelves = await Promise.all(Array.from({ length: count }, () => ward.stock(item)));
  return ward.prepare({ additives: shelves.map((shelf) => additive(shelf, '750')) });
}

test('a bag with six additives fits one 100 × 50 mm label, whose QR holds its code and nothing else', async () => {
  const bag = await bagOf(6, CEFUROXIME);
  const pdf = await labelOf(bag);
  assert.deepEqual(millimetres(pdf), [[100, 50]]);
  assert.deepEqual(await scanPages(pdf), [bag.label_code]);
});

test('contents too long for one label run on to another with the same QR', async () => {
  const bag = await bagOf(5, { ...CEFUROXIME, name: 'Cefuroxime with '.repeat(9) });
  assert.deepEqual(await scanPages(await labelOf(bag)), [bag.label_code, bag.label_code]);
});
