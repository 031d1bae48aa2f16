import '../../test/native/fakeFileSystem';
import { failNextOpen, fakeFileViewer } from '../../test/native/fakeFileViewer';
import { describeOnPlatform } from '../../test/native/nativeModules';
import { fileViewer } from './fileViewer';
import { resolvePath } from './paths';

const FILE = { path: 'data/1/attachments/a.xlsx', displayName: '見積書.xlsx' };

it('opens the stored file under its display name', async () => {
  await fileViewer.openFile(FILE);

  expect(fakeFileViewer.open).toHaveBeenCalledWith(
    resolvePath(FILE.path),
    expect.any(Number),
    { displayName: '見積書.xlsx' },
  );
});

describeOnPlatform('android', () => {
  it('rejects with noViewer when no app opens the type', async () => {
    failNextOpen('No app associated with this mime type');

    await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({
      code: 'noViewer',
    });
  });

  it('rethrows any other error', async () => {
    failNextOpen("Activity doesn't exist");

    await expect(fileViewer.openFile(FILE)).rejects.toThrow(
      "Activity doesn't exist",
    );
  });
});
