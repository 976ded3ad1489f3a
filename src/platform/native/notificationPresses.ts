import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

type PressListener = (id: string) => void;

export interface NotificationPresses {
  subscribe(listener: PressListener): () => void;
}

/**
 * Merges Notifee's foreground events, background events and initial notification into one stream.
 * Call it once, before React mounts: Android also starts the bundle without any UI, to run the
 * background handler.
 */
export function registerNotificationPressHandlers(): NotificationPresses {
  const listeners = new Set<PressListener>();
  const handledKeys = new Set<string>();
  const undeliveredIds: string[] = [];

  function deliverPresses(): void {
    if (listeners.size === 0) return;
    for (const id of undeliveredIds.splice(0)) {
      listeners.forEach((listener) => listener(id));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    if (!notification?.id) return;
    // One press can arrive from two sources. A capsule's alerts share an id, but not `fireAt`.
    const key = `${notification.id}/${String(notification.data?.fireAt)}`;
    if (handledKeys.has(key)) return;
    handledKeys.add(key);
    undeliveredIds.push(notification.id);
    deliverPresses();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  /** Android drops an event that precedes the bundle's start; iOS queues it. */
  async function handleInitialNotification(): Promise<void> {
    if (Platform.OS !== 'android') return;
    const initial = await notifee.getInitialNotification();
    // Without `pressAction`, it is an earlier press, read from the intent that Recents replays.
    if (initial?.pressAction) handlePress(initial.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      listeners.add(listener);
      deliverPresses();
      handleInitialNotification().catch((error: unknown) => {
        console.warn('Reading the initial notification failed.', error);
      });
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
