import type { DevicePreferences } from '../../src/platform/device';

/** The device of the tests and the benchmark. */
export const FAKE_PREFERENCES: DevicePreferences = {
  locale: 'en-GB',
  currencyCode: 'EUR',
  currencySymbol: '€',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
  fontScale: 1,
};
