import type { Instant } from '../src/domain/types';
import { generateSampleData, type SampleData } from './sampleData';

export interface Scenario {
  label: string;
  isUnlocked?: boolean;
  /** Null leaves a fresh install. */
  buildData(now: Instant): SampleData | null;
}

const CUPS_PER_YEAR = 1500;

function buildUnpricedData(now: Instant): SampleData {
  const data = generateSampleData({ now, cupCount: 6, capsuleCount: 3 });
  return {
    capsules: data.capsules.map((capsule) => ({ ...capsule, verdict: 'none', stock: 60 })),
    cupLogs: data.cupLogs.map((cup) => ({ ...cup, costMinor: null })),
    restocks: [],
    ratings: [],
  };
}

/** The longest name, the highest stock, large amounts, and empty and archived capsules. */
function buildExtremeData(now: Instant): SampleData {
  const data = generateSampleData({ now, cupCount: 4 * CUPS_PER_YEAR, capsuleCount: 42 });
  const overrides = [
    {
      name: 'Limited Edition Hawaii Kona Gran Riserva',
      maker: 'Torrefazione Artigianale della Costa',
      stock: 9999,
    },
    { name: '深煎りエスプレッソ', stock: 0 },
    { name: 'Caffè Décaféiné Doux' },
  ];
  return {
    ...data,
    capsules: data.capsules.map((capsule, index) => ({
      ...capsule,
      ...overrides[index],
      ...(index >= 40 && { status: 'archived', verdict: 'rebuy' }),
    })),
    cupLogs: data.cupLogs.map((cup) => ({ ...cup, costMinor: (cup.costMinor ?? 0) * 4321 })),
    restocks: data.restocks.map((restock) => ({
      ...restock,
      pricePaidMinor: restock.pricePaidMinor * 4321,
    })),
  };
}

/** Selected in the dev panel or with `?scenario=`. */
export const SCENARIOS: Record<string, Scenario> = {
  empty: { label: 'Fresh install', buildData: () => null },
  unpriced: { label: 'No prices or ratings', buildData: buildUnpricedData },
  week: { label: 'One week', buildData: (now) => generateSampleData({ now, cupCount: 28 }) },
  household: {
    label: 'One year',
    buildData: (now) => generateSampleData({ now, cupCount: CUPS_PER_YEAR }),
  },
  decade: {
    label: 'Ten years',
    buildData: (now) => generateSampleData({ now, cupCount: 10 * CUPS_PER_YEAR }),
  },
  extreme: { label: 'Extreme values', isUnlocked: true, buildData: buildExtremeData },
};
