import { loadPermissionRequested, loadSettings } from '../../src/services/queries/settings';
import { requestNotificationPermission, updateSettings } from '../../src/services/settings';
import { openContext } from '../support/fixtures';
import { createTestPlatform } from '../support/testPlatform';
import { launchApp } from './helpers';

test("the first launch takes the symbol from the device's region", () => {
  const preferences = { currencyCode: 'GBP', currencySymbol: '£' };

  expect(loadSettings(openContext(createTestPlatform({ preferences })))).toEqual({
    soundOn: true,
    alertsOn: true,
    currencySymbol: '£',
    defaultAlertDays: 5,
    unlocked: false,
  });
});

test('changed settings survive a relaunch', () => {
  const context = openContext();
  const changes = { soundOn: false, alertsOn: false, currencySymbol: 'kr', defaultAlertDays: 9 };

  updateSettings(context, changes);

  expect(loadSettings(openContext(context.platform))).toMatchObject(changes);
});

test('an empty change leaves the settings', () => {
  const context = openContext();
  const settings = loadSettings(context);

  updateSettings(context, {});

  expect(loadSettings(context)).toEqual(settings);
});

test('a launch does not ask for notification permission', async () => {
  const context = await launchApp(createTestPlatform());

  expect(context.platform.notifications.promptCount).toBe(0);
  expect(loadPermissionRequested(context)).toBe(false);
});

test.each([
  ['allow', true],
  ['deny', false],
])('the answer %j to the permission prompt is recorded', async (promptAnswer, expected) => {
  const context = openContext();
  context.platform.notifications.promptAnswer = promptAnswer;

  await requestNotificationPermission(context);

  expect(context.state.getState().hasNotificationPermission).toBe(expected);
  expect(loadPermissionRequested(context)).toBe(true);
});
