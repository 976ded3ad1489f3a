/** Inclusive bounds. */
export interface IntegerRange {
  min: number;
  max: number;
}

export const FREE_ACTIVE_CAPSULE_LIMIT = 8;
export const MAX_BACKDATE_DAYS = 30;
export const DEFAULT_ALERT_DAYS = 5;
export const DEFAULT_PODS_PER_PACK = 10;

export const MAX_NAME_LENGTH = 40;
export const MAX_MAKER_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_CURRENCY_SYMBOL_LENGTH = 5;
export const MAX_PRICE_MINOR = 99_999_999_00;

/** Bounds a typed recount only; restocks can raise the stock beyond it. */
export const STOCK_RANGE: IntegerRange = { min: 0, max: 9999 };
export const ALERT_DAYS_RANGE: IntegerRange = { min: 1, max: 30 };
export const PACKS_RANGE: IntegerRange = { min: 1, max: 99 };
export const PODS_PER_PACK_RANGE: IntegerRange = { min: 1, max: 200 };
export const STARS_RANGE: IntegerRange = { min: 1, max: 5 };
