import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { buildFile, captureDownload } from '../support/files';
import {
  buildClockStub,
  executeSql,
  LOW_STORAGE_STUB,
  runWithStub,
} from '../support/platformStubs';
import { fillBackupPassword, submitRestorePassword } from '../support/steps';

const PASSWORD = 'correct horse';
const SLOW_ARCHIVE_STUB = { path: 'archiver.createArchive', isDeferred: true };
const CANCELLED_SAVE_STUB = { path: 'filePicker.saveFile', result: false };
const FAILED_SAVE_STUB = {
  path: 'filePicker.saveFile',
  error: { message: 'The destination is read-only' },
};
const SLOW_CHECK_STUB = { path: 'fileStore.hashFile', isDeferred: true };
const SLOW_COMMIT_STUB = { path: 'openDatabase', isDeferred: true };
const FAILED_COMMIT_STUB = {
  path: 'openDatabase',
  error: { message: 'disk I/O error' },
};

export async function visitBackupAndRestore(app, recordState) {
  await app.pressButton('settings.title');
  await app.pressButton('backup.title');
  await visitBackupForm(app, recordState);
  // With a fixed clock, the backup's age is "today" even if midnight passes.
  const backupFile = await runWithStub(app, buildClockStub(0), () =>
    visitBackupCreation(app, recordState),
  );
  await visitRestore(app, recordState, backupFile);
}

async function visitBackupForm(app, recordState) {
  const passwordSwitch = app.getControl('switch', 'backup.protect');

  await recordState('backup-form', 'backup.contentTitle');
  await passwordSwitch.click();
  await recordState('backup-form-no-password', 'backup.unprotectedWarning');
  await passwordSwitch.click();
  await app.pressButton('backup.title');
  await recordState('backup-error-required', 'errors.passwordRequired');
  await app.getInput('backup.password').fill('short');
  await recordState('backup-error-too-short', 'errors.passwordTooShort');
  await app.getInput('backup.password').fill(PASSWORD);
  await app.pressButton('backup.title');
  await recordState('backup-error-mismatch', 'errors.passwordMismatch');
  await fillBackupPassword(app, PASSWORD);
  await runWithStub(app, LOW_STORAGE_STUB, async () => {
    await app.pressButton('backup.title');
    await recordState('backup-low-storage', 'backup.createFailed');
  });
}

async function visitBackupCreation(app, recordState) {
  const [{ localPath }] = await executeSql(app, 'SELECT * FROM attachments');
  await app.page.evaluate(
    path => window.oriaiPlatform.fileStore.deletePath(path),
    `data/1/${localPath}`,
  );
  await app.pressButton('backup.title');
  await recordState('backup-missing-files-sheet', 'backup.missingMessage');

  await runWithStub(app, CANCELLED_SAVE_STUB, async () => {
    await runWithStub(app, SLOW_ARCHIVE_STUB, async () => {
      await app.pressSheetButton('backup.backUpRest');
      await recordState('backup-progress', 'backup.creating');
    });
    await recordState('backup-not-saved', 'backup.unsaved.title');
  });
  await runWithStub(app, FAILED_SAVE_STUB, async () => {
    await app.pressButton('backup.unsaved.action');
    await recordState('backup-save-failed', 'backup.saveFailed');
  });
  const backupFile = await captureDownload(app, () =>
    app.pressButton('backup.unsaved.action'),
  );
  await recordState('backup-saved', 'backup.saved.title');
  await app.pressButton('backup.saved.action');
  await recordState('settings-backed-up', 'backup.age.today');
  return backupFile;
}

async function visitRestore(app, recordState, backupFile) {
  await app.pressButton('restore.title');
  await recordState('restore-start', 'restore.introTitle');
  await app.pickFiles('restore.choose', [backupFile]);
  await recordState('restore-password', 'restore.passwordHint');
  await submitRestorePassword(app, 'wrong password');
  await recordState('restore-wrong-password', 'errors.wrongPassword');
  await runWithStub(app, SLOW_CHECK_STUB, async () => {
    await submitRestorePassword(app, PASSWORD);
    await recordState('restore-checking', 'restore.checking');
  });
  await recordState('restore-review', 'restore.verified');

  await app.pressButton('restore.restore');
  await recordState('restore-confirm-sheet', 'restore.confirmTitle');
  await runWithStub(app, FAILED_COMMIT_STUB, async () => {
    await app.pressSheetButton('restore.replace');
    await recordState('restore-failed', 'restore.commitFailed');
  });
  await app.pressButton('restore.restore');
  await runWithStub(app, SLOW_COMMIT_STUB, async () => {
    await app.pressSheetButton('restore.replace');
    await recordState('restore-progress', 'restore.restoring');
  });
  await recordState('restore-done-toast', 'record.status.negotiating');
}

export async function visitRefusedBackups(app, recordState) {
  const refusals = [
    ['not-a-zip', 'invalidArchive', buildFile('backup.zip')],
    ['foreign', 'foreignArchive', await buildArchive({ format: 'other' })],
    ['newer', 'newerBackup', await buildArchive({ formatVersion: 999 })],
    ['damaged', 'damagedBackup', await buildArchive({})],
    ['unsafe-path', 'unsafeArchivePath', await buildArchive({}, '../a.json')],
  ];

  await app.pressButton('settings.title');
  await app.pressButton('restore.title');
  await runWithStub(app, LOW_STORAGE_STUB, async () => {
    await app.pickFiles('restore.choose', [buildFile('backup.zip')]);
    await recordState('restore-refused-low-storage', 'restore.refused');
  });
  for (const [name, errorCode, file] of refusals) {
    await app.pickFiles('restore.choose', [file]);
    await recordState(`restore-refused-${name}`, `errors.${errorCode}`);
  }
  await app.pressButton('common.back');
  await app.pressButton('common.back');
}

/** A zip that holds nothing but a manifest header with `overrides`. */
async function buildArchive(overrides, entryName = 'manifest.json') {
  const manifest = { format: 'oriai-backup', formatVersion: 1, ...overrides };
  const writer = new ZipWriter(new Uint8ArrayWriter());
  await writer.add(entryName, new TextReader(JSON.stringify(manifest)));
  return {
    ...buildFile('backup.zip'),
    buffer: Buffer.from(await writer.close()),
  };
}
