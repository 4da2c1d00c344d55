// Everyday work: doses on the medicine rounds, and a pharmacist who refills what is about to run out.
import { give } from '../give.js';
import { HISTORY_DAYS } from '../timeline.js';

const ROUND_HOURS = ['02', '06', '08', '08', '12', '14', '18', '18', '21'];

async function useOnce(demo, ward, shelf) {
  const { item, staged } = shelf;
  if (!ward.patientsFor(item).length) return;
  if (staged && (await ward.look(shelf)).quantity - item.usual < staged.left) return;
  const part = item.doses.length ? { dose: demo.random.pick(item.doses), waste_rest: true } : {};
  await give(demo, ward, shelf, part).catch((error) => {
    if (error.code !== 'insufficient_stock') throw error;
  });
}

function planUse(demo, ward, shelf) {
  const { random } = demo;
  const dosesBy = (day) => Math.floor((day * shelf.weekly) / 7);
  const offset = random.between(0, 13);
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
    for (let left = dosesBy(daysAgo + offset + 1) - dosesBy(daysAgo + offset); left > 0; left -= 1) {
      const time = `${random.pick(ROUND_HOURS)}:${random.between(10, 55)}`;
      demo.on(daysAgo, time, () => useOnce(demo, ward, shelf));
    }
  }
}

async function refill({ random }, ward) {
  const pharmacist = random.pick(ward.pharmacists);
  const units = await pharmacist.get(`/wards/${ward.id}/stock`);
  for (const { id, quantity } of units.flatMap((unit) => unit.compartments)) {
    const shelf = ward.shelves.find((candidate) => candidate.id === id);
    if (!shelf || shelf.staged || quantity > shelf.par_level * 0.7) continue;
    const { item } = shelf;
    const room = shelf.max_level - quantity;
    await pharmacist.restock({
      compartment_id: id,
      quantity: room - (room % item.packSize) || room,
      ...item.batch(1),
      witness: item.restricted ? random.pick(ward.nurses).witness : undefined,
    });
  }
}

export function plan(demo) {
  for (const ward of demo.wards) {
    for (const shelf of ward.shelves) planUse(demo, ward, shelf);
    demo.daily('16:20', () => refill(demo, ward));
  }
}
