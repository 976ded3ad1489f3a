import { apportionTotal, sumValues } from './arithmetic';
import { areColorsSimilar, findUnusedPreset } from './colors';

const MAX_NAMED_SLICES = 5;
const MIN_NAMED_SHARE = 0.03;

export interface CapsuleShare {
  name: string;
  color: string;
  cupCount: number;
}

export interface ShareSlice {
  name: string;
  /** Null for the slice that groups the remaining capsules. */
  color: string | null;
  cupCount: number;
  /** The slices' whole percentages add up to 100. */
  percent: number;
}

/**
 * Replaces each color that resembles an earlier one by a preset. A preset that no later slice has
 * is preferred, so that those slices keep their colors.
 */
function assignDistinctColors(shares: CapsuleShare[]): CapsuleShare[] {
  const ownColors = shares.map((share) => share.color);
  const assignedColors: string[] = [];
  const isDistinct = (color: string): boolean =>
    !assignedColors.some((other) => areColorsSimilar(other, color));
  return shares.map((share) => {
    const preferredColors = [share.color, findUnusedPreset([...ownColors, ...assignedColors])];
    const color = preferredColors.find(isDistinct) ?? findUnusedPreset(assignedColors);
    assignedColors.push(color);
    return { ...share, color };
  });
}

/** `shares` is sorted by `cupCount`, highest first. "Other" never stands for a single capsule. */
export function buildShareSlices(shares: CapsuleShare[]): ShareSlice[] {
  const totalCupCount = sumValues(shares.map((share) => share.cupCount));
  const largeCount = shares
    .slice(0, MAX_NAMED_SLICES)
    .filter(
      (share, index) => index === 0 || share.cupCount >= totalCupCount * MIN_NAMED_SHARE,
    ).length;
  const namedCount = shares.length === largeCount + 1 ? shares.length : largeCount;
  const otherCupCount = sumValues(shares.slice(namedCount).map((share) => share.cupCount));

  const slices = [
    ...assignDistinctColors(shares.slice(0, namedCount)),
    ...(otherCupCount > 0 ? [{ name: 'Other', color: null, cupCount: otherCupCount }] : []),
  ];
  const percents = apportionTotal(
    100,
    slices.map((slice) => slice.cupCount),
  );
  return slices.map(({ name, color, cupCount }, index) => ({
    name,
    color,
    cupCount,
    percent: percents[index] ?? 0,
  }));
}
