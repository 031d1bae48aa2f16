// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { getLocales } from 'react-native-localize';
import { v4 as generateUuid } from 'uuid';

import { systemClock } from '../systemClock';
import { archiver } from './archiver';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { fileViewer } from './fileViewer';
import { openDatabase } from './openDatabase';
import { pdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { shareSheet } from './shareSheet';

/** The platform object of docs/platform.md, for iOS and Android. */
export const nativePlatform = {
  openDatabase,
  fileStore,
  filePicker,
  fileViewer,
  pdfRenderer,
  shareSheet,
  archiver,
  clock: systemClock,
  generateId: () => generateUuid(),
  getDeviceLocale: () => getLocales()[0].languageTag,
  PdfView,
  DateTimePicker,
};
