import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';

import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import { createTestPlatform } from './createTestPlatform';

const ARCHIVE_PATH = 'cache/backup.zip';
const PASSWORD = '合言葉 2027';
// Larger than one zip.js chunk, so that the file is streamed in several.
const ATTACHMENT_BYTES = 600_000;

let platform;

beforeEach(async () => {
  platform = createTestPlatform();
  await platform.fileStore.createDirectory('cache/source/attachments');
  await platform.fileStore.createDirectory('cache/target');
  await platform.fileStore.writeText('cache/source/manifest.json', '{}');
  await platform.fileStore.writeBase64(
    'cache/source/attachments/a.bin',
    randomBytes(ATTACHMENT_BYTES).toString('base64'),
  );
});

afterEach(() => jest.restoreAllMocks());

function createArchive(options) {
  return platform.archiver.createArchive({
    sourceDirectory: 'cache/source',
    archivePath: ARCHIVE_PATH,
    password: null,
    ...options,
  });
}

function extractArchive(options) {
  return platform.archiver.extractArchive({
    archivePath: ARCHIVE_PATH,
    targetDirectory: 'cache/target',
    password: null,
    ...options,
  });
}

function readArchiveBytes() {
  return fs.readFile(join(platform.rootDirectory, ARCHIVE_PATH));
}

function writeArchiveBytes(bytes) {
  return fs.writeFile(join(platform.rootDirectory, ARCHIVE_PATH), bytes);
}

describe.each([
  ['without a password', null],
  ['with a password', PASSWORD],
])('an archive %s', (_description, password) => {
  beforeEach(() => createArchive({ password }));

  test('extracts to identical bytes', async () => {
    await extractArchive({ password });

    const { hashFile } = platform.fileStore;
    expect(await hashFile('cache/target/attachments/a.bin')).toBe(
      await hashFile('cache/source/attachments/a.bin'),
    );
  });

  test('reports its encryption and uncompressed size', async () => {
    expect(await platform.archiver.inspectArchive(ARCHIVE_PATH)).toEqual({
      isEncrypted: password !== null,
      uncompressedBytes: ATTACHMENT_BYTES + '{}'.length,
    });
  });

  test.each([
    ['truncated', bytes => bytes.subarray(0, 1000)],
    ['overwritten in the middle', bytes => bytes.fill(0, 1000, 2000)],
    ['emptied', () => ''],
  ])('is an invalidArchive once %s', async (_damage, damageBytes) => {
    await writeArchiveBytes(damageBytes(await readArchiveBytes()));

    await expect(extractArchive({ password })).rejects.toMatchObject({
      code: 'invalidArchive',
    });
  });
});

test.each(['incorrect', null])(
  'the password %p is a wrongPassword',
  async password => {
    await createArchive({ password: PASSWORD });

    await expect(extractArchive({ password })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  },
);

test('an entry outside the target directory is an unsafeArchivePath', async () => {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  await writer.add('../outside.txt', new TextReader('text'));
  await writeArchiveBytes(await writer.close());

  await expect(extractArchive()).rejects.toMatchObject({
    code: 'unsafeArchivePath',
  });
});

describe.each([
  ['createArchive', createArchive],
  ['extractArchive', extractArchive],
])('%s', (_name, runOperation) => {
  beforeEach(() => createArchive());

  test('reports progress from 0 to 1', async () => {
    const onProgress = jest.fn();

    await runOperation({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  test('reports ENOSPC as storageFull', async () => {
    const error = Object.assign(new Error('No space'), { code: 'ENOSPC' });
    const write = (_chunk, _encoding, callback) => callback(error);
    jest.spyOn(fs, 'open').mockResolvedValue({
      createWriteStream: options => new Writable({ ...options, write }),
    });

    await expect(runOperation()).rejects.toMatchObject({ code: 'storageFull' });
  });
});
