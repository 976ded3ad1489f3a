import { jest } from '@jest/globals';
import { Platform } from 'react-native';

export type PlatformOs = 'ios' | 'android';

/** Lasts until the next call or `jest.restoreAllMocks`. */
export function setPlatformOs(os: PlatformOs): void {
  jest.replaceProperty(Platform, 'OS', os);
}
