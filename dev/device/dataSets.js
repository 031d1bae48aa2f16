import { clearFileTree } from '../platform/fileTree';
import { openDatabase } from '../platform/openDatabase';

// Written last, outside the app's roots, so an interrupted reset is repeated.
const RESET_MARKER_PATH = 'data-set';

const POPULATE_FUNCTIONS = new Map([['empty', async () => {}]]);

/** Returns the sample in the browser's language, or null after any reset. */
export async function getFirstVisitDataSet(platform) {
  if (await platform.fileStore.hasPath(RESET_MARKER_PATH)) {
    return null;
  }
  return 'empty';
}

export async function resetData(platform, dataSet) {
  const populateData = POPULATE_FUNCTIONS.get(dataSet);
  if (!populateData) {
    const names = [...POPULATE_FUNCTIONS.keys()].join(', ');
    throw new Error(`data must be one of ${names}, received "${dataSet}"`);
  }
  await clearFileTree();
  await populateData({
    ...platform,
    openDatabase: path => openDatabase(path, { persistOn: 'close' }),
  });
  await platform.fileStore.writeText(RESET_MARKER_PATH, dataSet);
}
