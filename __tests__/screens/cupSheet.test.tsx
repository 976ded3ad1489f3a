import { logCup } from '../../src/services/cups';
import {
  choose,
  createInstallation,
  expectLabel,
  expectText,
  launchApp,
  openTab,
  pickDateTime,
  press,
} from '../support/app';
import { addCapsule, selectRows } from '../support/fixtures';

const CUP = /^Edit cup/;

async function launchWithCup() {
  const installation = createInstallation();
  logCup(installation.context, await addCapsule(installation.context), { method: 'lungo' });
  await launchApp(installation.platform);
  return installation;
}

test('a cup’s time and method can be changed', async () => {
  await launchWithCup();
  await press(CUP);

  await pickDateTime('Time', '2027-01-11T07:15');
  await choose('Iced');
  await press('Save');

  expectLabel('Edit cup: Velvet Lungo, 07:15, Iced, No price');
});

test('a future time gets a message and is not saved', async () => {
  const { context } = await launchWithCup();
  const expectedCups = selectRows(context, 'cupLogs');
  await press(CUP);

  await pickDateTime('Time', '2027-01-11T18:00');
  await press('Save');

  expectText('That time is still to come. Choose an earlier one.');
  expect(selectRows(context, 'cupLogs')).toEqual(expectedCups);
});

test('closing with changes asks first, and keeping them restores the sheet', async () => {
  await launchWithCup();
  await press(CUP);
  await choose('Iced');

  await press('Close', 'Keep editing', 'Save');

  expectText('09:40 · Iced');
});

test.each([
  ['Today', async () => undefined],
  ['Detail', () => press('Open Velvet Lungo')],
  ['Rhythm’s day view', () => openTab('Rhythm').then(() => choose('Day'))],
])('deleting a cup from %s returns its pod', async (_, openScreen) => {
  const { context } = await launchWithCup();
  await openScreen();

  await press(CUP, 'Delete cup', 'Delete');

  expect(selectRows(context, 'cupLogs')).toEqual([]);
  expect(selectRows(context, 'capsules')).toMatchObject([{ stock: 10 }]);
});

test('rating from a cup uses that cup’s method', async () => {
  const { context } = await launchWithCup();

  await press(CUP, 'Rate');
  await choose('4 stars');
  await press('Save');

  expect(selectRows(context, 'ratings')).toMatchObject([{ method: 'lungo', stars: 4 }]);
});
