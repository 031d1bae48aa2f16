import {
  createDirectory,
  deletePath,
  getFileName,
  hasPath,
  listChildren,
  readFile,
  writeFile,
  writeNewFile,
} from './fileTree';

async function copyFile(sourcePath, destinationPath) {
  await writeNewFile(destinationPath, await readFile(sourcePath));
}

export const fileStore = {
  createDirectory,
  hasPath,
  deletePath,
  copyFile,

  async listDirectory(path) {
    const entries = await listChildren(path);
    return entries.map(entry => ({
      name: getFileName(entry.path),
      isDirectory: entry.blob === null,
      sizeBytes: entry.blob?.size ?? 0,
    }));
  },

  async getFileSize(path) {
    return (await readFile(path)).size;
  },

  async hashFile(path) {
    const content = await (await readFile(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  async readText(path) {
    // Blob.text() would drop a byte order mark.
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
    return decoder.decode(await (await readFile(path)).arrayBuffer());
  },

  async writeText(path, text) {
    await writeFile(path, new Blob([text]));
  },

  async appendText(path, text) {
    const content = (await hasPath(path)) ? await readFile(path) : '';
    await writeFile(path, new Blob([content, text]));
  },

  async writeBase64(path, base64) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    await writeFile(path, new Blob([bytes]));
  },

  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await deletePath(sourcePath);
  },

  async importFile(uri, destinationPath) {
    // A picked File only refers to the file on disk, so copy its bytes.
    const content = await (await fetch(uri)).arrayBuffer();
    await writeNewFile(destinationPath, new Blob([content]));
  },

  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
