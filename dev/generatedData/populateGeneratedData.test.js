import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listMissingAttachments } from '../../src/services/backup/createBackup';
import { openDataStore } from '../../src/services/openDataStore';
import { getStatistics } from '../../src/storage/statisticsRepository';
import { createNodePlatform } from '../../test/platform/createNodePlatform';
import { createRandom } from './createRandom';
import { generateEvents } from './generateEvents';
import { planCases } from './planCases';
import { populateGeneratedData } from './populateGeneratedData';

const CURRENT_TIME = Date.parse('2027-01-08T09:30:00+09:00');

function generateLongCaseEvents(seed) {
  const random = createRandom(seed);
  const [longPlan] = planCases(random, 'medium', CURRENT_TIME);
  return generateEvents(random, longPlan);
}

describe('generateEvents', () => {
  it('generates the same events from the same seed', () => {
    expect(generateLongCaseEvents(7)).toEqual(generateLongCaseEvents(7));
  });

  it('generates different events from a different seed', () => {
    expect(generateLongCaseEvents(7)).not.toEqual(generateLongCaseEvents(8));
  });
});

describe('the plan of the large data set', () => {
  const plans = planCases(createRandom(1), 'large', CURRENT_TIME);
  const eventCounts = plans.map(plan => plan.eventCount);

  it('has 5,000 cases', () => {
    expect(plans).toHaveLength(5_000);
  });

  it('has 100,000 events', () => {
    expect(eventCounts.reduce((sum, eventCount) => sum + eventCount)).toBe(
      100_000,
    );
  });

  it('has 5,000 events in its longest case', () => {
    expect(Math.max(...eventCounts)).toBe(5_000);
  });
});

describe('the medium data set', () => {
  let rootDirectory;
  let dataStore;

  beforeAll(async () => {
    rootDirectory = await mkdtemp(join(tmpdir(), 'oriai-generated-'));
    const platform = createNodePlatform(rootDirectory);
    await populateGeneratedData(platform, { size: 'medium', seed: 1 });
    dataStore = await openDataStore(platform);
  });

  afterAll(async () => {
    await dataStore.database.close();
    await rm(rootDirectory, { recursive: true });
  });

  it('has 500 cases and 10,000 events', async () => {
    expect(await getStatistics(dataStore.database)).toMatchObject({
      caseCount: 500,
      eventCount: 10_000,
    });
  });

  it('has a summary in each of the six statuses', async () => {
    const rows = await dataStore.database.execute(
      'SELECT DISTINCT status FROM case_summaries',
    );

    expect(rows).toHaveLength(6);
  });

  it.each([
    ['a correction', "type = 'correction' AND NOT isVoid"],
    ['a void event', 'isVoid'],
    [
      'a back-dated event',
      "type <> 'correction' AND createdAt - occurredAt > 86400000",
    ],
    ['an event with an attachment', 'id IN (SELECT eventId FROM attachments)'],
  ])('has %s', async (_, condition) => {
    const rows = await dataStore.database.execute(
      `SELECT 1 FROM events WHERE ${condition} LIMIT 1`,
    );

    expect(rows).toHaveLength(1);
  });

  it('has a file for every attachment', async () => {
    expect(await listMissingAttachments(dataStore)).toEqual([]);
  });
});
