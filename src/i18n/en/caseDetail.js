export const caseDetail = {
  untitled: 'Case',
  started: 'Started {{date}}',
  ourLatest: 'Our latest',
  theirLatest: 'Their latest',
  difference: 'Difference',
  readOnly: 'This case is read-only',
  offerNeeded:
    'An offer is needed. The case stays a proposal until you record one, from either side.',
  sourceTerms: 'Agreed in #{{caseNumber}}',
  history: 'Case history',
};

export const chart = {
  title: 'Amount trend',
  sideSummary_one: '{{speaker}}: {{count}} amount, {{firstAmount}}',
  sideSummary_other:
    '{{speaker}}: {{count}} amounts, from {{firstAmount}} to {{lastAmount}}',
};

export const timeline = {
  title: 'Timeline',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  jumpToLatest: 'Jump to latest',
  original: 'original',
  originalValue: 'originally {{value}}',
  recordedAt: 'Recorded {{dateTime}}',
  reason: 'Reason: {{reason}}',
  replacedBy: 'Replaced by No. {{seq}}',
  correctedLink: 'Corrected · see No. {{seq}}',
  voidLink: 'Entered by mistake · see No. {{seq}}',
  correctsLink: 'Corrects No. {{seq}}',
  voidsLink: 'Voids No. {{seq}}',
  empty: {
    title: 'No events yet',
    message: 'Record the first offer to start negotiating.',
  },
  endedEmpty: {
    title: 'No events',
    message: 'This case ended before anything was recorded.',
  },
};

export const caseActions = {
  more: 'More actions',
  blockedLabel: '{{title}}, unavailable',
  addOffer: 'Add an offer',
  addEvent: {
    title: 'Add event',
  },
  exportPdf: {
    title: 'Export PDF',
  },
  edit: {
    title: 'Edit case',
  },
  markAgreed: {
    title: 'Mark agreed',
    blocked: 'Can’t mark agreed yet',
  },
  close: {
    title: 'Close case',
    hint: 'End it without an agreement',
    hint_agreed: 'Move it to Closed, with its agreed terms',
    question: 'Close this case?',
    blocked: 'Can’t close this case',
    done: 'Case closed',
  },
  cancel: {
    title: 'Cancel case',
    hint: 'The negotiation was called off',
    question: 'Cancel this case?',
    blocked: 'Can’t cancel this case',
    done: 'Case cancelled',
  },
  withdraw: {
    title: 'Withdraw case',
    hint: 'The proposal was taken back',
    question: 'Withdraw this case?',
    blocked: 'Can’t withdraw this case',
    done: 'Case withdrawn',
  },
  endMessage:
    'It ends without an agreement and becomes read-only for good. Its record stays, any draft is deleted, and you can renegotiate from it.',
  endMessage_agreed:
    'It moves to Closed for good. Its agreed terms and its record stay as they are.',
  endReason: 'Reason',
  renegotiate: {
    title: 'Duplicate and renegotiate',
    shortTitle: 'Renegotiate',
    blocked: 'Can’t renegotiate yet',
  },
  delete: {
    title: 'Delete case',
    question: 'Delete this case?',
    message:
      'The case and any draft in it are removed for good. The number #{{caseNumber}} won’t be used again.',
    blocked: 'Can’t delete this case',
    done: 'Case #{{caseNumber}} deleted',
  },
  reason: {
    isProposal: 'The case is still a proposal',
    hasNoOffer: 'No offer has been recorded',
    isInDiscussion: 'The case is still in discussion',
    isAgreed: 'The case is already agreed',
    hasEnded: 'The case has already ended',
    hasEvents: 'The case has events, which are kept permanently',
  },
};

export const pdfPreview = {
  title: 'PDF preview',
  audienceQuestion: 'Who is this copy for?',
  audience: {
    internal: {
      title: 'Our own record',
      hint: 'Everything, including internal checks, notes and corrections',
      banner: 'Our own record',
    },
    partner: {
      title: 'The trading partner',
      hint: 'Offers, replies and agreed terms only',
      banner: 'Partner’s copy · no internal entries',
    },
  },
  internalEntryCount_one: 'includes {{count}} internal entry',
  internalEntryCount_other: 'includes {{count}} internal entries',
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  keepSafe: 'Keep a copy somewhere safe',
  share: 'Share',
  creating: 'Creating the PDF',
  creatingHint: 'A long record can take a little while.',
  exportFailed: 'The PDF couldn’t be created',
  nothingShared: 'Nothing was shared',
  viewFailed: 'The preview can’t be shown',
  viewFailedHint:
    'The PDF itself was created. Use Share to save it, and check it before you send it.',
};
