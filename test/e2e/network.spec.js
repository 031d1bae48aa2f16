import { expect } from '@playwright/test';
import { buildFile } from './support/files';
import { test } from './support/fixtures';
import {
  addEvent,
  createBackup,
  createFirstCase,
  downloadAttachment,
  exportSpreadsheet,
  sharePdf,
} from './support/steps';

test('requests only the preview origin from launch to backup', async ({
  app,
  baseURL,
  context,
  page,
}) => {
  const origins = new Set();
  const addOrigin = url => origins.add(new URL(url).origin);
  context.on('request', request => addOrigin(request.url()));
  page.on('websocket', socket => addOrigin(socket.url().replace('ws', 'http')));
  const file = buildFile('見積書.xlsx');

  await createFirstCase(app);
  await addEvent(app, { body: '135円で申し入れ', files: [file] });
  await sharePdf(app, 'partner');
  await downloadAttachment(app, 1, file.name);
  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await app.pressButton('settings.title');
  await exportSpreadsheet(app, 'cases');
  await createBackup(app, 'correct horse');

  expect([...origins]).toEqual([baseURL]);
});
