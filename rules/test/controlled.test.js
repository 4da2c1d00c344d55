import assert from 'node:assert/strict';
import { test } from 'node:test';
import { looksControlled } from '../src/index.js';

test('well-known controlled drugs are recognised in any case, salt, mixture or spelling', () => {
  const names = [
    'Morphine injection, 10mg/mL in 1mL ampoule',
    'HYDROmorphone',
    'Methadone 5mg tablet',
    'Paracetamol/codeine 500/30',
    'Kétamine',
    'Morfina clorhidrato',
    '50mcg fentanyl',
    'OxyNorm',
  ];
  assert.deepEqual(names.filter(looksControlled), names);
});

test('drugs that only sound like them are not', () => {
  const names = ['Apomorphine', 'Ipratropium', 'Acetazolamide', 'Naloxone', 'Ketorolac', 'Methotrexate', ''];
  assert.deepEqual(names.filter(looksControlled), []);
});
