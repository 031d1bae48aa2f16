import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  getBackupAgeDays,
  isBackupReminderDue,
} from '../domain/backupReminder';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { dismissBackupReminder, updatePreferences } from '../services/settings';
import { getSettings } from '../storage/settingsRepository';
import { useDataStore } from './useDataStore';
import { usePlatform } from './usePlatform';
import { useServiceMutation } from './useServiceMutation';

export const SETTINGS_KEY = ['settings'];

export function useSettingsQuery() {
  const dataStore = useDataStore();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => getSettings(dataStore.database),
    enabled: dataStore !== null,
    // The root shows a failure, and a retry from below would unmount its cause.
    retryOnMount: false,
  });
}

/** The defaults apply only while the database is opening or unreadable. */
export function useSettings() {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useBackupStatus() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const settings = useSettings();
  const ageDays = getBackupAgeDays(settings, clock);
  return {
    ageText: describeBackupAge(t, ageDays),
    isCurrent: ageDays !== null && settings.firstChangeSinceBackupAt === null,
    isReminderDue: isBackupReminderDue(settings, clock),
  };
}

function describeBackupAge(t, ageDays) {
  if (ageDays === null) {
    return t('backup.age.never');
  }
  return ageDays === 0
    ? t('backup.age.today')
    : t('backup.age.days', { count: ageDays });
}

export function useUpdatePreferences() {
  return useServiceMutation(updatePreferences, SETTINGS_KEY);
}

export function useDismissBackupReminder() {
  return useServiceMutation(dismissBackupReminder, SETTINGS_KEY);
}
