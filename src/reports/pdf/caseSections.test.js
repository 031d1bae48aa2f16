import { buildEvent, parseTokyoTime } from '../../../test/domainBuilders';
import { renderText } from '../../../test/renderReport';
import { buildAgreement } from '../../../test/reportBuilders';

const events = [
  buildEvent({
    occurredAt: parseTokyoTime('2026-10-07T10:00'),
    amountYen: 135,
  }),
  buildEvent({
    seq: 2,
    type: 'reOffer',
    occurredAt: parseTokyoTime('2026-12-08T10:00'),
    amountYen: 130,
  }),
];
const agreement = buildAgreement({
  ourConfirmer: 'Mio Hayase',
  theirConfirmer: 'Sho Kirishima',
});

describe('the summary', () => {
  it('prints the first and the latest amount', () => {
    expect(renderText({ events })).toContain(
      'First amount ¥135 Latest amount ¥130',
    );
  });

  it.each(['agreed', 'closed'])(
    'labels the latest amount "Last offered" with an agreement in status %s',
    status => {
      expect(renderText({ events, agreement, status })).toContain(
        'Last offered ¥130',
      );
    },
  );

  it('prints the dates of the first and the last event in the partner copy', () => {
    expect(renderText({ events }, { audience: 'partner' })).toContain(
      'First event 7 Oct 2026 Last event 8 Dec 2026',
    );
  });
});

describe('the parties', () => {
  it.each([
    'Trading partner Kitahama Motors',
    'Person in charge Rin Asakura',
    'Our confirmer Mio Hayase',
    'Their confirmer Sho Kirishima',
  ])('include "%s"', expectedText => {
    expect(renderText({ agreement })).toContain(expectedText);
  });
});
