import { expect, test } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { captureDownload } from './support/files';
import { createCase } from './support/steps';

const SAMPLE_CASE_NAME = 'Bracket lot price, FY2027';
const NEW_CASE = {
  name: 'Spring washer unit price',
  partnerName: 'Minase',
  personInCharge: 'Rin',
};

// The dev server compiles each module on its first request, which can outlast
// an assertion's timeout, so a test waits for start-up before it asserts.
async function waitForApp(pageOrFrame, language = 'en') {
  const app = new AppDriver(pageOrFrame, { language });
  await app.waitForStartUp();
  return app;
}

async function waitForFramedApp(page) {
  const iframe = await page.locator('iframe').elementHandle();
  return waitForApp(await iframe.contentFrame());
}

test.describe('in a phone-sized window', () => {
  test('shows the sample data unframed on the first visit', async ({
    page,
  }) => {
    await page.goto('/');
    await waitForApp(page);

    await expect(page.getByText(SAMPLE_CASE_NAME)).toBeVisible();
  });

  test('keeps a new case after a reload', async ({ page }) => {
    await page.goto('/');
    await createCase(await waitForApp(page), NEW_CASE);

    await page.reload();
    await waitForApp(page);

    await expect(page.getByText(NEW_CASE.name)).toBeVisible();
  });

  test('replaces existing data with the data set in the URL', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByText(SAMPLE_CASE_NAME).waitFor();

    await page.goto('/?data=empty');
    await waitForApp(page);

    await expect(page.getByText('No cases yet')).toBeVisible();
  });

  test('does not repeat a reset on reload', async ({ page }) => {
    await page.goto('/?data=empty');
    await createCase(await waitForApp(page), NEW_CASE);

    await page.reload();
    await waitForApp(page);

    await expect(page.getByText(NEW_CASE.name)).toBeVisible();
  });

  test('stops the app when another tab opens it', async ({ page, context }) => {
    await page.goto('/?data=empty');
    await waitForApp(page);

    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await waitForApp(secondPage);

    await expect(page.getByText('Oriai is open in another tab')).toBeVisible();
  });
});

test.describe('in a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('shows the Japanese sample on the first visit', async ({ page }) => {
    await page.goto('/');
    await waitForApp(page, 'ja');

    await expect(page.getByText('2027年度 ブラケット価格改定')).toBeVisible();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('runs the app in a 390 x 844 frame', async ({ page }) => {
    await page.goto('/?data=empty');
    const app = await waitForFramedApp(page);

    const windowSize = await app.page.evaluate(() => [
      window.innerWidth,
      window.innerHeight,
    ]);

    expect(windowSize).toEqual([390, 844]);
  });

  test('omits the frame when the URL has frame=off', async ({ page }) => {
    await page.goto('/?data=empty&frame=off');
    await waitForApp(page);

    await expect(page.getByText('No cases yet')).toBeVisible();
  });

  test('resets the data from the toolbar', async ({ page }) => {
    await page.goto('/');
    await page.frameLocator('iframe').getByText(SAMPLE_CASE_NAME).waitFor();

    await page.getByRole('button', { name: 'Empty' }).click();
    const app = await waitForFramedApp(page);

    await expect(app.page.getByText('No cases yet')).toBeVisible();
  });

  test('does not repeat a reset on reload', async ({ page }) => {
    await page.goto('/?data=empty');
    await createCase(await waitForFramedApp(page), NEW_CASE);

    await page.reload();
    const app = await waitForFramedApp(page);

    await expect(app.page.getByText(NEW_CASE.name)).toBeVisible();
  });
});

test('downloads an HTML file instead of opening it', async ({ page }) => {
  await page.goto('/?data=empty');
  const app = await waitForApp(page);

  const { name } = await captureDownload(app, () =>
    page.evaluate(async () => {
      const { fileStore, fileViewer } = window.oriaiPlatform;
      await fileStore.writeText('data/1.html', '<p>Quotation</p>');
      await fileViewer.openFile({
        path: 'data/1.html',
        displayName: 'quote.html',
      });
    }),
  );

  expect(name).toBe('quote.html');
});

test('rejects a print request without the preview origin', async ({
  request,
}) => {
  const response = await request.post('/render-pdf', {
    data: { html: '<p>Quotation</p>', margins: {} },
  });

  expect(response.status()).toBe(403);
});
