import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ReasonList } from '../../components/feedback/ReasonList';
import { listAgreementIssues } from '../../domain/agreementForm';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { usePlatform } from '../../hooks/usePlatform';

const MAX_REASON_COUNT = 3;
const SCREEN_HEIGHT_PER_REASON = 240;

/** Confirm, disabled under the reasons that it can't be pressed yet. */
export function AgreementFooter({ control, isSaving, onConfirm }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const reasonCount = useReasonCount();
  const issues = useWatch({
    control,
    compute: values => listAgreementIssues(values, clock),
  });

  const reasons = issues
    .slice(0, reasonCount)
    .map(({ errorCode, termNumber }) => {
      const reason = t(`errors.${errorCode}`);
      return termNumber
        ? t('agreementForm.termReason', { termNumber, reason })
        : reason;
    });
  const hiddenCount = issues.length - reasons.length;
  if (hiddenCount > 0) {
    reasons.push(
      t('agreementForm.moreReasons', { reason: reasons.pop(), hiddenCount }),
    );
  }

  return (
    <>
      {reasons.length > 0 && <ReasonList reasons={reasons} />}
      <AppButton
        label={t('agreementForm.confirm')}
        isDisabled={issues.length > 0}
        isBusy={isSaving}
        onPress={onConfirm}
      />
    </>
  );
}

/** How many reasons fit while leaving most of the screen to the form. */
function useReasonCount() {
  const { height, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    height / fontScale / SCREEN_HEIGHT_PER_REASON,
  );
  return useIsKeyboardVisible()
    ? 1
    : Math.max(1, Math.min(fittingCount, MAX_REASON_COUNT));
}
