// Wristbands and packs to hold a phone up to, drawn from whatever the demo hospital holds now.
import { formatDay, isExpired, itemTitle, readScan, shiftDay, usableLots, wardDay } from '@twinlatch/rules';
import bwip from 'bwip-js';
import { html } from '../backend/src/lib/html.js';
import { findBags } from '../backend/src/models/bags.js';
import { findWardCompartments } from '../backend/src/models/compartments.js';
import { findAdmitted } from '../backend/src/models/patients.js';
import { findWards } from '../backend/src/models/wards.js';
import { inventedGtin } from './demo/catalog.js';

const MOST_CARDS = 60;

function symbol(bcid, text) {
  const drawing = bwip.toSVG({ bcid, text, paddingwidth: 12, ...(bcid.endsWith('128') && { height: 12 }) });
  return html`${html([drawing])}<code>${text}</code>`;
}

const card = (title, facts, ...symbols) =>
  html`<figure>
    <figcaption><b>${title}</b><span>${facts.filter(Boolean).join(' · ')}</span></figcaption>
    ${symbols}
  </figure>`;

const section = (title, cards) =>
  cards.length > 0 &&
  html`<h3>${title}</h3>
    <section>${cards}</section>`;

const lotFields = ({ lot, expiry }) =>
  (expiry ? `(17)${expiry.slice(2).replaceAll('-', '')}` : '') + (lot ? `(10)${lot}` : '');

const productField = ({ barcodes }) => `(01)${barcodes.at(-1).key}`;

/** Whatever was typed into the demo since may not fit in a GS1 code. */
const fitsGs1 = ({ barcodes, lots }) =>
  readScan(barcodes.at(-1)?.key).gtin && lots.every(({ lot }) => /^[\w./-]{0,20}$/.test(lot ?? ''));

const pack = (shelf, lot, note = `${shelf.unit_name}, ${shelf.label}`) =>
  card(
    itemTitle(shelf.item),
    [note, lot.lot && `lot ${lot.lot}`, lot.expiry && formatDay(lot.expiry)],
    symbol('gs1datamatrix', productField(shelf) + lotFields(lot)),
  );

const wristband = ({ name, mrn, birth_date: born, wristband_code: code }) =>
  card(
    name,
    [born && `Born ${formatDay(born)}`, `MRN ${mrn}`],
    symbol(/^[ -~]+$/.test(code) ? 'code128' : 'qrcode', code),
  );

const bagLabel = ({ patient, status, label_code: code }) =>
  card(patient.name, [`MRN ${patient.mrn}`, status], symbol('qrcode', code));

function awkwardPacks(shelves, today) {
  const expired = shelves.flatMap((shelf) =>
    shelf.lots.filter((lot) => isExpired(lot, today)).map((lot) => pack(shelf, lot, 'Expired')),
  );
  const later = shelves
    .filter((shelf) => shelf.usable.length > 1 && shelf.usable[0].expiry < shelf.usable.at(-1).expiry)
    .map((shelf) => pack(shelf, shelf.usable.at(-1), 'A later lot'));
  const twoCodes = shelves
    .filter((shelf) => shelf.item.kind === 'iv_base' && shelf.usable.length)
    .map((shelf) =>
      card(
        itemTitle(shelf.item),
        ['A pack with two codes: the product, then its lot'],
        symbol('gs1-128', productField(shelf)),
        symbol('gs1-128', lotFields(shelf.usable[0])),
      ),
    );
  const stranger = `(01)0${inventedGtin(99999)}${lotFields({ lot: 'NEW001', expiry: shiftDay(today, 600) })}`;
  const unknown = card(
    'An unknown code',
    ['A pharmacist can link it on Restock'],
    symbol('gs1datamatrix', stranger),
  );
  return [...expired.slice(0, 2), ...later.slice(0, 2), ...twoCodes.slice(0, 1), unknown];
}

async function wardSections(db, ward) {
  const today = wardDay(new Date(), ward.time_zone);
  const patients = await findAdmitted(db, { wardId: ward.id }, { limit: MOST_CARDS });
  const bags = await findBags(db, { wardIds: [ward.id], status: 'open' }, { limit: MOST_CARDS });
  const shelves = (await findWardCompartments(db, ward.id))
    .filter(fitsGs1)
    .map((shelf) => ({ ...shelf, usable: usableLots(shelf.lots, today) }))
    .sort((a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }));
  const stocked = shelves.filter((shelf) => shelf.usable.length).slice(0, MOST_CARDS);
  return [
    html`<h2 id="${ward.id}">${ward.name}</h2>`,
    section('Wristbands', patients.map(wristband)),
    section('IV bag labels', bags.map(bagLabel)),
    section('Awkward packs', awkwardPacks(shelves, today)),
    section(
      'Packs',
      stocked.map((shelf) => pack(shelf, shelf.usable[0])),
    ),
  ];
}

export async function scanPage(db) {
  const wards = await findWards(db);
  const sections = await Promise.all(wards.map((ward) => wardSections(db, ward)));
  return String(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Twinlatch: things to scan</title>
        <!-- prettier-ignore -->
        <style>
  body { margin: 0 auto; padding: 24px; max-width: 1100px; font: 15px/1.45 system-ui, sans-serif; color: #2c3e50; background: #f8fafb }
  h2 { margin-top: 48px; color: #007a89 }
  nav a { margin-right: 16px; color: #007a89; font-weight: 600 }
  section { display: grid; gap: 48px; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)) }
  figure { margin: 0; padding: 20px; border: 1px solid #e8eaed; border-radius: 16px; background: #fff; break-inside: avoid }
  figure b, figure span, code { display: block }
  figure span, code { color: #667172 }
  svg { display: block; height: 110px; max-width: 100%; margin: 24px auto 8px }
  code { font-size: 12px; text-align: center; overflow-wrap: anywhere; user-select: all }
</style>
        <h1>Things to scan</h1>
        <p>
          Point the app's camera at a code. Without a camera, copy the text under it into the search field and
          press Enter.
        </p>
        <nav>${wards.map((ward) => html`<a href="#${ward.id}">${ward.name}</a>`)}</nav>
        ${sections}
      </html>`,
  );
}
