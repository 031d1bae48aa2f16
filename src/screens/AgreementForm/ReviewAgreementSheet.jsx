import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { AgreementSnapshot } from '../../components/record/AgreementSnapshot';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetPanel } from '../../components/sheets/SheetLayout';
import { getWallClock } from '../../domain/time';
import { isEffectiveExchange } from '../../domain/timeline';
import { useFormatter } from '../../hooks/useFormatter';

export function ReviewAgreementSheet({ agreement, detail, onClose }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const lastExchangeDate = findLastExchangeDate(detail.entries);
  return (
    <ConfirmSheet
      icon="handshake-outline"
      tone="green"
      title={t('agreementForm.reviewTitle')}
      message={t('agreementForm.reviewMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.savePermanently')}
      onClose={onClose}
    >
      {lastExchangeDate && agreement.agreedOn < lastExchangeDate && (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="amber"
          message={t('agreementForm.earlyDate', {
            date: formatCalendarDate(lastExchangeDate),
          })}
        />
      )}
      <SheetPanel>
        <AgreementSnapshot
          agreement={agreement}
          priceBasis={detail.caseRecord.priceBasis}
          hasAgreementDate
        />
      </SheetPanel>
    </ConfirmSheet>
  );
}

function findLastExchangeDate(entries) {
  const event = entries.findLast(isEffectiveExchange)?.effective;
  if (!event) {
    return null;
  }
  const { occurredAt: epochMs, utcOffsetMinutes } = event;
  return getWallClock({ epochMs, utcOffsetMinutes }).date;
}
