import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { openFileDatabase } from '../../bench/platform';
import { wrapSqlJsDatabase } from '../../dev/platform/database.fake';
import { prepareDatabase } from '../../src/database/connection';
import { MIGRATIONS } from '../../src/database/migrations';
import { openServiceContext } from '../../src/services/context';
import { loadCapsules } from '../../src/services/queries/capsules';
import { buildBackupData, exportData } from '../services/backup/archives';
import { injectFault } from '../services/faultInjection';
import { silenceWarnings } from '../services/helpers';
import { openContext } from '../support/fixtures';
import { createTestPlatform } from '../support/testPlatform';

const VERSION_1_SQL = readFileSync(require.resolve('./schemaVersion1.sql'), 'utf8');

silenceWarnings();

function getVersion(database) {
  return database.execute('PRAGMA user_version')[0].user_version;
}

function listSchema(database) {
  const rows = database.execute('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name');
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

function createPlatformOn(connection) {
  const database = wrapSqlJsDatabase(connection);
  return {
    ...createTestPlatform({ time: buildBackupData().exportedAt }),
    openDatabase: () => database,
  };
}

function createVersion1Connection() {
  return new globalThis.SqlJs.Database().run(VERSION_1_SQL);
}

test('a new database gets the latest version', () => {
  expect(getVersion(openContext().database)).toBe(MIGRATIONS.length);
});

test('only the missing migrations run', () => {
  const { database } = createTestPlatform();
  prepareDatabase(database, [['CREATE TABLE first (a)']]);

  prepareDatabase(database, [['CREATE TABLE first (a)'], ['CREATE TABLE second (a)']]);

  expect(listSchema(database)).toHaveLength(2);
  expect(getVersion(database)).toBe(2);
});

test('a failed migration is rolled back and the one before it stays', () => {
  const { database } = createTestPlatform();
  const migrations = [['CREATE TABLE first (a)'], ['CREATE TABLE second (a)', 'NOT SQL']];

  expect(() => prepareDatabase(database, migrations)).toThrow('syntax error');

  expect(listSchema(database)).toEqual(['CREATE TABLE first (a)']);
  expect(getVersion(database)).toBe(1);
});

test('a first launch that fails at any statement succeeds on the retry', () => {
  const reference = createTestPlatform();
  const { steps, remove } = injectFault(reference);
  openServiceContext(reference);
  remove();

  for (const faultIndex of steps.keys()) {
    const platform = createTestPlatform();
    const injection = injectFault(platform, { faultIndex });
    expect(openServiceContext(platform).status).toBe('failed');
    injection.remove();

    expect(listSchema(openContext(platform).database)).toEqual(listSchema(reference.database));
  }
});

describe('a database of schema version 1', () => {
  test('opens with all of its data', async () => {
    const context = openContext(createPlatformOn(createVersion1Connection()));

    expect(await exportData(context)).toEqual(buildBackupData());
    expect(loadCapsules(context)[0]).toMatchObject({
      cupCount: 2,
      spendMinor: 90,
      costPerCupMinor: 45,
    });
  });

  test('ends with the same schema as a new one', () => {
    const context = openContext(createPlatformOn(createVersion1Connection()));

    expect(listSchema(context.database)).toEqual(listSchema(openContext().database));
  });
});

test.each([
  [
    'a newer database',
    'newerDatabase',
    () =>
      createVersion1Connection()
        .run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
        .export(),
  ],
  ['a file that is no database', 'failed', () => new Uint8Array(4096).fill(7)],
])('%s is refused and keeps every byte', (_, status, buildBytes) => {
  const bytes = buildBytes();
  const directory = mkdtempSync(`${tmpdir()}/tazzina-test-`);
  const path = `${directory}/tazzina.db`;
  writeFileSync(path, bytes);

  const result = openServiceContext({
    ...createTestPlatform(),
    openDatabase: () => openFileDatabase(path),
  });

  const isUnchanged = readFileSync(path).equals(bytes);
  rmSync(directory, { recursive: true });
  expect({ ...result, isUnchanged }).toEqual({ status, isUnchanged: true });
});

test('a database that cannot be opened is reported', () => {
  const openDatabase = () => {
    throw new Error('SQLITE_CANTOPEN');
  };

  expect(openServiceContext({ ...createTestPlatform(), openDatabase })).toEqual({
    status: 'failed',
  });
});

test('a failure is reported even when closing fails too', () => {
  const platform = createTestPlatform();
  injectFault(platform, { faultIndex: 0 });
  platform.database.close = () => {
    throw new Error('SQLITE_BUSY');
  };

  expect(openServiceContext(platform)).toEqual({ status: 'failed' });
});
