import { strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '../../src/services/backup/exportBackup';
import { logCup } from '../../src/services/cups';
import {
  advanceTimers,
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  failStatements,
  launchApp,
  press,
  queryControl,
} from '../support/app';
import { addCapsule, addCapsules, selectRows, unlock } from '../support/fixtures';

const RESTORE = /^Restore from backup/;

/** Exports the data that `arrange` creates on another phone on 2 January. */
async function createBackup(arrange) {
  const { platform, context } = createInstallation({ time: '2027-01-02T10:00' });
  await arrange(context, platform);
  await exportBackup(context, 'save');
  return platform.sentFiles[0].bytes;
}

async function addTwoCapsules(context) {
  for (const id of await addCapsules(context, 2)) logCup(context, id);
}

/** Opens Settings on a phone that has the capsule "Local", with `zip` in its document picker. */
async function openSettings(zip = null) {
  const installation = createInstallation();
  await addCapsule(installation.context, { name: 'Local' });
  installation.platform.nextZip = zip;
  await launchApp(installation.platform);
  await press('Settings');
  return installation;
}

function getCapsuleNames(context) {
  return selectRows(context, 'capsules').map((capsule) => capsule.name);
}

describe('export', () => {
  test.each([
    [/^Share a backup/, 'shareFile'],
    [/^Save a backup/, 'saveFile'],
  ])('%s calls %s and records the date', async (rowName, method) => {
    const { platform } = await openSettings();

    await press(rowName);

    expect(platform.documents[method]).toHaveBeenCalledTimes(1);
    expectText('Last export 11 Jan');
  });

  test('that is cancelled is neither an error nor an export', async () => {
    const { platform } = await openSettings();
    platform.documents.shareFile.mockResolvedValue('cancelled');

    await press(/^Share a backup/);

    expectText('Never exported');
    expectNoText('The export failed');
  });
});

describe('restore', () => {
  test('shows the backup’s date and counts beside the current ones', async () => {
    await openSettings(await createBackup(addTwoCapsules));

    await press(RESTORE);

    expectLabel('Now: 1 capsule, 0 cups');
    expectLabel('From 2 Jan 2027: 2 capsules, 2 cups');
  });

  test('changes nothing when it is declined', async () => {
    const { context } = await openSettings(await createBackup(addTwoCapsules));

    await press(RESTORE, 'Cancel');

    expect(getCapsuleNames(context)).toEqual(['Local']);
  });

  test('treats a cancelled picker as no error', async () => {
    await openSettings(null);

    await press(RESTORE);

    expect(queryControl('OK')).toBeNull();
  });

  test('shows progress while it runs', async () => {
    const { platform } = await openSettings(await createBackup(addTwoCapsules));
    await press(RESTORE);
    const { makeDirectory } = platform.fileSystem;
    platform.fileSystem.makeDirectory = (path) =>
      new Promise((resolve) => setTimeout(resolve, 3000)).then(() => makeDirectory(path));

    await press('Restore');
    expectText('Restoring…');
    await advanceTimers(3000);

    expectText('Backup restored');
  });

  test('refuses a newer version', async () => {
    await openSettings(zipSync({ 'data.json': strToU8('{"version": 2}') }));

    await press(RESTORE);

    expectText('Backup is from a newer version');
  });

  test('reports a file that cannot be read', async () => {
    const { platform } = await openSettings();
    platform.documents.pickZipFile.mockRejectedValue(new Error('Download failed'));

    await press(RESTORE);

    expectText(/^File could not be read/);
  });

  test('that fails shows an error and keeps the data', async () => {
    const { platform, context } = await openSettings(await createBackup(addTwoCapsules));
    await press(RESTORE);
    const stopFailing = failStatements(platform, /INSERT INTO cupLogs/);

    await press('Restore');
    stopFailing();

    expectText('Nothing was restored');
    expect(getCapsuleNames(context)).toEqual(['Local']);
  });

  test('names the capsules archived over the free limit', async () => {
    await openSettings(
      await createBackup((context) => unlock(context).then(() => addCapsules(context, 10))),
    );

    await press(RESTORE, 'Restore');

    expectText(/Capsule 9 and Capsule 10\./);
  });

  test('names the capsules whose photo is missing', async () => {
    const zip = await createBackup((context, platform) =>
      addCapsule(context, {
        photo: { kind: 'new', path: platform.writePickedFile(Uint8Array.of(1), 'jpg') },
      }),
    );
    await openSettings(zipSync({ 'data.json': unzipSync(zip)['data.json'] }));

    await press(RESTORE, 'Restore');

    expectText(/photo was missing: Velvet Lungo\./);
  });

  test('can be undone', async () => {
    const { context } = await openSettings(await createBackup(addTwoCapsules));
    await press(RESTORE, 'Restore', 'OK');

    await press(/^Undo last restore/, 'Undo restore');

    expect(getCapsuleNames(context)).toEqual(['Local']);
  });

  test('can be redone after an undo', async () => {
    const { context } = await openSettings(await createBackup(addTwoCapsules));
    await press(RESTORE, 'Restore', 'OK', /^Undo last restore/, 'Undo restore', 'OK');

    await press(/^Redo last restore/, 'Redo restore');

    expect(getCapsuleNames(context)).toEqual(['Capsule 1', 'Capsule 2']);
  });
});
