import {
  createFixedClock,
  createLosAngelesClock,
  parseTokyoTime,
} from '../../test/domainBuilders';
import { getBackupAgeDays, isBackupReminderDue } from './backupReminder';
import { DEFAULT_SETTINGS } from './settings';

const clock = createFixedClock('2027-01-31T08:00+09:00');

describe('getBackupAgeDays', () => {
  it('is null before the first backup', () => {
    expect(getBackupAgeDays(DEFAULT_SETTINGS, clock)).toBeNull();
  });

  it.each([
    ['2027-01-31T00:00', 0],
    ['2027-01-30T23:59', 1],
    ['2026-12-31T12:00', 31],
  ])('counts local calendar days since %s', (wallClock, expectedDays) => {
    expect(
      getBackupAgeDays({ lastBackupAt: parseTokyoTime(wallClock) }, clock),
    ).toBe(expectedDays);
  });

  it('is 0 after the device clock was set back', () => {
    expect(
      getBackupAgeDays(
        { lastBackupAt: parseTokyoTime('2027-02-05T08:00') },
        clock,
      ),
    ).toBe(0);
  });

  it('counts whole days across a daylight saving change', () => {
    const settings = { lastBackupAt: Date.parse('2027-03-13T23:30-08:00') };

    expect(
      getBackupAgeDays(
        settings,
        createLosAngelesClock('2027-03-15T00:10-07:00'),
      ),
    ).toBe(2);
  });
});

describe('isBackupReminderDue on 31 January at 08:00', () => {
  it('is false when nothing changed since an old backup', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      lastBackupAt: parseTokyoTime('2026-01-01T08:00'),
    };

    expect(isBackupReminderDue(settings, clock)).toBe(false);
  });

  it.each([
    [false, '2027-01-01T08:01'],
    [true, '2027-01-01T08:00'],
  ])('is %s after a first change at %s', (expectedIsDue, wallClock) => {
    const settings = {
      ...DEFAULT_SETTINGS,
      firstChangeSinceBackupAt: parseTokyoTime(wallClock),
    };

    expect(isBackupReminderDue(settings, clock)).toBe(expectedIsDue);
  });

  it.each([
    [false, '2027-01-01T08:01'],
    [true, '2027-01-01T08:00'],
  ])('is %s after a dismissal at %s', (expectedIsDue, wallClock) => {
    const settings = {
      firstChangeSinceBackupAt: parseTokyoTime('2026-10-01T08:00'),
      backupReminderDismissedAt: parseTokyoTime(wallClock),
    };

    expect(isBackupReminderDue(settings, clock)).toBe(expectedIsDue);
  });
});
