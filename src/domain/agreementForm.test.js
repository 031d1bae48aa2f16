import * as v from 'valibot';
import { createFixedClock, getErrorCodes } from '../../test/domainBuilders';
import {
  BLANK_TERM,
  buildAgreementFormValues,
  buildRenegotiatedTerms,
  createAgreementSchema,
  listAgreementIssues,
} from './agreementForm';

// It is still 31 March in UTC.
const clock = createFixedClock('2027-04-01T08:30+09:00');
const schema = createAgreementSchema(clock);

const NAMED_TERM = { ...BLANK_TERM, itemName: 'Lot price' };

function buildValues(overrides) {
  return {
    ...buildAgreementFormValues(clock),
    terms: [NAMED_TERM],
    ourConfirmer: '朝倉',
    theirConfirmer: '桐島',
    ...overrides,
  };
}

function validateAgreement(overrides) {
  return getErrorCodes(schema, buildValues(overrides));
}

describe('createAgreementSchema', () => {
  it('accepts an item name, the local date of today and both confirmers', () => {
    expect(v.parse(schema, buildValues())).toEqual({
      terms: [
        { itemName: 'Lot price', before: '', after: '', amountYen: null },
      ],
      agreedOn: '2027-04-01',
      ourConfirmer: '朝倉',
      theirConfirmer: '桐島',
      effectiveOn: null,
    });
  });

  it('rejects an agreement date of tomorrow', () => {
    expect(validateAgreement({ agreedOn: '2027-04-02' })).toEqual({
      agreedOn: 'agreementInFuture',
    });
  });

  it.each([null, ''])('rejects the agreement date %j', agreedOn => {
    expect(validateAgreement({ agreedOn })).toEqual({
      agreedOn: 'dateRequired',
    });
  });

  it.each(['2027-01-01', '2027-10-01'])(
    'accepts the effective date %s',
    effectiveOn => {
      expect(validateAgreement({ effectiveOn })).toEqual({});
    },
  );

  it('drops a term whose fields are all blank', () => {
    const terms = [{ ...BLANK_TERM, after: '\u3000' }, NAMED_TERM];

    expect(v.parse(schema, buildValues({ terms })).terms).toMatchObject([
      { itemName: 'Lot price' },
    ]);
  });

  it.each(['before', 'after', 'amount'])(
    'rejects a term that has only %s',
    field => {
      const terms = [NAMED_TERM, { ...BLANK_TERM, [field]: '0' }];

      expect(validateAgreement({ terms })).toEqual({
        'terms.1.itemName': 'itemNameRequired',
      });
    },
  );

  it('reports the cause of an invalid amount', () => {
    const terms = [{ ...NAMED_TERM, amount: '12.50' }];

    expect(validateAgreement({ terms })).toEqual({
      'terms.0.amount': 'amountFraction',
    });
  });

  it.each([
    [100, {}],
    [101, { terms: 'tooManyTerms' }],
  ])('gives %i terms the errors %j', (termCount, expectedErrors) => {
    expect(
      validateAgreement({ terms: Array(termCount).fill(NAMED_TERM) }),
    ).toEqual(expectedErrors);
  });

  it.each([
    ['itemName', 200, {}],
    ['itemName', 201, { 'terms.0.itemName': 'tooLong' }],
    ['before', 2000, {}],
    ['before', 2001, { 'terms.0.before': 'tooLong' }],
    ['after', 2000, {}],
    ['after', 2001, { 'terms.0.after': 'tooLong' }],
  ])(
    'gives %s of %i code points the errors %j',
    (field, length, expectedErrors) => {
      const terms = [{ ...NAMED_TERM, [field]: '𠮷'.repeat(length) }];

      expect(validateAgreement({ terms })).toEqual(expectedErrors);
    },
  );

  it.each(['ourConfirmer', 'theirConfirmer'])(
    'rejects %s of 201 code points',
    field => {
      expect(validateAgreement({ [field]: 'a'.repeat(201) })).toEqual({
        [field]: 'tooLong',
      });
    },
  );
});

describe('listAgreementIssues', () => {
  it('lists every reason for an untouched form', () => {
    expect(listAgreementIssues(buildAgreementFormValues(clock), clock)).toEqual(
      [
        { path: 'terms', errorCode: 'termRequired', termNumber: null },
        {
          path: 'ourConfirmer',
          errorCode: 'ourConfirmerRequired',
          termNumber: null,
        },
        {
          path: 'theirConfirmer',
          errorCode: 'theirConfirmerRequired',
          termNumber: null,
        },
      ],
    );
  });

  it('numbers a term by its position in the form, counting blank terms', () => {
    const terms = [NAMED_TERM, BLANK_TERM, { ...BLANK_TERM, after: '130円' }];

    expect(listAgreementIssues(buildValues({ terms }), clock)).toEqual([
      {
        path: 'terms.2.itemName',
        errorCode: 'itemNameRequired',
        termNumber: 3,
      },
    ]);
  });

  it('is empty for valid values', () => {
    expect(listAgreementIssues(buildValues(), clock)).toEqual([]);
  });
});

describe('buildRenegotiatedTerms', () => {
  it('makes the old "after" the new "before" and leaves the outcome blank', () => {
    const sourceTerm = {
      itemName: 'Lot price',
      before: '120円',
      after: '128円',
      amountYen: 128,
    };

    expect(buildRenegotiatedTerms([sourceTerm])).toEqual([
      { itemName: 'Lot price', before: '128円', after: '', amount: '' },
    ]);
  });
});
