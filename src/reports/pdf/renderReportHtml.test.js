import {
  buildCorrection,
  buildEvent,
  createLosAngelesClock,
} from '../../../test/domainBuilders';
import { renderHtml, renderText } from '../../../test/renderReport';
import {
  buildAgreement,
  buildAttachment,
  buildCaseChange,
} from '../../../test/reportBuilders';

const offer = buildEvent({ amountYen: 100000, body: 'First quote.' });

function buildCorrectedEvents(overrides) {
  return [offer, buildCorrection(offer, { seq: 2, ...overrides })];
}

/** A case that prints `text` from every field that a user can type in. */
function buildFilledCase(text) {
  const event = buildEvent({
    body: text,
    attendees: text,
    contactChannel: 'phone',
  });
  return {
    name: text,
    partnerName: text,
    personInCharge: text,
    priceBasis: text,
    memo: text,
    terminalReason: text,
    changes: [buildCaseChange('name', text, text)],
    events: [
      event,
      buildCorrection(event, {
        seq: 2,
        amountYen: 1,
        body: text.repeat(100),
        correctionReason: text,
      }),
    ],
    attachments: [buildAttachment(event, text)],
    agreement: buildAgreement({
      ourConfirmer: text,
      theirConfirmer: text,
      terms: [{ itemName: text, before: text, after: text, amountYen: 1 }],
    }),
  };
}

describe.each(['internal', 'partner'])('%s audience', audience => {
  it.each([
    [
      'en',
      /1\. Summary.*2\. Parties.*3\. Timeline.*4\. Amount trend.*5\. Agreed terms.*6\. Attachment index/,
    ],
    [
      'ja',
      /1\. 案件概要.*2\. 当事者.*3\. 交渉経緯.*4\. 提示金額の推移.*5\. 合意事項.*6\. 添付資料一覧/,
    ],
  ])(
    'prints six sections for an empty case in %s',
    (language, expectedPattern) => {
      expect(renderText({}, { audience, language })).toMatch(expectedPattern);
    },
  );

  it.each(['en', 'ja'])('resolves every catalogue key in %s', language => {
    expect(
      renderText(buildFilledCase('text'), { audience, language }),
    ).not.toMatch(/(record|report)\.\w|\{\{|undefined|null/);
  });

  it('escapes markup in every user field', () => {
    const text = '<img src=x>';

    expect(
      renderHtml(buildFilledCase(text), { audience, companyName: text }),
    ).not.toContain('<img');
  });

  it.each([
    [null, 'no record'],
    [0, '¥0'],
    [999999999999, '¥999,999,999,999'],
  ])('prints the amount %s as %s', (amountYen, expectedText) => {
    expect(
      renderText({ events: [buildEvent({ amountYen })] }, { audience }),
    ).toContain(`${expectedText} 4. Amount trend`);
  });

  it('prints a 10,000-character body exactly once', () => {
    const body = 'P'.repeat(200) + 'あ'.repeat(9800);

    const text = renderText({ events: [buildEvent({ body })] }, { audience });

    expect(text.match(/P+あ+/g)).toEqual([body]);
  });

  it('prints the contact channel and the attendees', () => {
    const events = [buildEvent({ contactChannel: 'phone', attendees: 'Sato' })];

    expect(renderText({ events }, { audience })).toContain(
      'Contact method: Phone Attendees: Sato',
    );
  });

  it('prints the price basis above the trend', () => {
    expect(
      renderText({ events: [offer], priceBasis: 'per 100' }, { audience }),
    ).toContain('Amount trend Price basis: per 100');
  });

  it('prints the agreed terms', () => {
    expect(renderText({ agreement: buildAgreement() }, { audience })).toContain(
      'Payment 60 days 45 days no record',
    );
  });

  it('states that a closed case has no agreement', () => {
    expect(renderText({ status: 'closed' }, { audience })).toContain(
      'Closed without agreement',
    );
  });
});

describe('document', () => {
  it('declares its language', () => {
    expect(renderHtml({}, { language: 'ja' })).toContain('<html lang="ja">');
  });

  it('forbids scripts and external resources', () => {
    expect(renderHtml()).toContain(
      `"Content-Security-Policy" content="default-src 'none';`,
    );
  });

  it.each([
    ['佐藤 <sato@example.com> A&B', '佐藤 &lt;sato@example.com&gt; A&amp;B'],
    ['髙﨑製作所 𠮷田', '髙﨑製作所 𠮷田'],
    ['{{number}} $t(record.void)', '{{number}} $t(record.void)'],
  ])('preserves the body %s', (body, expectedHtml) => {
    expect(renderHtml({ events: [buildEvent({ body })] })).toContain(
      `<p>${expectedHtml}</p>`,
    );
  });

  it('keeps calendar dates in another time zone', () => {
    const agreement = buildAgreement({
      agreedOn: '2027-04-01',
      effectiveOn: '2027-05-01',
    });

    expect(
      renderText({ agreement }, { clock: createLosAngelesClock() }),
    ).toContain('Agreement date 1 Apr 2027 Effective from 1 May 2027');
  });

  it('names the offset of a time entered in another time zone', () => {
    expect(
      renderText({ events: [offer] }, { clock: createLosAngelesClock() }),
    ).toContain('7 Oct 2026, 10:00 (UTC+09:00)');
  });
});

describe('internal copy', () => {
  it('strikes through only the value that a correction replaced', () => {
    const text = renderText({
      events: buildCorrectedEvents({ amountYen: 120000 }),
    });

    expect(text.match(/~.*?~/g)).toEqual(['~¥100,000~']);
  });

  it('prints a correction with its changed text, reason and recorded time', () => {
    expect(
      renderText({ events: buildCorrectedEvents({ body: 'Second quote.' }) }),
    ).toContain(
      'Corrects No. 1 Effective Second quote. Reason: Mistyped Recorded: 20 Dec 2026, 18:45',
    );
  });

  it('strikes through and labels a void entry', () => {
    expect(
      renderText({ events: buildCorrectedEvents({ isVoid: true }) }),
    ).toContain('Corrected by No. 2 Entered by mistake ~First quote.~');
  });

  it('strikes through and labels an attachment of a void entry', () => {
    const text = renderText({
      events: buildCorrectedEvents({ isVoid: true }),
      attachments: [buildAttachment(offer, 'quote.pdf')],
    });

    expect(text).toContain('A1 ~quote.pdf~ Entered by mistake');
  });

  it('strikes through and labels a superseded attachment', () => {
    const text = renderText({
      events: buildCorrectedEvents({ supersededAttachmentIds: ['wrong.pdf'] }),
      attachments: [buildAttachment(offer, 'wrong.pdf')],
    });

    expect(text).toContain(
      'A1 ~wrong.pdf~ Superseded PDF No. 1 20 Dec 2026, 18:45',
    );
  });

  it.each([
    ['memo', 'Floor is 124', 'Memo Floor is 124'],
    ['terminalReason', 'No reply', 'Reason for ending No reply'],
    ['sourceCase', { caseNumber: 3 }, 'Renegotiation of #3'],
    ['renegotiations', [{ caseNumber: 15 }], 'Renegotiated in #15'],
    ['changes', [buildCaseChange('name', 'Old', 'New')], 'Case name Old New'],
  ])('prints %s', (field, value, expectedText) => {
    expect(renderText({ [field]: value })).toContain(expectedText);
  });
});

describe('partner copy', () => {
  const audience = 'partner';
  const reply = buildEvent({ seq: 2, type: 'reply', speaker: 'counterparty' });

  it('names its audience in the title', () => {
    expect(renderText({}, { audience })).toContain(
      'copy for the trading partner',
    );
  });

  it('names the speakers by company', () => {
    expect(
      renderText({ events: [offer, reply] }, { audience, companyName: 'Aoba' }),
    ).toMatch(/Offer Aoba .* Reply Kitahama Motors /);
  });

  it('names the person in charge when companyName is empty', () => {
    expect(renderText({ events: [offer] }, { audience })).toContain(
      'Offer Rin Asakura',
    );
  });

  it('marks a corrected entry at its effective amount', () => {
    expect(
      renderText(
        { events: buildCorrectedEvents({ amountYen: 120000 }) },
        { audience },
      ),
    ).toContain('First quote. Corrected ¥120,000');
  });

  it('does not mark an entry without corrections', () => {
    expect(renderText({ events: [offer] }, { audience })).toContain(
      'First quote. ¥100,000',
    );
  });

  it('uses no in-house term in Japanese', () => {
    const text = renderText(
      { events: [offer, reply], agreement: buildAgreement() },
      { audience, language: 'ja', companyName: '青葉精工' },
    );

    expect(text).not.toMatch(/先方|自社|社内/);
  });
});
