import { createRandom } from '../../dev/sampleData';
import { getPeriod } from '../../src/domain/periods';
import { loadDrawer } from '../../src/services/queries/drawer';
import { loadRhythm } from '../../src/services/queries/rhythm';
import { openContext, waitUntilIdle } from '../support/fixtures';
import { createTestPlatform } from '../support/testPlatform';
import { COMMANDS } from './commands';
import {
  createModel,
  formatDayNumber,
  getCostPerCup,
  getDayNumber,
  isLow,
  sumField,
  updateAlerts,
} from './referenceModel';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);
const STEP_COUNT = 300;
const WEIGHTS = { logCup: 12, createCapsule: 4, moveClock: 5 };
const COMMAND_NAMES = Object.keys(COMMANDS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));

function startRun(seed) {
  const getRandom = createRandom(seed);
  const pickInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = (items) => items[pickInteger(0, items.length - 1)];
  // Shortly before the clocks change in three of the zones.
  const context = openContext(createTestPlatform({ time: '2027-03-05T08:00' }));
  context.platform.notifications.isPermitted = true;
  return { context, model: createModel(), backups: [], pickInteger, pickItem };
}

function observeApp(context, month) {
  const { cupCount, spendMinor } = loadRhythm(context, getPeriod('month', `${month}-01`)).totals;
  return {
    capsules: loadDrawer(context).map((capsule) => ({
      id: capsule.id,
      status: capsule.status,
      verdict: capsule.verdict,
      stock: capsule.stock,
      cupCount: capsule.cupCount,
      spendMinor: capsule.spendMinor,
      costPerCupMinor: capsule.costPerCupMinor,
      isLow: capsule.forecast.isLow,
      lastAlertAt: capsule.lastAlertAt,
      stars: Object.fromEntries(capsule.ratings.map((rating) => [rating.method, rating.stars])),
    })),
    monthTotals: { cupCount, spendMinor },
    scheduled: Object.fromEntries(
      context.platform.notifications.listScheduled().map(({ id, fireAt }) => [id, fireAt]),
    ),
  };
}

function observeModel(model, month, now) {
  const { capsules } = model.data;
  const monthCups = capsules
    .flatMap((capsule) => capsule.cups)
    .filter((cup) => formatDayNumber(getDayNumber(cup.drankAt)).startsWith(month));
  return {
    capsules: capsules.map((capsule) => ({
      id: capsule.id,
      status: capsule.status,
      verdict: capsule.verdict,
      stock: capsule.stock,
      cupCount: capsule.cups.length,
      spendMinor: sumField(capsule.cups, 'costMinor'),
      costPerCupMinor: getCostPerCup(model, capsule),
      isLow: isLow(capsule, now),
      lastAlertAt: capsule.lastAlertAt,
      stars: capsule.stars,
    })),
    monthTotals: { cupCount: monthCups.length, spendMinor: sumField(monthCups, 'costMinor') },
    scheduled: Object.fromEntries(
      capsules
        .filter(({ lastAlertAt }) => lastAlertAt > now)
        .map(({ id, lastAlertAt }) => [id, lastAlertAt]),
    ),
  };
}

test.each(SEEDS)(
  'the app agrees with the model after each random action of seed %d',
  async (seed) => {
    const run = startRun(seed);

    for (let step = 0; step < STEP_COUNT; step += 1) {
      const name = run.pickItem(COMMAND_NAMES);
      const capsule = run.pickItem(run.model.data.capsules);
      if (!capsule && COMMANDS[name].length === 2) continue;

      await COMMANDS[name](run, capsule);
      await waitUntilIdle(run.context);

      const now = run.context.platform.device.getTime();
      const month = formatDayNumber(getDayNumber(now)).slice(0, 7);
      updateAlerts(run.model, now);
      expect({ step, name, ...observeApp(run.context, month) }).toEqual({
        step,
        name,
        ...observeModel(run.model, month, now),
      });
    }
  },
);
