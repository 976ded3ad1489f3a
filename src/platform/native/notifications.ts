import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { Notifications, ScheduledNotification } from '../notifications';
import type { NotificationPresses } from './notificationPresses';

const CHANNEL_ID = 'low-stock';
const ACCENT_COLOR = '#6B4F3A';

/** Notifee parses the title and the body as HTML on Android, and they contain capsule names. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function isAppAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function openSystemSettings(): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  const isOnlyChannelBlocked =
    (await isAppAuthorized()) && (await notifee.isChannelBlocked(CHANNEL_ID));
  return notifee.openNotificationSettings(isOnlyChannelBlocked ? CHANNEL_ID : undefined);
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, fireAt } = notification;
  const body = escapeText(notification.body);
  // Keeps the user's settings when the channel exists, and does nothing on iOS.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Low-stock alerts',
    description: 'A morning reminder before a capsule runs out.',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(notification.title),
      body,
      data: { fireAt: String(fireAt) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: ACCENT_COLOR,
        style: { type: AndroidStyle.BIGTEXT, text: body },
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // Inexact. Without SCHEDULE_EXACT_ALARM, an exact type schedules nothing and reports no error.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotifications(presses: NotificationPresses): Notifications {
  return {
    async hasPermission() {
      return (await isAppAuthorized()) && !(await notifee.isChannelBlocked(CHANNEL_ID));
    },

    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },

    openSystemSettings,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    schedule: scheduleNotification,
    // Also removes a delivered notification, which is out of date once its alert is cancelled.
    cancel: (id) => notifee.cancelNotification(id),
    subscribeToPress: (listener) => presses.subscribe(listener),
  };
}
