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
import { importTestFile } from '../../test/importTestFile';
import {
  createPickedFile,
  createTestPlatform,
} from '../../test/platform/createTestPlatform';
import { importAttachment, openAttachment } from './attachments';
import { openDataStore } from './openDataStore';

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
  return importTestFile(dataStore, options);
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
    expect(await viewAttachments()).toHaveLength(2);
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
