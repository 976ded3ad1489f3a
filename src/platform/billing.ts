/** `unknown` means that the store gave no definite answer; it never clears the cached flag. */
export type Entitlement = 'owned' | 'notOwned' | 'unknown';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable';

/** The app store's one non-consumable product. No method has its own timeout. */
export interface Billing {
  /** Resolves to the localized price text and rejects when the store is unavailable. */
  getPrice(): Promise<string>;
  /** Presents the payment sheet. Requires a preceding successful `getPrice`. */
  buy(): Promise<PurchaseOutcome>;
  /** Synchronizes purchases with the store, which can prompt for sign-in. */
  restore(): Promise<Entitlement>;
  /** Reads the entitlement without any prompt. */
  isUnlocked(): Promise<Entitlement>;
  /** Calls `listener` when a purchase is approved or revoked outside `buy`. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
