import { selectSettings } from '../../database/settings';
import {
  calculateSavings,
  compareCosts,
  sumCupTotals,
  type CostComparison,
} from '../../domain/cost';
import type { ServiceContext } from '../context';
import { loadCapsules, type CapsuleSummary } from './capsules';

export interface Savings {
  /** Negative when the compatible cups cost more than the genuine average. */
  amountMinor: number;
  cupCount: number;
}

export interface CostData {
  comparison: CostComparison;
  /** Null without a genuine average or without priced compatible cups. */
  savings: Savings | null;
  /** Cheapest first, unpriced last. */
  capsules: CapsuleSummary[];
}

export function loadCost(context: ServiceContext): CostData {
  const capsules = loadCapsules(context);
  const comparison = compareCosts(capsules, selectSettings(context.database).currencySymbol);
  const compatibleCups = sumCupTotals(capsules.filter((capsule) => capsule.type === 'compatible'));
  const getSortCost = (capsule: CapsuleSummary): number =>
    capsule.costPerCupMinor ?? Number.MAX_SAFE_INTEGER;
  const savings =
    comparison.genuine && compatibleCups.pricedCupCount > 0
      ? {
          amountMinor: calculateSavings(compatibleCups, comparison.genuine.averageMinor),
          cupCount: compatibleCups.pricedCupCount,
        }
      : null;
  return {
    comparison,
    savings,
    capsules: capsules.sort((a, b) => getSortCost(a) - getSortCost(b)),
  };
}
