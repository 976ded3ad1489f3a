import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Method } from '../../domain/types';
import { useTheme } from '../../theme/useTheme';

interface Serving {
  /** The vessel's size and the coffee's depth, in units of the 48 × 48 view box. */
  width: number;
  height: number;
  depth: number;
  coffeeColor: string;
  foamColor: string;
}

const SERVINGS: Record<Method, Serving> = {
  ristretto: { width: 20, height: 17, depth: 8, coffeeColor: '#4A2A18', foamColor: '#C8894B' },
  espresso: { width: 22, height: 20, depth: 15, coffeeColor: '#5B3520', foamColor: '#D9A066' },
  lungo: { width: 25, height: 27, depth: 22, coffeeColor: '#6E4328', foamColor: '#D9A066' },
  americano: { width: 29, height: 33, depth: 28, coffeeColor: '#5B3520', foamColor: '#7A4B32' },
  milk: { width: 29, height: 29, depth: 26, coffeeColor: '#C39462', foamColor: '#FFF1DC' },
  iced: { width: 24, height: 39, depth: 32, coffeeColor: '#8A5632', foamColor: '#8A5632' },
};

const BASELINE = 44;
const FOAM_DEPTH = 4;

/** The outline of the vessel from `depth` above its base, open at the top. */
function buildVesselPath(left: number, width: number, depth: number): string {
  const radius = 7;
  return `M${left} ${BASELINE - depth} V${BASELINE - radius} q0 ${radius} ${radius} ${radius} h${width - 2 * radius} q${radius} 0 ${radius} ${-radius} V${BASELINE - depth}`;
}

/** A cup or glass filled as the method serves it. */
export function MethodDrawing({ method }: { method: Method }): ReactElement {
  const { colors } = useTheme();
  const { width, height, depth, coffeeColor, foamColor } = SERVINGS[method];
  const isGlass = method === 'iced';
  const left = (48 - width) / 2 - (isGlass ? 0 : 3);
  const handlePath = `M${left + width} ${BASELINE - height + 4} c9 0 9 ${height * 0.45} 0 ${height * 0.45}`;
  const outline = {
    fill: 'none',
    stroke: colors.mutedText,
    strokeWidth: 1.8,
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={48} height={48} viewBox="0 0 48 48" aria-hidden>
      <Path d={buildVesselPath(left, width, depth)} fill={coffeeColor} />
      <Rect
        x={left}
        y={BASELINE - depth}
        width={width}
        height={Math.min(FOAM_DEPTH, depth / 3)}
        fill={foamColor}
      />
      {isGlass ? (
        <Path d="M16 15l8-2 2 8-8 2zM24 25l8 2-2 8-8-2z" fill="#FFFFFF" opacity={0.7} />
      ) : (
        <Path d={handlePath} {...outline} />
      )}
      <Path d={`${buildVesselPath(left, width, height)} Z`} {...outline} />
    </Svg>
  );
}
