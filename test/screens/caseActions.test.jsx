import { screen } from '@testing-library/react-native';

import {
  addAgreement,
  addOffer,
  endTestCase,
  renderCaseDetail,
} from '../app/scenarios';
import {
  chooseCaseAction,
  doubleTapButton,
  enterText,
  getInput,
  openEvent,
  pressButton,
  pressControl,
  queryButton,
} from '../app/userActions';

describe('a blocked action', () => {
  it('lists why a proposal cannot be agreed, and leads to the offer', async () => {
    await renderCaseDetail();

    await pressButton('Mark agreed');
    expect(screen.getByText('No offer has been recorded')).toBeOnTheScreen();
    await pressButton('Add an offer');

    expect(screen.getByRole('radio', { name: 'Offer' })).toBeChecked();
  });

  it.each([
    ['Duplicate and renegotiate', /still in discussion/, addOffer],
    ['Delete case', /has events/, addOffer],
    ['Delete case', /already ended/, endTestCase],
    ['Close case', /already ended/, endTestCase],
    ['Cancel case', /already agreed/, addAgreement],
    ['Withdraw case', /already agreed/, addAgreement],
  ])('"%s" gives the reason %s', async (action, expectedReason, populate) => {
    await renderCaseDetail(populate);

    await chooseCaseAction(`${action}, unavailable`);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('a terminal case', () => {
  it.each([
    ['agreed', addAgreement],
    ['closed', endTestCase],
  ])('hides Add event, Mark agreed and Edit when %s', async (_, populate) => {
    await renderCaseDetail(populate);

    await pressButton('More actions');

    expect(screen.queryByText(/Add event|Mark agreed|Edit case/)).toBeNull();
  });

  it('offers no correction', async () => {
    await renderCaseDetail(addAgreement);

    await openEvent(1);

    expect(queryButton('Correct this event')).toBeNull();
  });
});

describe('ending a case', () => {
  it.each([
    ['Close case', 'Closed without agreement'],
    ['Cancel case', 'Cancelled'],
    ['Withdraw case', 'Withdrawn'],
  ])('"%s" shows "%s" and the reason', async (action, expectedStatus) => {
    await renderCaseDetail(addOffer);

    await chooseCaseAction(action);
    await enterText('Reason', 'The part was discontinued.');
    await pressButton(action);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.getByText('The part was discontinued.')).toBeOnTheScreen();
  });

  it('changes nothing without confirmation', async () => {
    await renderCaseDetail(addOffer);

    await chooseCaseAction('Cancel case');
    await pressButton('Not now');

    expect(screen.getByText('Negotiating')).toBeOnTheScreen();
  });

  it('keeps the terms visible when an agreed case closes', async () => {
    await renderCaseDetail(addAgreement);

    await chooseCaseAction('Close case');
    await pressButton('Close case');

    expect(screen.getByText('Closed with agreement')).toBeOnTheScreen();
    expect(screen.getByText('¥95,000')).toBeOnTheScreen();
  });

  it('shows the reason for closing an agreed case', async () => {
    await renderCaseDetail(addAgreement);

    await chooseCaseAction('Close case');
    await enterText('Reason', 'The new price applies.');
    await pressButton('Close case');

    expect(screen.getByText('The new price applies.')).toBeOnTheScreen();
  });

  it('keeps the typed reason after a failed write', async () => {
    const { app } = await renderCaseDetail(addOffer);
    app.failOperations(/COMMIT/);
    await chooseCaseAction('Cancel case');
    await enterText('Reason', 'The part was discontinued.');

    await pressButton('Cancel case');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    await chooseCaseAction('Cancel case');

    expect(getInput('Reason')).toHaveDisplayValue('The part was discontinued.');
  });

  it('refuses a reason of more than 2,000 characters at its field', async () => {
    await renderCaseDetail(addOffer);
    await chooseCaseAction('Close case');

    await enterText('Reason', 'あ'.repeat(2001));
    await pressButton('Close case');

    expect(screen.getByText('Shorten this text')).toBeOnTheScreen();
  });
});

describe('deleting a case without events', () => {
  it('returns to the list without it', async () => {
    await renderCaseDetail();

    await chooseCaseAction('Delete case');
    await pressButton('Delete case');

    expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  });

  it('keeps it when the sheet is dismissed', async () => {
    const { app } = await renderCaseDetail();

    await chooseCaseAction('Delete case');
    await pressButton('Close sheet');

    expect(await app.listRows('cases')).toHaveLength(1);
  });
});

describe('renegotiating', () => {
  it('creates one case on a double tap', async () => {
    const { app } = await renderCaseDetail(endTestCase);

    await doubleTapButton('Renegotiate');

    expect(await app.listRows('cases')).toHaveLength(2);
  });

  it("shows the original's agreed terms", async () => {
    await renderCaseDetail(addAgreement);

    await chooseCaseAction('Duplicate and renegotiate');

    expect(screen.getByText('Agreed in #1')).toBeOnTheScreen();
    expect(screen.getByText('90 a piece → 95 a piece')).toBeOnTheScreen();
  });

  it('removes the link when the renegotiation is deleted', async () => {
    await renderCaseDetail(addAgreement);
    await chooseCaseAction('Duplicate and renegotiate');

    await chooseCaseAction('Delete case');
    await pressButton('Delete case');

    expect(screen.getByText('Agreed terms')).toBeOnTheScreen();
    expect(screen.queryByText(/Renegotiated in/)).toBeNull();
  });

  it('links the original to its renegotiation', async () => {
    await renderCaseDetail(addAgreement);
    await chooseCaseAction('Duplicate and renegotiate');
    await pressButton('Back');

    await pressControl('link', 'Renegotiated in #2');

    expect(screen.getByText('Started 8 Jan 2027')).toBeOnTheScreen();
  });
});
