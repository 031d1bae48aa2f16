import { useNavigation } from '@react-navigation/native';
import { useConfirmDraftLoss } from '../../components/record/useConfirmDraftLoss';

/** Agreeing deletes the case's event draft, so the returned function asks first. */
export function useOpenAgreementForm(caseId) {
  const navigation = useNavigation();
  const confirmDraftLoss = useConfirmDraftLoss(caseId);
  return async function openAgreementForm() {
    if (await confirmDraftLoss('draft.continueWithout')) {
      navigation.navigate('AgreementForm', { caseId });
    }
  };
}
