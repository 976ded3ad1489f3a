import { createFormatter } from '../../src/domain/formatter';

const BRITISH = {
  locale: 'en-GB',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
};
const AMERICAN = { ...BRITISH, locale: 'en-US', uses24HourClock: false };
const GERMAN = {
  locale: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  uses24HourClock: true,
};

test.each([
  [BRITISH, '€', 123_450, '€1,234.50'],
  [GERMAN, '€', 123_450, '1.234,50\u00A0€'],
  [BRITISH, 'CHF', 5, 'CHF\u00A00.05'],
  [BRITISH, '₩', 10_000_00, '₩10,000'],
  [BRITISH, '¥', 84_50, '¥85'],
])('money follows the locale and the symbol (%#)', (preferences, symbol, amountMinor, expected) => {
  expect(createFormatter(preferences, symbol).formatMoney(amountMinor)).toBe(expected);
});

test('a price field gets no symbol and no thousands separator', () => {
  expect(createFormatter(GERMAN, '€').formatMoneyInput(123_450)).toBe('1234,50');
});

test.each([
  [15 / 4, '3.8'],
  [23 / 20, '1.2'],
  [0, '0.0'],
])('%d rounds half-up to %s', (value, expected) => {
  expect(createFormatter(BRITISH, '€').formatDecimal(value)).toBe(expected);
});

test.each([
  [66.7, '+66.7%'],
  [-25, '−25.0%'],
])('the percentage %d is signed', (percent, expected) => {
  expect(createFormatter(BRITISH, '€').formatSignedPercent(percent)).toBe(expected);
});

test.each([
  [AMERICAN, /^12:05\sAM$/],
  [{ ...AMERICAN, uses24HourClock: true }, /^00:05$/],
  [{ ...BRITISH, uses24HourClock: false }, /^12:05\sam$/],
])('a time follows the 12/24-hour setting (%#)', (preferences, expected) => {
  expect(createFormatter(preferences, '€').formatTime(Date.parse('2027-01-11T00:05'))).toMatch(
    expected,
  );
});

test.each([
  [BRITISH, /^15:00$/],
  [AMERICAN, /^3\sPM$/],
])('an hour label follows the 12/24-hour setting (%#)', (preferences, expected) => {
  expect(createFormatter(preferences, '€').formatHour(15)).toMatch(expected);
});

test.each([
  ['2027-01-11', /^Today$/],
  ['2027-01-10', /^Yesterday$/],
  ['2027-01-05', /^Tue,? 5 Jan$/],
  ['2027-01-04', /^4 Jan$/],
  ['2026-12-20', /^20 Dec 2026$/],
])('%s is shown relative to 11 January 2027', (date, expected) => {
  expect(createFormatter(BRITISH, '€').formatRelativeDate(date, '2027-01-11')).toMatch(expected);
});

describe('after a flight from Los Angeles to Tokyo', () => {
  const time = Date.parse('2027-01-10T20:00Z');
  let formatter;

  beforeEach(() => {
    globalThis.setTimeZone('America/Los_Angeles');
    formatter = createFormatter(BRITISH, '€');
    formatter.formatDate('2027-01-10', 'dayMonth');
    formatter.formatTime(time);
    globalThis.setTimeZone('Asia/Tokyo');
  });

  test('a date stays the same', () => {
    expect(formatter.formatDate('2027-01-10', 'dayMonth')).toBe('10 Jan');
  });

  test('a time is shown in the new zone', () => {
    expect(formatter.formatTime(time)).toBe('05:00');
  });
});

test('dates stay Gregorian in a locale with another default calendar', () => {
  const formatter = createFormatter({ ...BRITISH, locale: 'th-TH' }, '฿');

  expect(formatter.formatDate('2027-01-11', 'monthYear')).toContain('2027');
});
