import { moveCapsule } from '../../src/services/capsules';
import {
  buyUnlock,
  loadUnlockPrice,
  refreshEntitlement,
  restorePurchases,
} from '../../src/services/entitlement';
import { loadSettings } from '../../src/services/queries/settings';
import { addCapsules, openContext, unlock } from '../support/fixtures';
import { listActiveNames } from './helpers';

let context;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  context = openContext();
  ({ billing } = context.platform);
});

afterEach(() => jest.useRealTimers());

function isUnlocked() {
  return loadSettings(context).unlocked;
}

function resolveAfter(milliseconds, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), milliseconds));
}

test('the price comes from the store', async () => {
  expect(await loadUnlockPrice(context)).toBe('€4.99');
});

test('a purchase unlocks', async () => {
  expect(await buyUnlock(context)).toBe('purchased');
  expect(isUnlocked()).toBe(true);
});

test.each([
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
  ['failure', 'unavailable'],
  ['unavailable', 'unavailable'],
])('buying with store behavior %j gives %j and stays locked', async (behavior, outcome) => {
  billing.behavior = behavior;

  expect(await buyUnlock(context)).toBe(outcome);
  expect(isUnlocked()).toBe(false);
});

test.each([
  ['loading the price', loadUnlockPrice, null],
  ['buying', buyUnlock, 'unavailable'],
  ['restoring', restorePurchases, { entitlement: 'unknown', archivedNames: [] }],
])('%s times out after exactly 15 seconds', async (_, request, expected) => {
  billing.behavior = 'slow';
  const onResult = jest.fn();
  request(context).then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith(expected);
});

test('no payment sheet opens after the timeout', async () => {
  billing.behavior = 'slow';
  billing.buy = jest.fn(billing.buy);

  void buyUnlock(context);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(billing.buy).not.toHaveBeenCalled();
});

test('a purchase after two minutes in the payment sheet unlocks', async () => {
  billing.buy = () => resolveAfter(120_000, 'purchased');

  const outcome = buyUnlock(context);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await outcome).toBe('purchased');
  expect(isUnlocked()).toBe(true);
});

test('a pending purchase unlocks once it is approved', async () => {
  billing.behavior = 'pending';
  await buyUnlock(context);

  billing.approvePurchase();
  await refreshEntitlement(context);

  expect(isUnlocked()).toBe(true);
});

test.each([
  [true, 'owned'],
  [false, 'notOwned'],
])('restoring purchases with isOwned %s reports %j', async (isOwned, entitlement) => {
  billing.isOwned = isOwned;

  expect(await restorePurchases(context)).toEqual({ entitlement, archivedNames: [] });
  expect(isUnlocked()).toBe(isOwned);
});

test('a "not owned" from before a purchase does not revoke it', async () => {
  billing.isUnlocked = () => resolveAfter(1000, 'notOwned');
  const refresh = refreshEntitlement(context);

  await buyUnlock(context);
  await jest.advanceTimersByTimeAsync(1000);
  await refresh;

  expect(isUnlocked()).toBe(true);
});

describe('unlocked with 10 active capsules', () => {
  let ids;

  beforeEach(async () => {
    await unlock(context);
    ids = await addCapsules(context, 10);
  });

  test.each([
    ['an unknown entitlement', async () => 'unknown'],
    ['a store error', () => Promise.reject(new Error('offline'))],
  ])('%s changes nothing', async (_, queryStore) => {
    billing.isUnlocked = queryStore;

    expect(await refreshEntitlement(context)).toEqual({
      entitlement: 'unknown',
      archivedNames: [],
    });
    expect(isUnlocked()).toBe(true);
    expect(listActiveNames(context)).toHaveLength(10);
  });

  test('a refund locks and archives the capsules beyond the first 8 tiles', async () => {
    moveCapsule(context, ids[9], 0);
    billing.refundPurchase();

    const { archivedNames } = await refreshEntitlement(context);

    expect(archivedNames).toEqual(['Capsule 8', 'Capsule 9']);
    expect(listActiveNames(context)).toHaveLength(8);
    expect(isUnlocked()).toBe(false);
  });
});
