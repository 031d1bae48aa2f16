import { SALES_LEAD } from '../people';

export const hingePin = {
  daysAgo: 520,
  fields: {
    name: { en: 'Hinge pin unit price', ja: 'ヒンジピン 単価改定' },
    partnerName: { en: 'Shirasagi Electric', ja: '白鷺電機株式会社' },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per 100 pieces, before tax', ja: '100個あたり・税抜' },
  },
  events: [
    {
      daysAgo: 520,
      time: '10:00',
      type: 'offer',
      amountYen: 5400,
      contactChannel: 'meeting',
      body: {
        en: 'Asked for an increase to cover the higher price of wire rod.',
        ja: '線材の値上がりを受け、単価の改定を申し入れた。',
      },
      attachments: [
        {
          name: { en: 'quote.pdf', ja: '御見積書.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
    {
      daysAgo: 506,
      time: '16:20',
      type: 'reply',
      amountYen: 5000,
      contactChannel: 'email',
      body: {
        en: 'Their budget allows about 4%.',
        ja: '予算上、4%程度が上限との回答。',
      },
    },
    {
      daysAgo: 499,
      time: '11:00',
      type: 'reOffer',
      amountYen: 5150,
      contactChannel: 'phone',
      body: {
        en: 'Offered a lower price for lots of 5,000 or more.',
        ja: '発注ロット5,000個以上を条件に再提示した。',
      },
    },
  ],
  agreement: {
    daysAgo: 492,
    effectiveAfterDays: 28,
    theirConfirmer: { en: 'Yui Hoshino', ja: '星野 結衣' },
    terms: [
      {
        itemName: { en: 'Hinge pin HP-20', ja: 'ヒンジピン HP-20' },
        before: { en: '¥4,800 per 100', ja: '100個 4,800円' },
        after: { en: '¥5,150 per 100', ja: '100個 5,150円' },
        amountYen: 5150,
      },
    ],
  },
  ending: {
    daysAgo: 101,
    action: 'close',
    reason: {
      en: 'The part went out of production.',
      ja: '当該部品の生産終了のため。',
    },
  },
};
