import * as fc from 'fast-check';

import {
  apportionTotal,
  calculatePercentChange,
  divideHalfUp,
  sumValues,
} from '../../src/domain/arithmetic';
import { MAX_PRICE_MINOR } from '../../src/domain/limits';
import { assertProperty } from './properties';

const amounts = fc.oneof(fc.nat(1000), fc.integer({ min: 0, max: MAX_PRICE_MINOR }));
const podCounts = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 19_800 }));
const weightLists = fc.array(podCounts, { minLength: 1, maxLength: 12 });

test('divideHalfUp agrees with exact integer arithmetic', () => {
  assertProperty(
    fc.property(amounts, podCounts, (dividend, divisor) => {
      const expected = (2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor));
      expect(divideHalfUp(dividend, divisor)).toBe(Number(expected));
    }),
  );
});

test('divideHalfUp rounds every exact half upwards', () => {
  assertProperty(
    fc.property(fc.nat(100_000), podCounts, (quotient, half) => {
      expect(divideHalfUp(quotient * 2 * half + half, 2 * half)).toBe(quotient + 1);
    }),
  );
});

test.each([
  [30, 50, 66.7],
  [50, 30, -40],
  [30, 30, 0],
  [16, 17, 6.3],
  [0, 50, null],
])('the change from %d to %d is %s percent', (base, value, expected) => {
  expect(calculatePercentChange(base, value)).toBe(expected);
});

test('apportioned parts add up to the total', () => {
  assertProperty(
    fc.property(amounts, weightLists, (total, weights) => {
      expect(sumValues(apportionTotal(total, weights))).toBe(total);
    }),
  );
});

test('each apportioned part is less than one unit from its exact share', () => {
  assertProperty(
    fc.property(amounts, weightLists, (total, weights) => {
      const weightSum = sumValues(weights);
      apportionTotal(total, weights).forEach((part, index) => {
        expect(Math.abs(part * weightSum - total * weights[index])).toBeLessThan(weightSum);
      });
    }),
  );
});

test('equal remainders favor the lower index', () => {
  expect(apportionTotal(100, [1, 1, 1])).toEqual([34, 33, 33]);
});
