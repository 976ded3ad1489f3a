import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import { PROJECT_ROOT, readProjectFile, resolveProjectPath } from '../project-paths.mjs';
import {
  APPLICATION_ID,
  FONT_FILE_NAMES,
  PACKAGE_JSON,
  SOUND_FILE_NAME,
} from './expected-values.mjs';

const ASSET_CATALOG = 'ios/Tazzina/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;

function readPlist(fileName) {
  return plist.default.parse(readProjectFile('ios/Tazzina', fileName));
}

/** Returns the objects of type `isa` in the Xcode project, keyed by id. */
function readProjectObjects(isa) {
  const section = getPbxproj(PROJECT_ROOT).hash.project.objects[isa];
  return new Map(Object.entries(section).filter(([id]) => !id.endsWith('_comment')));
}

/** Returns the names of the files in the build phase `isa`, and asserts that each file exists. */
function listBuildPhaseFiles(isa) {
  const buildFiles = readProjectObjects('PBXBuildFile');
  const fileReferences = readProjectObjects('PBXFileReference');
  const groups = [...readProjectObjects('PBXGroup').values()];
  const [phase] = readProjectObjects(isa).values();

  return phase.files.flatMap(({ value: buildFileId }) => {
    const { fileRef } = buildFiles.get(buildFileId);
    const group = groups.find(({ children }) => children.some(({ value }) => value === fileRef));
    const filePath = resolveProjectPath(
      'ios',
      unquote(group.path ?? ''),
      unquote(fileReferences.get(fileRef).path),
    );
    // `pod install` adds references to files that it generates and that are not committed.
    if (filePath.includes('Target Support Files')) return [];
    assert.ok(existsSync(filePath), `The Xcode project refers to the missing file ${filePath}.`);
    return [path.basename(filePath)];
  });
}

function checkBuildSettings() {
  const deploymentTarget = JSON.parse(readProjectFile('ios/Podfile.properties.json'))[
    'ios.deploymentTarget'
  ];
  const targetSettings = [...readProjectObjects('XCBuildConfiguration').values()]
    .map(({ buildSettings }) => buildSettings)
    .filter((settings) => settings.INFOPLIST_FILE);
  assert.equal(targetSettings.length, 2, 'Expected a Debug and a Release configuration.');
  for (const settings of targetSettings) {
    assert.equal(unquote(settings.PRODUCT_BUNDLE_IDENTIFIER), APPLICATION_ID);
    assert.equal(String(settings.MARKETING_VERSION), PACKAGE_JSON.version);
    assert.equal(String(settings.IPHONEOS_DEPLOYMENT_TARGET), deploymentTarget);
    assert.equal(unquote(String(settings.TARGETED_DEVICE_FAMILY)), '1');
  }
}

function checkResources() {
  const resources = listBuildPhaseFiles('PBXResourcesBuildPhase');
  const expectedResources = [
    ...FONT_FILE_NAMES,
    SOUND_FILE_NAME,
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
    'SplashScreen.storyboard',
  ];
  assert.deepEqual(resources.sort(), expectedResources.sort());
  assert.deepEqual(
    readPlist('Info.plist').UIAppFonts,
    FONT_FILE_NAMES.filter((fileName) => fileName.endsWith('.ttf')),
  );
}

function checkSceneLifeCycle() {
  const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
  assert.equal(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  assert.ok(
    listBuildPhaseFiles('PBXSourcesBuildPhase').includes('SceneDelegate.swift'),
    'SceneDelegate.swift is not in the Sources build phase.',
  );
  assert.match(
    readProjectFile('ios/Tazzina/AppDelegate.swift'),
    /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/,
  );
}

function checkInfoPlist() {
  const info = readPlist('Info.plist');
  for (const key of ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']) {
    assert.ok(info[key], `Info.plist has no ${key}.`);
  }
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
}

function checkPrivacyManifest() {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.deepEqual(
    manifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType).sort(),
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      (category) => `NSPrivacyAccessedAPICategory${category}`,
    ),
  );
}

function checkImages() {
  for (const imageSet of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
    const { images } = JSON.parse(readProjectFile(ASSET_CATALOG, imageSet, 'Contents.json'));
    const pngFileNames = readdirSync(resolveProjectPath(ASSET_CATALOG, imageSet)).filter(
      (fileName) => fileName.endsWith('.png'),
    );
    assert.deepEqual(pngFileNames.sort(), images.flatMap(({ filename }) => filename ?? []).sort());
  }
  const icon = readFileSync(resolveProjectPath(ASSET_CATALOG, 'AppIcon.appiconset/icon.png'));
  assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB, 'icon.png has an alpha channel.');
}

export const IOS_PROJECT_CHECKS = {
  'ios project: identifier, version and deployment target': checkBuildSettings,
  'ios project: fonts, sound and other resources': checkResources,
  'ios project: scene life cycle': checkSceneLifeCycle,
  'ios project: usage strings, appearance and orientation': checkInfoPlist,
  'ios project: privacy manifest': checkPrivacyManifest,
  'ios project: icon and launch images': checkImages,
};
