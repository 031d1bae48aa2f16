import { useCallback, useEffect, useRef, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For a tap that moves another control under the finger, where the second half
 * of a double tap would press it. `isBlocked` is true for a moment after
 * `startBlock`.
 */
export function useDoubleTapBlock() {
  const [isBlocked, setIsBlocked] = useState(false);
  const timeoutIdRef = useRef(null);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const startBlock = useCallback(() => {
    clearTimeout(timeoutIdRef.current);
    setIsBlocked(true);
    timeoutIdRef.current = setTimeout(
      () => setIsBlocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
  }, []);

  return { isBlocked, startBlock };
}
