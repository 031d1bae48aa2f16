import { expect } from '@playwright/test';
import { buildFile } from './support/files';
import { createSharedApp, test } from './support/fixtures';
import { joinPageTexts, readPdfPages } from './support/readPdf';
import {
  addEvent,
  chooseCaseAction,
  correctEvent,
  createCase,
  getCaseHeading,
  getEventRow,
  recordAgreement,
  sharePdf,
} from './support/steps';

const COMPANY_NAME = '高嶺精密株式会社';
const CASE_NAME = 'ブラケット単価改定';
const INTERNAL_TEXTS = [
  'INTERNAL',
  '下限124円',
  '¥124',
  '¥125',
  '¥1,220',
  '¥121',
  '原価計算',
  '桁の誤り',
  '競合他社あり',
];

// One negotiation: each test continues from the state that the last one left.
test.describe.configure({ mode: 'serial' });

let app;

test.beforeAll(async ({ browser }) => {
  app = await createSharedApp(browser);
  // Tall enough for the timeline to mount all of its rows.
  await app.page.setViewportSize({ width: 390, height: 2200 });
  await app.openDataSet('empty');
  await app.page.evaluate(() => {
    window.oriaiPlatform.clock.getCurrentTime = () =>
      Date.parse('2026-12-20T10:00+09:00');
  });
});

test.afterAll(() => app.page.close());

async function readSharedPdf(audience) {
  const { name, buffer } = await sharePdf(app, audience);
  return { name, text: joinPageTexts(await readPdfPages(buffer)) };
}

async function listDisplayedEventNumbers(eventCount) {
  // The list recycles its rows, so DOM order is not display order.
  const rows = [];
  for (let seq = 1; seq <= eventCount; seq += 1) {
    rows.push({ seq, ...(await getEventRow(app, seq).boundingBox()) });
  }
  rows.sort((left, right) => left.y - right.y);
  return rows.map(row => row.seq);
}

test('saves the company name', async () => {
  await app.pressButton('settings.title');
  await app.pressButton('record.field.companyName');
  await app.getInput('settings.companyNameLabel').fill(COMPANY_NAME);
  await app.pressSheetButton('common.save');

  await expect(app.getLiteralText(COMPANY_NAME)).toBeVisible();
});

test('creates the case as a proposal', async () => {
  await app.pressButton('common.back');
  await createCase(app, {
    name: CASE_NAME,
    partnerName: '株式会社青葉機工',
    personInCharge: '朝倉 凛',
    memo: '競合他社あり',
  });

  await expect(app.getText('record.status.proposal')).toBeVisible();
});

test('still needs an offer after an internal check', async () => {
  await addEvent(app, {
    type: 'internalCheck',
    date: '2026-10-05',
    amountYen: '124',
    body: '下限124円',
    files: [buildFile('原価計算.xlsx')],
  });

  await expect(app.getText('caseDetail.offerNeeded')).toBeVisible();
});

test('starts negotiating with the first offer', async () => {
  await addEvent(app, {
    type: 'offer',
    date: '2026-10-07',
    amountYen: '135',
    body: '材料費の上昇分を申し入れ',
    files: [buildFile('見積書.pdf')],
  });

  await expect(app.getText('record.status.negotiating')).toBeVisible();
});

test('shows the last of two corrections as the reply', async () => {
  await addEvent(app, { type: 'reply', date: '2026-11-10', amountYen: '1220' });
  await correctEvent(app, 3, {
    amountYen: '121',
    correctionReason: '桁の誤り',
  });
  await correctEvent(app, 4, {
    date: '2026-11-09',
    amountYen: '122',
    correctionReason: '金額と日付の誤り',
  });

  await expect(getEventRow(app, 3)).toHaveAccessibleName(/¥122, .+ 9 Nov 2026/);
});

test('sorts a back-dated reply into the timeline', async () => {
  for (const [type, date, amountYen] of [
    ['reOffer', '2026-12-08', '130'],
    ['internalCheck', '2026-12-15', '125'],
    ['reply', '2026-10-21', '118'],
  ]) {
    await addEvent(app, { type, date, amountYen });
  }

  // The list positions a new row only after it has measured it.
  await expect
    .poll(() => listDisplayedEventNumbers(8))
    .toEqual([1, 2, 8, 3, 4, 5, 6, 7]);
});

test('charts only the effective offers and replies', async () => {
  await expect(app.page.getByLabel(app.t('chart.title'))).toHaveAccessibleName(
    /Us: 2 amounts, from ¥135 to ¥130, Counterparty: 2 amounts, from ¥118 to ¥122/,
  );
});

test('lists the case with its last event date and latest amount', async () => {
  await app.pressButton('common.back');

  await expect(app.getLiteralButton(CASE_NAME)).toHaveAccessibleName(
    /15 Dec 2026, ¥130$/,
  );
});

test('makes the case read-only once it is agreed', async () => {
  await app.getLiteralButton(CASE_NAME).click();
  await recordAgreement(app, {
    itemName: 'ブラケット BR-200',
    before: '115円',
    after: '128円',
    termAmount: '128',
    ourConfirmer: '朝倉 凛',
    theirConfirmer: '霧島 翔',
  });

  await expect(app.getText('caseDetail.readOnly')).toBeVisible();
});

test('shares our own record with its internal content', async () => {
  const pdf = await readSharedPdf('internal');

  expect(INTERNAL_TEXTS.filter(text => !pdf.text.includes(text))).toEqual([]);
});

test.describe('the shared copy for the partner', () => {
  let pdf;

  test.beforeAll(async () => {
    pdf = await readSharedPdf('partner');
  });

  test('is named by case number, audience and time', () => {
    expect(pdf.name).toBe('oriai-case-1-partner-20261220-1000.pdf');
  });

  test('has no internal content', () => {
    expect(INTERNAL_TEXTS.filter(text => pdf.text.includes(text))).toEqual([]);
  });

  test('has the four effective amounts in its timeline', () => {
    const [timelineText] = pdf.text.match(/Timeline.+Amount trend/s);

    expect(timelineText.match(/¥[\d,]+/g)).toEqual([
      '¥135',
      '¥118',
      '¥122',
      '¥130',
    ]);
  });

  test('names our company', () => {
    expect(pdf.text).toContain(COMPANY_NAME);
  });

  test('lists the attachment of the offer', () => {
    expect(pdf.text).toContain('見積書.pdf');
  });
});

test('renegotiates in a new case', async () => {
  await chooseCaseAction(app, 'renegotiate');

  await expect(getCaseHeading(app, 2)).toBeVisible();
});

test("shows the source case's agreed terms in the renegotiation", async () => {
  await expect(app.getLiteralText('ブラケット BR-200')).toBeVisible();
});
