import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from './showToast';

/**
 * Wraps the asynchronous handler of a tap. A call while one is running does
 * nothing, and a failure shows a toast with `failureTitle` and the cause.
 */
export function useUserAction(failureTitle, action) {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  return async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...parameters);
    } catch (error) {
      showErrorToast(t, failureTitle, error);
    } finally {
      isRunningRef.current = false;
    }
  };
}
