import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDay, isDay, readDay, readTime, shiftDay, spellDay } from '../src/index.js';

const RUNS = { seed: 2, numRuns: 500 };
const today = '2027-01-07';

function check(read, cases) {
  for (const [typed, expected] of Object.entries(cases)) {
    const { value, problem } = read(typed);
    assert.equal(value ?? problem, expected, typed);
  }
}

test('an expiry is read as packs print it, and a month alone means its last day', () => {
  check((typed) => readDay(typed, { today }), {
    '31/3/28': '2028-03-31',
    '31.03.2028': '2028-03-31',
    31032028: '2028-03-31',
    20280331: '2028-03-31',
    '1st March 2028': '2028-03-01',
    'Sept 2, 2028': '2028-09-02',
    '03/2028': '2028-03-31',
    '2028-02': '2028-02-29',
    '02/29': '2029-02-28',
    'EXP: MAR28': '2028-03-31',
    'EXP03/2028': '2028-03-31',
  });
});

test('what cannot be a date is named and never guessed', () => {
  check((typed) => readDay(typed, { today }), {
    ' ': 'empty',
    '31/4/28': 'impossible',
    '29/2/27': 'impossible',
    '3/31/28': 'impossible',
    280331: 'unreadable',
    2028: 'unreadable',
    '31/3': 'unreadable',
    '28 Mar': 'unreadable',
    '1/2/202': 'unreadable',
    'ju 2028': 'unreadable',
    '31/3/2208': 'too_far',
  });
});

test('a birth date needs its day, and lies in the past', () => {
  check((typed) => readDay(typed, { today, kind: 'past' }), {
    '14/3/58': '1958-03-14',
    '7/1/27': today,
    '8/1/2027': 'future',
    '03/1958': 'needs_day',
    '14/3/1858': 'too_far',
  });
});

test('where the month comes first, it does so only in a date of bare numbers', () => {
  check((typed) => readDay(typed, { today, monthFirst: true }), {
    '3/4/28': '2028-03-04',
    '03042028': '2028-03-04',
    '3 Apr 28': '2028-04-03',
    '2028-04-03': '2028-04-03',
  });
});

test('a day is read back from each way in which the app shows it', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 15_000 }), fc.boolean(), (days, monthFirst) => {
      const day = shiftDay(today, days);
      for (const shown of [day, formatDay(day), spellDay(day)])
        assert.deepEqual(readDay(shown, { today, monthFirst, kind: days < 0 ? 'past' : 'expiry' }), {
          value: day,
        });
    }),
    RUNS,
  );
});

test('anything typed gives a real day or a problem', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.stringMatching(/^\d{1,4}[/. -](\d{1,2}|mar|x)([/. -]\d{1,4})?$/)),
      (typed) => {
        const { value, problem } = readDay(typed, { today });
        assert.ok(problem ? value === undefined : isDay(value));
      },
    ),
    RUNS,
  );
});

test('a time is read on either clock', () => {
  check(readTime, {
    '19:05': '19:05',
    705: '07:05',
    '7.05 pm': '19:05',
    '12 am': '00:00',
    '12:30pm': '12:30',
    '24:00': 'impossible',
    '7:60': 'impossible',
    '13 pm': 'impossible',
    '19:5': 'unreadable',
  });
});
