import { shiftDate } from '../../src/domain/calendar';
import { syncLowStockAlerts } from '../../src/services/alerts';
import { deleteCapsule, setCapsuleStatus } from '../../src/services/capsules';
import { deleteCup, logCup } from '../../src/services/cups';
import { recordOrder } from '../../src/services/restocks';
import { updateSettings } from '../../src/services/settings';
import { addCapsule, addPack, getCapsule, openContext, waitUntilIdle } from '../support/fixtures';
import { editCapsule, launchApp, logCupsAt, silenceWarnings } from './helpers';

let context;
let notifications;
let id;
let lastCup;

/** Logs 2 cups a day for the 14 days up to `lastDate`, after which `stock` pods are left. */
async function drinkTwoCupsADay(stock, lastDate = '2027-01-11') {
  id = await addCapsule(context, { stock: stock + 28, alertDays: 5 });
  for (let dayOffset = -13; dayOffset <= 0; dayOffset += 1) {
    lastCup = logCupsAt(context, id, `${shiftDate(lastDate, dayOffset)}T15:00`, 2);
  }
  await waitUntilIdle(context);
}

async function listFireTimes() {
  await waitUntilIdle(context);
  return notifications.listScheduled().map(({ fireAt }) => new Date(fireAt));
}

beforeEach(() => {
  context = openContext();
  ({ notifications } = context.platform);
  notifications.isPermitted = true;
});

test('2 cups a day with stock 8 schedule one notification for 09:00 the next day', async () => {
  await drinkTwoCupsADay(8);

  const fireAt = Date.parse('2027-01-12T09:00');
  expect(notifications.listScheduled()).toEqual([
    {
      id,
      fireAt,
      title: 'Velvet Lungo is running low',
      body: '8 pods left, about 4 days at your pace.',
    },
  ]);
  expect(getCapsule(context, id).lastAlertAt).toBe(fireAt);
});

test('more days left than the threshold schedule nothing', async () => {
  await drinkTwoCupsADay(11);

  expect(await listFireTimes()).toEqual([]);
});

test('a capsule that is already out of stock schedules nothing', async () => {
  await drinkTwoCupsADay(0);

  expect(await listFireTimes()).toEqual([]);
});

test('a capsule without cups schedules nothing', async () => {
  await addCapsule(context, { stock: 1 });

  expect(await listFireTimes()).toEqual([]);
});

test('an edit that raises the threshold makes an alert due', async () => {
  await drinkTwoCupsADay(12);

  await editCapsule(context, id, { alertDays: 6 });

  expect(await listFireTimes()).toHaveLength(1);
});

test('the early forecast makes an alert due for 20 pods after 3 days of 3 cups', async () => {
  id = await addCapsule(context, { stock: 20 });

  for (const day of [11, 12, 13]) logCupsAt(context, id, `2027-01-${day}T15:00`, 3);

  await waitUntilIdle(context);
  expect(notifications.listScheduled()).toMatchObject([
    { body: '11 pods left, about 3 days at your pace.' },
  ]);
});

test('an alert due in Berlin on 27 March 2027 fires at 07:00 UTC', async () => {
  await drinkTwoCupsADay(8, '2027-03-27');

  expect(await listFireTimes()).toEqual([new Date('2027-03-28T07:00Z')]);
});

describe('without permission', () => {
  beforeEach(async () => {
    notifications.isPermitted = false;
    await drinkTwoCupsADay(8);
  });

  test('the capsule is low and nothing is scheduled', async () => {
    expect(await listFireTimes()).toEqual([]);
    expect(getCapsule(context, id)).toMatchObject({ lastAlertAt: null, forecast: { isLow: true } });
  });

  test('a grant in the system settings takes effect at the next synchronization', async () => {
    notifications.isPermitted = true;

    await syncLowStockAlerts(context);

    expect(await listFireTimes()).toHaveLength(1);
    expect(context.state.getState().hasNotificationPermission).toBe(true);
  });
});

describe('a pending notification', () => {
  beforeEach(() => drinkTwoCupsADay(10));

  test('gets new text from a further cup and keeps its time', async () => {
    logCupsAt(context, id, '2027-01-12T08:00');

    expect(await listFireTimes()).toEqual([new Date('2027-01-12T09:00')]);
    expect(notifications.listScheduled()[0].body).toMatch(/^9 pods left/);
  });

  test('stays and says so when the stock reaches 0', async () => {
    logCupsAt(context, id, '2027-01-11T20:00', 10);

    expect(await listFireTimes()).toEqual([new Date('2027-01-12T09:00')]);
    expect(notifications.listScheduled()[0].title).toBe('Velvet Lungo is out of stock');
  });

  test.each([
    ['an undo', () => deleteCup(context, lastCup.id)],
    ['a restock', () => addPack(context, id, 400)],
    [
      'an order',
      () =>
        recordOrder(context, {
          date: '2027-01-11',
          lines: [{ capsuleId: id, packs: 1, podsPerPack: 10, pricePaidMinor: 400 }],
        }),
    ],
    ['a recount', () => editCapsule(context, id, { stock: 11 })],
    ['a lower threshold', () => editCapsule(context, id, { alertDays: 4 })],
    ['archiving', () => setCapsuleStatus(context, id, 'archived')],
    ['turning alerts off', () => updateSettings(context, { alertsOn: false })],
    [
      'a revoked permission',
      () => {
        notifications.isPermitted = false;
        return syncLowStockAlerts(context);
      },
    ],
  ])('is cancelled by %s and does not count as sent', async (_, act) => {
    await act();

    expect(await listFireTimes()).toEqual([]);
    expect(getCapsule(context, id).lastAlertAt).toBeNull();
  });

  test('is cancelled by deleting the capsule', async () => {
    deleteCapsule(context, id);

    expect(await listFireTimes()).toEqual([]);
  });

  test('survives a restock that leaves the capsule low', async () => {
    logCupsAt(context, id, '2027-01-11T20:00', 3);

    addPack(context, id, 40, { podsPerPack: 1 });

    expect(await listFireTimes()).toHaveLength(1);
  });

  test("survives another capsule's deletion", async () => {
    deleteCapsule(context, await addCapsule(context));

    expect(await listFireTimes()).toHaveLength(1);
  });

  test('returns at once when the capsule is low again after a cancellation', async () => {
    deleteCup(context, lastCup.id);
    await waitUntilIdle(context);

    logCup(context, id);

    expect(await listFireTimes()).toEqual([new Date('2027-01-12T09:00')]);
  });

  test('that the system dropped is scheduled again at launch', async () => {
    await notifications.cancel(id);

    await launchApp(context.platform);

    expect(await listFireTimes()).toEqual([new Date('2027-01-12T09:00')]);
  });

  test('that is overdue but not delivered yet is not cancelled', async () => {
    notifications.listScheduledIds = async () => [id];
    notifications.cancel = jest.fn(notifications.cancel);

    logCupsAt(context, id, '2027-01-12T09:05');

    await waitUntilIdle(context);
    expect(notifications.cancel).not.toHaveBeenCalled();
  });

  test('set by a clock that ran ahead moves to tomorrow', async () => {
    context.platform.setTime('2027-01-05T10:00');

    await editCapsule(context, id, { stock: 1 });

    expect(await listFireTimes()).toEqual([new Date('2027-01-06T09:00')]);
  });
});

test('a capsule that stays low is alerted once every 3 days', async () => {
  await drinkTwoCupsADay(10);

  for (let day = 12; day <= 19; day += 1) {
    logCupsAt(context, id, `2027-01-${day}T15:00`);
    await waitUntilIdle(context);
  }

  expect(notifications.listDelivered().map(({ fireAt }) => new Date(fireAt))).toEqual(
    [12, 15, 18].map((day) => new Date(`2027-01-${day}T09:00`)),
  );
});

test('the 3 days are calendar days, also when one of them has 23 hours', async () => {
  await drinkTwoCupsADay(6, '2027-03-25');

  logCupsAt(context, id, '2027-03-28T08:00');

  expect(await listFireTimes()).toEqual([new Date('2027-03-29T09:00')]);
});

test('a delivered alert counts toward the 3 days after a restock', async () => {
  await drinkTwoCupsADay(10);
  context.platform.setTime('2027-01-12T10:00');
  addPack(context, id, 400);
  await waitUntilIdle(context);

  await editCapsule(context, id, { stock: 2 });

  expect(await listFireTimes()).toEqual([]);
});

describe('when the notification adapter fails', () => {
  silenceWarnings();

  function failOnce(method) {
    notifications[method] = jest.fn(notifications[method]).mockRejectedValueOnce(new Error(method));
  }

  describe.each(['hasPermission', 'listScheduledIds', 'schedule'])('in %s', (method) => {
    beforeEach(async () => {
      await drinkTwoCupsADay(11);
      failOnce(method);
      logCup(context, id);
      await waitUntilIdle(context);
    });

    test('the cup is kept and no alert counts as sent', () => {
      expect(getCapsule(context, id)).toMatchObject({ stock: 10, cupCount: 29, lastAlertAt: null });
    });

    test('the next synchronization schedules the alert', async () => {
      await syncLowStockAlerts(context);

      expect(await listFireTimes()).toHaveLength(1);
    });
  });

  test('in cancel, the next synchronization cancels the notification', async () => {
    await drinkTwoCupsADay(10);
    failOnce('cancel');
    addPack(context, id, 400);
    expect(await listFireTimes()).toHaveLength(1);

    await syncLowStockAlerts(context);

    expect(await listFireTimes()).toEqual([]);
  });

  test('for one capsule, the others are still scheduled', async () => {
    updateSettings(context, { alertsOn: false });
    await drinkTwoCupsADay(8);
    await drinkTwoCupsADay(8);
    failOnce('schedule');

    updateSettings(context, { alertsOn: true });

    expect(await listFireTimes()).toHaveLength(1);
  });

  test('by never answering, cups are still logged', async () => {
    await drinkTwoCupsADay(10);
    notifications.hasPermission = () => new Promise(() => undefined);

    logCupsAt(context, id, '2027-01-11T20:00', 2);

    expect(getCapsule(context, id).stock).toBe(8);
  });
});
