import { MonthCalendar } from './MonthCalendar';
import { PICKER_LOCALES } from './pickerLocales';
import { TimeWheels } from './TimeWheels';
import './DateTimePicker.css';

export function DateTimePicker({
  mode,
  value,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onChange,
}) {
  const locale = PICKER_LOCALES[language];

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
