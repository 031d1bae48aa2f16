import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { cleanUpFiles, clearCache } from '../services/cleanUpFiles';
import { openDataStore } from '../services/openDataStore';
import { usePlatform } from './usePlatform';

export const DataStoreContext = createContext(null);

/** The open data store, or null while the database is unreadable. */
export function useDataStore() {
  return useContext(DataStoreContext);
}

export function useDataStoreQuery() {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['dataStore'],
    queryFn: () => openDataStore(platform),
    structuralSharing: false,
  });
}

/** Deletes what earlier runs left behind, without delaying the first screen. */
export function useLaunchCleanUp() {
  const platform = usePlatform();
  const dataStore = useDataStore();
  useEffect(() => {
    clearCache(platform);
    if (dataStore) {
      cleanUpFiles(dataStore);
    }
  }, [dataStore, platform]);
}
