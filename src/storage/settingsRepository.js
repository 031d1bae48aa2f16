import { DEFAULT_SETTINGS } from '../domain/settings';
import { replaceRow } from './sql';

export async function getSettings(executor) {
  const rows = await executor.execute('SELECT * FROM settings');
  const settings = { ...DEFAULT_SETTINGS };
  for (const { name, valueJson } of rows) {
    settings[name] = JSON.parse(valueJson);
  }
  return settings;
}

export async function setSettings(transaction, settings) {
  for (const [name, value] of Object.entries(settings)) {
    await replaceRow(transaction, 'settings', {
      name,
      valueJson: JSON.stringify(value),
    });
  }
}

/** Starts the backup reminder's interval, unless it is already running. */
export function markChangedSinceBackup(transaction, epochMs) {
  return transaction.execute(
    `INSERT INTO settings VALUES ('firstChangeSinceBackupAt', ?)
     ON CONFLICT DO UPDATE SET valueJson = excluded.valueJson
     WHERE valueJson = 'null'`,
    [JSON.stringify(epochMs)],
  );
}

/** Records that the backup made at `createdAt` holds all of the data. */
export function markBackedUp(transaction, createdAt) {
  return setSettings(transaction, {
    lastBackupAt: createdAt,
    firstChangeSinceBackupAt: null,
  });
}
