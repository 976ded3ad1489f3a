import { selectCupDefaults } from '../database/capsules';
import { countCupsToReprice, updateCupCosts, type RepricingScope } from '../database/cupLogs';
import { toInstant } from '../domain/calendar';
import { calculateCostPerCup } from '../domain/cost';
import type { LocalDate } from '../domain/types';
import type { Database } from '../platform/database';
import { commitChange } from './commitChange';
import type { ServiceContext } from './context';

/** A proposal to give logged cups the capsule's new cost per cup. The user decides. */
export interface RepricingOffer {
  capsuleId: string;
  /** Null when the capsule has no restock left. */
  costMinor: number | null;
  /** Cups from this date on; null stands for all unpriced cups. */
  sinceDate: LocalDate | null;
  cupCount: number;
}

function buildScope({
  capsuleId,
  costMinor,
  sinceDate,
}: Omit<RepricingOffer, 'cupCount'>): RepricingScope {
  return { capsuleId, costMinor, since: sinceDate === null ? null : toInstant(sinceDate) };
}

export function getCostPerCup(database: Database, capsuleId: string): number | null {
  const defaults = selectCupDefaults(database, capsuleId);
  return calculateCostPerCup(defaults, defaults.currencySymbol);
}

/** Returns null when no cup would change. */
export function buildRepricingOffer(
  database: Database,
  capsuleId: string,
  sinceDate: LocalDate | null,
): RepricingOffer | null {
  const costMinor = getCostPerCup(database, capsuleId);
  const cupCount = countCupsToReprice(database, buildScope({ capsuleId, costMinor, sinceDate }));
  return cupCount === 0 ? null : { capsuleId, costMinor, sinceDate, cupCount };
}

export function applyRepricing(context: ServiceContext, offers: RepricingOffer[]): void {
  commitChange(context, () => {
    for (const offer of offers) updateCupCosts(context.database, buildScope(offer));
  });
}
