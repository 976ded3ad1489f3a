import { toLocalDate } from '../../src/domain/calendar';
import {
  countElapsedDays,
  getBuckets,
  getComparisonRange,
  getPeriod,
  getPeriodRange,
  PERIOD_KINDS,
  shiftPeriod,
} from '../../src/domain/periods';

function countHours({ start, end }) {
  return (end - start) / 3_600_000;
}

describe.each([
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each([
    ['week', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['week', '2027-01-11', '2027-01-11', '2027-01-17'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
    ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
  ])('the %s of %s runs from %s to %s', (kind, date, firstDate, lastDate) => {
    expect(getPeriod(kind, date)).toEqual({ kind, firstDate, lastDate });
  });

  test.each(PERIOD_KINDS)(
    'the buckets of each %s of a year leave no gap and no overlap',
    (kind) => {
      const faultyBuckets = [];
      let period = getPeriod(kind, '2027-01-01');
      let expectedStart = getPeriodRange(period).start;
      for (; period.firstDate <= '2027-12-31'; period = shiftPeriod(period, 1)) {
        for (const bucket of getBuckets(period)) {
          const isOnItsDate = toLocalDate(bucket.start) === bucket.date;
          if (bucket.start !== expectedStart || bucket.end < bucket.start || !isOnItsDate)
            faultyBuckets.push(bucket);
          expectedStart = bucket.end;
        }
      }

      expect(faultyBuckets).toEqual([]);
      expect(expectedStart).toBe(getPeriodRange(period).start);
    },
  );
});

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', 23],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00Z', 25],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00Z', 23],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T07:00Z', 25],
  ['Asia/Kolkata', '2027-03-28', '2027-03-27T18:30Z', 24],
  ['America/Havana', '2027-03-14', '2027-03-14T05:00Z', 23],
  ['America/Havana', '2027-11-07', '2027-11-07T04:00Z', 25],
])('in %s, %s starts at %s and has %d hours', (timeZone, date, start, hourCount) => {
  globalThis.setTimeZone(timeZone);

  const range = getPeriodRange(getPeriod('day', date));

  expect([range.start, countHours(range)]).toEqual([Date.parse(start), hourCount]);
});

test.each([
  ['Europe/Berlin', '2027-03-28', [1, 1, 0, 1]],
  ['Europe/Berlin', '2027-10-31', [1, 1, 2, 1]],
  ['America/Los_Angeles', '2027-11-07', [1, 2, 1, 1]],
  ['America/Havana', '2027-03-14', [0, 1, 1, 1]],
])('in %s, the first bars of %s cover %j hours', (timeZone, date, expected) => {
  globalThis.setTimeZone(timeZone);

  expect(getBuckets(getPeriod('day', date)).slice(0, 4).map(countHours)).toEqual(expected);
});

test.each([
  ['day', 24],
  ['week', 7],
  ['month', 28],
  ['year', 12],
])('a %s in February 2027 has %d bars', (kind, barCount) => {
  expect(getBuckets(getPeriod(kind, '2027-02-10'))).toHaveLength(barCount);
});

test('the month before 31 March is February', () => {
  expect(shiftPeriod(getPeriod('month', '2027-03-31'), -1).firstDate).toBe('2027-02-01');
});

test.each([
  ['week', '2027-01-13', 3],
  ['week', '2027-01-06', 7],
  ['month', '2027-01-13', 13],
  ['year', '2026-06-01', 365],
])('on 13 January 2027, the %s of %s has %d elapsed days', (kind, date, expected) => {
  expect(countElapsedDays(getPeriod(kind, date), '2027-01-13')).toBe(expected);
});

test.each([
  ['day', '2027-03-28', '2027-03-28T10:00', '2027-03-27T00:00', '2027-03-27T10:00:00.001'],
  ['week', '2027-03-30', '2027-03-30T10:00', '2027-03-22T00:00', '2027-03-23T10:00:00.001'],
  ['month', '2027-03-10', '2027-03-10T10:00', '2027-02-01T00:00', '2027-02-10T10:00:00.001'],
  ['month', '2027-03-30', '2027-03-30T10:00', '2027-02-01T00:00', '2027-03-01T00:00'],
  ['week', '2027-01-06', '2027-03-30T10:00', '2026-12-28T00:00', '2027-01-04T00:00'],
])('the %s of %s is compared at %s with %s to %s', (kind, date, now, start, end) => {
  expect(getComparisonRange(getPeriod(kind, date), Date.parse(now))).toEqual({
    start: Date.parse(start),
    end: Date.parse(end),
  });
});
