import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';

/** Yen in tabular figures, or a quiet "no record" for null. */
export function AmountText({ amountYen, variant = 'heading', ...textProps }) {
  const { formatYen } = useFormatter();
  const appearanceProps =
    amountYen === null
      ? { variant: 'small', color: 'textSecondary', tone: undefined }
      : { variant, style: styles.figures };
  return (
    <AppText {...textProps} {...appearanceProps}>
      {formatYen(amountYen)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
