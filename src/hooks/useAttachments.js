import { useMutation } from '@tanstack/react-query';
import {
  checkFreeSpace,
  importAttachment,
  openAttachment,
} from '../services/attachments';
import { useDataStore } from './useDataStore';

export function useCheckFreeSpace() {
  const dataStore = useDataStore();
  return pickedFiles => checkFreeSpace(dataStore, pickedFiles);
}

/** Copies `pickedFiles` one at a time, and passes each result to `onImport`. */
export function useImportAttachments(onImport) {
  const dataStore = useDataStore();
  return useMutation({
    mutationFn: async pickedFiles => {
      for (const pickedFile of pickedFiles) {
        onImport(await importAttachment(dataStore, pickedFile));
      }
    },
  });
}

export function useOpenAttachment() {
  const dataStore = useDataStore();
  return attachment => openAttachment(dataStore, attachment);
}
