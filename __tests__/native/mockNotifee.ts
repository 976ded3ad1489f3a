import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

/** Returns the library's real enums with a mock of each method that the adapters call. */
export function mockNotifee(): object {
  // The library throws at import without its native module.
  NativeModules.NotifeeApiModule = { addListener: jest.fn(), removeListeners: jest.fn() };
  return {
    ...jest.requireActual<object>('@notifee/react-native'),
    __esModule: true,
    default: {
      createChannel: jest.fn(),
      createTriggerNotification: jest.fn(),
      getInitialNotification: jest.fn(),
      getNotificationSettings: jest.fn(),
      isChannelBlocked: jest.fn(),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      openNotificationSettings: jest.fn(),
    },
  };
}
