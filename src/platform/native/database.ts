import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { Database, SqlValue } from '../database';

const DATABASE_FILE_NAME = 'tazzina.db';

/**
 * The library throws on a second `open`, and Android mounts the app again in the same JavaScript
 * runtime when it recreates the activity, so callers share one connection.
 */
let sharedConnection: NitroSQLiteConnection | null = null;

/** A native connection outlives a JavaScript reload. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // The usual case: no connection is open.
  }
}

export function openDatabase(): Database {
  if (!sharedConnection) {
    closeStaleConnection();
    sharedConnection = open({ name: DATABASE_FILE_NAME });
  }
  const connection = sharedConnection;

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.execute(sql, parameters).rows._array as Row[],

    close() {
      if (sharedConnection !== connection) return;
      connection.close();
      sharedConnection = null;
    },
  };
}
