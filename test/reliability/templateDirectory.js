import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDataStore } from '../../src/services/openDataStore';
import { addTestEvent, createTestCase } from '../builders';
import { createRepeatablePlatform } from '../fixtures/createRepeatablePlatform';
import {
  importQuotation,
  populateDataStore,
} from '../fixtures/populateDataStore';
import { exportBackup } from './backupSteps';

/**
 * Writes populated data once, for tests that each start from a copy of it.
 * `inputs` has its ids, and `backupFile`, a backup of different data.
 */
export async function createTemplateDirectory() {
  const parentDirectory = fs.mkdtempSync(join(tmpdir(), 'oriai-reliability-'));
  const createRoot = () => fs.mkdtempSync(join(parentDirectory, 'root-'));
  const templateRoot = createRoot();
  const dataStore = await openDataStore(
    createRepeatablePlatform(templateRoot, 'old'),
  );
  const ids = await populateDataStore(dataStore);
  await dataStore.database.close();

  return {
    inputs: { ...ids, backupFile: await exportOtherData(createRoot()) },
    createRoot,
    createCopy() {
      const rootDirectory = createRoot();
      fs.cpSync(templateRoot, rootDirectory, { recursive: true });
      return rootDirectory;
    },
    deleteAll: () => fs.rmSync(parentDirectory, { recursive: true }),
  };
}

async function exportOtherData(rootDirectory) {
  const dataStore = await openDataStore(
    createRepeatablePlatform(rootDirectory, 'other'),
  );
  const { id } = await createTestCase(dataStore, { name: 'Freight rates' });
  await addTestEvent(dataStore, id, {
    attachments: [await importQuotation(dataStore)],
  });
  const backupFile = await exportBackup(dataStore);
  await dataStore.database.close();
  return backupFile;
}
