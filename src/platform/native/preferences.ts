import { getCalendars, getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { DevicePreferences } from '../device';

const FALLBACK_LOCALE = 'en-US';

function resolveLocale(languageTag: string): string {
  try {
    const [locale] = Intl.getCanonicalLocales(languageTag);
    // `und` is BCP 47 for an undetermined language.
    return locale && locale.split('-')[0] !== 'und' ? locale : FALLBACK_LOCALE;
  } catch {
    return FALLBACK_LOCALE;
  }
}

export function getPreferences(): DevicePreferences {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const decimalSeparator = locale.decimalSeparator ?? '.';
  return {
    locale: resolveLocale(locale.languageTag),
    currencyCode: locale.currencyCode ?? null,
    currencySymbol: locale.currencySymbol ?? null,
    decimalSeparator,
    groupSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
    uses24HourClock: calendar.uses24hourClock ?? false,
    fontScale: PixelRatio.getFontScale(),
  };
}
