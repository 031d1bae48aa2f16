import { expect } from '@playwright/test';
import { createSharedApp, test } from './support/fixtures';
import { joinPageTexts, readPdfPages } from './support/readPdf';
import { addEvent, createCase, sharePdf } from './support/steps';

// In points.
const A4_SIZE = { width: 595, height: 842 };
const MARGINS = { top: 56, right: 42, bottom: 52, left: 42 };

const MARKUP_TEXT = '佐藤 <sato@example.com> A&B';
const PART_NUMBER = 'QZ'.repeat(100);
const LONG_BODY = PART_NUMBER.padEnd(10_000, 'ざいりょうひがあがりました。');
// No other text in the document consists of these characters alone.
const BODY_TEXT_RUN = /^[QZ\p{Script=Hiragana}。]+$/u;

const pagesByAudience = {};

// Keeps the file in one worker, so that the PDFs are exported once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ browser }) => {
  const app = await createSharedApp(browser);
  await app.openDataSet('empty');
  await createCase(app, {
    name: '単価改定',
    partnerName: '髙﨑製作所',
    personInCharge: '𠮷田',
  });
  await addEvent(app, { type: 'offer', amountYen: '135', body: LONG_BODY });
  await addEvent(app, { type: 'reply', body: MARKUP_TEXT });
  for (const audience of ['internal', 'partner']) {
    const { buffer } = await sharePdf(app, audience);
    pagesByAudience[audience] = await readPdfPages(buffer);
  }
  await app.page.close();
});

function listBodyRuns(page) {
  return page.textRuns.filter(run => BODY_TEXT_RUN.test(run.text));
}

for (const [audience, headerText] of [
  ['internal', 'Case #1 | INTERNAL'],
  ['partner', 'Case #1'],
]) {
  test.describe(`the ${audience} PDF`, () => {
    let pages;

    test.beforeAll(() => {
      pages = pagesByAudience[audience];
    });

    test('has several pages', () => {
      expect(pages.length).toBeGreaterThan(2);
    });

    test('is A4 on every page', () => {
      for (const { width, height } of pages) {
        // Chromium rounds the paper size to whole device pixels.
        expect(Math.abs(width - A4_SIZE.width)).toBeLessThan(1);
        expect(Math.abs(height - A4_SIZE.height)).toBeLessThan(1);
      }
    });

    test('has the header in the top margin of every page', () => {
      for (const { height, textRuns } of pages) {
        const headerTexts = textRuns
          .filter(run => run.bottom > height - MARGINS.top && run.text.trim())
          .map(run => run.text);

        expect(headerTexts).toEqual([
          headerText,
          expect.stringMatching(/^Exported [\d-]{10} \d\d:\d\d \(UTC\+0?9/),
        ]);
      }
    });

    test('numbers every page as "page x / y"', () => {
      for (const [index, { text }] of pages.entries()) {
        expect(text).toContain(`page ${index + 1} / ${pages.length}`);
      }
    });

    test('prints all of a 10,000-character body', () => {
      const bodyRuns = pages.flatMap(listBodyRuns);

      expect(bodyRuns.map(run => run.text).join('')).toBe(LONG_BODY);
    });

    test('keeps the body and its unbroken part number inside the margins', () => {
      const overflowingRuns = pages.flatMap(page =>
        listBodyRuns(page).filter(
          run =>
            run.left < MARGINS.left ||
            run.right > page.width - MARGINS.right ||
            run.bottom < MARGINS.bottom ||
            run.top > page.height - MARGINS.top,
        ),
      );

      expect(overflowingRuns).toEqual([]);
    });

    for (const text of [MARKUP_TEXT, '髙﨑製作所', '𠮷田']) {
      test(`prints ${text} exactly`, () => {
        expect(joinPageTexts(pages)).toContain(text);
      });
    }
  });
}
