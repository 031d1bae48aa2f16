import { AppError } from './AppError';
import { isTerminalStatus } from './caseStatus';

const CONDITION_BY_REASON = {
  isProposal: ({ status }) => status === 'proposal',
  // An effective offer ends the proposal status, so a proposal has none.
  hasNoOffer: ({ status }) => status === 'proposal',
  isInDiscussion: ({ status }) => !isTerminalStatus(status),
  isAgreed: ({ status }) => status === 'agreed',
  hasEnded: ({ status }) => isTerminalStatus(status) && status !== 'agreed',
  hasEvents: ({ eventCount }) => eventCount > 0,
};

const TERMINAL_REASONS = ['isAgreed', 'hasEnded'];

const REASONS_BY_ACTION = {
  addEvent: TERMINAL_REASONS,
  edit: TERMINAL_REASONS,
  markAgreed: ['isProposal', 'hasNoOffer', ...TERMINAL_REASONS],
  close: ['hasEnded'],
  cancel: TERMINAL_REASONS,
  withdraw: TERMINAL_REASONS,
  renegotiate: ['isInDiscussion'],
  exportPdf: [],
  delete: [...TERMINAL_REASONS, 'hasEvents'],
};

export function getBlockedReasons(action, caseRecord) {
  return REASONS_BY_ACTION[action].filter(reason =>
    CONDITION_BY_REASON[reason](caseRecord),
  );
}

export function isActionAllowed(action, caseRecord) {
  return getBlockedReasons(action, caseRecord).length === 0;
}

export function assertActionAllowed(action, caseRecord) {
  const reasons = getBlockedReasons(action, caseRecord);
  if (reasons.length > 0) {
    throw new AppError(
      'actionBlocked',
      `action ${action} is blocked for case ${caseRecord.id}: ${reasons.join(', ')}`,
    );
  }
}
