import type { Restock } from '../domain/types';
import type { Database } from '../platform/database';
import { insertRows, selectOne, updateRow } from './statements';

const COLUMNS = [
  'id',
  'capsuleId',
  'date',
  'packs',
  'podsPerPack',
  'pricePaidMinor',
  'pods',
] as const;

export function insertRestocks(database: Database, restocks: Restock[]): void {
  insertRows(database, 'restocks', COLUMNS, restocks);
}

export function selectRestock(database: Database, id: string): Restock {
  return selectOne(database, 'SELECT * FROM restocks WHERE id = ?', [id]);
}

/** In insertion order, which decides between restocks of the same date. */
export function selectAllRestocks(database: Database): Restock[] {
  return database.execute('SELECT * FROM restocks ORDER BY rowid');
}

export function selectLatestRestocks(
  database: Database,
  capsuleId: string,
  limit: number,
): Restock[] {
  return database.execute(
    'SELECT * FROM restocks WHERE capsuleId = ? ORDER BY date DESC, rowid DESC LIMIT ?',
    [capsuleId, limit],
  );
}

export function updateRestockRow(
  database: Database,
  id: string,
  changes: Omit<Restock, 'id' | 'capsuleId'>,
): void {
  updateRow(database, 'restocks', changes, id);
}

export function deleteRestockRow(database: Database, id: string): void {
  database.execute('DELETE FROM restocks WHERE id = ?', [id]);
}
