import { createHash } from 'node:crypto';

import { importAttachment } from '../../src/services/attachments';
import {
  createBackup,
  listMissingAttachments,
  saveBackup,
} from '../../src/services/backup/createBackup';
import { openDataStore } from '../../src/services/openDataStore';
import { getDrafts } from '../../src/storage/draftRepository';
import { addTestEvent, createTestCase, readCaseDetail } from '../builders';
import { populateDataStore } from '../fixtures/populateDataStore';
import {
  createPickedFile,
  createTestPlatform,
} from '../platform/createTestPlatform';
import { copyToPickedFile, exportBackup, restoreFile } from './backupSteps';
import {
  hashAttachmentFiles,
  launchDataStore,
  readDataState,
  readSchema,
} from './dataState';

async function restoreOnNewDevice(pickedFile, password = null) {
  const platform = createTestPlatform();
  const currentDataStore = await openDataStore(platform);
  await restoreFile(platform, pickedFile, { password, currentDataStore });
  return launchDataStore(platform);
}

describe('a backup restored on another device', () => {
  let sourceStore;
  beforeEach(async () => {
    sourceStore = await openDataStore(
      createTestPlatform({ isPersistent: true }),
    );
  });

  it.each([null, 'correct horse 馬'])(
    'has identical rows and files with password %p',
    async password => {
      await populateDataStore(sourceStore);
      const backup = await createBackup(sourceStore, { password });
      await saveBackup(sourceStore, backup);
      const pickedFile = copyToPickedFile(sourceStore.platform, backup.path);

      const restoredStore = await restoreOnNewDevice(pickedFile, password);

      expect(await readDataState(restoredStore)).toEqual(
        await readDataState(sourceStore),
      );
    },
  );

  it('has identical tables, indexes and triggers', async () => {
    const restoredStore = await restoreOnNewDevice(
      await exportBackup(sourceStore),
    );

    expect(await readSchema(restoredStore)).toEqual(
      await readSchema(sourceStore),
    );
  });

  it.each([0, 1, 300_000])(
    'has the bytes of a binary attachment of size %d',
    async outputLength => {
      const content = createHash('shake256', { outputLength }).digest();
      const attachment = await importAttachment(
        sourceStore,
        createPickedFile(sourceStore.platform, { content }),
      );
      const { id: caseId } = await createTestCase(sourceStore);
      await addTestEvent(sourceStore, caseId, { attachments: [attachment] });
      const pickedFile = await exportBackup(sourceStore, {
        password: 'password',
      });

      const restoredStore = await restoreOnNewDevice(pickedFile, 'password');

      expect(await hashAttachmentFiles(restoredStore)).toEqual({
        [attachment.localPath]: createHash('sha256')
          .update(content)
          .digest('hex'),
      });
    },
  );

  it('lets a draft be committed with its attachment', async () => {
    const { negotiatingCaseId: caseId } = await populateDataStore(sourceStore);
    const restoredStore = await restoreOnNewDevice(
      await exportBackup(sourceStore),
    );

    const { event: draft } = await getDrafts(restoredStore.database, caseId);
    await addTestEvent(restoredStore, caseId, draft.values);

    const { entries } = await readCaseDetail(restoredStore, caseId);
    expect(entries.at(-1).attachments).toMatchObject([
      { originalName: '回答書.txt' },
    ]);
  });

  it('keeps the row of a skipped attachment', async () => {
    const { recordedFile } = await populateDataStore(sourceStore);
    await sourceStore.platform.fileStore.deletePath(
      `${sourceStore.directory}/${recordedFile.localPath}`,
    );

    const restoredStore = await restoreOnNewDevice(
      await exportBackup(sourceStore, {
        skippedAttachmentIds: [recordedFile.id],
      }),
    );

    expect(await listMissingAttachments(restoredStore)).toEqual([
      { id: recordedFile.id, originalName: '見積書.txt', caseNumber: 1 },
    ]);
  });

  it('opens with the password typed on another keyboard', async () => {
    await populateDataStore(sourceStore);
    const pickedFile = await exportBackup(sourceStore, {
      password: 'Ｒｉｎ’s 2027',
    });

    const restoredStore = await restoreOnNewDevice(
      pickedFile,
      "Rin's ２０２７ ",
    );

    expect(await hashAttachmentFiles(restoredStore)).toEqual(
      await hashAttachmentFiles(sourceStore),
    );
  });
});
