import { afterEach, describe, expect, it, jest } from '@jest/globals';

import type {
  StoreBillingModule,
  StorePurchase,
  StorePurchaseResult,
} from '../../modules/store-billing';
import { createBilling } from '../../src/platform/native/billing';

const NEW_PLAY_PURCHASE: StorePurchase = { state: 'purchased', unacknowledgedToken: 'token' };
const STORE_ERROR = new Error('Store error');

function createStore(purchases: StorePurchase[] = []) {
  return {
    loadPrice: jest.fn<StoreBillingModule['loadPrice']>(),
    purchase: jest.fn<StoreBillingModule['purchase']>(),
    listPurchases: jest.fn<StoreBillingModule['listPurchases']>(async () => purchases),
    acknowledge: jest.fn(async (_token: string) => {}),
    synchronize: jest.fn(async () => {}),
    addListener: jest.fn<StoreBillingModule['addListener']>(),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('getPrice', () => {
  it('loads the price of the unlock product', async () => {
    const store = createStore();
    store.loadPrice.mockResolvedValue('4,99 €');

    expect(await createBilling(store).getPrice()).toBe('4,99 €');
    expect(store.loadPrice).toHaveBeenCalledWith('app.tazzina.unlock');
  });
});

describe('isUnlocked', () => {
  it.each<[StorePurchase['state'][], string]>([
    [[], 'notOwned'],
    [['purchased'], 'owned'],
    [['pending'], 'notOwned'],
    [['unverified'], 'unknown'],
    [['unverified', 'purchased'], 'owned'],
  ])('maps the purchase states %j to %s', async (states, expectedEntitlement) => {
    const store = createStore(states.map((state) => ({ state })));

    expect(await createBilling(store).isUnlocked()).toBe(expectedEntitlement);
  });

  it('is unknown when the query fails', async () => {
    const store = createStore();
    store.listPurchases.mockRejectedValue(STORE_ERROR);

    expect(await createBilling(store).isUnlocked()).toBe('unknown');
  });

  it('does not prompt for sign-in', async () => {
    const store = createStore();

    await createBilling(store).isUnlocked();

    expect(store.synchronize).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  it('follows a purchase', async () => {
    const store = createStore([NEW_PLAY_PURCHASE]);
    store.purchase.mockResolvedValue('purchased');

    await createBilling(store).buy();

    expect(store.acknowledge.mock.calls).toEqual([['token']]);
  });

  it.each<StorePurchase>([
    { state: 'pending', unacknowledgedToken: 'token' },
    { state: 'purchased', unacknowledgedToken: null },
  ])('skips %j', async (purchase) => {
    const store = createStore([purchase]);

    await createBilling(store).isUnlocked();

    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  it('is retried by the next query after a failure, which does not affect the entitlement', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const store = createStore([NEW_PLAY_PURCHASE]);
    store.acknowledge.mockRejectedValueOnce(STORE_ERROR);
    const billing = createBilling(store);

    expect(await billing.isUnlocked()).toBe('owned');
    await billing.isUnlocked();

    expect(store.acknowledge).toHaveBeenCalledTimes(2);
  });
});

describe('buy', () => {
  it.each<[StorePurchaseResult, string]>([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'unavailable'],
  ])('maps the store result %s to %s', async (result, expectedOutcome) => {
    const store = createStore();
    store.purchase.mockResolvedValue(result);

    expect(await createBilling(store).buy()).toBe(expectedOutcome);
  });

  it.each<[StorePurchase[], string]>([
    [[{ state: 'purchased' }], 'purchased'],
    [[{ state: 'pending' }], 'pending'],
    [[], 'unavailable'],
  ])('maps alreadyOwned with the purchases %j to %s', async (purchases, expectedOutcome) => {
    const store = createStore(purchases);
    store.purchase.mockResolvedValue('alreadyOwned');

    expect(await createBilling(store).buy()).toBe(expectedOutcome);
  });

  it('is unavailable when the store rejects', async () => {
    const store = createStore();
    store.purchase.mockRejectedValue(STORE_ERROR);

    expect(await createBilling(store).buy()).toBe('unavailable');
  });

  it('reports a purchase even when the following query fails', async () => {
    const store = createStore();
    store.purchase.mockResolvedValue('purchased');
    store.listPurchases.mockRejectedValue(STORE_ERROR);

    expect(await createBilling(store).buy()).toBe('purchased');
  });
});

describe('restore', () => {
  it('finds a purchase that the synchronization loads', async () => {
    const store = createStore();
    store.synchronize.mockImplementation(async () => {
      store.listPurchases.mockResolvedValue([{ state: 'purchased' }]);
    });

    expect(await createBilling(store).restore()).toBe('owned');
  });

  it('only queries on a store without synchronize', async () => {
    const store = { ...createStore(), synchronize: undefined };

    expect(await createBilling(store).restore()).toBe('notOwned');
  });

  it.each<[StorePurchase[], string]>([
    [[{ state: 'purchased' }], 'owned'],
    [[], 'unknown'],
  ])('maps the purchases %j to %s after a failed synchronization', async (purchases, expected) => {
    const store = createStore(purchases);
    store.synchronize.mockRejectedValue(STORE_ERROR);

    expect(await createBilling(store).restore()).toBe(expected);
  });
});

describe('subscribe', () => {
  it('forwards store events until it is unsubscribed', () => {
    const store = createStore();
    const storeListeners = new Set<() => void>();
    store.addListener.mockImplementation((_eventName, storeListener) => {
      storeListeners.add(storeListener);
      return { remove: () => storeListeners.delete(storeListener) };
    });
    const emitEvent = () => storeListeners.forEach((storeListener) => storeListener());
    const listener = jest.fn();

    const unsubscribe = createBilling(store).subscribe(listener);
    emitEvent();
    unsubscribe();
    emitEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
