import { setCapsuleStatus } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import {
  createInstallation,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  launchApp,
  listLabels,
  openTab,
  press,
} from '../support/app';
import { addCapsule, selectRows } from '../support/fixtures';

/** Each entry is a name, a type and the price of 10 pods. `arrange` receives the context and the ids. */
async function openCost(entries, arrange = () => undefined, options = {}) {
  const installation = createInstallation(options);
  const ids = [];
  for (const [name, type, packPriceMinor] of entries) {
    ids.push(
      await addCapsule(installation.context, { name, type, podsPerPack: 10, packPriceMinor }),
    );
  }
  arrange(installation.context, ids);
  await launchApp(installation.platform);
  await openTab('Cost');
  return installation;
}

function buildPair(genuinePriceMinor, compatiblePriceMinor) {
  return [
    ['Roma', 'genuine', genuinePriceMinor],
    ['Oslo', 'compatible', compatiblePriceMinor],
  ];
}

function logTwoCompatibleCups(context, [genuineId, compatibleId]) {
  for (const id of [genuineId, compatibleId, compatibleId]) logCup(context, id);
}

test('capsules are sorted by cost per cup, unpriced ones last', async () => {
  await openCost([['Bern', 'genuine', null], ...buildPair(500, 300)]);

  expect(listLabels(/Genuine|Compatible/)).toEqual([
    'Oslo, Compatible, €0.30 per cup',
    'Roma, Genuine, €0.50 per cup',
    'Bern, Genuine',
  ]);
});

test('a type without a price says so, and no difference is shown', async () => {
  await openCost(buildPair(500, null));

  expectLabel('Compatible: No price yet.');
  expectNoText(/%$/);
});

test('a negative difference is worded as genuine being cheaper', async () => {
  await openCost(buildPair(300, 400));

  expectText('Genuine is cheaper by');
  expectText('−25.0%');
});

test('a compatible average of 0 shows the difference without a percentage', async () => {
  await openCost(buildPair(500, 0));

  expectText('Genuine costs more by');
  expectNoText(/%$/);
});

test('averages include archived capsules and are rounded before the subtraction', async () => {
  await openCost([['Bern', 'genuine', 510], ...buildPair(500, 300)], (context, [id]) =>
    setCapsuleStatus(context, id, 'archived'),
  );

  expectLabel('Genuine · 2 kinds: €0.51');
  expectText('€0.21');
});

test('savings are the genuine average minus each compatible cup’s cost', async () => {
  await openCost(buildPair(500, 300), logTwoCompatibleCups);

  expectText('€0.40 saved');
  expectText('by 2 compatible cups so far');
});

test('negative savings are worded as extra spending', async () => {
  await openCost(buildPair(300, 500), logTwoCompatibleCups);

  expectText('€0.40 more than genuine');
});

test('adding a price prices the pods in stock without counting them again', async () => {
  const { context } = await openCost([['Bern', 'genuine', null]]);

  await press('Add price for Bern');
  await fill({ 'Price paid': '4' });
  await press('Save');

  expectLabel('Bern, Genuine, €0.40 per cup');
  expect(selectRows(context, 'capsules')).toMatchObject([{ stock: 10 }]);
});

test('a row opens Capsule Detail', async () => {
  await openCost(buildPair(500, 300));

  await press(/^Roma,/);

  expectLabel('Per cup: €0.50');
});

test('separators and the symbol’s position follow the locale', async () => {
  const preferences = { locale: 'de-DE', decimalSeparator: ',', groupSeparator: '.' };

  await openCost(buildPair(500, 300), undefined, { preferences });

  expectText(/^0,20\s€$/);
  expectText('+66,7%');
});
