import { useCallback, useRef } from 'react';

import { UserFacingError } from '../domain/errors';
import { useSheets } from './appContext';

export type Action = () => unknown;

/** Runs an action, shows its failure, and resolves to whether it succeeded. */
export type RunAction = (action: Action, failureTitle?: string) => Promise<boolean>;

const UNEXPECTED_FAILURE_MESSAGE =
  'Nothing was changed. Check that your phone has free space, then try again.';

export function useRunAction(): RunAction {
  const { showMessage } = useSheets();
  return useCallback(
    async (action, failureTitle = 'That could not be saved') => {
      try {
        await action();
        return true;
      } catch (error) {
        const isExpected = error instanceof UserFacingError;
        if (!isExpected) console.warn('A user action failed', error);
        void showMessage(failureTitle, isExpected ? error.message : UNEXPECTED_FAILURE_MESSAGE);
        return false;
      }
    },
    [showMessage],
  );
}

/** Ignores further submissions while one is running and after one has succeeded. */
export function useSubmitOnce(): (submit: () => Promise<boolean>) => Promise<boolean> {
  const isLocked = useRef(false);
  return useCallback(async (submit) => {
    if (isLocked.current) return false;
    isLocked.current = true;
    const didSucceed = await submit();
    isLocked.current = didSucceed;
    return didSucceed;
  }, []);
}
