import { useQuery } from '@tanstack/react-query';
import { useDataStore } from './useDataStore';
import { useLanguage } from './useFormatter';
import { useProgressMutation } from './useProgressMutation';

// The services load on first use, which keeps their libraries out of start-up.

export function usePdfExport(caseId, audience) {
  const dataStore = useDataStore();
  const language = useLanguage();
  return useQuery({
    queryKey: ['pdfExport', caseId, audience, language],
    queryFn: async () => {
      const { exportPdf } = await import('../services/exportPdf');
      return exportPdf(dataStore, { caseId, audience, language });
    },
  });
}

export function useExportCsv() {
  const dataStore = useDataStore();
  const language = useLanguage();
  return useProgressMutation(async (table, onProgress) => {
    const { exportCsv } = await import('../services/exportCsv');
    return exportCsv(dataStore, { table, language, onProgress });
  });
}
