import { useMutation } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { useDataStore } from './useDataStore';
import { usePlatform } from './usePlatform';
import { useProgressMutation } from './useProgressMutation';

/** `{ isRestored, reopenData }`, provided by App. */
export const RestoreContext = createContext(null);

// The service loads on first use, which keeps it out of start-up.
const loadRestoreService = () => import('../services/backup/restoreBackup');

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
