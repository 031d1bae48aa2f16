import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../components/ChoiceChip';
import { FormTextInput } from '../../components/form/FormTextInput';
import { InputFrame } from '../../components/form/InputFrame';
import { InlineRow } from '../../components/InlineRow';
import { SegmentedSelector } from '../../components/SegmentedSelector';
import {
  CONTENT_TYPES,
  getValidSpeakers,
  isExchangeType,
} from '../../domain/eventTypes';
import { MAX_BODY_LENGTH } from '../../domain/limits';
import { EventAmountField } from './EventAmountField';
import { getSpeakerForType } from './getSpeakerForType';
import { OccurredAtField } from './OccurredAtField';

/** What was said: the fields that an event and its corrections share. */
export function ContentFields({
  form,
  detail,
  target,
  hasAutoFocus,
  onChooseTarget,
}) {
  const { t } = useTranslation();
  const { control } = form;
  const [type, speaker] = useWatch({ control, name: ['type', 'speaker'] });

  function setFieldValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
  }

  function selectType(selectedType) {
    if (selectedType !== type) {
      const selectedSpeaker = getSpeakerForType(selectedType, form.getValues());
      setFieldValue('type', selectedType);
      setFieldValue('speaker', selectedSpeaker);
    }
  }

  return (
    <>
      <InputFrame label={t('record.field.type')}>
        <InlineRow role="radiogroup" aria-label={t('record.field.type')}>
          {CONTENT_TYPES.map(contentType => (
            <ChoiceChip
              key={contentType}
              role="radio"
              label={t(`record.type.${contentType}`)}
              isSelected={contentType === type}
              onPress={() => selectType(contentType)}
            />
          ))}
          {!target && detail.entries.length > 0 && (
            <ChoiceChip
              role="radio"
              label={t('record.type.correction')}
              isSelected={false}
              onPress={onChooseTarget}
            />
          )}
        </InlineRow>
      </InputFrame>
      <InputFrame label={t('record.field.speaker')}>
        <SegmentedSelector
          role="radiogroup"
          label={t('record.field.speaker')}
          options={getValidSpeakers(type).map(value => ({
            value,
            label: t(`record.speaker.${value}`),
          }))}
          value={speaker}
          onChange={value => setFieldValue('speaker', value)}
        />
      </InputFrame>
      <OccurredAtField control={control} />
      <EventAmountField
        control={control}
        detail={detail}
        target={target}
        autoFocus={hasAutoFocus}
      />
      <FormTextInput
        control={control}
        name="body"
        label={t('record.field.body')}
        isOptional={type !== 'offer'}
        hint={t(
          isExchangeType(type)
            ? 'common.printedForPartner'
            : 'common.notPrintedForPartner',
        )}
        lengthLimit={MAX_BODY_LENGTH}
        lineCount={2}
      />
    </>
  );
}
