import { useCallback, useEffect, useState } from 'react';

import { joinNames } from '../domain/labels';
import { FREE_ACTIVE_CAPSULE_LIMIT } from '../domain/limits';
import type { Entitlement, PurchaseOutcome } from '../platform/billing';
import { buyUnlock, loadUnlockPrice, restorePurchases } from '../services/entitlement';
import { useServices, useSheets, useShowSnackbar } from './appContext';
import { useRunAction } from './useAction';

export interface StoreNotice {
  message: string;
  isError: boolean;
}

export interface Purchases {
  runningTask: 'buy' | 'restore' | null;
  notice: StoreNotice | null;
  buy(): void;
  restore(): void;
}

export const STORE_UNAVAILABLE: StoreNotice = {
  message: 'Store unavailable, try again.',
  isError: true,
};

const OUTCOME_NOTICES: Partial<Record<PurchaseOutcome | Entitlement, StoreNotice>> = {
  unavailable: STORE_UNAVAILABLE,
  unknown: STORE_UNAVAILABLE,
  pending: {
    message: 'Your purchase is waiting for approval. Tazzina unlocks as soon as it goes through.',
    isError: false,
  },
  notOwned: { message: 'No purchase was found for this store account.', isError: false },
};

export function describeArchivedCapsules(names: string[]): string {
  return `The free version has ${FREE_ACTIVE_CAPSULE_LIMIT} active capsules. Archived, with all history kept in the Drawer: ${joinNames(names)}.`;
}

/** Tells the user which capsules a lost unlock archived, if any. */
export function useReportLostUnlock(): (archivedNames: string[]) => void {
  const { showMessage } = useSheets();
  return useCallback(
    (archivedNames) => {
      if (archivedNames.length === 0) return;
      void showMessage('The unlock is no longer active', describeArchivedCapsules(archivedNames));
    },
    [showMessage],
  );
}

/** `price` is undefined while loading, and null when the store is unavailable. */
export function useUnlockPrice(): { price: string | null | undefined; reloadPrice: () => void } {
  const services = useServices();
  const [price, setPrice] = useState<string | null>();
  const isLoading = price === undefined;
  useEffect(() => {
    if (isLoading) void loadUnlockPrice(services).then(setPrice);
  }, [services, isLoading]);
  return { price, reloadPrice: () => setPrice(undefined) };
}

export function usePurchases(): Purchases {
  const services = useServices();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const reportLostUnlock = useReportLostUnlock();
  const [runningTask, setRunningTask] = useState<Purchases['runningTask']>(null);
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  async function runTask(
    task: 'buy' | 'restore',
    callStore: () => Promise<PurchaseOutcome | Entitlement>,
  ): Promise<void> {
    if (runningTask) return;
    setRunningTask(task);
    setNotice(null);
    await runAction(async () => setNotice(OUTCOME_NOTICES[await callStore()] ?? null));
    setRunningTask(null);
  }

  async function restore(): Promise<Entitlement> {
    const { entitlement, archivedNames } = await restorePurchases(services);
    if (entitlement === 'owned') showSnackbar('Purchase restored');
    reportLostUnlock(archivedNames);
    return entitlement;
  }

  return {
    runningTask,
    notice,
    buy: () => void runTask('buy', () => buyUnlock(services)),
    restore: () => void runTask('restore', restore),
  };
}
