import { hash } from 'node:crypto';

/** The same seed always gives the same choices. */
export function seededRandom(seed) {
  let draws = 0;
  const fraction = () => hash('sha256', `${seed} ${(draws += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (list) => list[between(0, list.length - 1)],
  };
}
