export const eventForm = {
  event: {
    title: '記録を追加',
    save: '記録を保存',
    confirmTitle: 'この記録を確定しますか？',
    confirmMessage:
      '保存した記録は変更も削除もできません。誤りがあれば、あとから訂正を追加します。',
    saved: '記録を保存しました',
    saveFailed: '記録を保存できませんでした',
  },
  correction: {
    title: '記録を訂正',
    save: '訂正を保存',
    confirmTitle: 'この訂正を確定しますか？',
    confirmMessage:
      '元の記録も残ります。保存した訂正は変更も削除もできません。',
    saved: '訂正を保存しました',
    saveFailed: '訂正を保存できませんでした',
  },
  date: '日付',
  time: '時刻',
  otherZone: '入力時のタイムゾーン（{{offset}}）の日時です',
  summaryLabel: '種別・発言者',
  addContact: '連絡手段・出席者を追加',
  attendeesPlaceholder: '双方の出席者の氏名',
  difference: {
    us: {
      above: '当社の前回 {{previous}} より {{difference}} 高い',
      below: '当社の前回 {{previous}} より {{difference}} 低い',
      same: '当社の前回と同額',
    },
    counterparty: {
      above: '先方の前回 {{previous}} より {{difference}} 高い',
      below: '先方の前回 {{previous}} より {{difference}} 低い',
      same: '先方の前回と同額',
    },
  },
  target: '訂正する記録',
  chooseTarget: 'どの記録を訂正しますか？',
  voidHint: '取り消し線付きで残り、金額の推移などには含まれません',
  reasonPlaceholder: 'どこが誤っていたか',
  replaceTitle: '入力中の内容を置き換えますか？',
  replaceMessage:
    '訂正は No. {{seq}} の内容から始まります。入力中の金額や内容は置き換えられます。',
  replace: '置き換える',
};

export const eventDetail = {
  title: '記録 No. {{seq}}',
  untitled: '記録',
  correct: 'この記録を訂正',
  history: '訂正履歴',
  original: '元の記録 · No. {{seq}}',
  correction: '訂正 · No. {{seq}}',
  voided: '誤登録として取り消し',
  unvoided: '誤登録の扱いを解除',
  fileAdded: '{{name}} を追加',
  fileSuperseded: '{{name}} を差し替え済みに変更',
  fileReinstated: '{{name}} の差し替え済みを解除',
};

export const attachments = {
  attach: 'ファイルを添付',
  remove: '{{name}} を外す',
  namesPrinted: 'ファイル名は取引先共有用のPDFに記載されます',
  copying: 'ファイルをコピー中',
  attachFailed: 'ファイルを添付できませんでした',
  copyFailed: '「{{name}}」を添付できませんでした',
  openFailed: 'ファイルを開けませんでした',
  earlier: '添付済みの資料',
  earlierHint:
    '誤った資料にチェックを付けると「差し替え済み」になります。ファイルは残りますが、取引先共有用のPDFからは除かれます。',
  supersede: '{{name}} を差し替え済みにする',
  lowStorageTitle: '空き容量がわずかです',
  lowStorageMessage:
    '端末の空き容量は残り{{freeSpace}}で、ファイルのコピーに失敗するおそれがあります。先に空き容量を確保することをおすすめします。',
  attachAnyway: 'このまま添付',
  missingTitle: 'ファイルが見つかりません',
  missingMessage:
    'ファイル名と記録日時は残っていますが、ファイル本体が端末にありません。失われる前に作成したバックアップには含まれています。',
};
