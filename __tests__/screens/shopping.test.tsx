import { screen } from '@testing-library/react-native';

import { setCapsuleStatus, setVerdict } from '../../src/services/capsules';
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
  queryControl,
} from '../support/app';
import { addCapsule, addCapsules, selectRows } from '../support/fixtures';
import { addCapsuleWithPace } from '../support/history';

const TODAY_LINE = /Open the shopping list$/;
const ADD_TO_STOCK = /^Add to stock/;
const PRICED = { podsPerPack: 10, packPriceMinor: 400 };

async function openList(arrange) {
  const installation = createInstallation();
  await arrange(installation.context);
  await launchApp(installation.platform);
  await openTab('Drawer');
  await press(/^Shopping list/);
  return installation;
}

const addLowCapsule = (context) => addCapsuleWithPace(context, PRICED);

async function addThreeEmptyCapsules(context) {
  for (const name of ['Roma', 'Oslo', 'Bern'])
    await addCapsule(context, { ...PRICED, name, stock: 0 });
}

async function addArchivedFavorite(context) {
  const id = await addCapsule(context, { ...PRICED, name: 'Winter Spice' });
  setVerdict(context, id, 'rebuy');
  setCapsuleStatus(context, id, 'archived');
}

function getListedNames() {
  return listLabels(/^More packs of/).map((label) => label.replace('More packs of ', ''));
}

function getLastPrices(context, count) {
  return selectRows(context, 'restocks')
    .slice(-count)
    .map((restock) => restock.pricePaidMinor);
}

test('three taps lead from the warning on Today to three capsules restocked at their last prices', async () => {
  const { platform, context } = createInstallation();
  for (const [name, packPriceMinor] of [
    ['Roma', 400],
    ['Oslo', 300],
    ['Bern', 550],
  ]) {
    await addCapsuleWithPace(context, { name, podsPerPack: 10, packPriceMinor });
  }
  await launchApp(platform);

  await press(TODAY_LINE, 'Mark as bought', ADD_TO_STOCK);

  expect(listLabels(/^Log .* in stock/)).toEqual([
    'Log Roma, 68 in stock',
    'Log Oslo, 68 in stock',
    'Log Bern, 68 in stock',
  ]);
  expect(getLastPrices(context, 3)).toEqual([2400, 1800, 3300]);
  expect(platform.notifications.listScheduled()).toEqual([]);
});

test('Today has no shopping line while nothing is low', async () => {
  const { platform, context } = createInstallation();
  await addCapsule(context);

  await launchApp(platform);

  expect(queryControl(TODAY_LINE)).toBeNull();
});

describe('the list', () => {
  test('has an empty state', async () => {
    await openList(addCapsule);

    expectText('Nothing to buy');
    expect(queryControl('Mark as bought')).toBeNull();
  });

  test.each([
    ['2 weeks', '2 packs'],
    ['1 month', '6 packs'],
    ['2 months', '12 packs'],
  ])('for %s at 2 cups a day and stock 8 suggests %s', async (horizon, expectedPacks) => {
    await openList(addLowCapsule);

    await choose(horizon);

    expectText(expectedPacks);
  });

  test('is sorted soonest first, without Skip and without what lasts', async () => {
    await openList(async (context) => {
      await addCapsuleWithPace(context, { name: 'Later', stock: 50 });
      await addCapsuleWithPace(context, { name: 'Lasting', stock: 61 });
      await addCapsuleWithPace(context, { name: 'Low' });
      await addCapsule(context, { name: 'Out', stock: 0 });
      setVerdict(context, await addCapsule(context, { name: 'Skipped', stock: 0 }), 'skip');
    });

    expect(getListedNames()).toEqual(['Out', 'Low', 'Later']);
  });

  test('estimates the total for the adjusted quantity', async () => {
    await openList(addLowCapsule);

    await press('Fewer packs of Velvet Lungo');

    expect(screen.getAllByText('€20.00')).toHaveLength(2);
  });

  test('can lose a line', async () => {
    await openList(addThreeEmptyCapsules);

    await press('Remove Oslo');

    expect(getListedNames()).toEqual(['Roma', 'Bern']);
  });

  test('can take any other capsule', async () => {
    await openList(addCapsule);

    await press('Add to the list', /^Velvet Lungo/);

    expect(getListedNames()).toEqual(['Velvet Lungo']);
  });

  test('is shared as text', async () => {
    const { platform } = await openList(addLowCapsule);

    await press('Share the list');

    expect(platform.documents.shareText).toHaveBeenCalledWith(
      'Coffee to buy\n• Velvet Lungo: 6 packs of 10\nAbout €24.00',
    );
  });
});

describe('the order', () => {
  test('splits one total of 20.00 into 6.67, 6.67 and 6.66', async () => {
    const { context } = await openList(addThreeEmptyCapsules);
    await press('Mark as bought');

    await choose('One total');
    await fill({ 'Total paid': '20.00' });
    await press(ADD_TO_STOCK);

    expect(getLastPrices(context, 3)).toEqual([667, 667, 666]);
  });

  test('takes a price for each line', async () => {
    const { context } = await openList(addThreeEmptyCapsules);
    await press('Mark as bought');

    await fill({ 'Price paid, Oslo': '3,50' });
    await press(ADD_TO_STOCK);

    expect(getLastPrices(context, 3)).toEqual([400, 350, 400]);
  });

  test('records nothing while a line has no price', async () => {
    const { context } = await openList((context) => addCapsule(context, { stock: 0 }));

    await press('Mark as bought', ADD_TO_STOCK);

    expectText(/^Enter a price/);
    expect(selectRows(context, 'restocks')).toEqual([]);
  });

  test('brings a suggested archived capsule back to Today', async () => {
    await openList(addArchivedFavorite);

    await press('Add Winter Spice to the list', 'Mark as bought', ADD_TO_STOCK);
    await openTab('Today');

    expectLabel('Log Winter Spice, 20 in stock');
  });

  test('beyond the free limit opens Unlock, and completes after the purchase', async () => {
    const { context } = await openList((context) =>
      addArchivedFavorite(context).then(() => addCapsules(context, 8)),
    );

    await press('Add Winter Spice to the list', 'Mark as bought', ADD_TO_STOCK);
    expect(selectRows(context, 'restocks')).toHaveLength(1);
    await press(/^Buy for/);

    expect(selectRows(context, 'restocks')).toHaveLength(2);
  });
});
