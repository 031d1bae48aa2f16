import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { MessageView } from '../../components/feedback/MessageView';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/joinText';

export function BackupResult({
  backup,
  isEncrypted,
  isSaving,
  isSaved,
  onSave,
  onDone,
}) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const textKey = isSaved ? 'backup.saved' : 'backup.unsaved';
  useAnnouncement(t(`${textKey}.title`));
  return (
    <ScrollScreen
      footer={
        <AppButton
          label={t(`${textKey}.action`)}
          isBusy={isSaving}
          onPress={isSaved ? onDone : onSave}
        />
      }
    >
      <MessageView
        icon={isSaved ? 'check-decagram' : 'tray-arrow-up'}
        tone={isSaved ? 'green' : 'amber'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      <RowGroup>
        <IconRow
          icon="folder-zip-outline"
          tone="orange"
          title={backup.fileName}
          subtitle={joinDetails([
            formatFileSize(backup.sizeBytes),
            t(isEncrypted ? 'backup.encrypted' : 'backup.notEncrypted'),
          ])}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
