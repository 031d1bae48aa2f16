import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('keeps the search focus while a scrolled list returns to its top', async ({
  app,
}) => {
  const searchInput = app.getControl('searchbox', 'caseList.search');
  await app.openDataSet('medium');
  await app
    .getButton('record.status.negotiating')
    .nth(4)
    .scrollIntoViewIfNeeded();

  await searchInput.pressSequentially('#497', { delay: 150 });

  await expect(searchInput).toHaveValue('#497');
});
