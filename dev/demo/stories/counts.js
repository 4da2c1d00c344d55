// Morning handovers, and counts whose differences are at each stage of an inquiry.
import sharp from 'sharp';
import { give } from '../give.js';

const HANDOVER_DAYS = 6;

/** Counts a unit. `missing` says, by item, how many fewer than the books the counter finds. */
async function count(ward, unit, person, { missing = {}, ...fields } = {}) {
  const { compartments } = await person.get(`/units/${unit.id}`);
  const lines = compartments
    .filter(({ item }) => !fields.handover || item.restricted)
    .map(({ id, quantity }) => {
      const shelf = ward.shelves.find((candidate) => candidate.id === id);
      return { compartment_id: id, counted: quantity - (missing[shelf?.item.key] ?? shelf?.short ?? 0) };
    });
  const saved = await person.operate('/counts', { unit_id: unit.id, lines, ...fields });
  return saved.lines.find((line) => line.discrepancy_id)?.discrepancy_id;
}

function handOver(ward, turn) {
  const [leaving, arriving] = [turn, turn + 1].map((index) => ward.nurses[index % ward.nurses.length]);
  return count(ward, ward.units.cabinet, leaving, { handover: true, witness: arriving.witness });
}

/** Uploads a drawing of a blister strip with two tablets gone, in place of a photo. */
async function uploadPhoto(ward, person) {
  const blisters = Array.from({ length: 10 }, (_, index) => {
    const centre = `cx="${180 + 110 * (index % 5)}" cy="${index < 5 ? 235 : 365}"`;
    const inside = index < 8 ? '#a9805a' : '#69747b';
    return `<circle ${centre} r="44" fill="#eef1f3"/><circle ${centre} r="32" fill="${inside}"/>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#35586b"/>
    <g transform="rotate(-7 400 300)"><rect x="105" y="155" width="590" height="290" rx="28" fill="#c4cbd0"/>${blisters.join('')}</g></svg>`;
  const form = new FormData();
  form.set('ward_id', ward.id);
  form.set('file', new Blob([await sharp(Buffer.from(drawing)).png().toBuffer()]), 'strip.png');
  return person.post('/photos', form);
}

export function plan(demo) {
  const { surgical: ward, medical } = demo;
  const { amara, jonas, mei, rania } = demo.people;
  const hoursAgo = (hours, step) => demo.ago(hours * 60, step);

  for (let daysAgo = HANDOVER_DAYS; daysAgo >= 2; daysAgo -= 1) {
    demo.on(daysAgo, '07:05', () => handOver(ward, daysAgo));
    // The medical ward has had none since, so its Home shows the flag.
    demo.on(daysAgo, '07:15', () => handOver(medical, daysAgo));
  }

  const oxycodone = ward.shelf('oxycodoneSlow');
  hoursAgo(18, () => handOver(ward, 0));
  hoursAgo(15, () => give(demo, ward, oxycodone, { nurse: jonas, witness: mei }));
  hoursAgo(9, () => give(demo, ward, oxycodone, { nurse: mei, witness: amara }));
  hoursAgo(6, async () => {
    oxycodone.short = 1;
    const id = await handOver(ward, 2);
    const note =
      'Recounted with Amara, and checked the cart and the returns bin. Night shift has been phoned.';
    demo.later(12, () => mei.operate(`/discrepancies/${id}/notes`, { note }));
  });

  demo.on(9, '14:30', async () => {
    const id = await count(ward, ward.units.cart, jonas, { missing: { senna: 2 } });
    demo.later(95, async () => {
      const [lot] = (await ward.look(ward.shelf('senna'))).lots;
      const note = 'Two tablets were dropped on the evening round and thrown away without an entry.';
      await rania.operate(`/discrepancies/${id}/resolve`, {
        note,
        stock_lot_id: lot.id,
        ...(await uploadPhoto(ward, rania)),
      });
    });
  });
  demo.on(1, '15:10', () => count(ward, ward.units.store, amara, { missing: { gauze: 4 } }));
}
