import { countDaysBetween, toInstant, toLocalDate } from './calendar';
import { UserFacingError } from './errors';
import { MAX_BACKDATE_DAYS } from './limits';
import type { Instant, LocalDate } from './types';

const BACKDATED_CUP_HOUR = 12;

/** A date chosen for logging. It applies only during the day on which it was chosen. */
export interface LogDateSelection {
  date: LocalDate;
  selectedOn: LocalDate;
}

export function resolveLogDate(selection: LogDateSelection | null, today: LocalDate): LocalDate {
  return selection?.selectedOn === today ? selection.date : today;
}

/** The time of a cup logged for `date`: `now` on today's date, 12:00 on a past one. */
export function getDrankAt(date: LocalDate, now: Instant): Instant {
  const daysAgo = countDaysBetween(date, toLocalDate(now));
  if (daysAgo === 0) return now;
  if (daysAgo < 0 || daysAgo > MAX_BACKDATE_DAYS) {
    throw new UserFacingError(`Choose today or one of the last ${MAX_BACKDATE_DAYS} days.`);
  }
  return toInstant(date, BACKDATED_CUP_HOUR);
}

/** Why a cup cannot move from `storedAt` to `drankAt`, in the user's words; undefined when it can. */
export function getCupTimeError(
  drankAt: Instant,
  storedAt: Instant,
  now: Instant,
): string | undefined {
  return drankAt !== storedAt && drankAt > now
    ? 'That time is still to come. Choose an earlier one.'
    : undefined;
}

export function getGreeting(now: Instant): string {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
