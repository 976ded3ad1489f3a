import { logCup } from '../../src/services/cups';
import {
  createInstallation,
  expectLabel,
  expectText,
  failStatements,
  launchApp,
  press,
  relaunchApp,
} from '../support/app';
import { addCapsule, selectRows } from '../support/fixtures';

afterEach(() => jest.restoreAllMocks());

test('a logged cup is still there after a relaunch', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  await launchApp(platform);
  await press(/^Log Velvet Lungo/);

  await relaunchApp(platform);

  expectLabel('Log Velvet Lungo, 9 in stock');
  expectText('1 cup today');
});

test('a database from a newer version shows an error and keeps its rows', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { platform, context } = createInstallation();
  await addCapsule(context);
  platform.database.execute('PRAGMA user_version = 99');

  await launchApp(platform);

  expectText('Please update Tazzina');
  expect(selectRows(context, 'capsules')).toHaveLength(1);
});

test('a database that cannot be opened shows an error, and a retry opens it whole', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  const stopFailing = failStatements(platform, /PRAGMA/);
  await launchApp(platform);
  expectText('Your log could not be opened');

  stopFailing();
  await press('Try again');

  expectLabel('Log Velvet Lungo, 10 in stock');
});

test('a rendering error shows the error boundary, and a retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { platform, context } = createInstallation();
  logCup(context, await addCapsule(context));
  const stopFailing = failStatements(platform, /FROM cupLogs/);
  await launchApp(platform);
  expectText('Something went wrong');

  stopFailing();
  await press('Try again');

  expectText('1 cup today');
});

test('a launch removes orphaned photos and staging files', async () => {
  const { platform } = createInstallation();
  const { fileSystem } = platform;
  const directories = [
    `${fileSystem.documentDirectory}/photos/abandoned`,
    `${fileSystem.cacheDirectory}/staging/restore`,
  ];
  for (const directory of directories) await fileSystem.makeDirectory(directory);

  await launchApp(platform);

  expect(directories.filter((directory) => platform.files.has(directory))).toEqual([]);
});
