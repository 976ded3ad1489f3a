import { act } from '@testing-library/react-native';

import { setCapsuleStatus } from '../../src/services/capsules';
import {
  advanceTimers,
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  getControl,
  getInput,
  launchApp,
  listLabels,
  openTab,
  press,
  waitUntilSettled,
} from '../support/app';
import { addCapsule, addCapsules, selectRows, unlock } from '../support/fixtures';

const BUY = /^Buy/;
const UNAVAILABLE = 'Store unavailable, try again.';
const UNLOCKED = 'Everything is unlocked';
const TILES = /^Log .* in stock/;

async function openUnlock(billingState = {}) {
  const installation = createInstallation();
  await launchApp(installation.platform);
  await press('Settings', 'See the unlock');
  Object.assign(installation.platform.billing, billingState);
  return installation;
}

async function saveNinthCapsule() {
  const installation = createInstallation();
  await addCapsules(installation.context, 8);
  await launchApp(installation.platform);
  await press('Add a capsule');
  await fill({ Name: 'Ninth' });
  await press('Save');
  return installation;
}

/** Ten active capsules, the first with a custom color. */
async function installUnlocked() {
  const installation = createInstallation();
  await unlock(installation.context);
  await addCapsule(installation.context, { color: '#123456' });
  await addCapsules(installation.context, 9);
  return installation;
}

describe('buying', () => {
  test('returns to the previous screen, unlocked', async () => {
    await openUnlock();

    await press('Buy for €4.99');

    expectText(UNLOCKED);
  });

  test.each(['failure', 'unavailable'])(
    'with a store %s shows the message and changes nothing',
    async (behavior) => {
      const { context } = await openUnlock({ behavior });

      await press(BUY);

      expectText(UNAVAILABLE);
      expect(selectRows(context, 'settings')).toMatchObject([{ unlocked: 0 }]);
    },
  );

  test('that is cancelled stays on Unlock without a message', async () => {
    await openUnlock({ behavior: 'cancel' });

    await press(BUY);

    expectText('Unlock Tazzina');
    expectNoText(UNAVAILABLE);
  });

  test('after the store has recovered shows the price and drops the message', async () => {
    const { platform } = createInstallation();
    platform.billing.behavior = 'unavailable';
    await launchApp(platform);
    await press('Settings', 'See the unlock');
    expectText(UNAVAILABLE);

    platform.billing.behavior = 'cancel';
    await press(BUY);

    expectText('Buy for €4.99');
    expectNoText(UNAVAILABLE);
  });

  test('from a slow store shows progress, then the message after 15 seconds', async () => {
    await openUnlock({ behavior: 'slow' });
    await press(BUY);

    await advanceTimers(14_000);
    expect(getControl(BUY)).toBeBusy();
    await advanceTimers(1000);
    expectText(UNAVAILABLE);
  });

  test('is not timed out in the payment sheet', async () => {
    const buy = () => new Promise((resolve) => setTimeout(resolve, 60_000, 'purchased'));
    await openUnlock({ buy });
    await press(BUY);

    await advanceTimers(60_000);
    await waitUntilSettled();

    expectText(UNLOCKED);
  });

  test('that is pending unlocks on approval', async () => {
    const { platform } = await openUnlock({ behavior: 'pending' });
    await press(BUY);
    expectText(/waiting for approval/);

    act(() => platform.billing.approvePurchase());
    await waitUntilSettled();

    expectText(UNLOCKED);
  });
});

test.each([
  [{ isOwned: true }, UNLOCKED],
  [{ isOwned: false }, 'No purchase was found for this store account.'],
  [{ behavior: 'unavailable' }, UNAVAILABLE],
])('Restore purchases with %j shows “%s”', async (billingState, expectedText) => {
  await openUnlock(billingState);

  await press('Restore purchases');

  expectText(expectedText);
});

describe('the blocked action', () => {
  test('keeps the form’s values when Unlock is left', async () => {
    const { context } = await saveNinthCapsule();

    await press('Back');

    expect(getInput('Name')).toHaveDisplayValue('Ninth');
    expect(selectRows(context, 'capsules')).toHaveLength(8);
  });

  test('opens Unlock again on the next Save', async () => {
    await saveNinthCapsule();

    await press('Back', 'Save');

    expectText('Unlock Tazzina');
  });

  test('un-archives after the purchase', async () => {
    const { platform, context } = createInstallation();
    const id = await addCapsule(context);
    setCapsuleStatus(context, id, 'archived');
    await addCapsules(context, 8);
    await launchApp(platform);
    await openTab('Drawer');

    await press(/^Velvet Lungo/, 'Un-archive', BUY);

    expectText('Velvet Lungo is back on Today');
  });

  test('opens the color picker after the purchase', async () => {
    await launchApp(createInstallation().platform);

    await press('Add your first capsule', 'Custom color', BUY);

    expectLabel('Hex color');
  });
});

test('a bad hex color gets a message', async () => {
  await launchApp((await installUnlocked()).platform);
  await press('Add a capsule', 'Custom color');

  await fill({ 'Hex color': '#12' });
  await press('Use this color');

  expectText('Enter a hex color like #7A4B32.');
});

describe('the check at launch', () => {
  test('after a refund archives the capsules beyond 8 and names them', async () => {
    const { platform } = await installUnlocked();
    platform.billing.isOwned = false;

    await launchApp(platform);
    expectText(/Capsule 8 and Capsule 9\.$/);
    await press('OK');

    expect(listLabels(TILES)).toHaveLength(8);
  });

  test('after a refund keeps a custom color through an edit', async () => {
    const { platform, context } = await installUnlocked();
    platform.billing.isOwned = false;
    await launchApp(platform);

    await press('OK', 'Open Velvet Lungo', 'Edit');
    await fill({ Name: 'Roma' });
    await press('Save');

    expect(selectRows(context, 'capsules')[0]).toMatchObject({ name: 'Roma', color: '#123456' });
  });

  test('offline keeps the cached unlock', async () => {
    const { platform } = await installUnlocked();
    Object.assign(platform.billing, { isOwned: false, behavior: 'unavailable' });

    await launchApp(platform);

    expect(listLabels(TILES)).toHaveLength(10);
  });
});
