import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDataStore } from './useDataStore';
import { useProgressMutation } from './useProgressMutation';
import { useServiceMutation } from './useServiceMutation';
import { SETTINGS_KEY } from './useSettings';

// The service loads on first use, which keeps it out of start-up.
const loadBackupService = () => import('../services/backup/createBackup');

/** The steps of a backup. Unmounting deletes its temporary archive. */
export function useBackup() {
  const dataStore = useDataStore();

  useEffect(() => {
    return () => {
      loadBackupService().then(service =>
        service.discardBackup(dataStore.platform),
      );
    };
  }, [dataStore]);

  return {
    missingFileCheck: useMutation({
      mutationFn: async () => {
        const { listMissingAttachments } = await loadBackupService();
        return listMissingAttachments(dataStore);
      },
    }),
    creation: useProgressMutation(async (options, onProgress) => {
      const { createBackup } = await loadBackupService();
      return createBackup(dataStore, { ...options, onProgress });
    }),
    saving: useServiceMutation(async (...parameters) => {
      const { saveBackup } = await loadBackupService();
      return saveBackup(...parameters);
    }, SETTINGS_KEY),
  };
}
