import { parseFormValues } from '../domain/fieldSchemas';
import { preferencesSchema } from '../domain/settings';
import { setSettings } from '../storage/settingsRepository';

export async function updatePreferences({ database }, values) {
  const preferences = parseFormValues(preferencesSchema, values);
  await database.runTransaction(transaction =>
    setSettings(transaction, preferences),
  );
}

export function dismissBackupReminder({ database, platform }) {
  return database.runTransaction(transaction =>
    setSettings(transaction, {
      backupReminderDismissedAt: platform.clock.getCurrentTime(),
    }),
  );
}
