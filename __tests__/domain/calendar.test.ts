import { countDaysBetween, isLocalDate, shiftDate } from '../../src/domain/calendar';
import { getDrankAt, getGreeting, resolveLogDate } from '../../src/domain/logDate';

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-11-01', -2, '2027-10-30'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s shifted by %d days is %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
  expect(countDaysBetween(date, expected)).toBe(dayCount);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-10T00:00', ''])(
  '%j is not a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test('a date is valid even in a zone that skipped it', () => {
  globalThis.setTimeZone('Pacific/Apia');

  expect(isLocalDate('2011-12-30')).toBe(true);
});

describe('the time of a logged cup', () => {
  const now = Date.parse('2027-03-29T00:30+02:00');

  test('is the current time today', () => {
    expect(getDrankAt('2027-03-29', now)).toBe(now);
  });

  test.each([
    ['2027-03-28', '2027-03-28T12:00+02:00'],
    ['2027-02-27', '2027-02-27T12:00+01:00'],
  ])('is 12:00 on %s', (date, expected) => {
    expect(getDrankAt(date, now)).toBe(Date.parse(expected));
  });

  test.each(['2027-03-30', '2027-02-26'])('cannot be on %s', (date) => {
    expect(() => getDrankAt(date, now)).toThrow('Choose today or one of the last 30 days.');
  });
});

describe('a chosen log date', () => {
  const selection = { date: '2027-01-10', selectedOn: '2027-01-11' };

  test('applies on the day on which it was chosen', () => {
    expect(resolveLogDate(selection, '2027-01-11')).toBe('2027-01-10');
  });

  test('returns to today when the day changes', () => {
    expect(resolveLogDate(selection, '2027-01-12')).toBe('2027-01-12');
  });
});

test.each([
  ['04:59', 'Good evening'],
  ['05:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('the greeting at %s is %j', (time, expected) => {
  expect(getGreeting(Date.parse(`2027-01-11T${time}`))).toBe(expected);
});
