import { countDaysBetween, shiftDate, toInstant, toLocalDate } from './calendar';
import type { StockForecast } from './forecast';
import { formatCount } from './labels';
import type { Capsule, Instant } from './types';

const ALERT_HOUR = 9;
const MIN_DAYS_BETWEEN_ALERTS = 3;
/** An alert is set for tomorrow; a time zone change can make that the day after. */
const MAX_PENDING_DAYS = 2;

export type AlertSubject = Pick<Capsule, 'name' | 'status' | 'stock' | 'lastAlertAt'> & {
  forecast: StockForecast;
};

export type AlertDecision =
  | { action: 'schedule'; fireAt: Instant }
  /** Low, but alerted recently. A notification that the system has not delivered yet stays. */
  | { action: 'keep' }
  | { action: 'cancel' };

export function isAlertPending(lastAlertAt: Instant | null, now: Instant): lastAlertAt is Instant {
  return lastAlertAt !== null && lastAlertAt > now;
}

/** `canNotify` is true when alerts are on and the system permits notifications. */
export function decideAlert(
  capsule: AlertSubject,
  canNotify: boolean,
  now: Instant,
): AlertDecision {
  const { lastAlertAt, stock, forecast } = capsule;
  if (!canNotify || capsule.status !== 'active') return { action: 'cancel' };
  if (stock > 0 && !forecast.isLow) return { action: 'cancel' };

  const today = toLocalDate(now);
  const tomorrow = shiftDate(today, 1);
  const nextFireAt = toInstant(tomorrow, ALERT_HOUR);
  if (isAlertPending(lastAlertAt, now)) {
    // A more distant time comes from a clock that was wrong, and would suppress every alert until then.
    const isPlausible = countDaysBetween(today, toLocalDate(lastAlertAt)) <= MAX_PENDING_DAYS;
    return { action: 'schedule', fireAt: isPlausible ? lastAlertAt : nextFireAt };
  }

  const wasAlertedRecently =
    lastAlertAt !== null &&
    countDaysBetween(toLocalDate(lastAlertAt), tomorrow) < MIN_DAYS_BETWEEN_ALERTS;
  if (wasAlertedRecently) return { action: 'keep' };
  return forecast.isLow ? { action: 'schedule', fireAt: nextFireAt } : { action: 'cancel' };
}

export function composeAlert({ name, stock, forecast }: AlertSubject): {
  title: string;
  body: string;
} {
  if (stock === 0) {
    return { title: `${name} is out of stock`, body: 'No pods left. Time to restock.' };
  }
  const dayCount = Math.floor(forecast.earlyDaysLeft ?? forecast.daysLeft ?? 0);
  const duration = dayCount === 0 ? 'less than a day' : `about ${formatCount(dayCount, 'day')}`;
  return {
    title: `${name} is running low`,
    body: `${formatCount(stock, 'pod')} left, ${duration} at your pace.`,
  };
}
