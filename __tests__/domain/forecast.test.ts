import { forecastStock, getPaceWindow, predictRunOut } from '../../src/domain/forecast';

const TODAY = '2027-01-20';

function forecast({ stock = 10, alertDays = 5, cupCount, recentCupCount = cupCount, firstDate }) {
  const firstCupAt = firstDate ? Date.parse(`${firstDate}T23:30`) : null;
  return forecastStock({ stock, alertDays, cupCount, recentCupCount, firstCupAt }, TODAY);
}

test('the window is today and the 13 calendar days before, also across a clock change', () => {
  expect(getPaceWindow('2027-04-01')).toEqual({
    start: Date.parse('2027-03-19T00:00+01:00'),
    end: Date.parse('2027-04-02T00:00+02:00'),
  });
});

test('a capsule without cups has no forecast and is not low', () => {
  expect(forecast({ stock: 1, cupCount: 0 })).toMatchObject({ daysLeft: null, isLow: false });
});

test('3 cups in the window give a pace over 14 days', () => {
  const usage = { stock: 3, cupCount: 100, recentCupCount: 3, firstDate: '2026-01-01' };

  expect(forecast(usage).daysLeft).toBe(14);
});

test('2 cups in the window give a pace over the days since the first cup', () => {
  const usage = { stock: 10, cupCount: 15, recentCupCount: 2, firstDate: '2026-12-21' };

  expect(forecast(usage).daysLeft).toBe(20);
});

test('the span since a first cup of today is 1 day', () => {
  expect(forecast({ stock: 10, cupCount: 2, firstDate: TODAY }).daysLeft).toBe(5);
});

test.each([
  [10, true],
  [11, false],
  [0, false],
])('at 2 cups a day and a 5-day threshold, stock %d is low: %s', (stock, isLow) => {
  expect(forecast({ stock, cupCount: 50, recentCupCount: 28, firstDate: '2026-12-01' }).isLow).toBe(
    isLow,
  );
});

describe('the early forecast', () => {
  test('warns for 20 pods after 3 cups a day for 3 days', () => {
    const result = forecast({ stock: 11, cupCount: 9, firstDate: '2027-01-18' });

    expect(Math.floor(result.daysLeft)).toBe(17);
    expect(Math.floor(result.earlyDaysLeft)).toBe(3);
    expect(result.isLow).toBe(true);
  });

  test('needs 3 cups', () => {
    expect(forecast({ cupCount: 2, firstDate: '2027-01-18' }).earlyDaysLeft).toBeNull();
  });

  test('ends when the first cup leaves the window', () => {
    const usage = { cupCount: 4, recentCupCount: 3, firstDate: '2027-01-06' };

    expect(forecast(usage).warningPace).toEqual({ cupCount: 3, dayCount: 14 });
  });

  test('is absent when it gives the same date', () => {
    expect(forecast({ stock: 1, cupCount: 26, firstDate: '2027-01-08' }).earlyDaysLeft).toBeNull();
  });
});

test.each([
  [0.9, '2027-01-20'],
  [17.99, '2027-02-06'],
  [365.5, '2028-01-20'],
  [366, null],
])('%d days left run out on %s', (daysLeft, expected) => {
  expect(predictRunOut(daysLeft, TODAY)).toBe(expected);
});
