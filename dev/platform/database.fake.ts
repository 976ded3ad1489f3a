import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '../../src/platform/database';

/** Real SQLite, compiled to WebAssembly. Like the phone's driver, it prepares each statement anew. */
export function wrapSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    execute<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const statement = connection.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // The data lives in `connection`, which must outlast the app so that it can be opened again.
    close: () => undefined,
  };
}
