import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { resolveFileUri } from './paths';

// Both dialogs resolve to an array of documents, and reject on cancel.
function mapCancelToEmptyArray(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

// An Android document id has the form `<volume>:<path>`.
function getFileName(path) {
  return path.split(/[/:]/).at(-1);
}

// A document provider can omit any of the metadata.
function describeDocument({ uri, name, type, size }) {
  return {
    uri,
    name: name || getFileName(decodeURIComponent(uri)),
    mimeType: type || 'application/octet-stream',
    sizeBytes: size ?? null,
  };
}

export const filePicker = {
  async pickFiles({ allowMultiple }) {
    const documents = await pick({ allowMultiSelection: allowMultiple }).catch(
      mapCancelToEmptyArray,
    );
    return documents.map(describeDocument);
  },

  async saveFile({ path, mimeType }) {
    const [savedDocument] = await saveDocuments({
      sourceUris: [resolveFileUri(path)],
      fileName: getFileName(path),
      mimeType,
      // By default, iOS moves the source file.
      copy: true,
    }).catch(mapCancelToEmptyArray);
    // Android resolves, with `error` set, when it wrote nothing.
    if (savedDocument?.error) {
      throw new Error(`Saving ${path} failed: ${savedDocument.error}`);
    }
    return savedDocument !== undefined;
  },
};
