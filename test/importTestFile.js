import { importAttachment } from '../src/services/attachments';
import { createPickedFile } from './platform/createTestPlatform';

/** Picks and imports a file. `options` are those of `createPickedFile`. */
export function importTestFile(dataStore, options) {
  return importAttachment(
    dataStore,
    createPickedFile(dataStore.platform, options),
  );
}
