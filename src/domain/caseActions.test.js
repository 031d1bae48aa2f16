import { getBlockedReasons, isActionAllowed } from './caseActions';

const ACTIONS = [
  'addEvent',
  'edit',
  'markAgreed',
  'close',
  'cancel',
  'withdraw',
  'renegotiate',
  'delete',
];

describe('isActionAllowed', () => {
  it.each([
    ['proposal', ['addEvent', 'edit', 'close', 'cancel', 'withdraw']],
    [
      'negotiating',
      ['addEvent', 'edit', 'markAgreed', 'close', 'cancel', 'withdraw'],
    ],
    ['agreed', ['close', 'renegotiate']],
    ['closed', ['renegotiate']],
    ['cancelled', ['renegotiate']],
    ['withdrawn', ['renegotiate']],
  ])(
    'allows a case with events in status %s only %j',
    (status, expectedActions) => {
      const allowedActions = ACTIONS.filter(action =>
        isActionAllowed(action, { status, eventCount: 1 }),
      );

      expect(allowedActions).toEqual(expectedActions);
    },
  );

  it('allows deleting a proposal without events', () => {
    expect(
      isActionAllowed('delete', { status: 'proposal', eventCount: 0 }),
    ).toBe(true);
  });
});

describe('getBlockedReasons', () => {
  it.each([
    ['markAgreed', 'proposal', 0, ['isProposal', 'hasNoOffer']],
    ['markAgreed', 'agreed', 1, ['isAgreed']],
    ['cancel', 'agreed', 1, ['isAgreed']],
    ['close', 'withdrawn', 1, ['hasEnded']],
    ['renegotiate', 'negotiating', 1, ['isInDiscussion']],
    ['delete', 'proposal', 1, ['hasEvents']],
    ['delete', 'cancelled', 0, ['hasEnded']],
    ['delete', 'agreed', 1, ['isAgreed', 'hasEvents']],
  ])(
    'blocks %s in status %s with %i events for %j',
    (action, status, eventCount, expectedReasons) => {
      expect(getBlockedReasons(action, { status, eventCount })).toEqual(
        expectedReasons,
      );
    },
  );
});
