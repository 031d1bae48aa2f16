import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Provides what SafeAreaProvider and the system provide on a phone. */
export function DeviceScreen({ hasSystemBars, children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={hasSystemBars ? PHONE_INSETS : ZERO_INSETS}>
        {children}
        {hasSystemBars && <SystemBars />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function SystemBars() {
  return (
    <div aria-hidden>
      <div className="status-bar" style={{ height: PHONE_INSETS.top }}>
        <svg width="54" height="14">
          <text x="10" y="13">
            9:41
          </text>
        </svg>
        <svg width="76" height="14">
          <g fill="none" stroke="currentColor" strokeLinecap="round">
            <path d="M2 11V9.5M7 11V7.5M12 11V5M17 11V2.5" strokeWidth="3" />
            <path
              d="M27 5.2a10 10 0 0 1 14 0M30 8.4a5.8 5.8 0 0 1 8 0"
              strokeWidth="2"
            />
            <rect
              x="49.5"
              y="1.5"
              width="23"
              height="11"
              rx="3.5"
              opacity="0.5"
            />
            <path d="M74.5 5.5v3" opacity="0.5" />
          </g>
          <circle cx="34" cy="11.3" r="1.6" />
          <rect x="51" y="3" width="20" height="8" rx="2" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
