export const eventForm = {
  event: {
    title: 'Add event',
    save: 'Save event',
    confirmTitle: 'Save this event permanently?',
    confirmMessage:
      'A saved event can’t be edited or deleted. To fix a mistake later, you add a correction.',
    saved: 'Event saved',
    saveFailed: 'The event wasn’t saved',
  },
  correction: {
    title: 'Correct event',
    save: 'Save correction',
    confirmTitle: 'Save this correction permanently?',
    confirmMessage:
      'The original stays visible beside it. A saved correction can’t be edited or deleted.',
    saved: 'Correction saved',
    saveFailed: 'The correction wasn’t saved',
  },
  date: 'Date',
  time: 'Time',
  otherZone: 'In {{offset}}, as first entered',
  summaryLabel: 'Event',
  addContact: 'Add contact method and attendees',
  attendeesPlaceholder: 'Who took part, on both sides',
  difference: {
    us: {
      above: '{{difference}} above our previous {{previous}}',
      below: '{{difference}} below our previous {{previous}}',
      same: 'The same as our previous amount',
    },
    counterparty: {
      above: '{{difference}} above their previous {{previous}}',
      below: '{{difference}} below their previous {{previous}}',
      same: 'The same as their previous amount',
    },
  },
  target: 'Event to correct',
  chooseTarget: 'Which event needs correcting?',
  voidHint: 'It stays visible, struck through, and counts in no figure',
  reasonPlaceholder: 'What was wrong',
  replaceTitle: 'Replace what you typed?',
  replaceMessage:
    'A correction starts from the values of No. {{seq}}, in place of the amount and details now in the form.',
  replace: 'Replace',
};

export const eventDetail = {
  title: 'Event No. {{seq}}',
  untitled: 'Event',
  correct: 'Correct this event',
  history: 'Correction history',
  original: 'Original · No. {{seq}}',
  correction: 'Correction · No. {{seq}}',
  voided: 'Marked as entered by mistake',
  unvoided: 'No longer marked as entered by mistake',
  fileAdded: 'Added {{name}}',
  fileSuperseded: 'Superseded {{name}}',
  fileReinstated: 'Reinstated {{name}}',
};

export const attachments = {
  attach: 'Attach files',
  remove: 'Remove {{name}}',
  namesPrinted: 'File names are listed in the partner’s copy',
  copying: 'Copying files',
  attachFailed: 'No file was attached',
  copyFailed: '“{{name}}” wasn’t attached',
  openFailed: 'The file couldn’t be opened',
  earlier: 'Earlier attachments',
  earlierHint:
    'Tick a wrong file to mark it superseded. It stays stored, and is left out of the partner’s copy.',
  supersede: 'Mark {{name}} superseded',
  lowStorageTitle: 'Storage is almost full',
  lowStorageMessage:
    'Only {{freeSpace}} is free on this device, so copying the files may fail. Free some space first if you can.',
  attachAnyway: 'Attach anyway',
  missingTitle: 'This file is missing',
  missingMessage:
    'Its name and recorded time stay in the record, but the file is no longer on this device. A backup made before it went missing still holds it.',
};
