import { usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProgressView } from '../../components/feedback/ProgressView';
import { useUserAction } from '../../components/feedback/useUserAction';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { announceText } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/usePlatform';
import { useRestore } from '../../hooks/useRestore';
import { ChooseBackupStep } from './ChooseBackupStep';
import { PasswordStep } from './PasswordStep';
import { ReviewStep } from './ReviewStep';

/** The state of the three mutations selects the step that is shown. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const openSheet = useOpenSheet();
  const { archiveImport, preparation, commit } = useRestore();
  const form = useForm({ defaultValues: { password: '' } });
  const isWorking =
    archiveImport.isPending || preparation.isPending || commit.isPending;
  usePreventRemove(isWorking, () => announceText(t('common.keepOpen')));

  function prepareRestore(archive, password) {
    preparation.mutate({ archive, password }, { onError: showPasswordError });
  }

  function showPasswordError(error) {
    if (isPasswordError(error)) {
      form.setError('password', { message: error.code });
    }
  }

  function continueAfterImport(archive) {
    if (!archive.isEncrypted) {
      prepareRestore(archive, null);
    }
  }

  const chooseBackup = useUserAction(t('common.actionFailed'), async () => {
    const [pickedFile] = await filePicker.pickFiles({ allowMultiple: false });
    if (pickedFile) {
      preparation.reset();
      archiveImport.mutate(pickedFile, { onSuccess: continueAfterImport });
    }
  });

  const commitRestore = useUserAction(t('restore.commitFailed'), async () => {
    const isConfirmed =
      preparation.data.current?.caseCount === 0 ||
      (await openSheet(ConfirmSheet, {
        icon: 'backup-restore',
        tone: 'red',
        isDestructive: true,
        title: t('restore.confirmTitle'),
        message: t('restore.confirmMessage'),
        cancelLabel: t('common.notNow'),
        confirmLabel: t('restore.replace'),
      }));
    if (isConfirmed) {
      await commit.mutateAsync(preparation.data);
    }
  });

  if (isWorking) {
    return (
      <ProgressView
        icon="backup-restore"
        title={t(commit.isPending ? 'restore.restoring' : 'restore.checking')}
        message={t('common.keepOpen')}
        percent={preparation.isPending ? preparation.percent : undefined}
      />
    );
  }
  if (preparation.isSuccess) {
    return <ReviewStep restore={preparation.data} onRestore={commitRestore} />;
  }
  const error = archiveImport.error ?? preparation.error;
  if (archiveImport.data?.isEncrypted && (!error || isPasswordError(error))) {
    return (
      <PasswordStep
        control={form.control}
        fileName={archiveImport.variables.name}
        onSubmit={form.handleSubmit(({ password }) =>
          prepareRestore(archiveImport.data, password),
        )}
      />
    );
  }
  return <ChooseBackupStep error={error} onChoose={chooseBackup} />;
}

function isPasswordError(error) {
  return error.code === 'wrongPassword';
}
