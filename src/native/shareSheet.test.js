import { Platform } from 'react-native';

import '../../test/native/fakeFileSystem';
import { fakeShare } from '../../test/native/fakeShare';
import { createNativeError } from '../../test/native/nativeModules';
import { resolveFileUri } from './paths';
import { shareSheet } from './shareSheet';

const FILE = { path: 'cache/exports/record.pdf', mimeType: 'application/pdf' };

it('shares the file by URI, with its type', async () => {
  await shareSheet.shareFile(FILE);

  const uri = resolveFileUri(FILE.path);
  expect(fakeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      ...Platform.select({ ios: { urls: [uri] }, android: { url: uri } }),
      type: 'application/pdf',
    }),
  );
});

it('resolves when the sheet is dismissed', async () => {
  fakeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

it('rethrows a failure of the receiving app', async () => {
  const error = createNativeError('error', 'activityError');
  fakeShare.open.mockRejectedValueOnce(error);

  await expect(shareSheet.shareFile(FILE)).rejects.toBe(error);
});

it('rejects a file outside the cache root', async () => {
  const result = shareSheet.shareFile({ ...FILE, path: 'data/record.pdf' });

  await expect(result).rejects.toThrow('path must be under cache');
});
