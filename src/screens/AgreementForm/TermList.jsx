import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { CaptionText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ConfirmDeletionSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import {
  BLANK_TERM,
  buildRenegotiatedTerms,
  isBlankTerm,
} from '../../domain/agreementForm';
import { MAX_TERM_COUNT } from '../../domain/limits';
import { TermFields } from './TermFields';

export function TermList({ form, sourceCase }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const terms = useFieldArray({ control: form.control, name: 'terms' });
  const sourceTerms = sourceCase?.agreement?.terms ?? [];
  // A resumed draft can already hold the copied items.
  const [canCopySourceTerms, setCanCopySourceTerms] = useState(
    () => listUncopiedTerms().length > 0,
  );

  function listUncopiedTerms() {
    const itemNames = form.getValues('terms').map(term => term.itemName);
    return sourceTerms.filter(term => !itemNames.includes(term.itemName));
  }

  function copySourceTerms() {
    const typedTerms = form
      .getValues('terms')
      .filter(term => !isBlankTerm(term));
    terms.replace([
      ...typedTerms,
      ...buildRenegotiatedTerms(listUncopiedTerms()),
    ]);
    setCanCopySourceTerms(false);
  }

  function addTerm() {
    terms.append(BLANK_TERM, {
      focusName: `terms.${terms.fields.length}.itemName`,
    });
  }

  async function removeTerm(index) {
    const isConfirmed =
      isBlankTerm(form.getValues(`terms.${index}`)) ||
      (await openSheet(ConfirmDeletionSheet, {
        title: t('agreementForm.removeTitle', { termNumber: index + 1 }),
        message: t('agreementForm.removeMessage'),
        cancelLabel: t('common.keepEditing'),
        confirmLabel: t('agreementForm.remove'),
      }));
    if (isConfirmed) {
      terms.remove(index);
    }
  }

  return (
    <>
      {canCopySourceTerms && (
        <RowGroup>
          <IconRow
            icon="content-copy"
            tone="orange"
            title={t('agreementForm.copyTerms', {
              caseNumber: sourceCase.caseNumber,
            })}
            subtitle={t('agreementForm.copyTermsHint')}
            trailingIcon="plus"
            onPress={copySourceTerms}
          />
        </RowGroup>
      )}
      {terms.fields.map((term, index) => (
        <TermFields
          key={term.id}
          form={form}
          index={index}
          onRemove={() => removeTerm(index)}
        />
      ))}
      {terms.fields.length < MAX_TERM_COUNT ? (
        <AppButton
          variant="outlined"
          icon="plus"
          label={t('agreementForm.addTerm')}
          onPress={addTerm}
        />
      ) : (
        <CaptionText isCentered>{t('errors.tooManyTerms')}</CaptionText>
      )}
    </>
  );
}
