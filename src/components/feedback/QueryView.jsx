import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';
import { spacingScale, useThemeColors } from '../../theme';
import { AppButton } from '../AppButton';
import { CaptionText } from '../AppText';
import { CenteredScreen, MessageView } from './MessageView';

// Most reads finish sooner, and a spinner for a few frames reads as a flicker.
const SPINNER_DELAY_MS = 200;

/** The loading or error state of `query`, or else `children(data)`. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // A fault that fails `query` also fails the screen's other reads.
  function refetchFailedQueries() {
    queryClient.refetchQueries({
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (query.isError) {
    return (
      <FailureView
        title={t('common.loadFailed')}
        error={query.error}
        onRetry={refetchFailedQueries}
      />
    );
  }
  return query.isPending ? <LoadingView /> : children(query.data);
}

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

export function FailureView({ title, error, onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <CenteredScreen>
      <MessageView
        icon="alert-circle-outline"
        tone="red"
        title={title}
        message={`${t('common.recordsUnchanged')}\n${describeError(t, error)}`}
      >
        <AppButton
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      </MessageView>
    </CenteredScreen>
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
