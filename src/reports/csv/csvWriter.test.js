import fs from 'node:fs';
import { join } from 'node:path';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { BATCH_ROW_COUNT, openCsvWriter } from './csvWriter';

const PATH = 'cache/table.csv';

let platform;
let writer;

beforeEach(async () => {
  platform = createTestPlatform();
  await platform.fileStore.createDirectory('cache');
  writer = await openCsvWriter(platform.fileStore, PATH, ['内容', '金額']);
});

function readFile() {
  return fs.readFileSync(join(platform.rootDirectory, PATH), 'utf8');
}

function readDataLines() {
  return readFile().split('\r\n').slice(1, -1);
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => [null, index]);
}

it('starts with a byte order mark and the headings', async () => {
  await writer.close();

  expect(readFile()).toBe('\uFEFF"内容","金額"\r\n');
});

it.each([
  ['a number without quotes', [0, 48500], '0,48500'],
  ['null as an empty cell', ['a', null], '"a",'],
  [
    'delimiters and quotes as text',
    ['a,"b"\nc', 'a;=1'],
    '"a,""b""\nc","a;=1"',
  ],
  [
    'only a date cell as a date',
    [{ date: '2026-10-07' }, '2026-10-07'],
    `"2026-10-07","'2026-10-07"`,
  ],
])('writes %s', async (_description, row, expectedLine) => {
  await writer.addRows([row]);
  await writer.close();

  expect(readDataLines()).toEqual([expectedLine]);
});

it('appends a full batch before it is closed', async () => {
  await writer.addRows(buildRows(BATCH_ROW_COUNT + 1));

  expect(readDataLines()).toHaveLength(BATCH_ROW_COUNT);
});

it.each([BATCH_ROW_COUNT, 2 * BATCH_ROW_COUNT + 1])(
  'writes each of %i rows once',
  async rowCount => {
    const rows = buildRows(rowCount);

    await writer.addRows(rows);
    await writer.close();

    expect(readDataLines()).toEqual(rows.map(row => row.join()));
  },
);
