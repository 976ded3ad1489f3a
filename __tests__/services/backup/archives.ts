import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '../../../src/services/backup/exportBackup';
import {
  prepareRestore,
  prepareSnapshotRestore,
  restoreBackup,
} from '../../../src/services/backup/restoreBackup';
import { logCup } from '../../../src/services/cups';
import { rateCapsule } from '../../../src/services/ratings';
import { addCapsule, openContext, waitUntilIdle } from '../../support/fixtures';
import { pickNewPhoto } from '../helpers';
import formatOneData from './data.json';

/** A copy of the format-1 fixture. Every later release must restore that file as it is. */
export function buildBackupData() {
  return JSON.parse(JSON.stringify(formatOneData));
}

export function buildEntries(data = buildBackupData()) {
  return {
    'data.json': strToU8(JSON.stringify(data)),
    'photos/creme.jpg': Uint8Array.of(11),
    'photos/dark.jpg': Uint8Array.of(22),
  };
}

export function buildZip(data = buildBackupData()) {
  return zipSync(buildEntries(data));
}

export function prepareZip(context, zip) {
  return prepareRestore(context, context.platform.writePickedFile(zip, 'zip'));
}

export async function restoreZip(context, zip) {
  return restoreBackup(context, await prepareZip(context, zip));
}

export function restoreSnapshot(context) {
  return restoreBackup(context, prepareSnapshotRestore(context));
}

export async function exportZip(context) {
  await exportBackup(context, 'save');
  return context.platform.sentFiles.pop().bytes;
}

export async function exportData(context) {
  return JSON.parse(strFromU8(unzipSync(await exportZip(context))['data.json']));
}

/** An installation with a row in each table and a photo, none of which is in the fixture. */
export async function openUsedContext() {
  const context = openContext();
  const id = await addCapsule(context, {
    photo: pickNewPhoto(context, 7),
    podsPerPack: 10,
    packPriceMinor: 400,
  });
  logCup(context, id);
  rateCapsule(context, id, { method: 'milk', stars: 3, note: '' });
  await waitUntilIdle(context);
  return context;
}
