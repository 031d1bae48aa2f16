import { fakeDevice } from '../../test/native/fakeDevice';
import '../../test/native/fakeFileSystem';
import {
  buildZipEntry,
  emitZipProgress,
  fakeZipArchive,
  zipErrors,
} from '../../test/native/fakeZipArchive';
import { archiver } from './archiver';
import { fileStore } from './fileStore';
import { resolvePath } from './paths';

const ARCHIVE_PATH = 'cache/backup.zip';
const DIRECTORY = 'data/2';
const DEFAULT_COMPRESSION_LEVEL = -1;

function createArchive(options) {
  return archiver.createArchive({
    sourceDirectory: DIRECTORY,
    archivePath: ARCHIVE_PATH,
    password: null,
    ...options,
  });
}

function extractArchive({ isEncrypted = true, ...options } = {}) {
  fakeZipArchive.listContents.mockResolvedValue([
    buildZipEntry({ isEncrypted }),
  ]);
  return archiver.extractArchive({
    archivePath: ARCHIVE_PATH,
    targetDirectory: DIRECTORY,
    password: '合言葉',
    ...options,
  });
}

describe('createArchive', () => {
  it('encrypts with AES-256', async () => {
    await createArchive({ password: '合言葉' });

    expect(fakeZipArchive.zipFolderWithPassword).toHaveBeenCalledWith(
      resolvePath(DIRECTORY),
      resolvePath(ARCHIVE_PATH),
      '合言葉',
      'AES-256',
      DEFAULT_COMPRESSION_LEVEL,
    );
  });

  it('does not encrypt when the password is null', async () => {
    await createArchive();

    expect(fakeZipArchive.zipFolder).toHaveBeenCalledWith(
      resolvePath(DIRECTORY),
      resolvePath(ARCHIVE_PATH),
      DEFAULT_COMPRESSION_LEVEL,
    );
  });

  it('deletes an earlier archive instead of adding to it', async () => {
    await fileStore.createDirectory('cache');
    await fileStore.writeText(ARCHIVE_PATH, 'earlier archive');

    await createArchive();

    expect(await fileStore.hasPath(ARCHIVE_PATH)).toBe(false);
  });

  it('rejects with storageFull on a full disk', async () => {
    fakeDevice.isDiskFull = true;
    fakeZipArchive.zipFolder.mockRejectedValue(zipErrors.fullDiskOnZip);

    await expect(createArchive()).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  it('rejects when the library reports success for a truncated archive', async () => {
    fakeZipArchive.listContents.mockRejectedValue(zipErrors.truncatedFile);

    await expect(createArchive()).rejects.toBe(zipErrors.truncatedFile);
  });
});

describe('inspectArchive', () => {
  it('sums the uncompressed sizes', async () => {
    fakeZipArchive.listContents.mockResolvedValue([
      buildZipEntry({ size: 5e9 }),
      buildZipEntry({ size: 7 }),
    ]);

    expect(await archiver.inspectArchive(ARCHIVE_PATH)).toEqual({
      isEncrypted: false,
      uncompressedBytes: 5_000_000_007,
    });
  });

  it('detects encryption after an unencrypted directory entry', async () => {
    fakeZipArchive.listContents.mockResolvedValue([
      buildZipEntry({ path: 'attachments/', isDirectory: true }),
      buildZipEntry({ isEncrypted: true }),
    ]);

    const { isEncrypted } = await archiver.inspectArchive(ARCHIVE_PATH);

    expect(isEncrypted).toBe(true);
  });

  it.each([
    ['a truncated file', () => Promise.reject(zipErrors.truncatedFile)],
    ['a file without entries', async () => []],
  ])('rejects %s with invalidArchive', async (_description, listContents) => {
    fakeZipArchive.listContents.mockImplementation(listContents);

    await expect(archiver.inspectArchive(ARCHIVE_PATH)).rejects.toMatchObject({
      code: 'invalidArchive',
    });
  });
});

describe('extractArchive', () => {
  it('decrypts into the target directory', async () => {
    await extractArchive();

    expect(fakeZipArchive.unzipWithPassword).toHaveBeenCalledWith(
      resolvePath(ARCHIVE_PATH),
      resolvePath(DIRECTORY),
      '合言葉',
      null,
    );
  });

  it('ignores the password for an unencrypted archive', async () => {
    await extractArchive({ isEncrypted: false });

    expect(fakeZipArchive.unzip).toHaveBeenCalledTimes(1);
  });

  it.each([null, ''])(
    'rejects the password %j with wrongPassword',
    async password => {
      await expect(extractArchive({ password })).rejects.toMatchObject({
        code: 'wrongPassword',
      });
    },
  );

  it.each([
    ['wrongPassword', 'wrongPassword'],
    ['damagedEntry', 'invalidArchive'],
    ['unsafePath', 'unsafeArchivePath'],
  ])('reports the native error %s as %s', async (errorName, expectedCode) => {
    fakeZipArchive.unzipWithPassword.mockRejectedValue(zipErrors[errorName]);

    await expect(extractArchive()).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('rejects with storageFull on a full disk', async () => {
    fakeDevice.isDiskFull = true;
    fakeZipArchive.unzipWithPassword.mockRejectedValue(
      zipErrors.fullDiskOnUnzip,
    );

    await expect(extractArchive()).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});

describe.each([
  ['createArchive', createArchive],
  ['extractArchive', extractArchive],
])('progress of %s', (_name, runOperation) => {
  it('runs from 0 to 1', async () => {
    const onProgress = jest.fn();

    await runOperation({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('excludes the events of a later operation', async () => {
    const onProgress = jest.fn();
    await runOperation({ onProgress });

    emitZipProgress(0.25);

    expect(onProgress).not.toHaveBeenCalledWith(0.25);
  });
});
