import { beforeEach, expect, it, jest } from '@jest/globals';
import notifee, { EventType, type InitialNotification } from '@notifee/react-native';

import { registerNotificationPressHandlers } from '../../src/platform/native/notificationPresses';
import { setPlatformOs } from './setPlatformOs';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<{ mockNotifee(): object }>('./mockNotifee').mockNotifee(),
);

const notifeeMock = jest.mocked(notifee);
const NOTIFICATION = { id: 'capsule', data: { fireAt: '1000' } };
const INITIAL_PRESS = { notification: NOTIFICATION, pressAction: { id: 'default' } };

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  { type = EventType.PRESS, notification = NOTIFICATION } = {},
): Promise<void> {
  await notifeeMock[source].mock.lastCall?.[0]({ type, detail: { notification } });
}

async function flushPromises(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
}

beforeEach(() => {
  setPlatformOs('android');
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers a press from %s',
  async (source) => {
    const listener = jest.fn();
    registerNotificationPressHandlers().subscribe(listener);

    await emitEvent(source);

    expect(listener.mock.calls).toEqual([['capsule']]);
  },
);

it('ignores events other than a press', async () => {
  const listener = jest.fn();
  registerNotificationPressHandlers().subscribe(listener);

  await emitEvent('onBackgroundEvent', { type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers an iOS press that precedes the subscription', async () => {
  setPlatformOs('ios');
  const presses = registerNotificationPressHandlers();
  const listener = jest.fn();

  await emitEvent('onForegroundEvent');
  presses.subscribe(listener);

  expect(listener.mock.calls).toEqual([['capsule']]);
});

it('delivers the initial notification on Android', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(INITIAL_PRESS);
  const listener = jest.fn();

  registerNotificationPressHandlers().subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['capsule']]);
});

it('delivers a press once when it is both an event and the initial notification', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(INITIAL_PRESS);
  const presses = registerNotificationPressHandlers();
  const listener = jest.fn();

  await emitEvent('onBackgroundEvent');
  presses.subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the initial notification to a later subscriber', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(INITIAL_PRESS);
  const presses = registerNotificationPressHandlers();
  const unsubscribe = presses.subscribe(jest.fn());
  await flushPromises();
  unsubscribe();
  const laterListener = jest.fn();

  presses.subscribe(laterListener);
  await flushPromises();

  expect(laterListener).not.toHaveBeenCalled();
});

it('ignores an initial notification from a replayed intent', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  } as unknown as InitialNotification);
  const listener = jest.fn();

  registerNotificationPressHandlers().subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press on a later alert of the same capsule', async () => {
  const listener = jest.fn();
  registerNotificationPressHandlers().subscribe(listener);

  await emitEvent('onForegroundEvent');
  await emitEvent('onForegroundEvent', {
    notification: { id: 'capsule', data: { fireAt: '2000' } },
  });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('stops calling an unsubscribed listener', async () => {
  const listener = jest.fn();
  const unsubscribe = registerNotificationPressHandlers().subscribe(listener);

  unsubscribe();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
