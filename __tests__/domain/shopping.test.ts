import { estimatePrice, selectCapsulesToBuy, suggestPacks } from '../../src/domain/shopping';

function buildCandidate({ cupsPerDay = 2, isLow = false, podsPerPack = 10, ...fields }) {
  const warningPace = cupsPerDay === null ? null : { cupCount: cupsPerDay * 14, dayCount: 14 };
  const lastRestock = podsPerPack === null ? null : { podsPerPack };
  return {
    status: 'active',
    verdict: 'none',
    forecast: { warningPace, isLow },
    lastRestock,
    ...fields,
  };
}

function selectStocks(candidates, horizonDays) {
  return selectCapsulesToBuy(candidates.map(buildCandidate), horizonDays).map(({ stock }) => stock);
}

test.each([
  ['2 cups a day, stock 8 and packs of 10', { stock: 8 }, 6],
  ['an exact multiple of the pack size', { stock: 10 }, 5],
  ['the last pack size', { stock: 8, podsPerPack: 50 }, 2],
  ['packs of 10 without a restock', { stock: 8, podsPerPack: null }, 6],
  ['enough stock', { stock: 100 }, 1],
  ['no pace', { stock: 0, cupsPerDay: null }, 1],
  ['more than one restock can hold', { stock: 0, cupsPerDay: 5, podsPerPack: 1 }, 99],
])('the suggestion for 30 days with %s', (_, fields, expectedPacks) => {
  expect(suggestPacks(buildCandidate(fields), 30)).toBe(expectedPacks);
});

test('the list holds what runs out within the horizon, soonest first', () => {
  expect(
    selectStocks([{ stock: 29 }, { stock: 28 }, { stock: 3, cupsPerDay: 0.5 }, { stock: 8 }], 14),
  ).toEqual([8, 3, 28]);
});

test('a capsule that is out of stock is listed even without a pace', () => {
  expect(
    selectStocks(
      [
        { stock: 0, cupsPerDay: null },
        { stock: 1, cupsPerDay: null },
      ],
      14,
    ),
  ).toEqual([0]);
});

test('a low capsule is listed even beyond the horizon', () => {
  expect(selectStocks([{ stock: 50, isLow: true }], 14)).toEqual([50]);
});

test.each([{ verdict: 'skip' }, { status: 'archived' }])(
  'a capsule with %j is not listed',
  (fields) => {
    expect(selectStocks([{ stock: 0, ...fields }], 14)).toEqual([]);
  },
);

test('the estimate scales the last price without rounding the price per pod', () => {
  expect(estimatePrice({ pricePaidMinor: 449, pods: 10 }, 60, '€')).toBe(2694);
});

test('there is no estimate without a restock', () => {
  expect(estimatePrice(null, 10, '€')).toBeNull();
});
