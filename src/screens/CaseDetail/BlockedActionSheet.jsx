import { useTranslation } from 'react-i18next';
import { ReasonList } from '../../components/feedback/ReasonList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetPanel } from '../../components/sheets/SheetLayout';

/** Resolves to true if the user chooses to add the missing offer. */
export function BlockedActionSheet({ action, reasons, onClose }) {
  const { t } = useTranslation();
  const needsOffer = reasons.includes('hasNoOffer');
  return (
    <ConfirmSheet
      icon="alert-circle-outline"
      tone="amber"
      title={t(`caseActions.${action}.blocked`)}
      cancelLabel={t(needsOffer ? 'common.notNow' : 'common.ok')}
      confirmLabel={needsOffer && t('caseActions.addOffer')}
      onClose={onClose}
    >
      <SheetPanel>
        <ReasonList
          reasons={reasons.map(reason => t(`caseActions.reason.${reason}`))}
        />
      </SheetPanel>
    </ConfirmSheet>
  );
}
