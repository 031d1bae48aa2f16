export const settings = {
  title: 'Settings',
  storageTitle: 'Stored only on this device',
  storageHint: 'No account, no cloud, no network',
  used: 'Used',
  backupAdvice:
    'If this phone is lost, its records go with it. Keep a backup and important PDFs somewhere safe.',
  companyNameLabel: 'Company name',
  companyNameHint:
    'It names our side in every PDF. Without it, the partner’s copy uses the person in charge.',
  language: 'Language',
  appearance: 'Appearance',
  option: {
    system: 'System',
    ja: '日本語',
    en: 'English',
    light: 'Light',
    dark: 'Dark',
  },
  saveFailed: 'The setting wasn’t saved',
  disclaimer:
    'Oriai keeps a record. It gives no legal judgement, legal advice or negotiation advice, and it is not an electronic signature.',
};

export const spreadsheet = {
  title: 'Export spreadsheet',
  message:
    'A CSV file for Excel. It is an internal record, with memos and internal checks, so keep it from trading partners.',
  cases: {
    title: 'Cases',
    hint: 'One row a case, with its latest amounts',
  },
  events: {
    title: 'Events',
    hint: 'Every event and correction',
  },
  terms: {
    title: 'Agreed terms',
    hint: 'One row a term, before and after',
  },
  progress: 'Exporting {{percent}}%',
  failed: 'The spreadsheet wasn’t exported',
};
