import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

const sandboxDirectory = mkdtempSync(join(tmpdir(), 'oriai sandbox-'));

function getSandboxPath(pathByPlatform) {
  return join(sandboxDirectory, Platform.select(pathByPlatform));
}

/** The app's sandbox, on real files. It is emptied before each test. */
export const fakeDevice = {
  documentDirectory: getSandboxPath({ ios: 'Documents', android: 'files' }),
  cachesDirectory: getSandboxPath({ ios: 'Library/Caches', android: 'cache' }),
  temporaryDirectory: getSandboxPath({ ios: 'tmp/', android: 'cache' }),
  // Stands for the storage of other apps.
  externalDirectory: join(sandboxDirectory, 'external'),
  isDiskFull: false,
};

beforeEach(() => {
  fakeDevice.isDiskFull = false;
  for (const directory of [
    fakeDevice.documentDirectory,
    fakeDevice.cachesDirectory,
    fakeDevice.temporaryDirectory,
    fakeDevice.externalDirectory,
  ]) {
    mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => rmSync(sandboxDirectory, { recursive: true }));
