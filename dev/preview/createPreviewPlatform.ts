import type { SqlJsStatic } from 'sql.js';

import { updateSettingsRow } from '../../src/database/settings';
import type { Platform } from '../../src/platform';
import type { Database, SqlValue } from '../../src/platform/database';
import type { ZipArchiver } from '../../src/platform/files';
import { openServiceContext } from '../../src/services/context';
import { createFakeBilling, type FakeBilling } from '../billing.fake';
import { createFakeNotifications, type FakeNotifications } from '../platform/notifications.fake';
import { createFakeZipArchiver } from '../platform/zipArchiver.fake';
import { insertSampleData } from '../sampleData';
import { SCENARIOS, type Scenario } from '../scenarios';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDevice } from './browserDevice';
import { createBrowserFiles } from './browserFiles';
import { getOutcome, OUTCOME_NAMES, setOutcome, type OutcomeName } from './outcomes';
import { clearStorage, openStorage } from './storage';

const SLOW_ARCHIVE_MS = 10_000;

export interface PreviewPlatform extends Platform {
  billing: FakeBilling;
  notifications: FakeNotifications;
}

/** Makes a boolean property of a stand-in read and write an outcome. */
function bindFlag(name: OutcomeName, trueValue: string): PropertyDescriptor {
  return {
    get: () => getOutcome(name) === trueValue,
    set: (isTrue: boolean) => setOutcome(name, isTrue ? trueValue : ''),
  };
}

function openFailingDatabase(database: Database): Database {
  if (getOutcome('database') === 'unopenable')
    throw new Error('Outcome "database" is "unopenable"');
  return {
    ...database,
    execute<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      const outcome = getOutcome('database');
      if (outcome === 'newer' && sql === 'PRAGMA user_version')
        return [{ user_version: 999 } as Row];
      const shouldFail =
        (outcome === 'failingWrites' && sql === 'COMMIT') ||
        (outcome === 'failingReads' && sql.includes('FROM cupLogs'));
      if (shouldFail) throw new Error(`Outcome "database" is "${outcome}"`);
      return database.execute(sql, parameters);
    },
  };
}

function delayZipArchiver(zipArchiver: ZipArchiver): ZipArchiver {
  return {
    ...zipArchiver,
    async listEntries(zipPath) {
      if (getOutcome('archive') === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_ARCHIVE_MS));
      return zipArchiver.listEntries(zipPath);
    },
  };
}

function loadScenario(platform: Platform, scenario: Scenario): void {
  const data = scenario.buildData(platform.device.getTime());
  const result = openServiceContext(platform);
  if (!data || result.status !== 'ready') return;
  insertSampleData(result.context.database, data);
  updateSettingsRow(result.context.database, { unlocked: scenario.isUnlocked === true });
  setOutcome('purchase', scenario.isUnlocked ? 'owned' : 'notOwned');
  setOutcome('notifications', 'on');
}

/** `?scenario=` replaces the stored data, and each outcome can be set by a parameter of its name. */
export async function createPreviewPlatform(sqlJs: SqlJsStatic): Promise<PreviewPlatform> {
  const parameters = new URLSearchParams(location.search);
  const scenario = SCENARIOS[parameters.get('scenario') ?? ''];
  if (scenario) await clearStorage();
  const { database, files } = await openStorage(sqlJs);

  const platform: PreviewPlatform = {
    openDatabase: () => openFailingDatabase(database),
    device: browserDevice,
    ...createBrowserFiles(files),
    zipArchiver: delayZipArchiver(createFakeZipArchiver(files)),
    notifications: Object.defineProperties(createFakeNotifications(browserDevice.getTime), {
      isPermitted: bindFlag('notifications', 'on'),
      promptAnswer: { get: () => getOutcome('prompt') },
    }),
    billing: Object.defineProperties(createFakeBilling(), {
      isOwned: bindFlag('purchase', 'owned'),
      behavior: { get: () => getOutcome('store') },
    }),
    DatePicker: BrowserDatePicker,
  };

  if (scenario) loadScenario(platform, scenario);
  for (const name of OUTCOME_NAMES) {
    const value = parameters.get(name);
    if (value !== null) setOutcome(name, value);
  }
  // Without the parameters, a reload keeps what was changed since.
  history.replaceState(null, '', location.pathname);
  return platform;
}
