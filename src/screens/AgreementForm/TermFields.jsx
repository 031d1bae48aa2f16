import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColumnPair } from '../../components/ColumnPair';
import { FormAmountInput } from '../../components/form/FormAmountInput';
import { FormTextInput } from '../../components/form/FormTextInput';
import { IconOnlyButton } from '../../components/IconOnlyButton';
import { InlineRow } from '../../components/InlineRow';
import { HeadingText } from '../../components/HeadingText';
import { Surface } from '../../components/Surface';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { spacingScale } from '../../theme';

export function TermFields({ form, index, onRemove }) {
  const { t } = useTranslation();
  const { control } = form;
  const termNumber = index + 1;
  return (
    <Surface style={styles.surface}>
      <InlineRow isSpread style={styles.heading}>
        <HeadingText>{t('agreementForm.term', { termNumber })}</HeadingText>
        <IconOnlyButton
          icon="trash-can-outline"
          isSubtle
          label={t('agreementForm.removeTerm', { termNumber })}
          onPress={onRemove}
        />
      </InlineRow>
      <FormTextInput
        control={control}
        name={`terms.${index}.itemName`}
        label={t('record.field.itemName')}
        lengthLimit={MAX_NAME_LENGTH}
        onNext={() => form.setFocus(`terms.${index}.before`)}
      />
      <ColumnPair>
        {['before', 'after'].map(field => (
          <FormTextInput
            key={field}
            control={control}
            name={`terms.${index}.${field}`}
            label={t(`record.field.${field}`)}
            lengthLimit={MAX_NOTE_LENGTH}
            lineCount={1}
          />
        ))}
      </ColumnPair>
      <FormAmountInput
        control={control}
        name={`terms.${index}.amount`}
        label={t('record.field.termAmount')}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacingScale.md, paddingTop: spacingScale.xs },
  heading: { marginBottom: -spacingScale.md, marginRight: -spacingScale.md },
});
