import { expect } from '@playwright/test';
import { test as appTest } from './support/fixtures';
import {
  getEventRow,
  openFirstEventForm,
  savePermanently,
} from './support/steps';

// The key code of every key press that an IME handles.
const IME_KEY_CODE = 229;

// Playwright has no IME API, so composition uses the DevTools protocol.
const test = appTest.extend({
  cdpSession: async ({ context, page }, provideFixture) => {
    await provideFixture(await context.newCDPSession(page));
  },
});

test.use({ locale: 'ja-JP' });

/** Shows each of `texts` in turn as the focused input's uncommitted text. */
async function composeText(cdpSession, texts) {
  for (const text of texts) {
    await cdpSession.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
}

async function commitWithEnter(cdpSession, text) {
  const key = { key: 'Enter', windowsVirtualKeyCode: IME_KEY_CODE };
  await cdpSession.send('Input.dispatchKeyEvent', {
    ...key,
    type: 'rawKeyDown',
  });
  await cdpSession.send('Input.insertText', { text });
  await cdpSession.send('Input.dispatchKeyEvent', { ...key, type: 'keyUp' });
}

test.describe('confirming the conversion of あおば to 青葉', () => {
  test.beforeEach(async ({ app, cdpSession }) => {
    await app.openDataSet('empty');
    await app.pressButton('caseForm.newTitle');
    // With the other fields valid, a submission would create the case.
    await app.fillFields({ name: '単価改定', personInCharge: '朝倉' });
    await app.getInput('record.field.partnerName').focus();

    await composeText(cdpSession, ['あ', 'あお', 'あおb', 'あおば', '青葉']);
    await commitWithEnter(cdpSession, '青葉');
    await app.waitForStableLayout();
  });

  test('leaves 青葉 in the field', async ({ app }) => {
    await expect(app.getInput('record.field.partnerName')).toHaveValue('青葉');
  });

  test('submits neither the field nor the form', async ({ app }) => {
    await expect(app.getInput('record.field.partnerName')).toBeFocused();
  });
});

test('saves text that is still being composed', async ({ app, cdpSession }) => {
  await openFirstEventForm(app);
  await app.fillFields({ body: '130円では' });
  await composeText(cdpSession, ['ふ', 'ふか', '不可']);

  await savePermanently(app, 'eventForm.event.save');

  await expect(getEventRow(app, 1)).toHaveAccessibleName(/、130円では不可$/);
});

test('does not reformat an amount during composition', async ({
  app,
  cdpSession,
}) => {
  await openFirstEventForm(app);
  await app.getInput('record.field.amountYen').focus();

  await composeText(cdpSession, [
    '４',
    '４８',
    '４８５',
    '４８５０',
    '４８５００',
  ]);

  await expect(app.getInput('record.field.amountYen')).toHaveValue(
    '４８５００',
  );
});
