import { screen } from '@testing-library/react-native';

import { addAgreement, renderCaseList } from '../app/scenarios';
import { listCaseNumbers, listEventNumbers } from '../app/screenContent';
import {
  enterText,
  fillForm,
  getButton,
  pressButton,
  saveForm,
  searchCases,
} from '../app/userActions';
import { addTestCorrection, addTestEvent, createTestCase } from '../builders';
import { importTestFile } from '../importTestFile';
import { advanceTime, waitUntilIdle } from '../renderApp';

describe('searching cases', () => {
  async function addPartners(dataStore) {
    await createTestCase(dataStore, { partnerName: '株式会社ＡＢＣ　ガス' });
    await createTestCase(dataStore, { name: 'Surcharge 5%' });
    const { id } = await createTestCase(dataStore, { partnerName: '髙橋運輸' });
    await addAgreement(dataStore, id);
  }

  it.each([
    ['㈱abcがす', [2]],
    ['SURCHARGE', [3]],
    ['%', [3]],
    ['#1', [1]],
  ])('finds "%s"', async (searchText, expectedNumbers) => {
    await renderCaseList(addPartners);

    await searchCases(searchText);

    expect(listCaseNumbers()).toEqual(expectedNumbers);
  });

  it('counts the matches of each tab', async () => {
    await renderCaseList(addPartners);

    await searchCases('bracket');

    for (const name of ['In discussion, 2', 'Agreed, 1', 'Closed, 0']) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  it('points from an empty tab to the one with matches', async () => {
    await renderCaseList(addPartners);

    await searchCases('高橋');
    await pressButton('Show 1 match in Agreed');

    expect(listCaseNumbers()).toEqual([4]);
  });

  it('brings every case back when a search without matches is cleared', async () => {
    await renderCaseList();

    await searchCases('zinc');
    expect(screen.getByText('No matching cases')).toBeOnTheScreen();
    await pressButton('Clear search');

    expect(listCaseNumbers()).toEqual([1]);
  });

  it('keeps the input and the old rows until the new ones arrive', async () => {
    const { app } = await renderCaseList(addPartners);
    const input = screen.getByRole('searchbox');
    const resumeOperations = app.pauseOperations(/FROM case_summaries/);

    await searchCases('surcharge');
    expect(listCaseNumbers()).toEqual([3, 2, 1]);
    resumeOperations();
    await waitUntilIdle();

    expect(listCaseNumbers()).toEqual([3]);
    expect(input).toBeOnTheScreen();
  });

  it('reloads the tab counts with the rows after a failed read', async () => {
    const { app } = await renderCaseList(addPartners);
    const endFailures = app.failOperations(/FROM case_summaries/);
    await searchCases('高橋');
    endFailures();

    await pressButton('Try again');

    expect(getButton('Show 1 match in Agreed')).toBeOnTheScreen();
  });
});

describe('searching inside events', () => {
  const INPUT_LABEL = 'Search details and file names';

  async function searchEvents(searchText) {
    const context = await renderCaseList(async (dataStore, caseId) => {
      const eventId = await addTestEvent(dataStore, caseId, {
        body: '運賃の件',
        attachments: [await importTestFile(dataStore, { name: '見積書.pdf' })],
      });
      await addTestCorrection(dataStore, caseId, eventId, {
        body: 'お世話になります。\n鋼材の値上がり分です。',
      });
    });
    await searchCases(searchText);
    await pressButton('Search inside events');
    return context;
  }

  it.each([
    ['鋼', /鋼材の値上がり分です。/],
    ['鋼材', /鋼材の値上がり分です。/],
    ['見積', '見積書.pdf'],
  ])('shows the line that matches "%s"', async (searchText, expectedLine) => {
    await searchEvents(searchText);

    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });

  it('ignores a body that a correction replaced', async () => {
    await searchEvents('運賃');

    expect(screen.getByText('No matching events')).toBeOnTheScreen();
  });

  it('opens the matching event', async () => {
    await searchEvents('鋼材');

    await pressButton(/鋼材の値上がり/);

    expect(getButton('Correct this event')).toBeEnabled();
  });

  it('leads to the case after a correction of the match', async () => {
    await searchEvents('鋼材');
    await pressButton(/鋼材の値上がり/);

    await pressButton('Correct this event');
    await fillForm({ Amount: '135', 'Reason for the correction': 'Omitted' });
    await saveForm('Save correction');

    expect(listEventNumbers()).toEqual([1, 2, 3]);
  });

  it('adds no case to the case results', async () => {
    await searchEvents('鋼材');

    await pressButton('Back');

    expect(screen.getByText('No matching cases')).toBeOnTheScreen();
  });

  it('accepts typing during a search, and shows the results of the last text', async () => {
    const { app } = await searchEvents('鋼材');
    const resumeOperations = app.pauseOperations(/FROM event_search/);
    await enterText(INPUT_LABEL, '運');
    await advanceTime(1000);

    await enterText(INPUT_LABEL, '見積');
    expect(screen.getByDisplayValue('見積')).toBeOnTheScreen();
    resumeOperations();
    await advanceTime(1000);

    expect(screen.getByText('見積書.pdf')).toBeOnTheScreen();
  });
});
