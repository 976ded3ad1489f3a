import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import figtreeRegularUrl from '../../assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBoldUrl from '../../assets/fonts/Figtree-SemiBold.ttf';
import frauncesSemiBoldUrl from '../../assets/fonts/Fraunces-SemiBold.ttf';

const FONT_URLS = {
  'Figtree-Regular': figtreeRegularUrl,
  'Figtree-SemiBold': figtreeSemiBoldUrl,
  'Fraunces-SemiBold': frauncesSemiBoldUrl,
};

async function loadFont([family, url]: [string, string]): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Loads what a phone has built in: the fonts, Skia and SQLite. */
export async function loadAssets(): Promise<SqlJsStatic> {
  const [sqlJs] = await Promise.all([
    initSqlJs({ locateFile: () => sqliteUrl }),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...Object.entries(FONT_URLS).map(loadFont),
  ]);
  return sqlJs;
}
