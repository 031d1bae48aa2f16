import {
  buildCorrection,
  buildEvent,
  parseTokyoTime,
} from '../../../test/domainBuilders';
import { renderText } from '../../../test/renderReport';

it.each([
  ['us', 'Offer Us'],
  ['counterparty', 'Offer Counterparty'],
])(
  'names the speaker %s by role in the internal copy',
  (speaker, expectedText) => {
    expect(renderText({ events: [buildEvent({ speaker })] })).toContain(
      expectedText,
    );
  },
);

it('labels only the latest correction as effective', () => {
  const offer = buildEvent({ amountYen: 1220 });
  const events = [
    offer,
    buildCorrection(offer, { seq: 2, amountYen: 121 }),
    buildCorrection(offer, { seq: 3, amountYen: 122 }),
  ];

  expect(renderText({ events }).match(/Corrects No\. 1 \w+/g)).toEqual([
    'Corrects No. 1 Superseded',
    'Corrects No. 1 Effective',
  ]);
});

it("prints a corrected time under the original's", () => {
  const reply = buildEvent({ occurredAt: parseTokyoTime('2026-11-10T10:00') });
  const correction = buildCorrection(reply, {
    seq: 2,
    occurredAt: parseTokyoTime('2026-11-09T10:00'),
  });

  expect(renderText({ events: [reply, correction] })).toContain(
    '~10 Nov 2026, 10:00~ 9 Nov 2026, 10:00',
  );
});
