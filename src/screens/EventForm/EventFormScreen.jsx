import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import {
  showErrorToast,
  showSuccessToast,
} from '../../components/feedback/showToast';
import { useUserAction } from '../../components/feedback/useUserAction';
import { DraftFormLoader } from '../../components/form/DraftFormLoader';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useScreenTitle } from '../../components/useScreenTitle';
import {
  buildCorrectionFormValues,
  buildEventFormValues,
  getLikelyNextType,
} from '../../domain/eventFormValues';
import { createEventSchema } from '../../domain/eventSchema';
import { findEntry } from '../../domain/timeline';
import { useAddEvent } from '../../hooks/useCases';
import { usePlatform } from '../../hooks/usePlatform';
import { AttachmentsField } from './AttachmentsField';
import { ConfirmEventSheet } from './ConfirmEventSheet';
import { ContactFields } from './ContactFields';
import { ContentFields } from './ContentFields';
import { CorrectionFields } from './CorrectionFields';
import { EarlierAttachmentsField } from './EarlierAttachmentsField';
import { buildCopyError, useAttachFiles } from './useAttachFiles';
import { useChooseCorrectionTarget } from './useChooseCorrectionTarget';

const CROSS_FIELD_NAMES = ['body', 'correctsEventId', 'attachments'];

export function EventFormScreen({ route }) {
  const { caseId, correctsEventId } = route.params;
  return (
    <DraftFormLoader caseId={caseId} kind="event">
      {(detail, draft) => (
        <EventForm
          detail={detail}
          draft={draft}
          correctsEventId={correctsEventId}
        />
      )}
    </DraftFormLoader>
  );
}

function EventForm({ detail, draft, correctsEventId }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { caseRecord, entries } = detail;
  const caseId = caseRecord.id;

  const [defaultValues] = useState(
    () => draft?.values ?? buildInitialValues(detail, correctsEventId, clock),
  );
  const form = useSchemaForm(createEventSchema({ clock, entries }), {
    crossFieldNames: CROSS_FIELD_NAMES,
    defaultValues,
  });
  const { control } = form;
  const [targetId, isVoid] = useWatch({
    control,
    name: ['correctsEventId', 'isVoid'],
    exact: true,
  });
  const target = targetId && findEntry(entries, targetId);
  const textKey = target ? 'eventForm.correction' : 'eventForm.event';
  useScreenTitle(t(`${textKey}.title`));

  const { commitDraft, confirmLeave } = useFormDraft(form, {
    caseId,
    kind: 'event',
    isResumed: Boolean(draft),
  });
  const { attachFiles, isCopying } = useAttachFiles(form);
  const chooseTarget = useChooseCorrectionTarget(form, entries);
  const addition = useAddEvent();

  async function saveEvent({ event, attachments }) {
    const { priceBasis } = caseRecord;
    if (
      await openSheet(ConfirmEventSheet, {
        event,
        attachments,
        target,
        priceBasis,
      })
    ) {
      // Closing the keyboard can commit more text, so the values are read again.
      const savedEventId = await commitDraft(() =>
        addition.mutateAsync({ caseId, values: form.getValues() }),
      );
      navigation.popTo('CaseDetail', { caseId, savedEventId });
      showSuccessToast(t(`${textKey}.saved`));
    }
  }

  function reportFailedCopy() {
    const attachment = form
      .getValues('attachments')
      .find(file => file.errorCode);
    if (attachment) {
      showErrorToast(t, t(`${textKey}.saveFailed`), buildCopyError(attachment));
    }
  }

  const submitForm = useUserAction(
    t(`${textKey}.saveFailed`),
    form.handleSubmit(saveEvent, reportFailedCopy),
  );

  return (
    <ScrollScreen
      footer={
        <AppButton
          label={t(isCopying ? 'attachments.copying' : `${textKey}.save`)}
          isBusy={isCopying || addition.isPending}
          onPress={submitForm}
        />
      }
    >
      <LeaveGuard control={control} confirmLeave={confirmLeave} />
      {target && (
        <CorrectionFields
          control={control}
          target={target}
          onChooseTarget={chooseTarget}
        />
      )}
      {!isVoid && (
        <ContentFields
          form={form}
          detail={detail}
          target={target}
          hasAutoFocus={
            !draft && !target && caseRecord.status === 'negotiating'
          }
          onChooseTarget={chooseTarget}
        />
      )}
      {target && !isVoid && (
        <EarlierAttachmentsField
          control={control}
          attachments={target.attachments}
        />
      )}
      <AttachmentsField control={control} onAttach={attachFiles} />
      {!isVoid && <ContactFields control={control} />}
    </ScrollScreen>
  );
}

function buildInitialValues({ caseRecord, entries }, correctsEventId, clock) {
  return correctsEventId
    ? buildCorrectionFormValues(findEntry(entries, correctsEventId))
    : buildEventFormValues(
        getLikelyNextType(caseRecord.status, entries),
        clock,
      );
}
