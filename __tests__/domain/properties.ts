import * as fc from 'fast-check';

/** Checks a fast-check property with a fixed seed, so that each run tests the same cases. */
export function assertProperty(property, numRuns = 300) {
  return fc.assert(property, { seed: 20_270_111, numRuns });
}
