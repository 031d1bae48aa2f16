import {
  buildCorrection,
  buildEvent,
  createFixedClock,
  createLosAngelesClock,
} from '../../test/domainBuilders';
import { createFormatter } from './formatter';

// It is still 31 March in UTC.
const EPOCH_MS = Date.parse('2027-04-01T08:05+09:00');
const EVENT = buildEvent({
  occurredAt: EPOCH_MS,
  createdAt: Date.parse('2027-04-02T18:40+07:00'),
  createdUtcOffsetMinutes: 420,
});

const english = createFormatter('en', createFixedClock());
const japanese = createFormatter('ja', createFixedClock());

function formatInBothLanguages(functionName, ...parameters) {
  return [english, japanese].map(formatter =>
    formatter[functionName](...parameters),
  );
}

describe('formatYen', () => {
  it('shows a missing amount as "no record"', () => {
    expect(formatInBothLanguages('formatYen', null)).toEqual([
      'no record',
      '記録なし',
    ]);
  });

  it.each([
    [0, '¥0'],
    [999, '¥999'],
    [1220, '¥1,220'],
    [999999999999, '¥999,999,999,999'],
  ])('shows %i as %s', (amountYen, expectedText) => {
    expect(formatInBothLanguages('formatYen', amountYen)).toEqual([
      expectedText,
      expectedText,
    ]);
  });
});

describe('dates on a device in Tokyo', () => {
  it.each([
    ['formatCalendarDate', ['2027-04-01'], ['1 Apr 2027', '2027年4月1日']],
    ['formatInstantDate', [EPOCH_MS, 540], ['1 Apr 2027', '2027年4月1日']],
    ['formatMonthDay', [EPOCH_MS, 540], ['1 Apr', '4月1日']],
    ['formatDateTime', [EPOCH_MS], ['1 Apr 2027, 08:05', '2027年4月1日 08:05']],
    [
      'formatCreatedAt',
      [EVENT],
      ['2 Apr 2027, 18:40 (UTC+07:00)', '2027年4月2日 18:40 (UTC+07:00)'],
    ],
  ])('%s follows the language', (functionName, parameters, expectedTexts) => {
    expect(formatInBothLanguages(functionName, ...parameters)).toEqual(
      expectedTexts,
    );
  });
});

describe('dates on a device in Los Angeles in January', () => {
  const formatter = createFormatter('en', createLosAngelesClock());

  it('keeps a calendar date', () => {
    expect(formatter.formatCalendarDate('2027-04-01')).toBe('1 Apr 2027');
  });

  it('shows an event from Tokyo in its own offset', () => {
    expect(formatter.formatOccurredAt(EVENT)).toBe(
      '1 Apr 2027, 08:05 (UTC+09:00)',
    );
  });

  it('names no offset for a local event from daylight saving time', () => {
    expect(
      formatter.formatDateTime(Date.parse('2027-07-01T15:00-07:00'), -420),
    ).toBe('1 Jul 2027, 15:00');
  });
});

describe('formatFileType', () => {
  it.each([
    ['photo.jpg', ['Image', '画像']],
    ['bracket.dxf', ['DXF', 'DXF']],
    ['README', ['File', 'ファイル']],
  ])('shows %s as %j', (originalName, expectedTexts) => {
    const attachment = { originalName, mimeType: 'application/octet-stream' };

    expect(formatInBothLanguages('formatFileType', attachment)).toEqual(
      expectedTexts,
    );
  });
});

describe('formatFileSize', () => {
  it.each([
    [0, '0 B'],
    [1023, '1023 B'],
    [1024, '1 KB'],
    [1536, '1.5 KB'],
    [188_900, '184 KB'],
    [1_048_575, '1 MB'],
    [52_428_800, '50 MB'],
    [137_438_953_472, '128 GB'],
  ])('shows %i bytes as %s', (sizeBytes, expectedText) => {
    expect(english.formatFileSize(sizeBytes)).toBe(expectedText);
  });
});

describe('formatEventField', () => {
  const correction = buildCorrection(EVENT, {
    seq: 2,
    correctedType: 'reOffer',
  });

  it.each([
    ['type', ['Re-offer', '再提示']],
    ['speaker', ['Us', '当社']],
    ['occurredAt', ['1 Apr 2027, 08:05', '2027年4月1日 08:05']],
    ['amountYen', ['no record', '記録なし']],
    ['contactChannel', ['(none)', '（なし）']],
    ['attendees', ['(none)', '（なし）']],
    ['body', ['Asked for a new lot price.', 'Asked for a new lot price.']],
  ])('shows %s as %j', (field, expectedTexts) => {
    expect(
      formatInBothLanguages('formatEventField', correction, field),
    ).toEqual(expectedTexts);
  });
});

describe('formatCaseField', () => {
  it.each([
    ['status', 'cancelled', ['Cancelled', '中止']],
    ['startDate', '2026-10-01', ['1 Oct 2026', '2026年10月1日']],
    ['memo', null, ['(none)', '（なし）']],
    ['partnerName', 'A&B {{name}}', ['A&B {{name}}', 'A&B {{name}}']],
  ])('shows the %s %j as %j', (field, value, expectedTexts) => {
    expect(formatInBothLanguages('formatCaseField', field, value)).toEqual(
      expectedTexts,
    );
  });
});
