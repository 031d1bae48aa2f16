import { SALES_LEAD } from '../people';

export const dieStorage = {
  daysAgo: 186,
  fields: {
    name: { en: 'Die storage fee', ja: '金型保管料' },
    partnerName: {
      en: 'Kitahama Motors Co., Ltd.',
      ja: '北浜モータース株式会社',
    },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per year, 24 dies', ja: '年額・24型分' },
  },
  events: [
    {
      daysAgo: 186,
      time: '13:30',
      type: 'offer',
      amountYen: 432_000,
      contactChannel: 'meeting',
      body: {
        en: 'Asked for storage costs on dies with no order in the past year.',
        ja: '1年以上発注のない金型について、保管料の負担を申し入れた。',
      },
      attachments: [
        {
          name: { en: 'quote.pdf', ja: '御見積書.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
    {
      daysAgo: 171,
      time: '16:00',
      type: 'reply',
      amountYen: 288_000,
      contactChannel: 'email',
      body: {
        en: 'Will pay for floor space but not for upkeep.',
        ja: '保管場所の費用は負担するが、保守費は対象外との回答。',
      },
    },
    {
      daysAgo: 158,
      time: '10:30',
      type: 'reOffer',
      amountYen: 360_000,
      contactChannel: 'webMeeting',
      body: {
        en: 'Reduced rust-proofing to once a year.',
        ja: '防錆作業を年1回に減らして再提示した。',
      },
    },
  ],
  agreement: {
    daysAgo: 142,
    effectiveAfterDays: 12,
    theirConfirmer: { en: 'Sho Kirishima', ja: '桐島 翔' },
    terms: [
      {
        itemName: { en: 'Die storage', ja: '金型保管料' },
        before: { en: 'No charge', ja: '無償' },
        after: { en: '¥360,000 a year', ja: '年額 360,000円' },
        amountYen: 360_000,
      },
    ],
  },
};
