import { fireEvent } from '@testing-library/react-native';

import { logCup } from '../../src/services/cups';
import { updateSettings } from '../../src/services/settings';
import {
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  getControl,
  getInput,
  launchApp,
  listLabels,
  pickDateTime,
  press,
  queryControl,
  toggle,
  waitUntilSettled,
} from '../support/app';
import { addCapsule, addPack, selectRows } from '../support/fixtures';

/** `arrange` receives the context and the id of a capsule with stock 0 before the launch. */
async function openDetail(arrange = () => undefined) {
  const installation = createInstallation();
  arrange(installation.context, await addCapsule(installation.context, { stock: 0 }));
  await launchApp(installation.platform);
  await press('Open Velvet Lungo');
  return installation;
}

async function saveRestock(textsByLabel) {
  await press('Add restock');
  await fill(textsByLabel);
  await press('Save');
}

function getCupCosts(context) {
  return selectRows(context, 'cupLogs').map((cup) => cup.costMinor);
}

describe('the price field', () => {
  test.each([
    ['4.50', 450],
    ['4,50', 450],
    ['4.5', 450],
    [' €4,50 ', 450],
    ['４．５０', 450],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234,50', 123_450],
    ['0', 0],
  ])('reads “%s” as %i', async (text, expectedMinor) => {
    const { context } = await openDetail();

    await saveRestock({ 'Price paid': text });

    expect(selectRows(context, 'restocks')).toMatchObject([{ pricePaidMinor: expectedMinor }]);
  });

  test.each([
    ['4.505', /unclear/],
    ['1,234', /unclear/],
    ['-1', /negative/],
    ['abc', /as a number/],
    ['', /^Enter a price/],
  ])('refuses “%s” and names the cause', async (text, expectedMessage) => {
    const { context } = await openDetail();

    await saveRestock({ 'Price paid': text });

    expectText(expectedMessage);
    expect(selectRows(context, 'restocks')).toEqual([]);
  });

  test('reads 10,000 as ten thousand won and shows no decimals', async () => {
    await openDetail((context) => updateSettings(context, { currencySymbol: '₩' }));

    await saveRestock({ 'Pods per pack': '12', 'Price paid': '10,000' });

    expectLabel('Per cup: ₩833');
  });
});

describe('the sheet', () => {
  const addThreePacks = (context, id) => addPack(context, id, 1530, { packs: 3, podsPerPack: 12 });

  test('is prefilled from the last restock and shows the price per pod', async () => {
    await openDetail(addThreePacks);

    await press('Add restock');

    expect(getInput('Price paid')).toHaveDisplayValue('15.30');
    expectText('36 pods · €0.43 per pod');
  });

  test('scales the prefilled price with the quantity until a price is typed', async () => {
    await openDetail(addThreePacks);
    await press('Add restock');

    await fill({ Packs: '1' });
    expect(getInput('Price paid')).toHaveDisplayValue('5.10');
    await fill({ 'Price paid': '9', Packs: '2' });
    expect(getInput('Price paid')).toHaveDisplayValue('9');
  });

  test('keeps the price paid when an existing restock’s quantity is corrected', async () => {
    await openDetail(addThreePacks);
    await press(/^Edit restock/);

    await fill({ Packs: '1' });

    expect(getInput('Price paid')).toHaveDisplayValue('15.30');
  });

  test('names the range of packs', async () => {
    await openDetail(addThreePacks);

    await saveRestock({ Packs: '100' });

    expectText('Enter a whole number from 1 to 99.');
  });

  test('keeps its input while a date is picked', async () => {
    const { context } = await openDetail();
    await press('Add restock');
    await fill({ 'Price paid': '4' });

    await press('Date, Today');
    await pickDateTime('Date', '2026-08-02T12:00');
    await press('Use this date', 'Save');

    expect(selectRows(context, 'restocks')).toMatchObject([
      { date: '2026-08-02', pricePaidMinor: 400 },
    ]);
  });

  test('adds one restock when Save is pressed twice', async () => {
    await openDetail(addThreePacks);
    await press('Add restock');

    const saveButton = getControl('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilSettled();

    expectLabel('In stock: 72');
  });

  test('can price pods that are already in stock', async () => {
    await openDetail();
    await press('Add restock');

    await toggle('Already counted in my stock');
    await fill({ 'Price paid': '4' });
    await press('Save');

    expectLabel('In stock: 0');
    expectLabel('Per cup: €0.40');
  });

  test('offers that for the first price only', async () => {
    await openDetail(addThreePacks);

    await press('Add restock');

    expect(queryControl('Already counted in my stock', 'switch')).toBeNull();
  });
});

test.each([
  ['1.05', '€0.11'],
  ['1.04', '€0.10'],
])('%s for 10 pods is %s per cup', async (price, expectedCost) => {
  await openDetail();

  await saveRestock({ 'Price paid': price });

  expectLabel(`Per cup: ${expectedCost}`);
});

test('restocks of 10, 20 and 5 with the last one deleted leave 30', async () => {
  await openDetail((context, id) =>
    [10, 20, 5].forEach((podsPerPack) => addPack(context, id, 400, { podsPerPack })),
  );

  await press(/^Edit restock: 1 × 5 pods/, 'Delete restock', 'Delete');

  expectLabel('In stock: 30');
});

test('the history shows each price per pod and its change', async () => {
  await openDetail((context, id) => {
    addPack(context, id, 510, { date: '2027-01-02' });
    addPack(context, id, 540, { date: '2027-01-09' });
  });

  expect(listLabels(/^Edit restock/)).toEqual([
    'Edit restock: 1 × 10 pods, €5.40, 9 Jan · €0.54 each, +€0.03 per pod since the one before',
    'Edit restock: 1 × 10 pods, €5.10, 2 Jan · €0.51 each',
  ]);
});

test('older restocks are in the full history', async () => {
  await openDetail((context, id) =>
    [1, 2, 3, 4, 5].forEach((price) => addPack(context, id, price * 100)),
  );

  await press('All restocks');

  expect(listLabels(/^Edit restock/)).toHaveLength(5);
});

describe('repricing', () => {
  test.each([
    ['Apply price', [40]],
    ['Leave unpriced', [null]],
  ])('after the first price, “%s” gives the cup costs %j', async (answer, expectedCosts) => {
    const { context } = await openDetail((context, id) => logCup(context, id));

    await saveRestock({ 'Price paid': '4.00' });
    await press(answer);

    expect(getCupCosts(context)).toEqual(expectedCosts);
  });

  test('40.00 corrected to 4.00 reprices the cups since the restock', async () => {
    const { context } = await openDetail((context, id) => {
      addPack(context, id, 4000);
      logCup(context, id);
    });

    await press(/^Edit restock/);
    await fill({ 'Price paid': '4.00' });
    await press('Save', 'Update cups');

    expect(getCupCosts(context)).toEqual([40]);
  });

  test('deleting a restock offers the remaining cost', async () => {
    const { context } = await openDetail((context, id) => {
      addPack(context, id, 400);
      addPack(context, id, 4000);
      logCup(context, id);
    });

    await press(/^Edit restock.*€40\.00/, 'Delete restock', 'Delete', 'Update cups');

    expect(getCupCosts(context)).toEqual([40]);
  });

  test('is not offered without cups', async () => {
    await openDetail();

    await saveRestock({ 'Price paid': '4.00' });

    expectNoText('Price your earlier cups?');
  });
});
