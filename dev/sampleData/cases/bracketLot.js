import { SALES_LEAD } from '../people';

function buildCostRows(labourYen) {
  return [
    {
      label: { en: 'Current lot price', ja: '現行ロット価格' },
      amountYen: 1_100_000,
    },
    { label: { en: 'Steel', ja: '鋼材費上昇分' }, amountYen: 20_000 },
    { label: { en: 'Labour', ja: '労務費上昇分' }, amountYen: labourYen },
  ];
}

export const bracketLot = {
  daysAgo: 66,
  fields: {
    name: {
      en: 'Bracket lot price, FY2027',
      ja: '2027年度 ブラケット価格改定',
    },
    partnerName: {
      en: 'Kitahama Motors Co., Ltd.',
      ja: '北浜モータース株式会社',
    },
    personInCharge: SALES_LEAD,
  },
  events: [
    {
      daysAgo: 66,
      time: '10:30',
      type: 'offer',
      amountYen: 1_280_000,
      contactChannel: 'meeting',
      body: {
        en: 'Asked for a new lot price from April, citing steel and labour costs.',
        ja: '鋼材費と労務費の上昇を理由に、4月からのロット価格改定を申し入れた。',
      },
      attendees: {
        en: 'Sho Kirishima (purchasing lead), Rin Asakura',
        ja: '購買部 桐島課長、朝倉',
      },
      attachments: [
        {
          name: { en: 'quote-rev1.pdf', ja: '御見積書_初版.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
        {
          name: { en: 'cost-increases.png', ja: 'コスト上昇の内訳.png' },
          title: { en: 'Cost increases', ja: 'コスト上昇の内訳' },
          rows: buildCostRows(160_000),
        },
      ],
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
      attachments: [
        {
          name: { en: 'reply.pdf', ja: '回答書.pdf' },
          title: { en: 'Reply to your quotation', ja: '回答書' },
        },
      ],
    },
    {
      daysAgo: 50,
      time: '09:15',
      type: 'internalCheck',
      body: {
        en: 'Plant manager wants labour costs kept in.',
        ja: '労務費分は取り下げないよう、工場長より指示あり。',
      },
    },
    {
      daysAgo: 33,
      time: '11:00',
      type: 'reOffer',
      amountYen: 1_420_000,
      contactChannel: 'email',
      body: {
        en: 'Revised quote with a cost breakdown.',
        ja: '原価内訳を添えて、改訂見積を提出した。',
      },
      attachments: [
        {
          name: { en: 'quote-rev2.pdf', ja: '御見積書_第2版.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
          rows: buildCostRows(120_000),
        },
        {
          name: { en: 'cost-breakdown.xlsx', ja: '原価内訳.xlsx' },
          title: { en: 'Cost breakdown', ja: '原価内訳' },
          rows: buildCostRows(120_000),
        },
      ],
      correction: {
        time: '17:42',
        amountYen: 1_240_000,
        reason: {
          en: 'Two digits were swapped.',
          ja: '金額の数字を入れ違えて入力したため。',
        },
      },
    },
    {
      daysAgo: 16,
      time: '14:00',
      type: 'reply',
      amountYen: 1_180_000,
      contactChannel: 'webMeeting',
      body: {
        en: 'Can go higher if the price starts in May.',
        ja: '適用開始が5月であれば、上積みは可能とのこと。',
      },
    },
    {
      daysAgo: 1,
      time: '09:30',
      type: 'reOffer',
      amountYen: 1_210_000,
      contactChannel: 'phone',
      body: {
        en: 'Offered a May start at a lower lot price, by phone with their purchasing lead.',
        ja: '購買部の桐島課長に電話し、5月適用開始・ロット価格引き下げの案を提示した。',
      },
      attachments: [
        {
          name: { en: 'quote-rev3.pdf', ja: '御見積書_第3版.pdf' },
          title: { en: 'Quotation', ja: '御見積書' },
        },
      ],
    },
  ],
};
