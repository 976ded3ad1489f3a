import { strToU8, zipSync } from 'fflate';

import {
  discardPendingRestore,
  prepareSnapshotRestore,
  restoreBackup,
} from '../../../src/services/backup/restoreBackup';
import { logCup } from '../../../src/services/cups';
import { loadCapsules } from '../../../src/services/queries/capsules';
import { loadBackupStatus, loadSettings } from '../../../src/services/queries/settings';
import { addCapsule, selectRows, unlock, waitUntilIdle } from '../../support/fixtures';
import { dumpUserData, launchApp, listActiveNames, listFiles, readPhoto } from '../helpers';
import {
  buildBackupData,
  buildEntries,
  buildZip,
  openUsedContext,
  prepareZip,
  restoreSnapshot,
  restoreZip,
} from './archives';

let context;

beforeEach(async () => {
  context = await openUsedContext();
});

function readPhotos() {
  return loadCapsules(context).map((capsule) => readPhoto(context, capsule));
}

function listStagedFiles() {
  return listFiles(context, `${context.platform.fileSystem.cacheDirectory}/staging`);
}

/** "Capsule 12" to "Capsule 1", which is the reverse of their tile order. */
function buildTwelveActiveZip() {
  const data = buildBackupData();
  const capsules = Array.from({ length: 12 }, (_, index) => ({
    ...data.capsules[0],
    id: `${index}`,
    name: `Capsule ${index + 1}`,
    sortIndex: index,
  })).reverse();
  const settings = { ...data.settings, unlocked: true };
  return buildZip({ ...data, capsules, cupLogs: [], restocks: [], ratings: [], settings });
}

test('the confirmation has the date and both counts, and nothing has changed yet', async () => {
  const expected = dumpUserData(context);

  expect(await prepareZip(context, buildZip())).toMatchObject({
    data: { exportedAt: Date.parse('2027-01-10T19:00Z') },
    currentCounts: { capsuleCount: 1, cupCount: 1 },
    restoredCounts: { capsuleCount: 2, cupCount: 3 },
  });
  expect(dumpUserData(context)).toEqual(expected);
});

test('a restore replaces the rows, the settings and the photos', async () => {
  expect(await restoreZip(context, buildZip())).toEqual({
    archivedNames: [],
    missingPhotoNames: [],
  });

  expect(loadCapsules(context)).toMatchObject([
    { name: 'Café Crème', stock: 18, cupCount: 2, spendMinor: 90, costPerCupMinor: 45 },
    { name: '深煎り', stock: 0, cupCount: 1, spendMinor: 0, costPerCupMinor: null },
  ]);
  expect(loadSettings(context).currencySymbol).toBe('CHF');
  expect(readPhotos()).toEqual([[11], [22]]);
});

test('a backup that was zipped again restores', async () => {
  const junk = Uint8Array.of(0);
  const zip = zipSync({
    'My backup': { ...buildEntries(), '.DS_Store': junk },
    __MACOSX: { 'My backup': { '._data.json': junk } },
  });

  await restoreZip(context, zip);

  expect(readPhotos()).toEqual([[11], [22]]);
});

test('a data.json that an editor saved with a byte order mark restores', async () => {
  const json = `\uFEFF${JSON.stringify(buildBackupData())}`;

  await restoreZip(context, zipSync({ ...buildEntries(), 'data.json': strToU8(json) }));

  expect(listActiveNames(context)).toEqual(['Café Crème']);
});

test('an instant with an offset restores as the same moment', async () => {
  const data = buildBackupData();
  data.cupLogs[0].drankAt = '2027-01-08T12:00:00+05:30';

  await restoreZip(context, buildZip(data));

  expect(selectRows(context, 'cupLogs')[0].drankAt).toBe(Date.parse('2027-01-08T06:30Z'));
});

test('a missing photo restores as color only and is reported', async () => {
  const entries = buildEntries();
  delete entries['photos/creme.jpg'];

  const report = await restoreZip(context, zipSync(entries));

  expect(report.missingPhotoNames).toEqual(['Café Crème']);
  expect(readPhotos()).toEqual([null, [22]]);
});

test.each(['crème brûlée.jpg', '写真.JPG', '.hidden', 'a..b.jpg'])(
  'the photo name %j survives a relaunch',
  async (name) => {
    const data = buildBackupData();
    for (const capsule of data.capsules) capsule.photoPath = name;
    await restoreZip(
      context,
      zipSync({ ...buildEntries(data), [`photos/${name}`]: Uint8Array.of(5) }),
    );

    context = await launchApp(context.platform);

    expect(readPhotos()).toEqual([[5], [5]]);
  },
);

test('12 active capsules restore as 8 while locked, and the file does not unlock', async () => {
  const report = await restoreZip(context, buildTwelveActiveZip());

  expect(report.archivedNames).toEqual(['Capsule 9', 'Capsule 10', 'Capsule 11', 'Capsule 12']);
  expect(listActiveNames(context)).toHaveLength(8);
  expect(loadSettings(context).unlocked).toBe(false);
});

test('12 active capsules stay active while unlocked', async () => {
  await unlock(context);

  await restoreZip(context, buildTwelveActiveZip());

  expect(listActiveNames(context)).toHaveLength(12);
});

test('a backup of a locked app does not lock', async () => {
  await unlock(context);

  await restoreZip(context, buildZip());

  expect(loadSettings(context).unlocked).toBe(true);
});

test.each([
  ['restored', restoreBackup],
  ['discarded', discardPendingRestore],
])('no staging file remains once a backup is %s', async (_, finish) => {
  await finish(context, await prepareZip(context, buildZip()));

  expect(listStagedFiles()).toEqual([]);
});

describe('a pending restore is refused', () => {
  test('when it is confirmed twice, which keeps the snapshot', async () => {
    const expected = dumpUserData(context);
    const pending = await prepareZip(context, buildZip());

    const results = await Promise.allSettled([
      restoreBackup(context, pending),
      restoreBackup(context, pending),
    ]);
    await restoreSnapshot(context);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
    expect(dumpUserData(context)).toEqual(expected);
  });

  test.each([
    ['it was discarded', () => discardPendingRestore(context)],
    ['another file was prepared', () => prepareZip(context, buildTwelveActiveZip())],
  ])('when its photos are gone because %s', async (_, act) => {
    const pending = await prepareZip(context, buildZip());
    await act();

    await expect(restoreBackup(context, pending)).rejects.toThrow('Start it again');
  });
});

describe('notifications after a restore', () => {
  function buildLowStockZip(lastAlertAt) {
    const data = buildBackupData();
    Object.assign(data.capsules[0], { stock: 1, lastAlertAt });
    return buildZip(data);
  }

  async function listScheduledTitles() {
    await waitUntilIdle(context);
    return context.platform.notifications.listScheduled().map(({ title }) => title);
  }

  beforeEach(() => {
    context.platform.notifications.isPermitted = true;
  });

  test('are those of the restored capsules', async () => {
    logCup(context, await addCapsule(context, { name: 'Replaced', stock: 2 }));
    expect(await listScheduledTitles()).toEqual(['Replaced is running low']);

    await restoreZip(context, buildLowStockZip(null));

    expect(await listScheduledTitles()).toEqual(['Café Crème is running low']);
  });

  test('keep the 3 days since the restored last alert', async () => {
    await restoreZip(context, buildLowStockZip(null));
    expect(await listScheduledTitles()).toHaveLength(1);

    await restoreZip(context, buildLowStockZip('2027-01-11T08:00:00Z'));

    expect(await listScheduledTitles()).toEqual([]);
  });
});

describe('undo', () => {
  test('is not available before a restore', () => {
    expect(loadBackupStatus(context).snapshot).toBeNull();
    expect(() => prepareSnapshotRestore(context)).toThrow('There is no restore to undo');
  });

  test('brings back the replaced rows and photos, also after a relaunch', async () => {
    const expected = dumpUserData(context);
    await restoreZip(context, buildZip());
    context = await launchApp(context.platform);

    await restoreSnapshot(context);

    expect(dumpUserData(context)).toEqual(expected);
  });

  test('can be redone, with the cups logged since the restore', async () => {
    await restoreZip(context, buildZip());
    logCup(context, loadCapsules(context)[0].id);
    const expected = dumpUserData(context);
    await restoreSnapshot(context);
    expect(loadBackupStatus(context).snapshot.isRedo).toBe(true);

    await restoreSnapshot(context);

    expect(dumpUserData(context)).toEqual(expected);
    expect(loadBackupStatus(context).snapshot.isRedo).toBe(false);
  });

  test('keeps the photos of one snapshot only', async () => {
    await restoreZip(context, buildZip());

    await restoreZip(context, buildZip());

    expect(
      listFiles(context)
        .map((path) => path.split('/').pop())
        .sort(),
    ).toEqual(['creme.jpg', 'creme.jpg', 'dark.jpg', 'dark.jpg']);
  });
});
