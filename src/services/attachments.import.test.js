import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  createPickedFile,
  createTestPlatform,
} from '../../test/platform/createTestPlatform';
import { AppError } from '../domain/AppError';
import { checkFreeSpace, importAttachment } from './attachments';
import { openDataStore } from './openDataStore';

const MEGABYTE = 1024 * 1024;

let platform;
let dataStore;

beforeEach(async () => {
  platform = createTestPlatform();
  dataStore = await openDataStore(platform);
});

function importSparseFile({ actualBytes, reportedBytes }) {
  const pickedFile = createPickedFile(platform, { sizeBytes: reportedBytes });
  fs.truncateSync(fileURLToPath(pickedFile.uri), actualBytes);
  return importAttachment(dataStore, pickedFile);
}

function listStoredFiles() {
  return platform.fileStore.listDirectory('data/1/attachments');
}

describe('importAttachment', () => {
  it.each([
    ['見積書 (改訂2) #3 5%.pdf', 'pdf'],
    ['../../oriai', 'bin'],
  ])(
    'copies %s to a path of its id and the extension %s',
    async (name, expectedExtension) => {
      const { id, localPath } = await importAttachment(
        dataStore,
        createPickedFile(platform, {
          name,
          mimeType: 'application/octet-stream',
        }),
      );

      expect(localPath).toBe(`attachments/${id}.${expectedExtension}`);
    },
  );

  it.each([
    [0, 0],
    [52428800, 52428800],
    [2048, null],
    [2048, 1],
  ])(
    'accepts and measures %i bytes that the picker reports as %s',
    async (actualBytes, reportedBytes) => {
      expect(
        await importSparseFile({ actualBytes, reportedBytes }),
      ).toMatchObject({ errorCode: null, sizeBytes: actualBytes });
    },
  );

  it('refuses a file reported as over 50 MB without copying it', async () => {
    jest.spyOn(platform.fileStore, 'importFile');

    const attachment = await importAttachment(
      dataStore,
      createPickedFile(platform, { sizeBytes: 52428801 }),
    );

    expect(attachment.errorCode).toBe('fileTooLarge');
    expect(platform.fileStore.importFile).not.toHaveBeenCalled();
  });

  it.each([null, 1])(
    'deletes a copy over 50 MB that the picker reported as %s',
    async reportedBytes => {
      const attachment = await importSparseFile({
        actualBytes: 52428801,
        reportedBytes,
      });

      expect(attachment).toMatchObject({
        errorCode: 'fileTooLarge',
        localPath: null,
      });
      expect(await listStoredFiles()).toEqual([]);
    },
  );

  it.each([
    ['copyFailed', new Error('Input/output error')],
    ['storageFull', new AppError('storageFull', 'ENOSPC')],
  ])(
    'deletes a partial copy and reports %s',
    async (expectedErrorCode, error) => {
      jest
        .spyOn(platform.fileStore, 'importFile')
        .mockImplementation(async (_uri, path) => {
          await platform.fileStore.writeText(path, 'partial');
          throw error;
        });

      expect(
        await importAttachment(dataStore, createPickedFile(platform)),
      ).toMatchObject({
        errorCode: expectedErrorCode,
        localPath: null,
      });
      expect(await listStoredFiles()).toEqual([]);
    },
  );
});

describe('checkFreeSpace with 130 MB free', () => {
  it.each([
    ['files that leave 100 MB', [10 * MEGABYTE, 20 * MEGABYTE], false],
    [
      'files that leave less than 100 MB',
      [10 * MEGABYTE, 20 * MEGABYTE + 1],
      true,
    ],
    ['a file of unknown size', [null], false],
    ['a file too large to be copied', [200 * MEGABYTE], false],
  ])('evaluates %s', async (_description, sizes, expectedIsLow) => {
    jest
      .spyOn(platform.fileStore, 'getFreeBytes')
      .mockResolvedValue(130 * MEGABYTE);
    const pickedFiles = sizes.map(sizeBytes => ({ sizeBytes }));

    expect(await checkFreeSpace(dataStore, pickedFiles)).toEqual({
      freeBytes: 136314880,
      isLow: expectedIsLow,
    });
  });
});
