import { PURCHASING_LEAD } from '../people';

export const freightRate = {
  daysAgo: 396,
  fields: {
    name: { en: 'Nagoya route freight rate', ja: '名古屋便 運賃改定' },
    partnerName: { en: 'Aozora Logistics', ja: 'あおぞら物流' },
    personInCharge: PURCHASING_LEAD,
    priceBasis: { en: 'per month, before tax', ja: '月額・税抜' },
  },
  events: [
    {
      daysAgo: 396,
      time: '15:00',
      type: 'offer',
      speaker: 'counterparty',
      amountYen: 470_000,
      contactChannel: 'meeting',
      body: {
        en: 'They asked for a higher rate to cover drivers’ wages.',
        ja: 'ドライバーの賃上げを理由に、運賃改定の申し入れがあった。',
      },
    },
    {
      daysAgo: 386,
      time: '11:30',
      type: 'reOffer',
      amountYen: 440_000,
      contactChannel: 'email',
      body: {
        en: 'Proposed loading by our own staff to cut waiting time.',
        ja: '荷待ち時間の削減に向け、当社で積み込みを行う案を提示した。',
      },
    },
    {
      daysAgo: 360,
      time: '17:00',
      type: 'reply',
      amountYen: 450_000,
      contactChannel: 'phone',
      body: {
        en: 'Acceptable if the truck leaves by 15:00.',
        ja: '15時までの出発を条件に受け入れ可能との回答。',
      },
    },
  ],
  agreement: {
    daysAgo: 354,
    effectiveAfterDays: 12,
    theirConfirmer: { en: 'Makoto Endo', ja: '遠藤 誠' },
    terms: [
      {
        itemName: { en: 'Monthly freight', ja: '月額運賃' },
        before: { en: '¥420,000', ja: '420,000円' },
        after: { en: '¥450,000', ja: '450,000円' },
        amountYen: 450_000,
      },
      {
        itemName: { en: 'Loading', ja: '積み込み作業' },
        before: { en: 'By the driver', ja: 'ドライバーが実施' },
        after: { en: 'By our staff', ja: '当社が実施' },
      },
    ],
  },
};
