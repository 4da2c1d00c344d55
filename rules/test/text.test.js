import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  hasWords,
  itemSearchText,
  lookAlikes,
  namesakeIds,
  rankMatches,
  searchText,
  searchWords,
  unbroken,
} from '../src/index.js';

const finds = (query, text) => hasWords(searchText(text), searchWords(query));

test('search ignores case, accents, apostrophes and the order of words', () => {
  const cases = {
    'lefevre ZOE': 'Zoë Müller-Lefèvre',
    'wisniewski, lukasz': 'Łukasz Wiśniewski',
    sorensen: 'Ingrid Sørensen',
    "o'donnell": 'Margaret O’Donnell',
    strasser: 'Straßer',
    'ismail yildiz': 'İsmail Yıldız',
    'nguyen thi': 'Nguyễn Thị Lan',
    ΝΙΚΟΣ: 'Νίκος Παπαδόπουλος',
    семенова: 'Ольга Семёнова',
  };
  for (const [query, text] of Object.entries(cases)) assert.ok(finds(query, text), query);
  assert.equal(finds('tomas berg', 'Tomas Lind'), false);
});

test('a strength is found with or without its space', () => {
  const text = itemSearchText({ name: 'Paracetamol', strength: '500 mg', form: 'Tablet' });
  assert.deepEqual(
    ['500mg para', 'tab 500 mg', 'para 250'].map((query) => hasWords(text, searchWords(query))),
    [true, true, false],
  );
});

test('any name is found by its own words, in any order', () => {
  const names = fc.array(fc.string({ unit: 'grapheme', minLength: 1 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(names, (words) => finds([...words].reverse().join('  '), words.join(' '))),
    { seed: 7, numRuns: 500 },
  );
});

test('patients of one name are flagged, however it was typed', () => {
  const names = ['Tomas Lind', 'LIND, Tomás', 'Tomas Lindqvist', 'Anna-Lena Berg', 'Anna Lena Berg'];
  assert.deepEqual([...namesakeIds(names.map((name, id) => ({ id, name })))], [0, 1, 3, 4]);
});

test('look-alikes share their first five letters, and consumables have none', () => {
  const items = [
    ...['HYDROmorphone', 'hydrOXYzine', 'hydrALAZINE'].map((name) => ({ name, kind: 'medicine' })),
    { name: 'Hydrogel dressing', kind: 'consumable' },
  ].map((item, id) => ({ ...item, id }));
  assert.deepEqual(lookAlikes(items[0], items), [items[1]]);
  assert.deepEqual(lookAlikes(items[3], items), []);
});

test('unbroken leaves no line break inside an amount, a dimension or a date', () => {
  const splitAtLineBreaks = (text) =>
    unbroken(text)
      .split(' ')
      .map((part) => part.replaceAll('\u00a0', ' '));
  assert.deepEqual(splitAtLineBreaks('Morphine 10 mg/5 mL'), ['Morphine', '10 mg/5 mL']);
  assert.deepEqual(splitAtLineBreaks('Gauze 10 × 10 cm'), ['Gauze', '10 × 10 cm']);
  assert.deepEqual(splitAtLineBreaks('MS2328 · 31 May 2028'), ['MS2328', '·', '31 May 2028']);
});

test('a word-prefix match ranks above a match inside a word', () => {
  const names = ['HYDROmorphone', 'Ibuprofen', 'Morphine', 'Oral morphine'];
  const texts = names.map((name) => searchText(name));
  assert.deepEqual(rankMatches(names, texts, ['morph']), ['Morphine', 'Oral morphine', 'HYDROmorphone']);
});
