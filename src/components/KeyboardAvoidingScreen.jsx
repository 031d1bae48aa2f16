import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Fills a screen down to the top of the keyboard. */
export function KeyboardAvoidingScreen({ style, children }) {
  const headerHeight = useHeaderHeight();
  return (
    // Edge-to-edge Android doesn't resize the window, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
