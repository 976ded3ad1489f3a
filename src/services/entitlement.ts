import { selectSettings, updateSettingsRow } from '../database/settings';
import type { Entitlement, PurchaseOutcome } from '../platform/billing';
import { archiveCapsulesOverLimit } from './activeLimit';
import { commitChange } from './commitChange';
import type { ServiceContext } from './context';

const STORE_TIMEOUT_MS = 15_000;

export interface EntitlementResult {
  entitlement: Entitlement;
  /** The capsules that were archived because the unlock was lost. */
  archivedNames: string[];
}

function setUnlocked(context: ServiceContext, unlocked: boolean): string[] {
  const { database } = context;
  if (selectSettings(database).unlocked === unlocked) return [];
  return commitChange(context, () => {
    updateSettingsRow(database, { unlocked });
    return archiveCapsulesOverLimit(database);
  });
}

async function applyEntitlement(
  context: ServiceContext,
  queryStore: () => Promise<Entitlement>,
): Promise<EntitlementResult> {
  const wasUnlocked = selectSettings(context.database).unlocked;
  const entitlement = await queryStore().catch((): Entitlement => 'unknown');
  // An answer to a query that started before a purchase must not revoke that purchase.
  const isDefinite = entitlement === 'owned' || (entitlement === 'notOwned' && wasUnlocked);
  const archivedNames = isDefinite ? setUnlocked(context, entitlement === 'owned') : [];
  return { entitlement, archivedNames };
}

/** Resolves to the store's price text, or to null when the store fails or exceeds the timeout. */
export function loadUnlockPrice({ platform }: ServiceContext): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    platform.billing
      .getPrice()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** The timeout applies to reaching the store, not to the time spent in the payment sheet. */
export async function buyUnlock(context: ServiceContext): Promise<PurchaseOutcome> {
  if ((await loadUnlockPrice(context)) === null) return 'unavailable';
  const outcome = await context.platform.billing.buy().catch((): PurchaseOutcome => 'unavailable');
  if (outcome === 'purchased') setUnlocked(context, true);
  return outcome;
}

/** The timeout applies to reaching the store, not to the time spent signing in. */
export async function restorePurchases(context: ServiceContext): Promise<EntitlementResult> {
  if ((await loadUnlockPrice(context)) === null)
    return { entitlement: 'unknown', archivedNames: [] };
  return applyEntitlement(context, () => context.platform.billing.restore());
}

/** Re-checks the cached flag against the store without any prompt. */
export function refreshEntitlement(context: ServiceContext): Promise<EntitlementResult> {
  return applyEntitlement(context, () => context.platform.billing.isUnlocked());
}
