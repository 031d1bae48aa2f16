import { StyleSheet } from 'react-native';
import { spacingScale } from '../../theme';
import { ChoiceChip } from '../ChoiceChip';
import { InlineRow } from '../InlineRow';

/** Earlier values, directly under the field `name` that they fill. */
export function SuggestionChips({ form, name, suggestions }) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <InlineRow style={styles.row}>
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
    </InlineRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacingScale.sm },
});
