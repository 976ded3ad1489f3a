import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, resolveProjectPath } from '../project-paths.mjs';
import { runCommand, runPackageScript } from './commands.mjs';

const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|__tests__|e2e|bench)\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Returns the bundled modules' paths, relative to the project root. */
function readModulePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) =>
    source.replace(PROJECT_ROOT, '').replaceAll('\\', '/').replace(/^\//, ''),
  );
}

/** Bundles and compiles with the commands and flags of a release build. */
function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolveProjectPath('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);

  const modulePaths = readModulePaths(sourceMapPath);
  for (const expectedPath of ['src/App.tsx', 'modules/store-billing/index.ts']) {
    assert.ok(modulePaths.includes(expectedPath), `The bundle does not contain ${expectedPath}.`);
  }
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    [],
  );

  runCommand(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
  );
  const { size } = statSync(bytecodePath);
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `The bytecode is ${formatMegabytes(size)}; the limit is ${formatMegabytes(MAX_BYTECODE_BYTES)}.`,
  );
  return `${formatMegabytes(size)} of Hermes bytecode, ${modulePaths.length} modules`;
}

export const BUNDLE_CHECKS = {
  'ios bundle': (outputDirectory) => checkBundle('ios', outputDirectory),
  'android bundle': (outputDirectory) => checkBundle('android', outputDirectory),
};
