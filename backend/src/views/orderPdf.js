import { formatMoment, formatQuantity, itemTitle } from '@twinlatch/rules';
import { renderPdf } from '../lib/pdf.js';
import { dueOn, supplyStatus } from './orderTable.js';

const COLOURS = {
  teal: '#007A89',
  navy: '#283593',
  red: '#C62828',
  grey: '#667172',
  rule: '#D5D9DE',
  band: '#F0F4F7',
};

function signedStep(order, kind, label, timeZone) {
  // What was signed before a draft was sent back no longer stands.
  const event =
    (kind === 'created' || order.status !== 'draft') && order.timeline.findLast((step) => step.kind === kind);
  return {
    stack: [
      { text: label, style: 'quiet' },
      { text: event ? event.user_name : '–', bold: true, fontSize: 10 },
      { text: event ? formatMoment(event.created_at, timeZone) : '', style: 'quiet' },
    ],
  };
}

function linesTable(order) {
  const amounts = [['Ordered', (line) => line.qty]];
  if (order.has_receipts)
    amounts.push(['Received', (line) => line.received_qty], ['Still due', (line) => dueOn(order, line)]);
  const heading = (text, alignment) => ({ text, alignment, bold: true, fillColor: COLOURS.band });
  const row = (line, index) => [
    { text: index + 1, style: 'quiet' },
    [
      { text: itemTitle(line.item), bold: true, fontSize: 10 },
      { text: line.item.form, style: 'quiet' },
      { text: line.item.restricted ? 'Restricted' : '', bold: true, color: COLOURS.navy },
    ].filter((part) => part.text),
    {
      stack: [{ text: line.item.code }, { text: line.barcodes[0]?.barcode, style: 'quiet' }].filter(
        (part) => part.text,
      ),
    },
    ...amounts.map(([, amountOf]) => ({
      text: formatQuantity(amountOf(line), line.item),
      alignment: 'right',
      fontSize: 10,
    })),
  ];
  return {
    margin: [0, 16, 0, 0],
    table: {
      headerRows: 1,
      dontBreakRows: true,
      // Fixed widths, since a star column grows past the page to fit one long word.
      widths: [18, 373 - 78 * amounts.length, 100, ...amounts.map(() => 70)],
      body: [
        [
          heading('#'),
          heading('Item'),
          heading('Code and barcode'),
          ...amounts.map(([name]) => heading(name, 'right')),
        ],
        ...order.lines.map(row),
      ],
    },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: () => 0.5,
      hLineColor: COLOURS.rule,
      paddingTop: () => 6,
      paddingBottom: () => 6,
    },
  };
}

export const orderDocument = (order, ward, now) => ({
  info: { title: `Order ${order.number}` },
  pageSize: 'A4',
  pageMargins: [40, 44, 40, 56],
  styles: { quiet: { color: COLOURS.grey } },
  content: [
    { text: `Order ${order.number}`, bold: true, fontSize: 22 },
    { text: `Deliver to ${ward.name}`, fontSize: 12, margin: [0, 2, 0, 4] },
    {
      text: supplyStatus(order),
      bold: true,
      fontSize: 12,
      color: ['approved', 'received'].includes(order.status) ? COLOURS.teal : COLOURS.red,
    },
    {
      margin: [0, 16, 0, 0],
      columnGap: 12,
      columns: [
        signedStep(order, 'created', 'Raised by', ward.time_zone),
        signedStep(order, 'submitted', 'Submitted by', ward.time_zone),
        signedStep(order, 'approved', 'Approved by', ward.time_zone),
      ],
    },
    order.note
      ? [
          { text: 'Note', style: 'quiet', margin: [0, 12, 0, 0] },
          { text: order.note, fontSize: 10 },
        ]
      : [],
    linesTable(order),
  ],
  footer: (page, pages) => ({
    margin: [40, 16],
    style: 'quiet',
    columns: [
      {
        text: `Twinlatch · Order ${order.number} · printed ${formatMoment(now, ward.time_zone)} (${ward.time_zone})`,
        width: '*',
      },
      { text: `Page ${page} of ${pages}`, width: 'auto' },
    ],
  }),
});

export const renderOrder = (order, ward, now) => renderPdf(orderDocument(order, ward, now));
