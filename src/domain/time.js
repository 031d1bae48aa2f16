import moment from 'moment';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';

export function getCurrentInstant(clock) {
  const epochMs = clock.getCurrentTime();
  return { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
}

export function isInDeviceZone({ epochMs, utcOffsetMinutes }, clock) {
  return clock.getUtcOffsetMinutes(epochMs) === utcOffsetMinutes;
}

export function truncateToMinute(epochMs) {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function formatInOffset(epochMs, utcOffsetMinutes, pattern) {
  return moment.utc(epochMs + utcOffsetMinutes * MINUTE_MS).format(pattern);
}

export function formatUtcOffset(utcOffsetMinutes) {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const minutes = Math.abs(utcOffsetMinutes);
  const duration = [minutes / 60, minutes % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return `UTC${sign}${duration}`;
}

export function formatFileTimestamp({ epochMs, utcOffsetMinutes }) {
  return formatInOffset(epochMs, utcOffsetMinutes, 'YYYYMMDD-HHmm');
}

export function getWallClock({ epochMs, utcOffsetMinutes }) {
  return {
    date: formatInOffset(epochMs, utcOffsetMinutes, DATE_PATTERN),
    time: formatInOffset(epochMs, utcOffsetMinutes, TIME_PATTERN),
  };
}

export function getCurrentDate(clock) {
  return getWallClock(getCurrentInstant(clock)).date;
}

export function isCalendarDate(text) {
  return moment.utc(text, DATE_PATTERN, true).isValid();
}

/**
 * Moves `instant` to another wall-clock `date` or `time`. An instant in the
 * device's zone follows that zone across daylight saving changes. One that was
 * entered in another zone keeps its offset.
 */
export function setWallClock(instant, changes, clock) {
  const { date, time } = { ...getWallClock(instant), ...changes };
  const wallClockMs = moment.utc(`${date}T${time}`).valueOf();
  const getEpochMs = offsetMinutes => wallClockMs - offsetMinutes * MINUTE_MS;
  const { utcOffsetMinutes } = instant;
  if (!isInDeviceZone(instant, clock)) {
    return { epochMs: getEpochMs(utcOffsetMinutes), utcOffsetMinutes };
  }
  // The two offsets differ only for a time that daylight saving skips. The
  // smaller one moves such a time forward, as the system clock does.
  const firstOffset = clock.getUtcOffsetMinutes(getEpochMs(utcOffsetMinutes));
  const secondOffset = clock.getUtcOffsetMinutes(getEpochMs(firstOffset));
  const epochMs = getEpochMs(Math.min(firstOffset, secondOffset));
  return { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
}
