import {
  MAX_CASE_NAME_LENGTH,
  MAX_NAME_LENGTH,
} from '../../../src/domain/limits';
import { buildFile } from '../support/files';
import { buildClockStub, runWithStub } from '../support/platformStubs';
import {
  addEvent,
  createCase,
  fillEventForm,
  getEventRow,
  openEvent,
  selectTab,
  waitForSavedCase,
} from '../support/steps';
import { INPUT_TEXTS } from './inputs';

const MAX_AMOUNT_TEXT = '999,999,999,999';

function repeatText(text, length = MAX_NAME_LENGTH) {
  return ''.padEnd(length, `${text} `);
}

export async function visitLongestValues(app, recordState) {
  const { caseFields, body, fileName, priceBasis } = INPUT_TEXTS[app.language];

  await createCase(app, {
    name: repeatText(caseFields.name, MAX_CASE_NAME_LENGTH),
    partnerName: repeatText(caseFields.partnerName),
    personInCharge: repeatText(caseFields.personInCharge),
    memo: repeatText(body, 400),
    priceBasis: repeatText(priceBasis),
  });
  await addEvent(app, {
    amountYen: MAX_AMOUNT_TEXT,
    body: repeatText(body, 400),
    files: [buildFile(fileName.padStart(120, 'BR200-'))],
  });
  await app.pressButton('caseActions.addEvent.title');
  await fillEventForm(app, { amountYen: '888,888,888,888' });
  await recordState(
    'longest-event-form',
    app.getInput('record.field.amountYen'),
  );
  await app.pressButton('eventForm.event.save');
  await recordState('longest-event-confirm-sheet', app.getSheet());
  await app.pressSheetButton('common.savePermanently');
  await waitForSavedCase(app);

  await recordState('longest-case', 'record.status.negotiating');
  await app.scrollToElement(app.getText('record.field.latestAmount'));
  await recordState('longest-case-amounts', 'caseDetail.difference');
  await app.scrollToElement(app.getText('chart.title'));
  await recordState('longest-case-chart-and-memo', 'common.showAll');
  await app.scrollToElement(getEventRow(app, 1));
  await recordState('longest-case-timeline', getEventRow(app, 1));
  await openEvent(app, 1);
  await recordState('longest-event-detail', 'eventDetail.correct');
  await recordState('longest-event-detail-end', app.getLiteralText('#1 ·'));
  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await recordState('longest-list', 'record.status.negotiating');

  await app.getLiteralButton('#1').click();
  await visitLongestAgreement(app, recordState);
}

async function visitLongestAgreement(app, recordState) {
  const { agreementFields } = INPUT_TEXTS[app.language];

  await app.pressButton('caseActions.markAgreed.title');
  for (const [field, text] of Object.entries(agreementFields)) {
    await app.fillFields({
      [field]: field === 'termAmount' ? MAX_AMOUNT_TEXT : repeatText(text),
    });
  }
  await recordState('longest-agreement-form', 'record.field.itemName');
  await app.pressButton('agreementForm.confirm');
  await recordState('longest-agreement-review-sheet', app.getSheet());
  await app.pressSheetButton('common.savePermanently');
  await waitForSavedCase(app);
  await app.scrollToElement(app.getText('record.field.terms'));
  await recordState('longest-case-agreed-terms', 'record.field.terms');
  await app.pressButton('common.back');
  await selectTab(app, 'agreed');
  await recordState('longest-list-agreed', 'record.field.lastOffered');
}

export async function visitChartLimits(app, recordState) {
  const { caseFields, body } = INPUT_TEXTS[app.language];
  const lastWeekStub = buildClockStub(-7);

  async function recordChart(name) {
    await app.scrollToElement(app.getText('record.field.latestAmount'));
    await recordState(name, app.page.getByLabel(app.t('chart.title')));
  }

  await createCase(app, caseFields);
  await runWithStub(app, lastWeekStub, () =>
    addEvent(app, { amountYen: '135', body }),
  );
  await recordState('case-one-amount', 'record.status.negotiating');
  await addEvent(app, { amountYen: '135' });
  await recordChart('case-chart-equal-amounts');
  await app.pressButton('common.back');

  await createCase(app, caseFields);
  await runWithStub(app, lastWeekStub, async () => {
    await addEvent(app, { amountYen: '135', body });
    await addEvent(app, { amountYen: '122' });
  });
  await recordChart('case-chart-equal-times');
  await app.pressButton('common.back');
}
