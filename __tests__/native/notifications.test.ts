import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import { createNotifications } from '../../src/platform/native/notifications';
import { setPlatformOs } from './setPlatformOs';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<{ mockNotifee(): object }>('./mockNotifee').mockNotifee(),
);

const notifeeMock = jest.mocked(notifee);
const notifications = createNotifications({ subscribe: () => () => {} });
const ALERT = { id: 'capsule', title: 'Rum & <Raisin>', body: 'Rum & <Raisin>: 3', fireAt: 1000 };

function setPermission(authorizationStatus: AuthorizationStatus, isChannelBlocked: boolean): void {
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as NotificationSettings);
  notifeeMock.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatformOs('android');
});

describe('hasPermission', () => {
  it.each<[keyof typeof AuthorizationStatus, boolean]>([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps %s to %s', async (status, expected) => {
    setPermission(AuthorizationStatus[status], false);

    expect(await notifications.hasPermission()).toBe(expected);
  });

  it('is false when the channel is blocked', async () => {
    setPermission(AuthorizationStatus.AUTHORIZED, true);

    expect(await notifications.hasPermission()).toBe(false);
  });
});

describe('openSystemSettings', () => {
  it('opens the channel on Android when only the channel is blocked', async () => {
    setPermission(AuthorizationStatus.AUTHORIZED, true);

    await notifications.openSystemSettings();

    expect(notifeeMock.openNotificationSettings.mock.calls).toEqual([['low-stock']]);
  });

  it("opens the app's notification settings on Android when the app is denied", async () => {
    setPermission(AuthorizationStatus.DENIED, true);

    await notifications.openSystemSettings();

    expect(notifeeMock.openNotificationSettings.mock.calls).toEqual([[undefined]]);
  });

  it("opens the app's settings on iOS", async () => {
    setPlatformOs('ios');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await notifications.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  async function scheduleAlert() {
    await notifications.schedule(ALERT);
    const [notification, trigger] = notifeeMock.createTriggerNotification.mock.lastCall ?? [];
    return { notification, trigger };
  }

  it('uses an alarm type that needs no permission', async () => {
    const { trigger } = await scheduleAlert();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('posts to the channel that it creates', async () => {
    const { notification } = await scheduleAlert();

    expect(notifeeMock.createChannel.mock.lastCall?.[0].id).toBe('low-stock');
    expect(notification?.android?.channelId).toBe('low-stock');
  });

  it('includes what a press needs to open the app and identify the alert', async () => {
    const { notification } = await scheduleAlert();

    expect(notification).toMatchObject({
      id: 'capsule',
      data: { fireAt: '1000' },
      android: { pressAction: { id: 'default' } },
    });
  });

  it('escapes HTML on Android', async () => {
    const { notification } = await scheduleAlert();

    expect(notification).toMatchObject({
      title: 'Rum &amp; &lt;Raisin&gt;',
      body: 'Rum &amp; &lt;Raisin&gt;: 3',
    });
  });

  it('leaves the text unchanged on iOS', async () => {
    setPlatformOs('ios');

    const { notification } = await scheduleAlert();

    expect(notification).toMatchObject({ title: ALERT.title, body: ALERT.body });
  });
});
