import { useTranslation } from 'react-i18next';
import { PropertyRow } from '../../components/PropertyRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetPanel } from '../../components/sheets/SheetLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/joinText';

export function ConfirmEventSheet({
  event,
  attachments,
  target,
  priceBasis,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatEventField } = useFormatter();
  const textKey = target ? 'eventForm.correction' : 'eventForm.event';
  const formatField = field => formatEventField(event, field);
  return (
    <ConfirmSheet
      icon="lock-outline"
      tone="orange"
      title={t(`${textKey}.confirmTitle`)}
      message={t(`${textKey}.confirmMessage`)}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.savePermanently')}
      onClose={onClose}
    >
      <SheetPanel>
        {target && (
          <PropertyRow
            label={t('eventForm.target')}
            value={joinDetails([
              t('record.eventNumber', { seq: target.original.seq }),
              event.isVoid && t('record.void'),
            ])}
          />
        )}
        <PropertyRow
          label={t('eventForm.summaryLabel')}
          value={joinDetails([formatField('type'), formatField('speaker')])}
        />
        <PropertyRow
          label={t('record.field.occurredAt')}
          value={formatField('occurredAt')}
        />
        <PropertyRow
          label={t('record.field.amountYen')}
          value={formatField('amountYen')}
        />
        <PropertyRow
          label={t('record.field.priceBasis')}
          value={event.amountYen !== null && priceBasis}
        />
        <PropertyRow
          label={t('record.field.attachments')}
          value={
            attachments.length > 0 &&
            t('common.fileCount', { count: attachments.length })
          }
        />
      </SheetPanel>
    </ConfirmSheet>
  );
}
