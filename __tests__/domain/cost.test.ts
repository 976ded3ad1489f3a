import { calculateCostPerCup, calculateSavings, compareCosts } from '../../src/domain/cost';

function compareCostLists(genuineCosts, compatibleCosts, currencySymbol = '€') {
  const capsules = [
    ...genuineCosts.map((costPerCupMinor) => ({ type: 'genuine', costPerCupMinor })),
    ...compatibleCosts.map((costPerCupMinor) => ({ type: 'compatible', costPerCupMinor })),
  ];
  return compareCosts(capsules, currencySymbol);
}

test.each([
  [105, 10, '€', 11],
  [104, 10, '€', 10],
  [700, 20, '€', 35],
  [0, 10, '€', 0],
  [0, 0, '€', null],
  [845_00, 10, '¥', 85_00],
  [844_00, 10, '₩', 84_00],
])('%d for %d pods in %s costs %s a cup', (pricePaidMinor, pods, symbol, expected) => {
  expect(calculateCostPerCup({ pricePaidMinor, pods }, symbol)).toBe(expected);
});

test('0.50 against 0.30 differs by 0.20, which is 66.7%', () => {
  expect(compareCostLists([50], [30])).toMatchObject({
    differenceMinor: 20,
    differencePercent: 66.7,
  });
});

test('each average is rounded half-up before the subtraction', () => {
  expect(compareCostLists([50, 51], [30, 30, 31])).toMatchObject({
    genuine: { averageMinor: 51 },
    compatible: { averageMinor: 30 },
    differenceMinor: 21,
  });
});

test('averages in a currency without decimals are whole units', () => {
  expect(compareCostLists([80_00, 85_00], [], '¥').genuine.averageMinor).toBe(83_00);
});

test('an unpriced capsule is left out of the average', () => {
  expect(compareCostLists([50, null], []).genuine).toEqual({ averageMinor: 50, capsuleCount: 1 });
});

test('a type without a price gives no difference', () => {
  expect(compareCostLists([50], [null])).toMatchObject({
    compatible: null,
    differenceMinor: null,
    differencePercent: null,
  });
});

test('a compatible average of 0 gives a difference without a percentage', () => {
  expect(compareCostLists([50], [0])).toMatchObject({
    differenceMinor: 50,
    differencePercent: null,
  });
});

test('the difference is negative when genuine is cheaper', () => {
  expect(compareCostLists([30], [40])).toMatchObject({
    differenceMinor: -10,
    differencePercent: -25,
  });
});

test.each([
  [50, 40],
  [20, -20],
])('two priced cups for 0.60 against a genuine average of %d save %d', (averageMinor, expected) => {
  expect(calculateSavings({ cupCount: 5, pricedCupCount: 2, spendMinor: 60 }, averageMinor)).toBe(
    expected,
  );
});
