import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerDatabaseError, prepareDatabase } from '../database/connection';
import { ensureSettings } from '../database/settings';
import { toLocalDate } from '../domain/calendar';
import { getInitialCurrencySymbol } from '../domain/currency';
import type { Instant, LocalDate } from '../domain/types';
import type { Platform } from '../platform';
import type { Database } from '../platform/database';
import { createTaskQueue, type TaskQueue } from './taskQueue';

export interface ServiceState {
  /** Increases whenever query results may have changed. */
  revision: number;
  /** Null until the first alert synchronization has read it. */
  hasNotificationPermission: boolean | null;
}

/** The first argument of every service. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  state: StoreApi<ServiceState>;
  /** Serializes alert synchronizations. */
  alertQueue: TaskQueue;
  /** Serializes file work, so that a cleanup never sees a photo that is not committed yet. */
  fileQueue: TaskQueue;
  /** The id of the only `PendingRestore` that can still be applied. */
  pendingRestoreId: string | null;
}

export type OpenResult =
  { status: 'ready'; context: ServiceContext } | { status: 'newerDatabase' | 'failed' };

function closeAfterFailure(database: Database | undefined): void {
  try {
    database?.close();
  } catch (error) {
    console.warn('Closing the database failed', error);
  }
}

/** Opens and migrates the database. A failure leaves the file as it is. */
export function openServiceContext(platform: Platform): OpenResult {
  let database: Database | undefined;
  try {
    database = platform.openDatabase();
    prepareDatabase(database);
    const { currencyCode, currencySymbol } = platform.device.getPreferences();
    ensureSettings(database, getInitialCurrencySymbol(currencyCode, currencySymbol));
  } catch (error) {
    console.warn('Opening the database failed', error);
    closeAfterFailure(database);
    return { status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed' };
  }
  const context: ServiceContext = {
    platform,
    database,
    state: createStore<ServiceState>(() => ({ revision: 0, hasNotificationPermission: null })),
    alertQueue: createTaskQueue(),
    fileQueue: createTaskQueue(),
    pendingRestoreId: null,
  };
  return { status: 'ready', context };
}

export function getNow(context: ServiceContext): Instant {
  return context.platform.device.getTime();
}

export function getToday(context: ServiceContext): LocalDate {
  return toLocalDate(getNow(context));
}

export function invalidateQueries(context: ServiceContext): void {
  context.state.setState(({ revision }) => ({ revision: revision + 1 }));
}
