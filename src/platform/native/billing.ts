import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import type { Billing, Entitlement, PurchaseOutcome } from '../billing';

/** The non-consumable's id in both App Store Connect and the Play Console. */
const UNLOCK_PRODUCT_ID = 'app.tazzina.unlock';

function hasState(purchases: StorePurchase[], state: StorePurchase['state']): boolean {
  return purchases.some((purchase) => purchase.state === state);
}

export function createBilling(store: StoreBillingModule): Billing {
  /** Also acknowledges new purchases, so each call retries an acknowledgement that failed. */
  async function loadPurchases(): Promise<StorePurchase[]> {
    const purchases = await store.listPurchases(UNLOCK_PRODUCT_ID);
    for (const { state, unacknowledgedToken } of purchases) {
      if (state === 'purchased' && unacknowledgedToken) {
        store.acknowledge?.(unacknowledgedToken).catch((error: unknown) => {
          console.warn('Acknowledging the purchase failed.', error);
        });
      }
    }
    return purchases;
  }

  async function readEntitlement(): Promise<Entitlement> {
    try {
      const purchases = await loadPurchases();
      if (hasState(purchases, 'purchased')) return 'owned';
      return hasState(purchases, 'unverified') ? 'unknown' : 'notOwned';
    } catch {
      return 'unknown';
    }
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    const result = await store.purchase();
    switch (result) {
      case 'purchased':
        // Acknowledges the purchase without delaying the unlock.
        void readEntitlement();
        return 'purchased';
      case 'alreadyOwned': {
        // Google Play also reports this while an earlier purchase awaits payment.
        const purchases = await loadPurchases();
        if (hasState(purchases, 'purchased')) return 'purchased';
        return hasState(purchases, 'pending') ? 'pending' : 'unavailable';
      }
      case 'unverified':
        return 'unavailable';
      case 'pending':
      case 'cancelled':
        return result;
    }
  }

  return {
    getPrice: () => store.loadPrice(UNLOCK_PRODUCT_ID),

    buy: () => requestPurchase().catch(() => 'unavailable'),

    async restore() {
      try {
        await store.synchronize?.();
      } catch {
        // StoreKit can report a network failure as a cancelled sign-in. After either one, the
        // device's transactions can prove ownership but not its absence.
        return (await readEntitlement()) === 'owned' ? 'owned' : 'unknown';
      }
      return readEntitlement();
    },

    isUnlocked: readEntitlement,

    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}
