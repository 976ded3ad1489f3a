import { add } from 'date-fns/add';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { countDaysBetween, getDateRange, shiftDate, toInstant, toLocalDate } from './calendar';
import type { Instant, LocalDate, TimeRange } from './types';

export const PERIOD_KINDS = ['day', 'week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period {
  kind: PeriodKind;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The time that one bar covers: an hour of a day, a day of a week or month, or a month of a year. */
export interface Bucket extends TimeRange {
  date: LocalDate;
}

const CALENDAR_UNITS = {
  day: { getStart: startOfDay, duration: 'days' },
  week: { getStart: startOfISOWeek, duration: 'weeks' },
  month: { getStart: startOfMonth, duration: 'months' },
  year: { getStart: startOfYear, duration: 'years' },
} as const;

function addPeriods(time: Instant, kind: PeriodKind, count: number): Date {
  return add(time, { [CALENDAR_UNITS[kind].duration]: count });
}

/** The period of `kind` that contains `date`. Weeks start on Monday. */
export function getPeriod(kind: PeriodKind, date: LocalDate): Period {
  const firstDate = toLocalDate(CALENDAR_UNITS[kind].getStart(toInstant(date, 12)));
  const nextFirstDate = toLocalDate(addPeriods(toInstant(firstDate, 12), kind, 1));
  return { kind, firstDate, lastDate: shiftDate(nextFirstDate, -1) };
}

export function shiftPeriod({ kind, firstDate }: Period, count: number): Period {
  return getPeriod(kind, toLocalDate(addPeriods(toInstant(firstDate, 12), kind, count)));
}

export function getPeriodRange(period: Period): TimeRange {
  return getDateRange(period.firstDate, period.lastDate);
}

export function containsDate(period: Period, date: LocalDate): boolean {
  return period.firstDate <= date && date <= period.lastDate;
}

/** The period's days up to and including `today`, at least 1. */
export function countElapsedDays(period: Period, today: LocalDate): number {
  const lastDate = today < period.lastDate ? today : period.lastDate;
  return Math.max(1, countDaysBetween(period.firstDate, lastDate) + 1);
}

/** The previous period, cut at the same wall-clock point while `period` is still running. */
export function getComparisonRange(period: Period, now: Instant): TimeRange {
  const previousRange = getPeriodRange(shiftPeriod(period, -1));
  if (!containsDate(period, toLocalDate(now))) return previousRange;
  const cutoff = addPeriods(now, period.kind, -1);
  const isPreviousMonthShorter =
    period.kind === 'month' && cutoff.getDate() !== new Date(now).getDate();
  if (isPreviousMonthShorter) return previousRange;
  return { start: previousRange.start, end: cutoff.getTime() + 1 };
}

/** A day has 24 wall-clock buckets: a skipped hour is empty and a repeated one is twice as long. */
export function getBuckets(period: Period): Bucket[] {
  const { kind, firstDate, lastDate } = period;
  if (kind === 'day') {
    return Array.from({ length: 24 }, (_, hour) => ({
      date: firstDate,
      start: toInstant(firstDate, hour),
      end: toInstant(firstDate, hour + 1),
    }));
  }
  if (kind === 'year') {
    const january = getPeriod('month', firstDate);
    return Array.from({ length: 12 }, (_, monthIndex) => {
      const month = shiftPeriod(january, monthIndex);
      return { date: month.firstDate, ...getPeriodRange(month) };
    });
  }
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, dayIndex) => {
    const date = shiftDate(firstDate, dayIndex);
    return { date, ...getDateRange(date) };
  });
}
