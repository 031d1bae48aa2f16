import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS reports a change before it animates.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

/** The bottom safe-area inset, which is 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : insets.bottom;
}
