// test/contract/ covers the behaviour that every file store shares.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { fakeDevice } from '../../test/native/fakeDevice';
import {
  createPickedFile,
  fakeFileSystem,
} from '../../test/native/fakeFileSystem';
import { describeOnPlatform } from '../../test/native/nativeModules';
import { fileStore } from './fileStore';
import { resolvePath } from './paths';

it.each(['data', 'data/1/attachments'])(
  'excludes the data root from iCloud backup when %s is created',
  async path => {
    await fileStore.createDirectory(path);

    expect(fakeFileSystem.mkdir).toHaveBeenCalledWith(resolvePath('data'), {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

it.each([
  ['writeText', 'data/b.txt', 'text'],
  ['appendText', 'data/a.txt', 'text'],
  ['writeBase64', 'data/b.txt', 'YWJj'],
  ['copyFile', 'data/a.txt', 'data/b.txt'],
  ['moveFile', 'data/a.txt', 'data/b.txt'],
  ['importFile', 'file:///a.txt', 'data/b.txt'],
])(
  'rejects %s with storageFull on a full disk',
  async (methodName, ...parameters) => {
    fakeDevice.isDiskFull = true;

    await expect(fileStore[methodName](...parameters)).rejects.toMatchObject({
      code: 'storageFull',
    });
  },
);

it('rethrows a write error while space is left', async () => {
  await expect(
    fileStore.writeText('data/missing/a.txt', ''),
  ).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

describe('deleting the cache root', () => {
  const { temporaryDirectory } = fakeDevice;

  it('deletes the PDF of an interrupted render', async () => {
    writeFileSync(join(temporaryDirectory, 'oriai-render42.pdf'), '');

    await fileStore.deletePath('cache');

    expect(readdirSync(temporaryDirectory)).toEqual([]);
  });

  it("keeps the system's temporary files", async () => {
    writeFileSync(join(temporaryDirectory, 'WebView'), '');

    await fileStore.deletePath('cache');

    expect(readdirSync(temporaryDirectory)).toEqual(['WebView']);
  });
});

describeOnPlatform('ios', () => {
  const listPickerCopies = () =>
    readdirSync(join(fakeDevice.temporaryDirectory, 'jp.oriai.app-Inbox'));

  it("deletes the picker's copies with the cache root", async () => {
    createPickedFile('quote.pdf', 'quote');

    await fileStore.deletePath('cache');

    expect(listPickerCopies()).toEqual([]);
  });

  it("keeps the picker's copies when a cache subdirectory is deleted", async () => {
    createPickedFile('quote.pdf', 'quote');

    await fileStore.deletePath('cache/restore');

    expect(listPickerCopies()).toEqual(['quote.pdf']);
  });
});
