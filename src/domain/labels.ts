import type { CapsuleType, Method, Verdict } from './types';

export const METHOD_LABELS: Record<Method, string> = {
  ristretto: 'Ristretto',
  espresso: 'Espresso',
  lungo: 'Lungo',
  americano: 'Americano',
  milk: 'With milk',
  iced: 'Iced',
};

export const CAPSULE_TYPE_LABELS: Record<CapsuleType, string> = {
  genuine: 'Genuine',
  compatible: 'Compatible',
};

export const VERDICT_LABELS: Record<Verdict, string> = {
  rebuy: 'Rebuy',
  none: 'Undecided',
  skip: 'Skip',
};

/** Returns `noun` with the regular English plural unless `count` is 1. */
export function pluralize(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** For example "1 cup" or "3 cups". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralize(count, noun)}`;
}

/** For example "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}
