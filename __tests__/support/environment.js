const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initializeSqlJs = require('sql.js');

let wasmModules;

/** Provides the WebAssembly builds of Skia and SQLite, and a time zone switch. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    wasmModules ??= await Promise.all([initializeCanvasKit(), initializeSqlJs()]);
    [this.global.CanvasKit, this.global.SqlJs] = wasmModules;
    // A test sees a copy of process.env; only the real one resets the engine's time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/Berlin');
  }
};
