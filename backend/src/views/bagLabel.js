import { formatDay, formatMoment, recipeOf, unbroken } from '@twinlatch/rules';
import { points, renderPdf } from '../lib/pdf.js';
import { distinct } from '../lib/tidy.js';

const PAGE = { width: points(100), height: points(50) };
const MARGIN = points(3);
const CODE_COLUMN = points(29);
const CODE_LEFT = PAGE.width - CODE_COLUMN - MARGIN / 2;
const QR_SIZE = 63;
const FONT_SIZES = [10, 8, 7, 6];

const rule = {
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: PAGE.width - 2 * MARGIN - CODE_COLUMN, y2: 0, lineWidth: 0.5 }],
  margin: [0, 2],
};

const ingredient = ({ title, parts }, bold) => ({
  text: [
    { text: unbroken(bold ? title : `in ${title}`), bold },
    ...distinct(parts.map(({ lot }) => (lot ? `  lot\u00a0${lot}` : ''))),
  ],
  margin: [0, 0.5],
});

function contents(bag, fontSize) {
  const { patient } = bag;
  const { additives, base } = recipeOf(bag);
  const born = patient.birth_date ? `Born ${formatDay(patient.birth_date)}` : 'Birth date not known';
  return [
    { text: patient.name, bold: true, fontSize: fontSize + 3 },
    `${born} · MRN\u00a0${patient.mrn}`,
    structuredClone(rule),
    ...additives.map((additive) => ingredient(additive, true)),
    ingredient(base, !additives.length),
    structuredClone(rule),
    {
      text: `Prepared ${formatMoment(bag.prepared_at, bag.time_zone)} by ${bag.prepared_by_name}`,
      fontSize: Math.min(fontSize, 7),
    },
  ];
}

/** Drawn on every label, so that a continuation can never be stuck on another bag unnoticed. */
const codeColumn = (bag) => ({
  absolutePosition: { x: CODE_LEFT, y: MARGIN + 3 },
  columns: [
    {
      width: CODE_COLUMN,
      alignment: 'center',
      fontSize: 8.5,
      stack: [
        { qr: bag.label_code, fit: QR_SIZE, eccLevel: 'Q', mode: 'alphanumeric' },
        { text: bag.label_code, bold: true, fontSize: 8, margin: [0, 8, 0, 4], noWrap: true },
        { text: 'Expires', fontSize: 7 },
        {
          text: formatMoment(bag.expires_at, bag.time_zone).replace(', ', '\n'),
          bold: true,
          lineHeight: 0.95,
        },
      ],
    },
  ],
});

const labelNumber = (page, pages) => ({
  text: `Label ${page} of ${pages}`,
  bold: true,
  alignment: 'center',
  margin: [CODE_LEFT, -MARGIN, MARGIN / 2, 0],
});

/**
 * A 100 × 50 mm label in black only, for thermal printers. The type shrinks until it fits. Nothing is
 * ever cut short, so a bag that does not fit at the smallest size runs on to a second label.
 */
export async function renderBagLabel(bag, [fontSize, ...smaller] = FONT_SIZES) {
  let labels;
  const pdf = await renderPdf({
    info: { title: bag.label_code },
    pageSize: PAGE,
    pageMargins: [MARGIN, MARGIN, MARGIN + CODE_COLUMN, MARGIN],
    defaultStyle: { fontSize },
    content: contents(bag, fontSize),
    background: () => codeColumn(bag),
    footer(page, pages) {
      labels = pages;
      return pages > 1 ? labelNumber(page, pages) : null;
    },
  });
  return labels > 1 && smaller.length ? renderBagLabel(bag, smaller) : pdf;
}
