import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLoadDraft } from '../../hooks/useDrafts';
import { MenuSheet } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetHost';

/**
 * Returns a function that resolves to whether the caller may go on without the
 * case's event draft. If there is a draft, it asks, and resumes the draft on
 * request. `textKey` names the title and hint of the other choice, which runs
 * `onContinue`.
 */
export function useConfirmDraftLoss(caseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const loadDraft = useLoadDraft(caseId, 'event');

  return async function confirmDraftLoss(textKey, onContinue) {
    if (!(await loadDraft())) {
      return true;
    }
    const choice = await openSheet(MenuSheet, {
      title: t('draft.existsTitle'),
      message: t('draft.existsMessage'),
      items: [
        {
          value: 'resume',
          icon: 'file-document-edit-outline',
          tone: 'orange',
          title: t('draft.resumeDraft'),
          subtitle: t('draft.resumeHint'),
        },
        {
          value: 'continue',
          icon: 'trash-can-outline',
          tone: 'red',
          title: t(`${textKey}.title`),
          subtitle: t(`${textKey}.hint`),
        },
      ],
    });
    if (choice === 'resume') {
      navigation.navigate('EventForm', { caseId });
    } else if (choice === 'continue') {
      await onContinue?.();
    }
    return choice === 'continue';
  };
}
