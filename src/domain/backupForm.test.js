import * as v from 'valibot';

import { backupFormSchema, DEFAULT_BACKUP_FORM_VALUES } from './backupForm';

function parseForm(overrides) {
  return v.safeParse(
    backupFormSchema,
    { ...DEFAULT_BACKUP_FORM_VALUES, ...overrides },
    { abortPipeEarly: true },
  );
}

function listErrors(password, passwordConfirmation = password) {
  const { issues = [] } = parseForm({ password, passwordConfirmation });
  return issues.map(issue => [v.getDotPath(issue), issue.message]);
}

it('requires a password by default', () => {
  expect(listErrors('')).toEqual([['password', 'passwordRequired']]);
});

it('accepts a password of 8 characters', () => {
  expect(listErrors('12345678')).toEqual([]);
});

it.each(['1234567', '𠮷𠮷𠮷𠮷'])('refuses %s as too short', password => {
  expect(listErrors(password)).toEqual([['password', 'passwordTooShort']]);
});

it('reports a mismatch at the second input', () => {
  expect(listErrors('tsuru-kame', 'Tsuru-kame')).toEqual([
    ['passwordConfirmation', 'passwordMismatch'],
  ]);
});

it('accepts the same password in another character width', () => {
  expect(listErrors('ｔｓｕｒｕ１２３', 'tsuru123')).toEqual([]);
});

it('drops a half-typed password when encryption is off', () => {
  const { output, issues } = parseForm({ isEncrypted: false, password: 'ts' });

  expect(issues).toBeUndefined();
  expect(output).toEqual({ isEncrypted: false });
});
