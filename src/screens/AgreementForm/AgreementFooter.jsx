import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ReasonList } from '../../components/feedback/ReasonList';
import { listAgreementIssues } from '../../domain/agreementForm';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { usePlatform } from '../../hooks/usePlatform';

const MAX_REASON_COUNT = 3;
const LARGE_FONT_SCALE = 1.5;

/** Confirm, disabled under the reasons that it can't be pressed yet. */
export function AgreementFooter({ control, isSaving, onConfirm }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { fontScale } = useWindowDimensions();
  const isSpaceShort = useIsKeyboardVisible() || fontScale >= LARGE_FONT_SCALE;
  const issues = useWatch({
    control,
    compute: values => listAgreementIssues(values, clock),
  });

  const reasons = issues
    .slice(0, isSpaceShort ? 1 : MAX_REASON_COUNT)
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
