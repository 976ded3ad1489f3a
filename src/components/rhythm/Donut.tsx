import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { sumValues } from '../../domain/arithmetic';

const DONUT_SIZE = 120;
const THICKNESS = 22;
const CENTER = DONUT_SIZE / 2;
const RADIUS = CENTER - THICKNESS / 2;
/** As a fraction of the circle. */
const SLICE_GAP = 0.008;
/** A full circle, clockwise from the top, as an SVG path. */
const RING_PATH = `M${CENTER} ${CENTER - RADIUS} a${RADIUS} ${RADIUS} 0 1 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 1 1 0 ${-2 * RADIUS}`;

export function Donut({ slices }: { slices: { value: number; color: string }[] }): ReactElement {
  const values = slices.map((slice) => slice.value);
  const total = sumValues(values);
  return (
    <Canvas style={{ width: DONUT_SIZE, height: DONUT_SIZE }}>
      {slices.map(({ value, color }, index) => {
        const start = sumValues(values.slice(0, index)) / total;
        const share = value / total;
        const gap = slices.length > 1 ? Math.min(SLICE_GAP, share / 2) : 0;
        return (
          <Path
            key={index}
            path={RING_PATH}
            style="stroke"
            strokeWidth={THICKNESS}
            color={color}
            start={start + gap / 2}
            end={start + share - gap / 2}
          />
        );
      })}
    </Canvas>
  );
}
