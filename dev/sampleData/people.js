// Every company and person in the sample data is invented.
export const COMPANY_NAME = {
  en: 'Takane Precision Co., Ltd.',
  ja: '高嶺精工株式会社',
};
export const SALES_LEAD = { en: 'Rin Asakura', ja: '朝倉 凛' };
export const PURCHASING_LEAD = { en: 'Kenji Morioka', ja: '森岡 健司' };
