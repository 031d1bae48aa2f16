export const dieStorageRenegotiation = {
  daysAgo: 71,
  sourceCaseNumber: 7,
  fields: { priceBasis: { en: 'per year, 30 dies', ja: '年額・30型分' } },
  events: [
    {
      daysAgo: 71,
      time: '11:00',
      type: 'offer',
      amountYen: 450_000,
      contactChannel: 'email',
      body: {
        en: 'Added six dies at the same rate.',
        ja: '保管対象に6型を追加し、同じ単価で提示した。',
      },
    },
    {
      daysAgo: 57,
      time: '15:45',
      type: 'reply',
      amountYen: 435_000,
      contactChannel: 'phone',
      body: {
        en: 'Two of the six are small, so they asked for half the rate on those.',
        ja: '追加分のうち小型の2型は半額にしてほしいとの回答。',
      },
    },
  ],
  agreement: {
    daysAgo: 43,
    effectiveAfterDays: 4,
    theirConfirmer: { en: 'Sho Kirishima', ja: '桐島 翔' },
    terms: [
      {
        itemName: { en: 'Die storage', ja: '金型保管料' },
        before: { en: '¥360,000 a year', ja: '年額 360,000円' },
        after: { en: '¥435,000 a year', ja: '年額 435,000円' },
        amountYen: 435_000,
      },
    ],
  },
};
