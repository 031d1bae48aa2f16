import { resolve } from 'node:path';
import {
  FIXTURE_PASSWORD,
  getFixtureDirectory,
} from '../../fixtures/writeFixtures';
import { DATABASE_PATH } from '../support/files';
import { executeSql, runWithStub } from '../support/platformStubs';
import {
  searchCases,
  selectTab,
  submitRestorePassword,
} from '../support/steps';
import { SAMPLE_CASE } from './inputs';

const BACKUP_PATH = resolve(getFixtureDirectory(1), 'backup.zip');

const SLOW_READ_STUB = { path: 'connection.execute', isDeferred: true };
const FAILED_READ_STUB = {
  path: 'connection.execute',
  error: { message: 'disk I/O error' },
};
// Screens call this while they render an event's time.
const FAILED_RENDER_STUB = {
  path: 'clock.getUtcOffsetMinutes',
  error: { message: 'Invalid time value' },
};
const SLOW_OPEN_STUB = { path: 'openDatabase', isDeferred: true };
const STORAGE_FULL_OPEN_STUB = {
  path: 'openDatabase',
  error: { code: 'storageFull' },
};

export async function visitLoadFailures(app, recordState) {
  const caseRow = app.getLiteralButton(`#${SAMPLE_CASE.negotiating}`);

  await searchCases(app, '');
  await app.getLiteralButton(`#${SAMPLE_CASE.renegotiation}`).waitFor();
  await runWithStub(app, SLOW_READ_STUB, async () => {
    await caseRow.click();
    await recordState('case-loading', 'common.loading');
  });
  await app.pressButton('common.back');

  await runWithStub(app, FAILED_READ_STUB, async () => {
    await app.pressButton('settings.title');
    await recordState('settings-load-error', 'common.loadFailed');
    await app.pressButton('common.back');
    await caseRow.click();
    await recordState('case-load-error', 'common.loadFailed');
    await app.pressButton('common.back');
    await selectTab(app, 'agreed');
    await recordState('list-load-error', 'common.loadFailed');
  });
  await selectTab(app, 'inDiscussion');

  await caseRow.click();
  await app.getText('chart.title').waitFor();
  await app.waitForStableLayout();
  await runWithStub(app, FAILED_RENDER_STUB, async () => {
    await app.pressButton('caseActions.addEvent.title');
    await recordState('app-render-error', 'common.renderFailed');
  });
  await app.pressButton('common.tryAgain');
}

export async function visitDatabaseErrors(app, recordState) {
  await executeSql(app, 'PRAGMA user_version = 999');
  await app.page.reload();
  await recordState('app-database-newer', 'databaseError.newerDatabase.title');
  await runWithStub(app, STORAGE_FULL_OPEN_STUB, async () => {
    await app.pressButton('common.tryAgain');
    await recordState('app-storage-full', 'databaseError.storageFull.title');
  });

  await app.page.evaluate(
    path => window.oriaiPlatform.fileStore.writeText(path, 'not SQLite'),
    DATABASE_PATH,
  );
  await runWithStub(app, SLOW_OPEN_STUB, async () => {
    await app.pressButton('common.tryAgain');
    await recordState('app-loading', 'common.loading');
  });
  await recordState(
    'app-database-unreadable',
    'databaseError.unreadable.title',
  );

  await app.pressButton('restore.title');
  await app.pickFiles('restore.choose', [BACKUP_PATH]);
  await submitRestorePassword(app, FIXTURE_PASSWORD);
  await recordState('restore-review-unreadable', 'restore.unreadable');
  await app.pressButton('restore.restore');
  await app.pressSheetButton('restore.replace');
  await app.getButton('caseForm.newTitle').waitFor();
}
