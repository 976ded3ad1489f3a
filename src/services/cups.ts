import { v4 as createId } from 'uuid';

import { adjustStock, selectCupDefaults } from '../database/capsules';
import { deleteCupRow, findCup, insertCups, updateCupRow } from '../database/cupLogs';
import { calculateCostPerCup } from '../domain/cost';
import { UserFacingError } from '../domain/errors';
import { getCupTimeError, getDrankAt } from '../domain/logDate';
import type { CupLog, LocalDate, Method } from '../domain/types';
import { commitChange } from './commitChange';
import { getNow, type ServiceContext } from './context';

export interface LogCupOptions {
  /** Defaults to the capsule's default method. */
  method?: Method;
  /** Defaults to today. */
  date?: LocalDate;
}

/** Records one cup at the capsule's current cost, and takes a pod if there is one. */
export function logCup(
  context: ServiceContext,
  capsuleId: string,
  options: LogCupOptions = {},
): CupLog {
  const { database, platform } = context;
  const now = getNow(context);
  const drankAt = options.date ? getDrankAt(options.date, now) : now;
  const defaults = selectCupDefaults(database, capsuleId);
  const cup: CupLog = {
    id: createId(),
    capsuleId,
    drankAt,
    method: options.method ?? defaults.defaultMethod,
    costMinor: calculateCostPerCup(defaults, defaults.currencySymbol),
    createdAt: now,
    stockDecremented: defaults.stock > 0,
  };

  commitChange(
    context,
    () => {
      insertCups(database, [cup]);
      if (cup.stockDecremented) adjustStock(database, capsuleId, -1);
    },
    capsuleId,
  );

  platform.device.playHaptic();
  if (defaults.soundOn) platform.device.playCupSound();
  return cup;
}

/** Deletes a cup and returns its pod if it took one. Also the Undo; repeating it has no effect. */
export function deleteCup(context: ServiceContext, id: string): void {
  const { database } = context;
  const cup = findCup(database, id);
  if (!cup) return;
  commitChange(
    context,
    () => {
      deleteCupRow(database, id);
      if (cup.stockDecremented) adjustStock(database, cup.capsuleId, 1);
    },
    cup.capsuleId,
  );
}

export function updateCup(
  context: ServiceContext,
  id: string,
  { drankAt, method }: Pick<CupLog, 'drankAt' | 'method'>,
): void {
  const cup = findCup(context.database, id);
  if (!cup) throw new UserFacingError('This cup has been deleted.');
  const timeError = getCupTimeError(drankAt, cup.drankAt, getNow(context));
  if (timeError) throw new UserFacingError(timeError);
  commitChange(
    context,
    () => updateCupRow(context.database, id, { drankAt, method }),
    cup.capsuleId,
  );
}
