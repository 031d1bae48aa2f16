import { SALES_LEAD } from '../people';

export const dieRepair = {
  daysAgo: 109,
  fields: {
    name: { en: 'Die repair rates', ja: '金型修理費' },
    partnerName: { en: 'Tsukimi Press Works', ja: '月見プレス工業' },
    personInCharge: SALES_LEAD,
    priceBasis: { en: 'per hour, before tax', ja: '1時間あたり・税抜' },
  },
  events: [
    {
      daysAgo: 95,
      time: '14:00',
      type: 'offer',
      amountYen: 7800,
      contactChannel: 'meeting',
      body: {
        en: 'Asked for the first change to our hourly rate in six years.',
        ja: '6年間据え置いてきた時間単価の改定を申し入れた。',
      },
      attendees: {
        en: 'Mr Mochizuki (plant manager), Rin Asakura',
        ja: '望月工場長、朝倉',
      },
      attachments: [
        {
          name: { en: 'quote.pdf', ja: '御見積書.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
    {
      daysAgo: 78,
      time: '11:20',
      type: 'reply',
      amountYen: 6900,
      contactChannel: 'phone',
      body: {
        en: 'Too large a step for one year.',
        ja: '一度の改定幅としては大きすぎるとの回答。',
      },
    },
    {
      daysAgo: 74,
      time: '09:00',
      type: 'internalCheck',
      amountYen: 7200,
      body: {
        en: 'Our floor, approved by the president.',
        ja: '下限額について社長の承認を得た。',
      },
    },
    {
      daysAgo: 58,
      time: '15:00',
      type: 'reOffer',
      amountYen: 7500,
      contactChannel: 'email',
      body: {
        en: 'Included collection and delivery in the rate.',
        ja: '引き取り・納品の費用込みで再提示した。',
      },
    },
    {
      daysAgo: 52,
      time: '15:00',
      type: 'reply',
      amountYen: 1_120_000,
      contactChannel: 'email',
      body: {
        en: 'Will accept the steel increase only.',
        ja: '鋼材の値上がり分のみ受け入れるとの回答。',
      },
      correction: {
        time: '15:40',
        isVoid: true,
        reason: {
          en: 'This belongs to the Kitahama Motors case.',
          ja: '北浜モータースの案件と取り違えて入力したため。',
        },
      },
    },
    {
      daysAgo: 36,
      time: '10:10',
      type: 'reply',
      amountYen: 7100,
      contactChannel: 'phone',
      body: {
        en: 'Could go further if repairs take five days or less.',
        ja: '修理納期が5日以内であれば、上積みを検討するとのこと。',
      },
    },
  ],
};
