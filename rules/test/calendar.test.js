import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  DAY,
  daysBetween,
  formatMoment,
  isDay,
  isTimeZone,
  shiftDay,
  wardClock,
  wardInstant,
} from '../src/index.js';

const RUNS = { seed: 5, numRuns: 300 };

test('only a day that the calendar has is a day', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2100-02-29',
    '2028-13-01',
    '2028-01-00',
    '2028-1-1',
    '2028-01-01T00:00',
  ];
  assert.deepEqual(texts.filter(isDay), ['2028-02-29']);
});

test('a time zone is a place, not an offset', () => {
  assert.deepEqual(['Europe/Oslo', 'UTC', '+02:00', 'Europe/Atlantis', ''].filter(isTimeZone), [
    'Europe/Oslo',
    'UTC',
  ]);
});

test('a renamed time zone works on an engine that accepts only its former name', (t) => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function createFormatter(locale, options) {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  assert.deepEqual(wardClock('2031-03-31T19:00:00Z', 'Asia/Kolkata'), { day: '2031-04-01', time: '00:30' });
});

test("a moment is shown on the ward's clock, where midnight opens the new day", () => {
  assert.equal(formatMoment('2031-03-31T11:00:00Z', 'Pacific/Auckland'), '1 Apr 2031, 00:00');
  assert.equal(formatMoment('2031-03-31T11:00:00Z', 'America/Los_Angeles'), '31 Mar 2031, 04:00');
});

test('a time that the clocks repeat is the first, and one that they skip moves on', () => {
  assert.equal(wardInstant('2027-10-31', '02:30', 'Europe/Oslo').toISOString(), '2027-10-31T00:30:00.000Z');
  assert.equal(wardClock(wardInstant('2027-03-28', '02:30', 'Europe/Oslo'), 'Europe/Oslo').time, '03:30');
});

test("whatever a ward's clock shows leads back to an instant that shows the same", () => {
  const zones = fc.constantFrom(
    'Europe/Oslo',
    'Pacific/Kiritimati',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const shown = wardClock(instant, zone);
      assert.deepEqual(wardClock(wardInstant(shown.day, shown.time, zone), zone), shown);
    }),
    RUNS,
  );
});

test("days are counted on the calendar, whatever this device's time zone", () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 5000 }), (days) => {
      const day = new Date(Date.parse('2027-01-07') + days * DAY).toISOString().slice(0, 10);
      assert.deepEqual([shiftDay('2027-01-07', days), daysBetween('2027-01-07', day)], [day, days]);
    }),
    RUNS,
  );
});

test('wardInstant handles the start of the first valid day and the end of the last', () => {
  assert.deepEqual(wardInstant('1000-01-01', '00:00', 'UTC'), new Date(Date.UTC(1000, 0, 1)));
  assert.deepEqual(
    wardInstant(shiftDay('9999-12-31', 1), '00:00', 'Europe/Oslo'),
    new Date('9999-12-31T23:00Z'),
  );
});
