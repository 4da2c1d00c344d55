// Drawn with PDFKit, a page at a time. pdfmake lays a whole table out in memory, which years of lines outgrow.
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { FONTS } from '../lib/pdfFonts.js';

const PAGE = { width: 842, height: 595, margin: 36 };
const WIDTH = PAGE.width - 2 * PAGE.margin;
const FOOTER_TOP = PAGE.height - 44;
const PADDING = { x: 4, y: 3.5 };
const COLORS = {
  ink: '#1c2833',
  quiet: '#4d5859',
  navy: '#283593',
  red: '#b71c1c',
  rule: '#c9ced6',
  band: '#eef0f7',
};
const SIZES = { title: 15, place: 9.5, body: 8, note: 6.8 };

// PDFKit keeps the layout of every word that it sets in an embedded font, and no two entry numbers are alike.
const FIGURE_FONTS = { normal: 'Helvetica', bold: 'Helvetica-Bold' };
const isFigure = (text) => /^[\d.]+$/.test(text);

const COLUMNS = [
  { key: 'number', title: 'Entry', width: 38 },
  { key: 'moment', title: 'Date and time', width: 88 },
  { key: 'action', title: 'Action', width: 132 },
  { key: 'patient', title: 'Patient', width: 98 },
  { key: 'lot', title: 'Lot', width: 52 },
  { key: 'added', title: 'In', width: 32, align: 'right' },
  { key: 'taken', title: 'Out', width: 32, align: 'right' },
  { key: 'given', title: 'Given', width: 56, align: 'right' },
  { key: 'wasted', title: 'Wasted', width: 56, align: 'right' },
  { key: 'balance', title: 'Balance', width: 42, align: 'right', bold: true },
  { key: 'signer', title: 'Signed by', width: 70 },
  { key: 'witness', title: 'Witness', width: 74 },
];
const TITLES = {
  ...Object.fromEntries(COLUMNS.map(({ key, title }) => [key, title])),
  bold: true,
  band: true,
};

/** Sets `texts` one below the other and gives their height. With no `y` it only measures. */
function stack(doc, texts, { x, y, width, align }) {
  let height = 0;
  for (const { text, size, color, bold } of texts.filter((part) => part.text)) {
    const weight = bold ? 'bold' : 'normal';
    doc.font(isFigure(text) ? FIGURE_FONTS[weight] : weight, size);
    const slack = width - doc.widthOfString(text);
    // Nearly every cell fits on one line, and is set several times faster without the line breaker.
    const [left, flow] = slack < 0 ? [x, { width, align }] : [x + (align ? slack : 0), { lineBreak: false }];
    if (y !== undefined)
      doc.fillColor(color).text(text, left, y + height + size, { ...flow, baseline: 'alphabetic' });
    height += slack < 0 ? doc.heightOfString(text, flow) : doc.currentLineHeight(true);
  }
  return height;
}

function tableRow(doc, line, y) {
  if (line.band && y !== undefined) doc.rect(PAGE.margin, y, WIDTH, tableRow(doc, line)).fill(COLORS.band);
  let x = PAGE.margin;
  const heights = COLUMNS.map(({ key, width, align, bold }) => {
    const [text, note] = [line[key]].flat();
    const texts = [
      { text, size: SIZES.body, color: line.damaged ? COLORS.red : COLORS.ink, bold: bold || line.bold },
      { text: note, size: SIZES.note, color: line.damaged ? COLORS.red : COLORS.quiet },
    ];
    const box = { x: x + PADDING.x, y: y && y + PADDING.y, width: width - 2 * PADDING.x, align };
    x += width;
    return stack(doc, texts, box);
  });
  const height = Math.max(...heights) + 2 * PADDING.y;
  if (y !== undefined) doc.rect(PAGE.margin, y + height - 0.4, WIDTH, 0.4).fill(COLORS.rule);
  return height;
}

function header(doc, heading, y) {
  const texts = [
    { text: 'CONTROLLED DRUG REGISTER', size: SIZES.body, color: COLORS.navy, bold: true },
    { text: heading.title, size: SIZES.title, color: COLORS.ink, bold: true },
    { text: heading.place, size: SIZES.place, color: COLORS.ink },
    { text: heading.scope, size: SIZES.body, color: COLORS.quiet },
    { text: heading.warning, size: SIZES.place, color: COLORS.red, bold: true },
  ];
  return texts.reduce(
    (height, text) => height + stack(doc, [text], { x: PAGE.margin, y: y && y + height, width: WIDTH }) + 3,
    0,
  );
}

function footer(doc, heading, pageNumber) {
  const quiet = (text) => ({ text, size: SIZES.body, color: COLORS.quiet });
  const box = { x: PAGE.margin, y: FOOTER_TOP, width: WIDTH };
  stack(doc, [heading.lastHash, heading.exported].map(quiet), box);
  stack(doc, [quiet(pageNumber)], { ...box, align: 'right' });
}

const balanceLine = (action, balance) => ({ action, balance, bold: true });

function* linesIn(batches) {
  for (const batch of batches) yield* JSON.parse(new TextDecoder().decode(batch));
}

/** How many lines go on each page. */
function paginate(doc, heading, lines) {
  // Every page also has the column titles, two balances and room for the verdict.
  const room = FOOTER_TOP - PAGE.margin - header(doc, heading) - 4.5 * tableRow(doc, TITLES);
  const lengths = [0];
  let used = 0;
  for (const line of lines) {
    const height = tableRow(doc, line);
    if (used && used + height > room) {
      lengths.push(0);
      used = 0;
    }
    lengths[lengths.length - 1] += 1;
    used += height;
  }
  return lengths;
}

/** `batches` are lists of printed lines, as the bytes of their JSON. Gives the file's bytes. */
export async function renderRegister(heading, batches) {
  const info = { Title: `Register: ${heading.title}`, Creator: 'Twinlatch' };
  const doc = new PDFDocument({ size: [PAGE.width, PAGE.height], margin: 0, info });
  for (const [name, file] of Object.entries(FONTS)) doc.registerFont(name, file);
  const chunks = [];
  // Copied, since each is a slice of a much larger buffer.
  doc.on('data', (chunk) => chunks.push(new Uint8Array(chunk)));

  const lengths = paginate(doc, heading, linesIn(batches));
  const unprinted = linesIn(batches);
  let balance = heading.opening;
  for (const [index, length] of lengths.entries()) {
    const last = index === lengths.length - 1;
    const lines = Array.from({ length }, () => unprinted.next().value);
    const opening = balanceLine('Balance brought forward', balance);
    balance = last ? heading.closing : lines.at(-1).balance;
    const closing = balanceLine(last ? 'Closing balance' : 'Balance carried forward', balance);

    let y = PAGE.margin + header(doc, heading, PAGE.margin);
    for (const line of [TITLES, opening, ...lines, closing]) y += tableRow(doc, line, y);
    footer(doc, heading, `Page ${index + 1} of ${lengths.length}`);
    const verdict = { text: heading.verdict, size: SIZES.body, color: COLORS.quiet };
    if (last) stack(doc, [verdict], { x: PAGE.margin, y: y + 2 * PADDING.y, width: WIDTH });
    else doc.addPage();
    // A finished page is let go of only once the stream has had its turn.
    await setImmediate();
  }
  doc.end();
  await finished(doc);
  return Buffer.concat(chunks);
}
