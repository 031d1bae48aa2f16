import {
  getCaseTab,
  getDisplayStatus,
  getStatusAfterEvent,
} from './caseStatus';

describe('getCaseTab', () => {
  it.each([
    ['proposal', 'inDiscussion'],
    ['negotiating', 'inDiscussion'],
    ['agreed', 'agreed'],
    ['closed', 'closed'],
    ['cancelled', 'closed'],
    ['withdrawn', 'closed'],
  ])('lists status %s under %s', (status, expectedTab) => {
    expect(getCaseTab(status)).toBe(expectedTab);
  });
});

describe('getDisplayStatus', () => {
  it.each([
    ['closed', true, 'closedWithAgreement'],
    ['closed', false, 'closedWithoutAgreement'],
    ['agreed', true, 'agreed'],
    ['cancelled', false, 'cancelled'],
  ])(
    'shows %s with hasAgreement %s as %s',
    (status, hasAgreement, expectedStatus) => {
      expect(getDisplayStatus({ status, hasAgreement })).toBe(expectedStatus);
    },
  );
});

describe('getStatusAfterEvent', () => {
  it('starts the negotiation at an offer', () => {
    expect(
      getStatusAfterEvent('proposal', [{ type: 'offer', isVoid: false }]),
    ).toBe('negotiating');
  });

  it.each(['reply', 'reOffer', 'internalCheck', 'note'])(
    'keeps a proposal after an event of type %s',
    type => {
      expect(getStatusAfterEvent('proposal', [{ type, isVoid: false }])).toBe(
        'proposal',
      );
    },
  );

  it.each(['proposal', 'negotiating'])(
    'keeps status %s when the only offer is void',
    status => {
      expect(
        getStatusAfterEvent(status, [{ type: 'offer', isVoid: true }]),
      ).toBe(status);
    },
  );
});
