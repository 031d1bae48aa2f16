import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  addTestCorrection,
  addTestEvent,
  buildTokyoInstant,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import {
  createPickedFile,
  createTestPlatform,
} from '../../test/platform/createTestPlatform';
import { AppError } from '../domain/AppError';
import {
  checkFreeSpace,
  importAttachment,
  openAttachment,
} from './attachments';
import { openDataStore } from './openDataStore';

const MEGABYTE = 1024 * 1024;

let platform;
let dataStore;
let caseId;

beforeEach(async () => {
  platform = createTestPlatform({
    isPersistent: true,
    now: '2027-01-08T09:30+09:00',
  });
  dataStore = await openDataStore(platform);
  caseId = (await createTestCase(dataStore)).id;
});

function importFile(options) {
  return importAttachment(dataStore, createPickedFile(platform, options));
}

function importSparseFile({ actualBytes, reportedBytes }) {
  const pickedFile = createPickedFile(platform, { sizeBytes: reportedBytes });
  fs.truncateSync(fileURLToPath(pickedFile.uri), actualBytes);
  return importAttachment(dataStore, pickedFile);
}

function listStoredFiles() {
  return platform.fileStore.listDirectory('data/1/attachments');
}

async function readAttachments(store = dataStore) {
  const { entries } = await readCaseDetail(store, caseId);
  return entries.flatMap(entry => entry.attachments);
}

/** Opens every attachment, and returns what the viewer would show for each. */
async function viewAttachments(store = dataStore) {
  const { fileStore, fileViewer } = store.platform;
  for (const attachment of await readAttachments(store)) {
    await openAttachment(store, attachment);
  }
  return Promise.all(
    fileViewer.openFile.mock.calls.map(async ([{ path, displayName }]) => ({
      displayName,
      content: await fileStore.readText(path),
    })),
  );
}

describe('importAttachment', () => {
  it.each([
    ['見積書 (改訂2) #3 5%.pdf', 'pdf'],
    ['../../oriai', 'bin'],
  ])(
    'copies %s to a path of its id and the extension %s',
    async (name, expectedExtension) => {
      const { id, localPath } = await importFile({
        name,
        mimeType: 'application/octet-stream',
      });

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

    const attachment = await importFile({ sizeBytes: 52428801 });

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

      expect(await importFile()).toMatchObject({
        errorCode: expectedErrorCode,
        localPath: null,
      });
      expect(await listStoredFiles()).toEqual([]);
    },
  );
});

describe('saving an event with attachments', () => {
  it('stores the original name, the type, the size and the time of saving', async () => {
    const attachment = await importFile({
      name: '回答.eml',
      mimeType: 'message/rfc822',
      content: '12345',
    });

    await addTestEvent(dataStore, caseId, {
      attachments: [attachment],
      occurredAt: buildTokyoInstant('2026-10-07T10:00'),
    });

    expect(await readAttachments()).toMatchObject([
      {
        originalName: '回答.eml',
        mimeType: 'message/rfc822',
        sizeBytes: 5,
        recordedAt: Date.parse('2027-01-08T00:30Z'),
        utcOffsetMinutes: 540,
      },
    ]);
  });

  it('is rejected when a copy failed', async () => {
    const pickedFile = createPickedFile(platform);
    fs.rmSync(fileURLToPath(pickedFile.uri));
    const attachments = [await importAttachment(dataStore, pickedFile)];

    await expect(
      addTestEvent(dataStore, caseId, { attachments }),
    ).rejects.toThrow('attachmentNotCopied');
  });

  it('keeps a superseded file beside its replacement', async () => {
    const wrongFile = await importFile({ name: 'wrong.pdf' });
    const eventId = await addTestEvent(dataStore, caseId, {
      attachments: [wrongFile],
    });

    await addTestCorrection(dataStore, caseId, eventId, {
      attachments: [await importFile({ name: 'right.pdf' })],
      supersededAttachmentIds: [wrongFile.id],
    });

    expect(await readAttachments()).toMatchObject([
      { originalName: 'wrong.pdf', isSuperseded: true },
      { originalName: 'right.pdf', isSuperseded: false },
    ]);
    expect(await listStoredFiles()).toHaveLength(2);
  });
});

describe('openAttachment', () => {
  it('opens each of two files of the same name', async () => {
    const name = '見積書 (改訂2) #3 5%.pdf';
    const attachments = [
      await importFile({ name, content: 'first' }),
      await importFile({ name, content: 'second' }),
    ];
    await addTestEvent(dataStore, caseId, { attachments });

    expect(await viewAttachments()).toEqual([
      { displayName: name, content: 'first' },
      { displayName: name, content: 'second' },
    ]);
  });

  it('opens a file after the base directory of the app moved', async () => {
    const attachments = [
      await importFile({ name: 'quote.pdf', content: 'quote' }),
    ];
    await addTestEvent(dataStore, caseId, { attachments });
    await dataStore.database.close();
    const movedPlatform = createTestPlatform({ isPersistent: true });

    fs.renameSync(
      join(platform.rootDirectory, 'data'),
      join(movedPlatform.rootDirectory, 'data'),
    );

    expect(await viewAttachments(await openDataStore(movedPlatform))).toEqual([
      { displayName: 'quote.pdf', content: 'quote' },
    ]);
  });
});

describe('an attachment whose file is missing', () => {
  const expectedError = {
    code: 'attachmentMissing',
    details: { name: 'quote.pdf' },
  };
  let attachment;

  beforeEach(async () => {
    attachment = await importFile({ name: 'quote.pdf' });
    await platform.fileStore.deletePath(`data/1/${attachment.localPath}`);
  });

  it('cannot be saved', async () => {
    await expect(
      addTestEvent(dataStore, caseId, { attachments: [attachment] }),
    ).rejects.toMatchObject(expectedError);
  });

  it('cannot be opened', async () => {
    await expect(openAttachment(dataStore, attachment)).rejects.toMatchObject(
      expectedError,
    );
  });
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
