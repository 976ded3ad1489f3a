export const METHODS = ['ristretto', 'espresso', 'lungo', 'americano', 'milk', 'iced'] as const;
export const CAPSULE_TYPES = ['genuine', 'compatible'] as const;
export const CAPSULE_STATUSES = ['active', 'archived'] as const;
export const VERDICTS = ['rebuy', 'skip', 'none'] as const;

export type Method = (typeof METHODS)[number];
export type CapsuleType = (typeof CAPSULE_TYPES)[number];
export type CapsuleStatus = (typeof CAPSULE_STATUSES)[number];
export type Verdict = (typeof VERDICTS)[number];

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such dates sort as strings. */
export type LocalDate = string;

/** Epoch milliseconds. */
export type Instant = number;

/** From `start`, inclusive, to `end`, exclusive. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

export interface Capsule {
  id: string;
  name: string;
  maker: string | null;
  type: CapsuleType;
  defaultMethod: Method;
  color: string;
  /** A file name inside the current photo directory. */
  photoPath: string | null;
  status: CapsuleStatus;
  verdict: Verdict;
  stock: number;
  alertDays: number;
  /** When the latest low-stock notification fired or is set to fire. */
  lastAlertAt: Instant | null;
  createdAt: Instant;
  sortIndex: number;
}

export interface CupLog {
  id: string;
  capsuleId: string;
  drankAt: Instant;
  method: Method;
  costMinor: number | null;
  createdAt: Instant;
  /** False for a cup logged at stock 0: deleting it returns no pod. */
  stockDecremented: boolean;
}

export interface Restock {
  id: string;
  capsuleId: string;
  date: LocalDate;
  packs: number;
  podsPerPack: number;
  pricePaidMinor: number;
  pods: number;
}

export type RestockInput = Pick<Restock, 'date' | 'packs' | 'podsPerPack' | 'pricePaidMinor'>;

export interface Rating {
  id: string;
  capsuleId: string;
  method: Method;
  stars: number;
  note: string;
  updatedAt: Instant;
}

export interface Settings {
  soundOn: boolean;
  alertsOn: boolean;
  currencySymbol: string;
  defaultAlertDays: number;
  /** A cache of the store entitlement. */
  unlocked: boolean;
}
