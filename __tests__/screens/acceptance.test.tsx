import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { logCup } from '../../src/services/cups';
import {
  choose,
  createInstallation,
  expectLabel,
  expectText,
  fill,
  launchApp,
  listLabels,
  openTab,
  press,
  resumeApp,
} from '../support/app';
import { addCapsule, addCapsules, selectRows } from '../support/fixtures';
import { addCapsuleWithPace } from '../support/history';

async function addCapsuleThroughForm(name) {
  await press('Add a capsule');
  await fill({ Name: name });
  await press('Save');
}

async function deleteCapsuleThroughForm(name) {
  await press(`Open ${name}`, 'Edit', 'Delete capsule', 'Delete');
}

test('1. first capsule: one tile with badge 10', async () => {
  const { platform } = createInstallation();
  await launchApp(platform);

  await press('Add your first capsule');
  await fill({ Name: 'Ristretto Test', 'Stock on hand': '10' });
  await press('Save');

  expect(listLabels(/^Log .* in stock/)).toEqual(['Log Ristretto Test, 10 in stock']);
  expectText('10');
});

test('2. logging and undo: stock goes to 9 and back to 10, and no log remains', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  await launchApp(platform);

  await press('Log Velvet Lungo, 10 in stock');
  expectLabel('Log Velvet Lungo, 9 in stock');
  await press('Undo');

  expectLabel('Log Velvet Lungo, 10 in stock');
  expect(selectRows(context, 'cupLogs')).toEqual([]);
});

test('3. logging yesterday: dated 12:00 and counted in yesterday’s Rhythm', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  await launchApp(platform);

  await press('Logging for Today');
  await choose('Yesterday');
  await press(/^Log Velvet Lungo/);
  await openTab('Rhythm');
  await choose('Day');
  await press('Previous day');

  expect(selectRows(context, 'cupLogs')).toMatchObject([
    { drankAt: Date.parse('2027-01-10T12:00:00+01:00') },
  ]);
  expectLabel('Cups: 1');
  expectText('12:00 · 1 cup');
});

test('4. cost per cup: 4.00 and 3.00 for 10 pods each is 0.35', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  await launchApp(platform);

  await press('Open Velvet Lungo');
  for (const price of ['4.00', '3.00']) {
    await press('Add restock');
    await fill({ Packs: '1', 'Pods per pack': '10', 'Price paid': price });
    await press('Save');
  }

  expectLabel('Per cup: €0.35');
});

test('5. genuine versus compatible: a difference of 0.20, which is +66.7%', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context, { type: 'genuine', podsPerPack: 10, packPriceMinor: 500 });
  await addCapsule(context, { type: 'compatible', podsPerPack: 10, packPriceMinor: 300 });
  await launchApp(platform);

  await openTab('Cost');

  expectText('€0.20');
  expectText('+66.7%');
});

test('6. free limit: a 9th capsule opens Unlock, and archiving one allows it', async () => {
  const { platform, context } = createInstallation();
  await addCapsules(context, 8);
  await launchApp(platform);

  await addCapsuleThroughForm('Ninth');
  expectText('Unlock Tazzina');
  await press('Archive a capsule instead', /^Capsule 3,/);

  expectLabel('Log Ninth, 10 in stock');
  expect(listLabels(/^Log .* in stock/)).toHaveLength(8);
});

test('7. unlock: a 10th capsule can be added with a custom color', async () => {
  const { platform, context } = createInstallation();
  await addCapsules(context, 8);
  await launchApp(platform);

  await addCapsuleThroughForm('Ninth');
  await press('Buy for €4.99', 'Add a capsule', 'Custom color');
  await fill({ 'Hex color': '#12ab9c' });
  await press('Use this color');
  await fill({ Name: 'Tenth' });
  await press('Save');

  expect(listLabels(/^Log .* in stock/)).toHaveLength(10);
  expect(selectRows(context, 'capsules').at(-1)).toMatchObject({ name: 'Tenth', color: '#12AB9C' });
});

test('8. low-stock alert: 2 cups a day for 14 days, down to stock 8, schedules one notification', async () => {
  const { platform, context } = createInstallation({ time: '2027-01-01T10:00:00' });
  const id = await addCapsule(context, { stock: 36, alertDays: 5 });
  await launchApp(platform);

  for (let day = 1; day <= 14; day += 1) {
    platform.setTime(new Date(2027, 0, day, 8));
    await resumeApp(platform);
    await press(/^Log Velvet Lungo/, /^Log Velvet Lungo/);
  }
  const { notifications } = platform;

  expectLabel('Log Velvet Lungo, 8 in stock, running low');
  expect([...notifications.listDelivered(), ...notifications.listScheduled()]).toMatchObject([
    { id },
  ]);
  expect(notifications.listScheduled()).toHaveLength(1);
});

test('9. permission denied: Today shows the banner and a warning on the tile', async () => {
  const { platform, context } = createInstallation();
  Object.assign(platform.notifications, { isPermitted: false, promptAnswer: 'deny' });
  await addCapsuleWithPace(context);
  await launchApp(platform);

  await press('Allow alerts');

  expectText('Notifications are off');
  expectLabel('Log Velvet Lungo, 8 in stock, running low');
  expect(platform.notifications.listScheduled()).toEqual([]);
});

test('10. backup round trip: capsules, logs and photos are all back', async () => {
  const { platform, context } = createInstallation();
  const photos = { Roma: Uint8Array.of(1, 1), Oslo: Uint8Array.of(2, 2) };
  for (const [name, bytes] of Object.entries(photos)) {
    const photo = { kind: 'new', path: platform.writePickedFile(bytes, 'jpg') };
    logCup(context, await addCapsule(context, { name, photo }));
  }
  const expectedCups = selectRows(context, 'cupLogs');
  await launchApp(platform);

  await press('Settings', /^Share a backup/, 'Back');
  await deleteCapsuleThroughForm('Roma');
  await deleteCapsuleThroughForm('Oslo');
  platform.nextZip = platform.sentFiles[0].bytes;
  await press('Restore from backup', 'Restore', 'OK');

  expect(listLabels(/^Log .* in stock/)).toEqual(['Log Roma, 9 in stock', 'Log Oslo, 9 in stock']);
  expect(selectRows(context, 'cupLogs')).toEqual(expectedCups);
  const tilePhotos = screen
    .getAllByTestId('capsule-photo', { includeHiddenElements: true })
    .slice(0, 2);
  const photoPaths = tilePhotos.map((photo) =>
    [photo.props.source].flat()[0].uri.replace('file://', ''),
  );
  expect(photoPaths.map((path) => platform.files.get(path))).toEqual(Object.values(photos));
});

test('11. invalid restore file: refused, and the data is unchanged', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);
  const expectedCapsules = selectRows(context, 'capsules');
  platform.nextZip = zipSync({ 'notes.txt': strToU8('not a backup') });
  await launchApp(platform);

  await press('Settings', /^Restore from backup/);

  expectText('File is not a valid backup');
  expect(selectRows(context, 'capsules')).toEqual(expectedCapsules);
});

test('12. delete capsule: its logs disappear from Rhythm totals', async () => {
  const { platform, context } = createInstallation();
  const deletedId = await addCapsule(context, { name: 'Roma' });
  const keptId = await addCapsule(context, { name: 'Oslo' });
  for (const id of [deletedId, deletedId, keptId]) logCup(context, id);
  await launchApp(platform);
  await openTab('Rhythm');
  expectLabel('Cups: 3');

  await openTab('Today');
  await deleteCapsuleThroughForm('Roma');
  await openTab('Rhythm');

  expectLabel('Cups: 1');
  expectLabel('Share by capsule: Oslo 100%');
});
