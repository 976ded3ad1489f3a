import type { CupTotals, PurchaseTotals } from '../domain/cost';
import type { CupUsage } from '../domain/forecast';
import type { Capsule, TimeRange } from '../domain/types';
import type { Database } from '../platform/database';
import { insertRows, selectOne, updateRow } from './statements';

// prettier-ignore
const COLUMNS = [
  'id', 'name', 'maker', 'type', 'defaultMethod', 'color', 'photoPath', 'status', 'verdict',
  'stock', 'alertDays', 'lastAlertAt', 'createdAt', 'sortIndex',
] as const;

/** The tile order. `createdAt` and `id` decide between equal indexes from a backup. */
const TILE_ORDER = 'ORDER BY sortIndex, createdAt, id';

export type CapsuleWithUsage = Capsule & CupUsage & CupTotals & PurchaseTotals;

const SELECT_WITH_USAGE = `
  SELECT capsules.*, cupCount, pricedCupCount, spendMinor, pods, pricePaidMinor,
    (SELECT count(*) FROM cupLogs
      WHERE capsuleId = capsules.id AND drankAt >= ? AND drankAt < ?) AS recentCupCount,
    (SELECT min(drankAt) FROM cupLogs WHERE capsuleId = capsules.id) AS firstCupAt
  FROM capsules JOIN capsuleTotals ON capsuleId = capsules.id`;

export function insertCapsules(database: Database, capsules: Capsule[]): void {
  insertRows(database, 'capsules', COLUMNS, capsules);
}

export function selectCapsule(database: Database, id: string): Capsule {
  return selectOne(database, 'SELECT * FROM capsules WHERE id = ?', [id]);
}

export function selectCapsules(database: Database): Capsule[] {
  return database.execute(`SELECT * FROM capsules ${TILE_ORDER}`);
}

/** Every capsule, or at most the one with `id`. `paceWindow` bounds `recentCupCount`. */
export function selectCapsulesWithUsage(
  database: Database,
  paceWindow: TimeRange,
  id?: string,
): CapsuleWithUsage[] {
  const { start, end } = paceWindow;
  return id === undefined
    ? database.execute(`${SELECT_WITH_USAGE} ${TILE_ORDER}`, [start, end])
    : database.execute(`${SELECT_WITH_USAGE} WHERE capsules.id = ?`, [start, end, id]);
}

/** What a new cup of the capsule is derived from. */
export function selectCupDefaults(
  database: Database,
  id: string,
): Pick<Capsule, 'stock' | 'defaultMethod'> & PurchaseTotals {
  return selectOne(
    database,
    `SELECT stock, defaultMethod, pods, pricePaidMinor
     FROM capsules JOIN capsuleTotals ON capsuleId = id WHERE id = ?`,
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
