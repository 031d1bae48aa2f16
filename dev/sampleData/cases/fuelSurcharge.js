export const fuelSurcharge = {
  daysAgo: 75,
  sourceCaseNumber: 3,
  fields: {
    name: {
      en: 'Nagoya route fuel surcharge',
      ja: '名古屋便 燃料サーチャージ',
    },
  },
  events: [
    {
      daysAgo: 75,
      time: '14:30',
      type: 'offer',
      speaker: 'counterparty',
      amountYen: 504_000,
      contactChannel: 'letter',
      body: {
        en: 'They asked for a 12% surcharge for the price of diesel.',
        ja: '軽油価格の上昇を理由に、12%のサーチャージ導入の申し入れがあった。',
      },
      attachments: [
        {
          name: {
            en: 'surcharge-request.pdf',
            ja: '燃料サーチャージ導入のお願い.pdf',
          },
          title: {
            en: 'Fuel surcharge request',
            ja: '燃料サーチャージ導入のお願い',
          },
          rows: [
            {
              label: { en: 'Monthly freight', ja: '月額運賃' },
              amountYen: 450_000,
            },
            {
              label: { en: 'Fuel surcharge', ja: '燃料サーチャージ' },
              amountYen: 54_000,
            },
          ],
        },
      ],
    },
    {
      daysAgo: 64,
      time: '17:10',
      type: 'note',
      body: {
        en: 'Diesel is up about 9% since the last agreement.',
        ja: '軽油価格は前回の合意時から約9%上昇している。',
      },
    },
    {
      daysAgo: 45,
      time: '10:00',
      type: 'reOffer',
      amountYen: 472_500,
      contactChannel: 'meeting',
      body: {
        en: 'Offered 5%, with a review every quarter.',
        ja: '四半期ごとの見直しを前提に、5%を提示した。',
      },
      attendees: {
        en: 'Makoto Endo (branch manager), Kenji Morioka',
        ja: '遠藤営業所長、森岡',
      },
    },
    {
      daysAgo: 18,
      time: '16:00',
      type: 'reply',
      amountYen: 486_000,
      contactChannel: 'phone',
      body: {
        en: 'Agree to the quarterly review, but need 8%.',
        ja: '四半期ごとの見直しには同意するが、8%は必要との回答。',
      },
    },
  ],
};
