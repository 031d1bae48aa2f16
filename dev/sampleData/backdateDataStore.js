import moment from 'moment';

/**
 * Returns `dataStore` with a fixed clock: `daysAgo` days before today, at the
 * local `time` (`HH:mm`) plus `delayMinutes`.
 */
export function backdateDataStore(
  dataStore,
  { daysAgo, time, delayMinutes = 0 },
) {
  const { platform } = dataStore;
  const [hour, minute] = time.split(':').map(Number);
  const epochMs = moment(platform.clock.getCurrentTime())
    .subtract(daysAgo, 'days')
    .set({ hour, minute })
    .add(delayMinutes, 'minutes')
    .startOf('minute')
    .valueOf();
  const clock = { ...platform.clock, getCurrentTime: () => epochMs };
  return { ...dataStore, platform: { ...platform, clock } };
}
