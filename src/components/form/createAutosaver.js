const AUTOSAVE_INTERVAL_MS = 400;

/**
 * Calls `save` at most once an interval while changes keep arriving. A run of
 * failed timed saves reaches `onError` once; a failed `flush` always does.
 */
export function createAutosaver({ save, onError }) {
  let timeoutId = null;
  let hasUnsavedChanges = false;
  let hasReportedError = false;

  function cancel() {
    clearTimeout(timeoutId);
    timeoutId = null;
    hasUnsavedChanges = false;
  }

  async function saveChanges() {
    if (!hasUnsavedChanges) {
      return true;
    }
    cancel();
    try {
      await save();
      hasReportedError = false;
      return true;
    } catch (error) {
      hasUnsavedChanges = true;
      if (!hasReportedError) {
        hasReportedError = true;
        onError(error);
      }
      return false;
    }
  }

  function schedule({ isErrorReported = hasReportedError } = {}) {
    hasUnsavedChanges = true;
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
