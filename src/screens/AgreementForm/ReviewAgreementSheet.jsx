import { useTranslation } from 'react-i18next';
import { AgreementSnapshot } from '../../components/record/AgreementSnapshot';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetPanel } from '../../components/sheets/SheetLayout';

export function ReviewAgreementSheet({ agreement, priceBasis, onClose }) {
  const { t } = useTranslation();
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
      <SheetPanel>
        <AgreementSnapshot
          agreement={agreement}
          priceBasis={priceBasis}
          hasAgreementDate
        />
      </SheetPanel>
    </ConfirmSheet>
  );
}
