export const caseList = {
  title: 'Cases',
  search: 'Search partner or case name',
  tab: {
    inDiscussion: 'In discussion',
    agreed: 'Agreed',
    closed: 'Closed',
  },
  lastSpeaker: {
    us: 'We spoke last',
    counterparty: 'They spoke last',
  },
  noEvents: 'No events yet',
  firstLaunch: {
    title: 'No cases yet',
    message:
      'Open a case for each price negotiation, then log every offer and reply as it happens.',
    privacy: 'Everything stays on this device',
  },
  emptyTab: {
    inDiscussion: {
      title: 'Nothing in discussion',
      message: 'Open a case when the next negotiation starts.',
    },
    agreed: {
      title: 'No agreed cases',
      message: 'A case moves here when you mark it agreed.',
    },
    closed: {
      title: 'No closed cases',
      message: 'Closed, cancelled and withdrawn cases are kept here.',
    },
  },
  emptyFilter: {
    us: 'We didn’t speak last in any of these cases.',
    counterparty: 'They didn’t speak last in any of these cases.',
  },
  clearFilter: 'Clear the filter',
  noMatches: 'No matching cases',
  searchHint:
    'Try part of a partner or case name, or a case number such as #14.',
  noMatchesInTab: 'No matches in this tab',
  otherTabHint: 'Your search matches cases in another tab.',
  showMatches_one: 'Show {{count}} match in {{tab}}',
  showMatches_other: 'Show {{count}} matches in {{tab}}',
};

export const eventSearch = {
  title: 'Search inside events',
  linkHint: 'Look for “{{searchText}}” in details and file names',
  search: 'Search details and file names',
  prompt: 'Type a word to look for',
  noMatches: 'No matching events',
  scope:
    'This searches the details and file names of every event, as corrected.',
};
