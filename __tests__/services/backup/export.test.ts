import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { insertSampleData } from '../../../dev/sampleData';
import { CAPSULE_STATUSES, CAPSULE_TYPES, METHODS, VERDICTS } from '../../../src/domain/types';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { deleteCapsule } from '../../../src/services/capsules';
import { loadCapsules } from '../../../src/services/queries/capsules';
import { loadBackupStatus } from '../../../src/services/queries/settings';
import { updateSettings } from '../../../src/services/settings';
import { assertProperty } from '../../domain/properties';
import { addCapsule, openContext } from '../../support/fixtures';
import { dumpDatabase, dumpUserData, launchApp, listFiles, pickNewPhoto } from '../helpers';
import {
  buildBackupData,
  buildZip,
  exportData,
  exportZip,
  openUsedContext,
  restoreZip,
} from './archives';

const TABLES_OUTSIDE_BACKUP = ['methods', 'installation', 'restoreSnapshot'];
const DERIVED_COLUMNS = {
  capsules: ['cupCount', 'pricedCupCount', 'spendMinor', 'pods', 'pricePaidMinor'],
  settings: ['singleton'],
};

test('the format-1 fixture restores whole and exports as the same data', async () => {
  const context = openContext();
  context.platform.setTime(buildBackupData().exportedAt);

  await restoreZip(context, buildZip());

  expect(await exportData(context)).toEqual(buildBackupData());
});

test('every column of every table is in the backup', async () => {
  const context = await openUsedContext();

  const data = await exportData(context);

  const missingColumns = Object.entries(dumpDatabase(context.database))
    .filter(([table]) => !TABLES_OUTSIDE_BACKUP.includes(table))
    .flatMap(([table]) => {
      const [exportedRow = {}] = [data[table]].flat();
      return context.database
        .execute('SELECT name FROM pragma_table_info(?)', [table])
        .filter(({ name }) => !(name in exportedRow) && !DERIVED_COLUMNS[table]?.includes(name))
        .map(({ name }) => `${table}.${name}`);
    });
  expect(missingColumns).toEqual([]);
});

test('the archive holds data.json and the photos, and nothing else', async () => {
  const context = await openUsedContext();
  const [{ photoPath }] = loadCapsules(context);

  const entries = unzipSync(await exportZip(context));

  expect(Object.keys(entries).sort()).toEqual(['data.json', `photos/${photoPath}`]);
});

test('deleted capsules come back with their cups and photos', async () => {
  const context = await openUsedContext();
  await addCapsule(context, { photo: pickNewPhoto(context, 8) });
  const expected = dumpUserData(context);
  const zip = await exportZip(context);
  for (const { id } of loadCapsules(context)) deleteCapsule(context, id);

  await restoreZip(context, zip);

  expect(dumpUserData(context)).toEqual(expected);
});

test('export then restore changes nothing, for any data', async () => {
  const createText = (minLength, maxLength) =>
    fc.string({ unit: 'binary', minLength, maxLength }).filter((text) => !text.includes('\0'));
  const instant = fc.integer({ min: -1e9, max: Date.parse('2027-01-11T00:00Z') });
  const amount = fc.integer({ min: 0, max: 99_999_999_00 });
  const method = fc.constantFrom(...METHODS);
  const createInteger = (min, max) => fc.integer({ min, max });
  const date = fc.constantFrom('1999-12-31', '2024-02-29', '2027-01-11');
  const household = fc.array(
    fc.record({
      capsule: fc.record({
        name: createText(1, 40),
        maker: fc.option(createText(0, 60)),
        type: fc.constantFrom(...CAPSULE_TYPES),
        defaultMethod: method,
        color: fc.stringMatching(/^#[0-9A-F]{6}$/),
        status: fc.constantFrom(...CAPSULE_STATUSES),
        verdict: fc.constantFrom(...VERDICTS),
        stock: fc.nat(),
        alertDays: createInteger(1, 30),
        lastAlertAt: fc.option(instant),
        createdAt: instant,
        sortIndex: fc.nat(3),
      }),
      cups: fc.array(
        fc.record({
          drankAt: instant,
          method,
          costMinor: fc.option(amount),
          createdAt: instant,
          stockDecremented: fc.boolean(),
        }),
      ),
      restocks: fc.array(
        fc.record({
          date,
          packs: createInteger(1, 99),
          podsPerPack: createInteger(1, 200),
          pricePaidMinor: amount,
        }),
      ),
      ratings: fc.uniqueArray(
        fc.record({
          method,
          stars: createInteger(1, 5),
          note: createText(0, 200),
          updatedAt: instant,
        }),
        { selector: (rating) => rating.method },
      ),
    }),
    { maxLength: 8 },
  );
  const settings = fc.record({
    soundOn: fc.boolean(),
    alertsOn: fc.boolean(),
    currencySymbol: createText(1, 5),
    defaultAlertDays: createInteger(1, 30),
  });

  await assertProperty(
    fc.asyncProperty(household, settings, async (entries, settingsChanges) => {
      const listRows = (key) =>
        entries.flatMap((entry, capsuleIndex) =>
          entry[key].map((row, index) => ({
            ...row,
            id: `${index}-${capsuleIndex}`,
            capsuleId: `${capsuleIndex}`,
          })),
        );
      const source = openContext();
      updateSettings(source, settingsChanges);
      insertSampleData(source.database, {
        capsules: entries.map(({ capsule }, index) => ({
          ...capsule,
          id: `${index}`,
          photoPath: null,
        })),
        cupLogs: listRows('cups'),
        restocks: listRows('restocks').map((row) => ({
          ...row,
          pods: row.packs * row.podsPerPack,
        })),
        ratings: listRows('ratings'),
      });
      const destination = openContext();

      await restoreZip(destination, await exportZip(source));

      expect(dumpUserData(destination)).toEqual(dumpUserData(source));
    }),
    30,
  );
});

test.each([
  ['share', 'shareFile'],
  ['save', 'saveFile'],
])('an export to %j calls %s and records its time', async (destination, method) => {
  const context = openContext();

  await exportBackup(context, destination);

  expect(context.platform.documents[method]).toHaveBeenCalledWith({
    path: expect.stringMatching(/\/cache\/.*\/tazzina-backup-2027-01-11\.zip$/),
    mimeType: 'application/zip',
  });
  expect(loadBackupStatus(context).lastExportAt).toBe(context.platform.device.getTime());
});

test('a cancelled export is no error and is not recorded', async () => {
  const context = openContext();
  context.platform.documents.shareFile.mockResolvedValue('cancelled');

  expect(await exportBackup(context, 'share')).toBe('cancelled');
  expect(loadBackupStatus(context).lastExportAt).toBeNull();
});

test('a lost photo file does not prevent an export', async () => {
  const context = await openUsedContext();
  context.platform.files.delete(listFiles(context)[0]);

  expect((await exportData(context)).capsules).toHaveLength(1);
});

test('the next launch removes the exported file', async () => {
  const context = openContext();
  await exportBackup(context, 'share');

  await launchApp(context.platform);

  expect(listFiles(context, context.platform.fileSystem.cacheDirectory)).toEqual([]);
});
