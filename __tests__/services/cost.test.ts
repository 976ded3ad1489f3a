import { setCapsuleStatus } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { loadCost } from '../../src/services/queries/cost';
import { updateSettings } from '../../src/services/settings';
import { addCapsule, addPack, openContext, selectRows } from '../support/fixtures';

let context;

beforeEach(() => {
  context = openContext();
});

function addPricedCapsule(type, packPriceMinor) {
  return addCapsule(context, { type, podsPerPack: 10, packPriceMinor });
}

test('capsules are sorted by cost per cup, with unpriced ones last', async () => {
  for (const priceMinor of [null, 500, 0, 300]) await addPricedCapsule('genuine', priceMinor);

  expect(loadCost(context).capsules.map((capsule) => capsule.costPerCupMinor)).toEqual([
    0,
    30,
    50,
    null,
  ]);
});

test('the averages include archived capsules', async () => {
  setCapsuleStatus(context, await addPricedCapsule('genuine', 500), 'archived');
  await addPricedCapsule('compatible', 300);

  expect(loadCost(context).comparison).toMatchObject({
    differenceMinor: 20,
    differencePercent: 66.7,
  });
});

test('savings count only the priced compatible cups', async () => {
  logCup(context, await addPricedCapsule('genuine', 500));
  const compatibleId = await addPricedCapsule('compatible', null);
  logCup(context, compatibleId);
  addPack(context, compatibleId, 300);
  logCup(context, compatibleId);
  logCup(context, compatibleId);

  expect(loadCost(context).savings).toEqual({ amountMinor: 40, cupCount: 2 });
});

test('there are no savings without a genuine price', async () => {
  logCup(context, await addPricedCapsule('compatible', 300));

  expect(loadCost(context).savings).toBeNull();
});

test('a symbol without decimals rounds the cost per cup and rewrites no amount', async () => {
  logCup(context, await addPricedCapsule('genuine', 845_00));

  updateSettings(context, { currencySymbol: '¥' });

  expect(loadCost(context).capsules[0].costPerCupMinor).toBe(85_00);
  expect(selectRows(context, 'cupLogs')).toMatchObject([{ costMinor: 84_50 }]);
  expect(selectRows(context, 'restocks')).toMatchObject([{ pricePaidMinor: 845_00 }]);
});
