import { STORE_BEHAVIORS } from '../billing.fake';

/** What the stand-ins answer. The first value of each is the default. */
export const OUTCOME_VALUES = {
  store: STORE_BEHAVIORS,
  purchase: ['notOwned', 'owned'],
  notifications: ['off', 'on'],
  prompt: ['allow', 'deny'],
  photo: ['picked', 'denied', 'unavailable'],
  database: ['working', 'failingWrites', 'failingReads', 'unopenable', 'newer'],
  archive: ['fast', 'slow'],
  fontScale: ['1', '1.3', '2'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_VALUES;
type Outcome<Name extends OutcomeName> = (typeof OUTCOME_VALUES)[Name][number];

export const OUTCOME_NAMES = Object.keys(OUTCOME_VALUES) as OutcomeName[];

/** Outcomes live in localStorage, so they survive a reload and a browser test can set them. */
export function getOutcome<Name extends OutcomeName>(name: Name): Outcome<Name> {
  const values: readonly Outcome<Name>[] = OUTCOME_VALUES[name];
  return values.find((value) => value === localStorage.getItem(name)) ?? OUTCOME_VALUES[name][0];
}

export function setOutcome(name: OutcomeName, value: string): void {
  localStorage.setItem(name, value);
}
