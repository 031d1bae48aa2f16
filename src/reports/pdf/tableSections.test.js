import { buildEvent } from '../../../test/domainBuilders';
import { renderText } from '../../../test/renderReport';
import { buildAgreement } from '../../../test/reportBuilders';

it.each([
  [130, '¥130 −¥5'],
  [135, '¥135 ±¥0'],
  [140, '¥140 +¥5'],
])('prints the trend point %i after 135 as "%s"', (amountYen, expectedText) => {
  const events = [
    buildEvent({ amountYen: 135 }),
    buildEvent({ seq: 2, amountYen }),
  ];

  expect(renderText({ events })).toContain(expectedText);
});

it('prints the amount of an agreed term', () => {
  const agreement = buildAgreement({
    terms: [
      { itemName: 'Bracket', before: 'Old', after: 'New', amountYen: 128 },
    ],
  });

  expect(renderText({ agreement })).toContain('Bracket Old New ¥128');
});
