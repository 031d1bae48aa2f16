import { screen } from '@testing-library/react-native';

import { renegotiateCase } from '../../src/services/cases';
import {
  addAgreement,
  addOffer,
  renderCaseDetail,
  renderCaseList,
} from '../app/scenarios';
import { getLabeledValue } from '../app/screenContent';
import {
  doubleTapButton,
  enterText,
  fillForm,
  getButton,
  getInput,
  openCase,
  pickDateTime,
  pressButton,
  querySheet,
  saveForm,
  sendEvent,
} from '../app/userActions';

async function renderValidForm() {
  const context = await renderCaseDetail(addOffer);
  await pressButton('Mark agreed');
  await fillForm({
    'Item name': 'Lot price',
    'Our confirmer': 'Mio Hayase',
    'Their confirmer': 'Sho Kirishima',
  });
  return context;
}

async function addTerm(label, text) {
  await pressButton('Add term');
  await sendEvent(screen.getAllByLabelText(label).at(-1), 'changeText', text);
}

describe('Confirm', () => {
  it('is disabled without a term', async () => {
    await renderValidForm();

    await enterText('Item name', '\u3000');

    expect(getButton('Confirm agreement')).toBeDisabled();
    expect(screen.getByText('Enter at least one term')).toBeOnTheScreen();
  });

  it('is disabled by a term with content but no item name', async () => {
    await renderValidForm();

    await addTerm('After', '45 days');

    expect(getButton('Confirm agreement')).toBeDisabled();
    expect(screen.getByText('Term 2: Enter an item name')).toBeOnTheScreen();
  });

  it('is disabled by an agreement date in the future', async () => {
    await renderValidForm();

    await pickDateTime('Agreement date', '2027-01-09');

    expect(getButton('Confirm agreement')).toBeDisabled();
    expect(screen.getByText(/can’t be in the future/)).toBeOnTheScreen();
  });

  it('shows the whole snapshot for review before storing it', async () => {
    const { app } = await renderValidForm();
    await fillForm({ Before: '90', After: '95', Amount: '9.5万' });

    await pressButton('Confirm agreement');

    for (const text of [
      'events, corrections and attachments end here',
      'Lot price',
      '90 → 95',
      '¥95,000',
      'Mio Hayase',
      'Sho Kirishima',
      '8 Jan 2027',
    ]) {
      expect(querySheet()).toHaveTextContent(text, { exact: false });
    }
    expect(await app.listRows('agreements')).toEqual([]);
  });

  it('stores one agreement when both buttons are tapped twice', async () => {
    const { app } = await renderValidForm();

    await doubleTapButton('Confirm agreement');
    await doubleTapButton('Save permanently');

    expect(screen.getByText('Agreement recorded')).toBeOnTheScreen();
    expect(await app.listRows('agreements')).toHaveLength(1);
  });

  it('keeps the form as typed and stores nothing when the write fails', async () => {
    const { app } = await renderValidForm();
    app.failOperations(/INTO agreed_terms/);

    await saveForm('Confirm agreement');

    expect(screen.getByText('The agreement wasn’t saved')).toBeOnTheScreen();
    expect(getInput('Item name')).toHaveDisplayValue('Lot price');
    expect(await app.listRows('agreements')).toEqual([]);
  });
});

describe('the terms', () => {
  it('ignores a term that was added and left blank', async () => {
    const { app } = await renderValidForm();

    await pressButton('Add term');
    await saveForm('Confirm agreement');

    expect(await app.listRows('agreed_terms')).toMatchObject([
      { itemName: 'Lot price', amountYen: null },
    ]);
  });

  it('removes only the chosen term, after asking', async () => {
    const { app } = await renderValidForm();
    await addTerm('Item name', 'Payment');
    await addTerm('Item name', 'Freight');

    await pressButton('Remove term 2');
    await pressButton('Remove');
    await saveForm('Confirm agreement');

    expect(await app.listRows('agreed_terms')).toMatchObject([
      { itemName: 'Lot price' },
      { itemName: 'Freight' },
    ]);
  });

  it('enables Confirm again when an invalid term is removed', async () => {
    await renderValidForm();
    await addTerm('After', '45 days');

    await pressButton('Remove term 2');
    await pressButton('Remove');

    expect(getButton('Confirm agreement')).toBeEnabled();
  });

  it('disables Confirm when the only term is removed', async () => {
    await renderValidForm();

    await pressButton('Remove term 1');
    await pressButton('Remove');

    expect(getButton('Confirm agreement')).toBeDisabled();
  });

  it('shows an effective date with them', async () => {
    await renderValidForm();

    await pressButton('Add an effective date');
    await pickDateTime('Effective from', '2027-04-01');
    await saveForm('Confirm agreement');

    expect(getLabeledValue('Effective from')).toHaveTextContent(/1 Apr 2027/);
  });

  it('copies the original\'s items on request, with "after" as the new "before"', async () => {
    await renderCaseList(async (dataStore, caseId) => {
      await addAgreement(dataStore, caseId);
      const copy = await renegotiateCase(dataStore, { caseId, language: 'en' });
      await addOffer(dataStore, copy.id);
    });
    await openCase(2);
    await pressButton('Mark agreed');
    expect(getInput('Item name')).toHaveDisplayValue('');

    await pressButton('Copy the items of #1');

    expect(getInput('Item name')).toHaveDisplayValue('Bracket lot price');
    expect(getInput('Before')).toHaveDisplayValue('95 a piece');
    expect(getInput('After')).toHaveDisplayValue('');
  });
});

it('warns in the review of an agreement date before the last offer', async () => {
  await renderValidForm();
  await pickDateTime('Agreement date', '2026-01-08');

  await pressButton('Confirm agreement');

  expect(screen.getByText(/before the last offer or reply/)).toBeOnTheScreen();
});
