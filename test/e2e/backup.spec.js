import { expect } from '@playwright/test';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { buildFile } from './support/files';
import { createSharedApp, test } from './support/fixtures';
import {
  addEvent,
  createBackup,
  createFirstCase,
  downloadAttachment,
  openCase,
  submitRestorePassword,
} from './support/steps';

const PASSWORD = '折り合い backup 2026';
const FILE = buildFile('原価計算.xlsx');
// The value of the zip format's AES extra field for a 256-bit key.
const AES_256_STRENGTH = 3;

let backupFile;

test.beforeAll(async ({ browser }) => {
  const app = await createSharedApp(browser);
  await createFirstCase(app);
  await addEvent(app, { body: '135円で申し入れ', files: [FILE] });
  await app.pressButton('common.back');
  await app.pressButton('settings.title');
  backupFile = await createBackup(app, PASSWORD);
  await app.page.close();
});

test('encrypts the database, manifest and attachment with AES-256', async () => {
  const reader = new Uint8ArrayReader(new Uint8Array(backupFile.buffer));
  const entries = await new ZipReader(reader).getEntries();

  const strengths = entries
    .filter(entry => !entry.directory)
    .map(entry => entry.extraFieldAES?.strength);

  expect(strengths).toEqual(Array(3).fill(AES_256_STRENGTH));
});

test('restores an attachment with the same bytes into an empty app', async ({
  app,
}) => {
  await app.openDataSet('empty');
  await app.pressButton('restore.title');
  await app.pickFiles('restore.choose', [backupFile]);
  await submitRestorePassword(app, PASSWORD);
  await app.pressButton('restore.restore');
  await openCase(app, 1);

  const { buffer } = await downloadAttachment(app, 1, FILE.name);

  expect(buffer.equals(FILE.buffer)).toBe(true);
});
