import type { CupTotals, PurchaseTotals } from '../domain/cost';
import type { CupUsage } from '../domain/forecast';
import type { Capsule, Settings, TimeRange } from '../domain/types';
import type { Database } from '../platform/database';
import { insertRows, selectOne, updateRow, type StoredRow } from './statements';

// prettier-ignore
const COLUMNS = [
  'id', 'name', 'maker', 'type', 'defaultMethod', 'color', 'photoPath', 'status', 'verdict',
  'stock', 'alertDays', 'lastAlertAt', 'createdAt', 'sortIndex',
] as const;

/** Leaves out the totals, which are derived and not part of a `Capsule`. */
const SELECT_CAPSULES = `SELECT ${COLUMNS.join(', ')} FROM capsules`;

/** The tile order. `createdAt` and `id` decide between equal indexes from a backup. */
const TILE_ORDER = 'ORDER BY sortIndex, createdAt, id';

export type CapsuleWithUsage = Capsule & CupUsage & CupTotals & PurchaseTotals;

/** What the alert check reads. It runs after each cup, and each selected column costs time. */
export type AlertRow = CupUsage &
  Pick<Capsule, 'id' | 'name' | 'status' | 'stock' | 'alertDays' | 'lastAlertAt'> &
  Pick<StoredRow<Settings>, 'alertsOn'>;

export type CupDefaults = Pick<Capsule, 'stock' | 'defaultMethod'> &
  PurchaseTotals &
  Pick<StoredRow<Settings>, 'currencySymbol' | 'soundOn'>;

/** Selects `columns`, `recentCupCount` and `firstCupAt` of every capsule, or of the one with `id`. */
function selectWithUsage<Row>(
  database: Database,
  columns: string,
  { start, end }: TimeRange,
  id?: string,
): Row[] {
  const sql = `
    SELECT ${columns},
      (SELECT count(*) FROM cupLogs
        WHERE capsuleId = capsules.id AND drankAt >= ? AND drankAt < ?) AS recentCupCount,
      (SELECT min(drankAt) FROM cupLogs WHERE capsuleId = capsules.id) AS firstCupAt
    FROM capsules`;
  return id === undefined
    ? database.execute(`${sql} ${TILE_ORDER}`, [start, end])
    : database.execute(`${sql} WHERE id = ?`, [start, end, id]);
}

export function insertCapsules(database: Database, capsules: Capsule[]): void {
  insertRows(database, 'capsules', COLUMNS, capsules);
}

export function selectCapsule(database: Database, id: string): Capsule {
  return selectOne(database, `${SELECT_CAPSULES} WHERE id = ?`, [id]);
}

export function selectCapsules(database: Database): Capsule[] {
  return database.execute(`${SELECT_CAPSULES} ${TILE_ORDER}`);
}

/** Every capsule, or at most the one with `id`. `paceWindow` bounds `recentCupCount`. */
export function selectCapsulesWithUsage(
  database: Database,
  paceWindow: TimeRange,
  id?: string,
): CapsuleWithUsage[] {
  return selectWithUsage(database, '*', paceWindow, id);
}

export function selectAlertRows(
  database: Database,
  paceWindow: TimeRange,
  id?: string,
): AlertRow[] {
  const columns = `id, name, status, stock, alertDays, lastAlertAt, cupCount,
    (SELECT alertsOn FROM settings) AS alertsOn`;
  return selectWithUsage(database, columns, paceWindow, id);
}

/** Everything that logging a cup of the capsule depends on, in one statement. */
export function selectCupDefaults(database: Database, id: string): CupDefaults {
  return selectOne(
    database,
    `SELECT stock, defaultMethod, pods, pricePaidMinor, currencySymbol, soundOn
     FROM capsules CROSS JOIN settings WHERE id = ?`,
    [id],
  );
}

export function selectNextSortIndex(database: Database): number {
  const sql = 'SELECT ifnull(max(sortIndex) + 1, 0) AS sortIndex FROM capsules';
  return selectOne<{ sortIndex: number }>(database, sql).sortIndex;
}

export function updateCapsuleRow(database: Database, id: string, changes: Partial<Capsule>): void {
  updateRow(database, 'capsules', changes, id);
}

/** Adds `podDelta`, which can be negative, to the stock and stops at 0. */
export function adjustStock(database: Database, id: string, podDelta: number): void {
  database.execute('UPDATE capsules SET stock = max(0, stock + ?) WHERE id = ?', [podDelta, id]);
}

/** Foreign keys cascade the deletion to the capsule's cups, restocks and ratings. */
export function deleteCapsuleRow(database: Database, id: string): void {
  database.execute('DELETE FROM capsules WHERE id = ?', [id]);
}

export function deleteAllCapsules(database: Database): void {
  database.execute('DELETE FROM capsules');
}
