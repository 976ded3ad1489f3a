import type { Method, Rating } from '../domain/types';
import type { Database } from '../platform/database';
import { insertRows } from './statements';

const COLUMNS = ['id', 'capsuleId', 'method', 'stars', 'note', 'updatedAt'] as const;

export function insertRatings(database: Database, ratings: Rating[]): void {
  insertRows(database, 'ratings', COLUMNS, ratings);
}

export function selectAllRatings(database: Database): Rating[] {
  return database.execute('SELECT * FROM ratings ORDER BY rowid');
}

export function selectRatings(database: Database, capsuleId: string): Rating[] {
  return database.execute('SELECT * FROM ratings WHERE capsuleId = ?', [capsuleId]);
}

export function deleteRatingRow(database: Database, capsuleId: string, method: Method): void {
  database.execute('DELETE FROM ratings WHERE capsuleId = ? AND method = ?', [capsuleId, method]);
}
