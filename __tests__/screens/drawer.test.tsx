import { screen } from '@testing-library/react-native';

import { setCapsuleStatus, setVerdict } from '../../src/services/capsules';
import { rateCapsule } from '../../src/services/ratings';
import {
  choose,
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
import { addCapsule, addCapsules, unlock } from '../support/fixtures';

const EMPTY_MESSAGE = 'Rate a capsule to fill your drawer.';
const SEARCH = 'Search by name or maker';

async function openDrawer(arrange) {
  const { platform, context } = createInstallation();
  await arrange(context);
  await launchApp(platform);
  await openTab('Drawer');
}

async function addRatedCapsule(context) {
  const id = await addCapsule(context, { podsPerPack: 10, packPriceMinor: 520 });
  rateCapsule(context, id, { method: 'milk', stars: 3, note: '' });
  rateCapsule(context, id, { method: 'lungo', stars: 5, note: '' });
}

async function addLongList(context) {
  await unlock(context);
  await addCapsules(context, 7);
  await addCapsule(context, { name: 'Caffè Roma' });
  await addCapsule(context, { name: 'Oslo', maker: 'Nordrost' });
}

test('without capsules it shows the empty state', async () => {
  await openDrawer(() => undefined);

  expectText(EMPTY_MESSAGE);
});

test('without ratings or verdicts the message stands above the Undecided rows', async () => {
  await openDrawer((context) => addCapsule(context));

  expectText(EMPTY_MESSAGE);
  expectLabel('Velvet Lungo, Not rated yet, No price');
});

test('capsules are grouped by verdict', async () => {
  await openDrawer(async (context) => {
    const [, skippedId, rebuyId] = await addCapsules(context, 3);
    setVerdict(context, skippedId, 'skip');
    setVerdict(context, rebuyId, 'rebuy');
  });

  const texts = screen
    .getAllByText(/^(Rebuy|Skip|Undecided|Capsule \d)$/)
    .map((text) => text.props.children);
  expect(texts).toEqual(['Rebuy', 'Capsule 3', 'Skip', 'Capsule 2', 'Undecided', 'Capsule 1']);
  expectNoText(EMPTY_MESSAGE);
});

test('a row shows the best-rated method and the cost per cup', async () => {
  await openDrawer(addRatedCapsule);

  expectLabel('Velvet Lungo, Lungo, 5 of 5 stars, €0.52');
});

test.each([
  ['With milk', 'Velvet Lungo, With milk, 3 of 5 stars, €0.52'],
  ['Iced', 'Velvet Lungo, Iced: not rated, €0.52'],
])('the filter “%s” shows that method’s rating', async (method, expectedLabel) => {
  await openDrawer(addRatedCapsule);

  await choose(method);

  expectLabel(expectedLabel);
});

test('an archived capsule is labelled', async () => {
  await openDrawer(async (context) =>
    setCapsuleStatus(context, await addCapsule(context), 'archived'),
  );

  expectText('Archived');
});

test('a row opens Capsule Detail', async () => {
  await openDrawer(addRatedCapsule);

  await press(/^Velvet Lungo,/);

  expectLabel('Per cup: €0.52');
});

test('a short list has no search', async () => {
  await openDrawer((context) => addCapsules(context, 8));

  expect(screen.queryByLabelText(SEARCH)).toBeNull();
});

test.each([
  ['caffe', ['Caffè Roma, Not rated yet, No price']],
  ['NORD', ['Oslo, Not rated yet, No price']],
  ['tea', []],
])('searching a long list for “%s” finds %j', async (query, expectedLabels) => {
  await openDrawer(addLongList);

  await fill({ [SEARCH]: query });

  expect(listLabels(/Not rated yet/)).toEqual(expectedLabels);
});
