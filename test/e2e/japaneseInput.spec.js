import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  getEventRow,
  openFirstEventForm,
  savePermanently,
} from './support/steps';

// The key code of every key press that an IME handles.
const IME_KEY_CODE = 229;

test.use({ locale: 'ja-JP' });

/** Shows each of `texts` in turn as the focused input's uncommitted text. */
async function composeText(session, texts) {
  for (const text of texts) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
}

async function commitWithEnter(session, text) {
  const key = { key: 'Enter', windowsVirtualKeyCode: IME_KEY_CODE };
  await session.send('Input.dispatchKeyEvent', { ...key, type: 'rawKeyDown' });
  await session.send('Input.insertText', { text });
  await session.send('Input.dispatchKeyEvent', { ...key, type: 'keyUp' });
}

test.describe('confirming the conversion of あおば to 青葉', () => {
  test.beforeEach(async ({ app, context, page }) => {
    const session = await context.newCDPSession(page);
    await app.openDataSet('empty');
    await app.pressButton('caseForm.newTitle');
    // With the other fields valid, a submission would create the case.
    await app.fillFields({ name: '単価改定', personInCharge: '朝倉' });
    await app.getInput('record.field.partnerName').focus();

    await composeText(session, ['あ', 'あお', 'あおb', 'あおば', '青葉']);
    await commitWithEnter(session, '青葉');
    await app.waitForStableLayout();
  });

  test('leaves 青葉 in the field', async ({ app }) => {
    await expect(app.getInput('record.field.partnerName')).toHaveValue('青葉');
  });

  test('submits neither the field nor the form', async ({ app }) => {
    await expect(app.getInput('record.field.partnerName')).toBeFocused();
  });
});

test('saves text that is still being composed', async ({
  app,
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  await openFirstEventForm(app);
  await app.fillFields({ body: '130円では' });
  await composeText(session, ['ふ', 'ふか', '不可']);

  await savePermanently(app, 'eventForm.event.save');

  await expect(getEventRow(app, 1)).toHaveAccessibleName(/、130円では不可$/);
});

test('does not reformat an amount during composition', async ({
  app,
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  await openFirstEventForm(app);
  await app.getInput('record.field.amountYen').focus();

  await composeText(session, [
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
