import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnPair } from '../../components/ColumnPair';
import { showSuccessToast } from '../../components/feedback/showToast';
import { useUserAction } from '../../components/feedback/useUserAction';
import { DraftFormLoader } from '../../components/form/DraftFormLoader';
import { FormDateInput } from '../../components/form/FormDateInput';
import { FormTextInput } from '../../components/form/FormTextInput';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { OptionalFields } from '../../components/form/OptionalFields';
import { SuggestionChips } from '../../components/form/SuggestionChips';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import {
  buildAgreementFormValues,
  createAgreementSchema,
} from '../../domain/agreementForm';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { isBlank } from '../../domain/text';
import { getCurrentDate } from '../../domain/time';
import { useConfirmAgreement } from '../../hooks/useCases';
import { usePlatform } from '../../hooks/usePlatform';
import { AgreementFooter } from './AgreementFooter';
import { ReviewAgreementSheet } from './ReviewAgreementSheet';
import { TermList } from './TermList';

export function AgreementFormScreen({ route }) {
  return (
    <DraftFormLoader caseId={route.params.caseId} kind="agreement">
      {(detail, draft) => <AgreementForm detail={detail} draft={draft} />}
    </DraftFormLoader>
  );
}

function AgreementForm({ detail, draft }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: caseId, personInCharge } = detail.caseRecord;
  const form = useSchemaForm(createAgreementSchema(clock), {
    defaultValues: draft?.values ?? buildAgreementFormValues(clock),
    // Confirm is disabled while a field is invalid, so errors can't wait for it.
    mode: 'onTouched',
  });
  const { control } = form;
  const { commitDraft, confirmLeave } = useFormDraft(form, {
    caseId,
    kind: 'agreement',
    isResumed: Boolean(draft),
  });
  const confirmation = useConfirmAgreement();

  async function saveAgreement(agreement) {
    if (await openSheet(ReviewAgreementSheet, { agreement, detail })) {
      await commitDraft(() =>
        confirmation.mutateAsync({ caseId, values: form.getValues() }),
      );
      navigation.goBack();
      showSuccessToast(t('agreementForm.saved'));
    }
  }
  const submitForm = useUserAction(
    t('agreementForm.saveFailed'),
    form.handleSubmit(saveAgreement),
  );

  function renderConfirmerInput(name, onNext) {
    return (
      <FormTextInput
        control={control}
        name={name}
        label={t(`record.field.${name}`)}
        placeholder={t('agreementForm.namePlaceholder')}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onNext={onNext}
      />
    );
  }

  return (
    <ScrollScreen
      footer={
        <AgreementFooter
          control={control}
          isSaving={confirmation.isPending}
          onConfirm={submitForm}
        />
      }
    >
      <LeaveGuard control={control} confirmLeave={confirmLeave} />
      <TermList form={form} sourceCase={detail.sourceCase} />
      <FormDateInput
        control={control}
        name="agreedOn"
        label={t('record.field.agreedOn')}
        maximumDate={getCurrentDate(clock)}
      />
      <ColumnPair>
        {renderConfirmerInput('ourConfirmer', () =>
          form.setFocus('theirConfirmer'),
        )}
        {renderConfirmerInput('theirConfirmer')}
      </ColumnPair>
      <ConfirmerSuggestion form={form} personInCharge={personInCharge} />
      <OptionalFields
        control={control}
        names={['effectiveOn']}
        label={t('agreementForm.addEffectiveOn')}
      >
        <FormDateInput
          control={control}
          name="effectiveOn"
          label={t('record.field.effectiveOn')}
          isOptional
        />
      </OptionalFields>
    </ScrollScreen>
  );
}

function ConfirmerSuggestion({ form, personInCharge }) {
  const isEmpty = useWatch({
    control: form.control,
    name: 'ourConfirmer',
    compute: isBlank,
  });
  return (
    <SuggestionChips
      form={form}
      name="ourConfirmer"
      suggestions={isEmpty ? [personInCharge] : []}
    />
  );
}
