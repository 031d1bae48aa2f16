import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/joinText';
import { getEventIcon } from '../../theme/recordIcons';

/** An entry in one row, as a correction's target. */
export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const { formatOccurredAt, formatYen } = useFormatter();
  const { effective } = entry;
  return (
    <IconRow
      {...rowProps}
      {...getEventIcon(entry.type, effective.speaker)}
      title={joinDetails([
        t('record.eventNumber', { seq: entry.original.seq }),
        t(`record.type.${entry.type}`),
      ])}
      subtitle={joinDetails([
        formatOccurredAt(effective),
        formatYen(effective.amountYen),
        entry.isVoid && t('record.void'),
      ])}
    />
  );
}
