import { calculatePercentChange, sumValues } from './arithmetic';
import { divideMoney } from './money';
import type { CapsuleType, Restock } from './types';

/** Pods bought and the price paid for them, of one restock or summed over several. */
export type PurchaseTotals = Pick<Restock, 'pricePaidMinor' | 'pods'>;

export interface CapsuleCost {
  type: CapsuleType;
  costPerCupMinor: number | null;
}

export interface TypeAverage {
  averageMinor: number;
  capsuleCount: number;
}

export interface CostComparison {
  genuine: TypeAverage | null;
  compatible: TypeAverage | null;
  /** Genuine minus compatible; null unless both have an average. */
  differenceMinor: number | null;
  /** Relative to the compatible average; null when that is 0 or missing. */
  differencePercent: number | null;
}

export interface CupTotals {
  cupCount: number;
  pricedCupCount: number;
  spendMinor: number;
}

export function calculateCostPerCup(totals: PurchaseTotals, currencySymbol: string): number | null {
  return totals.pods === 0 ? null : divideMoney(totals.pricePaidMinor, totals.pods, currencySymbol);
}

function calculateTypeAverage(
  capsules: CapsuleCost[],
  type: CapsuleType,
  currencySymbol: string,
): TypeAverage | null {
  const costs = capsules
    .filter((capsule) => capsule.type === type)
    .flatMap((capsule) => capsule.costPerCupMinor ?? []);
  if (costs.length === 0) return null;
  return {
    averageMinor: divideMoney(sumValues(costs), costs.length, currencySymbol),
    capsuleCount: costs.length,
  };
}

/** Each average is rounded before the subtraction, so that the displayed figures add up. */
export function compareCosts(capsules: CapsuleCost[], currencySymbol: string): CostComparison {
  const genuine = calculateTypeAverage(capsules, 'genuine', currencySymbol);
  const compatible = calculateTypeAverage(capsules, 'compatible', currencySymbol);
  if (!genuine || !compatible) {
    return { genuine, compatible, differenceMinor: null, differencePercent: null };
  }
  return {
    genuine,
    compatible,
    differenceMinor: genuine.averageMinor - compatible.averageMinor,
    differencePercent: calculatePercentChange(compatible.averageMinor, genuine.averageMinor),
  };
}

export function sumCupTotals(totals: CupTotals[]): CupTotals {
  return {
    cupCount: sumValues(totals.map((item) => item.cupCount)),
    pricedCupCount: sumValues(totals.map((item) => item.pricedCupCount)),
    spendMinor: sumValues(totals.map((item) => item.spendMinor)),
  };
}

/** What the priced compatible cups saved against the genuine average; negative if they cost more. */
export function calculateSavings(compatibleCups: CupTotals, genuineAverageMinor: number): number {
  return compatibleCups.pricedCupCount * genuineAverageMinor - compatibleCups.spendMinor;
}
