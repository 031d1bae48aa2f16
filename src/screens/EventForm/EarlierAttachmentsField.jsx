import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputFrame } from '../../components/form/InputFrame';
import { AttachmentRow } from '../../components/record/AttachmentRow';
import { RowGroup } from '../../components/RowGroup';

/** The target's stored files, each of which the correction can supersede. */
export function EarlierAttachmentsField({ control, attachments }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'supersededAttachmentIds' });
  if (attachments.length === 0) {
    return null;
  }

  function renderRow(attachment) {
    const isSuperseded = field.value.includes(attachment.id);
    const toggledIds = isSuperseded
      ? field.value.filter(id => id !== attachment.id)
      : [...field.value, attachment.id];
    return (
      <AttachmentRow
        key={attachment.id}
        attachment={{ ...attachment, isSuperseded }}
        role="checkbox"
        aria-checked={isSuperseded}
        aria-label={t('attachments.supersede', {
          name: attachment.originalName,
        })}
        trailingIcon={
          isSuperseded ? 'checkbox-marked' : 'checkbox-blank-outline'
        }
        trailingTone={isSuperseded ? 'orange' : undefined}
        onPress={() => field.onChange(toggledIds)}
      />
    );
  }

  return (
    <InputFrame
      label={t('attachments.earlier')}
      hint={t('attachments.earlierHint')}
    >
      <RowGroup>{attachments.map(renderRow)}</RowGroup>
    </InputFrame>
  );
}
