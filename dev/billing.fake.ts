import type { Billing, Entitlement, PurchaseOutcome } from '../src/platform/billing';

export const STORE_BEHAVIORS = [
  'success',
  'failure',
  'cancel',
  'pending',
  'slow',
  'unavailable',
] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const PRICE = '€4.99';
const SLOW_RESPONSE_MS = 20_000;

export interface FakeBilling extends Billing {
  behavior: StoreBehavior;
  isOwned: boolean;
  /** Completes a purchase outside `buy`, as a parent's approval does. */
  approvePurchase(): void;
  refundPurchase(): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();

  async function waitForStore(): Promise<void> {
    if (fake.behavior === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function queryEntitlement(): Promise<Entitlement> {
    await waitForStore();
    if (fake.behavior === 'unavailable') return 'unknown';
    return fake.isOwned ? 'owned' : 'notOwned';
  }

  function setOwned(isOwned: boolean): void {
    fake.isOwned = isOwned;
    for (const listener of listeners) listener();
  }

  const fake: FakeBilling = {
    behavior: 'success',
    isOwned: false,
    approvePurchase: () => setOwned(true),
    refundPurchase: () => setOwned(false),

    async getPrice() {
      await waitForStore();
      if (fake.behavior === 'unavailable') throw new Error('Store behavior is "unavailable"');
      return PRICE;
    },
    async buy(): Promise<PurchaseOutcome> {
      await waitForStore();
      if (fake.behavior === 'failure') throw new Error('Store behavior is "failure"');
      if (fake.behavior === 'cancel') return 'cancelled';
      if (fake.behavior === 'pending' || fake.behavior === 'unavailable') return fake.behavior;
      fake.isOwned = true;
      return 'purchased';
    },
    restore: queryEntitlement,
    isUnlocked: queryEntitlement,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return fake;
}
