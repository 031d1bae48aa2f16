import {
  fakeDocumentPicker,
  showSaveDialog,
} from '../../test/native/fakeDocumentPicker';
import { createPickedFile } from '../../test/native/fakeFileSystem';
import {
  createNativeError,
  describeOnPlatform,
} from '../../test/native/nativeModules';
import { filePicker } from './filePicker';
import { resolveFileUri } from './paths';

const CANCEL_ERROR = createNativeError(
  'OPERATION_CANCELED',
  'user canceled the document picker',
);

describe('pickFiles', () => {
  async function pickDocument(metadata) {
    const uri = createPickedFile('見積 1.pdf', '');
    fakeDocumentPicker.pick.mockResolvedValueOnce([
      { uri, name: 'quote.pdf', type: 'application/pdf', size: 5, ...metadata },
    ]);
    const [file] = await filePicker.pickFiles({ allowMultiple: false });
    return file;
  }

  it('describes the picked file', async () => {
    expect(await pickDocument({ uri: 'content://files/a%3A1' })).toEqual({
      uri: 'content://files/a%3A1',
      name: 'quote.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 5,
    });
  });

  it('takes a missing name from the URI', async () => {
    const file = await pickDocument({ name: null });

    expect(file.name).toBe('見積 1.pdf');
  });

  it('treats a missing type as binary', async () => {
    const file = await pickDocument({ type: null });

    expect(file.mimeType).toBe('application/octet-stream');
  });

  it.each([
    [null, null],
    [undefined, null],
    [0, 0],
  ])('reports the size %s as %s', async (size, expectedSizeBytes) => {
    const file = await pickDocument({ size });

    expect(file.sizeBytes).toBe(expectedSizeBytes);
  });

  it.each([true, false])('forwards allowMultiple: %s', async allowMultiple => {
    await filePicker.pickFiles({ allowMultiple });

    expect(fakeDocumentPicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({ allowMultiSelection: allowMultiple }),
    );
  });

  it('returns no files on cancel', async () => {
    fakeDocumentPicker.pick.mockRejectedValueOnce(CANCEL_ERROR);

    expect(await filePicker.pickFiles({ allowMultiple: true })).toEqual([]);
  });

  it('rethrows any other error', async () => {
    const error = createNativeError(
      'NULL_PRESENTER',
      'Current activity is null.',
    );
    fakeDocumentPicker.pick.mockRejectedValueOnce(error);

    await expect(filePicker.pickFiles({ allowMultiple: true })).rejects.toBe(
      error,
    );
  });
});

describe('saveFile', () => {
  const file = { path: 'cache/backup.zip', mimeType: 'application/zip' };

  it("offers a copy under the path's file name", async () => {
    await filePicker.saveFile(file);

    expect(showSaveDialog).toHaveBeenCalledWith({
      sourceUris: [resolveFileUri(file.path)],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('returns true once the file is written', async () => {
    expect(await filePicker.saveFile(file)).toBe(true);
  });

  it('returns false on cancel', async () => {
    showSaveDialog.mockRejectedValueOnce(CANCEL_ERROR);

    expect(await filePicker.saveFile(file)).toBe(false);
  });

  describeOnPlatform('android', () => {
    it('rejects when the result carries an error', async () => {
      const error = 'No data was copied to the destination file';
      fakeDocumentPicker.writeDocuments.mockResolvedValueOnce([{ error }]);

      await expect(filePicker.saveFile(file)).rejects.toThrow(error);
    });

    it('rejects when the destination fills up', async () => {
      const error = createNativeError('EUNSPECIFIED', 'write failed: ENOSPC');
      fakeDocumentPicker.writeDocuments.mockRejectedValueOnce(error);

      await expect(filePicker.saveFile(file)).rejects.toBe(error);
    });
  });
});
