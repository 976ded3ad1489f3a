import { fireEvent, screen } from '@testing-library/react-native';

import { setCapsuleStatus } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { rateCapsule } from '../../src/services/ratings';
import {
  choose,
  createInstallation,
  expectLabel,
  expectText,
  fill,
  getControl,
  getInput,
  launchApp,
  listLabels,
  openTab,
  press,
  waitUntilSettled,
} from '../support/app';
import { addCapsule, selectRows } from '../support/fixtures';
import { logDailyCups } from '../support/history';

/** `arrange` receives the context and the capsule's id before the launch. */
async function openDetail(overrides = {}, arrange = () => undefined) {
  const installation = createInstallation();
  const id = await addCapsule(installation.context, overrides);
  arrange(installation.context, id);
  await launchApp(installation.platform);
  await press('Open Velvet Lungo');
  return installation;
}

describe('the run-out date', () => {
  test.each([
    ['Not enough data', { stock: 10, cupsPerDay: 0 }],
    ['15 Jan', { stock: 36, cupsPerDay: 2 }],
    ['Out of stock', { stock: 28, cupsPerDay: 2 }],
    ['More than a year', { stock: 400, cupsPerDay: 1 }],
  ])('reads “%s” for %j over 14 days', async (expectedText, { stock, cupsPerDay }) => {
    await openDetail({ stock }, (context, id) => logDailyCups(context, id, cupsPerDay, 14));

    expectLabel(`Runs out: ${expectedText}`);
  });

  test('comes with the early forecast for a new sleeve', async () => {
    await openDetail({ stock: 20 }, (context, id) => logDailyCups(context, id, 3, 3));

    expectLabel('Runs out: 28 Jan');
    expectText('As soon as 14 Jan at your pace so far');
  });
});

describe('ratings', () => {
  const rateLungo = (context, id) =>
    rateCapsule(context, id, { method: 'lungo', stars: 2, note: 'Thin' });

  test('show with their note', async () => {
    await openDetail();

    await press('Rate');
    await choose('Lungo');
    await choose('5 stars');
    await fill({ Note: 'Round and malty' });
    await press('Save');

    expectLabel('Lungo, 5 of 5 stars, Round and malty');
  });

  test('are replaced by rating the same method again', async () => {
    await openDetail({}, rateLungo);

    await press(/^Lungo, 2 of 5/);
    await choose('4 stars');
    await press('Save');

    expect(listLabels(/of 5 stars/)).toEqual(['Lungo, 4 of 5 stars, Thin']);
  });

  test('are prefilled when a rated method is selected', async () => {
    await openDetail({}, rateLungo);
    await press('Rate');

    await choose('Lungo');

    expect(getInput('Note')).toHaveDisplayValue('Thin');
  });

  test('keep a typed note when the method changes', async () => {
    await openDetail({}, rateLungo);
    await press('Rate');
    await fill({ Note: 'Fruity' });

    await choose('Lungo');

    expect(getInput('Note')).toHaveDisplayValue('Fruity');
  });

  test('can be removed', async () => {
    const { context } = await openDetail({}, rateLungo);

    await press(/^Lungo, 2 of 5/, 'Remove rating');

    expect(selectRows(context, 'ratings')).toEqual([]);
  });

  test('come back when the removal is undone', async () => {
    await openDetail({}, rateLungo);

    await press(/^Lungo, 2 of 5/, 'Remove rating', 'Undo');

    expectLabel('Lungo, 2 of 5 stars, Thin');
  });

  test('need stars', async () => {
    await openDetail();

    await press('Rate', 'Save');

    expectText('Choose 1 to 5 stars.');
  });

  test('limit the note to 200 characters', async () => {
    await openDetail({}, rateLungo);
    await press(/^Lungo, 2 of 5/);

    await fill({ Note: 'x'.repeat(201) });
    await press('Save');

    expectText('Use at most 200 characters. This has 201.');
  });

  test('never change the verdict', async () => {
    await openDetail();

    await press('Rate');
    await choose('5 stars');
    await press('Save');

    expect(getControl('Undecided', 'radio')).toBeChecked();
  });
});

test('the verdict toggle stores the choice', async () => {
  const { context } = await openDetail();

  await choose('Skip');

  expect(selectRows(context, 'capsules')).toMatchObject([{ verdict: 'skip' }]);
});

test('the full history loads a page at a time', async () => {
  await openDetail({ stock: 500 }, (context, id) => logDailyCups(context, id, 4, 30));
  await press('All 120 cups');
  const getLoadedCount = () => screen.getByTestId('history-list').props.data.length;
  expect(getLoadedCount()).toBe(50);

  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await waitUntilSettled();

  expect(getLoadedCount()).toBe(100);
});

test('an archived capsule is found in the Drawer and un-archived', async () => {
  const { platform, context } = createInstallation();
  const id = await addCapsule(context);
  logCup(context, id);
  setCapsuleStatus(context, id, 'archived');
  await launchApp(platform);

  await openTab('Drawer');
  await press(/^Velvet Lungo.*archived$/, 'Un-archive', 'Back');
  await openTab('Today');

  expectLabel('Log Velvet Lungo, 9 in stock');
});
