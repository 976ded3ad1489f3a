// Renders the SVG files in assets/artwork/ to the icons and launch images of both native projects.
import { chromium } from '@playwright/test';

import { IMAGES } from './artwork/images.mjs';
import { findChromium } from './find-chromium.js';
import { readProjectFile, resolveProjectPath } from './project-paths.mjs';

function createHtml({ layers, style = '' }) {
  const layerElements = layers.map(
    ({ source, scale }) =>
      `<div style="position: absolute; inset: 0; scale: ${scale}">
        ${readProjectFile('assets/artwork', source)}
      </div>`,
  );
  return `<div style="position: fixed; inset: 0; ${style}">${layerElements.join('')}</div>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createHtml(image));
    await page.screenshot({
      path: resolveProjectPath(image.path),
      omitBackground: !image.isOpaque,
    });
    console.log(image.path);
  }
} finally {
  await browser.close();
}
