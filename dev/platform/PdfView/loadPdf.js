import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { readFile } from '../fileTree';

export async function loadPdf(path) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const data = await (await readFile(path)).arrayBuffer();
  return pdfjs.getDocument({ data }).promise;
}
