import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCurrentDate } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { IconOnlyButton } from '../IconOnlyButton';
import { InputFrame } from './InputFrame';
import { PickerInput } from './PickerInput';
import { useNonTextField } from './useNonTextField';

/** A calendar date. An optional one can be cleared to null. */
export function FormDateInput({
  control,
  name,
  label,
  isOptional,
  maximumDate,
}) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { formatCalendarDate } = useFormatter();
  const { value, setValue, errorCode, frameProps } = useNonTextField({
    control,
    name,
  });
  return (
    <InputFrame
      {...frameProps}
      label={label}
      isOptional={isOptional}
      errorCode={errorCode}
    >
      <View style={styles.row}>
        <View style={styles.input}>
          <PickerInput
            mode="date"
            label={label}
            text={value ? formatCalendarDate(value) : t('common.notSet')}
            value={value ?? getCurrentDate(clock)}
            maximumDate={maximumDate}
            isInvalid={Boolean(errorCode)}
            onChange={setValue}
          />
        </View>
        {isOptional && value && (
          <IconOnlyButton
            icon="close"
            isSubtle
            label={t('common.clearField', { label })}
            onPress={() => setValue(null)}
          />
        )}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  input: { flex: 1 },
});
