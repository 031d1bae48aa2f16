import { MonthCalendar } from './MonthCalendar';
import { TimeWheels } from './TimeWheels';
import './DateTimePicker.css';

const LOCALES = {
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

export function DateTimePicker({
  mode,
  value,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onChange,
}) {
  const locale = LOCALES[language];

  return (
    <div className="picker" style={{ colorScheme, '--accent': accentColor }}>
      {mode === 'date' ? (
        <MonthCalendar
          value={value}
          maximumDate={maximumDate}
          locale={locale}
          onChange={onChange}
        />
      ) : (
        <TimeWheels value={value} locale={locale} onChange={onChange} />
      )}
    </div>
  );
}
