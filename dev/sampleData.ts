import { insertCapsules } from '../src/database/capsules';
import { insertCups } from '../src/database/cupLogs';
import { insertRatings } from '../src/database/ratings';
import { insertRestocks } from '../src/database/restocks';
import { runInTransaction } from '../src/database/statements';
import type { BackupData } from '../src/domain/backupFormat';
import { shiftDate, toInstant, toLocalDate } from '../src/domain/calendar';
import { divideHalfUp } from '../src/domain/arithmetic';
import type { Capsule, CupLog, Instant, Method, Rating, Restock } from '../src/domain/types';
import type { Database } from '../src/platform/database';

export type SampleData = Pick<BackupData, 'capsules' | 'cupLogs' | 'restocks' | 'ratings'>;

export interface SampleOptions {
  now: Instant;
  cupCount: number;
  capsuleCount?: number;
  seed?: number;
}

type CapsuleTemplate = Pick<
  Capsule,
  'name' | 'maker' | 'type' | 'defaultMethod' | 'color' | 'verdict' | 'stock'
> & { podPriceMinor: number; weight: number; ratings: [Method, number, string][] };

// prettier-ignore
const TEMPLATES: CapsuleTemplate[] = [
  { name: 'Napoli Nero', maker: 'Casa Aurora', type: 'genuine', defaultMethod: 'ristretto', color: '#4A4E57', verdict: 'none', stock: 24, podPriceMinor: 50, weight: 2, ratings: [['ristretto', 3, '']] },
  { name: 'Velvet Lungo', maker: 'Casa Aurora', type: 'genuine', defaultMethod: 'lungo', color: '#74508F', verdict: 'rebuy', stock: 4, podPriceMinor: 52, weight: 8, ratings: [['lungo', 5, 'Round and malty, no bitterness.'], ['milk', 3, 'Gets lost in a large cup.']] },
  { name: 'Oro Classico', maker: 'Nordrost', type: 'genuine', defaultMethod: 'espresso', color: '#C9A227', verdict: 'none', stock: 31, podPriceMinor: 49, weight: 2, ratings: [['espresso', 3, '']] },
  { name: 'Brasil Bio', maker: 'Nordrost', type: 'compatible', defaultMethod: 'milk', color: '#4F8A5B', verdict: 'rebuy', stock: 11, podPriceMinor: 34, weight: 4, ratings: [['milk', 4, 'Hazelnut, best with oat milk.']] },
  { name: 'Caramel', maker: 'Casa Aurora', type: 'genuine', defaultMethod: 'iced', color: '#D9822B', verdict: 'skip', stock: 12, podPriceMinor: 48, weight: 1, ratings: [['iced', 2, 'Too sweet.']] },
  { name: 'Decaf Rosso', maker: null, type: 'compatible', defaultMethod: 'espresso', color: '#B5403A', verdict: 'none', stock: 9, podPriceMinor: 29, weight: 1, ratings: [] },
  { name: 'Freddo', maker: 'Nordrost', type: 'compatible', defaultMethod: 'iced', color: '#2F7590', verdict: 'none', stock: 20, podPriceMinor: 26, weight: 1, ratings: [] },
  { name: 'House Blend', maker: null, type: 'compatible', defaultMethod: 'espresso', color: '#7A4B32', verdict: 'rebuy', stock: 18, podPriceMinor: 30, weight: 6, ratings: [['espresso', 5, 'The everyday cup.']] },
];

const CUP_HOURS = [7, 9, 11, 14, 16, 20];
const PODS_PER_RESTOCK = 30;

/** A seeded generator (Lehmer) of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** `cupCount` times, oldest first and ending at `now`, at an average of four cups a day. */
function generateCupTimes(now: Instant, cupCount: number, getRandom: () => number): Instant[] {
  const times: Instant[] = [];
  for (let date = toLocalDate(now); times.length < cupCount; date = shiftDate(date, -1)) {
    const dayTimes = CUP_HOURS.filter((hour) => hour === CUP_HOURS[0] || getRandom() < 0.6)
      .map((hour) => toInstant(date, hour, Math.floor(getRandom() * 40)))
      .filter((time) => time <= now);
    times.push(...dayTimes.reverse());
  }
  return times.slice(0, cupCount).reverse();
}

/** Generates the same plausible household for the same options. */
export function generateSampleData({
  now,
  cupCount,
  capsuleCount = 8,
  seed = 1,
}: SampleOptions): SampleData {
  const getRandom = createRandom(seed);
  const createHex = (): string =>
    Math.floor(getRandom() * 2 ** 31)
      .toString(16)
      .padStart(8, '0');
  const createId = (): string =>
    [1, 2, 3, 4]
      .map(createHex)
      .join('')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const cupTimes = generateCupTimes(now, cupCount, getRandom);
  const createdAt = cupTimes[0] ?? now;

  const entries = Array.from({ length: capsuleCount }).flatMap((_, sortIndex) => {
    const template = TEMPLATES[sortIndex % TEMPLATES.length];
    if (!template) return [];
    const { podPriceMinor, weight, ratings, ...fields } = template;
    const edition = Math.floor(sortIndex / TEMPLATES.length);
    const capsule: Capsule = {
      ...fields,
      id: createId(),
      name: edition === 0 ? fields.name : `${fields.name} ${edition + 1}`,
      photoPath: null,
      status: 'active',
      alertDays: 5,
      lastAlertAt: null,
      createdAt,
      sortIndex,
    };
    return { capsule, podPriceMinor, weight, ratings, cupCount: 0, pods: 0, paidMinor: 0 };
  });

  const weightedEntries = entries.flatMap((entry) =>
    Array.from({ length: entry.weight }, () => entry),
  );
  const restocks: Restock[] = [];
  const cupLogs = cupTimes.flatMap((drankAt): CupLog[] => {
    const entry = weightedEntries[Math.floor(getRandom() * weightedEntries.length)];
    if (!entry) return [];
    const { id: capsuleId, defaultMethod: method } = entry.capsule;
    if (entry.cupCount === entry.pods) {
      const pricePaidMinor =
        (entry.podPriceMinor + Math.floor(getRandom() * 5) - 2) * PODS_PER_RESTOCK;
      const quantity = { packs: PODS_PER_RESTOCK / 10, podsPerPack: 10, pods: PODS_PER_RESTOCK };
      restocks.push({
        id: createId(),
        capsuleId,
        date: toLocalDate(drankAt),
        pricePaidMinor,
        ...quantity,
      });
      entry.pods += PODS_PER_RESTOCK;
      entry.paidMinor += pricePaidMinor;
    }
    entry.cupCount += 1;
    const costMinor = divideHalfUp(entry.paidMinor, entry.pods);
    return [
      {
        id: createId(),
        capsuleId,
        drankAt,
        method,
        costMinor,
        createdAt: drankAt,
        stockDecremented: true,
      },
    ];
  });

  const ratings = entries.flatMap(({ capsule, ratings: templates }) =>
    templates.map(([method, stars, note]): Rating => {
      return { id: createId(), capsuleId: capsule.id, method, stars, note, updatedAt: createdAt };
    }),
  );
  return { capsules: entries.map((entry) => entry.capsule), cupLogs, restocks, ratings };
}

/** Adds `data` to a migrated database. */
export function insertSampleData(database: Database, data: SampleData): void {
  runInTransaction(database, () => {
    insertCapsules(database, data.capsules);
    insertCups(database, data.cupLogs);
    insertRestocks(database, data.restocks);
    insertRatings(database, data.ratings);
  });
}
