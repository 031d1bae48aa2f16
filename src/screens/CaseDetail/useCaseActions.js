import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../components/feedback/showToast';
import { useUserAction } from '../../components/feedback/useUserAction';
import { useConfirmDraftLoss } from '../../components/record/useConfirmDraftLoss';
import { useOpenCase } from '../../components/record/useOpenCase';
import { useOpenEventForm } from '../../components/record/useOpenEventForm';
import { ConfirmDeletionSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useTextInputSheet } from '../../components/sheets/useTextInputSheet';
import { getBlockedReasons } from '../../domain/caseActions';
import { endCaseSchema } from '../../domain/caseForm';
import { STATUS_BY_END_ACTION } from '../../domain/caseStatus';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import {
  useDeleteCase,
  useEndCase,
  useRenegotiateCase,
} from '../../hooks/useCases';
import { useLanguage } from '../../hooks/useFormatter';
import { STATUS_ICONS } from '../../theme/recordIcons';
import { AudienceSheet } from './AudienceSheet';
import { BlockedActionSheet } from './BlockedActionSheet';
import { useOpenAgreementForm } from './useOpenAgreementForm';

/** Returns `startAction(action)`, which runs it or lists why it is blocked. */
export function useCaseActions(caseRecord) {
  const { t } = useTranslation();
  const { id: caseId, caseNumber } = caseRecord;
  const language = useLanguage();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openCase = useOpenCase();
  const openEventForm = useOpenEventForm(caseId);
  const openAgreementForm = useOpenAgreementForm(caseId);
  const confirmDraftLoss = useConfirmDraftLoss(caseId);
  const requestReason = useTextInputSheet(endCaseSchema, { reason: '' });
  const ending = useEndCase();
  const renegotiation = useRenegotiateCase();
  const deletion = useDeleteCase();

  async function endCase(action) {
    if (!(await confirmDraftLoss('draft.continueWithout'))) {
      return;
    }
    const values = await requestReason({
      ...STATUS_ICONS[STATUS_BY_END_ACTION[action]],
      title: t(`caseActions.${action}.question`),
      message: t('caseActions.endMessage', { context: caseRecord.status }),
      inputProps: {
        name: 'reason',
        label: t('caseActions.endReason'),
        hint: t('common.notPrintedForPartner'),
        isOptional: true,
        lengthLimit: MAX_NOTE_LENGTH,
        lineCount: 2,
      },
      cancelLabel: t('common.notNow'),
      confirmLabel: t(`caseActions.${action}.title`),
    });
    if (values) {
      await ending.mutateAsync({ caseId, action, values });
      showSuccessToast(t(`caseActions.${action}.done`));
    }
  }

  async function renegotiateCase() {
    const newCase = await renegotiation.mutateAsync({ caseId, language });
    openCase(newCase.id);
    showSuccessToast(t('caseForm.created', { caseNumber: newCase.caseNumber }));
  }

  async function deleteCase() {
    const isConfirmed = await openSheet(ConfirmDeletionSheet, {
      title: t('caseActions.delete.question'),
      message: t('caseActions.delete.message', { caseNumber }),
      cancelLabel: t('common.notNow'),
      confirmLabel: t('caseActions.delete.title'),
    });
    if (isConfirmed) {
      await deletion.mutateAsync(caseId);
      navigation.goBack();
      showSuccessToast(t('caseActions.delete.done', { caseNumber }));
    }
  }

  async function exportPdf() {
    const audience = await openSheet(AudienceSheet);
    if (audience) {
      navigation.navigate('PdfPreview', { caseId, audience });
    }
  }

  const handlers = {
    addEvent: () => openEventForm(),
    edit: () => navigation.navigate('EditCase', { caseId }),
    markAgreed: openAgreementForm,
    close: endCase,
    cancel: endCase,
    withdraw: endCase,
    renegotiate: renegotiateCase,
    delete: deleteCase,
    exportPdf,
  };

  return useUserAction(t('common.actionFailed'), async action => {
    // A double tap's second half can arrive after the first has navigated away.
    if (!navigation.isFocused()) {
      return;
    }
    const reasons = getBlockedReasons(action, caseRecord);
    if (reasons.length === 0) {
      await handlers[action](action);
    } else if (await openSheet(BlockedActionSheet, { action, reasons })) {
      await openEventForm();
    }
  });
}
