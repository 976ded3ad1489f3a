import { countDaysBetween, getDateRange, shiftDate, toLocalDate } from './calendar';
import type { Instant, LocalDate, TimeRange } from './types';

const PACE_WINDOW_DAYS = 14;
const MIN_CUPS_FOR_PACE = 3;
export const MAX_FORECAST_DAYS = 365;

export interface CupUsage {
  cupCount: number;
  /** Cups inside the range of `getPaceWindow`. */
  recentCupCount: number;
  firstCupAt: Instant | null;
}

/** Cups per day, kept as a fraction so that thresholds compare exactly. */
export interface Pace {
  cupCount: number;
  dayCount: number;
}

export interface StockForecast {
  /** Null without any cup. */
  daysLeft: number | null;
  /** The early forecast of a recently opened capsule; null unless its date is sooner. */
  earlyDaysLeft: number | null;
  /** The faster of the two paces, which warnings and the shopping list use. */
  warningPace: Pace | null;
  /** In stock, with at most `alertDays` left at `warningPace`. */
  isLow: boolean;
}

/** Today and the 13 calendar days before. */
export function getPaceWindow(today: LocalDate): TimeRange {
  return getDateRange(shiftDate(today, 1 - PACE_WINDOW_DAYS), today);
}

function calculatePace(usage: CupUsage, today: LocalDate): Pace | null {
  if (usage.firstCupAt === null) return null;
  if (usage.recentCupCount >= MIN_CUPS_FOR_PACE) {
    return { cupCount: usage.recentCupCount, dayCount: PACE_WINDOW_DAYS };
  }
  const daysSinceFirstCup = countDaysBetween(toLocalDate(usage.firstCupAt), today);
  return { cupCount: usage.cupCount, dayCount: Math.max(1, daysSinceFirstCup) };
}

/** The pace over the days of use so far, while the first cup is still inside the window. */
function calculateEarlyPace(usage: CupUsage, today: LocalDate): Pace | null {
  if (usage.firstCupAt === null || usage.recentCupCount < MIN_CUPS_FOR_PACE) return null;
  const dayCount = countDaysBetween(toLocalDate(usage.firstCupAt), today) + 1;
  return dayCount <= PACE_WINDOW_DAYS ? { cupCount: usage.recentCupCount, dayCount } : null;
}

export function calculateDaysLeft(stock: number, pace: Pace): number {
  return (stock * pace.dayCount) / pace.cupCount;
}

export function forecastStock(
  capsule: CupUsage & { stock: number; alertDays: number },
  today: LocalDate,
): StockForecast {
  const pace = calculatePace(capsule, today);
  if (!pace) return { daysLeft: null, earlyDaysLeft: null, warningPace: null, isLow: false };

  // The early pace divides the same cups by at most 14 days, so it is never the slower one.
  const warningPace = calculateEarlyPace(capsule, today) ?? pace;
  const daysLeft = calculateDaysLeft(capsule.stock, pace);
  const warningDaysLeft = calculateDaysLeft(capsule.stock, warningPace);
  return {
    daysLeft,
    earlyDaysLeft: Math.floor(warningDaysLeft) < Math.floor(daysLeft) ? warningDaysLeft : null,
    warningPace,
    isLow: capsule.stock > 0 && warningDaysLeft <= capsule.alertDays,
  };
}

/** Today plus the whole days left; null when that is more than a year away. */
export function predictRunOut(daysLeft: number, today: LocalDate): LocalDate | null {
  const wholeDays = Math.floor(daysLeft);
  return wholeDays > MAX_FORECAST_DAYS ? null : shiftDate(today, wholeDays);
}
