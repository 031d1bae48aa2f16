import { PURCHASING_LEAD } from '../people';

export const zincPlating = {
  daysAgo: 262,
  fields: {
    name: { en: 'Zinc plating charge', ja: '亜鉛めっき 加工賃改定' },
    partnerName: { en: 'Wakaba Plating', ja: '有限会社若葉鍍金' },
    personInCharge: PURCHASING_LEAD,
    priceBasis: { en: 'per 100 kg, before tax', ja: '100kgあたり・税抜' },
  },
  events: [
    {
      daysAgo: 262,
      time: '14:00',
      type: 'offer',
      speaker: 'counterparty',
      amountYen: 13_800,
      contactChannel: 'meeting',
      body: {
        en: 'They cited the cost of electricity and waste water treatment.',
        ja: '電気代と排水処理費の上昇による改定の申し入れがあった。',
      },
    },
    {
      daysAgo: 241,
      time: '10:00',
      type: 'reOffer',
      amountYen: 12_900,
      contactChannel: 'email',
      body: {
        en: 'Accepted the electricity share and asked for figures on the rest.',
        ja: '電気代の上昇分は了承し、残りは根拠資料の提出を依頼した。',
      },
    },
    {
      daysAgo: 233,
      time: '15:30',
      type: 'reply',
      amountYen: 13_200,
      contactChannel: 'email',
      body: {
        en: 'They sent a breakdown with a lower figure.',
        ja: '内訳資料とあわせて、見直し後の金額を受領。',
      },
      attachments: [
        {
          name: { en: 'breakdown-scan.png', ja: '加工賃内訳.png' },
          title: { en: 'Charge breakdown', ja: '加工賃内訳書' },
          rows: [
            {
              label: { en: 'Current charge', ja: '現行加工賃' },
              amountYen: 12_000,
            },
            {
              label: { en: 'Electricity', ja: '電気代上昇分' },
              amountYen: 900,
            },
            {
              label: { en: 'Waste water', ja: '排水処理費上昇分' },
              amountYen: 300,
            },
          ],
        },
      ],
    },
  ],
  agreement: {
    daysAgo: 228,
    effectiveAfterDays: 6,
    theirConfirmer: { en: 'Osamu Wakabayashi', ja: '若林 修' },
    terms: [
      {
        itemName: { en: 'Barrel zinc plating', ja: 'バレル亜鉛めっき' },
        before: { en: '¥12,000 per 100 kg', ja: '100kg 12,000円' },
        after: { en: '¥13,200 per 100 kg', ja: '100kg 13,200円' },
        amountYen: 13_200,
      },
    ],
  },
};
