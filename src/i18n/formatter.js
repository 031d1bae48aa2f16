import { getFileExtension, getFileKind } from '../domain/fileTypes';
import { groupDigits } from '../domain/numberText';
import {
  formatInOffset,
  formatUtcOffset,
  isInDeviceZone,
} from '../domain/time';
import { getContentType } from '../domain/eventTypes';
import { getTranslator } from '.';

const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Turns stored values into text in `language`, for screens and reports. */
export function createFormatter(language, clock) {
  const t = getTranslator(language);
  const noRecord = t('record.noRecord');
  const patterns = t('record.pattern', { returnObjects: true });

  function formatYen(amountYen) {
    return amountYen === null ? noRecord : `¥${groupDigits(amountYen)}`;
  }

  function formatCalendarDate(date) {
    return formatInOffset(Date.parse(date), 0, patterns.date);
  }

  function formatInstantDate(epochMs, utcOffsetMinutes) {
    return formatInOffset(epochMs, utcOffsetMinutes, patterns.date);
  }

  function formatMonthDay(epochMs, utcOffsetMinutes) {
    return formatInOffset(epochMs, utcOffsetMinutes, patterns.monthDay);
  }

  /** Names the offset where it isn't the device's. */
  function formatDateTime(
    epochMs,
    utcOffsetMinutes = clock.getUtcOffsetMinutes(epochMs),
  ) {
    const text = formatInOffset(epochMs, utcOffsetMinutes, patterns.dateTime);
    return isInDeviceZone({ epochMs, utcOffsetMinutes }, clock)
      ? text
      : `${text} (${formatUtcOffset(utcOffsetMinutes)})`;
  }

  function formatOccurredAt(event) {
    return formatDateTime(event.occurredAt, event.utcOffsetMinutes);
  }

  function formatCreatedAt(event) {
    return formatDateTime(event.createdAt, event.createdUtcOffsetMinutes);
  }

  function formatFileType(attachment) {
    const kind = getFileKind(attachment);
    const extension = getFileExtension(attachment);
    return kind === 'other' && extension
      ? extension.toUpperCase()
      : t(`record.fileKind.${kind}`);
  }

  /** One of the values that a correction can replace. */
  function formatEventField(event, field) {
    switch (field) {
      case 'type':
        return t(`record.type.${getContentType(event)}`);
      case 'occurredAt':
        return formatOccurredAt(event);
      case 'amountYen':
        return formatYen(event.amountYen);
      case 'speaker':
      case 'contactChannel':
        return event[field]
          ? t(`record.${field}.${event[field]}`)
          : t('record.emptyValue');
      default:
        return event[field] || t('record.emptyValue');
    }
  }

  /** The old or new value of a row of `case_changes`. */
  function formatCaseField(field, value) {
    if (value === null) {
      return t('record.emptyValue');
    }
    if (field === 'status') {
      return t(`record.status.${value}`);
    }
    return field === 'startDate' ? formatCalendarDate(value) : value;
  }

  return {
    formatYen,
    formatCalendarDate,
    formatInstantDate,
    formatMonthDay,
    formatDateTime,
    formatOccurredAt,
    formatCreatedAt,
    formatFileType,
    formatFileSize,
    formatEventField,
    formatCaseField,
  };
}

export function formatFileSize(sizeBytes) {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= 1024) {
    size /= 1024;
    unitIndex += 1;
  }
  const roundedSize = Number(size.toFixed(size < 10 ? 1 : 0));
  return `${roundedSize} ${FILE_SIZE_UNITS[unitIndex]}`;
}
