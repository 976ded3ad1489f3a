import { getPeriod } from '../../src/domain/periods';
import { deleteCapsule } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { loadRhythm } from '../../src/services/queries/rhythm';
import { addCapsule, addPack, openContext } from '../support/fixtures';
import { logCupsAt } from './helpers';

let context;
let id;

beforeEach(async () => {
  context = openContext();
  id = await addCapsule(context);
});

function loadPeriod(kind, date) {
  return loadRhythm(context, getPeriod(kind, date));
}

/** The cup counts of the bars that have cups, by bar index. */
function getFilledBars(kind, date) {
  const entries = loadPeriod(kind, date).bars.map((bar, index) => [index, bar.cupCount]);
  return Object.fromEntries(entries.filter(([, cupCount]) => cupCount > 0));
}

function logCupsAtTimes(times) {
  for (const time of times) logCupsAt(context, id, time);
}

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each([
    ['day', '2027-03-09', '2027-03-10', '2027-03-10', '2027-03-11', 23],
    ['week', '2027-03-07', '2027-03-08', '2027-03-14', '2027-03-15', 6],
    ['month', '2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01', 30],
    ['year', '2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01', 11],
  ])(
    'a %s holds its first and last millisecond and no more',
    (kind, dateBefore, firstDate, lastDate, dateAfter, lastBarIndex) => {
      logCupsAtTimes([
        `${dateBefore}T23:59:59.999`,
        `${firstDate}T00:00`,
        `${lastDate}T23:59:59.999`,
        `${dateAfter}T00:00`,
      ]);

      expect(getFilledBars(kind, firstDate)).toEqual({ 0: 1, [lastBarIndex]: 1 });
      expect(loadPeriod(kind, firstDate).totals.cupCount).toBe(2);
    },
  );
});

test.each([
  [
    'Europe/Berlin',
    '2027-03-28',
    ['01:59+01:00', '03:00+02:00', '23:59+02:00'],
    { 1: 1, 3: 1, 23: 1 },
  ],
  ['Europe/Berlin', '2027-10-31', ['02:30+02:00', '02:30+01:00', '23:59+01:00'], { 2: 2, 23: 1 }],
  ['America/Los_Angeles', '2027-03-14', ['01:59-08:00', '03:00-07:00'], { 1: 1, 3: 1 }],
  [
    'America/Los_Angeles',
    '2027-11-07',
    ['01:30-07:00', '01:30-08:00', '23:59-08:00'],
    { 1: 2, 23: 1 },
  ],
  ['America/Havana', '2027-03-14', ['01:00-04:00'], { 1: 1 }],
  ['America/Havana', '2027-11-07', ['00:30-04:00', '00:30-05:00'], { 0: 2 }],
  ['Asia/Kolkata', '2027-03-28', ['07:00+05:30', '07:59+05:30', '08:00+05:30'], { 7: 2, 8: 1 }],
])('in %s on %s, cups fall into their wall-clock hours', (timeZone, date, times, expected) => {
  globalThis.setTimeZone(timeZone);

  logCupsAtTimes(times.map((time) => `${date}T${time}`));

  expect(getFilledBars('day', date)).toEqual(expected);
});

test("a cup logged for yesterday is in yesterday's day view at 12:00", () => {
  const cup = logCup(context, id, { date: '2027-01-10' });

  expect(getFilledBars('day', '2027-01-10')).toEqual({ 12: 1 });
  expect(loadPeriod('day', '2027-01-10').cups).toMatchObject([{ cup, capsule: { id } }]);
});

test('cups per day divides by the days up to and including today', () => {
  logCupsAt(context, id, '2027-01-14T08:00', 6);

  expect(loadPeriod('week', '2027-01-14').cupsPerDay).toBe(1.5);
});

test('unpriced cups are counted beside the spend', () => {
  logCup(context, id);
  addPack(context, id, 400);
  logCup(context, id);

  expect(loadPeriod('month', '2027-01-11').totals).toEqual({
    cupCount: 2,
    pricedCupCount: 1,
    spendMinor: 40,
  });
});

test('the previous period counts up to the same elapsed point', () => {
  logCupsAtTimes(['2027-01-11T08:00', '2027-01-12T09:00', '2027-01-12T09:01', '2027-01-19T09:00']);

  expect(loadPeriod('week', '2027-01-19').previousCupCount).toBe(2);
});

test('the top capsule has the most cups of the period, not of all time', async () => {
  logCupsAt(context, id, '2027-01-11T10:00', 5);
  logCupsAt(context, id, '2027-01-12T10:00');
  logCupsAt(context, await addCapsule(context, { name: 'Zaffiro' }), '2027-01-12T11:00', 2);

  expect(loadPeriod('day', '2027-01-12').slices).toMatchObject([
    { name: 'Zaffiro', cupCount: 2, percent: 67 },
    { name: 'Velvet Lungo', cupCount: 1, percent: 33 },
  ]);
});

test('a tie for the top capsule goes to the first name', async () => {
  logCup(context, id);
  logCup(context, await addCapsule(context, { name: 'Arabica' }));

  expect(loadPeriod('day', '2027-01-11').slices[0].name).toBe('Arabica');
});

test("a deleted capsule's cups leave the totals", () => {
  logCup(context, id);

  deleteCapsule(context, id);

  expect(loadPeriod('year', '2027-01-11')).toMatchObject({
    totals: { cupCount: 0, spendMinor: 0 },
    cupsPerDay: 0,
    slices: [],
  });
});
