import { ActiveLimitError } from '../../src/domain/errors';
import { syncLowStockAlerts } from '../../src/services/alerts';
import {
  deleteCapsule,
  moveCapsule,
  setCapsuleStatus,
  setVerdict,
} from '../../src/services/capsules';
import { deleteCup, logCup, updateCup } from '../../src/services/cups';
import { buyUnlock, refreshEntitlement } from '../../src/services/entitlement';
import { loadLastRestock } from '../../src/services/queries/shopping';
import { rateCapsule, removeRating } from '../../src/services/ratings';
import { applyRepricing } from '../../src/services/repricing';
import { addRestock, deleteRestock, recordOrder, updateRestock } from '../../src/services/restocks';
import { updateSettings } from '../../src/services/settings';
import { exportZip, restoreSnapshot, restoreZip } from '../services/backup/archives';
import { editCapsule, launchApp } from '../services/helpers';
import { addCapsule, selectRows } from '../support/fixtures';
import {
  archiveOverLimit,
  cloneData,
  formatDayNumber,
  getCostPerCup,
  getDayNumber,
  getWallClockTime,
  hasFreeSlots,
  listActive,
} from './referenceModel';

const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'America/Havana'];

function getNow({ context }) {
  return context.platform.device.getTime();
}

function pickPack(run) {
  const { pickInteger } = run;
  const date = formatDayNumber(getDayNumber(getNow(run)) - pickInteger(0, 5));
  const [packs, podsPerPack] = [pickInteger(1, 2), pickInteger(1, 6)];
  return {
    date,
    packs,
    podsPerPack,
    pods: packs * podsPerPack,
    pricePaidMinor: pickInteger(0, 900),
  };
}

function getNewestRestockId({ context }) {
  return selectRows(context, 'restocks').pop().id;
}

function removeItem(items, item) {
  items.splice(items.indexOf(item), 1);
}

/** Accepts half of the offers. `isAffected` selects the cups that the model reprices. */
function answerOffer(run, capsule, offer, isAffected) {
  if (run.pickItem([true, false])) return;
  if (offer) applyRepricing(run.context, [offer]);
  for (const cup of capsule.cups.filter(isAffected))
    cup.costMinor = getCostPerCup(run.model, capsule);
}

function isSince(date) {
  return (cup) => formatDayNumber(getDayNumber(cup.drankAt)) >= date;
}

/** Runs `act`, which activates `slotCount` capsules, and calls `onSuccess` unless the limit forbids it. */
async function activateCapsules({ model }, slotCount, act, onSuccess) {
  if (hasFreeSlots(model, slotCount)) onSuccess(await act());
  else await expect(async () => act()).rejects.toThrow(ActiveLimitError);
}

function replaceData({ model }, data) {
  model.snapshot = model.data;
  model.data = cloneData(data);
  archiveOverLimit(model);
}

/**
 * Each command applies one user action to both the app and the model. `capsule` is a random capsule
 * of the model; a command that declares that parameter is skipped while there is none.
 */
export const COMMANDS = {
  createCapsule(run) {
    const { context, model, pickInteger, pickItem } = run;
    const fields = { stock: pickInteger(0, 12), alertDays: pickInteger(1, 10) };
    const packPriceMinor = pickItem([null, pickInteger(0, 900)]);
    const act = () => addCapsule(context, { ...fields, podsPerPack: 10, packPriceMinor });
    return activateCapsules(run, 1, act, (id) => {
      const restock = loadLastRestock(context, id);
      const date = formatDayNumber(getDayNumber(getNow(run)));
      const restocks =
        packPriceMinor === null
          ? []
          : [{ id: restock.id, date, pods: 10, pricePaidMinor: packPriceMinor }];
      model.data.capsules.push({
        ...fields,
        id,
        status: 'active',
        verdict: 'none',
        lastAlertAt: null,
        cups: [],
        restocks,
        stars: {},
      });
    });
  },

  async editCapsule({ context, pickInteger, pickItem }, capsule) {
    const changes = pickItem([{ stock: pickInteger(0, 12) }, { alertDays: pickInteger(1, 30) }]);
    await editCapsule(context, capsule.id, changes);
    Object.assign(capsule, changes);
  },

  toggleArchived(run, capsule) {
    const status = capsule.status === 'active' ? 'archived' : 'active';
    const act = () => setCapsuleStatus(run.context, capsule.id, status);
    return activateCapsules(run, status === 'active' ? 1 : 0, act, () => {
      capsule.status = status;
    });
  },

  deleteCapsule({ context, model }, capsule) {
    deleteCapsule(context, capsule.id);
    removeItem(model.data.capsules, capsule);
  },

  moveCapsule({ context, model, pickInteger }, capsule) {
    if (capsule.status !== 'active') return;
    const tiles = listActive(model).filter((other) => other !== capsule);
    const tileIndex = pickInteger(0, tiles.length);
    moveCapsule(context, capsule.id, tileIndex);
    tiles.splice(tileIndex, 0, capsule);
    model.data.capsules = [
      ...tiles,
      ...model.data.capsules.filter((other) => !tiles.includes(other)),
    ];
  },

  setVerdict({ context, pickItem }, capsule) {
    capsule.verdict = pickItem(['rebuy', 'skip', 'none']);
    setVerdict(context, capsule.id, capsule.verdict);
  },

  changeRating({ context, pickInteger, pickItem }, capsule) {
    const [method, stars] = [pickItem(['lungo', 'iced']), pickInteger(0, 5)];
    if (stars === 0) removeRating(context, capsule.id, method);
    else rateCapsule(context, capsule.id, { method, stars, note: '' });
    capsule.stars[method] = stars || undefined;
  },

  logCup(run, capsule) {
    const now = getNow(run);
    const daysAgo = run.pickItem([0, 0, 0, 1, run.pickInteger(2, 30)]);
    const { id } = logCup(run.context, capsule.id, {
      date: formatDayNumber(getDayNumber(now) - daysAgo),
    });
    const drankAt = daysAgo === 0 ? now : getWallClockTime(now, -daysAgo, 12);
    capsule.cups.push({
      id,
      drankAt,
      costMinor: getCostPerCup(run.model, capsule),
      hasTakenPod: capsule.stock > 0,
    });
    capsule.stock = Math.max(0, capsule.stock - 1);
  },

  deleteCup({ context, pickItem }, capsule) {
    const cup = pickItem(capsule.cups);
    if (!cup) return;
    deleteCup(context, cup.id);
    removeItem(capsule.cups, cup);
    if (cup.hasTakenPod) capsule.stock += 1;
  },

  updateCup(run, capsule) {
    const cup = run.pickItem(capsule.cups);
    if (!cup) return;
    cup.drankAt = getNow(run) - run.pickInteger(0, 400) * 3_600_000;
    updateCup(run.context, cup.id, { drankAt: cup.drankAt, method: 'milk' });
  },

  addRestock(run, capsule) {
    const pack = pickPack(run);
    const offer = addRestock(run.context, capsule.id, pack);
    capsule.restocks.push({ ...pack, id: getNewestRestockId(run) });
    capsule.stock += pack.pods;
    answerOffer(
      run,
      capsule,
      offer,
      (cup) => capsule.restocks.length === 1 && cup.costMinor === null,
    );
  },

  updateRestock(run, capsule) {
    const restock = run.pickItem(capsule.restocks);
    if (!restock) return;
    const pack = {
      ...pickPack(run),
      date: restock.date,
      pricePaidMinor: restock.pricePaidMinor + 1,
    };
    const offer = updateRestock(run.context, restock.id, pack);
    capsule.stock = Math.max(0, capsule.stock + pack.pods - restock.pods);
    Object.assign(restock, pack);
    answerOffer(run, capsule, offer, isSince(restock.date));
  },

  deleteRestock(run, capsule) {
    const restock = run.pickItem(capsule.restocks);
    if (!restock) return;
    const offer = deleteRestock(run.context, restock.id);
    removeItem(capsule.restocks, restock);
    capsule.stock = Math.max(0, capsule.stock - restock.pods);
    answerOffer(run, capsule, offer, isSince(restock.date));
  },

  recordOrder(run, capsule) {
    const capsules = [...new Set([capsule, run.pickItem(run.model.data.capsules)])];
    const pack = pickPack(run);
    const lines = capsules.map(({ id }) => ({ ...pack, capsuleId: id }));
    const archivedCount = capsules.filter(({ status }) => status === 'archived').length;
    const act = () => recordOrder(run.context, { date: pack.date, lines });
    return activateCapsules(run, archivedCount, act, () => {
      const rows = selectRows(run.context, 'restocks').slice(-capsules.length);
      capsules.forEach((bought, index) => {
        bought.restocks.push({ ...pack, id: rows[index].id });
        bought.stock += pack.pods;
        bought.status = 'active';
      });
    });
  },

  updateSettings({ context, model, pickItem }) {
    const changes = {
      alertsOn: pickItem([true, true, true, false]),
      currencySymbol: pickItem(['€', '€', '¥']),
    };
    updateSettings(context, changes);
    Object.assign(model.data, changes);
  },

  changePermission({ context, model, pickItem }) {
    model.isPermitted = pickItem([true, true, true, false]);
    context.platform.notifications.isPermitted = model.isPermitted;
    return syncLowStockAlerts(context);
  },

  async toggleUnlock({ context, model }) {
    model.isUnlocked = !model.isUnlocked;
    archiveOverLimit(model);
    if (model.isUnlocked) return buyUnlock(context);
    context.platform.billing.refundPurchase();
    return refreshEntitlement(context);
  },

  async exportBackup(run) {
    run.backups.push({ zip: await exportZip(run.context), data: cloneData(run.model.data) });
  },

  async restoreBackup(run) {
    const backup = run.pickItem(run.backups.slice(-2));
    if (!backup) return;
    await restoreZip(run.context, backup.zip);
    replaceData(run, backup.data);
  },

  async undoRestore(run) {
    if (!run.model.snapshot) return;
    await restoreSnapshot(run.context);
    replaceData(run, run.model.snapshot);
  },

  moveClock(run) {
    const hourCount = run.pickItem([1, 3, 9, 24, 24, 50, 400, -2, -30, -100]);
    run.context.platform.setTime(getNow(run) + hourCount * 3_600_000);
    return syncLowStockAlerts(run.context);
  },

  changeTimeZone({ context, pickItem }) {
    globalThis.setTimeZone(pickItem(TIME_ZONES));
    return syncLowStockAlerts(context);
  },

  async relaunch(run) {
    run.context = await launchApp(run.context.platform);
  },
};
