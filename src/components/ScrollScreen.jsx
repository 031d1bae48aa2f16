import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacingScale } from '../theme';
import { BottomActionBar } from './BottomActionBar';
import { FieldScrollView } from './form/FieldScrollView';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';

/** Scrolling content, with `footer` in a bar that stays above the keyboard. */
export function ScrollScreen({ footer, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacingScale.xl + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingScreen>
      <FieldScrollView contentStyle={[styles.content, { paddingBottom }]}>
        {children}
      </FieldScrollView>
      {footer && <BottomActionBar>{footer}</BottomActionBar>}
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: 14, paddingTop: spacingScale.xs },
});
