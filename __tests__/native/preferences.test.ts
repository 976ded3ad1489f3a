import { expect, it, jest } from '@jest/globals';
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { PixelRatio } from 'react-native';

import { getPreferences } from '../../src/platform/native/preferences';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale(locale: Partial<Locale>): void {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-DE', ...locale } as Locale]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true } as Calendar]);
}

it("returns the device's settings", () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);
  setDeviceLocale({
    currencyCode: 'EUR',
    currencySymbol: '€',
    decimalSeparator: ',',
    digitGroupingSeparator: ' ',
  });

  expect(getPreferences()).toEqual({
    locale: 'en-DE',
    currencyCode: 'EUR',
    currencySymbol: '€',
    decimalSeparator: ',',
    groupSeparator: ' ',
    uses24HourClock: true,
    fontScale: 1.3,
  });
});

it.each(['und', 'und-DE', 'en_US@rg=dezzzz', ''])(
  'falls back to en-US for the language tag "%s"',
  (languageTag) => {
    setDeviceLocale({ languageTag });

    expect(getPreferences().locale).toBe('en-US');
  },
);

it('has a null currency when the library omits it', () => {
  setDeviceLocale({});

  expect(getPreferences()).toMatchObject({ currencyCode: null, currencySymbol: null });
});

it('falls back to a group separator that differs from the decimal separator', () => {
  setDeviceLocale({ decimalSeparator: ',', digitGroupingSeparator: null });

  expect(getPreferences().groupSeparator).toBe('.');
});
