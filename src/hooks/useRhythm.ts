import { useMemo, useState } from 'react';

import {
  containsDate,
  getPeriod,
  shiftPeriod,
  type Period,
  type PeriodKind,
} from '../domain/periods';
import type { LocalDate } from '../domain/types';
import { loadRhythm, type RhythmData } from '../services/queries/rhythm';
import { useEnvironment } from './appContext';
import { useQuery } from './useQuery';

export interface Rhythm extends RhythmData {
  period: Period;
  isCurrent: boolean;
  /** Shows the current period of `kind`, or the one that contains `date`. */
  showPeriod(kind: PeriodKind, date?: LocalDate): void;
  stepPeriod(count: number): void;
}

export function useRhythm(): Rhythm {
  const { today } = useEnvironment();
  // A null date follows the current period across midnight.
  const [selection, setSelection] = useState<{ kind: PeriodKind; date: LocalDate | null }>({
    kind: 'week',
    date: null,
  });
  const period = useMemo(
    () => getPeriod(selection.kind, selection.date ?? today),
    [selection, today],
  );
  const data = useQuery(loadRhythm, period);

  function showPeriod(kind: PeriodKind, date: LocalDate = today): void {
    setSelection({ kind, date: getPeriod(kind, date).lastDate < today ? date : null });
  }

  return {
    ...data,
    period,
    isCurrent: containsDate(period, today),
    showPeriod,
    stepPeriod: (count) => showPeriod(period.kind, shiftPeriod(period, count).firstDate),
  };
}
