import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const BODY_PATH =
  'M9 50 L15.4 18.6 Q16.3 14.4 20 12.2 L25 9.2 Q26.2 8.4 26.7 7.2 Q27.7 4.8 30.2 4.8 H33.8 ' +
  'Q36.3 4.8 37.3 7.2 Q37.8 8.4 39 9.2 L44 12.2 Q47.7 14.4 48.6 18.6 L55 50 Z';
const SEAM_PATH = 'M16 16.8 H48 M11 41 H53';

/** A shaded capsule in `color`, inside a square of `size`. */
export const CapsuleDrawing = memo(function CapsuleDrawing({
  color,
  size,
}: {
  color: string;
  size: number;
}): ReactElement {
  const gradientId = useId();
  const shading = `url(#${gradientId})`;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="#000000" stopOpacity={0.22} />
          <Stop offset="0.14" stopColor="#000000" stopOpacity={0} />
          <Stop offset="0.14" stopColor="#FFFFFF" stopOpacity={0} />
          <Stop offset="0.3" stopColor="#FFFFFF" stopOpacity={0.46} />
          <Stop offset="0.52" stopColor="#FFFFFF" stopOpacity={0} />
          <Stop offset="0.52" stopColor="#000000" stopOpacity={0} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0.36} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={32} cy={57} rx={28} ry={3.4} fill="#000000" opacity={0.13} />
      <Path d={BODY_PATH} fill={color} />
      <Path d={BODY_PATH} fill={shading} />
      <Path d={SEAM_PATH} stroke="#000000" strokeOpacity={0.16} strokeWidth={0.7} />
      <Rect x={2} y={49} width={60} height={6} rx={3} fill={color} />
      <Rect x={2} y={49} width={60} height={6} rx={3} fill={shading} />
    </Svg>
  );
});
