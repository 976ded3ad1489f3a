import * as fc from 'fast-check';

import { sumValues } from '../../src/domain/arithmetic';
import { areColorsSimilar, PRESET_COLORS } from '../../src/domain/colors';
import { buildShareSlices } from '../../src/domain/shares';
import { assertProperty } from './properties';

function buildShares(cupCounts, colors = []) {
  return [...cupCounts]
    .sort((a, b) => b - a)
    .map((cupCount, index) => ({
      name: `Capsule ${index + 1}`,
      color: colors[index] ?? '#7A4B32',
      cupCount,
    }));
}

test('the percentages add up to 100', () => {
  const cupCountLists = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 40 });
  assertProperty(
    fc.property(cupCountLists, (cupCounts) => {
      const slices = buildShareSlices(buildShares(cupCounts));
      expect(sumValues(slices.map((slice) => slice.percent))).toBe(100);
    }),
  );
});

test('no two slices have similar colors', () => {
  // The last three are each similar to two presets.
  const colors = fc.constantFrom(
    ...PRESET_COLORS.map((preset) => preset.hex),
    '#D19229',
    '#624D45',
    '#974636',
  );
  assertProperty(
    fc.property(fc.array(colors, { minLength: 6, maxLength: 6 }), (hexes) => {
      const slices = buildShareSlices(buildShares([1, 1, 1, 1, 1, 1], hexes));
      const clashes = slices.filter((slice, index) =>
        slices.slice(0, index).some((other) => areColorsSimilar(other.color, slice.color)),
      );
      expect(clashes).toEqual([]);
    }),
    1500,
  );
});

test('small shares group as Other', () => {
  expect(buildShareSlices(buildShares([96, 2, 2]))).toEqual([
    { name: 'Capsule 1', color: '#7A4B32', cupCount: 96, percent: 96 },
    { name: 'Other', color: null, cupCount: 4, percent: 4 },
  ]);
});

test('a single small share keeps its name', () => {
  expect(buildShareSlices(buildShares([99, 1]))[1].name).toBe('Capsule 2');
});

test('a period without cups has no slices', () => {
  expect(buildShareSlices([])).toEqual([]);
});
