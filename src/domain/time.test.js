import {
  createFixedClock,
  createLosAngelesClock,
} from '../../test/domainBuilders';
import {
  formatFileTimestamp,
  formatUtcOffset,
  getCurrentDate,
  isCalendarDate,
  setWallClock,
} from './time';

function buildInstant(isoTime, utcOffsetMinutes) {
  return { epochMs: Date.parse(isoTime), utcOffsetMinutes };
}

describe('getCurrentDate', () => {
  it.each([
    ['2027-04-01T08:30+09:00', 540, '2027-04-01'],
    ['2027-03-31T23:30-07:00', -420, '2027-03-31'],
  ])('is the local date at %s', (now, utcOffsetMinutes, expectedDate) => {
    expect(getCurrentDate(createFixedClock(now, utcOffsetMinutes))).toBe(
      expectedDate,
    );
  });
});

describe('isCalendarDate', () => {
  it('accepts a leap day', () => {
    expect(isCalendarDate('2028-02-29')).toBe(true);
  });

  it.each(['', '2027-02-29', '2027-4-1', '2027/04/01', '2027-04-01T00:00'])(
    'rejects %j',
    text => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe('formatUtcOffset', () => {
  it.each([
    [540, 'UTC+09:00'],
    [0, 'UTC+00:00'],
    [345, 'UTC+05:45'],
    [-210, 'UTC-03:30'],
  ])('formats %i minutes as %s', (utcOffsetMinutes, expectedText) => {
    expect(formatUtcOffset(utcOffsetMinutes)).toBe(expectedText);
  });
});

describe('formatFileTimestamp', () => {
  it('uses the local time', () => {
    expect(
      formatFileTimestamp(buildInstant('2027-04-01T08:05+09:00', 540)),
    ).toBe('20270401-0805');
  });
});

describe('setWallClock on a device in Los Angeles', () => {
  const clock = createLosAngelesClock();
  const winterInstant = buildInstant('2027-01-08T09:30-08:00', -480);
  const summerInstant = buildInstant('2027-07-01T09:30-07:00', -420);

  it('changes the time and keeps the date', () => {
    expect(setWallClock(winterInstant, { time: '23:59' }, clock)).toEqual(
      buildInstant('2027-01-08T23:59-08:00', -480),
    );
  });

  it('keeps the time when the date moves into daylight saving time', () => {
    expect(setWallClock(winterInstant, { date: '2027-07-01' }, clock)).toEqual(
      summerInstant,
    );
  });

  it('keeps the time when the date moves out of daylight saving time', () => {
    expect(setWallClock(summerInstant, { date: '2027-01-08' }, clock)).toEqual(
      winterInstant,
    );
  });

  it.each([
    ['winter', winterInstant],
    ['summer', summerInstant],
  ])('moves a skipped time forward, starting from %s', (_season, instant) => {
    const changes = { date: '2027-03-14', time: '02:30' };

    expect(setWallClock(instant, changes, clock)).toEqual(
      buildInstant('2027-03-14T03:30-07:00', -420),
    );
  });

  it.each([
    ['2027-11-07T01:30-07:00', -420, '2027-11-07T01:45-07:00'],
    ['2027-11-07T01:30-08:00', -480, '2027-11-07T01:45-08:00'],
  ])(
    'keeps the offset of %s within the repeated hour',
    (isoTime, offset, expectedTime) => {
      expect(
        setWallClock(buildInstant(isoTime, offset), { time: '01:45' }, clock),
      ).toEqual(buildInstant(expectedTime, offset));
    },
  );

  it('keeps the offset of an instant entered in Tokyo', () => {
    const instant = buildInstant('2027-01-08T09:30+09:00', 540);

    expect(setWallClock(instant, { date: '2027-07-01' }, clock)).toEqual(
      buildInstant('2027-07-01T09:30+09:00', 540),
    );
  });
});
