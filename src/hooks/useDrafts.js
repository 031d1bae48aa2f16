import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { discardDraft, saveDraft } from '../services/drafts';
import { getDrafts } from '../storage/draftRepository';
import { CASES_KEY } from './useCases';
import { useDataStore } from './useDataStore';
import { useServiceMutation } from './useServiceMutation';

const DRAFTS_KEY = [...CASES_KEY, 'drafts'];

export function useDrafts(caseId) {
  const { database } = useDataStore();
  return useQuery({
    queryKey: [...DRAFTS_KEY, caseId],
    queryFn: () => getDrafts(database, caseId),
  });
}

/** Returns a function that reads the stored draft of `kind`, or null. */
export function useLoadDraft(caseId, kind) {
  const { database } = useDataStore();
  return async () => (await getDrafts(database, caseId))[kind];
}

/** The draft that a form opens on. No write reloads it under the form. */
export function useInitialDraft(caseId, kind) {
  return useQuery({
    queryKey: ['initialDraft', caseId, kind],
    queryFn: useLoadDraft(caseId, kind),
  });
}

export function useDiscardDraft() {
  return useServiceMutation(discardDraft, DRAFTS_KEY);
}

/** Writes for autosave. Nothing re-renders until `invalidate` is called. */
export function useDraftWriter(caseId, kind) {
  const dataStore = useDataStore();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      save: values => saveDraft(dataStore, { caseId, kind, values }),
      discard: () => discardDraft(dataStore, { caseId, kind }),
      invalidate: () => queryClient.invalidateQueries({ queryKey: DRAFTS_KEY }),
    }),
    [caseId, dataStore, kind, queryClient],
  );
}
