export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADII = { inset: 12, card: 16, tile: 20, hero: 28, pill: 999 } as const;

export const SHADOWS = {
  card: '0px 1px 2px rgba(42, 26, 15, 0.12)',
  floating: '0px 2px 8px rgba(42, 26, 15, 0.18)',
} as const;

export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const TILE_GAP = 10;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_INSET = 14;

/** PostScript names. Each file has one weight, so no style sets `fontWeight`. */
const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
};

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.serif, fontSize: 45, lineHeight: 52 },
  headlineLarge: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36 },
  headlineSmall: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  titleLarge: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28 },
  titleMedium: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  labelLarge: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

const MAX_SCALED_HEADING_SIZE = 36;
const MIN_FONT_SCALE_LIMIT = 1.3;

/** Body text follows the system text size up to 200%; headings and chart axes grow less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize <= TYPE_SCALE.axis.fontSize) return MIN_FONT_SCALE_LIMIT;
  return Math.min(2, Math.max(MIN_FONT_SCALE_LIMIT, MAX_SCALED_HEADING_SIZE / fontSize));
}
