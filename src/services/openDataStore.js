import {
  FIRST_GENERATION,
  findCurrentGeneration,
  getGenerationDirectory,
} from '../storage/generations';
import { openMigratedDatabase } from '../storage/openMigratedDatabase';
import {
  ATTACHMENT_DIRECTORY,
  DATA_ROOT,
  DATABASE_FILE,
} from '../storage/paths';

/**
 * Opens the current data generation. The result is the first argument of the
 * other services.
 */
export async function openDataStore(platform) {
  const { fileStore } = platform;
  await fileStore.createDirectory(DATA_ROOT);
  const generation = await findCurrentGeneration(fileStore);
  const directory = getGenerationDirectory(generation);
  const attachmentDirectory = `${directory}/${ATTACHMENT_DIRECTORY}`;

  // The attachment directory is created after the schema. Where it exists, an
  // empty database indicates data loss, so it must not be initialized again.
  const isFirstLaunch =
    generation === FIRST_GENERATION &&
    !(await fileStore.hasPath(attachmentDirectory));
  await fileStore.createDirectory(directory);
  const database = await openMigratedDatabase(
    platform,
    `${directory}/${DATABASE_FILE}`,
    { canCreate: isFirstLaunch },
  );
  try {
    await fileStore.createDirectory(attachmentDirectory);
  } catch (error) {
    await database.close();
    throw error;
  }

  return {
    platform,
    database,
    generation,
    directory,
    // Copies made since opening. A form holds one before any draft does.
    importedPaths: new Set(),
  };
}
