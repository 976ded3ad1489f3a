import type { Notifications, ScheduledNotification } from '../../src/platform/notifications';

export interface FakeNotifications extends Notifications {
  isPermitted: boolean;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'allow' | 'deny';
  promptCount: number;
  systemSettingsOpenCount: number;
  listScheduled(): ScheduledNotification[];
  /** The notifications whose time has come, oldest first. */
  listDelivered(): ScheduledNotification[];
  /** Presses a notification; without a subscriber, it is the press that launches the app. */
  press(id: string): void;
}

export function createFakeNotifications(getTime: () => number): FakeNotifications {
  const scheduled = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  let pressListener: ((id: string) => void) | null = null;
  let launchPressId: string | null = null;

  function deliverDue(): void {
    for (const notification of scheduled.values()) {
      if (notification.fireAt > getTime()) continue;
      scheduled.delete(notification.id);
      delivered.push(notification);
    }
  }

  const fake: FakeNotifications = {
    isPermitted: false,
    promptAnswer: 'allow',
    promptCount: 0,
    systemSettingsOpenCount: 0,
    listScheduled() {
      deliverDue();
      return [...scheduled.values()];
    },
    listDelivered() {
      deliverDue();
      return [...delivered];
    },
    press(id) {
      if (pressListener) pressListener(id);
      else launchPressId = id;
    },

    hasPermission: async () => fake.isPermitted,
    async requestPermission() {
      fake.promptCount += 1;
      fake.isPermitted = fake.promptAnswer === 'allow';
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
    listScheduledIds: async () => fake.listScheduled().map((notification) => notification.id),
    async schedule(notification) {
      if (notification.fireAt <= getTime()) {
        throw new Error(`fireAt ${notification.fireAt} is not after the current time ${getTime()}`);
      }
      deliverDue();
      scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      deliverDue();
      scheduled.delete(id);
    },
    subscribeToPress(listener) {
      pressListener = listener;
      if (launchPressId !== null) listener(launchPressId);
      launchPressId = null;
      return () => {
        pressListener = null;
      };
    },
  };
  return fake;
}
