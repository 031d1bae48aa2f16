import { createTestCase } from '../../test/builders';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { openDataStore } from '../services/openDataStore';
import { findLatestPersonInCharge } from './caseRepository';

describe('findLatestPersonInCharge', () => {
  it('is null without cases', async () => {
    const { database } = await openDataStore(createTestPlatform());

    expect(await findLatestPersonInCharge(database)).toBeNull();
  });

  it('is that of the newest case', async () => {
    const dataStore = await openDataStore(createTestPlatform());
    await createTestCase(dataStore, { personInCharge: '朝倉' });
    await createTestCase(dataStore, { personInCharge: '𠮷田' });

    expect(await findLatestPersonInCharge(dataStore.database)).toBe('𠮷田');
  });
});
