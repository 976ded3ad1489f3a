import { fireEvent, screen } from '@testing-library/react-native';

import { logCup } from '../../src/services/cups';
import { updateSettings } from '../../src/services/settings';
import {
  advanceTimers,
  choose,
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  failStatements,
  fill,
  getControl,
  getInput,
  launchApp,
  press,
  queryControl,
  relaunchApp,
  waitUntilSettled,
} from '../support/app';
import { addCapsule, addPack, selectRows } from '../support/fixtures';

async function openNewForm(installation = createInstallation()) {
  await launchApp(installation.platform);
  await press('Add your first capsule');
  return installation;
}

async function openEditForm(overrides = {}, installation = createInstallation()) {
  const id = await addCapsule(installation.context, overrides);
  await launchApp(installation.platform);
  await press('Open Velvet Lungo', 'Edit');
  return { ...installation, id };
}

function listStoredPhotos(platform) {
  return [...platform.files]
    .filter(([path, bytes]) => bytes && path.includes('/documents/'))
    .map(([, bytes]) => bytes);
}

describe('a new capsule', () => {
  test('stores every field', async () => {
    const { context } = await openNewForm();

    await fill({
      Name: '  Caffè  Roma ',
      Maker: 'Nordrost',
      'Stock on hand': '7',
      'Alert threshold': '3',
    });
    for (const choice of ['Compatible', 'With milk', 'Ocean']) await choose(choice);
    await press('Save');

    expect(selectRows(context, 'capsules')).toMatchObject([
      {
        name: 'Caffè Roma',
        maker: 'Nordrost',
        type: 'compatible',
        defaultMethod: 'milk',
        color: '#2F7590',
        stock: 7,
        alertDays: 3,
      },
    ]);
  });

  test('with a pack price counts its pods once', async () => {
    await openNewForm();

    await fill({
      Name: 'Roma',
      'Pods per pack': '10',
      'Pack price': '4.00',
      'Stock on hand': '10',
    });
    await press('Save', 'Open Roma');

    expectLabel('In stock: 10');
    expectLabel('Per cup: €0.40');
  });

  test('has a stock that follows the pack size until it is typed in', async () => {
    await openNewForm();

    await fill({ 'Pods per pack': '16' });
    expect(getInput('Stock on hand')).toHaveDisplayValue('16');
    await fill({ 'Stock on hand': '4', 'Pods per pack': '20' });
    expect(getInput('Stock on hand')).toHaveDisplayValue('4');
  });

  test('starts with the default alert threshold', async () => {
    const installation = createInstallation();
    updateSettings(installation.context, { defaultAlertDays: 9 });

    await openNewForm(installation);

    expect(getInput('Alert threshold')).toHaveDisplayValue('9');
  });

  test('shows its name in the tile preview while it is typed', async () => {
    await openNewForm();

    await fill({ Name: 'Roma' });

    expect(screen.getByLabelText('Tile preview')).toHaveTextContent(/Roma/);
  });

  test('is created once when Save is pressed twice', async () => {
    const { context } = await openNewForm();
    await fill({ Name: 'Roma' });

    const saveButton = getControl('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilSettled();

    expect(selectRows(context, 'capsules')).toHaveLength(1);
  });

  test('can be saved again after a failed write', async () => {
    const { platform, context } = await openNewForm();
    await fill({ Name: 'Roma' });
    const stopFailing = failStatements(platform, /^COMMIT/);
    await press('Save');
    expectText('That could not be saved');
    expect(selectRows(context, 'capsules')).toEqual([]);

    stopFailing();
    await press('OK', 'Save');

    expectLabel('Log Roma, 10 in stock');
  });
});

test.each([
  ['Name', '   ', 'Enter a name.'],
  ['Name', 'x'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ['Stock on hand', '-1', 'Enter a whole number from 0 to 9999.'],
  ['Stock on hand', '2.5', 'Enter a whole number from 0 to 9999.'],
  ['Alert threshold', '31', 'Enter a whole number from 1 to 30.'],
  ['Pods per pack', '201', 'Enter a whole number from 1 to 200.'],
  ['Pods per pack', '', 'Enter how many pods that price is for.'],
  ['Pack price', '4.505', /unclear/],
])('%s “%s” gets a message and stays as typed', async (label, text, expectedMessage) => {
  const { context } = await openNewForm();
  await fill({ Name: 'Roma', 'Pack price': '4' });

  await fill({ [label]: text });
  await press('Save');

  expectText(expectedMessage);
  expect(getInput(label).props.value).toBe(text);
  expect(selectRows(context, 'capsules')).toEqual([]);
});

describe('stock on hand', () => {
  test('is a recount that logs no cups', async () => {
    const { context } = await openEditForm();

    await fill({ 'Stock on hand': '6' });
    await press('Save');

    expectLabel('In stock: 6');
    expect(selectRows(context, 'cupLogs')).toEqual([]);
  });

  test('stays as it is in the database when the field is untouched', async () => {
    const { context, id } = await openEditForm();
    logCup(context, id);

    await fill({ Name: 'Roma' });
    await press('Save');

    expectLabel('In stock: 9');
  });

  test('above the typing limit does not block other edits', async () => {
    const { platform, context } = createInstallation();
    addPack(context, await addCapsule(context, { stock: 9999 }), 400);
    await launchApp(platform);
    await press('Open Velvet Lungo', 'Edit');

    await fill({ Name: 'Roma' });
    await press('Save');

    expect(selectRows(context, 'capsules')).toMatchObject([{ name: 'Roma', stock: 10_009 }]);
  });
});

describe('leaving the form', () => {
  test('without edits does not ask', async () => {
    await openNewForm();

    await press('Back');

    expectText('One tap a cup');
  });

  test('with edits asks, and can keep them', async () => {
    await openNewForm();
    await fill({ Name: 'Roma' });

    await press('Back', 'Keep editing');

    expect(getInput('Name')).toHaveDisplayValue('Roma');
  });

  test('with edits can discard them', async () => {
    await openEditForm();
    await fill({ Name: 'Roma' });

    await press('Back', 'Discard');

    expectText('Velvet Lungo');
    expectNoText('Edit capsule');
  });
});

describe('photos', () => {
  test.each([
    ['Take photo', 'camera'],
    ['Choose photo', 'library'],
  ])('%s stores the photo from the %s', async (buttonName, source) => {
    const { platform } = await openNewForm();
    await fill({ Name: 'Roma' });

    await press(buttonName, 'Save');

    expect(platform.photoPicker.pickPhoto).toHaveBeenCalledWith(source, 800);
    expect(listStoredPhotos(platform)).toEqual([platform.nextPhoto]);
  });

  test('Save waits for a photo that is still being resized', async () => {
    const { platform } = await openNewForm();
    const path = platform.writePickedFile(platform.nextPhoto, 'jpg');
    platform.photoPicker.pickPhoto.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2000, { status: 'picked', path })),
    );
    await fill({ Name: 'Roma' });

    await press('Choose photo', 'Save');
    await advanceTimers(2000);

    expect(listStoredPhotos(platform)).toEqual([platform.nextPhoto]);
  });

  test('a denied permission is explained, and the capsule is saved with its color only', async () => {
    const { platform, context } = await openNewForm();
    platform.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await fill({ Name: 'Roma' });

    await press('Take photo');
    expectText(/no access to your camera/);
    await press('Save');

    expect(selectRows(context, 'capsules')).toMatchObject([{ name: 'Roma', photoPath: null }]);
  });

  test('a photo from a discarded form is gone after the next launch', async () => {
    const { platform } = await openNewForm();
    await press('Choose photo', 'Back', 'Discard');

    await relaunchApp(platform);

    expect([...platform.files.values()].filter(Boolean)).toEqual([]);
  });

  test('removing the photo deletes its file', async () => {
    const installation = createInstallation();
    const path = installation.platform.writePickedFile(Uint8Array.of(7), 'jpg');
    await openEditForm({ photo: { kind: 'new', path } }, installation);

    await press('Remove photo', 'Save');

    expect(listStoredPhotos(installation.platform)).toEqual([]);
  });
});

test('archiving takes the tile off Today and keeps its cups', async () => {
  const { context, id } = await openEditForm();
  logCup(context, id);

  await press('Archive');

  expect(queryControl(/^Log Velvet Lungo/)).toBeNull();
  expect(selectRows(context, 'cupLogs')).toHaveLength(1);
});

test('cancelling the deletion keeps the capsule', async () => {
  const { context } = await openEditForm();

  await press('Delete capsule', 'Cancel');

  expect(selectRows(context, 'capsules')).toHaveLength(1);
});

test('deleting from an edited form does not ask about the edits', async () => {
  await openEditForm();
  await fill({ Name: 'Roma' });

  await press('Delete capsule', 'Delete');

  expectText('One tap a cup');
});
