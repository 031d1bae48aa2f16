import { clearFileTree } from '../platform/fileTree';
import { openDatabase } from '../platform/openDatabase';

// Written last, outside the app's roots, so an interrupted reset is repeated.
const RESET_MARKER_PATH = 'data-set';

// The data modules load lazily, so that an ordinary start doesn't evaluate them.
async function populateSample(platform, language) {
  const { populateSampleData } =
    await import('../sampleData/populateSampleData');
  await populateSampleData(platform, language);
}

async function populateMedium(platform) {
  const { populateGeneratedData } =
    await import('../generatedData/populateGeneratedData');
  await populateGeneratedData(platform, { size: 'medium', seed: 1 });
}

const POPULATE_FUNCTIONS = new Map([
  ['empty', async () => {}],
  ['sample', platform => populateSample(platform, 'en')],
  ['sample-ja', platform => populateSample(platform, 'ja')],
  ['medium', populateMedium],
]);

/** Returns the sample in the browser's language, or null after any reset. */
export async function getFirstVisitDataSet(platform) {
  if (await platform.fileStore.hasPath(RESET_MARKER_PATH)) {
    return null;
  }
  return platform.getDeviceLocale().startsWith('ja') ? 'sample-ja' : 'sample';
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
