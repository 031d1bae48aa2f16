export const caseForm = {
  newTitle: '新規案件',
  create: '案件を作成',
  save: '変更を保存',
  created: '案件 #{{caseNumber}} を作成しました',
  saved: '変更を保存しました',
  saveFailed: '案件を保存できませんでした',
  memoPlaceholder: '背景など、社内向けの覚え書き',
  addPriceBasis: '価格の単位・条件を追加',
  priceBasisPlaceholder: '例：100個あたり・税抜',
  priceBasisHint: '金額に添えて表示し、取引先共有用のPDFにも記載されます',
  editNotice: '変更内容は案件の変更履歴に残ります',
  leaveTitle: '入力内容を破棄しますか？',
  leaveMessage: '入力した内容はまだ保存されていません。',
};

export const agreementForm = {
  term: '合意事項 {{termNumber}}',
  addTerm: '合意事項を追加',
  removeTerm: '合意事項 {{termNumber}} を削除',
  removeTitle: '合意事項 {{termNumber}} を削除しますか？',
  removeMessage: 'この合意事項に入力した内容は失われます。',
  remove: '削除',
  copyTerms: '#{{caseNumber}} の項目をコピー',
  copyTermsHint: '前回の「改定後」を今回の「改定前」にします',
  namePlaceholder: '氏名',
  addEffectiveOn: '適用開始日を追加',
  termReason: '合意事項 {{termNumber}}：{{reason}}',
  moreReasons: '{{reason}}（ほか{{hiddenCount}}件）',
  confirm: '合意内容を確認',
  reviewTitle: 'この内容で合意を記録しますか？',
  reviewMessage:
    '合意事項はあとから変更できません。案件は閲覧のみになり、記録・訂正・添付資料も追加できなくなります。',
  earlyDate:
    '合意日が、最後の提示・回答（{{date}}）より前の日付になっています。',
  saved: '合意を記録しました',
  saveFailed: '合意を記録できませんでした',
};

export const draft = {
  title: {
    event: '入力途中の記録',
    agreement: '入力途中の合意',
  },
  editedAt: '{{dateTime}} の下書き',
  resume: '入力を再開',
  leaveTitle: '下書きを残しますか？',
  keep: '下書きを残す',
  keepHint: 'あとで案件の画面から再開できます',
  discard: '下書きを破棄',
  discardHint: '入力した内容を削除します',
  discardTitle: 'この下書きを破棄しますか？',
  discardMessage:
    '下書きの内容はすべて削除されます。保存済みの記録には影響しません。',
  existsTitle: '入力途中の記録があります',
  existsMessage: '下書きは、保存するまで記録には含まれません。',
  resumeDraft: '下書きを再開',
  resumeHint: '先に入力を終えて保存します',
  startNew: {
    title: '破棄して新しく入力',
    hint: '下書きとその添付資料を削除します',
  },
  continueWithout: {
    title: '下書きを使わずに進む',
    hint: '確定した時点で下書きを削除します',
  },
  saveFailed: '下書きを保存できませんでした',
  discardFailed: '下書きを破棄できませんでした',
};
