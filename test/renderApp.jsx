import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { openDataStore } from '../src/services/openDataStore';
import { createAppProcess } from './app/createAppProcess';
import { DateTimePicker, PdfView } from './app/standIns';
import { createTestPlatform } from './platform/createTestPlatform';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const FRAME_MS = 16;
const IDLE_FRAME_COUNT = 4;

let appProcess = null;

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

/** An empty installation, for test/builders.js to fill before `renderApp`. */
export function createTestDataStore(platformOptions) {
  return openDataStore(
    createTestPlatform({ isPersistent: true, ...platformOptions }),
  );
}

/**
 * Closes `dataStore` and launches the real App on its files. Timers are fake
 * from here on, and only `waitUntilIdle` and `advanceTime` run them.
 */
export async function renderApp(dataStore) {
  await dataStore.database.close();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  appProcess = createAppProcess({
    DateTimePicker,
    PdfView,
    ...dataStore.platform,
  });

  render(
    <Profiler id="App" onRender={appProcess.recordActivity}>
      <SafeAreaProvider initialMetrics={SAFE_AREA}>
        <App platform={appProcess.platform} />
      </SafeAreaProvider>
    </Profiler>,
  );
  await waitUntilIdle();
  return appProcess;
}

/** Ends the App as the system would: nothing that it does on unmount is stored. */
export async function killApp() {
  await appProcess.terminate();
  screen.unmount();
}

/**
 * Runs frames until neither React nor storage has work left. Every user action
 * ends with this, so that a test can assert absence as well as presence.
 */
export async function waitUntilIdle() {
  let idleFrameCount = 0;
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    const activityCount = appProcess.getActivityCount();
    await act(async () => {
      await appProcess.waitForOperations();
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
    const isIdle = appProcess.getActivityCount() === activityCount;
    idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilIdle();
}
