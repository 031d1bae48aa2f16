import { useTranslation } from 'react-i18next';
import { getFileKind } from '../../domain/fileTypes';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/joinText';
import { FILE_KIND_ICONS } from '../../theme/recordIcons';
import { IconRow } from '../IconRow';

/** A stored attachment, or one that the event form holds. */
export function AttachmentRow({ attachment, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime, formatFileSize, formatFileType } = useFormatter();
  const { errorCode, isSuperseded, recordedAt, utcOffsetMinutes } = attachment;

  if (errorCode) {
    return (
      <IconRow
        {...rowProps}
        icon="file-alert-outline"
        tone="red"
        title={attachment.originalName}
        subtitle={t(`errors.${errorCode}`)}
        subtitleProps={{ tone: 'red' }}
      />
    );
  }
  return (
    <IconRow
      {...rowProps}
      {...FILE_KIND_ICONS[getFileKind(attachment)]}
      title={attachment.originalName}
      titleProps={isSuperseded && { isStruck: true, color: 'textSecondary' }}
      subtitle={joinDetails([
        isSuperseded && t('record.superseded'),
        formatFileType(attachment),
        formatFileSize(attachment.sizeBytes),
        recordedAt && formatDateTime(recordedAt, utcOffsetMinutes),
      ])}
    />
  );
}
