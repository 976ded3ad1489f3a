import { exportBackup } from '../../src/services/backup/exportBackup';
import {
  deleteCapsule,
  moveCapsule,
  setCapsuleStatus,
  setVerdict,
  updateCapsule,
} from '../../src/services/capsules';
import { deleteCup, logCup, updateCup } from '../../src/services/cups';
import { buyUnlock, refreshEntitlement, restorePurchases } from '../../src/services/entitlement';
import { loadLastRestock } from '../../src/services/queries/shopping';
import { rateCapsule, removeRating } from '../../src/services/ratings';
import { applyRepricing } from '../../src/services/repricing';
import { deleteRestock, recordOrder, updateRestock } from '../../src/services/restocks';
import { requestNotificationPermission, updateSettings } from '../../src/services/settings';
import { buildZip, restoreSnapshot, restoreZip } from '../services/backup/archives';
import { injectFault, isRejected } from '../services/faultInjection';
import { dumpDatabase, listFiles, pickNewPhoto, silenceWarnings } from '../services/helpers';
import {
  addCapsule,
  addCapsules,
  addPack,
  buildCapsuleInput,
  openContext,
  unlock,
  waitUntilIdle,
} from '../support/fixtures';

silenceWarnings();

const PACK = { date: '2027-01-10', packs: 2, podsPerPack: 10, pricePaidMinor: 700 };

/** A priced and rated capsule with a photo and a cup, and an archived one with an unpriced cup. */
async function buildScene() {
  const context = openContext();
  context.platform.notifications.isPermitted = true;
  const archivedId = await addCapsule(context);
  const id = await addCapsule(context, {
    stock: 3,
    photo: pickNewPhoto(context, 1),
    podsPerPack: 10,
    packPriceMinor: 400,
  });
  logCup(context, archivedId);
  setCapsuleStatus(context, archivedId, 'archived');
  rateCapsule(context, id, { method: 'lungo', stars: 4, note: '' });
  return {
    context,
    id,
    archivedId,
    cup: logCup(context, id),
    restock: loadLastRestock(context, id),
  };
}

async function prepareRefund({ context }) {
  await unlock(context);
  await addCapsules(context, 9);
  context.platform.billing.refundPurchase();
}

const ACTIONS = [
  [
    'createCapsule',
    ({ context }) =>
      addCapsule(context, {
        photo: pickNewPhoto(context, 2),
        podsPerPack: 10,
        packPriceMinor: 400,
      }),
  ],
  [
    'updateCapsule',
    ({ context, id }) =>
      updateCapsule(context, id, buildCapsuleInput({ photo: pickNewPhoto(context, 2) })),
  ],
  [
    'setCapsuleStatus',
    ({ context, archivedId }) => setCapsuleStatus(context, archivedId, 'active'),
  ],
  ['setVerdict', ({ context, id }) => setVerdict(context, id, 'rebuy')],
  ['moveCapsule', ({ context, id }) => moveCapsule(context, id, 0)],
  ['deleteCapsule', ({ context, id }) => deleteCapsule(context, id)],
  ['logCup', ({ context, id }) => logCup(context, id)],
  ['updateCup', ({ context, cup }) => updateCup(context, cup.id, { ...cup, method: 'iced' })],
  ['deleteCup', ({ context, cup }) => deleteCup(context, cup.id)],
  ['addRestock', ({ context, archivedId }) => addPack(context, archivedId, 400)],
  ['updateRestock', ({ context, restock }) => updateRestock(context, restock.id, PACK)],
  ['deleteRestock', ({ context, restock }) => deleteRestock(context, restock.id)],
  [
    'recordOrder',
    ({ context, id, archivedId }) =>
      recordOrder(context, {
        date: PACK.date,
        lines: [id, archivedId].map((capsuleId) => ({ ...PACK, capsuleId })),
      }),
  ],
  [
    'applyRepricing',
    ({ context, id, archivedId }) =>
      applyRepricing(
        context,
        [id, archivedId].map((capsuleId) => ({ capsuleId, costMinor: 1, sinceDate: PACK.date })),
      ),
  ],
  [
    'rateCapsule',
    ({ context, id }) => rateCapsule(context, id, { method: 'lungo', stars: 1, note: '' }),
  ],
  ['removeRating', ({ context, id }) => removeRating(context, id, 'lungo')],
  ['updateSettings', ({ context }) => updateSettings(context, { alertsOn: false })],
  ['requestNotificationPermission', ({ context }) => requestNotificationPermission(context)],
  ['buyUnlock', ({ context }) => buyUnlock(context)],
  [
    'restorePurchases',
    ({ context }) => restorePurchases(context),
    ({ context }) => context.platform.billing.approvePurchase(),
  ],
  ['refreshEntitlement', ({ context }) => refreshEntitlement(context), prepareRefund],
  ['exportBackup', ({ context }) => exportBackup(context, 'save')],
  ['restoreBackup', ({ context }) => restoreZip(context, buildZip())],
  [
    'undoing a restore',
    ({ context }) => restoreSnapshot(context),
    ({ context }) => restoreZip(context, buildZip()),
  ],
].map(([name, act, prepare]) => ({ name, act, prepare }));

async function prepareScene({ prepare }) {
  const scene = await buildScene();
  await prepare?.(scene);
  await waitUntilIdle(scene.context);
  return scene;
}

async function runWithFault({ act }, scene, faultIndex) {
  const { context } = scene;
  const readStorage = () => [dumpDatabase(context.database), listFiles(context)];
  const before = readStorage();
  const injection = injectFault(context.platform, { faultIndex });
  const hasFailed = await isRejected(() => act(scene));
  await waitUntilIdle(context);
  injection.remove();
  return {
    steps: injection.steps,
    hasFailed,
    isUnchanged: JSON.stringify(readStorage()) === JSON.stringify(before),
  };
}

describe.each(ACTIONS)('$name', (action) => {
  let steps;

  beforeAll(async () => {
    ({ steps } = await runWithFault(action, await prepareScene(action)));
  });

  test('is one transaction', () => {
    expect(steps.filter((sql) => /^(BEGIN|COMMIT|ROLLBACK)/.test(sql))).toEqual([
      'BEGIN IMMEDIATE',
      'COMMIT',
    ]);
  });

  test('throws and changes nothing when any statement up to its commit fails, and can be repeated', async () => {
    const scene = await prepareScene(action);

    for (const [faultIndex, sql] of steps.slice(0, steps.indexOf('COMMIT') + 1).entries()) {
      expect({ sql, ...(await runWithFault(action, scene, faultIndex)) }).toMatchObject({
        sql,
        hasFailed: true,
        isUnchanged: true,
      });
    }
    expect(await runWithFault(action, scene)).toMatchObject({
      hasFailed: false,
      isUnchanged: false,
    });
  });

  test('succeeds when a statement of the alert check or the cleanup fails', async () => {
    for (let faultIndex = steps.indexOf('COMMIT') + 1; faultIndex < steps.length; faultIndex += 1) {
      expect(await runWithFault(action, await prepareScene(action), faultIndex)).toMatchObject({
        hasFailed: false,
        isUnchanged: false,
      });
    }
  });
});
