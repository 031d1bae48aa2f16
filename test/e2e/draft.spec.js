import { expect } from '@playwright/test';
import { buildFile } from './support/files';
import { test } from './support/fixtures';
import {
  downloadAttachment,
  fillEventForm,
  openCase,
  openFirstEventForm,
  savePermanently,
  waitForDraft,
} from './support/steps';

const BODY = '4月納入分から135円で申し入れ';
const FILE = buildFile('見積書 (改訂2) #3 5%.xlsx');

test.describe('a draft that is resumed after a reload', () => {
  test.beforeEach(async ({ app, page }) => {
    await openFirstEventForm(app);
    await fillEventForm(app, { body: BODY, files: [FILE] });
    await waitForDraft(app, FILE.name);

    await page.reload();
    await app.waitForStartUp();
    await openCase(app, 1);
    await app.pressButton('draft.resume');
  });

  test('has the typed text', async ({ app }) => {
    await expect(app.getInput('record.field.body')).toHaveValue(BODY);
  });

  test('saves its attachment with the same bytes', async ({ app }) => {
    await savePermanently(app, 'eventForm.event.save');

    const { buffer } = await downloadAttachment(app, 1, FILE.name);

    expect(buffer.equals(FILE.buffer)).toBe(true);
  });
});
