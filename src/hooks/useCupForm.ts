import { useState } from 'react';

import { toInstant, toLocalDate, toLocalTime } from '../domain/calendar';
import { getCupTimeError } from '../domain/logDate';
import type { Instant, Method } from '../domain/types';
import { getNow } from '../services/context';
import { deleteCup, updateCup } from '../services/cups';
import { useServices, useSheets, useShowSnackbar } from './appContext';
import type { SheetProps } from './sheetTypes';
import { useRunAction } from './useAction';
import { useSheetDiscardGuard } from './useDiscardGuard';

export interface CupForm {
  drankAt: Instant;
  method: Method;
  timeError: string | undefined;
  setTime(time: Date): void;
  setMethod(method: Method): void;
  save(): void;
  remove(): void;
  rate(): void;
}

export function useCupForm({
  params: { cup, capsule },
  close,
  setDirty,
}: SheetProps<'cup'>): CupForm {
  const services = useServices();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const { askToDelete, openSheet } = useSheets();
  const [drankAt, setDrankAt] = useState(cup.drankAt);
  const [method, setMethod] = useState(cup.method);
  const isDirty = drankAt !== cup.drankAt || method !== cup.method;
  const timeError = getCupTimeError(drankAt, cup.drankAt, getNow(services));
  useSheetDiscardGuard(isDirty, setDirty);

  /** Takes only the wall-clock time from the picker; the cup stays on its date. */
  function setTime(time: Date): void {
    const isOriginalTime = toLocalTime(time.getTime()) === toLocalTime(cup.drankAt);
    const date = toLocalDate(cup.drankAt);
    setDrankAt(isOriginalTime ? cup.drankAt : toInstant(date, time.getHours(), time.getMinutes()));
  }

  function save(): void {
    if (timeError) return;
    updateCup(services, cup.id, { drankAt, method });
    close();
  }

  async function remove(): Promise<void> {
    const isConfirmed = await askToDelete(
      'Delete this cup?',
      cup.stockDecremented
        ? 'Its pod goes back into stock.'
        : 'It was logged at stock 0, so the stock stays as it is.',
    );
    if (!isConfirmed) return;
    deleteCup(services, cup.id);
    close();
    showSnackbar('Cup deleted');
  }

  function rate(): void {
    // With unsaved changes, this sheet stays underneath and returns after the rating.
    if (!isDirty) close();
    void openSheet('rate', { capsule, method });
  }

  return {
    drankAt,
    method,
    timeError,
    setTime,
    setMethod,
    rate,
    save: () => void runAction(save),
    remove: () => void runAction(remove),
  };
}
