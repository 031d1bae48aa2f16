import { useId, useLayoutEffect, useRef } from 'react';

const ROW_HEIGHT = 44;
const INDEX_STEP_BY_KEY = { ArrowUp: -1, ArrowDown: 1 };

function listTwoDigitNumbers(length) {
  return Array.from({ length }, (_, index) => String(index).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24);
const MINUTES = listTwoDigitNumbers(60);

export function TimeWheels({ value, locale, onChange }) {
  const [hour, minute] = value.split(':');

  return (
    <div className="time-wheels" style={{ '--row-height': `${ROW_HEIGHT}px` }}>
      <Wheel
        label={locale.hour}
        options={HOURS}
        value={hour}
        onChange={nextHour => onChange(`${nextHour}:${minute}`)}
      />
      <span aria-hidden>:</span>
      <Wheel
        label={locale.minute}
        options={MINUTES}
        value={minute}
        onChange={nextMinute => onChange(`${hour}:${nextMinute}`)}
      />
    </div>
  );
}

function Wheel({ label, options, value, onChange }) {
  const id = useId();
  const listRef = useRef(null);
  const selectedIndex = options.indexOf(value);

  useLayoutEffect(() => {
    listRef.current.scrollTop = selectedIndex * ROW_HEIGHT;
  }, [selectedIndex]);

  function selectIndex(index) {
    if (index !== selectedIndex && options[index]) {
      onChange(options[index]);
    }
  }

  function handleKeyDown(event) {
    const step = INDEX_STEP_BY_KEY[event.key];
    if (step) {
      event.preventDefault();
      selectIndex(selectedIndex + step);
    }
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={`${id}-${value}`}
      onKeyDown={handleKeyDown}
      onScrollEnd={event =>
        selectIndex(Math.round(event.target.scrollTop / ROW_HEIGHT))
      }
    >
      {options.map((option, index) => (
        <div
          key={option}
          id={`${id}-${option}`}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => selectIndex(index)}
        >
          {option}
        </div>
      ))}
    </div>
  );
}
