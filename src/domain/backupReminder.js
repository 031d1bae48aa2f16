import { DAY_MS, getCurrentDate, getWallClock } from './time';

const REMINDER_INTERVAL_MS = 30 * DAY_MS;

/** Calendar days since the last backup, or null if there has been none. */
export function getBackupAgeDays({ lastBackupAt }, clock) {
  if (lastBackupAt === null) {
    return null;
  }
  const { date: backupDate } = getWallClock({
    epochMs: lastBackupAt,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(lastBackupAt),
  });
  const ageMs = Date.parse(getCurrentDate(clock)) - Date.parse(backupDate);
  return Math.max(0, ageMs / DAY_MS);
}

/** Due 30 days after the first change that no backup holds, or a dismissal. */
export function isBackupReminderDue(settings, clock) {
  if (settings.firstChangeSinceBackupAt === null) {
    return false;
  }
  const intervalStart = Math.max(
    settings.firstChangeSinceBackupAt,
    settings.backupReminderDismissedAt ?? 0,
  );
  return clock.getCurrentTime() - intervalStart >= REMINDER_INTERVAL_MS;
}
