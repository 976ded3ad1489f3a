import { act } from '@testing-library/react-native';

import {
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  launchApp,
  press,
  relaunchApp,
  resumeApp,
  toggle,
  waitUntilSettled,
} from '../support/app';
import { addCapsuleWithPace } from '../support/history';

const REASON = 'Know before you run out';
const BANNER = 'Notifications are off';

async function installLowCapsule(notificationState = {}) {
  const installation = createInstallation();
  const { notifications } = installation.platform;
  Object.assign(notifications, notificationState);
  const id = await addCapsuleWithPace(installation.context);
  return { ...installation, notifications, id };
}

async function launchWithLowCapsule(notificationState) {
  const installation = await installLowCapsule(notificationState);
  await launchApp(installation.platform);
  return installation;
}

async function launchAfterRefusal() {
  const installation = await launchWithLowCapsule({ isPermitted: false, promptAnswer: 'deny' });
  await press('Allow alerts');
  return installation;
}

describe('permission', () => {
  test('is not mentioned at the first launch', async () => {
    const { platform } = createInstallation();
    platform.notifications.isPermitted = false;

    await launchApp(platform);

    expectNoText(REASON);
    expect(platform.notifications.promptCount).toBe(0);
  });

  test('gets its reason before the prompt, and no banner', async () => {
    const { notifications } = await launchWithLowCapsule({ isPermitted: false });

    expectText(REASON);
    expectNoText(BANNER);
    expect(notifications.promptCount).toBe(0);
  });

  test('once allowed, schedules what is due for 09:00 tomorrow', async () => {
    const { notifications, id } = await launchWithLowCapsule({ isPermitted: false });

    await press('Allow alerts');

    expect(notifications.listScheduled()).toMatchObject([
      { id, fireAt: Date.parse('2027-01-12T09:00') },
    ]);
    expectNoText(REASON);
  });

  test('is not asked for again after “No alerts”', async () => {
    const { platform } = await launchWithLowCapsule({ isPermitted: false });

    await press('No alerts');
    await relaunchApp(platform);

    expectNoText(REASON);
  });
});

describe('the banner', () => {
  test('is still there after a relaunch', async () => {
    const { platform } = await launchAfterRefusal();

    await relaunchApp(platform);

    expectText(BANNER);
  });

  test('opens the system settings', async () => {
    const { notifications } = await launchAfterRefusal();

    await press(/^Notifications are off/);

    expect(notifications.systemSettingsOpenCount).toBe(1);
  });

  test('clears when permission is granted in the system settings', async () => {
    const { platform, notifications } = await launchAfterRefusal();

    notifications.isPermitted = true;
    await resumeApp(platform);

    expectNoText(BANNER);
    expect(notifications.listScheduled()).toHaveLength(1);
  });

  test('is hidden while alerts are off', async () => {
    await launchAfterRefusal();

    await press('Settings');
    await toggle('Alerts');
    await press('Back');

    expectNoText(BANNER);
  });
});

test.each([
  [
    'a restock',
    async () => {
      await press('Open Velvet Lungo', 'Add restock');
      await fill({ 'Price paid': '4' });
      await press('Save');
    },
  ],
  ['archiving', () => press('Open Velvet Lungo', 'Edit', 'Archive')],
  ['deleting', () => press('Open Velvet Lungo', 'Edit', 'Delete capsule', 'Delete')],
  ['turning alerts off', () => press('Settings').then(() => toggle('Alerts'))],
])('%s cancels the pending notification', async (_, performAction) => {
  const { notifications } = await launchWithLowCapsule();
  expect(notifications.listScheduled()).toHaveLength(1);

  await performAction();

  expect(notifications.listScheduled()).toEqual([]);
});

describe('pressing a notification', () => {
  test('opens its capsule', async () => {
    const { notifications, id } = await launchWithLowCapsule();

    act(() => notifications.press(id));
    await waitUntilSettled();

    expectLabel('Runs out: 15 Jan');
  });

  test('opens its capsule from a cold start', async () => {
    const { platform, notifications, id } = await installLowCapsule();
    notifications.press(id);

    await launchApp(platform);

    expectLabel('Runs out: 15 Jan');
  });

  test('of a deleted capsule says so', async () => {
    const { platform } = createInstallation();
    platform.notifications.press('deleted-id');

    await launchApp(platform);

    expectText('This capsule is gone');
  });
});
