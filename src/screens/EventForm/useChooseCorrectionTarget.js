import { useTranslation } from 'react-i18next';
import { ConfirmDeletionSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { buildCorrectionFormValues } from '../../domain/eventFormValues';
import { findEntry } from '../../domain/timeline';
import { CorrectionTargetSheet } from './CorrectionTargetSheet';

const TYPED_FIELDS = ['amount', 'body', 'attendees'];

/**
 * Returns a function that asks which event to correct and fills the form with
 * its values. The reason and the picked files carry over.
 */
export function useChooseCorrectionTarget(form, entries) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function hasTypedContent(values) {
    const target = findEntry(entries, values.correctsEventId);
    const initialValues = target ? buildCorrectionFormValues(target) : {};
    return TYPED_FIELDS.some(
      field => values[field] !== (initialValues[field] ?? ''),
    );
  }

  function confirmReplacement(entry) {
    return openSheet(ConfirmDeletionSheet, {
      title: t('eventForm.replaceTitle'),
      message: t('eventForm.replaceMessage', { seq: entry.original.seq }),
      cancelLabel: t('common.keepEditing'),
      confirmLabel: t('eventForm.replace'),
    });
  }

  return async function chooseTarget() {
    const entry = await openSheet(CorrectionTargetSheet, { entries });
    const values = form.getValues();
    if (!entry || entry.original.id === values.correctsEventId) {
      return;
    }
    if (!hasTypedContent(values) || (await confirmReplacement(entry))) {
      const { attachments, correctionReason } = values;
      form.reset(
        { ...buildCorrectionFormValues(entry), attachments, correctionReason },
        { keepDefaultValues: true },
      );
    }
  };
}
