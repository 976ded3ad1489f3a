import { generateSampleData, insertSampleData } from '../../dev/sampleData';
import { getPeriod, PERIOD_KINDS } from '../../src/domain/periods';
import { METHODS } from '../../src/domain/types';
import { logCup } from '../../src/services/cups';
import { loadCapsuleDetail } from '../../src/services/queries/capsuleDetail';
import { loadCost } from '../../src/services/queries/cost';
import { loadRhythm } from '../../src/services/queries/rhythm';
import { loadShoppingCapsules } from '../../src/services/queries/shopping';
import { loadToday } from '../../src/services/queries/today';
import { injectFault } from '../services/faultInjection';
import { openContext, selectRows, waitUntilIdle } from '../support/fixtures';

let context;
let database;
let data;

beforeEach(() => {
  context = openContext();
  ({ database } = context);
  data = generateSampleData({ now: context.platform.device.getTime(), cupCount: 450 });
  insertSampleData(database, data);
});

test.each([
  ['capsules', "name = ''"],
  ['capsules', `name = '${'x'.repeat(41)}'`],
  ['capsules', "type = 'refillable'"],
  ['capsules', "defaultMethod = 'filter'"],
  ['capsules', "color = '#12345G'"],
  ['capsules', "color = '1234567'"],
  ['capsules', "status = 'deleted'"],
  ['capsules', "verdict = 'maybe'"],
  ['capsules', 'stock = -1'],
  ['capsules', 'stock = 1.5'],
  ['capsules', 'alertDays = 0'],
  ['capsules', 'alertDays = 31'],
  ['cupLogs', "capsuleId = 'unknown'"],
  ['cupLogs', "method = 'filter'"],
  ['cupLogs', 'costMinor = -1'],
  ['cupLogs', 'drankAt = NULL'],
  ['cupLogs', 'stockDecremented = 2'],
  ['restocks', "capsuleId = 'unknown'"],
  ['restocks', "date = '10 January'"],
  ['restocks', 'packs = 100, pods = 100 * podsPerPack'],
  ['restocks', 'podsPerPack = 201, pods = packs * 201'],
  ['restocks', 'pods = pods + 1'],
  ['restocks', 'pricePaidMinor = -1'],
  ['ratings', "capsuleId = 'unknown'"],
  ['ratings', 'stars = 0'],
  ['ratings', 'stars = 6'],
  ['ratings', `note = '${'x'.repeat(201)}'`],
  ['settings', 'singleton = 2'],
  ['settings', "currencySymbol = ''"],
  ['settings', 'defaultAlertDays = 31'],
])('%s refuses %s', (table, assignment) => {
  expect(() => database.execute(`UPDATE ${table} SET ${assignment} WHERE rowid = 1`)).toThrow(
    /constraint failed|cannot store/,
  );
});

test('a capsule cannot have two ratings for one method', () => {
  expect(() => database.execute("UPDATE ratings SET method = 'lungo'")).toThrow('UNIQUE');
});

test('the methods table lists the methods of the domain', () => {
  expect(selectRows(context, 'methods').map(({ id }) => id)).toEqual([...METHODS].sort());
});

test.each([
  ['inserts', 'SELECT 1'],
  [
    'inserting unpriced cups',
    "INSERT INTO cupLogs SELECT id || '+', capsuleId, 0, method, NULL, 0, 0 FROM cupLogs",
  ],
  ['repricing cups', 'UPDATE cupLogs SET costMinor = 7 WHERE rowid % 2'],
  ['unpricing cups', 'UPDATE cupLogs SET costMinor = NULL WHERE rowid % 2'],
  ['deleting cups', 'DELETE FROM cupLogs WHERE rowid % 2'],
  ['correcting restocks', 'UPDATE restocks SET packs = 1, pods = podsPerPack, pricePaidMinor = 5'],
  ['deleting restocks', 'DELETE FROM restocks WHERE rowid % 2'],
  ['deleting a capsule', 'DELETE FROM capsules WHERE rowid = 2'],
])("each capsule's totals equal the sums of its rows after %s", (_, sql) => {
  database.execute('UPDATE cupLogs SET costMinor = NULL WHERE rowid % 3 = 0');

  database.execute(sql);

  const stored = database.execute(
    'SELECT cupCount, pricedCupCount, spendMinor, pods, pricePaidMinor FROM capsules ORDER BY id',
  );
  const summed = database.execute(`SELECT
    (SELECT count(*) FROM cupLogs WHERE capsuleId = capsules.id) AS cupCount,
    (SELECT count(costMinor) FROM cupLogs WHERE capsuleId = capsules.id) AS pricedCupCount,
    (SELECT total(costMinor) FROM cupLogs WHERE capsuleId = capsules.id) AS spendMinor,
    (SELECT total(pods) FROM restocks WHERE capsuleId = capsules.id) AS pods,
    (SELECT total(pricePaidMinor) FROM restocks WHERE capsuleId = capsules.id) AS pricePaidMinor
    FROM capsules ORDER BY id`);
  expect(stored).toEqual(summed);
});

test('a bulk insert keeps every row and their order across its batches', () => {
  expect(selectRows(context, 'cupLogs').map(({ id }) => id)).toEqual(
    data.cupLogs.map(({ id }) => id),
  );
});

test('neither logging nor a screen scans all cups or all restocks', async () => {
  const capsuleId = data.capsules[0].id;
  const { steps, remove } = injectFault(context.platform);
  logCup(context, capsuleId);
  await waitUntilIdle(context);
  loadToday(context, '2027-01-11');
  loadCapsuleDetail(context, capsuleId);
  loadCost(context);
  loadShoppingCapsules(context);
  for (const kind of PERIOD_KINDS) loadRhythm(context, getPeriod(kind, '2027-01-11'));
  remove();

  const planSteps = steps
    .flatMap((sql) => database.execute(`EXPLAIN QUERY PLAN ${sql}`))
    .map(({ detail }) => detail)
    .filter((detail) => /cupLogs|restocks/.test(detail));

  expect(planSteps.length).toBeGreaterThan(0);
  expect(planSteps.filter((detail) => !/^SEARCH .*\?\)$/.test(detail))).toEqual([]);
});
