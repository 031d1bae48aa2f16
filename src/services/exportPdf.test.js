import fs from 'node:fs';
import { join } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { createTestCase } from '../../test/builders';
import { addMixedHistory } from '../../test/mixedHistory';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { AppError } from '../domain/AppError';
import { EXPORT_DIRECTORY } from '../storage/paths';
import { exportPdf } from './exportPdf';
import { openDataStore } from './openDataStore';
import { updatePreferences } from './settings';

let platform;
let dataStore;
let caseId;

beforeEach(async () => {
  platform = createTestPlatform({ now: '2027-01-08T16:05+09:00' });
  dataStore = await openDataStore(platform);
  caseId = (await createTestCase(dataStore)).id;
});

function exportCopy(audience, language = 'en') {
  return exportPdf(dataStore, { caseId, audience, language });
}

function getRenderedHtml() {
  return platform.pdfRenderer.renderPdf.mock.lastCall[0].html;
}

/** The text of each cell in the first table after `heading`, by row. */
function readTableRows(heading) {
  const section = getRenderedHtml().split(`${heading}</h2>`)[1];
  const [tableBody] = section.match(/<tbody>.*?<\/tbody>/s);
  return tableBody
    .match(/<tr.*?<\/tr>/gs)
    .map(row =>
      row.match(/<td.*?<\/td>/gs).map(cell => cell.replace(/<[^>]+>/g, '')),
    );
}

it('writes the stamped document', async () => {
  const { path } = await exportCopy('internal');

  const base64 = fs.readFileSync(join(platform.rootDirectory, path), 'base64');
  const pdfDocument = await PDFDocument.load(base64);
  expect(pdfDocument.getTitle()).toBe('Case #1 | INTERNAL');
});

it('returns the page count and the size of the file', async () => {
  const result = await exportCopy('internal');

  const { size } = fs.statSync(join(platform.rootDirectory, result.path));
  expect(result).toMatchObject({ pageCount: 1, sizeBytes: size });
});

it('names the file by case number, audience and local time', async () => {
  const { path } = await exportCopy('partner', 'ja');

  expect(path).toMatch(
    /^cache\/exports\/[\w-]+\/oriai-case-1-partner-20270108-1605\.pdf$/,
  );
});

it('writes two exports of one minute to different paths', async () => {
  const first = await exportCopy('partner');
  const second = await exportCopy('partner');

  expect(second.path).not.toBe(first.path);
});

it('prints the company name from the settings', async () => {
  await updatePreferences(dataStore, { companyName: '髙﨑製作所' });

  await exportCopy('partner');

  expect(getRenderedHtml()).toContain('髙﨑製作所');
});

it('prints in the requested language', async () => {
  await exportCopy('partner', 'ja');

  expect(getRenderedHtml()).toContain('価格交渉記録（取引先共有用）');
});

it('writes no file when rendering fails', async () => {
  const error = new AppError('pdfTimeout', 'the render timed out');
  platform.pdfRenderer.renderPdf.mockRejectedValue(error);

  await expect(exportCopy('internal')).rejects.toBe(error);

  expect(await platform.fileStore.listDirectory(EXPORT_DIRECTORY)).toEqual([]);
});

describe('a case with internal checks, corrections and a back-dated reply', () => {
  beforeEach(() => addMixedHistory(dataStore, caseId));

  it('lists every event in timeline order in the internal copy', async () => {
    await exportCopy('internal');

    const numbers = readTableRows('Timeline').map(([number]) => Number(number));
    expect(numbers).toEqual([1, 2, 8, 3, 4, 5, 6, 7]);
  });

  it('lists four effective rows without gaps in the partner copy', async () => {
    await exportCopy('partner');

    const rows = readTableRows('Timeline').map(([number, time, , , amount]) => [
      number,
      time,
      amount,
    ]);
    expect(rows).toEqual([
      ['1', '7 Oct 2026, 10:00', '¥135'],
      ['2', '21 Oct 2026, 10:00', '¥118'],
      ['3', '9 Nov 2026, 10:00', '¥122'],
      ['4', '8 Dec 2026, 10:00', '¥130'],
    ]);
  });

  it('passes nothing internal to the renderer for the partner copy', async () => {
    await exportCopy('partner');

    expect(getRenderedHtml()).not.toMatch(
      /124|125|1,220|121|原価計算|下限|Mistyped|5 Oct|15 Dec/,
    );
  });

  it.each([
    ['internal', ['2 ¥135', '8 ¥118', '3 ¥122', '6 ¥130']],
    ['partner', ['1 ¥135', '2 ¥118', '3 ¥122', '4 ¥130']],
  ])(
    'numbers the trend like the timeline in the %s copy',
    async (audience, expectedPoints) => {
      await exportCopy(audience);

      const points = readTableRows('Amount trend').map(
        ([number, , , amount]) => `${number} ${amount}`,
      );
      expect(points).toEqual(expectedPoints);
    },
  );

  it.each([
    ['internal', 2],
    ['partner', 0],
  ])(
    'counts the internal entries of the %s copy',
    async (audience, expectedCount) => {
      const { internalEntryCount } = await exportCopy(audience);

      expect(internalEntryCount).toBe(expectedCount);
    },
  );
});
