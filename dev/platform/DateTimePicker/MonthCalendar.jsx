import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import moment from 'moment';
import { useState } from 'react';

const DATE_FORMAT = 'YYYY-MM-DD';
const MAX_YEAR_OFFSET = 10;

function formatLabel(date, locale, options) {
  return date.toDate().toLocaleDateString(locale.tag, options);
}

function listDates(firstDate, dateCount, unit) {
  return Array.from({ length: dateCount }, (_, index) =>
    firstDate.clone().add(index, unit),
  );
}

export function MonthCalendar({ value, maximumDate, locale, onChange }) {
  const [month, setMonth] = useState(() => moment(value).startOf('month'));
  const isAfterMaximum = (date, unit) =>
    Boolean(maximumDate) && date.isAfter(maximumDate, unit);

  const nextMonth = month.clone().add(1, 'month');
  const weekdays = listDates(month.clone().day(0), 7, 'day');
  const days = listDates(month, month.daysInMonth(), 'day');
  const years = listDates(
    month.clone().subtract(MAX_YEAR_OFFSET, 'year'),
    2 * MAX_YEAR_OFFSET + 1,
    'year',
  ).filter(date => !isAfterMaximum(date, 'year'));

  function handleYearChange(event) {
    const date = month.clone().year(Number(event.target.value));
    setMonth(
      isAfterMaximum(date, 'month')
        ? moment(maximumDate).startOf('month')
        : date,
    );
  }

  return (
    <>
      <div className="calendar-header">
        <div className="calendar-title">
          <span aria-live="polite">
            {formatLabel(month, locale, { year: 'numeric', month: 'long' })}
          </span>
          <ChevronIcon direction="down" size={20} />
          <select
            aria-label={locale.year}
            value={month.year()}
            onChange={handleYearChange}
          >
            {years.map(date => (
              <option key={date.year()}>{date.year()}</option>
            ))}
          </select>
        </div>
        <button
          type="button"
          className="plain-button"
          aria-label={locale.previousMonth}
          onClick={() => setMonth(month.clone().subtract(1, 'month'))}
        >
          <ChevronIcon direction="left" size={30} />
        </button>
        <button
          type="button"
          className="plain-button"
          aria-label={locale.nextMonth}
          disabled={isAfterMaximum(nextMonth, 'month')}
          onClick={() => setMonth(nextMonth)}
        >
          <ChevronIcon direction="right" size={30} />
        </button>
      </div>
      <div className="calendar-grid">
        {weekdays.map(date => (
          <span key={date.day()} aria-hidden>
            {formatLabel(date, locale, { weekday: 'short' })}
          </span>
        ))}
        {days.map(date => (
          <button
            key={date.date()}
            type="button"
            className="plain-button"
            style={{ gridColumn: date.day() + 1 }}
            aria-label={formatLabel(date, locale, { dateStyle: 'long' })}
            aria-pressed={date.isSame(value, 'day')}
            aria-current={date.isSame(moment(), 'day') && 'date'}
            disabled={isAfterMaximum(date, 'day')}
            onClick={() => onChange(date.format(DATE_FORMAT))}
          >
            {date.date()}
          </button>
        ))}
      </div>
    </>
  );
}

function ChevronIcon({ direction, size }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={`chevron-${direction}`}
      size={size}
      color="var(--accent)"
    />
  );
}
