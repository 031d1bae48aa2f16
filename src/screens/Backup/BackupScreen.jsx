import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProgressView } from '../../components/feedback/ProgressView';
import { useUserAction } from '../../components/feedback/useUserAction';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import {
  backupFormSchema,
  DEFAULT_BACKUP_FORM_VALUES,
} from '../../domain/backupForm';
import { announceText } from '../../hooks/useAnnouncement';
import { useBackup } from '../../hooks/useBackup';
import { BackupForm } from './BackupForm';
import { BackupResult } from './BackupResult';
import { MissingFilesSheet } from './MissingFilesSheet';

const CROSS_FIELD_NAMES = ['passwordConfirmation'];

export function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { missingFileCheck, creation, saving } = useBackup();
  const form = useSchemaForm(backupFormSchema, {
    crossFieldNames: CROSS_FIELD_NAMES,
    defaultValues: DEFAULT_BACKUP_FORM_VALUES,
  });
  usePreventRemove(missingFileCheck.isPending || creation.isPending, () =>
    announceText(t('common.keepOpen')),
  );

  const saveBackup = useUserAction(t('backup.saveFailed'), saving.mutateAsync);

  async function createBackup({ isEncrypted, password }) {
    const missingFiles = await missingFileCheck.mutateAsync();
    if (
      missingFiles.length > 0 &&
      !(await openSheet(MissingFilesSheet, { missingFiles }))
    ) {
      return;
    }
    const backup = await creation.mutateAsync({
      password: isEncrypted ? password : null,
      skippedAttachmentIds: missingFiles.map(file => file.id),
    });
    await saveBackup(backup);
  }
  const submitForm = useUserAction(
    t('backup.createFailed'),
    form.handleSubmit(createBackup),
  );

  if (creation.isPending) {
    return (
      <ProgressView
        icon="tray-arrow-up"
        title={t('backup.creating')}
        message={t('common.keepOpen')}
        percent={creation.percent}
      />
    );
  }
  if (creation.isSuccess) {
    return (
      <BackupResult
        backup={creation.data}
        isEncrypted={form.getValues('isEncrypted')}
        isSaving={saving.isPending}
        isSaved={saving.data === true}
        onSave={() => saveBackup(creation.data)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <BackupForm
      form={form}
      isBusy={missingFileCheck.isPending}
      onSubmit={submitForm}
    />
  );
}
