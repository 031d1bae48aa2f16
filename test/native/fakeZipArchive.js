// Follows RNZipArchiveModule.java and RNZipArchive.mm in react-native-zip-archive.
import { DeviceEventEmitter } from 'react-native';

import { registerNativeModule, selectNativeError } from './nativeModules';

export const zipErrors = {
  truncatedFile: selectNativeError({
    ios: ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    android: [
      'ERR_CORRUPT_ARCHIVE',
      'Zip headers not found. Probably not a zip file',
    ],
  }),
  wrongPassword: selectNativeError({
    ios: [
      'ERR_WRONG_PASSWORD',
      'wrong password or failed to open encrypted zip entry',
    ],
    android: ['ERR_WRONG_PASSWORD', 'Wrong Password'],
  }),
  damagedEntry: selectNativeError({
    ios: [
      'ERR_WRONG_PASSWORD',
      'failed to extract zip entry (wrong password or corrupt archive)',
    ],
    android: [
      'ERR_UNZIP',
      'java.io.IOException: Reached end of data for this entry, but aes verification failed',
    ],
  }),
  unsafePath: selectNativeError({
    ios: [
      'ERR_UNSAFE_PATH',
      'Found Zip Path Traversal Vulnerability with ../a.txt',
    ],
    android: [
      'ERR_UNSAFE_PATH',
      'Found Zip Path Traversal Vulnerability with /data/a.txt',
    ],
  }),
  fullDiskOnZip: selectNativeError({
    ios: ['ERR_ZIP', 'unable to zip'],
    android: [
      'ERR_ZIP',
      'java.io.IOException: write failed: ENOSPC (No space left on device)',
    ],
  }),
  fullDiskOnUnzip: selectNativeError({
    ios: ['ERR_UNZIP', 'failed to write extracted file'],
    android: [
      'ERR_UNZIP',
      'java.io.IOException: write failed: ENOSPC (No space left on device)',
    ],
  }),
};

export function buildZipEntry(overrides) {
  return {
    path: 'manifest.json',
    size: 100,
    compressedSize: 60,
    isDirectory: false,
    isEncrypted: false,
    ...overrides,
  };
}

export function emitZipProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
}

async function runOperation(_source, target) {
  emitZipProgress(0);
  emitZipProgress(0.5);
  return target;
}

export const fakeZipArchive = registerNativeModule('RNZipArchive', {
  zipFolder: runOperation,
  zipFolderWithPassword: runOperation,
  unzip: runOperation,
  unzipWithPassword: runOperation,
  listContents: async () => [buildZipEntry()],
});
