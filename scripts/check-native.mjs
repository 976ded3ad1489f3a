// Verifies what can be verified of the phone builds without Xcode or the Android SDK.
// Usage: node scripts/check-native.mjs [text], which runs the checks whose names contain `text`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_PROJECT_CHECKS } from './native-checks/android-project.mjs';
import { AUTOLINKING_CHECKS } from './native-checks/autolinking.mjs';
import { BUNDLE_CHECKS } from './native-checks/bundles.mjs';
import { CODEGEN_CHECKS } from './native-checks/codegen.mjs';
import { IOS_PROJECT_CHECKS } from './native-checks/ios-project.mjs';
import { LIBRARY_CHECKS } from './native-checks/libraries.mjs';

/** A check receives an empty temporary directory, throws on failure and may return a detail to print. */
const CHECKS = {
  ...IOS_PROJECT_CHECKS,
  ...ANDROID_PROJECT_CHECKS,
  ...LIBRARY_CHECKS,
  ...AUTOLINKING_CHECKS,
  ...CODEGEN_CHECKS,
  ...BUNDLE_CHECKS,
};

const nameFilter = process.argv[2] ?? '';
const selectedChecks = Object.entries(CHECKS).filter(([name]) => name.includes(nameFilter));
if (selectedChecks.length === 0) throw new Error(`No check name contains "${nameFilter}".`);

for (const [name, runCheck] of selectedChecks) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tazzina-check-'));
  try {
    const detail = await runCheck(outputDirectory);
    console.log(`PASS ${name}${detail ? ` (${detail})` : ''}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${error.message}\n`);
    process.exitCode = 1;
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
