import type { Formatter } from '../../domain/formatter';
import type { Period, PeriodKind } from '../../domain/periods';
import type { LocalDate } from '../../domain/types';
import type { RhythmBar } from '../../services/queries/rhythm';

export const PERIOD_LABELS: Record<PeriodKind, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
};

export function describePeriod(
  { kind, firstDate, lastDate }: Period,
  formatter: Formatter,
  today: LocalDate,
): string {
  if (kind === 'day') return formatter.formatRelativeDate(firstDate, today);
  if (kind === 'month') return formatter.formatDate(firstDate, 'monthYear');
  if (kind === 'year') return firstDate.slice(0, 4);
  return `${formatter.formatDate(firstDate, 'dayMonth')} – ${formatter.formatShortDate(lastDate, today)}`;
}

/** The name of the hour, day or month that a bar stands for. */
export function describeBar(
  kind: PeriodKind,
  bar: RhythmBar,
  index: number,
  formatter: Formatter,
): string {
  if (kind === 'day') return formatter.formatHour(index);
  return formatter.formatDate(bar.date, kind === 'year' ? 'month' : 'weekdayDayMonth');
}

/** The text under a bar; null where the axis skips it for lack of space. */
export function getAxisLabel(
  kind: PeriodKind,
  bar: RhythmBar,
  index: number,
  formatter: Formatter,
): string | null {
  if (kind === 'day') return index % 6 === 0 ? formatter.formatHour(index) : null;
  if (kind === 'month') return index % 7 === 0 ? String(index + 1) : null;
  return formatter.formatDate(bar.date, kind === 'year' ? 'monthInitial' : 'weekday');
}
