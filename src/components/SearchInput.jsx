import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { cornerRadius, spacingScale, useThemeColors } from '../theme';
import { AppIcon } from './AppIcon';
import { ThemedTextInput } from './form/ThemedTextInput';
import { IconOnlyButton } from './IconOnlyButton';
import { Surface } from './Surface';

export function SearchInput({ label, value, isBusy = false, onChange }) {
  const { t } = useTranslation();
  const theme = useThemeColors();
  const inputRef = useRef(null);

  function clearText() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <Surface style={styles.box}>
      {isBusy ? (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={theme.accent}
        />
      ) : (
        <AppIcon name="magnify" />
      )}
      <ThemedTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconOnlyButton
          icon="close-circle"
          isSubtle
          label={t('common.clearSearch')}
          onPress={clearText}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: cornerRadius.control,
    flexDirection: 'row',
    padding: 0,
    paddingLeft: 14,
  },
  input: { paddingHorizontal: spacingScale.sm },
});
