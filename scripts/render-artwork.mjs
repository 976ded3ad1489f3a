// Renders the SVG files in assets/artwork/ to the icons and launch images of both native projects.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { IMAGES } from './artwork/images.mjs';
import { readProjectFile, resolveProjectPath } from './project-paths.mjs';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('No `chromium` executable is on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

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
