import { useHeaderHeight } from '@react-navigation/elements';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacingScale } from '../theme';
import { BottomActionBar } from './BottomActionBar';
import { FieldScrollerContext, useFieldScroller } from './form/fieldScroller';

/**
 * A screen of scrolling content, with `footer` in a bar that stays above the
 * keyboard. Inputs inside it scroll into view while they have the focus.
 */
export function ScrollScreen({ footer, children }) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const { scroller, scrollViewProps, contentRef } = useFieldScroller();
  const paddingBottom = spacingScale.xl + (footer ? 0 : insets.bottom);
  return (
    // Edge-to-edge Android doesn't resize the window, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom }]}
        >
          <FieldScrollerContext value={scroller}>
            {children}
          </FieldScrollerContext>
        </View>
      </ScrollView>
      {footer && <BottomActionBar>{footer}</BottomActionBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...contentColumn, gap: 14, paddingTop: spacingScale.xs },
});
