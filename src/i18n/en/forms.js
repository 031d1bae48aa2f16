export const caseForm = {
  newTitle: 'New case',
  create: 'Create case',
  save: 'Save changes',
  created: 'Case #{{caseNumber}} created',
  saved: 'Changes saved',
  saveFailed: 'The case wasn’t saved',
  memoPlaceholder: 'Background for your own reference',
  addPriceBasis: 'Add a price basis',
  priceBasisPlaceholder: 'per 100 pieces, before tax',
  priceBasisHint: 'Shown with the amounts, in the partner’s copy too',
  editNotice: 'Each change is kept in the case history',
  leaveTitle: 'Discard your changes?',
  leaveMessage: 'What you typed here hasn’t been saved.',
};

export const agreementForm = {
  term: 'Term {{termNumber}}',
  addTerm: 'Add term',
  removeTerm: 'Remove term {{termNumber}}',
  removeTitle: 'Remove term {{termNumber}}?',
  removeMessage: 'What you typed in it will be lost.',
  remove: 'Remove',
  copyTerms: 'Copy the items of #{{caseNumber}}',
  copyTermsHint: 'Each old “after” becomes the new “before”',
  namePlaceholder: 'Name',
  addEffectiveOn: 'Add an effective date',
  termReason: 'Term {{termNumber}}: {{reason}}',
  moreReasons: '{{reason}} (and {{hiddenCount}} more)',
  confirm: 'Confirm agreement',
  reviewTitle: 'Record this agreement?',
  reviewMessage:
    'These terms can never be changed. The case becomes read-only: events, corrections and attachments end here.',
  earlyDate:
    'The agreement date is before the last offer or reply, of {{date}}.',
  saved: 'Agreement recorded',
  saveFailed: 'The agreement wasn’t saved',
};

export const draft = {
  title: {
    event: 'Unfinished event',
    agreement: 'Unfinished agreement',
  },
  editedAt: 'Draft from {{dateTime}}',
  resume: 'Resume',
  leaveTitle: 'Keep this as a draft?',
  keep: 'Keep draft',
  keepHint: 'Resume it later from the case',
  discard: 'Discard draft',
  discardHint: 'What you entered here is deleted',
  discardTitle: 'Discard this draft?',
  discardMessage: 'Everything in it is deleted. Saved events aren’t affected.',
  existsTitle: 'This case has an unfinished event',
  existsMessage: 'A draft isn’t part of the record until you save it.',
  resumeDraft: 'Resume the draft',
  resumeHint: 'Finish it and save it first',
  startNew: {
    title: 'Discard it and start again',
    hint: 'The draft and its files are deleted',
  },
  continueWithout: {
    title: 'Continue without it',
    hint: 'The draft is deleted once you confirm',
  },
  saveFailed: 'The draft wasn’t saved',
  discardFailed: 'The draft wasn’t discarded',
};
