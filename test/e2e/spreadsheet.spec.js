import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { createSharedApp, test } from './support/fixtures';
import { addEvent, createFirstCase, exportSpreadsheet } from './support/steps';

const BODY = '髙﨑様へ "改定案", 2件\n4月から';

let csvFile;

test.beforeAll(async ({ browser }) => {
  const app = await createSharedApp(browser);
  await createFirstCase(app);
  await addEvent(app, { amountYen: '120万', body: BODY });
  await app.pressButton('common.back');
  await app.pressButton('settings.title');
  csvFile = await exportSpreadsheet(app, 'events');
  await app.page.close();
});

test('downloads a .csv file', () => {
  expect(csvFile.name).toMatch(/events.*\.csv$/);
});

test('starts with the UTF-8 byte order mark', () => {
  expect([...csvFile.buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('has one row with the values of the event', () => {
  const { data: rows } = Papa.parse(csvFile.buffer.toString(), {
    header: true,
    skipEmptyLines: true,
  });

  expect(rows).toMatchObject([{ Amount: '1200000', Details: BODY }]);
});
