import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppNavigation, useSheets } from './appContext';

/** Asks before a screen with unsaved input is left. Returns a function that disables the guard. */
export function useScreenDiscardGuard(isDirty: boolean): () => void {
  const navigation = useAppNavigation();
  const { askToDiscard } = useSheets();
  const isDisabled = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isDisabled.current = true;
  };
}

/** Asks before a sheet with unsaved input is dismissed. */
export function useSheetDiscardGuard(isDirty: boolean, setDirty: (isDirty: boolean) => void): void {
  useEffect(() => {
    setDirty(isDirty);
  }, [isDirty, setDirty]);
}
