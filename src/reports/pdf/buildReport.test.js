import fc from 'fast-check';
import { buildCorrection, buildEvent } from '../../../test/domainBuilders';
import {
  buildAttachment,
  buildCaseChange,
  buildCaseDetail,
} from '../../../test/reportBuilders';
import { CONTENT_TYPES, getDefaultSpeaker } from '../../domain/eventTypes';
import { DAY_MS } from '../../domain/time';
import { buildReport } from './buildReport';

const offer = buildEvent({ amountYen: 135 });
const internalCheck = buildEvent({
  type: 'internalCheck',
  speaker: 'internal',
  amountYen: 124,
  body: '下限124円',
});
const correctionToOffer = buildCorrection(offer, { seq: 2 });
const correctionToInternal = buildCorrection(internalCheck, { seq: 2 });

function buildTestReport(audience, caseFields) {
  return buildReport(buildCaseDetail(caseFields), {
    audience,
    companyName: '',
  });
}

function listAttachments({ rows }) {
  return rows
    .flatMap(row => row.attachments)
    .map(({ reference, originalName }) => `${reference} ${originalName}`);
}

it('rejects a missing audience', () => {
  expect(() => buildTestReport(undefined)).toThrow(
    'audience must be internal or partner, received undefined',
  );
});

it('computes each change from the previous amount of the same speaker', () => {
  const { trend } = buildTestReport('internal', {
    events: [
      offer,
      buildEvent({ seq: 2, speaker: 'counterparty', amountYen: 0 }),
      buildEvent({ seq: 3, amountYen: 130 }),
      buildEvent({ seq: 4, speaker: 'counterparty', amountYen: 122 }),
    ],
  });

  expect(trend.map(point => point.changeYen)).toEqual([null, null, -5, 122]);
});

describe('partner audience', () => {
  it.each([
    ['memo', 'Floor is 124'],
    ['terminalReason', 'They are unreliable'],
    ['startDate', '2026-01-01'],
    ['changes', [buildCaseChange('partnerName', 'Rival', 'Kitahama Motors')]],
    ['sourceCase', { caseNumber: 3 }],
    ['renegotiations', [{ caseNumber: 15 }]],
    ['unknownColumn', 'Added by a later migration'],
  ])('is independent of %s', (field, value) => {
    expect(buildTestReport('partner', { [field]: value })).toEqual(
      buildTestReport('partner'),
    );
  });

  it.each([
    ['an internal check', [internalCheck]],
    [
      'a note by the counterparty',
      [buildEvent({ type: 'note', speaker: 'counterparty' })],
    ],
    ['a void offer', [offer, buildCorrection(offer, { seq: 2, isVoid: true })]],
    ['an offer corrected to an internal check', [offer, correctionToInternal]],
  ])('is independent of %s and its attachment', (_description, events) => {
    const attachments = [buildAttachment(events[0], '原価計算.xlsx')];

    expect(buildTestReport('partner', { events, attachments })).toEqual(
      buildTestReport('partner'),
    );
  });

  it('is independent of superseded values, reasons and recorded times', () => {
    const otherCorrection = {
      ...correctionToOffer,
      correctionReason: 'Other',
      createdAt: 0,
    };

    expect(
      buildTestReport('partner', { events: [internalCheck, otherCorrection] }),
    ).toEqual(
      buildTestReport('partner', { events: [offer, correctionToOffer] }),
    );
  });

  it('is independent of omitted entries at any position', () => {
    const entryArbitrary = fc.record({
      type: fc.constantFrom(...CONTENT_TYPES),
      occurredAt: fc.nat(5).map(day => day * DAY_MS),
      amountYen: fc.option(fc.nat(999)),
      body: fc.string(),
      isVoid: fc.boolean(),
    });

    function buildPartnerReport(entries) {
      const events = [];
      const attachments = [];
      for (const { isVoid, ...values } of entries) {
        const seq = events.length + 1;
        const speaker = getDefaultSpeaker(values.type);
        const event = buildEvent({ ...values, seq, speaker });
        events.push(event);
        attachments.push(buildAttachment(event, `${event.body}.pdf`));
        if (isVoid) {
          events.push(buildCorrection(event, { seq: seq + 1, isVoid }));
        }
      }
      return buildTestReport('partner', { events, attachments });
    }

    fc.assert(
      fc.property(fc.array(entryArbitrary), entries => {
        const shownEntries = entries.filter(
          ({ type, isVoid }) =>
            ['offer', 'reply', 'reOffer'].includes(type) && !isVoid,
        );
        expect(buildPartnerReport(entries)).toEqual(
          buildPartnerReport(shownEntries),
        );
      }),
      { seed: 1 },
    );
  });

  it('omits a file attached before an internal check was corrected to an offer', () => {
    const report = buildTestReport('partner', {
      events: [internalCheck, correctionToOffer],
      attachments: [
        buildAttachment(internalCheck, '原価計算.xlsx'),
        buildAttachment(correctionToOffer, '見積書.pdf'),
      ],
    });

    expect(listAttachments(report)).toEqual(['A1 見積書.pdf']);
  });

  it('omits a superseded attachment without a gap in the references', () => {
    const report = buildTestReport('partner', {
      events: [
        offer,
        { ...correctionToOffer, supersededAttachmentIds: ['wrong.pdf'] },
      ],
      attachments: [
        buildAttachment(offer, 'wrong.pdf'),
        buildAttachment(offer, 'quote.pdf'),
      ],
    });

    expect(listAttachments(report)).toEqual(['A1 quote.pdf']);
  });
});

describe('internal audience', () => {
  it.each([
    ['an offer', [offer], 0],
    ['a note', [buildEvent({ type: 'note' })], 1],
    ['a corrected internal check', [internalCheck, correctionToInternal], 1],
    [
      'an internal check corrected to an offer',
      [internalCheck, correctionToOffer],
      1,
    ],
    [
      'a void internal check',
      [internalCheck, { ...correctionToInternal, isVoid: true }],
      1,
    ],
  ])(
    'counts the internal entries of %s',
    (_description, events, expectedCount) => {
      const { internal } = buildTestReport('internal', { events });

      expect(internal.entryCount).toBe(expectedCount);
    },
  );

  it('excludes a void entry from the summary figures', () => {
    const report = buildTestReport('internal', {
      events: [offer, { ...correctionToOffer, isVoid: true }],
    });

    expect(report).toMatchObject({ lastEvent: null, trend: [] });
  });
});
