import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT, resolveProjectPath } from '../project-paths.mjs';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output, or throws with all output unless the exit status is 0. */
export function runCommand(command, commandArguments) {
  const { status, stdout, stderr, error } = spawnSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (error) throw error;
  if (status !== 0) {
    const commandLine = [command, ...commandArguments].join(' ');
    throw new Error(`\`${commandLine}\` exited with status ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Runs `scriptPath`, which is relative to node_modules/. */
export function runPackageScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [
    resolveProjectPath('node_modules', scriptPath),
    ...scriptArguments,
  ]);
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Returns the React Native libraries that CocoaPods (`ios`) or Gradle (`android`) links. */
export function resolveReactNativeConfig(platform) {
  return runAutolinking('react-native-config', platform);
}

/** Returns the Expo modules that are linked on `ios` or `android`. */
export function resolveExpoModules(platform) {
  return runAutolinking('resolve', platform === 'ios' ? 'apple' : platform).modules;
}
