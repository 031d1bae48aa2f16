export const systemClock = {
  getCurrentTime: () => Date.now(),
  // Subtracting from 0 gives 0 for UTC, where negation would give -0.
  getUtcOffsetMinutes: epochMs => 0 - new Date(epochMs).getTimezoneOffset(),
};
