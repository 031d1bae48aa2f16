export const errors = {
  tooLong: '文字数が上限を超えています',
  dateRequired: '日付を選択してください',
  choiceRequired: 'いずれかを選択してください',
  caseNameRequired: '案件名を入力してください',
  partnerNameRequired: '取引先を入力してください',
  personInChargeRequired: '自社担当者を入力してください',
  tooFarInFuture: '現在から24時間より先の日時は選べません',
  offerBodyRequired: '提示した内容を入力してください',
  correctionTargetRequired: '訂正する記録を選択してください',
  correctionReasonRequired: '訂正理由を入力してください',
  correctionUnchanged: '元の記録と同じ内容です。訂正する項目を変更してください',
  termRequired: '合意事項を1件以上入力してください',
  tooManyTerms: '合意事項は100件までです',
  itemNameRequired: '項目名を入力してください',
  agreementInFuture: '合意日に未来の日付は選べません',
  ourConfirmerRequired: '当社確認者を入力してください',
  theirConfirmerRequired: '先方確認者を入力してください',

  amountFraction:
    '円単位で入力してください。1円未満の端数は、100個あたりの価格などにして記録できます',
  amountNegative:
    'マイナスは入力できません。増減額ではなく価格を入力してください',
  amountGrouping: 'カンマの位置を確認してください（3桁ごと）',
  amountTooLarge: '記録できるのは999,999,999,999円までです',
  amountAmbiguous: '2通りに読める金額です。すべての桁を入力してください',
  amountRange:
    '金額は1つだけ入力してください。幅がある場合は文章で補足してください',
  amountUnreadable: '金額だけを入力してください（例：48,500、120万）',

  tooManyAttachments: '添付できるのは1つの記録につき20件までです',
  attachmentNotCopied: '添付できなかったファイルを外してください',
  fileTooLarge: 'ファイルが50 MBを超えています',
  copyFailed: 'ファイルを読み込めませんでした。もう一度選択してください',
  attachmentMissing: '添付資料「{{name}}」が端末に見つかりません',
  noViewer: 'この形式のファイルを開けるアプリが端末にありません',

  passwordRequired: 'パスワードを入力してください',
  passwordTooShort: '8文字以上で入力してください',
  passwordMismatch: 'パスワードが一致しません',
  wrongPassword: 'パスワードが違います',
  insufficientSpace:
    '{{requiredSize}}の空き容量が必要ですが、残りは{{freeSize}}です。空き容量を確保してから、もう一度お試しください。',
  invalidArchive:
    'ファイルが途中で切れているか、ZIP形式ではありません。バックアップを端末にコピーし直してください。',
  foreignArchive:
    'Oriaiのバックアップではありません。名前が「Oriai-backup」で始まるファイルを選択してください。',
  damagedBackup:
    'バックアップの内容が破損しています。別のコピーか、以前のバックアップをお試しください。',
  newerBackup:
    '新しいバージョンのOriaiで作成されたバックアップです。アプリを更新してから復元してください。',
  unsafeArchivePath:
    'アプリの保存領域の外を指すパスが含まれており、正規のバックアップではありません。別のファイルを選択してください。',
  unreadableDatabase:
    '端末内のデータの一部が破損しています。必要な案件をPDFに出力してから、バックアップを復元してください。',

  invalidInput: '入力内容を確認して、もう一度お試しください',
  actionBlocked: 'この案件の現在の状況では実行できません',
  caseNotFound: 'この案件は見つかりません',
  storageFull:
    '端末の空き容量が不足しています。空き容量を確保してから、もう一度お試しください',
  pdfTimeout: 'PDFの作成が時間内に終わりませんでした。もう一度お試しください',
  unexpected:
    '端末でエラーが発生しました（{{message}}）。もう一度お試しください。',
};
