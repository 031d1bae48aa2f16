import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showErrorToast } from '../../components/feedback/showToast';
import { useUserAction } from '../../components/feedback/useUserAction';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { AppError } from '../../domain/AppError';
import { MAX_ATTACHMENT_COUNT } from '../../domain/limits';
import {
  useCheckFreeSpace,
  useImportAttachments,
} from '../../hooks/useAttachments';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';

export function buildCopyError({ id, errorCode }) {
  return new AppError(errorCode, `attachment ${id} was not copied`);
}

/** Picks files, warns if storage is low, and copies them into the form. */
export function useAttachFiles(form) {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const { formatFileSize } = useFormatter();
  const openSheet = useOpenSheet();
  const checkFreeSpace = useCheckFreeSpace();

  const attachmentImport = useImportAttachments(attachment => {
    // Picking a file again replaces its failed copy.
    const otherAttachments = form
      .getValues('attachments')
      .filter(
        ({ errorCode, originalName }) =>
          !errorCode || originalName !== attachment.originalName,
      );
    form.setValue('attachments', [...otherAttachments, attachment], {
      shouldDirty: true,
    });
    if (attachment.errorCode) {
      const title = t('attachments.copyFailed', {
        name: attachment.originalName,
      });
      showErrorToast(t, title, buildCopyError(attachment));
    }
  });

  async function confirmFreeSpace(pickedFiles) {
    const { isLow, freeBytes } = await checkFreeSpace(pickedFiles);
    return (
      !isLow ||
      openSheet(ConfirmSheet, {
        icon: 'harddisk',
        tone: 'amber',
        title: t('attachments.lowStorageTitle'),
        message: t('attachments.lowStorageMessage', {
          freeSpace: formatFileSize(freeBytes),
        }),
        cancelLabel: t('common.notNow'),
        confirmLabel: t('attachments.attachAnyway'),
      })
    );
  }

  const attachFiles = useUserAction(t('attachments.attachFailed'), async () => {
    Keyboard.dismiss();
    const pickedFiles = await filePicker.pickFiles({ allowMultiple: true });
    const attachmentCount =
      form.getValues('attachments').filter(file => !file.errorCode).length +
      pickedFiles.length;
    if (attachmentCount > MAX_ATTACHMENT_COUNT) {
      throw new AppError(
        'tooManyAttachments',
        `attachmentCount must be at most ${MAX_ATTACHMENT_COUNT}, received ${attachmentCount}`,
      );
    }
    if (pickedFiles.length > 0 && (await confirmFreeSpace(pickedFiles))) {
      await attachmentImport.mutateAsync(pickedFiles);
    }
  });

  return { attachFiles, isCopying: attachmentImport.isPending };
}
