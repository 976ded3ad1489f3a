import { clear, get, set } from 'idb-keyval';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '../../src/platform/database';
import { wrapSqlJsDatabase } from '../platform/database.fake';
import type { FileTree } from '../platform/fileSystem.fake';

const STORAGE_KEY = 'tazzina';
const SAVE_DELAY_MS = 10;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

interface StoredState {
  databaseBytes: Uint8Array;
  files: FileTree;
}

export interface PreviewStorage {
  database: Database;
  files: FileTree;
}

function saveState(connection: SqlJsDatabase, files: FileTree): Promise<void> {
  const databaseBytes = connection.export();
  // Exporting reopens the connection, which resets this setting.
  connection.run('PRAGMA foreign_keys = ON');
  return set(STORAGE_KEY, { databaseBytes, files } satisfies StoredState);
}

export function clearStorage(): Promise<void> {
  localStorage.clear();
  return clear();
}

/** An in-memory database and file tree that are copied to IndexedDB after each database write. */
export async function openStorage(sqlJs: SqlJsStatic): Promise<PreviewStorage> {
  const stored = await get<StoredState>(STORAGE_KEY);
  const connection = new sqlJs.Database(stored?.databaseBytes);
  const files: FileTree = stored?.files ?? new Map();
  const memoryDatabase = wrapSqlJsDatabase(connection);
  let isSavePending = false;

  function scheduleSave(): void {
    if (isSavePending) return;
    isSavePending = true;
    // After the next frame, so that copying the database does not delay the screen's update.
    requestAnimationFrame(() =>
      setTimeout(() => {
        isSavePending = false;
        void saveState(connection, files);
      }, SAVE_DELAY_MS),
    );
  }

  const database: Database = {
    ...memoryDatabase,
    execute<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      if (WRITE_STATEMENT.test(sql)) scheduleSave();
      return memoryDatabase.execute(sql, parameters);
    },
  };
  return { database, files };
}
