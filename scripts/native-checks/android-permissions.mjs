import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';
import { strFromU8, unzipSync } from 'fflate';

import { readProjectFile, resolveProjectPath } from '../project-paths.mjs';
import { resolveExpoModules, resolveReactNativeConfig } from './commands.mjs';

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
];

/** Returns the attributes of each `uses-permission` element. */
async function parsePermissions(manifestXml) {
  const { manifest } = await configPlugins.XML.parseXMLAsync(manifestXml);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Returns the manifests in a library's main source set and in the AAR files of its libs/. */
function readLibraryManifests(sourceDirectory) {
  const listFiles = (directory, pattern) => {
    const directoryPath = path.join(sourceDirectory, directory);
    if (!existsSync(directoryPath)) return [];
    return readdirSync(directoryPath, { recursive: true })
      .filter((filePath) => pattern.test(filePath))
      .map((filePath) => readFileSync(path.join(directoryPath, filePath)));
  };
  return [
    ...listFiles('src/main', /^AndroidManifest.*\.xml$/).map(String),
    ...listFiles('libs', /\.aar$/).map((aar) => strFromU8(unzipSync(aar)['AndroidManifest.xml'])),
  ];
}

/** Approximates Gradle's manifest merger. It cannot see the libraries that Gradle downloads. */
export async function checkReleasePermissions() {
  const sourceDirectories = [
    resolveProjectPath('android/app'),
    ...Object.values(resolveReactNativeConfig('android').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
    ...resolveExpoModules('android').flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
  ];
  const manifests = [
    ...sourceDirectories.flatMap(readLibraryManifests),
    readProjectFile('android/app/src/release/AndroidManifest.xml'),
  ];
  const permissions = (await Promise.all(manifests.map(parsePermissions))).flat();

  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  assert.deepEqual([...names].sort(), EXPECTED_RELEASE_PERMISSIONS);
}
