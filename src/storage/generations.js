import { COMMIT_MARKER_FILE, DATA_ROOT } from './paths';

// It has no commit marker, because no restore created it.
export const FIRST_GENERATION = 1;

export function getGenerationDirectory(generation) {
  return `${DATA_ROOT}/${generation}`;
}

export async function findCurrentGeneration(fileStore) {
  const generations = await listGenerations(fileStore);
  for (const generation of generations.reverse()) {
    if (await fileStore.hasPath(getCommitMarkerPath(generation))) {
      return generation;
    }
  }
  return FIRST_GENERATION;
}

/** A number above every existing directory, so a restore starts empty. */
export async function getNextGeneration(fileStore) {
  return Math.max(FIRST_GENERATION, ...(await listGenerations(fileStore))) + 1;
}

/**
 * Makes `generation` current. The marker names `obsoleteGeneration`, which
 * clean-up may then delete. With null, the previous generation is kept.
 */
export async function commitGeneration(
  fileStore,
  { generation, obsoleteGeneration },
) {
  const markerPath = getCommitMarkerPath(generation);
  // A failed write can leave an empty file, which would count as a commit.
  const temporaryPath = `${markerPath}.tmp`;
  await fileStore.writeText(temporaryPath, String(obsoleteGeneration ?? ''));
  await fileStore.moveFile(temporaryPath, markerPath);
}

/** Deletes the generations of restores that never committed. */
export async function deleteUncommittedGenerations(fileStore) {
  const currentGeneration = await findCurrentGeneration(fileStore);
  for (const generation of await listGenerations(fileStore)) {
    if (generation > currentGeneration) {
      await fileStore.deletePath(getGenerationDirectory(generation));
    }
  }
}

/**
 * Deletes each generation that a commit marker names. The order is ascending,
 * so a marker outlives the generation that it names.
 */
export async function deleteObsoleteGenerations(fileStore) {
  const generations = await listGenerations(fileStore);
  for (const [index, generation] of generations.entries()) {
    const obsoleteGeneration = await readCommitMarker(fileStore, generation);
    if (generations.slice(0, index).includes(obsoleteGeneration)) {
      await fileStore.deletePath(getGenerationDirectory(obsoleteGeneration));
    }
  }
}

/** The numbers of all generation directories, lowest first. */
async function listGenerations(fileStore) {
  const directoryEntries = await fileStore.listDirectory(DATA_ROOT);
  return directoryEntries
    .filter(({ name, isDirectory }) => isDirectory && /^\d+$/.test(name))
    .map(({ name }) => Number(name))
    .sort((left, right) => left - right);
}

function getCommitMarkerPath(generation) {
  return `${getGenerationDirectory(generation)}/${COMMIT_MARKER_FILE}`;
}

async function readCommitMarker(fileStore, generation) {
  const markerPath = getCommitMarkerPath(generation);
  if (!(await fileStore.hasPath(markerPath))) {
    return null;
  }
  const text = await fileStore.readText(markerPath);
  return text === '' ? null : Number(text);
}
