import { createRandom } from '../../dev/sampleData';
import { shiftDate, toInstant } from '../../src/domain/calendar';
import { deleteCapsule } from '../../src/services/capsules';
import { logCupsAt } from '../services/helpers';
import { addCapsule, openContext, waitUntilIdle } from '../support/fixtures';

const RUN_COUNT = 200;
const POD_COUNT = 20;
const CUP_HOURS = [7, 13, 16];

/** Drinks a new capsule's pods. Returns the hours from its first notification to its last pod. */
async function simulateWarningHours(context, getRandom) {
  const id = await addCapsule(context, { stock: POD_COUNT, alertDays: 5 });
  const cupTimes = [];
  for (let date = '2027-01-11'; cupTimes.length < POD_COUNT; date = shiftDate(date, 1)) {
    const hours = CUP_HOURS.slice(0, 1 + Math.floor(getRandom() * 3));
    cupTimes.push(...hours.map((hour) => toInstant(date, hour)));
  }

  for (const time of cupTimes.slice(0, POD_COUNT)) {
    logCupsAt(context, id, time);
    await waitUntilIdle(context);
  }

  const first = context.platform.notifications
    .listDelivered()
    .find((delivered) => delivered.id === id);
  deleteCapsule(context, id);
  return first ? (cupTimes[POD_COUNT - 1] - first.fireAt) / 3_600_000 : -Infinity;
}

test('at 1 to 3 cups a day, 90% of sleeves get a notification a day or more before run-out', async () => {
  const context = openContext();
  context.platform.notifications.isPermitted = true;
  const getRandom = createRandom(2027);
  const warningHours = [];

  for (let run = 0; run < RUN_COUNT; run += 1) {
    warningHours.push(await simulateWarningHours(context, getRandom));
  }

  expect(warningHours.filter((hours) => hours >= 24).length / RUN_COUNT).toBeGreaterThanOrEqual(
    0.9,
  );
});
