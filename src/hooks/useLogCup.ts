import { useCallback } from 'react';

import { resolveLogDate } from '../domain/logDate';
import type { Method } from '../domain/types';
import { getToday } from '../services/context';
import { deleteCup, logCup } from '../services/cups';
import { useEnvironment, useSheets, useShowSnackbar, useStores } from './appContext';
import { useRunAction } from './useAction';

/** Logs a cup on the date chip's date and offers Undo. Resolves to whether the cup was logged. */
export type LogCup = (capsuleId: string, capsuleName: string, method?: Method) => Promise<boolean>;

export function useLogCup(): LogCup {
  const { services, uiStore } = useStores();
  const { formatter } = useEnvironment();
  const { openSheet } = useSheets();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();

  return useCallback(
    (capsuleId, capsuleName, method) =>
      runAction(() => {
        // Read at the moment of the tap, because the day may have changed since the last render.
        const today = getToday(services);
        const date = resolveLogDate(uiStore.getState().logDateSelection, today);
        const cup = logCup(services, capsuleId, { method, date });

        function undoCup(): void {
          deleteCup(services, cup.id);
          showSnackbar(`${capsuleName} removed`);
        }

        const undo = { label: 'Undo', onPress: () => void runAction(undoCup) };
        if (cup.stockDecremented) {
          const dateSuffix =
            date === today ? '' : ` · ${formatter.formatRelativeDate(date, today)}`;
          showSnackbar(`${capsuleName} logged${dateSuffix}`, [undo]);
        } else {
          const restock = {
            label: 'Restock',
            onPress: () => void openSheet('restock', { capsuleId, capsuleName }),
          };
          showSnackbar('Stock is 0 — add a restock?', [undo, restock]);
        }
      }, 'The cup could not be logged'),
    [services, uiStore, formatter, openSheet, showSnackbar, runAction],
  );
}
