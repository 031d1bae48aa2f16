import * as v from 'valibot';
import { backupPasswordSchema, normalizePassword } from './backupPassword';

const MIN_PASSWORD_LENGTH = 8;

export const DEFAULT_BACKUP_FORM_VALUES = {
  isEncrypted: true,
  password: '',
  passwordConfirmation: '',
};

export const backupFormSchema = v.lazy(({ isEncrypted, password }) => {
  if (!isEncrypted) {
    return v.object({ isEncrypted: v.boolean() });
  }
  return v.object({
    isEncrypted: v.boolean(),
    password: v.pipe(
      backupPasswordSchema,
      v.minCodePoints(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
    ),
    passwordConfirmation: v.pipe(
      v.string(),
      v.transform(normalizePassword),
      v.value(normalizePassword(password), 'passwordMismatch'),
    ),
  });
});
