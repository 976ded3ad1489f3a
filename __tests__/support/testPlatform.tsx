import { View } from 'react-native';

import { createFakeBilling } from '../../dev/billing.fake';
import { wrapSqlJsDatabase } from '../../dev/platform/database.fake';
import { createFakeFileSystem, readBytes, writeBytes } from '../../dev/platform/fileSystem.fake';
import { createFakeNotifications } from '../../dev/platform/notifications.fake';
import { FAKE_PREFERENCES } from '../../dev/platform/preferences.fake';
import { createFakeZipArchiver } from '../../dev/platform/zipArchiver.fake';

const DEFAULT_TIME = '2027-01-11T09:40:00';

const openConnections = [];

afterEach(() => {
  // The WebAssembly heap is shared by all tests of a worker and is not garbage collected.
  for (const connection of openConnections.splice(0, Math.max(0, openConnections.length - 20))) {
    connection.close();
  }
});

/** Tests change the value with `fireEvent(picker, 'change', date)`. */
function TestDatePicker(props) {
  return <View {...props} />;
}

/**
 * A Platform of stand-ins over real SQLite. `time` is ISO 8601 text, local unless it has an offset.
 * The data outlives the app, so opening the same platform again is a relaunch.
 */
export function createTestPlatform({ time = DEFAULT_TIME, preferences = {} } = {}) {
  const connection = new globalThis.SqlJs.Database();
  openConnections.push(connection);
  const database = wrapSqlJsDatabase(connection);
  const files = new Map();
  const fileSystem = createFakeFileSystem(files);
  const foregroundListeners = new Set();
  let currentTime = new Date(time).getTime();
  let pickedFileCount = 0;

  function writePickedFile(bytes, extension) {
    pickedFileCount += 1;
    const path = `${fileSystem.cacheDirectory}/picked-${pickedFileCount}.${extension}`;
    writeBytes(files, path, bytes);
    return path;
  }

  async function sendFile({ path, mimeType }) {
    platform.sentFiles.push({
      name: path.split('/').pop(),
      mimeType,
      bytes: readBytes(files, path),
    });
    return 'completed';
  }

  const platform = {
    openDatabase: () => database,
    device: {
      appVersion: '1.0.0',
      getTime: () => currentTime,
      getPreferences: () => ({ ...FAKE_PREFERENCES, ...preferences }),
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      playCupSound: jest.fn(),
      playHaptic: jest.fn(),
    },
    fileSystem,
    zipArchiver: createFakeZipArchiver(files),
    documents: {
      shareFile: jest.fn(sendFile),
      saveFile: jest.fn(sendFile),
      shareText: jest.fn(async () => 'completed'),
      pickZipFile: jest.fn(
        async () => platform.nextZip && writePickedFile(platform.nextZip, 'zip'),
      ),
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        path: writePickedFile(platform.nextPhoto, 'jpg'),
      })),
    },
    notifications: createFakeNotifications(() => currentTime),
    billing: createFakeBilling(),
    DatePicker: TestDatePicker,

    database,
    files,
    sentFiles: [],
    /** The bytes that the document picker returns; null cancels it. */
    nextZip: null,
    nextPhoto: Uint8Array.of(1, 2, 3),
    writePickedFile,
    setTime(nextTime) {
      currentTime = new Date(nextTime).getTime();
    },
    emitForeground() {
      for (const listener of foregroundListeners) listener();
    },
  };
  return platform;
}
