import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../domain/caseStatus';
import { STATUS_ICONS } from '../../theme/recordIcons';
import { TonePill } from '../TonePill';

export function CaseStatusPill({ caseRecord }) {
  const { t } = useTranslation();
  return (
    <TonePill
      {...STATUS_ICONS[caseRecord.status]}
      label={t(`record.status.${getDisplayStatus(caseRecord)}`)}
    />
  );
}
