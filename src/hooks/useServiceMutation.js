import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDataStore } from './useDataStore';

/** Calls `service(dataStore, input)`, then reloads the queries of `queryKeys`. */
export function useServiceMutation(service, ...queryKeys) {
  const dataStore = useDataStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => service(dataStore, input),
    onSuccess: () =>
      Promise.all(
        queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}
