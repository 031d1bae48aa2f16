import { SALES_LEAD } from '../people';

export const shaftMachining = {
  daysAgo: 96,
  fields: {
    name: { en: 'Drive shaft machining', ja: '駆動シャフト 加工単価改定' },
    partnerName: { en: 'Hozumi Farm Machinery', ja: '穂積農機株式会社' },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per piece, before tax', ja: '1個あたり・税抜' },
  },
  events: [
    {
      daysAgo: 96,
      time: '09:30',
      type: 'offer',
      amountYen: 2480,
      contactChannel: 'meeting',
      body: {
        en: 'Asked to pass on the rise in the minimum wage.',
        ja: '最低賃金の引き上げに伴う労務費の転嫁を申し入れた。',
      },
      attachments: [
        {
          name: { en: 'quote.pdf', ja: '御見積書.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
    {
      daysAgo: 81,
      time: '13:00',
      type: 'reply',
      amountYen: 2300,
      contactChannel: 'email',
      body: {
        en: 'Will accept half of the increase.',
        ja: '上昇分の半額であれば受け入れるとの回答。',
      },
    },
    {
      daysAgo: 72,
      time: '16:30',
      type: 'reOffer',
      amountYen: 2420,
      contactChannel: 'webMeeting',
      body: {
        en: 'Showed the labour hours for each process.',
        ja: '工程別の工数を示して再提示した。',
      },
    },
    {
      daysAgo: 60,
      time: '11:00',
      type: 'reply',
      amountYen: 2380,
      contactChannel: 'meeting',
      body: {
        en: 'Offered earlier payment with this price.',
        ja: 'この単価とあわせて、支払期日を短縮するとの提案があった。',
      },
    },
  ],
  agreement: {
    daysAgo: 53,
    effectiveAfterDays: 14,
    theirConfirmer: { en: 'Naoko Inaba', ja: '稲葉 直子' },
    terms: [
      {
        itemName: { en: 'Drive shaft DS-8', ja: '駆動シャフト DS-8' },
        before: { en: '¥2,120 a piece', ja: '1個 2,120円' },
        after: { en: '¥2,380 a piece', ja: '1個 2,380円' },
        amountYen: 2380,
      },
      {
        itemName: { en: 'Payment', ja: '支払条件' },
        before: { en: '60 days', ja: '納品後60日' },
        after: { en: '30 days', ja: '納品後30日' },
      },
    ],
  },
};
