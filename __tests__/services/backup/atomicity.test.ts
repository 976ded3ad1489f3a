import { zipSync } from 'fflate';

import { openContext, waitUntilIdle } from '../../support/fixtures';
import { injectFault, isRejected } from '../faultInjection';
import { dumpUserData, launchApp, listFiles, silenceWarnings } from '../helpers';
import {
  buildBackupData,
  buildEntries,
  buildZip,
  exportZip,
  openUsedContext,
  restoreSnapshot,
  restoreZip,
} from './archives';

silenceWarnings();

/** The current data's photo names with other bytes, so that overwriting a photo would show. */
const INCOMING_ZIP = zipSync({
  ...buildEntries({ ...buildBackupData(), cupLogs: [] }),
  'photos/creme.jpg': Uint8Array.of(33),
});

let snapshotZip;

beforeAll(async () => {
  snapshotZip = await exportZip(await openUsedContext());
});

/** Current data and a snapshot, which differ from each other and from `INCOMING_ZIP`. */
async function openContextWithSnapshot() {
  const context = openContext();
  await restoreZip(context, snapshotZip);
  await restoreZip(context, buildZip());
  await waitUntilIdle(context);
  return context;
}

/** Relaunches, then reads the data, the number of files, and the data that an undo brings back. */
async function readStateAfterRelaunch(platform) {
  const context = await launchApp(platform);
  const current = dumpUserData(context);
  const photoCount = listFiles(context).length;
  const stagedFiles = listFiles(context, `${platform.fileSystem.cacheDirectory}/staging`);
  await restoreSnapshot(context);
  return { current, photoCount, stagedFiles, snapshot: dumpUserData(context) };
}

async function runWithFault(action, fault) {
  const context = await openContextWithSnapshot();
  const injection = injectFault(context.platform, { ...fault, includeFiles: true });
  const hasFailed = await isRejected(() => action(context));
  await waitUntilIdle(context);
  injection.remove();
  return {
    steps: injection.steps,
    hasFailed,
    state: await readStateAfterRelaunch(context.platform),
  };
}

describe.each([
  ['a restore', (context) => restoreZip(context, INCOMING_ZIP)],
  ['an undo', restoreSnapshot],
])('%s', (_, action) => {
  test.each([
    ['a failure', false],
    ['a kill', true],
  ])('leaves the data wholly old or wholly new after %s at any step', async (_, isFatal) => {
    const { state: oldState } = await runWithFault(() => undefined, {});
    const { state: newState, steps } = await runWithFault(action, {});
    expect(newState.current).not.toEqual(oldState.current);
    expect(steps).toEqual(expect.arrayContaining(['copyFile', 'COMMIT', 'remove']));

    for (const [faultIndex, step] of steps.entries()) {
      const { state, hasFailed } = await runWithFault(action, { faultIndex, isFatal });

      expect({ step, state }).toEqual({ step, state: hasFailed ? oldState : newState });
    }
  });
});

test('a disk that fills during the transaction leaves the old data', async () => {
  const context = await openUsedContext();
  const expected = dumpUserData(context);
  const data = buildBackupData();
  data.cupLogs = Array.from({ length: 2000 }, (_, index) => ({
    ...data.cupLogs[0],
    id: `${index}`,
  }));
  context.database.execute('PRAGMA max_page_count = 40');

  await expect(restoreZip(context, buildZip(data))).rejects.toThrow('disk is full');

  expect(dumpUserData(context)).toEqual(expected);
  expect(listFiles(context)).toHaveLength(1);
});
