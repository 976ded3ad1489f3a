import { toLocalDate } from '../../src/domain/calendar';
import { deleteCup, logCup, updateCup } from '../../src/services/cups';
import { loadCupPage } from '../../src/services/queries/capsuleDetail';
import { loadToday } from '../../src/services/queries/today';
import { updateSettings } from '../../src/services/settings';
import { addCapsule, addPack, getCapsule, openContext, selectRows } from '../support/fixtures';
import { logCupsAt } from './helpers';

let context;
let capsuleId;

beforeEach(async () => {
  context = openContext();
  capsuleId = await addCapsule(context, { stock: 10, defaultMethod: 'lungo' });
});

describe('logging a cup', () => {
  test('takes one pod', () => {
    logCup(context, capsuleId);

    expect(getCapsule(context, capsuleId)).toMatchObject({ stock: 9, cupCount: 1 });
  });

  test('records the current time and the default method', () => {
    logCupsAt(context, capsuleId, '2027-01-12T07:00');

    expect(selectRows(context, 'cupLogs')).toMatchObject([
      { drankAt: Date.parse('2027-01-12T07:00'), method: 'lungo' },
    ]);
  });

  test('records a chosen method', () => {
    logCup(context, capsuleId, { method: 'iced' });

    expect(selectRows(context, 'cupLogs')).toMatchObject([{ method: 'iced' }]);
  });

  test('for yesterday dates it at 12:00', () => {
    logCup(context, capsuleId, { date: '2027-01-10' });

    expect(selectRows(context, 'cupLogs')).toMatchObject([
      { drankAt: Date.parse('2027-01-10T12:00') },
    ]);
  });

  test('for a future date is refused', () => {
    expect(() => logCup(context, capsuleId, { date: '2027-01-12' })).toThrow('Choose today');
    expect(getCapsule(context, capsuleId)).toMatchObject({ stock: 10, cupCount: 0 });
  });

  test('at stock 0 records it without taking a pod', async () => {
    const emptyId = await addCapsule(context, { stock: 0 });

    expect(logCup(context, emptyId).stockDecremented).toBe(false);
    expect(getCapsule(context, emptyId)).toMatchObject({ stock: 0, cupCount: 1 });
  });

  test('keeps the cost per cup of that moment', () => {
    addPack(context, capsuleId, 400);
    logCup(context, capsuleId);
    addPack(context, capsuleId, 300);
    logCup(context, capsuleId);

    expect(selectRows(context, 'cupLogs').map((cup) => cup.costMinor)).toEqual([40, 35]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with soundOn %s plays the sound %d times, and always the haptic', (soundOn, playCount) => {
    updateSettings(context, { soundOn });

    logCup(context, capsuleId);

    expect(context.platform.device.playCupSound).toHaveBeenCalledTimes(playCount);
    expect(context.platform.device.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('raises the revision', () => {
    const { revision } = context.state.getState();

    logCup(context, capsuleId);

    expect(context.state.getState().revision).toBeGreaterThan(revision);
  });
});

describe('undo', () => {
  test('deletes the cup and returns its pod', () => {
    deleteCup(context, logCup(context, capsuleId).id);

    expect(getCapsule(context, capsuleId).stock).toBe(10);
    expect(selectRows(context, 'cupLogs')).toEqual([]);
  });

  test('of a cup logged at stock 0 returns no pod', async () => {
    const emptyId = await addCapsule(context, { stock: 0 });

    deleteCup(context, logCup(context, emptyId).id);

    expect(getCapsule(context, emptyId)).toMatchObject({ stock: 0, cupCount: 0 });
  });

  test('after two taps in the same millisecond leaves the first cup', () => {
    const first = logCup(context, capsuleId);

    deleteCup(context, logCup(context, capsuleId).id);

    expect(selectRows(context, 'cupLogs')).toMatchObject([{ id: first.id }]);
  });

  test('twice returns one pod', () => {
    const { id } = logCup(context, capsuleId);

    deleteCup(context, id);
    deleteCup(context, id);

    expect(getCapsule(context, capsuleId).stock).toBe(10);
  });
});

describe('editing a cup', () => {
  const changes = { drankAt: Date.parse('2027-01-09T15:30'), method: 'milk' };

  test('changes its time and method and leaves the stock', () => {
    updateCup(context, logCup(context, capsuleId).id, changes);

    expect(selectRows(context, 'cupLogs')).toMatchObject([changes]);
    expect(getCapsule(context, capsuleId).stock).toBe(9);
  });

  test('to a future time is refused', () => {
    const cup = logCup(context, capsuleId);

    expect(() => updateCup(context, cup.id, { ...cup, drankAt: cup.drankAt + 1 })).toThrow(
      'still to come',
    );
  });

  test('that was deleted is refused', () => {
    expect(() => updateCup(context, 'deleted', changes)).toThrow('This cup has been deleted.');
  });
});

describe("Today's list", () => {
  test('holds the cups of the chosen date, latest first', () => {
    logCupsAt(context, capsuleId, '2027-01-11T23:59:59.999');
    const first = logCupsAt(context, capsuleId, '2027-01-12T00:00');
    const second = logCupsAt(context, capsuleId, '2027-01-12T00:00');
    logCupsAt(context, capsuleId, '2027-01-13T00:00');

    expect(loadToday(context, '2027-01-12').cups.map(({ cup }) => cup)).toEqual([second, first]);
  });

  test('states unpriced cups beside the spend', () => {
    logCup(context, capsuleId);
    addPack(context, capsuleId, 400);
    logCup(context, capsuleId);

    expect(loadToday(context, '2027-01-11').totals).toEqual({
      cupCount: 2,
      pricedCupCount: 1,
      spendMinor: 40,
    });
  });
});

test.each([
  [2, ['2027-01-10', '2027-01-09'], true],
  [3, ['2027-01-10', '2027-01-09', '2027-01-08'], false],
])('a page of %d out of 3 cups holds the latest ones', (limit, expectedDates, hasMore) => {
  for (const date of ['2027-01-09', '2027-01-10', '2027-01-08'])
    logCup(context, capsuleId, { date });

  const page = loadCupPage(context, { capsuleId, limit });

  expect(page.items.map((cup) => toLocalDate(cup.drankAt))).toEqual(expectedDates);
  expect(page.hasMore).toBe(hasMore);
});
