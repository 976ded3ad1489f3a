import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { setCapsuleStatus } from '../services/capsules';
import { loadActiveCapsules } from '../services/queries/capsules';
import { loadSettings } from '../services/queries/settings';
import { useAppNavigation, useServices, useSheets } from './appContext';
import { useRunAction } from './useAction';
import { STORE_UNAVAILABLE, usePurchases, useUnlockPrice, type Purchases } from './usePurchases';
import { useQuery } from './useQuery';

export interface Unlock extends Purchases {
  price: string | null;
  isPriceLoading: boolean;
  archiveInstead(): void;
}

export function useUnlock(): Unlock {
  const services = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { openSheet } = useSheets();
  const purchases = usePurchases();
  const { price, reloadPrice } = useUnlockPrice();
  const { unlocked } = useQuery(loadSettings);

  // Watching the flag also covers a purchase that completes late or is approved elsewhere.
  useFocusEffect(
    useCallback(() => {
      if (unlocked) navigation.goBack();
    }, [unlocked, navigation]),
  );

  async function archiveInstead(): Promise<void> {
    const capsuleId = await openSheet('capsulePicker', {
      title: 'Archive a capsule',
      subtitle: 'It leaves Today and keeps its history.',
      groups: [{ capsules: loadActiveCapsules(services) }],
    });
    if (!capsuleId) return;
    setCapsuleStatus(services, capsuleId, 'archived');
    navigation.goBack();
  }

  function startTask(task: () => void): void {
    if (price === null) reloadPrice();
    task();
  }

  const isPriceMissing = price === null && !purchases.runningTask;
  return {
    ...purchases,
    notice: purchases.notice ?? (isPriceMissing ? STORE_UNAVAILABLE : null),
    buy: () => startTask(purchases.buy),
    restore: () => startTask(purchases.restore),
    price: price ?? null,
    isPriceLoading: price === undefined,
    archiveInstead: () => void runAction(archiveInstead),
  };
}
