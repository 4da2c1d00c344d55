import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** The rows of a file in data/, with every value as text. */
export const readTable = (name) =>
  Papa.parse(readFileSync(new URL(`data/${name}.csv`, import.meta.url), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

export const words = (text) => text.split(' ').filter(Boolean);
