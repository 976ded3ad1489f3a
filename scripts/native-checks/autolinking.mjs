import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { resolveProjectPath } from '../project-paths.mjs';
import { resolveExpoModules, resolveReactNativeConfig } from './commands.mjs';
import { PACKAGE_JSON } from './expected-values.mjs';

function checkAutolinking(platform) {
  const nativeDependencies = Object.keys(PACKAGE_JSON.dependencies).filter((name) =>
    existsSync(resolveProjectPath('node_modules', name, 'android')),
  );
  const linkedNames = new Set([
    ...Object.keys(resolveReactNativeConfig(platform).dependencies),
    ...resolveExpoModules(platform).map(({ packageName }) => packageName),
  ]);
  const unlinkedNames = [...nativeDependencies, 'store-billing'].filter(
    (name) => !linkedNames.has(name),
  );
  assert.deepEqual(unlinkedNames, []);
  return `${linkedNames.size} packages`;
}

export const AUTOLINKING_CHECKS = {
  'ios autolinking': () => checkAutolinking('ios'),
  'android autolinking': () => checkAutolinking('android'),
};
