import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodePlatform } from './createNodePlatform';
import { resolvePlatformPath } from './nodePaths';
import { openNodeDatabase } from './openNodeDatabase';

const connections = [];
const rootDirectories = [];

afterEach(async () => {
  for (const connection of connections.splice(0)) {
    await connection.close();
  }
  for (const rootDirectory of rootDirectories.splice(0)) {
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  }
});

function createTestClock(initialTime, initialUtcOffsetMinutes) {
  let currentTime = initialTime;
  let currentUtcOffsetMinutes = initialUtcOffsetMinutes;
  return {
    getCurrentTime: () => new Date(currentTime).getTime(),
    getUtcOffsetMinutes: () => currentUtcOffsetMinutes,
    /** `time` is an ISO 8601 string or epoch milliseconds. */
    setCurrentTime(time) {
      currentTime = time;
    },
    setUtcOffsetMinutes(utcOffsetMinutes) {
      currentUtcOffsetMinutes = utcOffsetMinutes;
    },
  };
}

// `platformIndex` keeps ids unique when a test restores one platform's backup
// on another.
function createIdGenerator(platformIndex) {
  const prefix = String(platformIndex).padStart(8, '0');
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

async function renderBlankPdf() {
  const { PageSizes, PDFDocument } = await import('pdf-lib');
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage(PageSizes.A4);
  return pdfDocument.saveAsBase64();
}

/**
 * A platform object, without its components, that lasts for one test. Files are
 * real. A new database is in memory, and so lost on close, unless `isPersistent`.
 */
export function createTestPlatform({
  isPersistent = false,
  now = '2027-01-08T09:30:00+09:00',
  utcOffsetMinutes = 540,
  locale = 'en-US',
} = {}) {
  const platformIndex = rootDirectories.length;
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'oriai-test-'));
  rootDirectories.push(rootDirectory);

  async function openDatabase(path) {
    const hasFile = fs.existsSync(resolvePlatformPath(rootDirectory, path));
    const connection = await openNodeDatabase(rootDirectory, path, {
      isInMemory: !isPersistent && !hasFile,
    });
    connections.push(connection);
    // A copy, so that a test that replaces close() cannot break the clean-up.
    return { ...connection };
  }

  return {
    ...createNodePlatform(rootDirectory),
    rootDirectory,
    openDatabase,
    clock: createTestClock(now, utcOffsetMinutes),
    generateId: createIdGenerator(platformIndex),
    getDeviceLocale: () => locale,
    filePicker: {
      pickFiles: jest.fn(async () => []),
      saveFile: jest.fn(async () => true),
    },
    fileViewer: { openFile: jest.fn(async () => {}) },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    pdfRenderer: { renderPdf: jest.fn(renderBlankPdf) },
  };
}

/**
 * Writes `content` (a string or bytes) outside both roots and returns the entry
 * that `filePicker.pickFiles` would. `sizeBytes` is the size that the picker
 * reports, which on a phone can be null or wrong.
 */
export function createPickedFile(
  platform,
  {
    name = 'quotation.pdf',
    content = 'file content',
    mimeType = 'application/pdf',
    sizeBytes = Buffer.byteLength(content),
  } = {},
) {
  const directory = fs.mkdtempSync(join(platform.rootDirectory, 'picked-'));
  const sourcePath = join(directory, 'source');
  fs.writeFileSync(sourcePath, content);
  return { uri: pathToFileURL(sourcePath).href, name, mimeType, sizeBytes };
}
