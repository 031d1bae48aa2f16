import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacingScale } from '../../theme';
import { AppText, CaptionText } from '../AppText';
import { IconLabel } from '../IconLabel';
import { InlineRow } from '../InlineRow';

/** The label above an input, and its error or hint and its counter below. */
export function InputFrame({
  label,
  isOptional = false,
  labelNote,
  hint,
  errorCode,
  counterText,
  children,
  ...viewProps
}) {
  const { t } = useTranslation();
  const errorText = errorCode && t(`errors.${errorCode}`);
  useAnnouncement(errorText);
  return (
    <View {...viewProps} collapsable={false} style={styles.frame}>
      {label && (
        <InlineRow isSpread>
          <AppText variant="captionStrong" color="textBody">
            {label}
            {isOptional && <CaptionText> {t('common.optional')}</CaptionText>}
          </AppText>
          {labelNote && (
            <CaptionText numberOfLines={1}>{labelNote}</CaptionText>
          )}
        </InlineRow>
      )}
      {children}
      {Boolean(errorText || hint || counterText) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {errorText ? (
              <IconLabel role="alert" icon="alert-circle" tone="red">
                {errorText}
              </IconLabel>
            ) : (
              <CaptionText>{hint}</CaptionText>
            )}
          </View>
          {counterText && <CaptionText>{counterText}</CaptionText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacingScale.sm },
  message: { flex: 1 },
});
