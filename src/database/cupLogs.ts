import type { CupTotals } from '../domain/cost';
import type { CupLog, Instant, TimeRange } from '../domain/types';
import type { Database, SqlValue } from '../platform/database';
import { insertRows, selectOne, updateRow, type StoredRow } from './statements';

// prettier-ignore
const COLUMNS = [
  'id', 'capsuleId', 'drankAt', 'method', 'costMinor', 'createdAt', 'stockDecremented',
] as const;

const LATEST_FIRST = 'ORDER BY drankAt DESC, rowid DESC';

/** Selects a capsule's cups whose cost differs from `costMinor`. */
export interface RepricingScope {
  capsuleId: string;
  costMinor: number | null;
  /** Cups from this time on; null selects the unpriced cups of any time. */
  since: Instant | null;
}

function selectCups(database: Database, clauses: string, parameters: SqlValue[] = []): CupLog[] {
  return database
    .execute<StoredRow<CupLog>>(`SELECT * FROM cupLogs ${clauses}`, parameters)
    .map((row) => ({ ...row, stockDecremented: row.stockDecremented === 1 }));
}

export function insertCups(database: Database, cups: CupLog[]): void {
  insertRows(database, 'cupLogs', COLUMNS, cups);
}

export function findCup(database: Database, id: string): CupLog | undefined {
  return selectCups(database, 'WHERE id = ?', [id])[0];
}

/** The whole history in insertion order. Only exports read it. */
export function selectAllCups(database: Database): CupLog[] {
  return selectCups(database, 'ORDER BY rowid');
}

export function selectCupsInRange(database: Database, { start, end }: TimeRange): CupLog[] {
  return selectCups(database, `WHERE drankAt >= ? AND drankAt < ? ${LATEST_FIRST}`, [start, end]);
}

export function selectLatestCups(database: Database, capsuleId: string, limit: number): CupLog[] {
  return selectCups(database, `WHERE capsuleId = ? ${LATEST_FIRST} LIMIT ?`, [capsuleId, limit]);
}

export function countAllCups(database: Database): number {
  const sql = 'SELECT ifnull(sum(cupCount), 0) AS cupCount FROM capsules';
  return selectOne<{ cupCount: number }>(database, sql).cupCount;
}

/** One count for each of `ranges`, in their order. */
export function countCupsInRanges(database: Database, ranges: TimeRange[]): number[] {
  const rows = database.execute<{ cupCount: number }>(
    `WITH ranges (rangeIndex, startAt, endAt) AS (VALUES ${ranges.map(() => '(?, ?, ?)').join(', ')})
     SELECT (SELECT count(*) FROM cupLogs WHERE drankAt >= startAt AND drankAt < endAt) AS cupCount
     FROM ranges ORDER BY rangeIndex`,
    ranges.flatMap((range, index) => [index, range.start, range.end]),
  );
  return rows.map((row) => row.cupCount);
}

/** The totals of each capsule with a cup in the range: most cups first, then by name and id. */
export function selectCupTotalsByCapsule(
  database: Database,
  { start, end }: TimeRange,
): (CupTotals & { name: string; color: string })[] {
  return database.execute(
    `SELECT name, color, totals.cupCount, totals.pricedCupCount, totals.spendMinor
     FROM (
       SELECT capsuleId, count(*) AS cupCount, count(costMinor) AS pricedCupCount,
         ifnull(sum(costMinor), 0) AS spendMinor
       FROM cupLogs INDEXED BY cupLogsByTime
       WHERE drankAt >= ? AND drankAt < ? GROUP BY capsuleId
     ) AS totals JOIN capsules ON id = capsuleId
     ORDER BY totals.cupCount DESC, name, id`,
    [start, end],
  );
}

function buildRepricingFilter({
  capsuleId,
  costMinor,
  since,
}: RepricingScope): [string, SqlValue[]] {
  const filter = 'capsuleId = ? AND costMinor IS NOT ?';
  return since === null
    ? [`${filter} AND costMinor IS NULL`, [capsuleId, costMinor]]
    : [`${filter} AND drankAt >= ?`, [capsuleId, costMinor, since]];
}

export function countCupsToReprice(database: Database, scope: RepricingScope): number {
  const [filter, parameters] = buildRepricingFilter(scope);
  const sql = `SELECT count(*) AS cupCount FROM cupLogs WHERE ${filter}`;
  return selectOne<{ cupCount: number }>(database, sql, parameters).cupCount;
}

export function updateCupCosts(database: Database, scope: RepricingScope): void {
  const [filter, parameters] = buildRepricingFilter(scope);
  database.execute(`UPDATE cupLogs SET costMinor = ? WHERE ${filter}`, [
    scope.costMinor,
    ...parameters,
  ]);
}

export function updateCupRow(
  database: Database,
  id: string,
  changes: Pick<CupLog, 'drankAt' | 'method'>,
): void {
  updateRow(database, 'cupLogs', changes, id);
}

export function deleteCupRow(database: Database, id: string): void {
  database.execute('DELETE FROM cupLogs WHERE id = ?', [id]);
}
