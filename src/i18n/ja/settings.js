export const settings = {
  title: '設定',
  storageTitle: 'この端末にだけ保存',
  storageHint: 'アカウント・クラウド・通信は使いません',
  used: '使用量',
  backupAdvice:
    '端末を失うと記録も失われます。バックアップと重要なPDFは安全な場所に保管してください。',
  companyNameLabel: '会社名',
  companyNameHint:
    'PDFに当社側の名称として記載されます。未設定の場合、取引先共有用には自社担当者名を使います。',
  language: '言語',
  appearance: '外観',
  option: {
    system: '端末に合わせる',
    ja: '日本語',
    en: 'English',
    light: 'ライト',
    dark: 'ダーク',
  },
  saveFailed: '設定を保存できませんでした',
  disclaimer:
    'Oriaiは記録のためのアプリです。法的な判断や助言、交渉に関する助言は行いません。また、電子署名ではありません。',
};

export const spreadsheet = {
  title: 'CSVを出力',
  message:
    'Excelで開けるCSVファイルです。備考や社内確認を含む社内用のため、取引先には渡さないでください。',
  cases: {
    title: '案件',
    hint: '1案件1行。最新の提示金額付き',
  },
  events: {
    title: '記録',
    hint: 'すべての記録と訂正',
  },
  terms: {
    title: '合意事項',
    hint: '1項目1行。改定前と改定後',
  },
  progress: '出力中 {{percent}}%',
  failed: 'CSVを出力できませんでした',
};
