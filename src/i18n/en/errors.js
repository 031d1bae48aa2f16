// Keyed by the error codes of the schemas and of AppError.
export const errors = {
  tooLong: 'Shorten this text',
  dateRequired: 'Choose a date',
  choiceRequired: 'Choose one',
  caseNameRequired: 'Enter a case name',
  partnerNameRequired: 'Enter the trading partner',
  personInChargeRequired: 'Enter the person in charge',
  tooFarInFuture: 'Choose a time no more than 24 hours from now',
  offerBodyRequired: 'Describe what was offered',
  correctionTargetRequired: 'Choose the event to correct',
  correctionReasonRequired: 'Enter the reason for the correction',
  correctionUnchanged:
    'Nothing differs from this event yet. Change a value below',
  termRequired: 'Enter at least one term',
  tooManyTerms: 'An agreement holds up to 100 terms',
  itemNameRequired: 'Enter an item name',
  agreementInFuture: 'The agreement date can’t be in the future',
  ourConfirmerRequired: 'Enter our confirmer',
  theirConfirmerRequired: 'Enter their confirmer',

  amountFraction:
    'Whole yen only. For a fraction of a yen, record the price per 100 pieces',
  amountNegative: 'An amount can’t be negative. Enter the price itself',
  amountGrouping: 'Check the commas: they go every three digits',
  amountTooLarge: 'The most you can record is ¥999,999,999,999',
  amountAmbiguous: 'This could mean two amounts. Write out every digit',
  amountRange: 'Enter one amount, and describe the range in words',
  amountUnreadable: 'Enter only the amount, such as 48,500 or 120万',

  tooManyAttachments: 'An event holds up to 20 files',
  attachmentNotCopied: 'Remove the files that couldn’t be attached',
  fileTooLarge: 'The file is larger than 50 MB',
  copyFailed: 'The file couldn’t be read. Try picking it again',
  attachmentMissing: 'The attachment “{{name}}” is no longer on this device',
  noViewer: 'No app on this device opens this type of file',

  passwordRequired: 'Enter a password',
  passwordTooShort: 'Use at least 8 characters',
  passwordMismatch: 'The two passwords don’t match',
  wrongPassword: 'That password doesn’t open this backup',
  insufficientSpace:
    'This needs {{requiredSize}} of free space, and the device has {{freeSize}}. Free some space and try again.',
  invalidArchive:
    'The file is incomplete, or isn’t a zip. Copy the backup to this device again and retry.',
  foreignArchive:
    'This zip isn’t an Oriai backup. A backup’s name starts with “Oriai-backup”.',
  damagedBackup:
    'The contents of this backup are damaged. Try another copy, or an earlier backup.',
  newerBackup:
    'This backup is from a newer version of Oriai. Update the app, then restore it.',
  unsafeArchivePath:
    'This file points outside Oriai’s own storage, which a genuine backup never does. Choose another.',
  unreadableDatabase:
    'The records on this device are partly damaged. Export what you need as PDF, then restore a backup.',

  invalidInput: 'Some entries aren’t valid. Check them and try again',
  actionBlocked: 'The status of this case no longer allows that',
  caseNotFound: 'This case no longer exists',
  storageFull: 'This device is out of storage. Free some space and try again',
  pdfTimeout: 'Creating the PDF took too long. Try again',
  unexpected: 'The device reported “{{message}}”. Try again.',
};
