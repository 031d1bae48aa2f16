import * as v from 'valibot';
import { getErrorCodes } from '../../test/domainBuilders';
import { buildCaseFormValues, caseSchema, endCaseSchema } from './caseForm';

const VALID_VALUES = {
  name: 'ブラケット価格改定',
  partnerName: '青葉精機',
  personInCharge: '朝倉',
  startDate: '2026-10-01',
  priceBasis: '',
  memo: '',
};

function validateCase(overrides) {
  return getErrorCodes(caseSchema, { ...VALID_VALUES, ...overrides });
}

describe('caseSchema', () => {
  it('outputs null for blank optional fields', () => {
    expect(v.parse(caseSchema, { ...VALID_VALUES, memo: '\u3000' })).toEqual({
      ...VALID_VALUES,
      priceBasis: null,
      memo: null,
    });
  });

  it('drops fields that the form does not edit', () => {
    expect(
      v.parse(caseSchema, { ...VALID_VALUES, status: 'agreed' }),
    ).not.toHaveProperty('status');
  });

  it.each([
    ['name', 'caseNameRequired'],
    ['partnerName', 'partnerNameRequired'],
    ['personInCharge', 'personInChargeRequired'],
    ['startDate', 'dateRequired'],
  ])('rejects a %s of only whitespace', (field, expectedErrorCode) => {
    expect(validateCase({ [field]: ' \u3000' })).toEqual({
      [field]: expectedErrorCode,
    });
  });

  describe.each([
    ['name', 100],
    ['partnerName', 200],
    ['personInCharge', 200],
    ['priceBasis', 200],
    ['memo', 2000],
  ])('%s, limited to %i code points', (field, maxLength) => {
    it('is valid at the limit', () => {
      expect(validateCase({ [field]: '𠮷'.repeat(maxLength) })).toEqual({});
    });

    it('is too long above the limit', () => {
      expect(validateCase({ [field]: 'a'.repeat(maxLength + 1) })).toEqual({
        [field]: 'tooLong',
      });
    });
  });
});

describe('endCaseSchema', () => {
  it('outputs null for a blank reason', () => {
    expect(v.parse(endCaseSchema, { reason: '' })).toEqual({ reason: null });
  });

  it.each([
    [2000, {}],
    [2001, { reason: 'tooLong' }],
  ])(
    'gives a reason of %i code points the errors %j',
    (length, expectedErrors) => {
      expect(
        getErrorCodes(endCaseSchema, { reason: '𠮷'.repeat(length) }),
      ).toEqual(expectedErrors);
    },
  );
});

describe('buildCaseFormValues', () => {
  it('takes the editable fields of a stored case, with empty text for null', () => {
    const caseRecord = {
      ...VALID_VALUES,
      id: 'case-1',
      priceBasis: null,
      memo: null,
    };

    expect(buildCaseFormValues(caseRecord)).toEqual(VALID_VALUES);
  });
});
