import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { readProjectFile, resolveProjectPath } from '../project-paths.mjs';

function checkSkiaBinaries() {
  for (const libraryPath of ['ios/libskia.xcframework', 'android/arm64-v8a/libskia.a']) {
    assert.ok(
      existsSync(resolveProjectPath('node_modules/@shopify/react-native-skia/libs', libraryPath)),
      `Skia's install script did not copy ${libraryPath}. See allowScripts in package.json.`,
    );
  }
}

/** The codegen check covers the date picker's patch. */
function checkPatches() {
  const resizer = 'node_modules/@bam.tech/react-native-image-resizer';
  for (const filePath of ['react-native-image-resizer.podspec', 'ios/ImageResizer.mm']) {
    assert.ok(
      !/React-Codegen|RCT-Folly|AssetsLibrary/.test(readProjectFile(resizer, filePath)),
      `${resizer}/${filePath} is not patched.`,
    );
  }
  const pickerSource = 'node_modules/react-native-image-picker/ios/ImagePickerManager.mm';
  assert.ok(
    readProjectFile(pickerSource).includes('[self checkCameraPermissions:'),
    `${pickerSource} is not patched.`,
  );
}

export const LIBRARY_CHECKS = {
  'libraries: Skia binaries': checkSkiaBinaries,
  'libraries: patches': checkPatches,
};
