import { openAsBlob } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { Writable } from 'node:stream';

import { createZipArchiver } from '../../dev/platform/createZipArchiver';
import { mapStorageFullErrors } from './mapStorageFullErrors';
import { assertDirectoryExists, resolvePlatformPath } from './nodePaths';

async function listFiles(directory) {
  const entries = await fs.readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)))
    .map(filePath => filePath.replaceAll(sep, '/'));
}

async function openWritable(absolutePath) {
  await fs.mkdir(dirname(absolutePath), { recursive: true });
  const file = await fs.open(absolutePath, 'w');
  // toWeb counts highWaterMark in chunks, so the default would queue a whole file.
  return Writable.toWeb(file.createWriteStream({ highWaterMark: 1 }));
}

export function createNodeArchiver(rootDirectory) {
  const resolvePath = path => resolvePlatformPath(rootDirectory, path);
  const zipArchiver = createZipArchiver({
    listFiles,
    openBlob: openAsBlob,
    openWritable,
  });

  return mapStorageFullErrors({
    async createArchive({ sourceDirectory, archivePath, ...options }) {
      assertDirectoryExists(dirname(resolvePath(archivePath)));
      await zipArchiver.createArchive({
        ...options,
        sourceDirectory: resolvePath(sourceDirectory),
        archivePath: resolvePath(archivePath),
      });
    },

    async inspectArchive(archivePath) {
      return zipArchiver.inspectArchive(resolvePath(archivePath));
    },

    async extractArchive({ archivePath, targetDirectory, ...options }) {
      assertDirectoryExists(resolvePath(targetDirectory));
      await zipArchiver.extractArchive({
        ...options,
        archivePath: resolvePath(archivePath),
        targetDirectory: resolvePath(targetDirectory),
      });
    },
  });
}
