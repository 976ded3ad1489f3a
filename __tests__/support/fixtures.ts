import { createCapsule } from '../../src/services/capsules';
import { getToday, openServiceContext } from '../../src/services/context';
import { buyUnlock } from '../../src/services/entitlement';
import { loadCapsules } from '../../src/services/queries/capsules';
import { addRestock } from '../../src/services/restocks';
import { createTestPlatform } from './testPlatform';

/** Opens the services on `platform`, as a launch does. */
export function openContext(platform = createTestPlatform()) {
  return openServiceContext(platform).context;
}

export function buildCapsuleInput(overrides = {}) {
  return {
    name: 'Velvet Lungo',
    maker: null,
    type: 'genuine',
    defaultMethod: 'espresso',
    color: '#7A4B32',
    photo: { kind: 'none' },
    stock: 10,
    alertDays: 5,
    podsPerPack: null,
    packPriceMinor: null,
    ...overrides,
  };
}

/** Resolves to the capsule's id. */
export function addCapsule(context, overrides = {}) {
  return createCapsule(context, buildCapsuleInput(overrides));
}

/** Adds "Capsule 1" to "Capsule `count`" and resolves to their ids. */
export async function addCapsules(context, count) {
  const ids = [];
  for (let index = 1; index <= count; index += 1) {
    ids.push(await addCapsule(context, { name: `Capsule ${index}` }));
  }
  return ids;
}

export function addPack(context, capsuleId, pricePaidMinor, overrides = {}) {
  const input = {
    date: getToday(context),
    packs: 1,
    podsPerPack: 10,
    pricePaidMinor,
    ...overrides,
  };
  return addRestock(context, capsuleId, input);
}

export function getCapsule(context, id) {
  return loadCapsules(context, id)[0];
}

export function selectRows(context, table) {
  return context.database.execute(`SELECT * FROM ${table}`);
}

export async function unlock(context) {
  await buyUnlock(context);
}

/** Waits for the alert synchronization and file cleanup that actions start in the background. */
export async function waitUntilIdle(context) {
  await context.fileQueue.waitUntilIdle();
  await context.alertQueue.waitUntilIdle();
}
