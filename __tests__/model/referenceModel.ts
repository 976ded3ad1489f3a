/** The app's rules over plain arrays. It imports nothing from the app, so it shares no fault with it. */

export function createModel() {
  return {
    /** What a backup carries. `capsules` is in tile order and holds each capsule's cups and restocks. */
    data: { capsules: [], alertsOn: true, currencySymbol: '€' },
    isUnlocked: false,
    isPermitted: true,
    snapshot: null,
  };
}

export function cloneData(data) {
  return JSON.parse(JSON.stringify(data));
}

/** Consecutive local dates have consecutive numbers. */
export function getDayNumber(time) {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 86_400_000;
}

export function getWallClockTime(now, dayOffset, hour) {
  const date = new Date(now);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour).getTime();
}

export function formatDayNumber(dayNumber) {
  return new Date(dayNumber * 86_400_000).toISOString().slice(0, 10);
}

export function sumField(rows, field) {
  return rows.reduce((total, row) => total + (row[field] ?? 0), 0);
}

export function listActive({ data }) {
  return data.capsules.filter((capsule) => capsule.status === 'active');
}

export function hasFreeSlots(model, slotCount) {
  return model.isUnlocked || listActive(model).length + slotCount <= 8;
}

export function archiveOverLimit(model) {
  if (model.isUnlocked) return;
  for (const capsule of listActive(model).slice(8)) capsule.status = 'archived';
}

export function getCostPerCup({ data }, { restocks }) {
  if (restocks.length === 0) return null;
  const unit = data.currencySymbol === '¥' ? 100 : 1;
  const pods = sumField(restocks, 'pods');
  return Math.round(sumField(restocks, 'pricePaidMinor') / (pods * unit)) * unit;
}

export function isLow({ cups, stock, alertDays }, now) {
  if (stock === 0 || cups.length === 0) return false;
  const ages = cups.map((cup) => getDayNumber(now) - getDayNumber(cup.drankAt));
  const recentCount = ages.filter((age) => age >= 0 && age <= 13).length;
  const firstAge = Math.max(...ages);
  const lastsAtMostAlertDays = (cupCount, dayCount) => stock * dayCount <= alertDays * cupCount;
  if (recentCount < 3) return lastsAtMostAlertDays(cups.length, Math.max(1, firstAge));
  return (
    lastsAtMostAlertDays(recentCount, 14) ||
    (firstAge <= 13 && lastsAtMostAlertDays(recentCount, firstAge + 1))
  );
}

export function updateAlerts(model, now) {
  const nextMorning = getWallClockTime(now, 1, 9);
  for (const capsule of model.data.capsules) {
    const { lastAlertAt, status, stock } = capsule;
    const canAlert = model.isPermitted && model.data.alertsOn && status === 'active';
    const daysSinceAlert =
      lastAlertAt === null ? Infinity : getDayNumber(now) - getDayNumber(lastAlertAt);
    if (lastAlertAt > now) {
      if (!canAlert || (stock > 0 && !isLow(capsule, now))) capsule.lastAlertAt = null;
      else if (daysSinceAlert < -2) capsule.lastAlertAt = nextMorning;
    } else if (canAlert && isLow(capsule, now) && daysSinceAlert + 1 >= 3) {
      capsule.lastAlertAt = nextMorning;
    }
  }
}
