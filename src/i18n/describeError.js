import { AppError } from '../domain/AppError';
import { formatFileSize } from './formatter';

/** The cause of a failure and what to do about it, in the user's words. */
export function describeError(t, error) {
  if (!(error instanceof AppError)) {
    return t('errors.unexpected', { message: error.message });
  }
  if (error.code === 'insufficientSpace') {
    return t('errors.insufficientSpace', {
      requiredSize: formatFileSize(error.details.requiredBytes),
      freeSize: formatFileSize(error.details.freeBytes),
    });
  }
  return t(`errors.${error.code}`, error.details);
}
