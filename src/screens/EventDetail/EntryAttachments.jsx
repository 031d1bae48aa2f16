import { useTranslation } from 'react-i18next';
import { useUserAction } from '../../components/feedback/useUserAction';
import { AttachmentRow } from '../../components/record/AttachmentRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { SheetPanel } from '../../components/sheets/SheetLayout';
import { useOpenAttachment } from '../../hooks/useAttachments';
import { TitledGroup } from './TitledGroup';

export function EntryAttachments({ attachments }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openAttachment = useOpenAttachment();

  const showAttachment = useUserAction(
    t('attachments.openFailed'),
    async attachment => {
      try {
        await openAttachment(attachment);
      } catch (error) {
        if (error.code !== 'attachmentMissing') {
          throw error;
        }
        await openSheet(MissingFileSheet, { attachment });
      }
    },
  );

  return (
    <TitledGroup title={t('record.field.attachments')}>
      {attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onPress={() => showAttachment(attachment)}
        />
      ))}
    </TitledGroup>
  );
}

function MissingFileSheet({ attachment, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="file-question-outline"
      tone="red"
      title={t('attachments.missingTitle')}
      message={t('attachments.missingMessage')}
      cancelLabel={t('common.ok')}
      onClose={onClose}
    >
      <SheetPanel hasRows>
        <AttachmentRow attachment={attachment} />
      </SheetPanel>
    </ConfirmSheet>
  );
}
