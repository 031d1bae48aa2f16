import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDiscardDraft, useLoadDraft } from '../../hooks/useDrafts';
import { useUserAction } from '../feedback/useUserAction';
import { useConfirmDraftLoss } from './useConfirmDraftLoss';

/** Returns a function that starts a new event, or a correction of the given one. */
export function useOpenEventForm(caseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDraftLoss = useConfirmDraftLoss(caseId);
  const loadDraft = useLoadDraft(caseId, 'event');
  const discardDraft = useDiscardDraft();

  return useUserAction(t('common.actionFailed'), async correctsEventId => {
    if (!(await confirmDraftLoss('draft.startNew'))) {
      return;
    }
    if (await loadDraft()) {
      await discardDraft.mutateAsync({ caseId, kind: 'event' });
    }
    navigation.navigate('EventForm', { caseId, correctsEventId });
  });
}
