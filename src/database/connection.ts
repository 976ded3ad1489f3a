import type { Database } from '../platform/database';
import { MIGRATIONS } from './migrations';
import { runInTransaction, selectOne } from './statements';

/** The database was written by a later release, whose schema this release must not touch. */
export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} is newer than supported version ${supportedVersion}`);
  }
}

/** Configures a new connection and applies each missing migration in its own transaction. */
export function prepareDatabase(database: Database, migrations: string[][] = MIGRATIONS): void {
  const version = selectOne<{ user_version: number }>(database, 'PRAGMA user_version').user_version;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  database.execute('PRAGMA journal_mode = WAL');
  database.execute('PRAGMA synchronous = NORMAL');
  database.execute('PRAGMA foreign_keys = ON');
  migrations.slice(version).forEach((statements, offset) => {
    runInTransaction(database, () => {
      for (const statement of statements) database.execute(statement);
      database.execute(`PRAGMA user_version = ${version + offset + 1}`);
    });
  });
}

/**
 * Makes all commits survive a power loss. Call it before deleting a file that only an earlier
 * state of the database refers to.
 */
export function flushDatabase(database: Database): void {
  database.execute('PRAGMA wal_checkpoint(FULL)');
}
