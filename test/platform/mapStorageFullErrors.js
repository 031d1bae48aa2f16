import { AppError } from '../../src/domain/AppError';

function rethrowError(error) {
  if (error.code === 'ENOSPC') {
    throw new AppError('storageFull', error.message, { cause: error });
  }
  throw error;
}

/** Wraps each async function of `adapter` to report ENOSPC as `storageFull`. */
export function mapStorageFullErrors(adapter) {
  return Object.fromEntries(
    Object.entries(adapter).map(([name, runOperation]) => [
      name,
      (...parameters) => runOperation(...parameters).catch(rethrowError),
    ]),
  );
}
