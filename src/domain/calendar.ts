import type { Instant, LocalDate, TimeRange } from './types';

const MILLISECONDS_PER_DAY = 86_400_000;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

function formatLocalDate(year: number, monthIndex: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(monthIndex + 1, 2)}-${padNumber(day, 2)}`;
}

/** The calendar date of `time` in the device's zone. */
export function toLocalDate(time: Instant | Date): LocalDate {
  const date = new Date(time);
  return formatLocalDate(date.getFullYear(), date.getMonth(), date.getDate());
}

/** The wall-clock time of `time` in the device's zone, as `HH:MM`. */
export function toLocalTime(time: Instant): string {
  const date = new Date(time);
  return `${padNumber(date.getHours(), 2)}:${padNumber(date.getMinutes(), 2)}`;
}

/** The instant at which the device's clock shows `hour`:`minute` on `date`. */
export function toInstant(date: LocalDate, hour = 0, minute = 0): Instant {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)), hour, minute).getTime();
}

/** `date` parses as UTC, where days are equally long, so the result is the same in every zone. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  const shifted = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return formatLocalDate(shifted.getUTCFullYear(), shifted.getUTCMonth(), shifted.getUTCDate());
}

/** The number of calendar days from `from` to `to`. Both parse as UTC, where days are equally long. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** From the start of `firstDate` to the end of `lastDate`. */
export function getDateRange(firstDate: LocalDate, lastDate: LocalDate = firstDate): TimeRange {
  return { start: toInstant(firstDate), end: toInstant(shiftDate(lastDate, 1)) };
}

/** True when `text` is `YYYY-MM-DD` and that date exists. */
export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && shiftDate(text, 0) === text;
}
