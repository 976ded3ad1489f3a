import { ActiveLimitError } from '../../src/domain/errors';
import { setCapsuleStatus, setVerdict } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { loadRestockPage } from '../../src/services/queries/capsuleDetail';
import { loadLastRestock, loadShoppingCapsules } from '../../src/services/queries/shopping';
import { loadToday } from '../../src/services/queries/today';
import { applyRepricing } from '../../src/services/repricing';
import { deleteRestock, recordOrder, updateRestock } from '../../src/services/restocks';
import {
  addCapsule,
  addCapsules,
  addPack,
  getCapsule,
  openContext,
  selectRows,
} from '../support/fixtures';
import { editCapsule } from './helpers';

let context;
let id;

beforeEach(async () => {
  context = openContext();
  id = await addCapsule(context, { stock: 0 });
});

function correctLastRestock(changes) {
  const restock = loadLastRestock(context, id);
  return updateRestock(context, restock.id, { ...restock, ...changes });
}

function deleteLastRestock() {
  return deleteRestock(context, loadLastRestock(context, id).id);
}

function listCupCosts() {
  return selectRows(context, 'cupLogs').map((cup) => cup.costMinor);
}

test('a restock adds packs times pods per pack', () => {
  addPack(context, id, 1200, { packs: 3 });

  expect(getCapsule(context, id).stock).toBe(30);
});

test('10 pods for 4.00 and 10 for 3.00 cost 0.35 a cup', () => {
  addPack(context, id, 400);
  addPack(context, id, 300);

  expect(getCapsule(context, id).costPerCupMinor).toBe(35);
});

test('the cost per cup is weighted by pods', () => {
  addPack(context, id, 600);
  addPack(context, id, 600, { packs: 3 });

  expect(getCapsule(context, id).costPerCupMinor).toBe(30);
});

test('restocks of 10, 20 and 5 without the last leave 30', () => {
  for (const podsPerPack of [10, 20, 5]) addPack(context, id, 400, { podsPerPack });

  deleteLastRestock();

  expect(getCapsule(context, id).stock).toBe(30);
});

test('deleting a restock stops at stock 0', () => {
  addPack(context, id, 400);
  logCup(context, id);

  deleteLastRestock();

  expect(getCapsule(context, id)).toMatchObject({ stock: 0, costPerCupMinor: null });
});

test('a corrected quantity moves the stock by the difference', () => {
  addPack(context, id, 400);
  logCup(context, id);

  correctLastRestock({ packs: 2 });

  expect(getCapsule(context, id)).toMatchObject({ stock: 19, costPerCupMinor: 20 });
});

test('a future date is refused', () => {
  expect(() => addPack(context, id, 400, { date: '2027-01-12' })).toThrow('in the future');
});

test('a restock dated in Los Angeles keeps its date in Tokyo', () => {
  globalThis.setTimeZone('America/Los_Angeles');
  addPack(context, id, 400, { date: '2027-01-10' });

  globalThis.setTimeZone('Asia/Tokyo');

  expect(loadLastRestock(context, id).date).toBe('2027-01-10');
});

test('the last restock is the one with the latest date', () => {
  addPack(context, id, 400, { date: '2027-01-10' });
  addPack(context, id, 300, { date: '2027-01-05' });

  expect(loadShoppingCapsules(context)[0].lastRestock.pricePaidMinor).toBe(400);
});

test('the history shows each price per pod and its change, also at the end of a page', () => {
  for (const priceMinor of [400, 450, 420]) addPack(context, id, priceMinor);

  expect(loadRestockPage(context, { capsuleId: id, limit: 2 })).toMatchObject({
    items: [
      { podPriceMinor: 42, podPriceChangeMinor: -3 },
      { podPriceMinor: 45, podPriceChangeMinor: 5 },
    ],
    hasMore: true,
  });
});

describe('repricing', () => {
  test('a first price is offered for the unpriced cups and changes none by itself', () => {
    logCup(context, id, { date: '2027-01-01' });

    const offer = addPack(context, id, 400);

    expect(offer).toEqual({ capsuleId: id, costMinor: 40, sinceDate: null, cupCount: 1 });
    expect(listCupCosts()).toEqual([null]);
  });

  test("an accepted offer leaves other capsules' cups", async () => {
    logCup(context, id);
    logCup(context, await addCapsule(context));

    applyRepricing(context, [addPack(context, id, 400)]);

    expect(listCupCosts()).toEqual([40, null]);
  });

  test('a second price brings no offer', () => {
    logCup(context, id);
    addPack(context, id, 400);

    expect(addPack(context, id, 300)).toBeNull();
  });

  test('40.00 corrected to 4.00 reprices the cups since its date to 0.40', () => {
    addPack(context, id, 4000, { date: '2027-01-10' });
    for (const date of ['2027-01-09', '2027-01-10', '2027-01-11']) logCup(context, id, { date });

    applyRepricing(context, [correctLastRestock({ pricePaidMinor: 400 })]);

    expect(listCupCosts()).toEqual([400, 40, 40]);
  });

  test('a corrected date alone brings no offer', () => {
    logCup(context, id);
    addPack(context, id, 400);

    expect(correctLastRestock({ date: '2027-01-01' })).toBeNull();
  });

  test('a deleted restock offers the remaining cost', () => {
    addPack(context, id, 400, { date: '2027-01-01' });
    addPack(context, id, 4000);
    logCup(context, id);

    expect(deleteLastRestock()).toMatchObject({
      costMinor: 40,
      sinceDate: '2027-01-11',
      cupCount: 1,
    });
  });

  test('cups become unpriced, not free, when their only restock is deleted', () => {
    addPack(context, id, 400);
    logCup(context, id);

    applyRepricing(context, [deleteLastRestock()]);

    expect(listCupCosts()).toEqual([null]);
  });
});

describe('an order', () => {
  function buildOrder(capsuleIds) {
    const lines = capsuleIds.map((capsuleId) => ({
      capsuleId,
      packs: 2,
      podsPerPack: 10,
      pricePaidMinor: 700,
    }));
    return { date: '2027-01-11', lines };
  }

  test('restocks each line', async () => {
    const otherId = await addCapsule(context, { stock: 3 });

    recordOrder(context, buildOrder([id, otherId]));

    expect(loadShoppingCapsules(context)).toMatchObject([
      { stock: 20, costPerCupMinor: 35 },
      { stock: 23, costPerCupMinor: 35 },
    ]);
  });

  test('offers each first price for the unpriced cups', () => {
    logCup(context, id);

    expect(recordOrder(context, buildOrder([id]))).toMatchObject([
      { capsuleId: id, costMinor: 35 },
    ]);
  });

  test('un-archives a capsule', () => {
    setCapsuleStatus(context, id, 'archived');

    recordOrder(context, buildOrder([id]));

    expect(getCapsule(context, id).status).toBe('active');
  });

  test('beyond the active limit records no line', async () => {
    setCapsuleStatus(context, id, 'archived');
    const [activeId] = await addCapsules(context, 8);

    expect(() => recordOrder(context, buildOrder([activeId, id]))).toThrow(ActiveLimitError);
    expect(selectRows(context, 'restocks')).toEqual([]);
  });
});

test('Today names the capsules to restock, except those marked Skip', async () => {
  const [lowId, skippedId] = await addCapsules(context, 3);
  for (const capsuleId of [lowId, skippedId]) {
    logCup(context, capsuleId);
    await editCapsule(context, capsuleId, { stock: 1 });
  }
  setVerdict(context, skippedId, 'skip');

  expect(loadToday(context, '2027-01-11').restockNames).toEqual(['Velvet Lungo', 'Capsule 1']);
});
