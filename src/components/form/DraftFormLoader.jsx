import { useCaseDetail } from '../../hooks/useCases';
import { useInitialDraft } from '../../hooks/useDrafts';
import { QueryView } from '../feedback/QueryView';

/** Loads a case and its draft of `kind`, then renders `children(detail, draft)`. */
export function DraftFormLoader({ caseId, kind, children }) {
  const detailQuery = useCaseDetail(caseId);
  const draftQuery = useInitialDraft(caseId, kind);
  return (
    <QueryView query={detailQuery}>
      {detail => (
        <QueryView query={draftQuery}>
          {draft => children(detail, draft)}
        </QueryView>
      )}
    </QueryView>
  );
}
