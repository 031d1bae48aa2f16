import { PURCHASING_LEAD } from '../people';

export const cartonPrice = {
  daysAgo: 150,
  fields: {
    name: {
      en: 'Shipping carton volume discount',
      ja: '梱包用段ボール 数量値引き',
    },
    partnerName: { en: 'Komorebi Packaging', ja: 'こもれび紙器株式会社' },
    personInCharge: PURCHASING_LEAD,
    priceBasis: { en: 'per 1,000 cartons', ja: '1,000枚あたり' },
  },
  events: [
    {
      daysAgo: 150,
      time: '10:00',
      type: 'offer',
      amountYen: 82_000,
      contactChannel: 'email',
      body: {
        en: 'Asked for a discount in return for ordering quarterly.',
        ja: '四半期ごとの一括発注を条件に、値引きを打診した。',
      },
    },
    {
      daysAgo: 136,
      time: '14:15',
      type: 'reply',
      amountYen: 88_000,
      contactChannel: 'phone',
      body: {
        en: 'The cost of paper leaves no room for a discount.',
        ja: '原紙の高騰により、値引きは困難との回答。',
      },
    },
  ],
  ending: {
    daysAgo: 123,
    action: 'close',
    reason: {
      en: 'We continue at the current price.',
      ja: '現行価格で取引を継続することとした。',
    },
  },
};
