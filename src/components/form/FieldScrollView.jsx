import { ScrollView, View } from 'react-native';
import { FieldScrollerContext, useFieldScroller } from './fieldScroller';

/** A scroll view that keeps the focused input inside it visible. */
export function FieldScrollView({ contentStyle, children, ...props }) {
  const { scroller, scrollViewProps, contentRef } = useFieldScroller();
  return (
    <ScrollView
      {...props}
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}
