import { selectCupsInRange } from '../../database/cupLogs';
import { sumValues } from '../../domain/arithmetic';
import { getDateRange } from '../../domain/calendar';
import type { CupTotals } from '../../domain/cost';
import { needsRestock } from '../../domain/shopping';
import type { LocalDate } from '../../domain/types';
import type { ServiceContext } from '../context';
import { attachCapsules, loadCapsules, type CapsuleSummary, type CupEntry } from './capsules';

export interface TodayData {
  tiles: CapsuleSummary[];
  hasArchivedCapsules: boolean;
  /** Names of the capsules that are low or out and not marked Skip. */
  restockNames: string[];
  /** The cups of the chosen date, latest first. */
  cups: CupEntry[];
  totals: CupTotals;
}

export function loadToday(context: ServiceContext, date: LocalDate): TodayData {
  const capsules = loadCapsules(context);
  const cups = selectCupsInRange(context.database, getDateRange(date));
  const costs = cups.flatMap((cup) => cup.costMinor ?? []);
  return {
    tiles: capsules.filter((capsule) => capsule.status === 'active'),
    hasArchivedCapsules: capsules.some((capsule) => capsule.status === 'archived'),
    restockNames: capsules.filter(needsRestock).map((capsule) => capsule.name),
    cups: attachCapsules(cups, capsules),
    totals: { cupCount: cups.length, pricedCupCount: costs.length, spendMinor: sumValues(costs) },
  };
}
