import { strToU8, zipSync } from 'fflate';

import { pickBackupFile } from '../../../src/services/backup/restoreBackup';
import { dumpDatabase, listFiles } from '../helpers';
import { buildBackupData, buildEntries, buildZip, openUsedContext, prepareZip } from './archives';

const INVALID = 'File is not a valid backup';

let context;

beforeEach(async () => {
  context = await openUsedContext();
});

/** Expects `message`, and that no row changed and no file was added or removed. */
async function expectRefusal(zip, message) {
  const readStorage = () => [dumpDatabase(context.database), listFiles(context, '')];
  const expected = readStorage();

  await expect(prepareZip(context, zip)).rejects.toMatchObject({ message });
  expect(readStorage()).toEqual(expected);
}

function buildZipWithField(table, field, value) {
  const data = buildBackupData();
  [data[table]].flat()[0][field] = value;
  return buildZip(data);
}

test('a newer version is refused before its rows are read', async () => {
  await expectRefusal(buildZip({ version: 2 }), 'Backup is from a newer version');
});

test.each([
  ['is not a zip', () => strToU8('This is a letter.')],
  ['is empty', () => new Uint8Array()],
  ['is cut off', () => buildZip().slice(0, 300)],
  ['is an unrelated zip', () => zipSync({ 'notes.txt': strToU8('Milk') })],
  ['has broken JSON', () => zipSync({ 'data.json': strToU8('{"version": 1,') })],
  ['has null as its data', () => buildZip(null)],
  ['has no version', () => buildZip({ ...buildBackupData(), version: undefined })],
  ['has version 0', () => buildZip({ ...buildBackupData(), version: 0 })],
  ['lacks a table', () => buildZip({ ...buildBackupData(), cupLogs: undefined })],
  ['holds two backups', () => zipSync({ first: buildEntries(), second: buildEntries() })],
  [
    'has an entry outside its root',
    () => zipSync({ ...buildEntries(), '../a.jpg': Uint8Array.of(1) }),
  ],
])('a file that %s is refused', async (_, buildFile) => {
  await expectRefusal(buildFile(), INVALID);
});

test.each([
  ['capsules', 'stock', -1],
  ['capsules', 'stock', 1.5],
  ['capsules', 'stock', '3'],
  ['capsules', 'name', ''],
  ['capsules', 'name', 'x'.repeat(41)],
  ['capsules', 'name', '\0name'],
  ['capsules', 'type', 'refillable'],
  ['capsules', 'color', 'red'],
  ['capsules', 'status', 'deleted'],
  ['capsules', 'verdict', null],
  ['capsules', 'alertDays', 31],
  ['capsules', 'photoPath', '../tazzina.db'],
  ['capsules', 'photoPath', 'photos/creme.jpg'],
  ['capsules', 'photoPath', 'photos\\creme.jpg'],
  ['capsules', 'photoPath', '..'],
  ['capsules', 'photoPath', ''],
  ['cupLogs', 'capsuleId', 'unknown'],
  ['cupLogs', 'method', 'filter'],
  ['cupLogs', 'costMinor', -1],
  ['cupLogs', 'stockDecremented', undefined],
  ['cupLogs', 'drankAt', 1_799_000_000_000],
  ['cupLogs', 'drankAt', '2027-02-30T10:00:00Z'],
  ['cupLogs', 'drankAt', '2027-01-10T25:00:00Z'],
  ['cupLogs', 'drankAt', '9999-12-31T23:00:00-05:00'],
  ['restocks', 'capsuleId', 'unknown'],
  ['restocks', 'date', '2027-02-30'],
  ['restocks', 'pods', 21],
  ['restocks', 'pricePaidMinor', -1],
  ['ratings', 'capsuleId', 'unknown'],
  ['ratings', 'stars', 6],
  ['ratings', 'note', 'x'.repeat(201)],
  ['settings', 'currencySymbol', ''],
  ['settings', 'defaultAlertDays', 0],
])('%s.%s of %j is refused', async (table, field, value) => {
  await expectRefusal(buildZipWithField(table, field, value), INVALID);
});

test.each(['capsules', 'cupLogs', 'restocks', 'ratings'])(
  'a repeated id in %s is refused',
  async (table) => {
    const data = buildBackupData();
    data[table].push({ ...data[table][0], method: 'americano' });

    await expectRefusal(buildZip(data), INVALID);
  },
);

test('two ratings for one capsule and method are refused', async () => {
  const data = buildBackupData();
  data.ratings.push({ ...data.ratings[0], id: 'second' });

  await expectRefusal(buildZip(data), INVALID);
});

describe('limits', () => {
  function declareSizes(dataSize, photoSizes) {
    const { zipArchiver } = context.platform;
    zipArchiver.unzip = jest.fn(zipArchiver.unzip);
    zipArchiver.listEntries = async () => [
      { path: 'data.json', size: dataSize, isDirectory: false },
      ...photoSizes.map((size, index) => ({
        path: `photos/${index}.jpg`,
        size,
        isDirectory: false,
      })),
    ];
  }

  test.each([
    ['the limit is 5,000 files', 1, Array(5000).fill(1)],
    ['the limit for data.json is 100 MB', 100_000_001, []],
    ['the limit is 500 MB unpacked', 1, [250_000_000, 250_000_000]],
  ])('a refusal before extraction says %j', async (limit, dataSize, photoSizes) => {
    declareSizes(dataSize, photoSizes);

    await expectRefusal(buildZip(), `Backup is too large: ${limit}`);
    expect(context.platform.zipArchiver.unzip).not.toHaveBeenCalled();
  });

  test('an archive exactly at all three is accepted', async () => {
    declareSizes(100_000_000, [400_000_000, ...Array(4998).fill(0)]);

    expect((await prepareZip(context, buildZip())).restoredCounts.capsuleCount).toBe(2);
  });
});

test('cancelling the picker is no error', async () => {
  expect(await pickBackupFile(context)).toBeNull();
});

test('a file that cannot be copied from a cloud drive gets a message', async () => {
  context.platform.documents.pickZipFile.mockRejectedValue(new Error('offline'));

  await expect(pickBackupFile(context)).rejects.toThrow('File could not be read');
});
