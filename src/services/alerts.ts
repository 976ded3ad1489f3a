import { selectAlertRows, updateCapsuleRow } from '../database/capsules';
import { composeAlert, decideAlert, isAlertPending, type AlertSubject } from '../domain/alerts';
import { forecastStock, getPaceWindow } from '../domain/forecast';
import { getNow, getToday, type ServiceContext } from './context';

async function reconcileCapsule(
  context: ServiceContext,
  capsule: AlertSubject & { id: string },
  canNotify: boolean,
  isScheduled: boolean,
): Promise<void> {
  const { database, platform } = context;
  const { id, lastAlertAt } = capsule;
  const now = getNow(context);
  const decision = decideAlert(capsule, canNotify, now);

  if (decision.action === 'schedule') {
    const { fireAt } = decision;
    // Scheduling comes first: an alert that could not be scheduled must not count as sent.
    await platform.notifications.schedule({ id, fireAt, ...composeAlert(capsule) });
    if (fireAt !== lastAlertAt) updateCapsuleRow(database, id, { lastAlertAt: fireAt });
  } else if (decision.action === 'cancel') {
    if (isAlertPending(lastAlertAt, now)) updateCapsuleRow(database, id, { lastAlertAt: null });
    if (isScheduled) await platform.notifications.cancel(id);
  }
}

async function reconcileAlerts(context: ServiceContext, capsuleId?: string): Promise<void> {
  const { database, state } = context;
  const { notifications } = context.platform;
  const hasPermission = await notifications.hasPermission();
  if (hasPermission !== state.getState().hasNotificationPermission) {
    state.setState({ hasNotificationPermission: hasPermission });
  }
  const scheduledIds = await notifications.listScheduledIds();

  const today = getToday(context);
  const capsules = selectAlertRows(database, getPaceWindow(today), capsuleId);
  const deletedIds = scheduledIds
    .filter((id) => capsuleId === undefined || id === capsuleId)
    .filter((id) => !capsules.some((capsule) => capsule.id === id));

  for (const id of deletedIds) await notifications.cancel(id).catch(reportFailure);
  for (const capsule of capsules) {
    const subject = { ...capsule, forecast: forecastStock(capsule, today) };
    const canNotify = hasPermission && capsule.alertsOn === 1;
    const isScheduled = scheduledIds.includes(capsule.id);
    await reconcileCapsule(context, subject, canNotify, isScheduled).catch(reportFailure);
  }
}

function reportFailure(error: unknown): void {
  console.warn('Synchronizing low-stock alerts failed', error);
}

/**
 * Makes the scheduled notifications agree with the database, for one capsule or for all. It never
 * rejects: whatever fails is retried by the next synchronization.
 */
export function syncLowStockAlerts(context: ServiceContext, capsuleId?: string): Promise<void> {
  return context.alertQueue.enqueue(() => reconcileAlerts(context, capsuleId)).catch(reportFailure);
}

/**
 * Cancels every scheduled notification, then synchronizes. After a restore, a notification of the
 * replaced data would otherwise pass for an alert that the system is about to deliver.
 */
export function rebuildLowStockAlerts(context: ServiceContext): Promise<void> {
  const { notifications } = context.platform;
  context.alertQueue
    .enqueue(async () => {
      for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
    })
    .catch(reportFailure);
  return syncLowStockAlerts(context);
}
