import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { DevPanel } from './preview/DevPanel';
import { nameDialogs } from './preview/dialogName';
import { loadAssets } from './preview/loadAssets';
import { emulatePressCancellation } from './preview/pressCancellation';
import { emulateTextSize } from './preview/textSize';

async function startPreview(): Promise<void> {
  const sqlJs = await loadAssets();
  const platform = await createPreviewPlatform(sqlJs);
  // Skia's modules read CanvasKit when they are evaluated, so the app loads after it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports, @typescript-eslint/consistent-type-imports
  const { App } = require('../src/App') as typeof import('../src/App');

  emulateTextSize(platform.device.getPreferences().fontScale);
  emulatePressCancellation();
  nameDialogs();
  registerRootComponent(() => <App platform={platform} />);

  // Outside <body>, which is the phone frame on a wide window.
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  panel.id = 'dev-panel';
  createRoot(panel).render(<DevPanel platform={platform} />);
}

void startPreview();
