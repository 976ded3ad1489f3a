import { selectLatestCups } from '../../database/cupLogs';
import { selectRatings } from '../../database/ratings';
import { selectLatestRestocks } from '../../database/restocks';
import { selectSettings } from '../../database/settings';
import { divideMoney } from '../../domain/money';
import { sortRatings } from '../../domain/ratings';
import type { CupLog, Rating, Restock } from '../../domain/types';
import type { ServiceContext } from '../context';
import { loadCapsules, type CapsuleSummary } from './capsules';

const RECENT_RESTOCK_COUNT = 3;
const RECENT_CUP_COUNT = 5;

export interface RestockEntry {
  restock: Restock;
  podPriceMinor: number;
  /** The change in price per pod since the previous restock; null for the first one. */
  podPriceChangeMinor: number | null;
}

export interface Page<Item> {
  /** Latest first. */
  items: Item[];
  hasMore: boolean;
}

export interface PageRequest {
  capsuleId: string;
  limit: number;
}

export interface CapsuleDetail {
  capsule: CapsuleSummary;
  ratings: Rating[];
  restocks: Page<RestockEntry>;
  cups: Page<CupLog>;
}

export function loadRestockPage(
  context: ServiceContext,
  { capsuleId, limit }: PageRequest,
): Page<RestockEntry> {
  const { currencySymbol } = selectSettings(context.database);
  // The extra row gives the last entry its previous price.
  const restocks = selectLatestRestocks(context.database, capsuleId, limit + 1);
  const getPodPrice = ({ pricePaidMinor, pods }: Restock): number =>
    divideMoney(pricePaidMinor, pods, currencySymbol);
  const items = restocks.slice(0, limit).map((restock, index) => {
    const previous = restocks[index + 1];
    const podPriceMinor = getPodPrice(restock);
    const podPriceChangeMinor = previous ? podPriceMinor - getPodPrice(previous) : null;
    return { restock, podPriceMinor, podPriceChangeMinor };
  });
  return { items, hasMore: restocks.length > limit };
}

export function loadCupPage(
  context: ServiceContext,
  { capsuleId, limit }: PageRequest,
): Page<CupLog> {
  const cups = selectLatestCups(context.database, capsuleId, limit + 1);
  return { items: cups.slice(0, limit), hasMore: cups.length > limit };
}

/** Best first. */
export function loadRatings({ database }: ServiceContext, capsuleId: string): Rating[] {
  return sortRatings(selectRatings(database, capsuleId));
}

/** Returns null when the capsule no longer exists. */
export function loadCapsuleDetail(
  context: ServiceContext,
  capsuleId: string,
): CapsuleDetail | null {
  const [capsule] = loadCapsules(context, capsuleId);
  if (!capsule) return null;
  return {
    capsule,
    ratings: loadRatings(context, capsuleId),
    restocks: loadRestockPage(context, { capsuleId, limit: RECENT_RESTOCK_COUNT }),
    cups: loadCupPage(context, { capsuleId, limit: RECENT_CUP_COUNT }),
  };
}
