import { DEFAULT_ALERT_DAYS } from '../domain/limits';
import type { Settings } from '../domain/types';
import type { Database } from '../platform/database';
import { selectOne, updateRow, type StoredRow } from './statements';

/** Creates the settings row on the first launch and leaves an existing one unchanged. */
export function ensureSettings(database: Database, currencySymbol: string): void {
  database.execute(
    `INSERT INTO settings (singleton, soundOn, alertsOn, currencySymbol, defaultAlertDays, unlocked)
     VALUES (1, 1, 1, ?, ?, 0) ON CONFLICT DO NOTHING`,
    [currencySymbol, DEFAULT_ALERT_DAYS],
  );
}

export function selectSettings(database: Database): Settings {
  const row = selectOne<StoredRow<Settings>>(database, 'SELECT * FROM settings');
  return {
    soundOn: row.soundOn === 1,
    alertsOn: row.alertsOn === 1,
    currencySymbol: row.currencySymbol,
    defaultAlertDays: row.defaultAlertDays,
    unlocked: row.unlocked === 1,
  };
}

export function updateSettingsRow(database: Database, changes: Partial<Settings>): void {
  updateRow(database, 'settings', changes);
}
