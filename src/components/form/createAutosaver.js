const AUTOSAVE_INTERVAL_MS = 400;

/**
 * Calls `save` at most once an interval while changes keep arriving. A run of
 * failed timed saves reaches `onError` once; a failed `flush` always does.
 */
export function createAutosaver({ save, onError }) {
  let timeoutId = null;
  let revision = 0;
  // The latest revision that was stored or cancelled. A running save is neither.
  let settledRevision = 0;
  let hasReportedError = false;

  function stopTimer() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function cancel() {
    stopTimer();
    settledRevision = revision;
  }

  async function saveChanges() {
    stopTimer();
    if (settledRevision === revision) {
      return true;
    }
    const savedRevision = revision;
    try {
      await save();
      settledRevision = Math.max(settledRevision, savedRevision);
      hasReportedError = false;
      return true;
    } catch (error) {
      if (!hasReportedError) {
        hasReportedError = true;
        onError(error);
      }
      return false;
    }
  }

  function schedule({ isErrorReported = hasReportedError } = {}) {
    revision += 1;
    hasReportedError = isErrorReported;
    timeoutId ??= setTimeout(saveChanges, AUTOSAVE_INTERVAL_MS);
  }

  /** Saves pending changes now. Resolves to whether none is left. */
  function flush() {
    hasReportedError = false;
    return saveChanges();
  }

  return { schedule, flush, cancel };
}
