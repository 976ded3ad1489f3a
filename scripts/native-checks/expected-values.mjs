import { readdirSync } from 'node:fs';

import { readProjectFile, resolveProjectPath } from '../project-paths.mjs';

export const APPLICATION_ID = 'app.tazzina';
export const PACKAGE_JSON = JSON.parse(readProjectFile('package.json'));
export const SOUND_FILE_NAME = 'cup.wav';

/** The fonts and their licences. */
export const FONT_FILE_NAMES = readdirSync(resolveProjectPath('assets/fonts'))
  .filter((fileName) => /\.(ttf|txt)$/.test(fileName))
  .sort();
