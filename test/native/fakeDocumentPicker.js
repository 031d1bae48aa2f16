// Follows RNDocumentPickerModule.kt and DocSaver.swift in @react-native-documents/picker.
import { Platform } from 'react-native';

import { registerNativeModule } from './nativeModules';

const SAVED_URI = Platform.select({
  ios: 'file:///private/var/mobile/File%20Provider%20Storage/backup.zip',
  android: 'content://com.android.providers.downloads.documents/document/41',
});

export const fakeDocumentPicker = registerNativeModule('RNDocumentPicker', {
  pick: async () => [],
  saveDocument: async () => ({ uri: SAVED_URI }),
  writeDocuments: async () => [
    { uri: SAVED_URI, name: 'backup.zip', error: null },
  ],
});

/** The native method that shows the save dialog. */
export const showSaveDialog = Platform.select({
  ios: fakeDocumentPicker.writeDocuments,
  android: fakeDocumentPicker.saveDocument,
});
