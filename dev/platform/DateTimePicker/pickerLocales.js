// The picker stands in for the system's, so its labels aren't in a catalogue.
export const PICKER_LOCALES = {
  en: {
    tag: 'en-GB',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    year: 'Year',
    hour: 'Hour',
    minute: 'Minute',
  },
  ja: {
    tag: 'ja-JP',
    previousMonth: '前の月',
    nextMonth: '次の月',
    year: '年',
    hour: '時',
    minute: '分',
  },
};
