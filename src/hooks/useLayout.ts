import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT, TAB_BAR_INSET, TILE_GAP } from '../theme/tokens';
import { useEnvironment } from './appContext';

/** The content width of a 320 dp screen is 280; below this, in text-scaled dp, rows stack. */
const MIN_ROW_WIDTH = 240;

/** At the default text size. Larger text needs wider tiles, and so fewer columns. */
const MIN_TILE_WIDTH = 84;
const MAX_TILE_COLUMNS = 3;

/** The measured width of `AppFrame`. */
export const FrameWidthContext = createContext(0);

/** The width between the screen paddings. */
export function useContentWidth(): number {
  return useContext(FrameWidthContext) - 2 * SPACING.screen;
}

/** True when the text is so large for the screen that side-by-side parts must stack. */
export function useIsStacked(): boolean {
  return useContentWidth() / useEnvironment().fontScale < MIN_ROW_WIDTH;
}

export function useTileWidth(): number {
  const gridWidth = useContentWidth() + TILE_GAP;
  const minColumnWidth = MIN_TILE_WIDTH * Math.max(1, useEnvironment().fontScale) + TILE_GAP;
  const columnCount = Math.min(MAX_TILE_COLUMNS, Math.floor(gridWidth / minColumnWidth));
  return Math.floor(gridWidth / Math.max(1, columnCount)) - TILE_GAP;
}

/** The distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_INSET);
}

/** The distance from the bottom of the screen to the snackbar, above the tab bar or a footer. */
export function useSnackbarOffset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + SPACING.md;
}
