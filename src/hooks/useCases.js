import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { addEvent } from '../services/addEvent';
import {
  createCase,
  deleteCase,
  editCase,
  endCase,
  renegotiateCase,
} from '../services/cases';
import { confirmAgreement } from '../services/confirmAgreement';
import { getCaseDetail } from '../storage/caseDetailRepository';
import { findLatestPersonInCharge, hasCases } from '../storage/caseRepository';
import { searchEvents } from '../storage/eventSearchRepository';
import { getStatistics } from '../storage/statisticsRepository';
import {
  countCasesByTab,
  listCaseSummaries,
  listPartnerSuggestions,
} from '../storage/summaryRepository';
import { useDataStore } from './useDataStore';
import { usePagedQuery } from './usePagedQuery';
import { useServiceMutation } from './useServiceMutation';
import { SETTINGS_KEY } from './useSettings';

/** The prefix of every query that a write to a case can change. */
export const CASES_KEY = ['cases'];

export function useHasCases() {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'hasCases'],
    queryFn: () => hasCases(database),
  });
}

export function useCaseSummaries(filter) {
  const { database } = useDataStore();
  return usePagedQuery([...CASES_KEY, 'summaries', filter], cursor =>
    listCaseSummaries(database, { ...filter, cursor }),
  );
}

export function useTabCounts(searchText) {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'tabCounts', searchText],
    queryFn: () => countCasesByTab(database, searchText),
    placeholderData: keepPreviousData,
  });
}

export function useEventSearch(searchText) {
  const { database } = useDataStore();
  return usePagedQuery([...CASES_KEY, 'eventSearch', searchText], cursor =>
    searchEvents(database, { searchText, cursor }),
  );
}

export function useCaseDetail(caseId) {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'detail', caseId],
    queryFn: () => database.runRead(reader => getCaseDetail(reader, caseId)),
    // Comparing thousands of events costs more than redrawing the visible few.
    structuralSharing: false,
  });
}

export function usePartnerSuggestions(text) {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'partnerSuggestions', text],
    queryFn: () => listPartnerSuggestions(database, text),
    placeholderData: keepPreviousData,
  });
}

export function useLatestPersonInCharge() {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'latestPersonInCharge'],
    queryFn: () => findLatestPersonInCharge(database),
  });
}

export function useStatistics() {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...CASES_KEY, 'statistics'],
    queryFn: () => getStatistics(database),
  });
}

// A write also starts the backup reminder's interval, which is a setting.
function useCaseMutation(service) {
  return useServiceMutation(service, CASES_KEY, SETTINGS_KEY);
}

export function useCreateCase() {
  return useCaseMutation(createCase);
}

export function useEditCase() {
  return useCaseMutation(editCase);
}

export function useEndCase() {
  return useCaseMutation(endCase);
}

export function useRenegotiateCase() {
  return useCaseMutation(renegotiateCase);
}

export function useAddEvent() {
  return useCaseMutation(addEvent);
}

export function useConfirmAgreement() {
  return useCaseMutation(confirmAgreement);
}

export function useDeleteCase() {
  const dataStore = useDataStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: caseId => deleteCase(dataStore, caseId),
    // The deleted case's own queries would fail while its screen is closing.
    onSuccess: (result, caseId) =>
      queryClient.invalidateQueries({
        queryKey: CASES_KEY,
        predicate: ({ queryKey }) => !queryKey.includes(caseId),
      }),
  });
}
