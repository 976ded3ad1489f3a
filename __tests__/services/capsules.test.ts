import { ActiveLimitError } from '../../src/domain/errors';
import {
  deleteCapsule,
  moveCapsule,
  setCapsuleStatus,
  setVerdict,
} from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { refreshEntitlement } from '../../src/services/entitlement';
import { loadCapsuleDetail } from '../../src/services/queries/capsuleDetail';
import { loadDrawer } from '../../src/services/queries/drawer';
import { loadToday } from '../../src/services/queries/today';
import { rateCapsule, removeRating } from '../../src/services/ratings';
import {
  addCapsule,
  addCapsules,
  addPack,
  getCapsule,
  openContext,
  selectRows,
  unlock,
} from '../support/fixtures';
import { editCapsule, listActiveNames } from './helpers';

let context;

beforeEach(() => {
  context = openContext();
});

test('a first pack does not count its pods twice', async () => {
  const id = await addCapsule(context, { stock: 10, podsPerPack: 10, packPriceMinor: 400 });

  expect(getCapsule(context, id)).toMatchObject({ stock: 10, costPerCupMinor: 40 });
});

test('a pack size without a price creates no restock', async () => {
  await addCapsule(context, { podsPerPack: 10 });

  expect(selectRows(context, 'restocks')).toEqual([]);
});

test('a recount from 10 to 6 adds no cups', async () => {
  const id = await addCapsule(context, { stock: 10 });

  await editCapsule(context, id, { stock: 6 });

  expect(getCapsule(context, id)).toMatchObject({ stock: 6, cupCount: 0 });
});

test('an edit without a recount leaves the stored stock', async () => {
  const id = await addCapsule(context, { stock: 10 });
  logCup(context, id);

  await editCapsule(context, id, { name: 'Renamed' });

  expect(getCapsule(context, id)).toMatchObject({ name: 'Renamed', stock: 9 });
});

test('an archived capsule keeps its history and moves from the tiles to the Drawer', async () => {
  const id = await addCapsule(context);
  logCup(context, id);

  setCapsuleStatus(context, id, 'archived');

  expect(loadToday(context, '2027-01-11')).toMatchObject({
    tiles: [],
    hasArchivedCapsules: true,
    totals: { cupCount: 1 },
  });
  expect(loadDrawer(context)).toMatchObject([{ id, status: 'archived' }]);
});

test("deleting a capsule removes its cups, restocks and ratings, and no other capsule's", async () => {
  const [deletedId, keptId] = await addCapsules(context, 2);
  for (const id of [deletedId, keptId]) {
    addPack(context, id, 400);
    logCup(context, id);
    rateCapsule(context, id, { method: 'lungo', stars: 4, note: '' });
  }

  deleteCapsule(context, deletedId);

  expect(loadCapsuleDetail(context, deletedId)).toBeNull();
  for (const table of ['cupLogs', 'restocks', 'ratings']) {
    expect(selectRows(context, table)).toMatchObject([{ capsuleId: keptId }]);
  }
});

describe('with 8 active capsules', () => {
  let ids;

  beforeEach(async () => {
    ids = await addCapsules(context, 8);
  });

  test('a 9th is refused while locked', async () => {
    await expect(addCapsule(context)).rejects.toThrow(ActiveLimitError);
    expect(selectRows(context, 'capsules')).toHaveLength(8);
  });

  test('archiving one allows another', async () => {
    setCapsuleStatus(context, ids[0], 'archived');

    await addCapsule(context, { name: 'Ninth' });

    expect(listActiveNames(context)).toContain('Ninth');
  });

  test('un-archiving a 9th is refused while locked', async () => {
    setCapsuleStatus(context, ids[0], 'archived');
    await addCapsule(context);

    expect(() => setCapsuleStatus(context, ids[0], 'active')).toThrow(ActiveLimitError);
    expect(getCapsule(context, ids[0]).status).toBe('archived');
  });

  test('the unlock allows a 10th', async () => {
    await unlock(context);

    await addCapsules(context, 2);

    expect(listActiveNames(context)).toHaveLength(10);
  });
});

describe('a custom color', () => {
  async function addCustomColorAndLoseUnlock() {
    await unlock(context);
    const id = await addCapsule(context, { color: '#123456' });
    context.platform.billing.refundPurchase();
    await refreshEntitlement(context);
    return id;
  }

  test('is refused while locked', async () => {
    await expect(addCapsule(context, { color: '#123456' })).rejects.toThrow('need the unlock');
  });

  test('is stored in upper case', async () => {
    await unlock(context);

    const id = await addCapsule(context, { color: '#abcdef' });

    expect(getCapsule(context, id).color).toBe('#ABCDEF');
  });

  test('survives an edit after the unlock is lost', async () => {
    const id = await addCustomColorAndLoseUnlock();

    await editCapsule(context, id, { name: 'Renamed' });

    expect(getCapsule(context, id)).toMatchObject({ name: 'Renamed', color: '#123456' });
  });

  test('cannot be replaced by another after the unlock is lost', async () => {
    const id = await addCustomColorAndLoseUnlock();

    await expect(editCapsule(context, id, { color: '#654321' })).rejects.toThrow('need the unlock');
  });
});

describe('moving a tile', () => {
  test.each([
    [0, 2, [2, 3, 1]],
    [2, 0, [3, 1, 2]],
    [1, -1, [2, 1, 3]],
    [1, 9, [1, 3, 2]],
  ])('from index %d to %d gives the order %j', async (fromIndex, toIndex, expected) => {
    const ids = await addCapsules(context, 3);

    moveCapsule(context, ids[fromIndex], toIndex);

    expect(listActiveNames(context)).toEqual(expected.map((number) => `Capsule ${number}`));
  });

  test('does not count archived capsules', async () => {
    const ids = await addCapsules(context, 4);
    setCapsuleStatus(context, ids[0], 'archived');

    moveCapsule(context, ids[3], 1);

    expect(listActiveNames(context)).toEqual(['Capsule 2', 'Capsule 4', 'Capsule 3']);
  });
});

describe('ratings', () => {
  let id;

  beforeEach(async () => {
    id = await addCapsule(context);
    rateCapsule(context, id, { method: 'lungo', stars: 5, note: 'Round' });
  });

  test('rating the same method again replaces the rating', () => {
    rateCapsule(context, id, { method: 'lungo', stars: 2, note: '' });

    expect(loadCapsuleDetail(context, id).ratings).toMatchObject([{ stars: 2, note: '' }]);
  });

  test('removing one leaves those of other methods', () => {
    rateCapsule(context, id, { method: 'iced', stars: 2, note: '' });

    removeRating(context, id, 'lungo');

    expect(loadDrawer(context)[0].ratings).toMatchObject([{ method: 'iced' }]);
  });

  test('five stars leave the verdict undecided', () => {
    expect(getCapsule(context, id).verdict).toBe('none');
  });

  test('the verdict can contradict them', () => {
    setVerdict(context, id, 'skip');

    expect(getCapsule(context, id).verdict).toBe('skip');
  });
});
