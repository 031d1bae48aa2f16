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
  let source;
  beforeEach(async () => {
    source = await openDataStore(createTestPlatform({ isPersistent: true }));
  });

  it.each([null, 'correct horse 馬'])(
    'has identical rows and files with password %p',
    async password => {
      await populateDataStore(source);
      const backup = await createBackup(source, { password });
      await saveBackup(source, backup);
      const pickedFile = copyToPickedFile(source.platform, backup.path);

      const restored = await restoreOnNewDevice(pickedFile, password);

      expect(await readDataState(restored)).toEqual(
        await readDataState(source),
      );
    },
  );

  it('has identical tables, indexes and triggers', async () => {
    const restored = await restoreOnNewDevice(await exportBackup(source));

    expect(await readSchema(restored)).toEqual(await readSchema(source));
  });

  it.each([0, 1, 300_000])(
    'has the bytes of a binary attachment of size %d',
    async outputLength => {
      const content = createHash('shake256', { outputLength }).digest();
      const attachment = await importAttachment(
        source,
        createPickedFile(source.platform, { content }),
      );
      const { id: caseId } = await createTestCase(source);
      await addTestEvent(source, caseId, { attachments: [attachment] });
      const pickedFile = await exportBackup(source, { password: 'password' });

      const restored = await restoreOnNewDevice(pickedFile, 'password');

      expect(await hashAttachmentFiles(restored)).toEqual({
        [attachment.localPath]: createHash('sha256')
          .update(content)
          .digest('hex'),
      });
    },
  );

  it('lets a draft be committed with its attachment', async () => {
    const { negotiatingCaseId: caseId } = await populateDataStore(source);
    const restored = await restoreOnNewDevice(await exportBackup(source));

    const { event: draft } = await getDrafts(restored.database, caseId);
    await addTestEvent(restored, caseId, draft.values);

    const { entries } = await readCaseDetail(restored, caseId);
    expect(entries.at(-1).attachments).toMatchObject([
      { originalName: '回答書.txt' },
    ]);
  });

  it('keeps the row of a skipped attachment', async () => {
    const { recordedFile } = await populateDataStore(source);
    await source.platform.fileStore.deletePath(
      `${source.directory}/${recordedFile.localPath}`,
    );

    const restored = await restoreOnNewDevice(
      await exportBackup(source, { skippedAttachmentIds: [recordedFile.id] }),
    );

    expect(await listMissingAttachments(restored)).toEqual([
      { id: recordedFile.id, originalName: '見積書.txt', caseNumber: 1 },
    ]);
  });

  it('opens with the password typed on another keyboard', async () => {
    await populateDataStore(source);
    const pickedFile = await exportBackup(source, {
      password: 'Ｒｉｎ’s 2027',
    });

    const restored = await restoreOnNewDevice(pickedFile, "Rin's ２０２７ ");

    expect(await hashAttachmentFiles(restored)).toEqual(
      await hashAttachmentFiles(source),
    );
  });
});
