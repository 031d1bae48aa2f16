// Follows RNFSManager.m and RNFSManager.java in react-native-fs.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { fakeDevice } from './fakeDevice';
import {
  createNativeError,
  registerNativeModule,
  selectNativeError,
} from './nativeModules';

const CONTENT_URI_PREFIX =
  'content://com.android.externalstorage.documents/document/primary%3A';
const FILE_TYPES = Platform.select({
  ios: { regular: 'NSFileTypeRegular', directory: 'NSFileTypeDirectory' },
  android: { regular: 0, directory: 1 },
});
const IOS_OUT_OF_SPACE = [
  'ENSCOCOAERRORDOMAIN640',
  'There isn’t enough space.',
];
// Android counts the blocks that are reserved for the system as free.
const FULL_DISK_FREE_BYTES = Platform.select({ ios: 0, android: 128e6 });

const pathsByContentUri = new Map();

/** Creates a file as the system picker leaves it, and returns its URI. */
export function createPickedFile(name, content) {
  const directory = Platform.select({
    ios: join(fakeDevice.temporaryDirectory, 'jp.oriai.app-Inbox'),
    android: fakeDevice.externalDirectory,
  });
  const path = join(directory, name);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path, content);
  if (Platform.OS === 'ios') {
    return pathToFileURL(path).href;
  }
  const contentUri = CONTENT_URI_PREFIX + encodeURIComponent(name);
  pathsByContentUri.set(contentUri, path);
  return contentUri;
}

function assertDiskHasSpace(iosRejection) {
  if (fakeDevice.isDiskFull) {
    throw selectNativeError({
      ios: iosRejection,
      android: [
        'EUNSPECIFIED',
        'write failed: ENOSPC (No space left on device)',
      ],
    });
  }
}

function assertDestinationIsWritable(path) {
  assertDiskHasSpace(IOS_OUT_OF_SPACE);
  if (Platform.OS === 'ios' && fs.existsSync(path)) {
    throw createNativeError('ENSCOCOAERRORDOMAIN516', 'The item exists.');
  }
}

function describePath(path) {
  const stats = fs.statSync(path);
  return {
    size: stats.size,
    type: stats.isDirectory() ? FILE_TYPES.directory : FILE_TYPES.regular,
  };
}

export const fakeFileSystem = registerNativeModule(
  'RNFSManager',
  {
    exists: async path => fs.existsSync(path),
    stat: async path => describePath(path),
    readFile: async path => fs.readFileSync(path, 'base64'),
    unlink: async path => fs.rmSync(path, { recursive: true }),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    getFSInfo: async () => ({
      freeSpace: fakeDevice.isDiskFull ? FULL_DISK_FREE_BYTES : 8e9,
      totalSpace: 64e9,
    }),

    async readDir(directory) {
      return fs.readdirSync(directory).map(name => {
        const path = join(directory, name);
        return { name, path, ...describePath(path) };
      });
    },

    async mkdir(path) {
      fs.mkdirSync(path, { recursive: true });
    },

    async writeFile(path, base64) {
      assertDiskHasSpace(['ENOENT', 'ENOENT: no such file or directory']);
      fs.writeFileSync(path, base64, 'base64');
    },

    async appendFile(path, base64) {
      assertDiskHasSpace(['ERNFS0', 'The operation couldn’t be completed.']);
      fs.appendFileSync(path, base64, 'base64');
    },

    async copyFile(source, destination) {
      assertDestinationIsWritable(destination);
      fs.copyFileSync(pathsByContentUri.get(source) ?? source, destination);
    },

    async moveFile(source, destination) {
      assertDestinationIsWritable(destination);
      fs.renameSync(source, destination);
    },
  },
  {
    RNFSDocumentDirectoryPath: fakeDevice.documentDirectory,
    RNFSCachesDirectoryPath: fakeDevice.cachesDirectory,
    RNFSTemporaryDirectoryPath: fakeDevice.temporaryDirectory,
    RNFSFileTypeRegular: FILE_TYPES.regular,
    RNFSFileTypeDirectory: FILE_TYPES.directory,
  },
);
