import { openDataStore } from '../../src/services/openDataStore';
import { createRandom } from './createRandom';
import { insertGeneratedCase } from './insertGeneratedCase';
import { planCases } from './planCases';

/**
 * Fills an empty data store with the `medium` or `large` data set of `seed`,
 * dated back from the platform's clock. It calls the repositories in one
 * transaction, because the services commit once for each event.
 */
export async function populateGeneratedData(platform, { size, seed }) {
  const random = createRandom(seed);
  const plans = planCases(random, size, platform.clock.getCurrentTime());
  const dataStore = await openDataStore(platform);
  try {
    await dataStore.database.runTransaction(async transaction => {
      for (const plan of plans) {
        await insertGeneratedCase({ dataStore, transaction, random }, plan);
      }
    });
  } finally {
    await dataStore.database.close();
  }
}
