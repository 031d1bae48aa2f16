import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { SAFE_AREA, waitUntilIdle } from '../renderApp';
import { findAncestor } from './screenContent';
import { querySheet, sendEvent, waitUntilInteractive } from './userActions';

export const KEYBOARD_HEIGHT = 336;

async function emitDeviceEvent(eventName, event) {
  act(() => DeviceEventEmitter.emit(eventName, event));
  await waitUntilInteractive();
}

/** Android's back button, or the swipe from the left edge on iOS. */
export function sendSystemBack() {
  return Platform.OS === 'android' ? pressAndroidBack() : swipeBack();
}

// An open modal is a window of its own, and receives the key instead of the app.
function pressAndroidBack() {
  const sheet = querySheet();
  return sheet
    ? sendEvent(sheet, 'requestClose')
    : emitDeviceEvent('hardwareBackPress');
}

function swipeBack() {
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss
    ? 'nativeDismissCancelled'
    : 'dismissed';
  return sendEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

export function showKeyboard() {
  const { width, height } = SAFE_AREA.frame;
  return emitDeviceEvent(
    Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }),
    {
      endCoordinates: {
        screenX: 0,
        screenY: height - KEYBOARD_HEIGHT,
        width,
        height: KEYBOARD_HEIGHT,
      },
    },
  );
}

export async function moveAppToBackground() {
  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') {
        listener('background');
      }
    }
  });
  await waitUntilIdle();
}

export function sendLayout(element, height) {
  return sendEvent(element, 'layout', {
    persist() {},
    nativeEvent: { layout: { ...SAFE_AREA.frame, height } },
  });
}

export function getScrollView(descendant) {
  return findAncestor(descendant, ({ type }) => type === 'RCTScrollView');
}

/** FlashList's Jest setup measures every row as 100 points high. */
export function scrollToRow(descendant, rowIndex) {
  return sendEvent(getScrollView(descendant), 'scroll', {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * 100 } },
  });
}
