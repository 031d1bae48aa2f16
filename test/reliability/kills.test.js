import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { Semaphore } from 'async-mutex';

import { createRepeatablePlatform } from '../fixtures/createRepeatablePlatform';
import {
  listLocalPaths,
  listEntryNames,
  readStateAfterLaunch,
} from './dataState';
import { createTemplateDirectory } from './templateDirectory';

const PARALLEL_PROCESS_COUNT = 2;

let template;
let bundleDirectory;

beforeAll(async () => {
  template = await createTemplateDirectory();
  bundleDirectory = template.createRoot();
  execFileSync(process.execPath, [
    'node_modules/vite/bin/vite.js',
    'build',
    '--config=test/reliability/vite.config.mjs',
    `--outDir=${bundleDirectory}`,
  ]);
});

afterAll(() => template.deleteAll());

// node-sqlite3-wasm locks with a directory, which outlives a killed process.
// The phone's driver uses locks that the system releases.
function deleteLockDirectories(rootDirectory) {
  fs.readdirSync(rootDirectory, { recursive: true })
    .filter(path => path.endsWith('.lock'))
    .forEach(path => fs.rmdirSync(join(rootDirectory, path)));
}

async function runChildProcess(scenario, killIndex) {
  const rootDirectory = template.createCopy();
  const { inputs } = template;
  const child = spawn(
    process.execPath,
    [
      // Optimizing SQLite's WebAssembly costs more than one short run gains.
      '--liftoff-only',
      join(bundleDirectory, 'killedProcess.cjs'),
      JSON.stringify({ rootDirectory, scenario, inputs, killIndex }),
    ],
    {
      env: { NODE_PATH: resolve('node_modules') },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const [output, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  const lines = output.split('\n');
  deleteLockDirectories(rootDirectory);
  const platform = createRepeatablePlatform(rootDirectory, 'next');
  return {
    exitCode,
    signal,
    lines,
    acknowledgedCount: lines.filter(line => line === 'acknowledged').length,
    state: {
      ...(await readStateAfterLaunch(platform)),
      generations: await listEntryNames(platform, 'data'),
    },
  };
}

/** The states that `runs` end in, in order and without repeats. */
function listDistinctStates(runs) {
  const jsonTexts = new Set(runs.map(run => JSON.stringify(run.state)));
  return Array.from(jsonTexts, jsonText => JSON.parse(jsonText));
}

describe.each([
  { scenario: 'addEvent', writeCount: 2 },
  { scenario: 'restore', writeCount: 1 },
])('SIGKILL at each step of $scenario', ({ scenario, writeCount }) => {
  let completeRun;
  let killedRuns;

  beforeAll(async () => {
    completeRun = await runChildProcess(scenario, null);
    const steps = completeRun.lines.filter(line => line.startsWith('step'));
    const semaphore = new Semaphore(PARALLEL_PROCESS_COUNT);
    killedRuns = await Promise.all(
      steps.map((_step, killIndex) =>
        semaphore.runExclusive(() => runChildProcess(scenario, killIndex)),
      ),
    );
  });

  it('runs in WAL mode', () => {
    expect(completeRun.lines).toContain('journal_mode wal');
  });

  it('acknowledges every write when there is no kill', () => {
    expect(completeRun).toMatchObject({
      exitCode: 0,
      acknowledgedCount: writeCount,
    });
  });

  it('ends with the signal at every step', () => {
    const signals = new Set(killedRuns.map(run => run.signal));
    expect(signals).toEqual(new Set(['SIGKILL']));
  });

  it('leaves no partial write', () => {
    // The state before the first step, and one after each whole write.
    expect(listDistinctStates([...killedRuns, completeRun])).toHaveLength(
      1 + writeCount,
    );
  });

  it('loses no acknowledged write', () => {
    const states = listDistinctStates([...killedRuns, completeRun]);
    for (const { acknowledgedCount, state } of killedRuns) {
      expect(states.slice(acknowledgedCount)).toContainEqual(state);
    }
  });

  it('leaves exactly the files that the rows refer to', () => {
    for (const { state } of killedRuns) {
      expect(Object.keys(state.files)).toEqual(listLocalPaths(state.rows));
    }
  });
});
