import { colord } from 'colord';

const lightColors = {
  background: '#FFF8EF',
  card: '#FFF3E5',
  inset: '#FFFFFF',
  bar: '#F9ECD7',
  text: '#1C1712',
  mutedText: '#4B4339',
  placeholder: '#756A5C',
  outline: '#CEC1B3',
  strongOutline: '#8C8173',
  divider: '#EBDDCE',
  primary: '#6B4F3A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EECAAE',
  secondaryContainer: '#FFE2BF',
  onSecondaryContainer: '#2F1F0F',
  tertiary: '#4A6B4C',
  tertiaryContainer: '#CDF4D8',
  onTertiaryContainer: '#0F1E10',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#F9DEDC',
  onErrorContainer: '#410E0B',
  inverseSurface: '#322B24',
  inverseText: '#F6E8D7',
  inversePrimary: '#EECAAE',
  star: '#B87A12',
  chartBar: '#D1AE92',
  chartOther: '#B2A698',
};

export type ColorRole = keyof typeof lightColors;
export type ColorScheme = Record<ColorRole, string>;

const darkColors: ColorScheme = {
  background: '#1C1712',
  card: '#28211A',
  inset: '#2A231C',
  bar: '#332A21',
  text: '#E8D9C9',
  mutedText: '#CEC1B3',
  placeholder: '#A39789',
  outline: '#4B4339',
  strongOutline: '#8C8173',
  divider: '#3E3428',
  primary: '#D1AE92',
  onPrimary: '#3A2315',
  primaryContainer: '#5B3D29',
  secondaryContainer: '#664A30',
  onSecondaryContainer: '#FFE2BF',
  tertiary: '#B1D8BC',
  tertiaryContainer: '#2D4B30',
  onTertiaryContainer: '#CDF4D8',
  error: '#F2B8B5',
  onError: '#601410',
  errorContainer: '#8C1D18',
  onErrorContainer: '#F9DEDC',
  inverseSurface: '#E8D9C9',
  inverseText: '#322B24',
  inversePrimary: '#5B3D29',
  star: '#E3AC45',
  chartBar: '#826149',
  chartOther: '#978C7F',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };

/** Low enough that text keeps its contrast on the tint of any capsule color. */
const TINT_OPACITY = 0.17;

/** The opaque color of `capsuleColor` laid faintly over the inset color. */
export function getTint(capsuleColor: string, colors: ColorScheme): string {
  const top = colord(capsuleColor).toRgb();
  const base = colord(colors.inset).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * TINT_OPACITY + base[channel] * (1 - TINT_OPACITY);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/** Black or white, whichever reads better on `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  return colord(backgroundColor).isLight() ? '#000000' : '#FFFFFF';
}

const MIN_CHART_BRIGHTNESS_DIFFERENCE = 0.25;

/** `capsuleColor`, lightened or darkened where it would fade into a card. */
export function getChartColor(capsuleColor: string, colors: ColorScheme): string {
  const card = colord(colors.card);
  const color = colord(capsuleColor);
  if (Math.abs(color.brightness() - card.brightness()) >= MIN_CHART_BRIGHTNESS_DIFFERENCE)
    return capsuleColor;
  return (card.isDark() ? color.lighten(0.16) : color.darken(0.24)).toHex();
}
