import { strFromU8 } from 'fflate';

import { logCup } from '../../src/services/cups';
import {
  choose,
  createInstallation,
  expectText,
  fill,
  launchApp,
  listLabels,
  press,
  getControl,
  relaunchApp,
  toggle,
} from '../support/app';
import { addCapsule, addCapsules, selectRows } from '../support/fixtures';

async function openSettings(arrange = () => undefined, options = {}) {
  const installation = createInstallation(options);
  await arrange(installation.context);
  await launchApp(installation.platform);
  await press('Settings');
  return installation;
}

async function addPricedCup(context, name = 'Roma') {
  logCup(context, await addCapsule(context, { name, podsPerPack: 10, packPriceMinor: 450 }));
}

test.each([
  ['Sound', { soundOn: 0, alertsOn: 1 }],
  ['Alerts', { soundOn: 1, alertsOn: 0 }],
])('the %s switch is stored', async (name, expectedSettings) => {
  const { context } = await openSettings();

  await toggle(name);

  expect(selectRows(context, 'settings')).toMatchObject([expectedSettings]);
});

test('the default alert threshold steps by a day', async () => {
  const { context } = await openSettings();

  await press('More days of warning');

  expect(selectRows(context, 'settings')).toMatchObject([{ defaultAlertDays: 6 }]);
});

test('the version is shown', async () => {
  await openSettings();

  expectText('Tazzina 1.0.0');
});

describe('the currency symbol', () => {
  test('starts as the device region’s', async () => {
    await openSettings(undefined, { preferences: { currencyCode: 'GBP', currencySymbol: '£' } });

    expectText('Amounts look like £1,234.50');
  });

  test('changes every amount without rewriting data', async () => {
    const { context } = await openSettings(addPricedCup);

    await press(/^Currency symbol/);
    await choose('$');
    await press('Save', 'Back');

    expectText('$0.45');
    expect(selectRows(context, 'cupLogs')).toMatchObject([{ costMinor: 45 }]);
  });

  test('can be typed, with a live sample', async () => {
    await openSettings();
    await press(/^Currency symbol/);

    await fill({ Symbol: 'lei' });

    expectText(/^Amounts look like lei\s1,234\.50$/);
  });

  test('that was typed is not discarded without a question', async () => {
    await openSettings();
    await press(/^Currency symbol/);
    await fill({ Symbol: 'lei' });

    await press('Close');

    expectText('Discard changes?');
  });

  test('cannot be empty', async () => {
    await openSettings();
    await press(/^Currency symbol/);

    await fill({ Symbol: ' ' });
    await press('Save');

    expectText('Enter a symbol, like € or kr.');
  });
});

describe('tile order', () => {
  test('changes Today and survives a relaunch', async () => {
    const { platform } = await openSettings((context) => addCapsules(context, 3));

    await press(/^Tile order/, 'Move Capsule 3 up', 'Move Capsule 1 down');
    await relaunchApp(platform);

    expect(listLabels(/^Open Capsule/)).toEqual([
      'Open Capsule 3',
      'Open Capsule 1',
      'Open Capsule 2',
    ]);
  });

  test('stops at both ends', async () => {
    await openSettings((context) => addCapsules(context, 2));

    await press(/^Tile order/);

    expect(getControl('Move Capsule 1 up')).toBeDisabled();
    expect(getControl('Move Capsule 2 down')).toBeDisabled();
  });
});

test.each([
  ['cups', '2027-01-11,09:40,"\'=1+1",,Genuine,Espresso,0.45,€'],
  ['restocks', '2027-01-11,"\'=1+1",,Genuine,1,10,10,4.50,€'],
])('exporting %s shares a CSV file in which a formula stays text', async (table, expectedRow) => {
  const { platform } = await openSettings((context) => addPricedCup(context, '=1+1'));

  await press(new RegExp(`^Export ${table} as CSV`));

  const [{ name, bytes }] = platform.sentFiles;
  expect(name).toBe(`tazzina-${table}-2027-01-11.csv`);
  expect(strFromU8(bytes).split('\r\n')[1]).toBe(expectedRow);
});
