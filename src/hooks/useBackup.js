import { useMutation } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { useDataStore, useServiceMutation } from './useDataStore';
import { usePlatform } from './usePlatform';
import { useProgressMutation } from './useProgressMutation';
import { SETTINGS_KEY } from './useSettings';

/** `{ isRestored, reopenData }`, provided by App. */
export const RestoreContext = createContext(null);

// The services load on first use, which keeps them out of start-up.
const loadBackupService = () => import('../services/backup/createBackup');
const loadRestoreService = () => import('../services/backup/restoreBackup');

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

/** The steps of a restore. Unmounting deletes whatever isn't committed. */
export function useRestore() {
  const platform = usePlatform();
  const currentDataStore = useDataStore();
  const { reopenData } = useContext(RestoreContext);

  useEffect(() => {
    return () => {
      loadRestoreService().then(service => service.discardRestore(platform));
    };
  }, [platform]);

  return {
    archiveImport: useMutation({
      mutationFn: async pickedFile => {
        const { importArchive } = await loadRestoreService();
        return importArchive(platform, pickedFile);
      },
    }),
    preparation: useProgressMutation(async (options, onProgress) => {
      const { prepareRestore } = await loadRestoreService();
      return prepareRestore(platform, {
        ...options,
        currentDataStore,
        onProgress,
      });
    }),
    commit: useMutation({
      mutationFn: async restore => {
        const { commitRestore } = await loadRestoreService();
        return commitRestore(platform, { restore, currentDataStore });
      },
      onSuccess: reopenData,
    }),
  };
}

export function useIsRestored() {
  return useContext(RestoreContext).isRestored;
}
