const TAB_BY_STATUS = {
  proposal: 'inDiscussion',
  negotiating: 'inDiscussion',
  agreed: 'agreed',
  closed: 'closed',
  cancelled: 'closed',
  withdrawn: 'closed',
};

export const CASE_TABS = ['inDiscussion', 'agreed', 'closed'];

export const STATUS_BY_END_ACTION = {
  close: 'closed',
  cancel: 'cancelled',
  withdraw: 'withdrawn',
};

export function getCaseTab(status) {
  return TAB_BY_STATUS[status];
}

export function isTerminalStatus(status) {
  return getCaseTab(status) !== 'inDiscussion';
}

/** The status as users read it: a closed case says whether it was agreed. */
export function getDisplayStatus({ status, hasAgreement }) {
  if (status !== 'closed') {
    return status;
  }
  return hasAgreement ? 'closedWithAgreement' : 'closedWithoutAgreement';
}

/** The only automatic transition: an effective offer starts the negotiation. */
export function getStatusAfterEvent(status, entries) {
  const hasOffer = entries.some(
    entry => entry.type === 'offer' && !entry.isVoid,
  );
  return status === 'proposal' && hasOffer ? 'negotiating' : status;
}
