import { screen } from '@testing-library/react-native';

import { addOfferWithFile, renderCaseList } from '../app/scenarios';
import {
  doubleTapButton,
  fillForm,
  pressButton,
  setSwitch,
} from '../app/userActions';

async function renderBackupForm(populate = addOfferWithFile) {
  const context = await renderCaseList(populate);
  await pressButton('Settings');
  await pressButton('Create backup');
  return context;
}

async function renderUnprotectedForm(populate) {
  const context = await renderBackupForm(populate);
  await setSwitch('Protect with a password', false);
  return context;
}

function inspectSavedArchive({ archiver, filePicker }) {
  return archiver.inspectArchive(filePicker.saveFile.mock.lastCall[0].path);
}

it('encrypts the backup by default', async () => {
  const { platform } = await renderBackupForm();

  await fillForm({ Password: 'tsuru-kame', 'Password again': 'tsuru-kame' });
  await pressButton('Create backup');

  expect((await inspectSavedArchive(platform)).isEncrypted).toBe(true);
});

it('refuses two passwords that differ', async () => {
  const { platform } = await renderBackupForm();

  await fillForm({ Password: 'tsuru-kame', 'Password again': 'tsuru-kamo' });
  await pressButton('Create backup');

  expect(screen.getByText('The two passwords don’t match')).toBeOnTheScreen();
  expect(platform.filePicker.saveFile).not.toHaveBeenCalled();
});

it('stops reporting a mismatch when the first password is the one fixed', async () => {
  await renderBackupForm();
  await fillForm({ Password: 'tsuru-kamo', 'Password again': 'tsuru-kame' });
  await pressButton('Create backup');

  await fillForm({ Password: 'tsuru-kame' });

  expect(screen.queryByText('The two passwords don’t match')).toBeNull();
});

it('leaves the backup unencrypted on request', async () => {
  const { platform } = await renderUnprotectedForm();

  await pressButton('Create backup');

  expect((await inspectSavedArchive(platform)).isEncrypted).toBe(false);
});

it('creates one backup on a double tap', async () => {
  const { platform } = await renderUnprotectedForm();

  await doubleTapButton('Create backup');

  expect(platform.filePicker.saveFile).toHaveBeenCalledTimes(1);
});

it('stays on its progress until the archive is written', async () => {
  const { app } = await renderUnprotectedForm();
  app.pauseOperations(/createArchive/);

  await pressButton('Create backup');
  await pressButton('Back');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shows the age of a saved backup in Settings', async () => {
  const { platform } = await renderUnprotectedForm();
  await pressButton('Create backup');
  await pressButton('Done');
  expect(screen.getByText('Last backup today')).toBeOnTheScreen();

  await pressButton('Back');
  platform.clock.setCurrentTime('2027-01-20T09:00:00+09:00');
  await pressButton('Settings');

  expect(screen.getByText('Last backup 12 days ago')).toBeOnTheScreen();
});

it.each([
  ['is cancelled', async () => false],
  ['fails', () => Promise.reject(new Error('provider unavailable'))],
])('records no backup when saving %s', async (_, saveFile) => {
  const { platform } = await renderUnprotectedForm();
  platform.filePicker.saveFile.mockImplementationOnce(saveFile);

  await pressButton('Create backup');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('can save again after a cancelled save', async () => {
  const { platform } = await renderUnprotectedForm();
  platform.filePicker.saveFile.mockResolvedValueOnce(false);
  await pressButton('Create backup');

  await pressButton('Choose where to save');

  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

it('says how much free space is needed when there is too little', async () => {
  await renderUnprotectedForm(({ platform }) => {
    platform.fileStore.getFreeBytes = async () => 1024;
  });

  await pressButton('Create backup');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /This needs \d+ \w+ of free space, and the device has 1 KB/,
  );
});

it('names a missing attachment and backs up the rest', async () => {
  const { platform } = await renderUnprotectedForm();
  await platform.fileStore.deletePath('data/1/attachments');

  await pressButton('Create backup');
  expect(screen.getByText('quotation.pdf')).toBeOnTheScreen();
  await pressButton('Back up the rest');

  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});
