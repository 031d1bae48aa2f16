// The entry point of the child process. It runs one scenario, prints a line
// for each step and acknowledgement, and sends itself SIGKILL at `killIndex`.
import fs from 'node:fs';

import { openDataStore } from '../../src/services/openDataStore';
import { createRepeatablePlatform } from '../fixtures/createRepeatablePlatform';
import { interceptOperations, writePartialOutput } from './interceptOperations';
import { KILL_SCENARIOS } from './killScenarios';

const PAGE_BYTES = 4096;

const { rootDirectory, scenario, inputs, killIndex } = JSON.parse(
  process.argv[2],
);
const platform = createRepeatablePlatform(rootDirectory, 'new');
const { writeSync } = fs;
let isScenarioRunning = false;
let stepCount = 0;

function printLine(line) {
  writeSync(process.stdout.fd, `${line}\n`);
}

/** Prints the step, and returns whether its index is `killIndex`. */
function countStep(name) {
  printLine(`step ${name}`);
  stepCount += 1;
  return stepCount - 1 === killIndex;
}

async function runOperation(operation) {
  if (isScenarioRunning && countStep(operation.name)) {
    await writePartialOutput(platform.fileStore, operation);
    process.kill(process.pid, 'SIGKILL');
  }
  return operation.run();
}

// The driver writes each page with fs.writeSync. That puts steps inside a
// COMMIT and a checkpoint.
function writeDatabaseBytes(descriptor, buffer, offset, length, position) {
  if (length === PAGE_BYTES && countStep('writePage')) {
    writeSync(descriptor, buffer, offset, length / 2, position);
    process.kill(process.pid, 'SIGKILL');
  }
  return writeSync(descriptor, buffer, offset, length, position);
}

async function runScenario() {
  const dataStore = await openDataStore(
    interceptOperations(platform, runOperation),
  );
  const [row] = await dataStore.database.execute('PRAGMA journal_mode');
  printLine(`journal_mode ${row.journal_mode}`);
  isScenarioRunning = true;
  fs.writeSync = writeDatabaseBytes;
  await KILL_SCENARIOS[scenario](dataStore, inputs, () =>
    printLine('acknowledged'),
  );
}

runScenario();
