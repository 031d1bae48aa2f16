export const caseDetail = {
  untitled: '案件',
  started: '{{date}} 開始',
  ourLatest: '当社の最新',
  theirLatest: '先方の最新',
  difference: '差額',
  readOnly: 'この案件は閲覧のみです',
  offerNeeded:
    '価格提示がまだありません。当社または先方の価格提示を記録すると「交渉中」になります。',
  sourceTerms: '#{{caseNumber}} の合意事項',
  history: '案件の変更履歴',
};

export const chart = {
  title: '提示金額の推移',
  sideSummary_other:
    '{{speaker}}は{{count}}件、最初は{{firstAmount}}、最新は{{lastAmount}}',
};

export const timeline = {
  title: '交渉経緯',
  eventCount_other: '{{count}}件',
  jumpToLatest: '最新の記録へ',
  original: '（訂正前）',
  originalValue: '訂正前は{{value}}',
  recordedAt: '{{dateTime}} 記録',
  reason: '理由：{{reason}}',
  replacedBy: 'No. {{seq}} で再訂正',
  correctedLink: '訂正あり · No. {{seq}} を参照',
  voidLink: '誤登録 · No. {{seq}} を参照',
  correctsLink: 'No. {{seq}} の訂正',
  voidsLink: 'No. {{seq}} の取り消し',
  empty: {
    title: '記録はまだありません',
    message: '最初の価格提示を記録すると交渉が始まります。',
  },
  endedEmpty: {
    title: '記録はありません',
    message: 'この案件は記録がないまま終了しました。',
  },
};

export const caseActions = {
  more: 'その他の操作',
  blockedLabel: '{{title}}、現在は実行できません',
  addOffer: '価格提示を記録',
  addEvent: {
    title: '記録を追加',
  },
  exportPdf: {
    title: 'PDFを出力',
  },
  edit: {
    title: '案件を編集',
  },
  markAgreed: {
    title: '合意を記録',
    blocked: 'まだ合意を記録できません',
  },
  close: {
    title: '案件を終了',
    hint: '合意に至らず終了する',
    hint_agreed: '合意事項を残して「終了」へ移す',
    question: 'この案件を終了しますか？',
    blocked: 'この案件は終了できません',
    done: '案件を終了しました',
  },
  cancel: {
    title: '案件を中止',
    hint: '交渉そのものが取りやめになった',
    question: 'この案件を中止しますか？',
    blocked: 'この案件は中止できません',
    done: '案件を中止しました',
  },
  withdraw: {
    title: '案件を取り下げ',
    hint: '申し入れが撤回された',
    question: 'この案件を取り下げますか？',
    blocked: 'この案件は取り下げできません',
    done: '案件を取り下げました',
  },
  endMessage:
    '合意のないまま終了し、以後は閲覧のみになります。元には戻せません。下書きは削除されますが、記録は残り、再交渉もできます。',
  endMessage_agreed:
    '「終了」タブへ移り、元には戻せません。合意事項と記録はそのまま残ります。',
  endReason: '終了理由',
  renegotiate: {
    title: '複製して再交渉',
    shortTitle: '再交渉する',
    blocked: 'まだ再交渉できません',
  },
  delete: {
    title: '案件を削除',
    question: 'この案件を削除しますか？',
    message:
      '案件と下書きを削除します。元には戻せません。案件番号 #{{caseNumber}} は欠番になります。',
    blocked: 'この案件は削除できません',
    done: '案件 #{{caseNumber}} を削除しました',
  },
  reason: {
    isProposal: '案件がまだ「提案」の段階です',
    hasNoOffer: '価格提示が記録されていません',
    isInDiscussion: 'この案件はまだ協議中です',
    isAgreed: 'この案件はすでに合意済みです',
    hasEnded: 'この案件はすでに終了しています',
    hasEvents: '記録がある案件は削除できません',
  },
};

export const pdfPreview = {
  title: 'PDFプレビュー',
  audienceQuestion: 'PDFの用途を選択',
  audience: {
    internal: {
      title: '社内用',
      hint: '社内確認・メモ・訂正を含むすべての記録',
      banner: '社内用',
    },
    partner: {
      title: '取引先共有用',
      hint: '価格提示・回答・合意事項のみ',
      banner: '取引先共有用 · 社内の記録は含みません',
    },
  },
  internalEntryCount_other: '社内の記録{{count}}件を含みます',
  pageCount_other: '{{count}}ページ',
  keepSafe: '安全な場所に保管してください',
  share: '共有',
  creating: 'PDFを作成しています',
  creatingHint: '記録が多いと少し時間がかかります。',
  exportFailed: 'PDFを作成できませんでした',
  nothingShared: '共有は行われていません',
  viewFailed: 'プレビューを表示できません',
  viewFailedHint:
    'PDFは作成されています。「共有」から保存し、送る前に内容を確認してください。',
};
