import { createZipArchiver } from './createZipArchiver';
import {
  createDirectory,
  getParentPath,
  listDescendants,
  readFile,
  writeFile,
} from './fileTree';

async function listFiles(directory) {
  const entries = await listDescendants(directory);
  return entries
    .filter(entry => entry.blob !== null)
    .map(entry => entry.path.slice(`${directory}/`.length));
}

async function openWritable(path) {
  await createDirectory(getParentPath(path));
  const chunks = [];
  return new WritableStream({
    write: chunk => chunks.push(chunk),
    close: () => writeFile(path, new Blob(chunks)),
  });
}

export const archiver = createZipArchiver({
  listFiles,
  openBlob: readFile,
  openWritable,
});
