import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';

// The most that fits a 320-point screen at the display size.
const MAX_DISPLAY_AMOUNT_YEN = 9_999_999_999;

/** Yen in tabular figures, or a quiet "no record" for null. */
export function AmountText({ amountYen, variant = 'heading', ...textProps }) {
  const { formatYen } = useFormatter();
  const appearanceProps =
    amountYen === null
      ? { variant: 'small', color: 'textSecondary', tone: undefined }
      : {
          variant: getFittingVariant(variant, amountYen),
          adjustsFontSizeToFit: true,
          numberOfLines: 1,
          style: styles.figures,
        };
  return (
    <AppText {...textProps} {...appearanceProps}>
      {formatYen(amountYen)}
    </AppText>
  );
}

function getFittingVariant(variant, amountYen) {
  return variant === 'display' && amountYen > MAX_DISPLAY_AMOUNT_YEN
    ? 'title'
    : variant;
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
