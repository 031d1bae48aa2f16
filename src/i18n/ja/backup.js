export const backup = {
  title: 'バックアップを作成',
  age: {
    never: 'バックアップは未作成です',
    today: '前回のバックアップは今日です',
    days_other: '前回のバックアップは{{count}}日前です',
  },
  reminderAction: 'タップしてバックアップを作成',
  dismissReminder: 'バックアップのお知らせを閉じる',
  contentTitle: 'すべてを1つのファイルに',
  contentHint:
    '案件・記録・合意事項・添付資料をまとめます。保存先は作成後に選べます。',
  protect: 'パスワードで保護',
  protectHint: 'AES-256で暗号化します',
  password: 'パスワード',
  passwordHint: '8文字以上',
  passwordConfirmation: 'パスワード（確認）',
  passwordWarning:
    'パスワードは必ず控えてください。忘れると、このバックアップは誰にも開けません。',
  unprotectedWarning:
    'このファイルを入手した人は、社内確認を含むすべての記録を読むことができます。',
  creating: 'バックアップを作成しています',
  createFailed: 'バックアップを作成できませんでした',
  saveFailed: 'バックアップを保存できませんでした',
  encrypted: 'パスワード保護あり',
  notEncrypted: 'パスワードなし',
  unsaved: {
    title: 'まだ保存されていません',
    message:
      'バックアップの準備ができました。保存先を選んで保存すると完了します。',
    action: '保存先を選択',
  },
  saved: {
    title: 'バックアップを保存しました',
    message: 'この端末以外の場所にも保管してください。',
    action: '完了',
  },
  missingTitle_other: '添付資料が{{count}}件見つかりません',
  missingMessage:
    '端末にないファイルはバックアップに含められません。それ以外はすべて保存できます。',
  moreMissing: 'ほか{{hiddenCount}}件',
  backUpRest: '残りをバックアップ',
};

export const restore = {
  title: 'バックアップから復元',
  introTitle: '記録をこの端末に戻します',
  introMessage: '確定するまで、端末内のデータは変わりません。',
  step: {
    choose: {
      title: 'ファイルを選ぶ',
      hint: '名前が「Oriai-backup」で始まるファイルです',
    },
    check: {
      title: '内容を確認する',
      hint: 'すべてのファイルを先に検証します',
    },
    replace: {
      title: 'まとめて置き換える',
      hint: '現在のデータとの統合は行いません',
    },
  },
  choose: 'バックアップを選択',
  refused: 'このファイルは復元できません',
  passwordHint: 'バックアップの作成時に設定したパスワード',
  open: 'バックアップを開く',
  checking: 'バックアップを検証しています',
  restoring: '復元しています',
  verified: '正常なバックアップです',
  createdAt: '{{dateTime}} 作成',
  inBackup: 'バックアップ',
  onDevice: 'この端末',
  unreadable: '現在のデータは読み取れません。そのファイルは端末に残します。',
  missingFiles_other:
    '添付資料{{count}}件は、バックアップの作成時点で失われていました。',
  replaceWarning:
    '復元すると、この端末のデータはすべて置き換わります。バックアップにない記録は失われます。',
  backUpFirst: '先に現在のデータをバックアップ',
  restore: 'このバックアップを復元',
  confirmTitle: '端末のデータをすべて置き換えますか？',
  confirmMessage: 'バックアップの内容に置き換わります。元には戻せません。',
  replace: '置き換えて復元',
  commitFailed: '復元できませんでした。データは変更されていません',
  done: '復元しました',
};

export const databaseError = {
  unreadable: {
    title: 'データを開けません',
    message:
      'データには手を加えていません。再試行しても開けない場合は、バックアップから復元してください。',
  },
  newerDatabase: {
    title: 'Oriaiの更新が必要です',
    message:
      '新しいバージョンのアプリで保存されたデータです。データには手を加えていません。アプリを更新してください。',
  },
  storageFull: {
    title: '端末の空き容量がありません',
    message:
      'データに変更はありません。空き容量を確保してから再試行してください。',
  },
};
