import { SALES_LEAD } from '../people';

export const rushOrderFee = {
  daysAgo: 214,
  fields: {
    name: { en: 'Rush order fee', ja: '特急対応費の新設' },
    partnerName: { en: 'Nagisa Marine Equipment', ja: '渚舶用機器株式会社' },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per order', ja: '1件あたり' },
  },
  events: [
    {
      daysAgo: 214,
      time: '11:00',
      type: 'offer',
      amountYen: 30_000,
      contactChannel: 'email',
      body: {
        en: 'Proposed a fee for orders due within three working days.',
        ja: '納期3営業日以内の注文について、特急対応費を提案した。',
      },
    },
    {
      daysAgo: 205,
      time: '09:40',
      type: 'reply',
      contactChannel: 'phone',
      body: {
        en: 'They would rather send a monthly forecast.',
        ja: '費用負担に代えて、毎月内示を出したいとの回答。',
      },
    },
  ],
  ending: {
    daysAgo: 165,
    action: 'withdraw',
    reason: {
      en: 'Rush orders stopped once the forecasts began.',
      ja: '内示の運用開始により、特急注文がなくなったため。',
    },
  },
};
