import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { mapStorageFullErrors } from './mapStorageFullErrors';
import { assertPathIsUnused, resolvePlatformPath } from './nodePaths';

const { COPYFILE_EXCL } = fs.constants;

async function describeEntry(directory, name) {
  const stats = await fs.stat(join(directory, name));
  return { name, isDirectory: stats.isDirectory(), sizeBytes: stats.size };
}

export function createNodeFileStore(rootDirectory) {
  const resolvePath = path => resolvePlatformPath(rootDirectory, path);

  return mapStorageFullErrors({
    async createDirectory(path) {
      await fs.mkdir(resolvePath(path), { recursive: true });
    },

    async listDirectory(path) {
      const directory = resolvePath(path);
      const names = existsSync(directory) ? await fs.readdir(directory) : [];
      return Promise.all(names.map(name => describeEntry(directory, name)));
    },

    async hasPath(path) {
      return existsSync(resolvePath(path));
    },

    async getFileSize(path) {
      const stats = await fs.stat(resolvePath(path));
      return stats.size;
    },

    async hashFile(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },

    async readText(path) {
      return fs.readFile(resolvePath(path), 'utf8');
    },

    async writeText(path, text) {
      await fs.writeFile(resolvePath(path), text);
    },

    async appendText(path, text) {
      await fs.appendFile(resolvePath(path), text);
    },

    async writeBase64(path, base64) {
      await fs.writeFile(resolvePath(path), base64, 'base64');
    },

    async copyFile(sourcePath, destinationPath) {
      const destination = resolvePath(destinationPath);
      await fs.copyFile(resolvePath(sourcePath), destination, COPYFILE_EXCL);
    },

    async moveFile(sourcePath, destinationPath) {
      const destination = resolvePath(destinationPath);
      assertPathIsUnused(destination);
      await fs.rename(resolvePath(sourcePath), destination);
    },

    async importFile(uri, destinationPath) {
      const destination = resolvePath(destinationPath);
      await fs.copyFile(fileURLToPath(uri), destination, COPYFILE_EXCL);
    },

    async deletePath(path) {
      await fs.rm(resolvePath(path), { recursive: true, force: true });
    },

    async getFreeBytes() {
      const stats = await fs.statfs(rootDirectory);
      return stats.bavail * stats.bsize;
    },
  });
}
