import { SALES_LEAD } from '../people';

export const sensorHousing = {
  daysAgo: 305,
  fields: {
    name: { en: 'Sensor housing prototypes', ja: 'センサーハウジング 試作費' },
    partnerName: { en: 'Hibari Instruments', ja: 'ひばり計器株式会社' },
    personInCharge: SALES_LEAD,
  },
  events: [
    {
      daysAgo: 305,
      time: '10:15',
      type: 'offer',
      amountYen: 860_000,
      contactChannel: 'email',
      body: {
        en: 'Quoted 30 prototypes, including a simple die.',
        ja: '簡易金型を含む試作30個の見積を提出した。',
      },
      attachments: [
        {
          name: { en: 'quote.pdf', ja: '御見積書.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
    {
      daysAgo: 296,
      time: '13:00',
      type: 'reply',
      contactChannel: 'webMeeting',
      body: {
        en: 'The design is under review, so they can’t answer yet.',
        ja: '設計を見直し中のため、回答は保留とのこと。',
      },
    },
  ],
  ending: {
    daysAgo: 270,
    action: 'cancel',
    reason: {
      en: 'They stopped developing the product.',
      ja: '先方の製品開発が中止となったため。',
    },
  },
};
