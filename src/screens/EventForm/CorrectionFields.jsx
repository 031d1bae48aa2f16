import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextInput } from '../../components/form/FormTextInput';
import { InputFrame } from '../../components/form/InputFrame';
import { useNonTextField } from '../../components/form/useNonTextField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { EntryRow } from './EntryRow';

export function CorrectionFields({ control, target, onChooseTarget }) {
  const { t } = useTranslation();
  const { errorCode, frameProps } = useNonTextField({
    control,
    name: 'correctsEventId',
  });
  const { field: voidField } = useController({ control, name: 'isVoid' });
  return (
    <>
      <InputFrame
        {...frameProps}
        label={t('eventForm.target')}
        errorCode={errorCode}
      >
        <RowGroup>
          <EntryRow
            entry={target}
            trailingIcon="chevron-down"
            onPress={onChooseTarget}
          />
          <SwitchRow
            title={t('record.void')}
            subtitle={t('eventForm.voidHint')}
            value={voidField.value}
            onChange={voidField.onChange}
          />
        </RowGroup>
      </InputFrame>
      <FormTextInput
        control={control}
        name="correctionReason"
        label={t('record.field.correctionReason')}
        placeholder={t('eventForm.reasonPlaceholder')}
        lengthLimit={MAX_NOTE_LENGTH}
        lineCount={1}
      />
    </>
  );
}
