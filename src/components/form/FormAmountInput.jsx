import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseAmountYen } from '../../domain/amount';
import { formatAmountInput } from '../../domain/numberText';
import { useFormatter, useLanguage } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/joinText';
import { spacingScale } from '../../theme';
import { AppText } from '../AppText';
import { ChoiceChip } from '../ChoiceChip';
import { FormTextInput } from './FormTextInput';

// The decimal keypad has no 万, so a key offers it after a number that it can follow.
const TEN_THOUSANDS_COUNT = /^[1-9],?\d{0,3}(\.\d+)?$/;

/**
 * An optional yen amount. The text stays as typed until the input loses the
 * focus, and the hint shows how it is read. `describeAmount(amountYen)` adds to
 * the hint. An amount always has one, so that the form doesn't move on blur.
 */
export function FormAmountInput({
  control,
  name,
  isLarge = false,
  describeAmount,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const language = useLanguage();
  const { field } = useController({ control, name });
  const text = field.value;
  const { amountYen = null } = parseAmountYen(text);
  const hasAmount = amountYen !== null;
  const isFormatted = text === formatAmountInput(amountYen);
  const description = hasAmount && describeAmount?.(amountYen);

  function formatText() {
    if (hasAmount && !isFormatted) {
      field.onChange(formatAmountInput(amountYen));
    }
  }

  return (
    <FormTextInput
      {...inputProps}
      control={control}
      name={name}
      isOptional
      hint={
        hasAmount &&
        joinDetails([
          !(isFormatted && description) && formatYen(amountYen),
          description,
        ])
      }
      inputMode="decimal"
      inputAccessoryViewButtonLabel={t('common.done')}
      autoCorrect={false}
      onBlur={formatText}
      prefix={
        <AppText
          aria-hidden
          variant={isLarge ? 'heading' : 'bodyStrong'}
          color="textSecondary"
          style={styles.yenSign}
        >
          ¥
        </AppText>
      }
      suffix={
        language === 'ja' &&
        TEN_THOUSANDS_COUNT.test(text) && (
          <View style={styles.unitKey}>
            <ChoiceChip
              role="button"
              label="万"
              onPress={() => field.onChange(`${text}万`)}
            />
          </View>
        )
      }
      style={[styles.input, isLarge && styles.largeInput]}
    />
  );
}

const styles = StyleSheet.create({
  yenSign: { flexShrink: 0, paddingLeft: 14 },
  input: {
    fontVariant: ['tabular-nums'],
    fontWeight: '600',
    paddingLeft: spacingScale.sm,
  },
  unitKey: { marginRight: 6 },
  largeInput: { fontSize: 20, fontWeight: '800', minHeight: 52 },
});
