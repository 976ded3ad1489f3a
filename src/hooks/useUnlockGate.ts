import { ActiveLimitError } from '../domain/errors';
import type { UnlockReason } from '../navigation/types';
import { useAppNavigation } from './appContext';
import { useRunAction, type Action } from './useAction';

export interface UnlockGate {
  /** Opens Unlock and resolves when the user is back, with or without a purchase. */
  openUnlockScreen(reason: UnlockReason): Promise<void>;
  /** Like `runAction`. At the active limit it opens Unlock, then tries `action` once more. */
  runWithinLimit(action: Action): Promise<boolean>;
}

async function tryWithinLimit(action: Action): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    if (error instanceof ActiveLimitError) return false;
    throw error;
  }
}

export function useUnlockGate(): UnlockGate {
  const navigation = useAppNavigation();
  const runAction = useRunAction();

  function openUnlockScreen(reason: UnlockReason): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Unlock', { reason });
    });
  }

  async function runWithinLimit(action: Action): Promise<boolean> {
    let didSucceed = false;
    await runAction(async () => {
      didSucceed = await tryWithinLimit(action);
      if (didSucceed) return;
      await openUnlockScreen('limit');
      didSucceed = await tryWithinLimit(action);
    });
    return didSucceed;
  }

  return { openUnlockScreen, runWithinLimit };
}
