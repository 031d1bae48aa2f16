import { useTranslation } from 'react-i18next';
import { CaptionText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetPanel } from '../../components/sheets/SheetLayout';

const MAX_LISTED_FILE_COUNT = 100;

export function MissingFilesSheet({ missingFiles, onClose }) {
  const { t } = useTranslation();
  const hiddenCount = missingFiles.length - MAX_LISTED_FILE_COUNT;
  return (
    <ConfirmSheet
      icon="file-question-outline"
      tone="amber"
      title={t('backup.missingTitle', { count: missingFiles.length })}
      message={t('backup.missingMessage')}
      cancelLabel={t('common.notNow')}
      confirmLabel={t('backup.backUpRest')}
      onClose={onClose}
    >
      <SheetPanel hasRows>
        {missingFiles
          .slice(0, MAX_LISTED_FILE_COUNT)
          .map(({ id, originalName, caseNumber }) => (
            <IconRow
              key={id}
              icon="file-alert-outline"
              tone="red"
              title={originalName}
              subtitle={t('record.caseTitle', { caseNumber })}
            />
          ))}
      </SheetPanel>
      {hiddenCount > 0 && (
        <CaptionText>{t('backup.moreMissing', { hiddenCount })}</CaptionText>
      )}
    </ConfirmSheet>
  );
}
