import { v4 as generateUuid } from 'uuid';
import { systemClock } from '../../src/systemClock';
import { archiver } from './archiver';
import { DateTimePicker } from './DateTimePicker/DateTimePicker';
import { downloadFile } from './downloadFile';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { fileViewer } from './fileViewer';
import { openDatabase } from './openDatabase';
import { pdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView/PdfView';

export function createBrowserPlatform() {
  return {
    openDatabase,
    fileStore,
    filePicker,
    fileViewer,
    pdfRenderer,
    shareSheet: { shareFile: ({ path }) => downloadFile(path) },
    archiver,
    clock: systemClock,
    generateId: () => generateUuid(),
    getDeviceLocale: () => navigator.language,
    PdfView,
    DateTimePicker,
  };
}
