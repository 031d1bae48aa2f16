import { COMMIT_MARKER_FILE, DATA_ROOT } from './paths';

// It has no commit marker, because no restore created it.
export const FIRST_GENERATION = 1;

export function getGenerationDirectory(generation) {
  return `${DATA_ROOT}/${generation}`;
}

/** The numbers of all generation directories, highest first. */
export async function listGenerations(fileStore) {
  const directoryEntries = await fileStore.listDirectory(DATA_ROOT);
  return directoryEntries
    .filter(({ name, isDirectory }) => isDirectory && /^\d+$/.test(name))
    .map(({ name }) => Number(name))
    .sort((left, right) => right - left);
}

export async function findCurrentGeneration(fileStore) {
  for (const generation of await listGenerations(fileStore)) {
    const directory = getGenerationDirectory(generation);
    if (await fileStore.hasPath(`${directory}/${COMMIT_MARKER_FILE}`)) {
      return generation;
    }
  }
  return FIRST_GENERATION;
}
