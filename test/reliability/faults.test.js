import { openDataStore } from '../../src/services/openDataStore';
import { restoreFile } from './backupSteps';
import { createFaultyPlatform } from './createFaultyPlatform';
import {
  launchDataStore,
  listLocalPaths,
  readRows,
  readStateAfterLaunch,
} from './dataState';
import { createTemplateDirectory } from './templateDirectory';
import { WRITE_USE_CASES } from './writeUseCases';

const FAULT_MODES = {
  once: faultIndex => index => index === faultIndex,
  // This also fails the ROLLBACK and the clean-up that follow the fault.
  persistently: faultIndex => index => index >= faultIndex,
};
const NO_FAULT = () => false;

let template;
let oldState;

beforeAll(async () => {
  template = await createTemplateDirectory();
  oldState = await readStateAfterLaunch(
    createFaultyPlatform(template.createCopy()),
  );
});

afterAll(() => template.deleteAll());

async function runUseCase(useCase, isFaultyIndex) {
  const platform = createFaultyPlatform(template.createCopy());
  const dataStore = await openDataStore(platform);
  const result = await platform.runWithFault(isFaultyIndex, () =>
    useCase(dataStore, template.inputs),
  );
  const rowsAfterFailure = result.isAcknowledged
    ? null
    : await readRows(dataStore);
  await dataStore.database.close();
  const state = await readStateAfterLaunch(platform);
  return { ...result, rowsAfterFailure, state };
}

async function runLaunch(createRoot, isFaultyIndex) {
  const platform = createFaultyPlatform(await createRoot());
  const result = await platform.runWithFault(isFaultyIndex, async () => {
    const { database } = await launchDataStore(platform);
    await database.close();
  });
  return { ...result, state: await readStateAfterLaunch(platform) };
}

async function createRestoredRoot() {
  const platform = createFaultyPlatform(template.createCopy());
  await restoreFile(platform, template.inputs.backupFile, {
    currentDataStore: await openDataStore(platform),
  });
  return platform.rootDirectory;
}

describe.each(Object.entries(WRITE_USE_CASES))('%s', (_name, useCase) => {
  let baseline;
  beforeAll(async () => {
    baseline = await runUseCase(useCase, NO_FAULT);
  });

  it('changes the rows when nothing fails', () => {
    expect(baseline.isAcknowledged).toBe(true);
    expect(baseline.state.rows).not.toEqual(oldState.rows);
  });

  it('leaves exactly the files that the rows refer to', () => {
    const { files, rows } = baseline.state;
    expect(Object.keys(files)).toEqual(listLocalPaths(rows));
  });

  it.each(Object.keys(FAULT_MODES))(
    'is all or nothing when each operation fails %s',
    async mode => {
      for (let index = 0; index < baseline.operationCount; index += 1) {
        const { isAcknowledged, rowsAfterFailure, state } = await runUseCase(
          useCase,
          FAULT_MODES[mode](index),
        );
        expect({ index, rowsAfterFailure, state }).toEqual(
          isAcknowledged
            ? { index, rowsAfterFailure: null, state: baseline.state }
            : { index, rowsAfterFailure: oldState.rows, state: oldState },
        );
      }
    },
  );
});

describe.each([
  ['the first launch', () => template.createRoot()],
  ['the launch after a restore', createRestoredRoot],
])('%s', (_name, createRoot) => {
  it.each(Object.keys(FAULT_MODES))(
    'is completed by the next launch when each operation fails %s',
    async mode => {
      const baseline = await runLaunch(createRoot, NO_FAULT);
      for (let index = 0; index < baseline.operationCount; index += 1) {
        const { state } = await runLaunch(createRoot, FAULT_MODES[mode](index));
        expect({ index, state }).toEqual({ index, state: baseline.state });
      }
    },
  );
});
