export interface DevicePreferences {
  /** A BCP 47 tag that `Intl` accepts. */
  locale: string;
  /** The ISO 4217 code and the symbol of the region's currency, where the device has a region. */
  currencyCode: string | null;
  currencySymbol: string | null;
  /** The system's number separators, which can differ from the defaults of `locale`. */
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

export interface Device {
  appVersion: string;
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  getPreferences(): DevicePreferences;
  /** Calls `listener` when the app returns from the background. Returns an unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** Never throws: feedback must not affect the action that it accompanies. */
  playCupSound(): void;
  /** Never throws. */
  playHaptic(): void;
}
