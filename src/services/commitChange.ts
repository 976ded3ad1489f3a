import { runInTransaction } from '../database/statements';
import { syncLowStockAlerts } from './alerts';
import { invalidateQueries, type ServiceContext } from './context';

/**
 * Runs one user action in one transaction, then refreshes the screens and starts the alert
 * synchronization. `capsuleId` limits that synchronization when only one capsule is affected.
 */
export function commitChange<Result>(
  context: ServiceContext,
  change: () => Result,
  capsuleId?: string,
): Result {
  const result = runInTransaction(context.database, change);
  invalidateQueries(context);
  void syncLowStockAlerts(context, capsuleId);
  return result;
}
