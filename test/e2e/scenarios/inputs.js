/** The numbers of the cases in dev/sampleData/cases/. */
export const SAMPLE_CASE = {
  closedWithAgreement: 1,
  cancelled: 4,
  withdrawn: 6,
  renegotiated: 7,
  closedWithoutAgreement: 8,
  withVoidEvent: 9,
  agreed: 10,
  proposal: 11,
  renegotiation: 12,
  negotiating: 14,
};

export const INPUT_TEXTS = {
  en: {
    caseFields: {
      name: 'Spring washer unit price',
      partnerName: 'Aoba Machine Works',
      personInCharge: 'Rin Asakura',
    },
    agreementFields: {
      itemName: 'Bracket lot BR-200',
      before: '¥1,100,000 a lot',
      after: '¥1,200,000 a lot',
      termAmount: '1200000',
      ourConfirmer: 'Rin Asakura',
      theirConfirmer: 'Sho Kirishima',
    },
    body: 'Can accept this price if deliveries start in May.',
    reason: 'Misheard the amount on the phone.',
    priceBasis: 'per 100 pieces, before tax',
    fileName: 'revised-quotation.pdf',
    largeFileName: 'factory-survey.mp4',
    partnerQuery: 'Kita',
    eventQuery: 'quote',
  },
  ja: {
    caseFields: {
      name: 'ばね座金 単価改定',
      partnerName: '株式会社青葉機工',
      personInCharge: '朝倉 凛',
    },
    agreementFields: {
      itemName: 'ブラケット BR-200',
      before: '1ロット 110万円',
      after: '1ロット 120万円',
      termAmount: '1200000',
      ourConfirmer: '朝倉 凛',
      theirConfirmer: '霧島 翔',
    },
    body: '5月納入分からであれば、この価格で受け入れ可能とのこと。',
    reason: '電話で金額を聞き違えたため。',
    priceBasis: '100個あたり・税抜',
    fileName: '見積書（改訂版）.pdf',
    largeFileName: '工場視察.mp4',
    partnerQuery: '北',
    eventQuery: '見積',
  },
};
