import { expect, it, jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

import { device } from '../../src/platform/native/device';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.0.0' }));
jest.mock('../../src/platform/native/feedback', () => ({}));
jest.mock('../../src/platform/native/preferences', () => ({}));

it.each<[AppStateStatus, AppStateStatus[], number]>([
  ['active', ['background', 'active'], 1],
  ['active', ['inactive', 'background', 'inactive', 'active'], 1],
  ['active', ['inactive', 'active'], 0],
  ['active', ['background', 'active', 'inactive', 'active'], 1],
  ['active', ['background', 'active', 'background', 'active'], 2],
  ['background', ['active'], 1],
])('from %s through %j reports %i returns to the foreground', (initialState, states, expected) => {
  AppState.currentState = initialState;
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();

  device.subscribeToForeground(listener);
  states.forEach((state) => addEventListener.mock.lastCall?.[1](state));

  expect(listener).toHaveBeenCalledTimes(expected);
});

it('removes the AppState listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

  device.subscribeToForeground(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
