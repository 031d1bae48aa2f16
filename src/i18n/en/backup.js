export const backup = {
  title: 'Create backup',
  age: {
    never: 'No backup yet',
    today: 'Last backup today',
    days_one: 'Last backup {{count}} day ago',
    days_other: 'Last backup {{count}} days ago',
  },
  reminderAction: 'Back up your records now',
  dismissReminder: 'Dismiss the backup reminder',
  contentTitle: 'Everything in one file',
  contentHint:
    'All cases, events, agreements and attachments. You choose where to keep it.',
  protect: 'Protect with a password',
  protectHint: 'AES-256 encryption',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  passwordConfirmation: 'Password again',
  passwordWarning:
    'Keep the password somewhere safe. Without it, nobody can open this backup.',
  unprotectedWarning:
    'Anyone who gets this file can read every record in it, internal checks included.',
  creating: 'Creating the backup',
  createFailed: 'The backup wasn’t created',
  saveFailed: 'The backup wasn’t saved',
  encrypted: 'Password protected',
  notEncrypted: 'No password',
  unsaved: {
    title: 'Not saved yet',
    message:
      'The backup is ready. It protects your records only once you save it outside Oriai.',
    action: 'Choose where to save',
  },
  saved: {
    title: 'Backup saved',
    message: 'Keep a copy somewhere other than this phone.',
    action: 'Done',
  },
  missingTitle_one: '{{count}} file is missing',
  missingTitle_other: '{{count}} files are missing',
  missingMessage:
    'What is no longer on this device can’t be backed up. Everything else can.',
  moreMissing: 'and {{hiddenCount}} more',
  backUpRest: 'Back up the rest',
};

export const restore = {
  title: 'Restore from backup',
  introTitle: 'Bring your records back',
  introMessage: 'Nothing on this device changes until you confirm.',
  step: {
    choose: {
      title: 'Choose the file',
      hint: 'Its name starts with “Oriai-backup”',
    },
    check: {
      title: 'See what it holds',
      hint: 'Every file in it is checked first',
    },
    replace: {
      title: 'Replace everything at once',
      hint: 'A backup isn’t merged with current records',
    },
  },
  choose: 'Choose a backup file',
  refused: 'This file can’t be restored',
  passwordHint: 'The one you set when you created this backup',
  open: 'Open backup',
  checking: 'Checking the backup',
  restoring: 'Restoring your records',
  verified: 'The backup is intact',
  createdAt: 'Created {{dateTime}}',
  inBackup: 'In the backup',
  onDevice: 'On this device',
  unreadable:
    'The current records can’t be read. Their files are kept on the device.',
  missingFiles_one:
    '{{count}} file was already missing when this backup was made.',
  missingFiles_other:
    '{{count}} files were already missing when this backup was made.',
  replaceWarning:
    'Restoring replaces everything on this device. Whatever isn’t in the backup will be lost.',
  backUpFirst: 'Back up this device first',
  restore: 'Restore this backup',
  confirmTitle: 'Replace all records on this device?',
  confirmMessage: 'The backup takes their place. This can’t be undone.',
  replace: 'Replace and restore',
  commitFailed: 'Nothing was restored or changed',
  done: 'Backup restored',
};

export const databaseError = {
  unreadable: {
    title: 'Your records can’t be opened',
    message:
      'Oriai has left them untouched. Try again, and if that doesn’t help, restore a backup.',
  },
  newerDatabase: {
    title: 'Update Oriai to open your records',
    message:
      'They were saved by a newer version of the app, and have been left untouched.',
  },
  storageFull: {
    title: 'This device is out of storage',
    message: 'Your records are unchanged. Free some space, then try again.',
  },
};
