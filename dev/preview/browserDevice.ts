import cupSoundUrl from '../../assets/sounds/cup.wav';
import { version } from '../../package.json';
import type { Device, DevicePreferences } from '../../src/platform/device';
import { getOutcome } from './outcomes';

/** A browser does not know its region's currency. Regions that are missing here use the euro. */
const REGION_CURRENCIES: Record<string, [code: string, symbol: string]> = {
  US: ['USD', '$'],
  GB: ['GBP', '£'],
  CH: ['CHF', 'CHF'],
  JP: ['JPY', '¥'],
  KR: ['KRW', '₩'],
};

function getPreferences(): DevicePreferences {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const region = new Intl.Locale(locale).maximize().region ?? '';
  const [currencyCode, currencySymbol] = REGION_CURRENCIES[region] ?? ['EUR', '€'];
  const parts = new Intl.NumberFormat(locale).formatToParts(10_000.5);
  return {
    locale,
    currencyCode,
    currencySymbol,
    decimalSeparator: parts.find((part) => part.type === 'decimal')?.value ?? '.',
    groupSeparator: parts.find((part) => part.type === 'group')?.value ?? ',',
    uses24HourClock: !hour12,
    fontScale: Number(getOutcome('fontScale')),
  };
}

export const browserDevice: Device = {
  appVersion: version,
  getTime: () => Date.now(),
  getPreferences,
  subscribeToForeground(listener) {
    const handleChange = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
  playCupSound: () => void new Audio(cupSoundUrl).play().catch(() => undefined),
  playHaptic: () => void navigator.vibrate?.(10),
};
