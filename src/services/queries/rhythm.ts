import {
  countCupsInRanges,
  selectCupsInRange,
  selectCupTotalsByCapsule,
} from '../../database/cupLogs';
import { sumCupTotals, type CupTotals } from '../../domain/cost';
import {
  countElapsedDays,
  getBuckets,
  getComparisonRange,
  getPeriodRange,
  type Bucket,
  type Period,
} from '../../domain/periods';
import { buildShareSlices, type ShareSlice } from '../../domain/shares';
import { getNow, getToday, type ServiceContext } from '../context';
import { attachCapsules, loadCapsules, type CupEntry } from './capsules';

export interface RhythmBar extends Bucket {
  cupCount: number;
}

export interface RhythmData {
  bars: RhythmBar[];
  totals: CupTotals;
  cupsPerDay: number;
  /** Cups in the same elapsed part of the previous period. */
  previousCupCount: number;
  /** The first slice is the top capsule. */
  slices: ShareSlice[];
  /** Filled for a day only. */
  cups: CupEntry[];
}

export function loadRhythm(context: ServiceContext, period: Period): RhythmData {
  const { database } = context;
  const range = getPeriodRange(period);
  const buckets = getBuckets(period);
  const comparisonRange = getComparisonRange(period, getNow(context));
  const [previousCupCount = 0, ...bucketCounts] = countCupsInRanges(database, [
    comparisonRange,
    ...buckets,
  ]);
  const shares = selectCupTotalsByCapsule(database, range);
  const totals = sumCupTotals(shares);
  return {
    bars: buckets.map((bucket, index) => ({ ...bucket, cupCount: bucketCounts[index] ?? 0 })),
    totals,
    cupsPerDay: totals.cupCount / countElapsedDays(period, getToday(context)),
    previousCupCount,
    slices: buildShareSlices(shares),
    cups:
      period.kind === 'day'
        ? attachCapsules(selectCupsInRange(database, range), loadCapsules(context))
        : [],
  };
}
