import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { fakeDevice } from '../native/fakeDevice';
import { createPickedFile } from '../native/fakeFileSystem';
import '../native/fakeNitroSqlite';

import { fileStore } from '../../src/native/fileStore';
import { openDatabase } from '../../src/native/openDatabase';
import { createNodePlatform } from '../platform/createNodePlatform';

function createNodePickedFile(name, content) {
  const path = join(fakeDevice.externalDirectory, name);
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

/** The adapters that must behave alike, as rows for `describe.each`. */
export const IMPLEMENTATIONS = [
  ['native', { fileStore, openDatabase, createPickedFile }],
  [
    'Node',
    {
      ...createNodePlatform(fakeDevice.documentDirectory),
      createPickedFile: createNodePickedFile,
    },
  ],
];
