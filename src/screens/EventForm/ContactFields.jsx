import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../components/ChoiceChip';
import { FormTextInput } from '../../components/form/FormTextInput';
import { InputFrame } from '../../components/form/InputFrame';
import { OptionalFields } from '../../components/form/OptionalFields';
import { InlineRow } from '../../components/InlineRow';
import { CONTACT_CHANNELS, isExchangeType } from '../../domain/eventTypes';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { CONTACT_CHANNEL_ICONS } from '../../theme/recordIcons';

export function ContactFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'contactChannel' });
  const type = useWatch({ control, name: 'type' });
  return (
    <OptionalFields
      control={control}
      names={['contactChannel', 'attendees']}
      label={t('eventForm.addContact')}
    >
      <InputFrame label={t('record.field.contactChannel')} isOptional>
        <InlineRow>
          {CONTACT_CHANNELS.map(channel => (
            <ChoiceChip
              key={channel}
              role="checkbox"
              icon={CONTACT_CHANNEL_ICONS[channel]}
              label={t(`record.contactChannel.${channel}`)}
              isSelected={channel === field.value}
              onPress={() =>
                field.onChange(channel === field.value ? null : channel)
              }
            />
          ))}
        </InlineRow>
      </InputFrame>
      <FormTextInput
        control={control}
        name="attendees"
        label={t('record.field.attendees')}
        isOptional
        placeholder={t('eventForm.attendeesPlaceholder')}
        hint={isExchangeType(type) && t('common.printedForPartner')}
        lengthLimit={MAX_NOTE_LENGTH}
        lineCount={1}
      />
    </OptionalFields>
  );
}
