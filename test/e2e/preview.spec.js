import { expect, test } from '@playwright/test';

const SAMPLE_CASE_NAME = 'Bracket lot price, FY2027';
const NEW_CASE_NAME = 'Spring washer unit price';

async function createCase(app) {
  await app.getByRole('button', { name: 'New case' }).click();
  await app.getByRole('textbox', { name: 'Case name' }).fill(NEW_CASE_NAME);
  await app.getByRole('textbox', { name: 'Trading partner' }).fill('Minase');
  await app.getByRole('textbox', { name: 'Person in charge' }).fill('Rin');
  await app.getByRole('button', { name: 'Create case' }).click();
  await expect(app.getByRole('button', { name: 'Add event' })).toBeVisible();
}

test.describe('in a phone-sized window', () => {
  test('shows the sample data unframed on the first visit', async ({
    page,
  }) => {
    await page.goto('/');

    await expect(page.getByText(SAMPLE_CASE_NAME)).toBeVisible();
  });

  test('keeps a new case after a reload', async ({ page }) => {
    await page.goto('/');
    await createCase(page);

    await page.reload();

    await expect(page.getByText(NEW_CASE_NAME)).toBeVisible();
  });

  test('replaces existing data with the data set in the URL', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByText(SAMPLE_CASE_NAME).waitFor();

    await page.goto('/?data=empty');

    await expect(page.getByText('No cases yet')).toBeVisible();
  });

  test('does not repeat a reset on reload', async ({ page }) => {
    await page.goto('/?data=empty');
    await createCase(page);

    await page.reload();

    await expect(page.getByText(NEW_CASE_NAME)).toBeVisible();
  });

  test('stops the app when another tab opens it', async ({ page, context }) => {
    await page.goto('/?data=empty');
    await page.getByText('No cases yet').waitFor();

    const secondPage = await context.newPage();
    await secondPage.goto('/');

    await expect(page.getByText('Oriai is open in another tab')).toBeVisible();
  });
});

test.describe('in a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('shows the Japanese sample on the first visit', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('2027年度 ブラケット価格改定')).toBeVisible();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('runs the app in a 390 x 844 frame', async ({ page }) => {
    await page.goto('/?data=empty');

    const windowSize = await page
      .frameLocator('iframe')
      .getByText('No cases yet')
      .evaluate(() => [window.innerWidth, window.innerHeight]);

    expect(windowSize).toEqual([390, 844]);
  });

  test('omits the frame when the URL has frame=off', async ({ page }) => {
    await page.goto('/?data=empty&frame=off');

    await expect(page.getByText('No cases yet')).toBeVisible();
  });

  test('resets the data from the toolbar', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/');
    await app.getByText(SAMPLE_CASE_NAME).waitFor();

    await page.getByRole('button', { name: 'Empty' }).click();

    await expect(app.getByText('No cases yet')).toBeVisible();
  });

  test('does not repeat a reset on reload', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/?data=empty');
    await createCase(app);

    await page.reload();

    await expect(app.getByText(NEW_CASE_NAME)).toBeVisible();
  });
});

test('downloads an HTML file instead of opening it', async ({ page }) => {
  await page.goto('/?data=empty');
  await page.getByText('No cases yet').waitFor();
  const downloadPromise = page.waitForEvent('download');

  await page.evaluate(async () => {
    const { fileStore, fileViewer } = window.oriaiPlatform;
    await fileStore.writeText('data/1.html', '<p>Quotation</p>');
    await fileViewer.openFile({
      path: 'data/1.html',
      displayName: 'quote.html',
    });
  });

  expect((await downloadPromise).suggestedFilename()).toBe('quote.html');
});

test('rejects a print request without the preview origin', async ({
  request,
}) => {
  const response = await request.post('/render-pdf', {
    data: { html: '<p>Quotation</p>', margins: {} },
  });

  expect(response.status()).toBe(403);
});
