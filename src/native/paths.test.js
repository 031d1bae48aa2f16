import { fileURLToPath } from 'node:url';

import { fakeDevice } from '../../test/native/fakeDevice';
import '../../test/native/fakeFileSystem';
import { resolveFileUri, resolvePath } from './paths';

it('resolves data under the permanent directory', () => {
  expect(resolvePath('data/1')).toBe(`${fakeDevice.documentDirectory}/data/1`);
});

it('resolves cache under the directory that the share sheet serves', () => {
  expect(resolvePath('cache')).toBe(`${fakeDevice.cachesDirectory}/cache`);
});

it('encodes the sandbox directory in a file URI', () => {
  const uri = resolveFileUri('cache/a.pdf');

  expect(uri).toContain('oriai%20sandbox');
  expect(fileURLToPath(uri)).toBe(resolvePath('cache/a.pdf'));
});
