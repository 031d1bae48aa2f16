import { PURCHASING_LEAD } from '../people';

export const steelCoil = {
  daysAgo: 445,
  fields: {
    name: { en: 'Steel coil purchase price', ja: '冷延コイル 仕入価格改定' },
    partnerName: { en: 'Kurobe Steel Trading', ja: '黒部鋼材株式会社' },
    personInCharge: PURCHASING_LEAD,
    priceBasis: { en: 'per tonne, delivered', ja: '1トンあたり・持込渡し' },
  },
  events: [
    {
      daysAgo: 445,
      time: '13:30',
      type: 'offer',
      speaker: 'counterparty',
      amountYen: 158_000,
      contactChannel: 'letter',
      body: {
        en: 'They gave notice of an increase that follows the mill’s.',
        ja: 'メーカーの値上げに伴う価格改定の通知を受領。',
      },
      attachments: [
        {
          name: { en: 'price-notice.pdf', ja: '価格改定のお願い.pdf' },
          title: { en: 'Notice of price revision', ja: '価格改定のお願い' },
        },
      ],
    },
    {
      daysAgo: 442,
      time: '09:00',
      type: 'internalCheck',
      amountYen: 154_000,
      body: {
        en: 'Another supplier quotes this, with a longer lead time.',
        ja: '他社の相見積額。ただし納期は2週間長い。',
      },
    },
    {
      daysAgo: 436,
      time: '14:00',
      type: 'reOffer',
      amountYen: 150_000,
      contactChannel: 'meeting',
      body: {
        en: 'Offered to commit to 40 tonnes a month.',
        ja: '月40トンの引き取りを条件に提示した。',
      },
    },
    {
      daysAgo: 424,
      time: '10:45',
      type: 'reply',
      amountYen: 152_000,
      contactChannel: 'phone',
      body: {
        en: 'Can hold this price for twelve months.',
        ja: 'この価格であれば12か月据え置き可能とのこと。',
      },
    },
  ],
  agreement: {
    daysAgo: 421,
    effectiveAfterDays: 17,
    theirConfirmer: { en: 'Daichi Iwase', ja: '岩瀬 大地' },
    terms: [
      {
        itemName: {
          en: 'Cold-rolled coil, 1.6 mm',
          ja: '冷延コイル 板厚1.6mm',
        },
        before: { en: '¥145,000 a tonne', ja: '1トン 145,000円' },
        after: { en: '¥152,000 a tonne', ja: '1トン 152,000円' },
        amountYen: 152_000,
      },
    ],
  },
};
