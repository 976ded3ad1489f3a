import { countDaysBetween, shiftDate, toLocalTime } from './calendar';
import { pluralize } from './labels';
import { formatAmount, formatMoney, getSymbolLayout, groupDigits } from './money';
import type { Instant, LocalDate } from './types';

export interface LocalePreferences {
  locale: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
}

const ARBITRARY_DATE = '2001-01-15';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  monthInitial: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Periods are Gregorian, so their labels are too, even where the locale defaults to another calendar. */
const WALL_CLOCK_OPTIONS = { timeZone: 'UTC', calendar: 'gregory' };

export type DateStyle = keyof typeof DATE_STYLES;

/** Turns values into text in the device's locale and the user's currency. */
export interface Formatter {
  currencySymbol: string;
  formatMoney(amountMinor: number): string;
  /** Like `formatMoney`, with "No price" for null. */
  formatPrice(amountMinor: number | null): string;
  /** The amount as it would be typed into a price field. */
  formatMoneyInput(amountMinor: number): string;
  formatInteger(value: number): string;
  /** For example "1,240 cups". */
  formatCount(count: number, noun: string): string;
  /** A non-negative number with one decimal. */
  formatDecimal(value: number): string;
  formatSignedPercent(percent: number): string;
  formatTime(time: Instant): string;
  formatHour(hour: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Day and month, with the year when it differs from the year of `today`. */
  formatShortDate(date: LocalDate, today: LocalDate): string;
  /** "Today", "Yesterday", a date with its weekday within the last week, or a short date. */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
}

export function createFormatter(preferences: LocalePreferences, currencySymbol: string): Formatter {
  const { locale, decimalSeparator, groupSeparator, uses24HourClock } = preferences;
  const moneyStyle = {
    currencySymbol,
    decimalSeparator,
    groupSeparator,
    ...getSymbolLayout(locale),
  };
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const hourDigits = uses24HourClock ? '2-digit' : 'numeric';
  // Constructing an Intl.DateTimeFormat costs far more than using one.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  /**
   * Formats wall-clock fields as UTC. A format in the device's zone keeps the zone in which it was
   * constructed, and would be wrong after the user travels.
   */
  function formatWallClock(
    date: LocalDate,
    time: string,
    key: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const dateFormat =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(locale, { ...options, ...WALL_CLOCK_OPTIONS });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(Date.parse(`${date}T${time}Z`));
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatWallClock(date, '12:00', style, DATE_STYLES[style]);
  }

  function formatTime(time: Instant): string {
    const options = { hour: hourDigits, minute: '2-digit', hourCycle } as const;
    return formatWallClock(ARBITRARY_DATE, toLocalTime(time), 'time', options);
  }

  function formatHour(hour: number): string {
    const time = `${String(hour).padStart(2, '0')}:00`;
    if (uses24HourClock) return time;
    return formatWallClock(ARBITRARY_DATE, time, 'hour', { hour: 'numeric', hourCycle });
  }

  function formatShortDate(date: LocalDate, today: LocalDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  }

  function formatDecimal(value: number): string {
    return (Math.round(value * 10) / 10).toFixed(1).replace('.', decimalSeparator);
  }

  return {
    currencySymbol,
    formatDate,
    formatShortDate,
    formatDecimal,
    formatTime,
    formatHour,
    formatMoney: (amountMinor) => formatMoney(amountMinor, moneyStyle),
    formatPrice: (amountMinor) =>
      amountMinor === null ? 'No price' : formatMoney(amountMinor, moneyStyle),
    formatMoneyInput: (amountMinor) => formatAmount(amountMinor, currencySymbol, decimalSeparator),
    formatInteger: (value) => groupDigits(value, groupSeparator),
    formatCount: (count, noun) => `${groupDigits(count, groupSeparator)} ${pluralize(count, noun)}`,
    formatSignedPercent: (percent) =>
      `${percent < 0 ? '−' : '+'}${formatDecimal(Math.abs(percent))}%`,
    formatRelativeDate: (date, today) => {
      if (date === today) return 'Today';
      if (date === shiftDate(today, -1)) return 'Yesterday';
      const isThisWeek = countDaysBetween(date, today) < 7;
      return isThisWeek ? formatDate(date, 'weekdayDayMonth') : formatShortDate(date, today);
    },
  };
}
