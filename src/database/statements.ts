import type { Database, SqlValue } from '../platform/database';

type FieldValue = SqlValue | boolean;

/** The row shape of `Model` in SQLite, which stores booleans as 0 and 1. */
export type StoredRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};

const ROWS_PER_INSERT = 200;

function toSqlValue(value: FieldValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    }
    throw error;
  }
}

/** Returns the first row of a query that must have one. */
export function selectOne<Row>(database: Database, sql: string, parameters: SqlValue[] = []): Row {
  const [row] = database.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`No row for parameters ${JSON.stringify(parameters)} in query: ${sql}`);
  }
  return row;
}

/** `table` and `columns` come from code, never from input; values are always bound. */
export function insertRows<Column extends string>(
  database: Database,
  table: string,
  columns: readonly Column[],
  rows: Record<Column, FieldValue>[],
): void {
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    const chunk = rows.slice(offset, offset + ROWS_PER_INSERT);
    const placeholders = chunk.map(() => rowPlaceholder).join(', ');
    const values: SqlValue[] = [];
    for (const row of chunk) for (const column of columns) values.push(toSqlValue(row[column]));
    database.execute(`INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders}`, values);
  }
}

/** Sets the defined fields of `changes` on the row with `id`, or on a single-row table without it. */
export function updateRow(
  database: Database,
  table: string,
  changes: Record<string, FieldValue | undefined>,
  id?: string,
): void {
  const entries = Object.entries(changes).filter(
    (entry): entry is [string, FieldValue] => entry[1] !== undefined,
  );
  if (entries.length === 0) return;
  const sql = `UPDATE ${table} SET ${entries.map(([column]) => `${column} = ?`).join(', ')}`;
  const values = entries.map(([, value]) => toSqlValue(value));
  if (id === undefined) database.execute(sql, values);
  else database.execute(`${sql} WHERE id = ?`, [...values, id]);
}
