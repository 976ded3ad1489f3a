import { logCup } from '../../src/services/cups';
import {
  advanceTimers,
  choose,
  createInstallation,
  expectLabel,
  expectText,
  getInput,
  launchApp,
  pickDateTime,
  press,
  resumeApp,
} from '../support/app';
import { addCapsule, selectRows } from '../support/fixtures';

const TILE = /^Log Velvet Lungo/;

async function launchAt(time) {
  const installation = createInstallation({ time });
  const id = await addCapsule(installation.context);
  await launchApp(installation.platform);
  return { ...installation, id };
}

async function selectYesterday() {
  await press('Logging for Today');
  await choose('Yesterday');
}

function getCupTimes(context) {
  return selectRows(context, 'cupLogs').map((cup) => new Date(cup.drankAt));
}

test('the list follows the date chip', async () => {
  const { context, id } = await launchAt('2027-01-11T09:40');
  logCup(context, id, { date: '2027-01-10' });

  await selectYesterday();

  expectText('1 cup yesterday');
});

test('a past date offers the way back to today', async () => {
  await launchAt('2027-01-11T09:40');
  await selectYesterday();

  await press('Back to today');

  expectLabel('Logging for Today');
});

test('the picker reaches from 30 days back to the end of today', async () => {
  await launchAt('2027-01-11T09:40');

  await press('Logging for Today', 'Pick a date');

  expect(getInput('Date').props).toMatchObject({
    minimumDate: new Date('2026-12-12T00:00'),
    maximumDate: new Date('2027-01-11T23:59:59.999'),
  });
});

test.each([
  ['a date in range', '2027-01-03T18:30', '2027-01-03T12:00'],
  ['a date before the range', '2026-11-01T12:00', '2026-12-12T12:00'],
  ['a future date', '2027-01-12T12:00', '2027-01-11T09:40'],
])('picking %s, %s, logs at %s', async (_, pickedTime, expectedTime) => {
  const { context } = await launchAt('2027-01-11T09:40');
  await press('Logging for Today', 'Pick a date');

  await pickDateTime('Date', pickedTime);
  await press('Use this date', TILE);

  expect(getCupTimes(context)).toEqual([new Date(expectedTime)]);
});

test('the chip returns to Today after the background', async () => {
  const { platform } = await launchAt('2027-01-11T09:40');
  await selectYesterday();

  await resumeApp(platform);

  expectLabel('Logging for Today');
});

test('opened at 23:58 and resumed at 07:00, a tap is dated 07:00 of the new day', async () => {
  const { platform, context } = await launchAt('2027-01-11T23:58');

  platform.setTime('2027-01-12T07:00');
  await resumeApp(platform);
  await press(TILE);

  expect(getCupTimes(context)).toEqual([new Date('2027-01-12T07:00')]);
});

test('in the foreground, the screen moves to the new day at midnight', async () => {
  const { platform } = await launchAt('2027-01-11T23:58');
  await press(TILE);
  await selectYesterday();

  platform.setTime('2027-01-12T00:00');
  await advanceTimers(2 * 60_000);

  expectText(/^Tuesday,? 12 January$/);
  expectLabel('Logging for Today');
  expectText('No cups today');
});

test('a tap after midnight ignores the old chip even before the screen has refreshed', async () => {
  const { platform, context } = await launchAt('2027-01-11T23:58');
  await selectYesterday();

  platform.setTime('2027-01-12T07:00');
  await press(TILE);

  expect(getCupTimes(context)).toEqual([new Date('2027-01-12T07:00')]);
  expectText('1 cup today');
});

test('times follow a 12-hour device', async () => {
  const preferences = { locale: 'en-US', uses24HourClock: false };
  const { platform, context } = createInstallation({ time: '2027-01-11T15:05', preferences });
  logCup(context, await addCapsule(context));

  await launchApp(platform);

  expectText(/^3:05\sPM · Espresso$/);
  expectText('Monday, January 11');
});
