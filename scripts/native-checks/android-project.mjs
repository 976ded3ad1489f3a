import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { readProjectFile, resolveProjectPath } from '../project-paths.mjs';
import { checkReleasePermissions } from './android-permissions.mjs';
import {
  APPLICATION_ID,
  FONT_FILE_NAMES,
  PACKAGE_JSON,
  SOUND_FILE_NAME,
} from './expected-values.mjs';

const MAIN_SOURCE_SET = 'android/app/src/main';

const { parseXMLAsync } = configPlugins.XML;

function assertFileContains(filePath, text) {
  assert.ok(readProjectFile(filePath).includes(text), `${filePath} does not contain \`${text}\`.`);
}

function checkBuildSettings() {
  assertFileContains('android/app/build.gradle', `applicationId '${APPLICATION_ID}'`);
  assertFileContains('android/app/build.gradle', `versionName "${PACKAGE_JSON.version}"`);
  assertFileContains('android/build.gradle', '@notifee/react-native/android/libs');
  assertFileContains('android/gradle.properties', '\nedgeToEdgeEnabled=true');
}

function checkSigning() {
  const signingConfigs = readProjectFile('android/app/build.gradle').match(/signingConfigs\.\w+/g);
  assert.deepEqual(signingConfigs, ['signingConfigs.release']);
  assert.ok(
    !readProjectFile('android/gradle.properties').includes('TAZZINA_UPLOAD_'),
    'The TAZZINA_UPLOAD_* properties must not be in android/gradle.properties.',
  );
}

async function checkManifest() {
  const { manifest } = await parseXMLAsync(readProjectFile(MAIN_SOURCE_SET, 'AndroidManifest.xml'));
  const [application] = manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');

  const { 'data-extraction-rules': rules } = await parseXMLAsync(
    readProjectFile(MAIN_SOURCE_SET, 'res/xml/data_extraction_rules.xml'),
  );
  assert.deepEqual(rules['cloud-backup'][0].exclude.map(({ $ }) => $.domain).sort(), [
    'database',
    'external',
    'file',
    'root',
    'sharedpref',
  ]);
}

function checkAssetCopies() {
  const copies = [
    ...FONT_FILE_NAMES.map((name) => [`assets/fonts/${name}`, `assets/fonts/${name}`]),
    [`assets/sounds/${SOUND_FILE_NAME}`, `res/raw/${SOUND_FILE_NAME}`],
  ];
  for (const [sourcePath, copyPath] of copies) {
    const copy = readFileSync(resolveProjectPath(MAIN_SOURCE_SET, copyPath));
    assert.ok(
      copy.equals(readFileSync(resolveProjectPath(sourcePath))),
      `${MAIN_SOURCE_SET}/${copyPath} differs from ${sourcePath}.`,
    );
  }
}

/** Parses every XML file and asserts that each `@type/name` in them refers to a resource. */
async function checkResourceReferences() {
  const definedResources = new Set();
  const references = new Set();
  for (const filePath of readdirSync(resolveProjectPath(MAIN_SOURCE_SET), { recursive: true })) {
    const [rootDirectory, directory, fileName] = filePath.split(path.sep);
    if (rootDirectory === 'res' && fileName) {
      definedResources.add(`@${directory.split('-')[0]}/${path.parse(fileName).name}`);
    }
    if (!filePath.endsWith('.xml')) continue;

    const xml = readProjectFile(MAIN_SOURCE_SET, filePath);
    const { resources = {} } = await parseXMLAsync(xml);
    for (const type of ['bool', 'color', 'string', 'style']) {
      resources[type]?.forEach(({ $ }) => definedResources.add(`@${type}/${$.name}`));
    }
    xml.match(/@[a-z]+\/[\w.]+/g)?.forEach((reference) => references.add(reference));
  }
  // AppCompat provides the resources whose names start with `abc_`.
  const missingResources = [...references].filter(
    (reference) => !definedResources.has(reference) && !reference.includes('/abc_'),
  );
  assert.deepEqual(missingResources, []);
}

export const ANDROID_PROJECT_CHECKS = {
  'android project: identifier, version and Gradle settings': checkBuildSettings,
  'android project: release signing': checkSigning,
  'android project: backup, back button and orientation': checkManifest,
  'android project: release permissions': checkReleasePermissions,
  'android project: fonts and sound': checkAssetCopies,
  'android project: resource references': checkResourceReferences,
};
