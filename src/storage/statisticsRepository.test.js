import { addTestEvent, createTestCase } from '../../test/builders';
import {
  createPickedFile,
  createTestPlatform,
} from '../../test/platform/createTestPlatform';
import { importAttachment } from '../services/attachments';
import { openDataStore } from '../services/openDataStore';
import { getStatistics } from './statisticsRepository';

describe('getStatistics', () => {
  it('gives 0, not null, for a new database', async () => {
    const { database } = await openDataStore(createTestPlatform());

    expect(await getStatistics(database)).toMatchObject({
      caseCount: 0,
      eventCount: 0,
      attachmentCount: 0,
      attachmentBytes: 0,
    });
  });

  it('counts the rows and sums the attachment sizes', async () => {
    const dataStore = await openDataStore(createTestPlatform());
    const { id } = await createTestCase(dataStore);
    await addTestEvent(dataStore, id);
    for (const content of ['123', '12345']) {
      const pickedFile = createPickedFile(dataStore.platform, { content });
      await addTestEvent(dataStore, id, {
        attachments: [await importAttachment(dataStore, pickedFile)],
      });
    }

    expect(await getStatistics(dataStore.database)).toMatchObject({
      caseCount: 1,
      eventCount: 3,
      attachmentCount: 2,
      attachmentBytes: 8,
    });
  });

  it('gives the size that the database file has after a checkpoint', async () => {
    const { database, platform } = await openDataStore(
      createTestPlatform({ isPersistent: true }),
    );

    const { databaseBytes } = await getStatistics(database);

    await database.close();
    expect(databaseBytes).toBe(
      await platform.fileStore.getFileSize('data/1/oriai.db'),
    );
  });
});
