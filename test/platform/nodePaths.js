import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_NAMES = ['data', 'cache'];

function isValidSegment(segment) {
  return (
    /^[ -~]+$/.test(segment) &&
    !/[\\#%:?]/.test(segment) &&
    !['.', '..'].includes(segment)
  );
}

/** Returns the absolute form of a platform path, or throws if it isn't one. */
export function resolvePlatformPath(rootDirectory, path) {
  const segments = path.split('/');
  if (!ROOT_NAMES.includes(segments[0]) || !segments.every(isValidSegment)) {
    throw new Error(
      `path must be under data or cache, in ASCII without # % : ?, received "${path}"`,
    );
  }
  return join(rootDirectory, ...segments);
}

export function assertDirectoryExists(absolutePath) {
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`Directory ${absolutePath} does not exist`);
  }
}

export function assertPathIsUnused(absolutePath) {
  if (existsSync(absolutePath)) {
    throw new Error(`Destination ${absolutePath} already exists`);
  }
}
