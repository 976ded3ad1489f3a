import { logCup } from '../../src/services/cups';
import {
  choose,
  createInstallation,
  expectLabel,
  expectText,
  getControl,
  launchApp,
  listLabels,
  openTab,
  press,
  queryControl,
} from '../support/app';
import { addCapsule } from '../support/fixtures';

const NOW = '2027-01-13T18:00';
const BAR = / · \d+ cups?$/;

/** Logs a cup of a capsule that costs 0.40 at each of `times`, then opens Rhythm at `now`. */
async function openRhythm(times, now = NOW) {
  const { platform, context } = createInstallation({ time: '2025-01-01T08:00' });
  const id = await addCapsule(context, { stock: 999, podsPerPack: 10, packPriceMinor: 400 });
  for (const time of times) {
    platform.setTime(time);
    logCup(context, id);
  }
  platform.setTime(now);
  await launchApp(platform);
  await openTab('Rhythm');
}

test('the week runs from Monday to Sunday', async () => {
  await openRhythm([
    '2027-01-10T23:59',
    '2027-01-11T00:00',
    '2027-01-13T08:00',
    '2027-01-13T09:00',
  ]);

  expect(listLabels(BAR).map((label) => label.replace(',', ''))).toEqual([
    'Mon 11 Jan · 1 cup',
    'Tue 12 Jan · 0 cups',
    'Wed 13 Jan · 2 cups',
    'Thu 14 Jan · 0 cups',
    'Fri 15 Jan · 0 cups',
    'Sat 16 Jan · 0 cups',
    'Sun 17 Jan · 0 cups',
  ]);
});

test.each([
  ['Day', 24],
  ['Month', 31],
  ['Year', 12],
])('%s has %i bars', async (kind, expectedCount) => {
  await openRhythm(['2027-01-13T08:00']);

  await choose(kind);

  expect(listLabels(BAR)).toHaveLength(expectedCount);
});

test('totals show cups, spend and the average over the days so far', async () => {
  await openRhythm([
    '2027-01-11T08:00',
    '2027-01-11T09:00',
    '2027-01-12T08:00',
    '2027-01-13T08:00',
  ]);

  expectLabel('Cups: 4');
  expectLabel('Spent: €1.60');
  expectLabel('Cups a day: 1.3');
});

test('the change compares the same elapsed part of the previous period', async () => {
  await openRhythm([
    '2027-01-06T17:00',
    '2027-01-06T19:00',
    '2027-01-11T08:00',
    '2027-01-12T08:00',
    '2027-01-13T08:00',
  ]);

  expectText('2 cups more than by this time last week');
});

test('the forward arrow stops at the current period', async () => {
  await openRhythm([]);

  await press('Previous week');
  expect(getControl('Next week')).toBeEnabled();
  await press('Next week');
  expect(getControl('Next week')).toBeDisabled();
});

test('an empty period says so', async () => {
  await openRhythm(['2027-01-13T08:00']);

  await press('Previous week');

  expectText('No cups in this period.');
});

test('a bar shows its value and offers its day', async () => {
  await openRhythm(['2027-01-11T08:00', '2027-01-13T08:00', '2027-01-13T09:00']);

  await press(/^Mon.* · 1 cup$/);
  expectText(/^Mon.* · 1 cup$/);
  await press('View day');

  expectLabel('Edit cup: Velvet Lungo, 08:00, Espresso, €0.40');
  expectLabel('Cups: 1');
});

test('a year’s bar offers its month', async () => {
  await openRhythm(['2026-03-04T08:00']);
  await choose('Year');

  await press('Previous year', 'March · 1 cup', 'View month');

  expectText('March 2026');
});

test('a future bar offers no day', async () => {
  await openRhythm(['2027-01-13T08:00']);

  await press(/^Sun.* · 0 cups$/);

  expect(queryControl('View day')).toBeNull();
});

test('both 02:30 cups of a 25-hour day are in the 02:00 bar', async () => {
  await openRhythm(['2026-10-25T02:30+02:00', '2026-10-25T02:30+01:00'], '2026-10-25T20:00');

  await choose('Day');

  expectLabel('02:00 · 2 cups');
});

test('the bar chart has a screen-reader summary', async () => {
  await openRhythm(['2027-01-11T08:00', '2027-01-13T08:00', '2027-01-13T09:00']);

  expectLabel(/^Cups by day\. 3 cups in all\. Highest is Wed,? 13 Jan · 2 cups\.$/);
});

test('the donut names the top capsule and shares that add up to 100', async () => {
  const { platform, context } = createInstallation();
  for (const name of ['Roma', 'Bern', 'Oslo']) logCup(context, await addCapsule(context, { name }));
  await launchApp(platform);

  await openTab('Rhythm');

  expectLabel('Top capsule: Bern');
  expectLabel('Share by capsule: Bern 34%, Oslo 33%, Roma 33%');
  expectText('3 cups without a price');
});
