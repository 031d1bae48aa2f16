import { cleanUpFiles, clearCache } from '../../src/services/cleanUpFiles';
import { openDataStore } from '../../src/services/openDataStore';

/** Opens the data as the app does at launch, and waits for the clean-up. */
export async function launchDataStore(platform) {
  await clearCache(platform);
  const dataStore = await openDataStore(platform);
  await cleanUpFiles(dataStore);
  return dataStore;
}

export function readSchema({ database }) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

/** Every row of every table, keyed by table name. */
export async function readRows({ database }) {
  const tables = await database.execute(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
  );
  const rows = {};
  for (const { name } of tables) {
    rows[name] = await database.execute(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return rows;
}

/** The SHA-256 of every file in the attachment directory, keyed by localPath. */
export async function hashAttachmentFiles({ directory, platform }) {
  const hashes = {};
  for (const name of await listEntryNames(
    platform,
    `${directory}/attachments`,
  )) {
    hashes[`attachments/${name}`] = await platform.fileStore.hashFile(
      `${directory}/attachments/${name}`,
    );
  }
  return hashes;
}

export async function readDataState(dataStore) {
  return {
    rows: await readRows(dataStore),
    files: await hashAttachmentFiles(dataStore),
  };
}

/** The state after the next launch and its clean-up. */
export async function readStateAfterLaunch(platform) {
  const dataStore = await launchDataStore(platform);
  try {
    return {
      ...(await readDataState(dataStore)),
      integrity: await dataStore.database.execute('PRAGMA integrity_check'),
      highestGeneration: (await listEntryNames(platform, 'data')).at(-1),
    };
  } finally {
    await dataStore.database.close();
  }
}

/** The sorted localPath values of the attachments and drafts in `rows`. */
export function listLocalPaths(rows) {
  const draftFiles = rows.drafts.flatMap(
    draft => JSON.parse(draft.valuesJson).attachments ?? [],
  );
  return [...rows.attachments, ...draftFiles]
    .map(file => file.localPath)
    .sort();
}

export async function listEntryNames({ fileStore }, directory) {
  const directoryEntries = await fileStore.listDirectory(directory);
  return directoryEntries.map(entry => entry.name).sort();
}
