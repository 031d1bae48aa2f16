import { SALES_LEAD } from '../people';

export const maintenanceContract = {
  daysAgo: 25,
  fields: {
    name: { en: 'Annual maintenance contract', ja: '年間保守契約' },
    partnerName: { en: 'Minase Foods', ja: '水瀬フーズ' },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per year, before tax', ja: '年額・税抜' },
    memo: {
      en: 'Count last year’s call-outs before quoting.',
      ja: '見積の前に、昨年の緊急対応件数を集計する。',
    },
  },
  events: [],
};
