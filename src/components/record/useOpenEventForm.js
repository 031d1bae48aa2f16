import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDiscardDraft } from '../../hooks/useDrafts';
import { useUserAction } from '../feedback/useUserAction';
import { useConfirmDraftLoss } from './useConfirmDraftLoss';

/** Returns a function that starts a new event, or a correction of the given one. */
export function useOpenEventForm(caseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDraftLoss = useConfirmDraftLoss(caseId);
  const deletion = useDiscardDraft();
  const discardDraft = () => deletion.mutateAsync({ caseId, kind: 'event' });

  return useUserAction(t('common.actionFailed'), async correctsEventId => {
    if (await confirmDraftLoss('draft.startNew', discardDraft)) {
      navigation.navigate('EventForm', { caseId, correctsEventId });
    }
  });
}
