import { ScrollView, StyleSheet } from 'react-native';
import { spacingScale } from '../../theme';
import { ChoiceChip } from '../ChoiceChip';

/** One line of earlier values, directly under the field `name` that they fill. */
export function SuggestionChips({ form, name, suggestions }) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {suggestions.map(suggestion => (
        <ChoiceChip
          key={suggestion}
          role="button"
          icon="history"
          label={suggestion}
          onPress={() =>
            form.setValue(name, suggestion, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The line scrolls through the screen's side margins.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -spacingScale.lg,
    marginTop: -spacingScale.sm,
  },
  row: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
