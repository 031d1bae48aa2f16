import { getFileName, readFile } from './fileTree';

export async function downloadFile(path, fileName = getFileName(path)) {
  // With this type, the browser never renders the content on our origin.
  const blob = new Blob([await readFile(path)], {
    type: 'application/octet-stream',
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
