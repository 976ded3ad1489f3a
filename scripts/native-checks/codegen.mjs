import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../project-paths.mjs';
import { resolveReactNativeConfig, runPackageScript } from './commands.mjs';

/** Runs React Native's codegen, and returns a function that reads a generated file by name. */
function runCodegen(platform, outputDirectory) {
  // `pod install` passes the autolinked libraries to codegen through this file.
  const autolinkingDirectory = path.join(outputDirectory, 'build/generated/autolinking');
  mkdirSync(autolinkingDirectory, { recursive: true });
  writeFileSync(
    path.join(autolinkingDirectory, 'autolinking.json'),
    JSON.stringify(resolveReactNativeConfig(platform)),
  );
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const filePaths = readdirSync(outputDirectory, { recursive: true });
  return (fileName) => {
    const filePath = filePaths.find((candidatePath) => path.basename(candidatePath) === fileName);
    assert.ok(filePath, `Codegen did not generate ${fileName}.`);
    return readFileSync(path.join(outputDirectory, filePath), 'utf8');
  };
}

function checkIosCodegen(outputDirectory) {
  const readGeneratedFile = runCodegen('ios', outputDirectory);
  assert.match(readGeneratedFile('RCTThirdPartyComponentsProvider.mm'), /@"RNDatePicker"/);
  assert.ok(
    !readGeneratedFile('RCTModuleProviders.mm').includes('RNDatePickerManager'),
    'RCTModuleProviders.mm registers RNDatePickerManager, which fails at launch. See patches/.',
  );
}

function checkAndroidCodegen(outputDirectory) {
  const readGeneratedFile = runCodegen('android', outputDirectory);
  assert.match(readGeneratedFile('NativeRNDatePickerSpec.java'), /class NativeRNDatePickerSpec/);
}

export const CODEGEN_CHECKS = {
  'ios codegen': checkIosCodegen,
  'android codegen': checkAndroidCodegen,
};
