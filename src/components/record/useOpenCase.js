import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a case, or goes back to it if it is open. */
export function useOpenCase() {
  const navigation = useNavigation();
  return caseId => navigation.navigate('CaseDetail', { caseId }, { pop: true });
}
