import { afterEach, expect, it, jest } from '@jest/globals';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { openDatabase } from '../../src/platform/native/database';

// Like the library, this throws on opening an open database and on using a closed one.
jest.mock('react-native-nitro-sqlite', () => {
  let isOpen = false;
  const assertOpen = () => {
    if (!isOpen) throw new Error('The database is not open.');
  };
  const close = () => {
    assertOpen();
    isOpen = false;
  };
  const execute = (sql: string, parameters: unknown) => {
    assertOpen();
    return { rows: { _array: [{ sql, parameters }] } };
  };
  return {
    NitroSQLite: { native: { close } },
    open: () => {
      if (isOpen) throw new Error('The database is already open.');
      isOpen = true;
      return { close, execute };
    },
  };
});

afterEach(() => {
  openDatabase().close();
});

it('passes the statement and its parameters, and returns the rows', () => {
  expect(openDatabase().execute('SELECT ?', [1])).toEqual([{ sql: 'SELECT ?', parameters: [1] }]);
});

it('keeps the first caller working after a second open', () => {
  const firstDatabase = openDatabase();

  openDatabase();

  expect(firstDatabase.execute('SELECT 1')).toHaveLength(1);
});

it('opens a database that a previous JavaScript runtime left open', () => {
  open({ name: 'tazzina.db' });

  expect(openDatabase().execute('SELECT 1')).toHaveLength(1);
});

it('closes the native connection', () => {
  openDatabase().close();

  expect(() => NitroSQLite.native.close('tazzina.db')).toThrow('not open');
});

it('does not close a newer connection through a closed one', () => {
  const closedDatabase = openDatabase();
  closedDatabase.close();
  const database = openDatabase();

  closedDatabase.close();

  expect(database.execute('SELECT 1')).toHaveLength(1);
});
