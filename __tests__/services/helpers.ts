import { updateCapsule } from '../../src/services/capsules';
import { logCup } from '../../src/services/cups';
import { runLaunchTasks } from '../../src/services/launch';
import { getPhotoDirectory } from '../../src/services/photos';
import { loadCapsules } from '../../src/services/queries/capsules';
import { getCapsule, openContext } from '../support/fixtures';

/** Silences `console.warn` in the enclosing suite, whose tests cause failures on purpose. */
export function silenceWarnings() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(() => spy.mockRestore());
}

/** Opens the services and runs the synchronization and cleanup of a launch. */
export async function launchApp(platform) {
  const context = openContext(platform);
  await runLaunchTasks(context);
  return context;
}

/** Sets the clock to `time` and logs `cupCount` cups. Returns the last one. */
export function logCupsAt(context, capsuleId, time, cupCount = 1) {
  context.platform.setTime(time);
  return Array.from({ length: cupCount }, () => logCup(context, capsuleId)).pop();
}

/** Saves the edit form with `changes` and everything else untouched. */
export function editCapsule(context, id, changes) {
  const untouched = { ...getCapsule(context, id), stock: undefined, photo: { kind: 'unchanged' } };
  return updateCapsule(context, id, { ...untouched, ...changes });
}

export function pickNewPhoto({ platform }, ...bytes) {
  return { kind: 'new', path: platform.writePickedFile(Uint8Array.of(...bytes), 'jpg') };
}

/** The bytes that an image component would load from the capsule's URI. */
export function readPhoto({ platform }, { photoUri }) {
  return photoUri && [...platform.files.get(photoUri.replace('file://', ''))];
}

/** The paths of all files below `directory`, by default those of all stored photos. */
export function listFiles({ platform }, directory = platform.fileSystem.documentDirectory) {
  return [...platform.files]
    .filter(([path, bytes]) => bytes && path.startsWith(`${directory}/`))
    .map(([path]) => path);
}

export function listActiveNames(context) {
  return loadCapsules(context)
    .filter((capsule) => capsule.status === 'active')
    .map((capsule) => capsule.name);
}

/** Every row of every table, by table name. */
export function dumpDatabase(database) {
  const tables = database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.execute(`SELECT * FROM ${name}`)]),
  );
}

/** All that a backup carries: the user's rows, in the order in which they apply, and photo bytes. */
export function dumpUserData(context) {
  const { capsules, cupLogs, restocks, ratings, settings } = dumpDatabase(context.database);
  const directory = getPhotoDirectory(context);
  const sortedCapsules = capsules.sort((a, b) => (a.id < b.id ? -1 : 1));
  const photos = sortedCapsules.map(
    ({ photoPath }) => photoPath && context.platform.files.get(`${directory}/${photoPath}`),
  );
  return { capsules: sortedCapsules, cupLogs, restocks, ratings, settings, photos };
}
