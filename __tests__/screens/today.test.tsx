import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as capsuleTile from '../../src/components/CapsuleTile';
import { setCapsuleStatus } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { updateSettings } from '../../src/services/settings';
import {
  advanceTimers,
  choose,
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  failStatements,
  getControl,
  launchApp,
  openTab,
  press,
  queryControl,
  waitUntilSettled,
} from '../support/app';
import { addCapsule, addCapsules, addPack, selectRows } from '../support/fixtures';

const TILE = /^Log Velvet Lungo/;

async function launchWithCapsule(overrides = {}) {
  const installation = createInstallation();
  const id = await addCapsule(installation.context, overrides);
  await launchApp(installation.platform);
  return { ...installation, id };
}

describe('logging', () => {
  test('a tap logs the default method at the current time and cost', async () => {
    await launchWithCapsule({ defaultMethod: 'lungo', podsPerPack: 10, packPriceMinor: 520 });

    await press(TILE);

    expectLabel('Edit cup: Velvet Lungo, 09:40, Lungo, €0.52');
  });

  test('a tap gives a haptic and the sound', async () => {
    const { platform } = await launchWithCapsule();

    await press(TILE);

    expect(platform.device.playHaptic).toHaveBeenCalledTimes(1);
    expect(platform.device.playCupSound).toHaveBeenCalledTimes(1);
  });

  test('with the sound off, a tap is silent', async () => {
    const { platform, context } = await launchWithCapsule();
    updateSettings(context, { soundOn: false });

    await press(TILE);

    expect(platform.device.playCupSound).not.toHaveBeenCalled();
  });

  test('a long press logs with the chosen method', async () => {
    const { context, id } = await launchWithCapsule();

    act(() => fireGestureHandler(getByGestureTestId(`long-press-${id}`)));
    await waitUntilSettled();
    await press('Iced');

    expect(selectRows(context, 'cupLogs')).toMatchObject([{ method: 'iced' }]);
  });

  test('the method sheet is an accessibility action, and closing it logs nothing', async () => {
    const { context } = await launchWithCapsule();

    fireEvent(getControl(TILE), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await waitUntilSettled();
    expectText('How did you brew it?');
    await press('Close');

    expect(selectRows(context, 'cupLogs')).toEqual([]);
  });

  test('a failed write shows an error, plays nothing and changes nothing', async () => {
    const { platform } = await launchWithCapsule();
    const stopFailing = failStatements(platform, /^COMMIT/);

    await press(TILE);
    stopFailing();

    expectText('The cup could not be logged');
    expect(platform.device.playCupSound).not.toHaveBeenCalled();
    expect(platform.database.execute('SELECT stock FROM capsules')).toEqual([{ stock: 10 }]);
  });
});

describe('undo', () => {
  test('is offered for 5 seconds', async () => {
    await launchWithCapsule();
    fireEvent.press(getControl(TILE));

    await advanceTimers(4999);
    expect(queryControl('Undo')).not.toBeNull();
    await advanceTimers(1);
    expect(queryControl('Undo')).toBeNull();
  });

  test('removes only the latest of two quick taps', async () => {
    const { context } = await launchWithCapsule();
    fireEvent.press(getControl(TILE));
    fireEvent.press(getControl(TILE));
    await waitUntilSettled();
    const [firstCup, secondCup] = selectRows(context, 'cupLogs');

    await press('Undo');

    expect(secondCup).toBeDefined();
    expect(selectRows(context, 'cupLogs')).toEqual([firstCup]);
  });

  test('and logging are announced to screen readers', async () => {
    await launchWithCapsule();

    await press(TILE, 'Undo');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2)).toEqual([
      ['Velvet Lungo logged'],
      ['Velvet Lungo removed'],
    ]);
  });
});

describe('at stock 0', () => {
  test('the cup is logged and the restock is offered', async () => {
    await launchWithCapsule({ stock: 0 });

    await press(TILE);
    expectText('Stock is 0 — add a restock?');
    expectText('1 cup today');
    await press('Restock');

    expectText('Add restock');
  });

  test('undo returns no pod', async () => {
    await launchWithCapsule({ stock: 0 });

    await press(TILE, 'Undo');

    expectLabel('Log Velvet Lungo, 0 in stock');
    expectText('No cups today');
  });
});

describe('the day’s total', () => {
  test('states unpriced cups beside the sum', async () => {
    const { platform, context } = createInstallation();
    const id = await addCapsule(context);
    logCup(context, id);
    addPack(context, id, 400);
    logCup(context, id);
    logCup(context, id);

    await launchApp(platform);

    expectText('€0.80');
    expectText('1 cup without a price');
  });

  test('never shows unpriced cups as free', async () => {
    await launchWithCapsule();

    await press(TILE);

    expectNoText('€0.00');
  });
});

describe('work per tap', () => {
  test('no other tile renders', async () => {
    const { platform, context } = createInstallation();
    await addCapsules(context, 3);
    const renderTile = jest.spyOn(capsuleTile, 'CapsuleTile');
    await launchApp(platform);
    renderTile.mockClear();

    await press(/^Log Capsule 2/);

    expect(new Set(renderTile.mock.calls.map(([props]) => props.name))).toEqual(
      new Set(['Capsule 2']),
    );
    renderTile.mockRestore();
  });

  test('visited tabs that are hidden run no query', async () => {
    const { platform } = await launchWithCapsule({ stock: 100 });
    const execute = jest.spyOn(platform.database, 'execute');
    await press(TILE);
    const expectedStatements = execute.mock.calls.map(([sql]) => sql);
    for (const tab of ['Drawer', 'Cost', 'Rhythm', 'Today']) await openTab(tab);
    execute.mockClear();

    await press(TILE);

    expect(execute.mock.calls.map(([sql]) => sql)).toEqual(expectedStatements);
  });

  test('a hidden tab catches up when it is shown', async () => {
    await launchWithCapsule();
    await openTab('Rhythm');
    await choose('Day');
    await openTab('Today');

    await press(TILE);
    await openTab('Rhythm');

    expectLabel('Cups: 1');
  });
});

test('with every capsule archived, Today says where they are', async () => {
  const { platform, context } = createInstallation();
  setCapsuleStatus(context, await addCapsule(context), 'archived');

  await launchApp(platform);

  expectText(/All your capsules are archived/);
});
