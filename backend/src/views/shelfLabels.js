import { compartmentCode, itemTitle, unbroken } from '@twinlatch/rules';
import { points, renderPdf } from '../lib/pdf.js';

// The commonest A4 label stock: three by seven of 63.5 × 38.1 mm.
const [COLUMNS, PER_PAGE] = [3, 21];
const FIRST = { x: points(7.25), y: points(15.15) };
const PITCH = { x: points(66), y: points(38.1) };
const [WIDTH, PADDING, QR_SIZE] = [points(63.5), points(3), 58];

/** The longer the text the smaller the type, since a name is never cut short. `room` is in square points. */
const sizeFor = (text, room, largest) => Math.min(largest, Math.floor(Math.sqrt(room / text.length) * 2) / 2);

function label(compartment, index) {
  const { item } = compartment;
  const x = FIRST.x + (index % COLUMNS) * PITCH.x;
  const y = FIRST.y + Math.floor((index % PER_PAGE) / COLUMNS) * PITCH.y;
  const title = unbroken(itemTitle(item));
  const note = [item.form, item.restricted && 'Restricted', compartment.unit_name]
    .filter(Boolean)
    .join(' · ');
  const fontSize = sizeFor(title + note, 7000, 11);
  const words = [
    { text: compartment.label, bold: true, fontSize: sizeFor(compartment.label, 1300, 22) },
    { text: title, bold: true, fontSize },
    { text: note, fontSize: Math.min(fontSize, 8) },
  ];
  return [
    {
      absolutePosition: { x, y },
      pageBreak: index > 0 && index % PER_PAGE === 0 ? 'before' : undefined,
      canvas: [
        { type: 'rect', x: 0, y: 0, w: WIDTH, h: PITCH.y, r: 5, lineWidth: 0.25, lineColor: '#bbbbbb' },
      ],
    },
    {
      absolutePosition: { x: x + PADDING, y: y + PADDING },
      columnGap: PADDING,
      columns: [
        {
          width: QR_SIZE,
          qr: compartmentCode(compartment),
          fit: QR_SIZE,
          eccLevel: 'Q',
          mode: 'alphanumeric',
          marginTop: (PITCH.y - QR_SIZE) / 2 - PADDING,
        },
        { width: WIDTH - QR_SIZE - 3 * PADDING, stack: words },
      ],
    },
  ];
}

export const renderShelfLabels = (unitName, compartments) =>
  renderPdf({
    info: { title: unitName },
    pageSize: 'A4',
    pageMargins: 0,
    content: compartments.flatMap(label),
  });
