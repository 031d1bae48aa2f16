import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { useUserAction } from '../../components/feedback/useUserAction';
import { FormDateInput } from '../../components/form/FormDateInput';
import { FormTextInput } from '../../components/form/FormTextInput';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { OptionalFields } from '../../components/form/OptionalFields';
import { SuggestionChips } from '../../components/form/SuggestionChips';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { IconLabel } from '../../components/IconLabel';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ConfirmDeletionSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { buildCaseFormValues, caseSchema } from '../../domain/caseForm';
import {
  MAX_CASE_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../domain/limits';
import { usePartnerSuggestions } from '../../hooks/useCases';

export function CaseForm({
  initialFields,
  submitLabel,
  notice,
  isSaving,
  onSave,
  onSaved,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isSavedRef = useRef(false);
  const form = useSchemaForm(caseSchema, {
    defaultValues: buildCaseFormValues(initialFields),
  });
  const { control } = form;

  async function saveCase() {
    // The form stays on screen for a moment after its save.
    if (!isSavedRef.current) {
      const caseRecord = await onSave(form.getValues());
      isSavedRef.current = true;
      onSaved(caseRecord);
    }
  }
  const submitForm = useUserAction(
    t('caseForm.saveFailed'),
    form.handleSubmit(saveCase),
  );

  function confirmLeave() {
    if (isSavedRef.current) {
      return true;
    }
    return openSheet(ConfirmDeletionSheet, {
      title: t('caseForm.leaveTitle'),
      message: t('caseForm.leaveMessage'),
      cancelLabel: t('common.keepEditing'),
      confirmLabel: t('common.discard'),
    });
  }

  return (
    <ScrollScreen
      footer={
        <AppButton label={submitLabel} isBusy={isSaving} onPress={submitForm} />
      }
    >
      <LeaveGuard control={control} confirmLeave={confirmLeave} />
      <FormTextInput
        control={control}
        name="name"
        label={t('record.field.name')}
        hint={t('common.printedForPartner')}
        lengthLimit={MAX_CASE_NAME_LENGTH}
        isCounterAlwaysVisible
        autoFocus={!initialFields.name}
        onNext={() => form.setFocus('partnerName')}
      />
      <FormTextInput
        control={control}
        name="partnerName"
        label={t('record.field.partnerName')}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onNext={() => form.setFocus('personInCharge')}
      />
      <PartnerSuggestions form={form} />
      <FormTextInput
        control={control}
        name="personInCharge"
        label={t('record.field.personInCharge')}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormDateInput
        control={control}
        name="startDate"
        label={t('record.field.startDate')}
      />
      <FormTextInput
        control={control}
        name="memo"
        label={t('record.field.memo')}
        isOptional
        placeholder={t('caseForm.memoPlaceholder')}
        lengthLimit={MAX_NOTE_LENGTH}
        lineCount={3}
      />
      <OptionalFields
        control={control}
        names={['priceBasis']}
        label={t('caseForm.addPriceBasis')}
      >
        <FormTextInput
          control={control}
          name="priceBasis"
          label={t('record.field.priceBasis')}
          isOptional
          placeholder={t('caseForm.priceBasisPlaceholder')}
          hint={t('caseForm.priceBasisHint')}
          lengthLimit={MAX_NAME_LENGTH}
          autoCapitalize="none"
        />
      </OptionalFields>
      {notice && <IconLabel icon="history">{notice}</IconLabel>}
    </ScrollScreen>
  );
}

function PartnerSuggestions({ form }) {
  const partnerName = useWatch({ control: form.control, name: 'partnerName' });
  const { data: suggestions = [] } = usePartnerSuggestions(partnerName);
  return (
    <SuggestionChips
      form={form}
      name="partnerName"
      suggestions={suggestions.includes(partnerName) ? [] : suggestions}
    />
  );
}
