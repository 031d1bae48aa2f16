import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FailureView } from './FailureView';
import { LoadingView } from './LoadingView';

/** The loading or error state of `query`, or else `children(data)`. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // A fault that fails `query` also fails the screen's other reads.
  function refetchFailedQueries() {
    queryClient.refetchQueries({
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (query.isError) {
    return (
      <FailureView
        title={t('common.loadFailed')}
        error={query.error}
        onRetry={refetchFailedQueries}
      />
    );
  }
  return query.isPending ? <LoadingView /> : children(query.data);
}
