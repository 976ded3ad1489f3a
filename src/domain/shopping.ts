import { calculateDaysLeft, type Pace, type StockForecast } from './forecast';
import { DEFAULT_PODS_PER_PACK, MAX_PRICE_MINOR, PACKS_RANGE } from './limits';
import { divideMoney } from './money';
import type { Capsule, Restock } from './types';

export const SHOPPING_HORIZONS = [
  { dayCount: 14, label: '2 weeks' },
  { dayCount: 30, label: '1 month' },
  { dayCount: 60, label: '2 months' },
];
export const DEFAULT_HORIZON_DAYS = 30;

export type ShoppingCandidate = Pick<Capsule, 'status' | 'verdict' | 'stock'> & {
  forecast: StockForecast;
};

/** 0 when out of stock, and infinite without a pace. */
export function getWarningDaysLeft({ stock, forecast }: ShoppingCandidate): number {
  if (stock === 0) return 0;
  return forecast.warningPace ? calculateDaysLeft(stock, forecast.warningPace) : Infinity;
}

function isEligibleForRestock({ status, verdict }: ShoppingCandidate): boolean {
  return status === 'active' && verdict !== 'skip';
}

/** An active capsule, not marked Skip, that is out of stock or low. */
export function needsRestock(capsule: ShoppingCandidate): boolean {
  return isEligibleForRestock(capsule) && (capsule.stock === 0 || capsule.forecast.isLow);
}

/** The capsules that need a restock now or run out within `horizonDays`, soonest first. */
export function selectCapsulesToBuy<Candidate extends ShoppingCandidate>(
  capsules: Candidate[],
  horizonDays: number,
): Candidate[] {
  return capsules
    .filter(isEligibleForRestock)
    .filter((capsule) => needsRestock(capsule) || getWarningDaysLeft(capsule) <= horizonDays)
    .sort((a, b) => getWarningDaysLeft(a) - getWarningDaysLeft(b));
}

export function getPackSize(lastRestock: Restock | null): number {
  return lastRestock?.podsPerPack ?? DEFAULT_PODS_PER_PACK;
}

/** ceil((pace × horizon − stock) ÷ pack size), within `PACKS_RANGE`. */
export function suggestPacks(
  capsule: ShoppingCandidate & { lastRestock: Restock | null },
  horizonDays: number,
): number {
  const pace: Pace = capsule.forecast.warningPace ?? { cupCount: 0, dayCount: 1 };
  // Multiplied through by `dayCount`, so that the only division is the last one.
  const shortfall = pace.cupCount * horizonDays - capsule.stock * pace.dayCount;
  const packs = Math.ceil(shortfall / (getPackSize(capsule.lastRestock) * pace.dayCount));
  return Math.min(PACKS_RANGE.max, Math.max(PACKS_RANGE.min, packs));
}

/** The price of `pods` at the price per pod of `lastRestock`. */
export function estimatePrice(
  lastRestock: Restock | null,
  pods: number,
  currencySymbol: string,
): number | null {
  if (!lastRestock) return null;
  const priceMinor = divideMoney(
    lastRestock.pricePaidMinor * pods,
    lastRestock.pods,
    currencySymbol,
  );
  return Math.min(priceMinor, MAX_PRICE_MINOR);
}

/** The pack size and price of buying `packs` more like those of `lastRestock`. */
export function estimatePurchase(
  lastRestock: Restock | null,
  packs: number,
  currencySymbol: string,
): { podsPerPack: number; estimateMinor: number | null } {
  const podsPerPack = getPackSize(lastRestock);
  return {
    podsPerPack,
    estimateMinor: estimatePrice(lastRestock, packs * podsPerPack, currencySymbol),
  };
}
