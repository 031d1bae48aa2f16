import RNFS from 'react-native-fs';

import { getRootName, resolvePath } from './paths';
import { getFreeBytes, rethrowWriteError } from './storageErrors';
import { deletePickerCopies, deleteRenderedPdfs } from './temporaryFiles';

async function hasPath(path) {
  return RNFS.exists(resolvePath(path));
}

// Android would overwrite an existing destination, where iOS rejects it.
async function resolveUnusedPath(destinationPath) {
  if (await hasPath(destinationPath)) {
    throw new Error(`destinationPath ${destinationPath} already exists`);
  }
  return resolvePath(destinationPath);
}

async function copyToPath(source, destinationPath) {
  const destination = await resolveUnusedPath(destinationPath);
  await RNFS.copyFile(source, destination).catch(rethrowWriteError);
}

export const fileStore = {
  hasPath,
  getFreeBytes,

  async createDirectory(path) {
    await RNFS.mkdir(resolvePath(path)).catch(rethrowWriteError);
    if (getRootName(path) === 'data') {
      // Marks the root, and so all of its content. Android uses manifest rules.
      await RNFS.mkdir(resolvePath('data'), {
        NSURLIsExcludedFromBackupKey: true,
      }).catch(rethrowWriteError);
    }
  },

  async listDirectory(path) {
    if (!(await hasPath(path))) {
      return [];
    }
    const entries = await RNFS.readDir(resolvePath(path));
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    }));
  },

  async getFileSize(path) {
    const { size } = await RNFS.stat(resolvePath(path));
    return size;
  },

  async hashFile(path) {
    return RNFS.hash(resolvePath(path), 'sha256');
  },

  async readText(path) {
    return RNFS.readFile(resolvePath(path), 'utf8');
  },

  async writeText(path, text) {
    await RNFS.writeFile(resolvePath(path), text).catch(rethrowWriteError);
  },

  async appendText(path, text) {
    await RNFS.appendFile(resolvePath(path), text).catch(rethrowWriteError);
  },

  async writeBase64(path, base64) {
    await RNFS.writeFile(resolvePath(path), base64, 'base64').catch(
      rethrowWriteError,
    );
  },

  async copyFile(sourcePath, destinationPath) {
    await copyToPath(resolvePath(sourcePath), destinationPath);
  },

  async moveFile(sourcePath, destinationPath) {
    const destination = await resolveUnusedPath(destinationPath);
    await RNFS.moveFile(resolvePath(sourcePath), destination).catch(
      rethrowWriteError,
    );
  },

  async importFile(uri, destinationPath) {
    // react-native-fs strips `file://` without decoding the rest. Android's
    // permission to read a content:// URI holds only for its encoded form.
    const source = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    await copyToPath(source, destinationPath);
  },

  async deletePath(path) {
    if (await hasPath(path)) {
      await RNFS.unlink(resolvePath(path));
    }
    if (path === 'cache') {
      await deletePickerCopies();
      await deleteRenderedPdfs();
    }
  },
};
