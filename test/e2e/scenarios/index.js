import { expect } from '@playwright/test';
import { visitAgreementForm } from './agreementForm';
import { visitBackupAndRestore, visitRefusedBackups } from './backup';
import { visitCaseActions, visitCaseStatuses } from './caseDetail';
import { visitCaseForm } from './caseForm';
import { visitCaseList, visitEventSearch } from './caseList';
import { visitCorrections } from './corrections';
import { visitDrafts } from './drafts';
import { visitChartLimits, visitLongestValues } from './edgeCases';
import { visitEventErrors, visitEventForm } from './eventForm';
import { visitDatabaseErrors, visitLoadFailures } from './failures';
import { visitPdfExport } from './pdfExport';
import { visitSettings } from './settings';

/**
 * Together these reach every screen, sheet and state. Each visitor starts on the
 * case list and returns to it, so one data set serves several.
 */
export const SCENARIOS = [
  {
    title: 'list, search, case and settings',
    dataSet: 'sample',
    visitors: [
      visitCaseList,
      visitEventSearch,
      visitCaseStatuses,
      visitCaseActions,
      visitSettings,
    ],
  },
  {
    title: 'event, correction and draft',
    dataSet: 'sample',
    visitors: [visitEventForm, visitEventErrors, visitCorrections, visitDrafts],
  },
  {
    title: 'agreement, pdf and load failures',
    dataSet: 'sample',
    visitors: [visitAgreementForm, visitPdfExport, visitLoadFailures],
  },
  {
    title: 'backup and restore',
    dataSet: 'sample',
    visitors: [visitBackupAndRestore, visitRefusedBackups],
  },
  {
    title: 'first launch, case form and database errors',
    dataSet: 'empty',
    visitors: [visitCaseForm, visitDatabaseErrors],
  },
  {
    title: 'longest values and chart limits',
    dataSet: 'empty',
    visitors: [visitLongestValues, visitChartLimits],
  },
];

/**
 * Calls `onState(name)` in each state of `scenario`. A visitor reports a state
 * with `recordState(name, expected)`, where `expected` is a locator, or the
 * catalogue key of a text, that is visible once the state has been reached.
 */
export async function runScenario(app, { dataSet, visitors }, onState) {
  async function recordState(name, expected) {
    const locator =
      typeof expected === 'string' ? app.getText(expected) : expected;
    await expect(locator, `state ${name}`).toBeVisible();
    await app.waitForStableLayout();
    await locator.evaluate(element =>
      element.scrollIntoView({ block: 'nearest' }),
    );
    await onState(name);
    await app.dismissErrorToast();
  }

  await app.openDataSet(dataSet);
  for (const visitStates of visitors) {
    await visitStates(app, recordState);
  }
}
