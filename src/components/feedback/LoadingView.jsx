import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacingScale, useThemeColors } from '../../theme';
import { CaptionText } from '../AppText';

// Most reads finish sooner, and a spinner for a few frames reads as a flicker.
const SPINNER_DELAY_MS = 200;

export function LoadingView() {
  const { t } = useTranslation();
  const theme = useThemeColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsSpinnerVisible(true),
      SPINNER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isSpinnerVisible) {
    return null;
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={theme.accent}
      />
      <CaptionText>{t('common.loading')}</CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    alignItems: 'center',
    flex: 1,
    gap: spacingScale.md,
    justifyContent: 'center',
    paddingBottom: 56,
  },
});
